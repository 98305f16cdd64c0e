import { clampInteger } from '../generator/arithmetic';
import type { ValueRange } from '../generator/expression';
import { getTextSlot } from '../tree';
import { defineNumberSlot, type CategoryDefinitions } from './block-definition';

const ANGLE_RANGE_DEGREES: ValueRange = { min: 0, max: 180 };

export type ServoBlockType = 'servoWrite';

export const SERVO_BLOCKS: CategoryDefinitions<ServoBlockType> = {
  servoWrite: {
    shape: 'statement',
    slots: {
      pin: { kind: 'pin', role: 'servo', defaultValue: '9' },
      angle: { ...defineNumberSlot(90, [0, 45, 90, 135, 180]), mapUpperBound: ANGLE_RANGE_DEGREES.max },
    },
    generate(block, writer) {
      const angle = clampInteger(writer, writer.getInteger(block, 'angle'), ANGLE_RANGE_DEGREES);
      const pinName = getTextSlot(block, 'pin');
      const servo = writer.requireDeclaration({ id: 'servo pin', label: 'servo' }, pinName, (name) => ({
        header: 'Servo.h',
        globals: [`Servo ${name};`],
        setup: [`${name}.attach(${pinName});`],
      }));
      writer.writeStep(block, `${servo}.write(${angle.code});`);
    },
  },
};
