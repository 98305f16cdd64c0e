import { clampNumber } from '../../utilities';

/** An axis-aligned box around (`x`, `y`), or a circle if it has a `radius`. Lengths are in cm, and y points down. */
export interface Shape {
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
  radius: number;
}

export interface Separation {
  distance: number;
  /** The unit vector from the shape to the point. Zero for a point inside a box. */
  normalX: number;
  normalY: number;
}

export function measureSeparation(shape: Shape, x: number, y: number): Separation {
  const offsetX = x - shape.x - clampNumber(x - shape.x, -shape.halfWidth, shape.halfWidth);
  const offsetY = y - shape.y - clampNumber(y - shape.y, -shape.halfHeight, shape.halfHeight);
  const length = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
  return { distance: length - shape.radius, normalX: offsetX / (length || 1), normalY: offsetY / (length || 1) };
}

/** Returns the distance from (`x`, `y`) along a unit direction to `shape`, or Infinity if the ray misses it. */
export function castRay(shape: Shape, x: number, y: number, directionX: number, directionY: number): number {
  const offsetX = shape.x - x;
  const offsetY = shape.y - y;
  if (shape.radius > 0) {
    const projection = offsetX * directionX + offsetY * directionY;
    const discriminant = shape.radius ** 2 - (offsetX * directionY - offsetY * directionX) ** 2;
    return projection > 0 && discriminant >= 0 ? projection - Math.sqrt(discriminant) : Infinity;
  }
  // The slab method. A direction of 0 gives infinite bounds, which compare correctly.
  const left = (offsetX - shape.halfWidth) / directionX;
  const right = (offsetX + shape.halfWidth) / directionX;
  const top = (offsetY - shape.halfHeight) / directionY;
  const bottom = (offsetY + shape.halfHeight) / directionY;
  if ((left <= 0 && right <= 0) || (top <= 0 && bottom <= 0)) return Infinity;
  const entry = Math.max(Math.min(left, right), Math.min(top, bottom));
  const exit = Math.min(Math.max(left, right), Math.max(top, bottom));
  return exit >= entry && exit > 0 ? entry : Infinity;
}
