import { expect, it } from 'vitest';

import { createWordMatcher, indexWords } from './word-search';

it.each([
  ['sen', true],
  ['ensor', false],
  ['sensors', true],
  ['sensores', true],
  ['sens', true],
  ['senses', false],
  ['analogread', true],
  ['read', true],
  ['595', true],
  ['sn74hc595n', true],
  ['165', false],
])('matches %j: %s', (queryWord, expected) => {
  expect(createWordMatcher(queryWord)(indexWords('Sensor, analogRead and 74HC595'))).toBe(expected);
});
