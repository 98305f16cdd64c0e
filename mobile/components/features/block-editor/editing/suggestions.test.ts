import {
  createBlock,
  getSlotDefinition,
  parseBlockNotation,
  listSketchBlockTypes,
  type BlockType,
} from '@blinkbench/engine/blocks';
import { describeBoardPins } from '@blinkbench/engine/circuit';
import { buildSchematic } from '@blinkbench/engine/circuit/testing';
import { defaultTexts } from '@blinkbench/mobile/src/i18n/locales/es/block-editor.json';
import { describe, expect, it } from 'vitest';

import { listBlockSuggestions, suggestBlock } from './block-suggestions';
import { addStatement, resolveInsertionPoint } from './editor-edits';
import { findPinMismatch, hasPartForRole } from './pin-suggestions';
import { adaptValueToSlot, combineValueWithSlot, listValueSuggestions } from './value-suggestions';

const boardPins = describeBoardPins(
  buildSchematic(
    { r1: 220, d1: 'led', r2: 220, d2: 'led', b1: 'pushButton', l1: 'lightSensor', m1: 'servo' },
    'uno:4-r1:1 r1:2-d1:anode uno:5-r2:1 r2:2-d2:anode uno:7-b1:1a uno:A3-l1:out uno:10-m1:signal',
  ),
);

function createContext(notation: string, blockTypes: BlockType[] = listSketchBlockTypes()) {
  const program = parseBlockNotation(notation);
  const insertionPoint = resolveInsertionPoint(program, null, null);
  return { program, blockTypes, boardPins, insertionPoint, defaultNames: { variable: 'value', function: 'name' } };
}

describe('suggested blocks', () => {
  it.each(['print', 'join'] as const)("start %s with a text in the learner's language", (type) => {
    const { slots = {} } = suggestBlock(type, { ...createContext('loop:'), defaultTexts });
    expect(Object.values(slots)).toContain({ print: 'Hola', join: 'Valor: ' }[type]);
  });

  it.each([
    ['digitalWrite', '4'],
    ['analogWrite', '5'],
    ['digitalRead', '7'],
    ['analogRead', 'A3'],
    ['servoWrite', '10'],
  ] as const)('start %s on the wired pin %s', (type, expectedPin) => {
    expect(suggestBlock(type, createContext('loop:')).slots?.pin).toBe(expectedPin);
  });

  it.each([
    ['relayModule', 'in', ['digitalOutput']],
    ['npnTransistor', 'base', ['digitalOutput']],
    ['stepperMotor', 'in1', ['digitalOutput']],
    ['led', 'cathode', ['digitalOutput']],
    ['buzzer', 'positive', ['digitalOutput', 'tone']],
    ['servo', 'signal', ['servo']],
    ['ultrasonicSensor', 'trig', ['trigger']],
    ['ultrasonicSensor', 'echo', ['echo']],
    ['motionSensor', 'out', ['digitalInput']],
    ['joystick', 'sw', ['digitalInput']],
    ['joystick', 'x', ['analogInput']],
    ['thermistor', '1', ['analogInput']],
    ['temperatureSensor', 'out', ['analogInput', 'temperature']],
    ['keypad', 'r1', []],
    ['bluetoothModule', 'rx', []],
  ] as const)('take the %s pin %s for the roles %j', (type, pinName, expectedRoles) => {
    const pins = describeBoardPins(buildSchematic({ p: type }, `uno:A0-p:${pinName}`));
    const roles = [
      'digitalOutput',
      'tone',
      'servo',
      'trigger',
      'echo',
      'digitalInput',
      'analogInput',
      'temperature',
    ] as const;
    expect(roles.filter((role) => hasPartForRole(role, pins))).toEqual(expectedRoles);
  });

  it('follow a write with the opposite level on the same pin', () => {
    const context = createContext('loop:\n  digitalWrite(5, HIGH)\n  wait(500)');
    expect(suggestBlock('digitalWrite', context).slots).toEqual({ pin: '5', level: false });
  });

  it('read a button with its pull-up when the program already does', () => {
    const context = createContext('loop:\n  print(digitalReadPullup(7))');
    const read = createBlock('digitalReadPullup', { pin: '7' });
    expect(suggestBlock('if', context).slots?.condition).toEqual(createBlock('not', { condition: read }));
    expect(suggestBlock('waitUntil', context).slots?.condition).toEqual(read);
  });

  it('use only the allowed types, also in conditions', () => {
    const blocks = listBlockSuggestions(createContext('setup:', ['forward', 'if', 'path']), ['forward', 'if']);
    expect(blocks).toEqual([createBlock('forward'), createBlock('if', { condition: createBlock('path') })]);
  });

  it('wrap the value that a slot holds, and compare a number where a condition is expected', () => {
    const context = createContext('loop:');
    const read = createBlock('analogRead');
    expect(
      adaptValueToSlot(createBlock('map'), getSlotDefinition('wait', 'duration'), read, context).slots?.value,
    ).toBe(read);
    expect(adaptValueToSlot(read, getSlotDefinition('if', 'condition'), true, context)).toMatchObject({
      type: 'compare',
      slots: { left: read },
    });
  });

  it.each([
    ['wait', 'duration', 250, 'arithmetic', { left: 250 }],
    ['print', 'value', 'Light: ', 'join', { left: 'Light: ' }],
    ['print', 'value', 42, 'join', { right: 42 }],
    ['print', 'value', createBlock('readLine'), 'arithmetic', { left: createBlock('readLine') }],
    ['print', 'value', createBlock('digitalRead'), 'arithmetic', { left: createBlock('digitalRead') }],
    ['digitalWrite', 'pin', '7', 'arithmetic', { left: 7 }],
    ['if', 'condition', true, 'compare', { left: 0 }],
  ] as const)('in the %s slot %s, wrap %j in %s where it is an operand', (type, slotName, value, wrapper, expected) => {
    const slot = getSlotDefinition(type, slotName);
    expect(adaptValueToSlot(createBlock(wrapper), slot, value, createContext('loop:')).slots).toMatchObject(expected);
  });

  it('keep the left operand of a sum when another value is added to it', () => {
    const [slot, millis] = [getSlotDefinition('wait', 'duration'), createBlock('millis')];
    const addMillis = (left: number) =>
      combineValueWithSlot(millis, slot, createBlock('arithmetic', { left }), createContext('loop:')).slots;
    expect(addMillis(250)).toMatchObject({ left: 250, right: millis });
    expect(addMillis(500)).toMatchObject({ left: millis, right: 1 });
  });

  it('come after the maths blocks if the circuit lacks their sensor', () => {
    const blockTypes: BlockType[] = ['distance', 'analogRead', 'arithmetic'];
    const blocks = listValueSuggestions(createContext('loop:', blockTypes), getSlotDefinition('wait', 'duration'), 500);
    expect(blocks.map(({ type }) => type)).toEqual(['analogRead', 'arithmetic', 'distance']);
  });

  it('include no maths for a colour', () => {
    const context = createContext('loop:\n  set tint = 0', ['compare', 'arithmetic', 'variable']);
    const blocks = listValueSuggestions(context, { kind: 'color', defaultValue: '#ff0000' }, '#ff0000');
    expect(blocks.map(({ type }) => type)).toEqual(['variable']);
  });

  it('compare with a number once a measurement replaces a digital read', () => {
    const [isHigh, millis] = [suggestBlock('if', createContext('loop:')).slots!.condition, createBlock('millis')];
    expect(isHigh).toMatchObject({ slots: { right: true } });
    const { slots } = combineValueWithSlot(
      millis,
      getSlotDefinition('if', 'condition'),
      isHigh,
      createContext('loop:'),
    );
    expect(slots).toEqual({ left: millis, operator: '<', right: 100 });
  });

  it('map to the range of the slot', () => {
    const getUpperBound = (slot: ReturnType<typeof getSlotDefinition>) =>
      adaptValueToSlot(createBlock('map'), slot, 0, createContext('loop:')).slots?.toHigh;
    expect(getUpperBound(getSlotDefinition('servoWrite', 'angle'))).toBe(180);
    expect(getUpperBound(getSlotDefinition('analogWrite', 'duty'))).toBe(255);
  });

  it('build the same expression from the outside in as from the inside out', () => {
    const context = createContext('loop:');
    const slot = getSlotDefinition('wait', 'duration');
    const [map, read, millis] = [createBlock('map'), createBlock('analogRead'), createBlock('millis')];
    const expected = createBlock('map', { value: read });
    expect(combineValueWithSlot(read, slot, map, context)).toEqual(expected);
    expect(combineValueWithSlot(map, slot, read, context)).toEqual(expected);
    expect(combineValueWithSlot(millis, slot, read, context)).toBe(millis);
  });

  it('explain why a wired pin does not suit a block', () => {
    expect(findPinMismatch('digitalOutput', boardPins[7])).toBe('isInput');
    expect(findPinMismatch('digitalInput', boardPins[4])).toBe('isOutput');
    expect(findPinMismatch('pwmOutput', boardPins[4])).toBe('noPwm');
    expect(findPinMismatch('pwmOutput', boardPins[5])).toBeNull();
  });

  it('create the loop and the variable that a first statement needs', () => {
    const context = createContext('');
    const { program, nextPoint } = addStatement(context.program, null, suggestBlock('count', context), 'loop');
    expect(program).toMatchObject({
      variables: ['i'],
      roots: [{ type: 'loop', body: [{ type: 'count', id: nextPoint.parentId }] }],
    });
  });
});
