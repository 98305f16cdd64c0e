import type { Point } from '@blinkbench/engine/circuit';

const DIGIT_BITS = Array.from({ length: 16 }, (_, value) => value.toString(2).padStart(4, '0'));

/** Lists the set bits of `rowMasks` as points on a grid that starts at `first`. The highest bit is the left column. */
export function listLitDots(rowMasks: readonly number[], columnCount: number, first: Point, pitch: Point): Point[] {
  const dots: Point[] = [];
  rowMasks.forEach((mask, row) => {
    for (let column = 0; column < columnCount; column++) {
      if ((mask >> (columnCount - 1 - column)) & 1) {
        dots.push({ x: first.x + column * pitch.x, y: first.y + row * pitch.y });
      }
    }
  });
  return dots;
}

/** Returns path data, in pixels, with one rectangle for each horizontal run of set bits in `hexRows`. */
export function formatBitmapPath(hexRows: readonly string[]): string {
  let pathData = '';
  hexRows.forEach((hexRow, y) => {
    for (const digits of hexRow.matchAll(/[^0]+/g)) {
      const bits = Array.from(digits[0], (digit) => DIGIT_BITS[Number.parseInt(digit, 16)]).join('');
      for (const run of bits.matchAll(/1+/g)) {
        const x = 4 * digits.index + run.index;
        pathData += `M${x} ${y}h${run[0].length}v1H${x}z`;
      }
    }
  });
  return pathData;
}

/** A photograph has thousands of colours, and each needs a path. */
const MAX_EXACT_COLOR_COUNT = 256;
/** Keeps three bits of red and of green, and two of blue. */
const COARSE_COLOR_MASK = 0xe718;

function formatRgb565(color: number, mask: number): string {
  const levels = [0xf800, 0x07e0, 0x001f].map((channel) => Math.round((255 * (color & channel)) / (mask & channel)));
  return `rgb(${levels.join()})`;
}

/** Returns path data, in pixels, for each colour but black. A row holds pairs of an RGB565 colour and a run length. */
export function listColorPaths(
  rows: readonly (readonly number[])[],
  mask = 0xffff,
): { fill: string; pathData: string }[] {
  const pathsByColor = new Map<number, string>();
  rows.forEach((runs, y) => {
    for (let index = 0, x = 0; index < runs.length; x += runs[index + 1], index += 2) {
      const color = runs[index] & mask;
      if (color !== 0) pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}M${x} ${y}h${runs[index + 1]}v1H${x}z`);
    }
  });
  if (pathsByColor.size > MAX_EXACT_COLOR_COUNT) return listColorPaths(rows, COARSE_COLOR_MASK);
  return Array.from(pathsByColor, ([color, pathData]) => ({ fill: formatRgb565(color, mask), pathData }));
}
