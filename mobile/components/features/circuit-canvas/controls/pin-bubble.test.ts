import { getPinPosition, type Component, type PartType, type Point } from '@blinkbench/engine/circuit';
import { expect, it } from 'vitest';

import { shouldPlaceBubbleBelow } from './pin-bubble';

const ORIGIN = { x: 0, y: 0 };

/** Creates a part whose pin `pinName` is at `position`. */
function createComponent(type: PartType, pinName: string, position: Point): Component {
  const component = { id: type, type, ...ORIGIN, props: {} };
  const offset = getPinPosition(component, pinName);
  return { ...component, x: position.x - offset.x, y: position.y - offset.y };
}

it.each([
  ['keypad', 'c1', 'uno', '5'],
  ['uno', '5V', 'soilMoistureSensor', 'vcc'],
] as const)(
  'points the bubbles of %s:%s and %s:%s away from each other',
  (upperType, upperPin, lowerType, lowerPin) => {
    const lowerPosition = { x: 0, y: 60 };
    const components = [
      createComponent(upperType, upperPin, ORIGIN),
      createComponent(lowerType, lowerPin, lowerPosition),
    ];
    expect(shouldPlaceBubbleBelow(components, ORIGIN)).toBe(false);
    expect(shouldPlaceBubbleBelow(components, lowerPosition)).toBe(true);
  },
);

it('keeps a bubble above its pin when the other pins are out of its extent', () => {
  const components = [createComponent('uno', '5', ORIGIN), createComponent('keypad', 'c1', { x: 0, y: -200 })];
  expect(shouldPlaceBubbleBelow(components, ORIGIN)).toBe(false);
});
