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
