import { getPinPosition, type Component, type Point } from '@blinkbench/engine/circuit';
import { listPinNames } from '@blinkbench/engine/layout';

/** How far a bubble extends from its pin along either axis, in canvas units, at the scale of a small phone. */
const BUBBLE_EXTENT = 80;

/** Returns whether the bubble of the pin at `position` covers fewer pins below it than above it. Holes do not count. */
export function shouldPlaceBubbleBelow(components: readonly Component[], position: Point): boolean {
  const offsetsY = components
    .filter(({ type }) => type !== 'breadboard')
    .flatMap((component) => listPinNames(component).map((pinName) => getPinPosition(component, pinName)))
    .filter(({ x, y }) => Math.max(Math.abs(x - position.x), Math.abs(y - position.y)) <= BUBBLE_EXTENT)
    .map(({ y }) => y - position.y);
  return offsetsY.filter((offsetY) => offsetY > 0).length < offsetsY.filter((offsetY) => offsetY < 0).length;
}
