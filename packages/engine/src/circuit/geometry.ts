import { getEnclosingRect } from '../layout/rects';
import { getComponentDefinition, getPartDefinition, GRID_SIZE, type Point, type Rect, type Size } from '../parts';
import type { Component, PartType, Rotation, Schematic } from './schematic';

export { GRID_SIZE, type Rect };

const PART_SPACING = 2 * GRID_SIZE;

export const INVERSE_ROTATIONS: Record<Rotation, Rotation> = { 0: 0, 90: 270, 180: 180, 270: 90 };

export function snapToGrid(coordinate: number): number {
  // Adding 0 turns -0 into 0, which JSON preserves.
  return Math.round(coordinate / GRID_SIZE) * GRID_SIZE + 0;
}

export function snapPointToGrid(point: Point): Point {
  return { x: snapToGrid(point.x), y: snapToGrid(point.y) };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getComponentBounds({ type, x, y, props }: Component): Rect {
  const { width, height } = getPartDefinition(type, props);
  return (props.rotation ?? 0) % 180 === 0 ? { x, y, width, height } : { x, y, width: height, height: width };
}

export function getSchematicBounds(schematic: Schematic): Rect | null {
  return schematic.components.length > 0 ? getEnclosingRect(schematic.components.map(getComponentBounds)) : null;
}

/** Rotates a box of `size` clockwise, and returns `point` relative to the box's new top left corner. */
export function rotatePoint({ x, y }: Point, size: Size, rotation: Rotation): Point {
  switch (rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: size.height - y, y: x };
    case 180:
      return { x: size.width - x, y: size.height - y };
    case 270:
      return { x: y, y: size.width - x };
  }
}

/** Converts a point of the unrotated drawing to canvas coordinates. */
export function transformPoint(component: Component, localPoint: Point): Point {
  const offset = rotatePoint(localPoint, getComponentDefinition(component), component.props.rotation ?? 0);
  return { x: component.x + offset.x, y: component.y + offset.y };
}

export function transformRect(component: Component, { x, y, width, height }: Rect): Rect {
  return getEnclosingRect([
    transformPoint(component, { x, y }),
    transformPoint(component, { x: x + width, y: y + height }),
  ]);
}

export function getPinPosition(component: Component, pinName: string): Point {
  const localPoint = getComponentDefinition(component).pins[pinName];
  if (!localPoint) throw new RangeError(`pinName must be a pin of ${component.type}, received ${pinName}`);
  return transformPoint(component, localPoint);
}

/** Whether parts of `type` have holes or sockets that take legs. */
export function isBoardType(type: PartType): boolean {
  return type === 'uno' || type === 'breadboard';
}

export function listLegPositions(component: Component): Point[] {
  const { hasLegs, pins } = getComponentDefinition(component);
  return hasLegs ? Object.keys(pins).map((pinName) => getPinPosition(component, pinName)) : [];
}

/** Whether the rectangles are less than `margin` apart on both axes. */
export function areRectsOverlapping(first: Rect, second: Rect, margin = 0): boolean {
  return (
    first.x < second.x + second.width + margin &&
    second.x < first.x + first.width + margin &&
    first.y < second.y + second.height + margin &&
    second.y < first.y + first.height + margin
  );
}

/** Returns a grid position near `preferredPosition` where a box of `size` overlaps no component. */
export function findFreePosition(schematic: Schematic, size: Size, preferredPosition: Point): Point {
  const { width, height } = size;
  const obstacles = schematic.components.map(getComponentBounds);
  const isFree = ({ x, y }: Point): boolean =>
    !obstacles.some((obstacle) => areRectsOverlapping({ x, y, width, height }, obstacle, GRID_SIZE));
  const nearestPosition = snapPointToGrid(preferredPosition);
  if (isFree(nearestPosition)) return nearestPosition;
  const adjacentPositions = obstacles.flatMap((obstacle) =>
    [preferredPosition, obstacle].flatMap(({ x, y }) => [
      { x: obstacle.x + obstacle.width + PART_SPACING, y },
      { x, y: obstacle.y - height - PART_SPACING },
      { x, y: obstacle.y + obstacle.height + PART_SPACING },
      { x: obstacle.x - width - PART_SPACING, y },
    ]),
  );
  const candidates = adjacentPositions
    .map(snapPointToGrid)
    .sort((first, second) => getDistance(first, preferredPosition) - getDistance(second, preferredPosition));
  // The candidate beside the rightmost obstacle is always free.
  return candidates.find(isFree)!;
}
