import { expect, it } from 'vitest';

import { createPathData, findMarkerPosition, getValueRange } from './plot-geometry';

/** One pixel for each millisecond and for each unit of value, inside the vertical inset of 3 pixels. */
const AREA = { width: 100, height: 106, timeRange: { min: 0, max: 100 }, valueRange: { min: 0, max: 100 } };

function createPoints(...pairs: [number, number][]) {
  return pairs.map(([atMs, value]) => ({ atMs, value }));
}

it('keeps the extremes and both ends of the samples in one column', () => {
  const points = createPoints([10, 50], [10.1, 60], [10.2, 100], [10.3, 40], [10.4, 0], [10.5, 30], [50, 30]);
  expect(createPathData(points, AREA)).toBe('M40 212h0V12V412V292L200 292');
});

it('starts a new line after a gap, and skips samples before the window', () => {
  expect(createPathData(createPoints([-5, 0], [10, 100], [20, NaN], [30, 0]), AREA)).toBe('M40 12h0M120 412h0');
});

it('staggers the markers of equal series, and has none for a series outside the window', () => {
  const points = createPoints([10, 50], [50, 50], [75, 50], [90, 50], [100, 50]);
  expect([0, 1].map((index) => findMarkerPosition(points, index, AREA)?.x)).toEqual([90, 75]);
  expect(findMarkerPosition(createPoints([-5, 0]), 0, AREA)).toBeUndefined();
});

it('rounds the value range around the samples in the window', () => {
  const points = createPoints([0, 9000], [10, 184], [20, 409]);
  expect(getValueRange([{ label: 1, points }], 10)).toEqual({ min: 100, max: 500 });
});
