import { expect, it } from 'vitest';

import { formatBitmapPath, listColorPaths, listLitDots } from './bitmap';
import { getGlyphRows } from './lcd-font';

function drawGlyph(code: number): string[] {
  return getGlyphRows(code).map((mask) => mask.toString(2).padStart(5, '0').replaceAll('0', '.').replaceAll('1', '#'));
}

it('draws characters at their HD44780 codes', () => {
  expect(drawGlyph(0x46)).toEqual(['#####', '#....', '#....', '####.', '#....', '#....', '#....']);
  expect(drawGlyph(0x7e)).toEqual(['.....', '..#..', '...#.', '#####', '...#.', '..#..']);
  expect(drawGlyph(0xdf)).toEqual(['###..', '#.#..', '###..']);
  expect(drawGlyph(0x90)).toEqual([]);
});

it('gives each printable character its own glyph within the cell', () => {
  const glyphs = Array.from({ length: 96 }, (_, index) => drawGlyph(0x20 + index).join(' '));
  expect(new Set(glyphs).size).toBe(96);
  expect(glyphs.filter((glyph) => !/^([.#]{5} ?){1,8}$/.test(glyph))).toEqual([]);
});

it('puts the highest bit on the left', () => {
  expect(listLitDots([0b10, 0b01], 2, { x: 5, y: 5 }, { x: 10, y: 20 })).toEqual([
    { x: 5, y: 5 },
    { x: 15, y: 25 },
  ]);
  expect(formatBitmapPath(['80', '00', '3c'])).toBe('M0 0h1v1H0zM2 2h4v1H2z');
});

it('draws one path for each colour of a picture, and at most 256', () => {
  expect(
    listColorPaths([
      [0, 2, 0xf800, 3],
      [0xffff, 1, 0xf800, 4],
    ]),
  ).toEqual([
    { fill: 'rgb(255,0,0)', pathData: 'M2 0h3v1H2zM1 1h4v1H1z' },
    { fill: 'rgb(255,255,255)', pathData: 'M0 1h1v1H0z' },
  ]);
  const gradient = Array.from({ length: 8192 }, (_, index) => [8 * index, 1]);
  expect(listColorPaths(gradient)).toHaveLength(255);
});
