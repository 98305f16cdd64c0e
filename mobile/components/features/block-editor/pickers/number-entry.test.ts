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
    ['500', '2 5', '25'],
    ['500', 'backspace', '50'],
    ['500', 'backspace 1', '501'],
    ['500', 'sign', '-500'],
    ['500', 'point 5 point', '0.5'],
    ['500', '0 0 7', '7'],
    ['1', 'sign 5', '-5'],
    ['1', 'sign point 5', '-0.5'],
    ['1', 'sign sign 5', '5'],
    ['1', '2 sign 5', '-25'],
    ['-1', '5', '5'],
  ])('turns %s with the keys %s into %s', (text, keys, expectedText) => {
    expect(keys.split(' ').reduce(applyNumberKey, { text, typedText: '' }).text).toBe(expectedText);
  });
});
