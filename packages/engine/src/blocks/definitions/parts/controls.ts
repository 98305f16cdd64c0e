import { REMOTE_COMMANDS } from '../../../parts/ir-receiver';
import type { BlockType } from '../../block-program';
import {
  BOOLEAN_RANGE,
  createComparison,
  createLevelLiteral,
  createLiteral,
  createVolatile,
  type Expression,
} from '../../generator/expression';
import { getTextSlot } from '../../tree';
import { defineOptionSlot, type CategoryDefinitions } from '../block-definition';
import { definePartValue, formatPins, requireBoardPin, requirePin, type PartContext } from './part-block';

interface KeyReader {
  /** Polls the part, and is true if it stored a new key in `variable`. */
  call: string;
  variable: string;
}

const KEYPAD_ROWS = ['123A', '456B', '789C', '*0#D'];

function requireKeypad(context: PartContext): KeyReader {
  const { writer, part } = context;
  const columnNames = ['c1', 'c2', 'c3', ...(writer.parts.findBoardPin(part, 'c4') ? ['c4'] : [])];
  const declareGlobal = (purpose: string, format: (name: string) => string): string =>
    writer.requireDeclaration(part, purpose, (name) => ({ header: 'Keypad.h', globals: [format(name)] }));
  const labels = KEYPAD_ROWS.map((row) => row.slice(0, columnNames.length)).join('');
  const operands = [
    declareGlobal('labels', (name) => `char ${name}[] = "${labels}";`),
    declareGlobal('row pins', (name) => `byte ${name}[] = {${formatPins(context, ['r1', 'r2', 'r3', 'r4'])}};`),
    declareGlobal('column pins', (name) => `byte ${name}[] = {${formatPins(context, columnNames)}};`),
  ];
  const keypad = declareGlobal('', (name) => `Keypad ${name}(${operands.join(', ')}, 4, ${columnNames.length});`);
  const variable = declareGlobal('key', (name) => `String ${name} = "";`);
  return { call: `${writer.requireHelper('readKeypad')}(${keypad}, ${variable})`, variable };
}

function requireRemote(context: PartContext): KeyReader {
  const variable = context.writer.requireDeclaration(context.part, 'key', (name) => ({
    header: 'IRremote.hpp',
    globals: [`int ${name} = -1;`],
    setup: [`IrReceiver.begin(${formatPins(context, ['out'])});`],
  }));
  return { call: `${context.writer.requireHelper('readRemote')}(${variable})`, variable };
}

/** Where a block tests for a new key, only that block may take it. Otherwise reading the last key polls the part. */
function formatLastKey({ writer, part }: PartContext, { call, variable }: KeyReader, testType: BlockType): string {
  return writer.blocks.some(({ type, slots }) => type === testType && slots?.part === part.id)
    ? variable
    : `(${call}, ${variable})`;
}

function comparePinLevel(pinConstant: string, isHigh: boolean): Expression {
  return createComparison(
    createVolatile(`digitalRead(${pinConstant})`, 'bool', BOOLEAN_RANGE),
    '==',
    createLevelLiteral(isHigh),
  );
}

/** A contact to ground needs the pin's pull-up, and one to a supply has a resistor of its own. */
function readContact(
  context: PartContext,
  pinNames: string[],
  rail: string | undefined,
  isClosed: boolean,
): Expression {
  const pinName = context.writer.parts.getPinName(context.part, ...pinNames);
  return comparePinLevel(
    requireBoardPin(context, '', pinName, rail === 'supply' ? 'INPUT' : 'INPUT_PULLUP'),
    isClosed === (rail === 'supply'),
  );
}

export type PartControlBlockType =
  | `keypad${'Pressed' | 'Key'}`
  | `remote${'Pressed' | 'Is' | 'Code'}`
  | 'joystickRead'
  | 'encoderPosition'
  | 'knobPressed'
  | 'switchOn'
  | 'tilted';

export const PART_CONTROL_BLOCKS: CategoryDefinitions<PartControlBlockType> = {
  keypadPressed: definePartValue(['keypad'], 'condition', {}, (context) =>
    createVolatile(requireKeypad(context).call, 'bool', BOOLEAN_RANGE),
  ),
  keypadKey: definePartValue(['keypad'], 'text', {}, (context) =>
    createVolatile(formatLastKey(context, requireKeypad(context), 'keypadPressed'), 'String'),
  ),
  remotePressed: definePartValue(['irReceiver'], 'condition', {}, (context) =>
    createVolatile(requireRemote(context).call, 'bool', BOOLEAN_RANGE),
  ),
  remoteIs: definePartValue(
    ['irReceiver'],
    'condition',
    { key: { ...defineOptionSlot(...Object.keys(REMOTE_COMMANDS)), group: 'keys' } },
    (context) => {
      const command = REMOTE_COMMANDS[getTextSlot(context.block, 'key') as keyof typeof REMOTE_COMMANDS];
      return createComparison(
        createVolatile(formatLastKey(context, requireRemote(context), 'remotePressed'), 'int'),
        '==',
        createLiteral(command),
      );
    },
  ),
  remoteCode: definePartValue(['irReceiver'], 'number', {}, (context) =>
    createVolatile(formatLastKey(context, requireRemote(context), 'remotePressed'), 'int', { min: -1, max: 255 }),
  ),
  joystickRead: definePartValue(['joystick'], 'number', { axis: defineOptionSlot('x', 'y') }, (context) => {
    const axis = getTextSlot(context.block, 'axis');
    const pin = requireBoardPin(context, axis, context.writer.parts.getAnalogPinName(context.part, axis));
    return createVolatile(`map(analogRead(${pin}), 0, 1023, -100, 100)`, 'long', { min: -100, max: 100 });
  }),
  encoderPosition: definePartValue(['rotaryEncoder'], 'number', {}, (context) => {
    const { writer, part } = context;
    const pins = ['clk', 'dt'].map((pinName) => requirePin(context, pinName, 'INPUT'));
    const level = writer.requireDeclaration(part, 'level', (name) => ({ globals: [`bool ${name} = HIGH;`] }));
    const position = writer.requireDeclaration(part, 'position', (name) => ({
      globals: [`volatile long ${name} = 0;`],
      tick: `${name} += ${writer.requireHelper('readEncoderStep')}(${pins.join(', ')}, ${level});`,
    }));
    return createVolatile(position, 'long');
  }),
  knobPressed: definePartValue(['joystick', 'rotaryEncoder'], 'condition', {}, (context) =>
    comparePinLevel(requirePin(context, 'sw', 'INPUT_PULLUP'), false),
  ),
  switchOn: definePartValue(['slideSwitch'], 'condition', {}, (context) => {
    const {
      writer: { parts },
      part,
    } = context;
    const usesSecondContact = parts.findRail(part, '2') !== undefined || parts.findBoardPin(part, '2') !== undefined;
    const pinNames = ['common', usesSecondContact ? '2' : '1'];
    return readContact(context, pinNames, parts.findRail(part, ...pinNames), usesSecondContact);
  }),
  tilted: definePartValue(['tiltSwitch'], 'condition', {}, (context) =>
    readContact(context, ['1', '2'], context.writer.parts.findRail(context.part, '1', '2'), false),
  ),
};
