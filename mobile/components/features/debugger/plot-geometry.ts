import type { Size } from '@blinkbench/engine/circuit';
import type { PlotPoint, PlotSeries } from '@blinkbench/engine/simulation';

const WINDOW_DURATION_MS = 10_000;
/** The window grows to hold this many samples of a program that prints rarely. */
const MIN_SAMPLE_COUNT = 10;
/** Keeps a stroke at either extreme inside the drawing. */
const VERTICAL_INSET = 3;

export interface Range {
  min: number;
  max: number;
}

/** `isTruncated` says that earlier samples were dropped, so the window starts no earlier than the first kept one. */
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
  const values = series.flatMap(({ points }) => points.filter(({ atMs }) => atMs >= startMs).map(({ value }) => value));
  const min = values.reduce((lowest, value) => Math.min(lowest, value), values.at(0) ?? 0);
  const max = values.reduce((highest, value) => Math.max(highest, value), min);
  if (min === max) return { min: min - 1, max: max + 1 };
  const step = 10 ** Math.floor(Math.log10((max - min) / 2));
  return { min: Math.floor(min / step) * step, max: Math.ceil(max / step) * step };
}

function getFraction(value: number, { min, max }: Range): number {
  return max > min ? (value - min) / (max - min) : 1;
}

export function createPathData(points: readonly PlotPoint[], timeRange: Range, valueRange: Range, size: Size): string {
  let pathData = '';
  let isLineOpen = false;
  for (const { atMs, value } of points) {
    const x = getFraction(atMs, timeRange) * size.width;
    const y = VERTICAL_INSET + (1 - getFraction(value, valueRange)) * (size.height - 2 * VERTICAL_INSET);
    const isVisible = !Number.isNaN(value) && atMs >= timeRange.min;
    const position = `${x.toFixed(1)} ${y.toFixed(1)}`;
    // The empty segment draws a lone sample as a dot.
    if (isVisible) pathData += isLineOpen ? `L${position}` : `M${position}h0`;
    isLineOpen = isVisible;
  }
  return pathData;
}
