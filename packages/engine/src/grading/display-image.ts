import type { OutputDefinition } from '../circuit';
import type { SignalSelection } from './goal';

/** What a display shows, as rows of cells. A cell is a character, a digit, `#` or a colour name, and dark is `''`. */
export type DisplayImage = string[][];

export const COLOR_NAMES = ['red', 'orange', 'yellow', 'green', 'cyan', 'blue', 'purple', 'white'] as const;
export type ColorName = (typeof COLOR_NAMES)[number];

export const LIT_PIXEL = '#';

const DECIMAL_POINT_MASK = 0x80;

/** By segment mask. A digit takes precedence over the letter with its shape. */
const SEGMENT_CHARACTERS = new Map(
  Object.entries({
    ...{ 0: [0x3f], 1: [0x06], 2: [0x5b], 3: [0x4f], 4: [0x66], 5: [0x6d], 6: [0x7d], 7: [0x07, 0x27], 8: [0x7f] },
    ...{ 9: [0x6f, 0x67], A: [0x77], b: [0x7c], C: [0x39], c: [0x58], d: [0x5e], E: [0x79], F: [0x71], H: [0x76] },
    ...{ h: [0x74], I: [0x30], J: [0x1e], L: [0x38], n: [0x54], o: [0x5c], P: [0x73], r: [0x50], t: [0x78] },
    ...{ U: [0x3e], u: [0x1c], y: [0x6e], '-': [0x40], _: [0x08], '°': [0x63], '': [0] },
  }).flatMap(([character, masks]) => masks.map((mask) => [mask, character] as const)),
);

/** Each colour with the hue, in degrees, at which it ends. */
const HUE_LIMITS: [ColorName, number][] = [
  ['red', 12],
  ['orange', 45],
  ['yellow', 80],
  ['green', 150],
  ['cyan', 205],
  ['blue', 258],
  ['purple', 335],
];
const MIN_COLOR_SATURATION = 0.4;

/** Names the colour of a light, whatever its brightness. */
export function getColorName([red, green, blue]: readonly number[]): ColorName | '' {
  const max = Math.max(red, green, blue);
  if (max === 0) return '';
  if (1 - Math.min(red, green, blue) / max < MIN_COLOR_SATURATION) return 'white';
  const hueDegrees = ((Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI + 360) % 360;
  return HUE_LIMITS.find(([, limit]) => hueDegrees < limit)?.[0] ?? 'red';
}

function decodeSegments(mask: number): string {
  return (SEGMENT_CHARACTERS.get(mask & ~DECIMAL_POINT_MASK) ?? '?') + (mask & DECIMAL_POINT_MASK ? '.' : '');
}

/** An HD44780 has custom characters below code 16, a degree sign at 0xDF and a full block at 0xFF. */
function decodeCharacter(character: string): string {
  if (character < '\x10' || character === '\xff') return '■';
  return character === '\xdf' ? '°' : character.trim();
}

function parseHexBytes(text: string): number[] {
  return text.match(/../g)?.map((digits) => Number.parseInt(digits, 16)) ?? [];
}

function decodePixels(bytes: number[]): string[] {
  return Array.from({ length: 8 * bytes.length }, (_, x) => (bytes[x >> 3] & (0x80 >> (x % 8)) ? LIT_PIXEL : ''));
}

export function decodeImage(kind: OutputDefinition['kind'], value: unknown): DisplayImage {
  const items: readonly unknown[] = Array.isArray(value) ? value : [];
  if (kind === 'text') return items.map((line) => [...String(line)].map(decodeCharacter));
  if (kind === 'segments') return [items.map((mask) => decodeSegments(Number(mask)))];
  if (kind === 'colors') return [items.map((color) => getColorName(parseHexBytes(String(color))))];
  if (kind === 'bitmap') return items.map((row) => decodePixels(parseHexBytes(String(row))));
  const modules = items.filter((item) => Array.isArray(item));
  return (modules.at(0) ?? []).map((_, row) => decodePixels(modules.map((rows) => Number(rows[row]))));
}

export function cropImage(image: DisplayImage, { row, pixel, area }: SignalSelection): DisplayImage {
  if (row !== undefined) return image.slice(row, row + 1);
  const [x, y, width, height] = pixel === undefined ? (area ?? [0, 0, Infinity, Infinity]) : [pixel, 0, 1, 1];
  return image.slice(y, y + height).map((cells) => cells.slice(x, x + width));
}

export function countLitCells(image: DisplayImage): number {
  return image.reduce((count, cells) => count + cells.filter(Boolean).length, 0);
}

/** Lists the rows that have any text. */
export function listImageLines(image: DisplayImage): string[] {
  return image
    .map((cells) =>
      cells
        .map((cell) => cell || ' ')
        .join('')
        .trim(),
    )
    .filter(Boolean);
}

/** Returns whether `pattern`, with `#` for a lit pixel, is anywhere in `image`. */
export function containsPixels(image: DisplayImage, pattern: string[]): boolean {
  const matchesAt = (left: number, top: number): boolean =>
    pattern.every((line, y) =>
      [...line].every((pixel, x) => image[top + y]?.[left + x] === (pixel === LIT_PIXEL ? LIT_PIXEL : '')),
    );
  return image.some((cells, top) => cells.some((_cell, left) => matchesAt(left, top)));
}
