import { describe, expect, it } from 'vitest';

import { applyNumberKey, parseNumberEntry } from './number-entry';

describe('number entry', () => {
  it.each([
    [' 250 ', 'en', { value: 250 }],
    ['0,5', 'en', { value: 0.5 }],
    ['1,000', 'en', { value: 1000 }],
    ['1,250', 'es', { value: 1.25 }],
    ['60 000', 'es', { value: 60000 }],
    ['−3.', 'en', { value: -3 }],
    ['-0', 'en', { value: 0 }],
    ['', 'en', { error: 'invalid' }],
    ['1.2.3', 'en', { error: 'invalid' }],
    ['2147483648', 'en', { error: 'tooLarge' }],
  ])('reads %j in %s as %j', (text, language, expected) => {
    expect(parseNumberEntry(text, language)).toEqual(expected);
  });

  it.each([
    ['2 5', '25'],
    ['backspace', '50'],
    ['sign', '-500'],
    ['point 5 point', '0.5'],
    ['0 0 7', '7'],
  ])('turns 500 with the keys %s into %s', (keys, expectedText) => {
    expect(keys.split(' ').reduce((text, key, index) => applyNumberKey(text, key, index === 0), '500')).toBe(
      expectedText,
    );
  });
});
