import type { Point, Size } from '@blinkbench/engine/circuit';
import type { PlotPoint, PlotSeries } from '@blinkbench/engine/simulation';

const WINDOW_DURATION_MS = 10_000;
/** The window grows to hold this many samples of a program that prints rarely. */
const MIN_SAMPLE_COUNT = 10;
/** Keeps a stroke at either extreme inside the drawing. */
const VERTICAL_INSET = 3;
const MARKER_SPACING = 16;
/** The font's advance is 7.2, which hinting can round up. */
const AXIS_CHARACTER_WIDTH = 7.5;
const MIN_AXIS_CHARACTER_COUNT = 4;
export const STROKE_WIDTH = 2;
/** Path data holds integers, which are much faster to format and to parse than decimals. */
export const PATH_UNITS_PER_PIXEL = 4;

export interface Range {
  min: number;
  max: number;
}

export interface PlotArea extends Size {
  timeRange: Range;
  valueRange: Range;
}

/** `isTruncated` indicates that earlier samples were dropped, so the window starts no earlier than the first kept one. */
export function getTimeRange(series: readonly PlotSeries[], clockMs: number, isTruncated: boolean): Range {
  const points = series.reduce<PlotPoint[]>(
    (longest, next) => (next.points.length > longest.length ? next.points : longest),
    [],
  );
  const startMs = Math.min(clockMs - WINDOW_DURATION_MS, points.slice(-MIN_SAMPLE_COUNT).at(0)?.atMs ?? Infinity);
  return { min: Math.max(startMs, isTruncated ? (points.at(0)?.atMs ?? 0) : 0), max: clockMs };
}

/** Returns round limits around the values from `startMs` on. */
export function getValueRange(series: readonly PlotSeries[], startMs: number): Range {
  let min = Infinity;
  let max = -Infinity;
  for (const { points } of series) {
    for (let index = points.length - 1; index >= 0 && points[index].atMs >= startMs; index--) {
      min = Math.min(min, points[index].value);
      max = Math.max(max, points[index].value);
    }
  }
  if (min > max) return { min: -1, max: 1 };
  if (min === max) return { min: min - 1, max: max + 1 };
  const step = 10 ** Math.floor(Math.log10((max - min) / 2));
  return { min: Math.floor(min / step) * step, max: Math.ceil(max / step) * step };
}

/** Returns the width that holds the longest of `labels`, and a gap of one character. */
export function getAxisWidth(labels: readonly string[]): number {
  return (Math.max(MIN_AXIS_CHARACTER_COUNT, ...labels.map(({ length }) => length)) + 1) * AXIS_CHARACTER_WIDTH;
}

function getFraction(value: number, { min, max }: Range): number {
  return max > min ? (value - min) / (max - min) : 1;
}

function getX(atMs: number, { timeRange, width }: PlotArea): number {
  return getFraction(atMs, timeRange) * width;
}

function getY(value: number, { valueRange, height }: PlotArea): number {
  return VERTICAL_INSET + (1 - getFraction(value, valueRange)) * (height - 2 * VERTICAL_INSET);
}

/** Samples that are closer together than the stroke is wide become one vertical stroke between their extremes. */
export function createPathData(points: readonly PlotPoint[], area: PlotArea): string {
  const { timeRange } = area;
  const columnDurationMs = ((timeRange.max - timeRange.min) * STROKE_WIDTH) / area.width;
  const getPathY = (value: number): number => Math.round(getY(value, area) * PATH_UNITS_PER_PIXEL);
  let pathData = '';
  let isLineOpen = false;
  for (let index = 0; index < points.length;) {
    const { atMs, value } = points[index++];
    if (Number.isNaN(value) || atMs < timeRange.min) {
      isLineOpen = false;
      continue;
    }
    const position = `${Math.round(getX(atMs, area) * PATH_UNITS_PER_PIXEL)} ${getPathY(value)}`;
    // The empty segment draws an isolated sample as a dot.
    pathData += isLineOpen ? `L${position}` : `M${position}h0`;
    isLineOpen = true;

    let min = value;
    let max = value;
    while (
      index < points.length &&
      points[index].atMs - atMs < columnDurationMs &&
      !Number.isNaN(points[index].value)
    ) {
      min = Math.min(min, points[index].value);
      max = Math.max(max, points[index++].value);
    }
    if (min < max) pathData += `V${getPathY(max)}V${getPathY(min)}V${getPathY(points[index - 1].value)}`;
  }
  return pathData;
}

/** Returns a visible sample near the right edge. Each series has its own distance, so that equal ones show every marker. */
export function findMarkerPosition(
  points: readonly PlotPoint[],
  seriesIndex: number,
  area: PlotArea,
): Point | undefined {
  const maxX = area.width - (seriesIndex + 0.5) * MARKER_SPACING;
  const isVisible = ({ atMs }: PlotPoint): boolean => atMs >= area.timeRange.min;
  const point =
    points.findLast((sample) => isVisible(sample) && getX(sample.atMs, area) <= maxX) ?? points.find(isVisible);
  return point && { x: Math.round(getX(point.atMs, area)), y: Math.round(getY(point.value, area)) };
}
