import { expect, it } from 'vitest';
import { getScreenGlyph } from './screen-font';

it.each([167, 248])('draws code %d, which sketches print as a degree sign, with a ring at the top', (code) => {
  expect([...getScreenGlyph(code).slice(0, 4)]).toEqual([0b01100000, 0b10010000, 0b10010000, 0b01100000]);
});
