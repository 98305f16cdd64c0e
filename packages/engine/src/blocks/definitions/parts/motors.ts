import { getPartProps } from '../../../parts';
import { clampInteger } from '../../generator/arithmetic';
import { INT_RANGE } from '../../generator/expression';
import { getTextSlot } from '../../tree';
import { defineNumberSlot, defineOptionSlot, type CategoryDefinitions } from '../block-definition';
import { definePartStatement, formatPins, requireBoardPin, requirePin, type PartContext } from './part-block';

/** By the pin of a driver that feeds a motor: the pin that controls it, and the one that enables it. */
const DRIVER_INPUTS: Partial<Record<string, string[]>> = {
  collector: ['base'],
  emitter: ['base'],
  drain: ['gate'],
  out1: ['in1', 'enable1'],
  out2: ['in2', 'enable1'],
  out3: ['in3', 'enable2'],
  out4: ['in4', 'enable2'],
};

/** Returns the names of the board pins that control and enable one lead of a motor. */
function findLeadPins({ writer: { parts }, part }: PartContext, leadName: string): (string | undefined)[] {
  const driver = parts.listPeers(part, leadName).find(({ pinName }) => pinName in DRIVER_INPUTS);
  if (!driver) return [parts.findBoardPin(part, leadName)?.pinName];
  return (DRIVER_INPUTS[driver.pinName] ?? []).map((pinName) => parts.findBoardPin(driver.component, pinName)?.pinName);
}

function formatMotorCall(context: PartContext): string {
  const { block, writer, part } = context;
  const [[forward, enable], [backward, otherEnable]] = ['1', '2'].map((leadName) => findLeadPins(context, leadName));
  const formatCall = (helperName: Parameters<typeof writer.requireHelper>[0], pins: Record<string, string>): string => {
    const constants = Object.entries(pins).map(([purpose, pinName]) =>
      requireBoardPin(context, purpose, pinName, 'OUTPUT'),
    );
    return `${writer.requireHelper(helperName)}(${constants.join(', ')}, ${writer.getInteger(block, 'speed').code});`;
  };
  writer.requireHelper('writePercent');
  if (!forward || !backward) {
    return formatCall('writePercent', {
      speed: forward ?? backward ?? enable ?? otherEnable ?? writer.parts.reportError(part, 'undriven'),
    });
  }
  return enable
    ? formatCall('driveMotor', { forward, backward, speed: enable })
    : formatCall('driveBridge', { forward, backward });
}

function requireStepper(context: PartContext): string {
  return context.writer.requireDeclaration(context.part, '', (name) => ({
    header: 'Stepper.h',
    globals: [`Stepper ${name}(2048, ${formatPins(context, ['in1', 'in3', 'in2', 'in4'])});`],
    setup: [`${name}.setSpeed(10);`],
  }));
}

export type MotorBlockType = 'motorSpeed' | 'stepperMove' | 'stepperSpeed' | 'relaySet';

export const MOTOR_BLOCKS: CategoryDefinitions<MotorBlockType> = {
  motorSpeed: definePartStatement(
    ['dcMotor'],
    { speed: { ...defineNumberSlot(100, [-100, 0, 30, 60, 100]), mapUpperBound: 100 } },
    formatMotorCall,
  ),
  stepperMove: {
    ...definePartStatement(
      ['stepperMotor'],
      { steps: defineNumberSlot(512, [-512, 128, 512, 1024, 2048]) },
      (context) => {
        const { block, writer } = context;
        return `${requireStepper(context)}.step(${clampInteger(writer, writer.getInteger(block, 'steps'), INT_RANGE).code});`;
      },
    ),
    isWait: true,
  },
  stepperSpeed: definePartStatement(
    ['stepperMotor'],
    { rpm: { ...defineNumberSlot(10, [1, 5, 10, 15]), mapUpperBound: 15 } },
    (context) => {
      const { block, writer } = context;
      return `${requireStepper(context)}.setSpeed(${clampInteger(writer, writer.getInteger(block, 'rpm'), { min: 1, max: 15 }).code});`;
    },
  ),
  relaySet: definePartStatement(['relayModule'], { state: defineOptionSlot('on', 'off') }, (context) => {
    const isHigh =
      (getTextSlot(context.block, 'state') === 'on') ===
      (getPartProps('relayModule', context.part.props).trigger === 'high');
    return `digitalWrite(${requirePin(context, 'in', 'OUTPUT')}, ${isHigh ? 'HIGH' : 'LOW'});`;
  }),
};
