import { isBlock } from '../block-program';
import { clampInteger } from '../generator/arithmetic';
import { BOOLEAN_RANGE, createVolatile, type ValueRange } from '../generator/expression';
import { defineNumberSlot, type CategoryDefinitions, type PinRole, type PinSlotDefinition } from './block-definition';

const PWM_RANGE: ValueRange = { min: 0, max: 255 };
const ADC_RANGE: ValueRange = { min: 0, max: 1023 };
/** Up to the 30 ms timeout of the helper's `pulseIn`. */
const DISTANCE_RANGE_CM: ValueRange = { min: 0, max: 518 };
/** What 0 V to 5 V would mean on a TMP36. */
const TEMPERATURE_RANGE_C: ValueRange = { min: -50, max: 450 };

function defineComputablePinSlot(role: PinRole, defaultValue: string): PinSlotDefinition {
  return { kind: 'pin', role, defaultValue, isComputable: true };
}

export type PinBlockType =
  | 'digitalWrite'
  | 'analogWrite'
  | 'digitalRead'
  | 'analogRead'
  | 'digitalReadPullup'
  | 'tone'
  | 'noTone'
  | 'distance'
  | 'temperature';

export const PIN_BLOCKS: CategoryDefinitions<PinBlockType> = {
  digitalWrite: {
    shape: 'statement',
    slots: { pin: defineComputablePinSlot('digitalOutput', '13'), level: { kind: 'level', defaultValue: true } },
    generate(block, writer) {
      const functionName = isBlock(block.slots?.pin) ? writer.requireHelper('writePin') : 'digitalWrite';
      const pin = writer.getPin(block, 'pin', 'OUTPUT');
      writer.writeStep(block, `${functionName}(${pin}, ${writer.getBoolean(block, 'level').code});`);
    },
  },
  analogWrite: {
    shape: 'statement',
    slots: { pin: defineComputablePinSlot('pwmOutput', '9'), duty: defineNumberSlot(128, [0, 64, 128, 192, 255]) },
    generate(block, writer) {
      const duty = clampInteger(writer, writer.getInteger(block, 'duty'), PWM_RANGE);
      writer.writeStep(block, `analogWrite(${writer.getPin(block, 'pin', 'OUTPUT')}, ${duty.code});`);
    },
  },
  digitalRead: {
    shape: 'value',
    output: 'condition',
    slots: { pin: defineComputablePinSlot('digitalInput', '2') },
    generate: (block, writer) =>
      createVolatile(`digitalRead(${writer.getPin(block, 'pin', 'INPUT')})`, 'bool', BOOLEAN_RANGE),
  },
  analogRead: {
    shape: 'value',
    output: 'number',
    slots: { pin: defineComputablePinSlot('analogInput', 'A0') },
    generate: (block, writer) => createVolatile(`analogRead(${writer.getPin(block, 'pin')})`, 'int', ADC_RANGE),
  },
  digitalReadPullup: {
    shape: 'value',
    output: 'condition',
    slots: { pin: defineComputablePinSlot('digitalInput', '2') },
    generate(block, writer) {
      const functionName = isBlock(block.slots?.pin) ? writer.requireHelper('readWithPullup') : 'digitalRead';
      return createVolatile(`${functionName}(${writer.getPin(block, 'pin', 'INPUT_PULLUP')})`, 'bool', BOOLEAN_RANGE);
    },
  },
  tone: {
    shape: 'statement',
    slots: { pin: defineComputablePinSlot('tone', '8'), frequency: defineNumberSlot(440, [262, 330, 392, 440, 523]) },
    generate(block, writer) {
      const pin = writer.getPin(block, 'pin', 'OUTPUT');
      writer.writeStep(block, `tone(${pin}, ${writer.getInteger(block, 'frequency').code});`);
    },
  },
  noTone: {
    shape: 'statement',
    slots: { pin: defineComputablePinSlot('tone', '8') },
    generate(block, writer) {
      writer.writeStep(block, `noTone(${writer.getPin(block, 'pin', 'OUTPUT')});`);
      // The tone has taken the receiver's timer.
      if (writer.blocks.some(({ type }) => type.startsWith('remote'))) {
        writer.writeSupportLine(block, 'IrReceiver.start();');
      }
    },
  },
  distance: {
    shape: 'value',
    output: 'number',
    slots: {
      trig: { kind: 'pin', role: 'trigger', defaultValue: '7' },
      echo: { kind: 'pin', role: 'echo', defaultValue: '6' },
    },
    generate(block, writer) {
      const pins = `${writer.getPin(block, 'trig', 'OUTPUT')}, ${writer.getPin(block, 'echo', 'INPUT')}`;
      return createVolatile(`${writer.requireHelper('readDistanceCm')}(${pins})`, 'int', DISTANCE_RANGE_CM);
    },
  },
  temperature: {
    shape: 'value',
    output: 'number',
    slots: { pin: { kind: 'pin', role: 'temperature', defaultValue: 'A0' } },
    generate(block, writer) {
      const code = `${writer.requireHelper('readTemperatureC')}(${writer.getPin(block, 'pin')})`;
      return createVolatile(code, 'float', TEMPERATURE_RANGE_C);
    },
  },
};
