import type { Point, Rect } from '../../circuit';

const BEND_LENGTH = 15;

export function getManhattanDistance(first: Point, second: Point): number {
  return Math.abs(first.x - second.x) + Math.abs(first.y - second.y);
}

/** Estimates an orthogonal route: the Manhattan distance, plus the detour around each obstacle that spans its way. */
export function estimateWireLength(start: Point, end: Point, obstacles: readonly Rect[]): number {
  const left = Math.min(start.x, end.x);
  const right = Math.max(start.x, end.x);
  const top = Math.min(start.y, end.y);
  const bottom = Math.max(start.y, end.y);
  let length = right - left + bottom - top + (left < right && top < bottom ? BEND_LENGTH : 0);
  for (let index = 0; index < obstacles.length; index++) {
    const { x, y, width, height } = obstacles[index];
    if (top <= y && bottom >= y + height && left >= x && right <= x + width) {
      length += 2 * (Math.min(left - x, x + width - right) + 2 * BEND_LENGTH);
    } else if (left <= x && right >= x + width && top >= y && bottom <= y + height) {
      length += 2 * (Math.min(top - y, y + height - bottom) + 2 * BEND_LENGTH);
    }
  }
  return length;
}

/** A connection drawn as a straight line. */
export interface Airwire {
  start: Point;
  end: Point;
}

function getOrientation(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

export function countCrossings({ start, end }: Airwire, others: readonly Airwire[]): number {
  return others.filter(
    (other) =>
      getOrientation(start, end, other.start) * getOrientation(start, end, other.end) < 0 &&
      getOrientation(other.start, other.end, start) * getOrientation(other.start, other.end, end) < 0,
  ).length;
}
