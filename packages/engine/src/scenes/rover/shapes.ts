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

/** Whether (`x`, `y`) is within `distance` of the bounding box of one of `shapes`, along both axes. */
export function isNearShape(shapes: readonly Shape[], x: number, y: number, distance: number): boolean {
  for (let index = 0, count = shapes.length; index < count; index++) {
    const shape = shapes[index];
    const reach = distance + shape.radius;
    const offsetX = x - shape.x;
    if ((offsetX < 0 ? -offsetX : offsetX) > reach + shape.halfWidth) continue;
    if (Math.abs(y - shape.y) <= reach + shape.halfHeight) return true;
  }
  return false;
}

/** Returns the distance from (`x`, `y`) along a unit direction to the first of `shapes`, or Infinity if the ray hits none. */
export function castRay(
  shapes: readonly Shape[],
  x: number,
  y: number,
  directionX: number,
  directionY: number,
): number {
  // A direction of 0 or -0 gives infinite bounds with that sign, which compare correctly.
  const signX = 1 / directionX < 0 ? -1 : 1;
  const signY = 1 / directionY < 0 ? -1 : 1;
  let nearest = Infinity;
  for (let index = 0, count = shapes.length; index < count; index++) {
    const shape = shapes[index];
    const offsetX = shape.x - x;
    const offsetY = shape.y - y;
    if (shape.radius > 0) {
      const projection = offsetX * directionX + offsetY * directionY;
      const discriminant = shape.radius ** 2 - (offsetX * directionY - offsetY * directionX) ** 2;
      if (projection > 0 && discriminant >= 0) nearest = Math.min(nearest, projection - Math.sqrt(discriminant));
      continue;
    }
    // The slab method.
    const halfWidth = signX * shape.halfWidth;
    const halfHeight = signY * shape.halfHeight;
    const exitX = (offsetX + halfWidth) / directionX;
    const exitY = (offsetY + halfHeight) / directionY;
    if (exitX <= 0 || exitY <= 0) continue;
    const entryX = (offsetX - halfWidth) / directionX;
    const entryY = (offsetY - halfHeight) / directionY;
    if (entryX <= exitY && entryY <= exitX && entryX < nearest && entryY < nearest) {
      nearest = entryX > entryY ? entryX : entryY;
    }
  }
  return nearest;
}
