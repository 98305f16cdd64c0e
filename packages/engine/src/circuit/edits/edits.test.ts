import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addComponent,
  addWire,
  areRectsOverlapping,
  duplicateComponent,
  findLegContacts,
  getComponentBounds,
  getPartDefinition,
  getPinPosition,
  moveComponent,
  moveWireEnd,
  PART_TYPES,
  removeComponent,
  removeWire,
  rotateComponent,
  setComponentProps,
  setWireColor,
  validateSchematic,
} from '..';
import { applyEdits, buildSchematic, editSequenceArbitrary, unwrapEdit, type Edit } from '../testing';

const BLINK = buildSchematic({ r: 220, d: 'led' }, 'uno:13-r:1 r:2-d:anode d:cathode-uno:GND1');
const FULL_PIN = buildSchematic({}, 'uno:2-uno:3 uno:2-uno:4 uno:5-uno:2 uno:6-uno:2 uno:8-uno:9');
const FULL_CANVAS = applyEdits(
  Array.from(
    { length: 60 },
    (_, index): Edit =>
      (schematic) =>
        addComponent(schematic, PART_TYPES[index % PART_TYPES.length]),
  ),
);
const FULLY_WIRED = buildSchematic(
  { a: 'breadboard', b: 'breadboard', c: 'breadboard' },
  Object.keys(getPartDefinition('breadboard').pins)
    .slice(0, 250)
    .map((hole) => `a:${hole}-b:${hole} a:${hole}-c:${hole}`)
    .join(' '),
);

describe('edits', () => {
  it.each([
    ['duplicateWire', addWire(BLINK, 'r:1', 'uno:13')],
    ['samePin', addWire(BLINK, 'r:1', 'r:1')],
    ['pinMissing', addWire(BLINK, 'r:constructor', 'uno:2')],
    ['pinWireLimit', addWire(FULL_PIN, 'uno:7', 'uno:2')],
    ['pinWireLimit', moveWireEnd(FULL_PIN, 'w5', 'toPin', 'uno:2')],
    ['wireLimit', addWire(FULLY_WIRED, 'uno:2', 'uno:3')],
    ['wireMissing', removeWire(BLINK, 'w9')],
    ['componentLimit', addComponent(FULL_CANVAS, 'led')],
    ['componentLimit', duplicateComponent(FULL_CANVAS, 'uno')],
    ['componentMissing', rotateComponent(BLINK, 'x')],
    ['invalidPosition', moveComponent(BLINK, 'r', { x: NaN, y: 0 })],
    ['resistanceTooLow', setComponentProps(BLINK, 'r', { resistanceOhms: 0 })],
    ['resistanceTooHigh', setComponentProps(BLINK, 'r', { resistanceOhms: 2e7 })],
  ])('refuses with %s', (expectedKey, result) => {
    expect(result).toMatchObject({ ok: false, refusal: { messageKey: `circuit:refusals.${expectedKey}` } });
  });

  it('changes a wire on a full pin and in a full circuit', () => {
    expect(unwrapEdit(moveWireEnd(FULL_PIN, 'w1', 'toPin', 'uno:7')).wires[0].toPin).toBe('uno:7');
    expect(unwrapEdit(setWireColor(FULLY_WIRED, 'w1', 'red')).wires[0].color).toBe('red');
  });

  it('places 60 new parts without overlap', () => {
    const rects = FULL_CANVAS.components.map(getComponentBounds);
    expect(rects.map((rect) => rects.filter((other) => areRectsOverlapping(rect, other)).length)).toEqual(
      Array(60).fill(1),
    );
  });

  it('removes a part with its wires, and duplicates one without them', () => {
    expect(unwrapEdit(removeComponent(BLINK, 'r')).wires).toEqual([BLINK.wires[2]]);
    const { components, wires } = unwrapEdit(duplicateComponent(BLINK, 'r'));
    expect(components[3]).toMatchObject({ id: 'r1', props: { resistanceOhms: 220 } });
    expect(wires).toBe(BLINK.wires);
  });

  it('keeps plugged parts in their holes while a breadboard moves and rotates', () => {
    let schematic = buildSchematic({
      b: ['breadboard', { x: 1000, y: 0 }],
      d: ['led', { x: 1050, y: 0 }],
      r: ['resistor', { x: 1020, y: 150, rotation: 90 }],
      q: 220,
    });
    const unpluggedPart = schematic.components[4];
    for (let turnCount = 0; turnCount < 4; turnCount++) {
      schematic = unwrapEdit(rotateComponent(unwrapEdit(moveComponent(schematic, 'b', { x: 2004, y: -77 })), 'b'));
      expect(findLegContacts(schematic).map((contact) => contact.holePinId)).toEqual(['b:a5', 'b:a6', 'b:j2', 'b:bn1']);
    }
    expect(schematic.components[4]).toBe(unpluggedPart);
  });

  it.each(PART_TYPES)('keeps the pins of a rotating %s on the grid, and returns after four turns', (type) => {
    let schematic = buildSchematic({ p: type });
    for (let turnCount = 0; turnCount < 4; turnCount++) {
      schematic = unwrapEdit(rotateComponent(schematic, 'p'));
      const positions = Object.keys(getPartDefinition(type).pins).map((name) =>
        getPinPosition(schematic.components[1], name),
      );
      expect(positions.filter(({ x, y }) => x % 10 !== 0 || y % 10 !== 0)).toEqual([]);
    }
    expect(schematic.components[1]).toMatchObject({ x: 0, y: 400, props: { rotation: 0 } });
  });

  it('keeps any edit sequence valid, serializable and free of side effects', () => {
    const original = structuredClone(BLINK);
    const property = fc.property(editSequenceArbitrary, (edits) => {
      const schematic = applyEdits(edits, BLINK);
      expect(validateSchematic(schematic)).toEqual([]);
      expect(JSON.parse(JSON.stringify(schematic))).toStrictEqual(schematic);
      expect(BLINK).toEqual(original);
    });
    fc.assert(property, { seed: 3 });
  });
});

describe('validateSchematic', () => {
  const [board] = BLINK.components;

  it.each([
    ['componentLimit', { ...FULL_CANVAS, components: [...FULL_CANVAS.components, { ...board, id: 'extra' }] }],
    ['wireLimit', { ...FULLY_WIRED, wires: [...FULLY_WIRED.wires, { id: 'extra', fromPin: 'uno:2', toPin: 'uno:3' }] }],
    ['duplicateId', { components: [board, board], wires: [] }],
    ['position', { components: [{ ...board, x: Infinity }], wires: [] }],
    ['numberProp', buildSchematic({ r: 0.5 })],
    ['unknownPin', buildSchematic({}, 'uno:14-uno:2')],
    ['samePin', buildSchematic({}, 'uno:2-uno:2')],
    ['duplicateWire', buildSchematic({}, 'uno:2-uno:3 uno:3-uno:2')],
    ['pinWireLimit', buildSchematic({}, 'uno:2-uno:3 uno:2-uno:4 uno:2-uno:5 uno:2-uno:6 uno:2-uno:7 uno:2-uno:8')],
  ])('reports %s', (expectedKey, schematic) => {
    expect(validateSchematic(schematic)).toMatchObject([
      { code: 'invalid-circuit', messageKey: `circuit:invalid.${expectedKey}` },
    ]);
  });

  it('accepts a schematic at each limit', () => {
    expect([FULL_PIN, FULL_CANVAS, FULLY_WIRED].flatMap(validateSchematic)).toEqual([]);
  });
});
