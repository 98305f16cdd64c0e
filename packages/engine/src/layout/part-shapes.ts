import {
  getComponentDefinition,
  getPinPosition,
  GRID_SIZE,
  isBoardType,
  transformPoint,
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

export function getBodyBounds(component: Component): Rect {
  const { x, y, width, height } = getComponentDefinition(component).body;
  return getEnclosingRect([
    transformPoint(component, { x, y }),
    transformPoint(component, { x: x + width, y: y + height }),
  ]);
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
 * Returns the first grid point clear of the part on the way out from a pin. A wire can leave a hole or a resistor's
 * lead in any direction, so those are their own exit points.
 */
export function getPinExitPoint(component: Component, pinName: string): Point {
  const { height, pins } = getComponentDefinition(component);
  const { x, y } = pins[pinName];
  switch (component.type) {
    case 'breadboard':
    case 'resistor':
      return transformPoint(component, { x, y });
    case 'uno':
      return transformPoint(component, { x, y: y < height / 2 ? -GRID_SIZE : height + GRID_SIZE });
    default:
      return transformPoint(component, { x, y: y + Math.sign(y - height / 2) * GRID_SIZE });
  }
}
