import { GLYPH_WIDTH } from '../../parts/common/dot-font';
import type { ArduinoLibrary } from '../../simulation/library/arduino-library';
import { getScreenGlyph } from './screen-font';

const FIRST_CODE = 0x20;
const LAST_CODE = 0x7e;
const CAPITAL_ROW_COUNT = 7;
const SPACE_COLUMN_COUNT = 2;
const POINT_SIZES = [9, 12, 18, 24];

/** In pixels for each point: the height and the advance of a digit, and the distance between lines. */
const FAMILIES = [
  { name: 'FreeMono', slantName: 'Oblique', height: 1.22, advance: 1.18, lineHeight: 1.97, isProportional: false },
  { name: 'FreeSans', slantName: 'Oblique', height: 1.41, advance: 1.08, lineHeight: 2.35, isProportional: true },
  { name: 'FreeSerif', slantName: 'Italic', height: 1.39, advance: 0.97, lineHeight: 2.35, isProportional: true },
];

interface FontStyle {
  family: (typeof FAMILIES)[number];
  pointSize: number;
  isBold: boolean;
  isSlanted: boolean;
}

/** Returns the pixels row by row, and the fields of a `GFXglyph` that follow its offset. */
function scaleGlyph(
  code: number,
  { family, pointSize, isBold, isSlanted }: FontStyle,
): { bits: string; metrics: number[] } {
  const rows = Array.from(getScreenGlyph(code));
  const dotWidth = (family.advance * pointSize) / (GLYPH_WIDTH + 1);
  const dotHeight = Math.round(family.height * pointSize) / CAPITAL_ROW_COUNT;
  const usedColumns = rows
    .reduce((mask, row) => mask | row)
    .toString(2)
    .padStart(8, '0');
  const firstColumn = family.isProportional ? Math.max(usedColumns.indexOf('1'), 0) : 0;
  const columnCount = family.isProportional ? usedColumns.lastIndexOf('1') + 1 - firstColumn : GLYPH_WIDTH;
  const top = Math.round(Math.max(rows.findIndex(Boolean), 0) * dotHeight);
  const height = Math.round((rows.map(Boolean).lastIndexOf(true) + 1) * dotHeight) - top;
  const baseline = Math.round(CAPITAL_ROW_COUNT * dotHeight) - 1;
  const getSlant = (y: number): number => (isSlanted ? Math.max(baseline - y, 0) / 6 : 0);
  const boldWidth = isBold ? dotWidth / 2 : 0;
  const width = height && Math.round(columnCount * dotWidth + boldWidth + getSlant(top));
  const isDotSet = (x: number, y: number): boolean =>
    x >= 0 && ((rows[Math.floor((y + 0.5) / dotHeight)] << (firstColumn + Math.floor(x / dotWidth))) & 0x80) !== 0;
  let bits = '';
  for (let y = top; y < top + height; y++) {
    for (let column = 0; column < width; column++) {
      const x = column + 0.5 - getSlant(y);
      bits += isDotSet(x, y) || isDotSet(x - boldWidth, y) ? '1' : '0';
    }
  }
  const advance = Math.round(((columnCount || SPACE_COLUMN_COUNT) + 1) * dotWidth);
  return { bits, metrics: [width, height, advance, 0, top - baseline] };
}

function createFontSource(name: string, style: FontStyle): string {
  const escapedBytes: string[] = [];
  const glyphs: string[] = [];
  for (let code = FIRST_CODE; code <= LAST_CODE; code++) {
    const { bits, metrics } = scaleGlyph(code, style);
    glyphs.push(`{${[escapedBytes.length, ...metrics].join()}}`);
    for (const byteBits of bits.match(/.{1,8}/g) ?? []) {
      escapedBytes.push(`\\x${Number.parseInt(byteBits.padEnd(8, '0'), 2).toString(16)}`);
    }
  }
  const lineHeight = Math.round(style.family.lineHeight * style.pointSize);
  return `
#include <Adafruit_GFX.h>
const uint8_t ${name}Bitmaps[] PROGMEM = "${escapedBytes.join('')}";
const GFXglyph ${name}Glyphs[] PROGMEM = {${glyphs.join()}};
const GFXfont ${name} PROGMEM = {(uint8_t *)${name}Bitmaps, (GFXglyph *)${name}Glyphs, ${FIRST_CODE}, ${LAST_CODE}, ${lineHeight}};`;
}

function defineFontLibrary(style: FontStyle): ArduinoLibrary {
  const { family, isBold, isSlanted, pointSize } = style;
  const name = `${family.name}${isBold ? 'Bold' : ''}${isSlanted ? family.slantName : ''}${pointSize}pt7b`;
  return { headers: [`Fonts/${name}.h`], source: () => createFontSource(name, style) };
}

/** Adafruit_GFX's font headers. Each is the built-in font, stretched to the size of the font of that name. */
export const SCALED_FONT_LIBRARIES = FAMILIES.flatMap((family) =>
  POINT_SIZES.flatMap((pointSize) =>
    [false, true].flatMap((isBold) =>
      [false, true].map((isSlanted) => defineFontLibrary({ family, pointSize, isBold, isSlanted })),
    ),
  ),
);
