import { getDistance, type Point, type Rect } from '../circuit';
import { clampNumber } from '../utilities';
import { getRectCenter } from './rects';

const MIN_SCALE = 0.1;
export const MAX_SCALE = 5;

/** Maps canvas units to screen pixels: `screen = canvas * scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

/** Two fingers on the screen, in pixels. */
export interface Pinch {
  center: Point;
  span: number;
}

export function convertToCanvasPoint(viewport: Viewport, screenPoint: Point): Point {
  return { x: (screenPoint.x - viewport.x) / viewport.scale, y: (screenPoint.y - viewport.y) / viewport.scale };
}

export function convertToCanvasRect(viewport: Viewport, screenRect: Rect): Rect {
  const { width, height } = screenRect;
  return {
    ...convertToCanvasPoint(viewport, screenRect),
    width: width / viewport.scale,
    height: height / viewport.scale,
  };
}

export function convertToScreenRect({ x, y, scale }: Viewport, rect: Rect): Rect {
  return { x: rect.x * scale + x, y: rect.y * scale + y, width: rect.width * scale, height: rect.height * scale };
}

/** Returns the scale at which `bounds`, in canvas units, just fits `area`, in pixels. */
export function getFitScale(bounds: Rect, area: Rect): number {
  return Math.min(Math.max(area.width, 1) / bounds.width, Math.max(area.height, 1) / bounds.height);
}

/** Centres `bounds` in `area`, as large as `maxScale` allows. */
export function fitViewport(bounds: Rect, area: Rect, maxScale: number): Viewport {
  const scale = Math.min(getFitScale(bounds, area), maxScale);
  const boundsCenter = getRectCenter(bounds);
  const areaCenter = getRectCenter(area);
  return { x: areaCenter.x - boundsCenter.x * scale, y: areaCenter.y - boundsCenter.y * scale, scale };
}

function scaleViewport(viewport: Viewport, focalPoint: Point, scale: number): Viewport {
  const canvasPoint = convertToCanvasPoint(viewport, focalPoint);
  return { x: focalPoint.x - canvasPoint.x * scale, y: focalPoint.y - canvasPoint.y * scale, scale };
}

/** Multiplies the scale by `factor` within its limits, and keeps the canvas point under `focalPoint` where it is. */
export function zoomViewport(viewport: Viewport, focalPoint: Point, factor: number): Viewport {
  // A fitted view of a very wide schematic is already below `MIN_SCALE`, and must not jump.
  const minScale = Math.min(MIN_SCALE, viewport.scale);
  return scaleViewport(viewport, focalPoint, clampNumber(viewport.scale * factor, minScale, MAX_SCALE));
}

/** Measures the first two of the non-empty `touches`. A single touch has a constant span, and so only pans. */
export function measurePinch(touches: readonly Point[]): Pinch {
  const [first, second = first] = touches;
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: Math.max(getDistance(first, second), 1),
  };
}

/** Zooms and pans so that the canvas follows both fingers. */
export function pinchViewport(viewport: Viewport, previous: Pinch, next: Pinch): Viewport {
  const { x, y, scale } = zoomViewport(viewport, previous.center, next.span / previous.span);
  return { x: x + next.center.x - previous.center.x, y: y + next.center.y - previous.center.y, scale };
}

/** Returns the least pan and zoom-out that shows `bounds` inside `area`: `viewport` itself if it already does. */
export function revealBounds(viewport: Viewport, bounds: Rect, area: Rect): Viewport {
  const scale = Math.min(viewport.scale, getFitScale(bounds, area));
  const scaled = scaleViewport(viewport, getRectCenter(convertToScreenRect(viewport, bounds)), scale);
  const rect = convertToScreenRect(scaled, bounds);
  const offsetX = clampNumber(0, area.x - rect.x, area.x + area.width - rect.x - rect.width);
  const offsetY = clampNumber(0, area.y - rect.y, area.y + area.height - rect.y - rect.height);
  const isUnchanged = scale > viewport.scale * 0.999 && Math.hypot(offsetX, offsetY) < 0.5;
  return isUnchanged ? viewport : { x: scaled.x + offsetX, y: scaled.y + offsetY, scale };
}
