import { describe, expect, it } from 'vitest';
import {
  addComponent,
  areRectsOverlapping,
  buildNetlist,
  findComponent,
  findPluggedLegs,
  getComponentBounds,
  getNet,
  moveComponent,
  rotateComponent,
  setComponentProps,
  type Schematic,
} from '..';
import { createLayout } from '../../layout';
import { buildSchematic, unwrapEdit } from '../testing';

/** Puts an LED's cathode on GND and its anode on pin 13. */
const HEADER_POSITION = { x: 110, y: -40 };

function listHoles(schematic: Schematic): Record<string, string> {
  return Object.fromEntries(findPluggedLegs(schematic).map(({ legPinId, holePinId }) => [legPinId, holePinId]));
}

function areConnected(schematic: Schematic, firstPinId: string, secondPinId: string): boolean {
  const netlist = buildNetlist(schematic);
  return getNet(netlist, firstPinId) === getNet(netlist, secondPinId);
}

function rotatePart(schematic: Schematic, componentId: string, turnCount = 1): Schematic {
  return turnCount === 0
    ? schematic
    : rotatePart(unwrapEdit(rotateComponent(schematic, componentId)), componentId, turnCount - 1);
}

describe("legs in the board's sockets", () => {
  const plugged = unwrapEdit(moveComponent(buildSchematic({ d: 'led' }), 'd', HEADER_POSITION));
  const expectedHoles = { 'd:anode': 'uno:13', 'd:cathode': 'uno:GND1' };

  it('connect when a part is moved or added there, and draw no wire', () => {
    expect([areConnected(plugged, 'd:anode', 'uno:13'), areConnected(plugged, 'd:cathode', 'uno:GND2')]).toEqual([
      true,
      true,
    ]);
    expect(Array.from(createLayout(plugged).routes.values(), ({ points }) => points.length)).toEqual([1, 1]);
    const added = addComponent(buildSchematic(), 'led', HEADER_POSITION);
    expect(added).toMatchObject({ createdId: 'led1' });
    expect(areConnected(unwrapEdit(added), 'led1:anode', 'uno:13')).toBe(true);
  });

  it('follow the part along the header, and disconnect when it leaves', () => {
    const shifted = unwrapEdit(moveComponent(plugged, 'd', { x: 120, y: -40 }));
    expect(listHoles(shifted)).toEqual({ 'd:anode': 'uno:12', 'd:cathode': 'uno:13' });
    expect(shifted.wires).toHaveLength(2);
    expect(unwrapEdit(moveComponent(plugged, 'd', { x: 110, y: -100 })).wires).toEqual([]);
  });

  it('stay plugged while the board moves and rotates', () => {
    expect(listHoles(rotatePart(unwrapEdit(moveComponent(plugged, 'uno', { x: 500, y: 70 })), 'uno'))).toEqual(
      expectedHoles,
    );
  });

  it('swap sockets after two rotations', () => {
    expect(listHoles(rotatePart(plugged, 'd', 2))).toEqual({ 'd:anode': 'uno:GND1', 'd:cathode': 'uno:13' });
  });

  it('stay unconnected in a stored circuit that has no socket wires, also after edits to other parts', () => {
    const stored = buildSchematic({ d: ['led', HEADER_POSITION], r: 220 });
    const edited = unwrapEdit(setComponentProps(rotatePart(stored, 'r'), 'd', { color: 'green' }));
    expect([stored, edited].map((schematic) => areConnected(schematic, 'd:anode', 'uno:13'))).toEqual([false, false]);
  });
});

it('keeps the body of a part off a pin that has a wire', () => {
  const schematic = buildSchematic({ z: 'buzzer' }, 'uno:13-uno:A0');
  const buzzer = findComponent(unwrapEdit(moveComponent(schematic, 'z', { x: 110, y: 0 })), 'z');
  expect(buzzer).toMatchObject({ x: 110, y: 10 });
});

it('moves a module off the board when a prop makes it larger', () => {
  const schematic = buildSchematic({ l: ['i2cLcd', { x: 0, y: -140 }] });
  const { components } = unwrapEdit(setComponentProps(schematic, 'l', { size: '20x4' }));
  expect(areRectsOverlapping(getComponentBounds(components[0]), getComponentBounds(components[1]))).toBe(false);
});

describe('on a breadboard', () => {
  const schematic = buildSchematic({ b: ['breadboard', { x: 0, y: -260 }], d: ['led', { x: 50, y: -240 }], e: 'led' });

  it('reverses an LED in its holes with two rotations, and restores it with four', () => {
    expect(listHoles(schematic)).toEqual({ 'd:cathode': 'b:c5', 'd:anode': 'b:c6' });
    expect(listHoles(rotatePart(schematic, 'd', 2))).toEqual({ 'd:cathode': 'b:c6', 'd:anode': 'b:c5' });
    expect(listHoles(rotatePart(schematic, 'd', 4))).toEqual(listHoles(schematic));
  });

  it('moves a part that is dropped on occupied holes to the next holes of the same strips', () => {
    const dropped = unwrapEdit(moveComponent(schematic, 'e', { x: 50, y: -240 }));
    expect(listHoles(dropped)).toMatchObject({ 'e:cathode': 'b:d5', 'e:anode': 'b:d6' });
    const stepped = unwrapEdit(moveComponent(dropped, 'e', { x: 50, y: -240 }));
    expect(listHoles(stepped)).toMatchObject({ 'e:cathode': 'b:b5', 'e:anode': 'b:b6' });
  });

  it('skips a rotation that would take an occupied hole', () => {
    const obstructed = unwrapEdit(moveComponent(schematic, 'e', { x: 50, y: -230 }));
    expect(listHoles(rotatePart(obstructed, 'd'))).toMatchObject({ 'd:cathode': 'b:c6', 'd:anode': 'b:c5' });
  });

  it.each([
    ['rotated', rotatePart(schematic, 'b')],
    ['dropped on the board', unwrapEdit(moveComponent(schematic, 'b', { x: 0, y: -180 }))],
  ])('keeps its parts and leaves the header uncovered when it is %s', (_name, edited) => {
    const [boardBounds, breadboardBounds] = ['uno', 'b'].map((id) => getComponentBounds(findComponent(edited, id)!));
    expect(areRectsOverlapping(boardBounds, breadboardBounds, 10)).toBe(false);
    expect(listHoles(edited)).toEqual(listHoles(schematic));
  });
});
