import { getDistance, type Point, type Rect } from '../circuit';
import { getDistanceToRect, getEnclosingRect } from './rects';

const CORNER_RADIUS = 8;

/** Drops repeated and collinear points, and inserts a corner between two points that share neither coordinate. */
export function normalizePolyline(points: readonly Point[]): Point[] {
  const result: Point[] = [];
  const appendPoint = (point: Point): void => {
    while (result.length > 1) {
      const last = result[result.length - 1];
      const previous = result[result.length - 2];
      const isCollinear =
        (previous.x === last.x && last.x === point.x) || (previous.y === last.y && last.y === point.y);
      if (!isCollinear) break;
      result.pop();
    }
    const last = result[result.length - 1];
    if (!last || last.x !== point.x || last.y !== point.y) result.push(point);
  };
  for (const point of points) {
    const last = result[result.length - 1];
    if (last && last.x !== point.x && last.y !== point.y) appendPoint({ x: point.x, y: last.y });
    appendPoint(point);
  }
  return result;
}

/** Returns each segment of an orthogonal polyline as a rectangle of zero width or height. */
export function listSegmentRects(points: readonly Point[]): Rect[] {
  return points.slice(1).map((point, index) => getEnclosingRect([points[index], point]));
}

/** Returns undefined for a polyline of one point. */
export function findLongestSegment(points: readonly Point[]): Rect | undefined {
  return listSegmentRects(points).sort((first, second) => second.width + second.height - first.width - first.height)[0];
}

export function getDistanceToPolyline(point: Point, points: readonly Point[]): number {
  return Math.min(...listSegmentRects(points).map((segment) => getDistanceToRect(point, segment)));
}

function formatPointToward(origin: Point, target: Point, distance: number): string {
  const x = origin.x + Math.sign(target.x - origin.x) * distance;
  const y = origin.y + Math.sign(target.y - origin.y) * distance;
  return `${x} ${y}`;
}

/** Returns SVG path data for an orthogonal polyline with rounded corners. */
export function formatRoundedPath(points: readonly Point[]): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous) return `M${point.x} ${point.y}`;
    if (!next) return `L${point.x} ${point.y}`;
    const radius = Math.min(CORNER_RADIUS, getDistance(point, previous) / 2, getDistance(point, next) / 2);
    const curveStart = formatPointToward(point, previous, radius);
    return `L${curveStart}Q${point.x} ${point.y} ${formatPointToward(point, next, radius)}`;
  });
  return commands.join('');
}
