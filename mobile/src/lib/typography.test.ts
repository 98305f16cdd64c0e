import { expect, it } from 'vitest';

import { joinUnits } from './typography';

it.each([
  ['on within 2 s, but off at 0 s.', 'on within 2~s, but off at 0~s.'],
  ['220 Ω gives 13,6 mA from 5 V; 4.7 kΩ less', '220~Ω gives 13,6~mA from 5~V; 4.7~kΩ less'],
  ['al 50 % y 440 Hz, 500 ms, 30 °C, 20 cm', 'al 50~% y 440~Hz, 500~ms, 30~°C, 20~cm'],
  ['pin 13 should be HIGH, el 2 sí, pins 9 A0', 'pin 13 should be HIGH, el 2 sí, pins 9 A0'],
])('joins the units in "%s"', (text, expected) => {
  expect(joinUnits(text)).toBe(expected.replaceAll('~', '\u00A0'));
});
