import { describe, expect, it } from 'vitest';
import { getPinPosition, isBoardType, PART_TYPES, ROTATIONS } from '../circuit';
import { buildSchematic } from '../circuit/testing';
import { findDraggedComponent, findLongPressTarget, findNearestPin, findTapTarget } from './hit-test';
import { getBodyBounds, listPinNames } from './part-shapes';
import { getRectCenter } from './rects';
import { createLayout } from './schematic-layout';
import { NIGHT_LIGHT, placePart } from './testing/schematics';

/** A fingertip's reach at fit-to-width. */
const RADIUS = 20;
const layout = createLayout(NIGHT_LIGHT);

describe('findTapTarget', () => {
  it.each(PART_TYPES.filter((type) => !isBoardType(type)))(
    'distinguishes the body of a plugged %s from each leg',
    (type) => {
      for (const rotation of ROTATIONS) {
        const schematic = buildSchematic({
          p: placePart(type, 1050, 30, { rotation }),
          b: placePart('breadboard', 1000, 0),
        });
        const partLayout = createLayout(schematic);
        const part = schematic.components[1];
        const center = getRectCenter(getBodyBounds(part));
        for (const offset of [-7, 0, 7]) {
          const point = { x: center.x + offset, y: center.y + offset };
          expect(findTapTarget(partLayout, point, RADIUS)).toEqual({ kind: 'component', componentId: 'p' });
        }
        for (const pinName of listPinNames(part)) {
          expect(findTapTarget(partLayout, getPinPosition(part, pinName), RADIUS)).toEqual({
            kind: 'pin',
            pinId: `p:${pinName}`,
          });
        }
      }
    },
  );

  it.each([
    ["a pin's label", { x: 152, y: 26 }, { kind: 'pin', pinId: 'uno:11' }],
    ['the end of a wire', { x: 130, y: 3 }, { kind: 'pin', pinId: 'uno:13' }],
    ['just above a free pin beside a wired one', { x: 140, y: -4 }, { kind: 'pin', pinId: 'uno:12' }],
    ['the middle of a wire', { x: 131, y: -20 }, { kind: 'wire', wireId: 'w1' }],
    ['the middle of the board', { x: 190, y: 90 }, { kind: 'component', componentId: 'uno' }],
    ['between holes', { x: 14, y: -186 }, { kind: 'pin', pinId: 'b:a1' }],
    ['the hole below a leg', { x: 80, y: -110 }, { kind: 'pin', pinId: 'b:g8' }],
    ["the breadboard's centre gap", { x: 20, y: -135 }, { kind: 'component', componentId: 'b' }],
    ['empty canvas', { x: -200, y: 0 }, null],
  ])('resolves a tap on %s', (_name, point, expected) => {
    expect(findTapTarget(layout, point, RADIUS)).toEqual(expected);
  });
});

describe('a free hole under a wire', () => {
  function createJumper(endHole: string) {
    const schematic = buildSchematic({ b: placePart('breadboard', 0, -240) }, `b:a3-b:${endHole}`);
    return { jumperLayout: createLayout(schematic), hole: getPinPosition(schematic.components[1], 'c3') };
  }

  it('takes a direct tap, and leaves the wire selectable between holes', () => {
    const { jumperLayout, hole } = createJumper('j3');
    expect(findTapTarget(jumperLayout, hole, RADIUS)).toEqual({ kind: 'pin', pinId: 'b:c3' });
    expect(findTapTarget(jumperLayout, { ...hole, y: hole.y + 5 }, RADIUS)?.kind).toBe('wire');
  });

  it('yields to a short wire, except as the end of a started wire', () => {
    const { jumperLayout, hole } = createJumper('d3');
    expect(findTapTarget(jumperLayout, hole, RADIUS)?.kind).toBe('wire');
    expect(findNearestPin(jumperLayout, hole, RADIUS)).toBe('b:c3');
  });
});

describe('findNearestPin', () => {
  it("ends a wire on the nearest leg for a tap on a part's body, not on a hole under it", () => {
    expect(findNearestPin(layout, { x: 89, y: -160 }, RADIUS)).toBe('d:anode');
  });

  it('finds nothing out of reach', () => {
    expect(findNearestPin(layout, { x: 190, y: 90 }, RADIUS)).toBeUndefined();
  });
});

describe('findLongPressTarget', () => {
  it('finds nothing to delete on any header pin or leg, or on a hole', () => {
    const pinPoints = NIGHT_LIGHT.components
      .filter(({ type }) => type !== 'breadboard')
      .flatMap((component) => listPinNames(component).map((pinName) => getPinPosition(component, pinName)));
    const otherPoints = [
      { x: 152, y: 26 },
      { x: 130, y: -80 },
      { x: 10, y: -190 },
    ];
    expect([...pinPoints, ...otherPoints].filter((point) => findLongPressTarget(layout, point, RADIUS))).toEqual([]);
  });

  it.each([
    [
      { x: 131, y: -20 },
      { kind: 'wire', wireId: 'w1' },
    ],
    [
      { x: 190, y: 90 },
      { kind: 'component', componentId: 'uno' },
    ],
    [
      { x: 20, y: -135 },
      { kind: 'component', componentId: 'b' },
    ],
    [
      { x: 85, y: -155 },
      { kind: 'component', componentId: 'd' },
    ],
  ])('resolves %j to %j', (point, expected) => {
    expect(findLongPressTarget(layout, point, RADIUS)).toEqual(expected);
  });
});

it('drags a small part in preference to the board under it', () => {
  expect(findDraggedComponent(layout, { x: 110, y: -86 }, RADIUS)?.id).toBe('r');
  expect(findDraggedComponent(layout, { x: 10, y: -190 }, RADIUS)?.id).toBe('b');
  expect(findDraggedComponent(layout, { x: -200, y: 0 }, RADIUS)).toBeUndefined();
});
