import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addConnectedParts, addPlacedPart, connectPart, type ConnectOptions } from '.';
import {
  checkCircuit,
  describeBoardPins,
  findLegContacts,
  getComponentBounds,
  getPartDefinition,
  PART_TYPES,
  type PartType,
  type Schematic,
} from '../circuit';
import { buildSchematic, unwrapEdit } from '../circuit/testing';
import { NIGHT_LIGHT, placePart } from '../layout/testing/schematics';
import { listLayoutFaults, listNets } from './testing/layout-faults';

const BOARD = buildSchematic();
const CAPACITY_REFUSAL = /tooFew|InUse|componentLimit/;

function connectNewPart(schematic: Schematic, type: PartType, options?: ConnectOptions) {
  const added = addPlacedPart(schematic, type);
  return added.ok ? connectPart(added.schematic, added.createdId!, options) : added;
}

function connectParts(types: PartType[], initial = BOARD) {
  return types.reduce((schematic, type) => unwrapEdit(connectNewPart(schematic, type)), initial);
}

function placeParts(types: PartType[], initial = BOARD) {
  return types.reduce((schematic, type) => unwrapEdit(addPlacedPart(schematic, type)), initial);
}

function listFaults(schematic: Schematic) {
  const warnings = checkCircuit(schematic).filter(({ severity }) => severity !== 'info');
  return [...warnings.map(({ messageKey }) => messageKey), ...listLayoutFaults(schematic)];
}

/** Maps each part's pin to the I/O pin that it reaches. */
function mapBoardPins(schematic: Schematic) {
  return Object.fromEntries(
    describeBoardPins(schematic).flatMap(({ pinName, connections }) =>
      connections.map((connection) => [`${connection.componentId}:${connection.pinName}`, pinName]),
    ),
  );
}

const listTypes = ({ components }: Schematic) => components.map(({ type }) => type);

it('feeds a bipolar stepper from a battery', () => {
  const schematic = connectParts(['bipolarStepper']);
  expect(listTypes(schematic)).toContain('battery');
  expect(schematic.wires.map(({ fromPin, toPin }) => [fromPin, toPin].sort())).toContainEqual([
    'battery1:positive',
    'stepper1:vmot',
  ]);
});

describe('any set of parts that fits the pins has no warning, overlap or hidden pin', () => {
  const connectableTypes = PART_TYPES.filter((type) => Object.keys(getPartDefinition(type).connections).length > 0);
  const typesArbitrary = fc.array(fc.constantFrom(...connectableTypes), { minLength: 1, maxLength: 10, size: 'max' });
  const initialArbitrary = fc.oneof(
    fc.constantFrom(BOARD, NIGHT_LIGHT),
    fc.constantFrom(0, 90, 180).map((rotation) => buildSchematic({ b: placePart('breadboard', 350, 0, { rotation }) })),
  );

  it('alone', () => {
    for (const type of connectableTypes) expect(listFaults(connectParts([type])), type).toEqual([]);
  });

  it('connected one at a time', () => {
    const property = fc.property(initialArbitrary, typesArbitrary, (initial, types) => {
      let schematic = initial;
      for (const type of types) {
        const result = connectNewPart(schematic, type);
        if (result.ok) schematic = result.schematic;
        else expect(result.refusal.messageKey).toMatch(CAPACITY_REFUSAL);
      }
      expect(schematic).not.toBe(initial);
      expect(listFaults(schematic)).toEqual([]);
    });
    fc.assert(property, { seed: 20, numRuns: 20, endOnFailure: true });
  });

  it('placed first, and connected in the opposite order', () => {
    const property = fc.property(initialArbitrary, typesArbitrary, (initial, types) => {
      let schematic = placeParts(types, initial);
      for (const { id } of schematic.components.slice(initial.components.length).reverse()) {
        const result = connectPart(schematic, id);
        fc.pre(result.ok || !CAPACITY_REFUSAL.test(result.refusal.messageKey));
        schematic = unwrapEdit(result);
      }
      expect(listFaults(schematic)).toEqual([]);
    });
    fc.assert(property, { seed: 23, numRuns: 10, endOnFailure: true });
  });

  it('connected together', () => {
    const property = fc.property(initialArbitrary, typesArbitrary, (initial, types) => {
      const requests = types.map((type) => ({ type }));
      const result = addConnectedParts(initial, requests);
      fc.pre(result.ok || !CAPACITY_REFUSAL.test(result.refusal.messageKey));
      expect(listFaults(unwrapEdit(result))).toEqual([]);
    });
    fc.assert(property, { seed: 21, numRuns: 40, endOnFailure: true });
  });
});

describe('connectPart', () => {
  it.each<[PartType, PartType[]]>([
    ['led', ['resistor']],
    ['photoresistor', ['resistor']],
    ['dcMotor', ['diode', 'npnTransistor', 'resistor']],
    ['servo', []],
  ])('gives a %s its supporting parts', (type, expected) => {
    expect(listTypes(connectParts([type]))).toEqual(['uno', type, ...expected]);
  });

  it('uses a spare resistor, and adds a missing board', () => {
    const schematic = connectParts(['led'], placeParts(['resistor'], { components: [], wires: [] }));
    expect(listTypes(schematic)).toEqual(['resistor', 'led', 'uno']);
    expect(listFaults(schematic)).toEqual([]);
  });

  it('takes the chosen pin, and offers only free ones', () => {
    const result = connectNewPart(NIGHT_LIGHT, 'potentiometer', { pins: { wiper: 'A3' } });
    expect(result.ok && result.assignments.find(({ pinId }) => pinId === 'pot1:wiper')).toEqual({
      pinId: 'pot1:wiper',
      boardPin: 'A3',
      choices: ['A1', 'A2', 'A3', 'A4', 'A5'],
    });
    expect(mapBoardPins(unwrapEdit(result))['pot1:wiper']).toBe('A3');
  });

  it("takes another part's pin in place of a board pin", () => {
    const register = buildSchematic({ s: placePart('shiftRegister', 0, -200) });
    const schematic = unwrapEdit(connectNewPart(register, 'led', { pins: { anode: 's:q0' } }));
    expect(listNets(schematic)).toEqual(expect.arrayContaining(['r1:2 s:q0', 'led1:anode r1:1']));
  });

  it('keeps PWM off the pins that Servo and tone take over', () => {
    const pins = mapBoardPins(connectParts(['servo', 'buzzer', 'dcMotor', 'dcMotor']));
    expect([pins['q1:base'], pins['q2:base']].sort()).toEqual(['5', '6']);
  });

  it('leaves adjacent pins for a keypad that is connected later', () => {
    const placed = placeParts(['keypad', 'led', 'servo']);
    const schematic = ['servo1', 'led1', 'keypad1'].reduce(
      (current, id) => unwrapEdit(connectPart(current, id)),
      placed,
    );
    expect(mapBoardPins(schematic)).toMatchObject({ 'keypad1:r1': '9', 'keypad1:c4': '2', 'led1:anode': '11' });
  });

  it('shares the I2C bus, and refuses it while a sensor is on A4', () => {
    const pins = mapBoardPins(connectParts(['i2cLcd', 'realTimeClock']));
    expect(pins).toMatchObject({ 'lcd1:sda': 'A4', 'clock1:sda': 'A4', 'lcd1:scl': 'A5', 'clock1:scl': 'A5' });
    const occupied = unwrapEdit(connectNewPart(BOARD, 'lightSensor', { pins: { out: 'A4' } }));
    expect(connectNewPart(occupied, 'i2cLcd')).toMatchObject({ refusal: { params: { pin: 'A4' } } });
  });

  it('refuses a part rather than take pins 0 and 1', () => {
    expect(connectNewPart(connectParts(['keypad', 'keypad']), 'stepperMotor')).toMatchObject({
      refusal: { messageKey: 'circuit:refusals.tooFewPins', params: { count: 2 } },
    });
  });

  it('connects two motors through an L293D, and a third through a transistor', () => {
    const schematic = connectParts(['dcMotor', 'dcMotor'], placeParts(['motorDriver']));
    expect(listNets(schematic)).toEqual(expect.arrayContaining(['driver1:out1 motor1:1', 'driver1:out4 motor2:2']));
    expect(checkCircuit(schematic)).toEqual([]);
    expect(listTypes(connectParts(['dcMotor'], schematic))).toContain('npnTransistor');
  });

  it('adds a breadboard when the 5V pin has room for only one more wire', () => {
    const schematic = connectParts(['servo', 'lightSensor', 'potentiometer']);
    expect(listTypes(schematic)).not.toContain('breadboard');
    expect(listTypes(connectParts(['motionSensor'], schematic))).toContain('breadboard');
  });

  it('moves an LED whose legs are in one strip', () => {
    const shorted = buildSchematic({
      b: placePart('breadboard', 0, -260),
      d: placePart('led', 50, -220, { rotation: 90 }),
    });
    expect(listNets(shorted)).toContain('d:anode d:cathode');
    expect(listFaults(unwrapEdit(connectPart(shorted, 'd')))).toEqual([]);
  });

  it('wires only the open pins of a partly wired part', () => {
    const partial = buildSchematic({ s: placePart('servo', 0, -200) }, 'uno:4-s:signal');
    const schematic = unwrapEdit(connectPart(partial, 's'));
    expect(schematic.components).toEqual(partial.components);
    expect(schematic.wires).toHaveLength(3);
    expect(checkCircuit(schematic)).toEqual([]);
  });
});

it('addConnectedParts reserves chosen pins, leaves pins open and takes other connections', () => {
  const schematic = unwrapEdit(
    addConnectedParts(BOARD, [
      { type: 'keypad', pins: { c4: null } },
      {
        type: 'pushButton',
        pins: { '1a': '4' },
        connections: { '1a': { to: 'input', pullDownOhms: 10_000 }, '2a': { to: 'supply' } },
      },
    ]),
  );
  expect(listNets(schematic)).toEqual(expect.arrayContaining(['button1:1a button1:1b r1:1 uno:4', 'keypad1:c4']));
  expect(listFaults(schematic)).toEqual([]);
});

describe('addPlacedPart', () => {
  it('plugs small parts into free strips', () => {
    const schematic = placeParts(['led', 'resistor', 'buzzer'], NIGHT_LIGHT);
    const newLegs = ['buzzer1:negative', 'buzzer1:positive', 'led1:anode', 'led1:cathode', 'r1:1', 'r1:2'];
    expect(findLegContacts(schematic).map(({ legPinId }) => legPinId)).toEqual(expect.arrayContaining(newLegs));
    expect(listNets(schematic)).toEqual([...listNets(NIGHT_LIGHT), ...newLegs].sort());
  });

  it('keeps a leg out of a strip that is wired to its usual pin', () => {
    const wired = buildSchematic({ b: placePart('breadboard', 0, -260) }, 'uno:2-b:j26');
    expect(listNets(placeParts(['pushButton'], wired))).toContain('button1:1a button1:1b');
  });

  it('puts a keypad by the digital pins and an I2C display by the analog pins', () => {
    const [board, keypad, display] = placeParts(['keypad', 'i2cLcd']).components.map(getComponentBounds);
    expect(keypad.y + keypad.height).toBeLessThan(board.y);
    expect(display.y).toBeGreaterThan(board.y + board.height);
  });

  it('places every part with no overlap', () => {
    expect(listLayoutFaults(placeParts(PART_TYPES))).toEqual([]);
  });
});
