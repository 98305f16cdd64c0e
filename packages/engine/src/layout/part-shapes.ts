import {
  getComponentDefinition,
  getDistance,
  getPartDefinition,
  getPinPosition,
  GRID_SIZE,
  isBoardType,
  transformPoint,
  transformRect,
  type Component,
  type Point,
  type Rect,
} from '../circuit';
import { getEnclosingRect, getRectCenter } from './rects';

// Components are immutable, and each step of a drag needs the obstacles of all of them.
const obstacleCache = new WeakMap<Component, Rect[]>();

/** Orders components from the bottom of the drawing to its top: boards lie under the other parts. */
export function sortByDrawOrder(components: readonly Component[]): Component[] {
  return [
    ...components.filter((component) => isBoardType(component.type)),
    ...components.filter((component) => !isBoardType(component.type)),
  ];
}

export function listPinNames(component: Component): string[] {
  return Object.keys(getComponentDefinition(component).pins);
}

function listLeadPositions(component: Component): Point[] {
  return isBoardType(component.type) ? [] : listPinNames(component).map((name) => getPinPosition(component, name));
}

/** Whether the part lies along its two leads, as a resistor does. */
export function isAxialPart({ type }: Component): boolean {
  return getPartDefinition(type).height <= 2 * GRID_SIZE;
}

export function getBodyBounds(component: Component): Rect {
  return transformRect(component, getComponentDefinition(component).body);
}

/** Returns the bounds of the body and the legs, without the blank margin of the drawing. */
export function getOutlineBounds(component: Component): Rect {
  return getEnclosingRect([getBodyBounds(component), ...listLeadPositions(component)]);
}

/** Returns the regions that wires avoid: the body, and the legs from their tips to its centre. */
export function listObstacleRects(component: Component): Rect[] {
  let rects = obstacleCache.get(component);
  if (!rects) {
    const body = getBodyBounds(component);
    rects = isBoardType(component.type)
      ? [body]
      : [body, getEnclosingRect([getRectCenter(body), ...listLeadPositions(component)])];
    obstacleCache.set(component, rects);
  }
  return rects;
}

/**
 * Returns the first grid point clear of the part, through the edge nearest to the pin. A wire can leave a hole or an
 * axial lead in any direction, so those are their own exit points.
 */
export function getPinExitPoint(component: Component, pinName: string): Point {
  const { width, height, pins, hasLegs } = getComponentDefinition(component);
  const { x, y } = pins[pinName];
  if (component.type === 'breadboard' || isAxialPart(component)) return transformPoint(component, { x, y });
  // The body of a part without legs can reach the edge of its drawing.
  const margin = hasLegs ? 0 : GRID_SIZE;
  const exitPoints = [
    { x, y: -margin },
    { x, y: height + margin },
    { x: -margin, y },
    { x: width + margin, y },
  ];
  const isInColumn =
    !hasLegs && Object.values(pins).some((pin) => pin.x === x && Math.abs(pin.y - y) <= 2 * GRID_SIZE && pin.y !== y);
  const [exitPoint] = exitPoints
    .slice(isInColumn ? 2 : 0)
    .sort((first, second) => getDistance(first, { x, y }) - getDistance(second, { x, y }));
  return transformPoint(component, exitPoint);
}

/** Returns the unit vector along which a pin points away from its part. A hole has the zero vector. */
export function getPinDirection(component: Component, pinName: string): Point {
  const from = isAxialPart(component) ? getRectCenter(getBodyBounds(component)) : getPinPosition(component, pinName);
  const to = getPinExitPoint(component, pinName);
  return { x: Math.sign(to.x - from.x), y: Math.sign(to.y - from.y) };
}
