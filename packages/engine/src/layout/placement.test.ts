import { expect, it } from 'vitest';
import {
  addComponent,
  areRectsOverlapping,
  getComponentBounds,
  getSchematicBounds,
  PART_TYPES,
  type PartType,
  type Schematic,
} from '../circuit';
import { unwrapEdit } from '../circuit/testing';
import { findPlacement } from './placement';
import { containsRect } from './rects';
import { NIGHT_LIGHT } from './testing/schematics';

const VISIBLE_RECT = { x: 0, y: 0, width: 390, height: 480 };

function placeParts(types: PartType[], initial: Schematic = { components: [], wires: [] }, visibleRect = VISIBLE_RECT) {
  return types.reduce(
    (schematic, type) => unwrapEdit(addComponent(schematic, type, findPlacement(schematic, type, visibleRect))),
    initial,
  );
}

it('places small parts in view above the board, without widening the circuit', () => {
  const schematic = placeParts(['uno', 'led', 'resistor', 'pushButton']);
  const [board, ...parts] = schematic.components.map(getComponentBounds);
  expect(getSchematicBounds(schematic)?.width).toBe(board.width);
  expect(parts.filter((rect) => rect.y + rect.height < board.y && containsRect(VISIBLE_RECT, rect))).toEqual(parts);
});

it('places a part below the board when the other parts are there', () => {
  const components = [
    { id: 'uno', type: 'uno', x: 0, y: 100, props: {} },
    { id: 'led1', type: 'led', x: 300, y: 280, props: {} },
  ] as const;
  const schematic = placeParts(['resistor'], { components: [...components], wires: [] });
  const [board, , resistor] = schematic.components.map(getComponentBounds);
  expect(resistor.y).toBeGreaterThan(board.y + board.height);
});

it('places a part beside the breadboard when the view has no room', () => {
  const schematic = placeParts(['buzzer'], NIGHT_LIGHT, { x: -30, y: -250, width: 380, height: 560 });
  const [, breadboard, ...parts] = schematic.components.map(getComponentBounds);
  expect(areRectsOverlapping(parts.at(-1)!, breadboard, 60)).toBe(true);
});

it('places a part in view after the view has left the circuit', () => {
  const visibleRect = { ...VISIBLE_RECT, x: 2000 };
  const schematic = placeParts(['led'], placeParts(['uno']), visibleRect);
  expect(containsRect(visibleRect, getComponentBounds(schematic.components[1]))).toBe(true);
});

it('places 60 parts with no overlap, in a compact shape', () => {
  const schematic = placeParts(Array.from({ length: 60 }, (_, index) => PART_TYPES[index % PART_TYPES.length]));
  const rects = schematic.components.map(getComponentBounds);
  expect(rects.filter((rect) => rects.some((other) => other !== rect && areRectsOverlapping(rect, other)))).toEqual([]);
  const { width, height } = getSchematicBounds(schematic)!;
  expect(Math.max(width / height, height / width)).toBeLessThan(2);
});
