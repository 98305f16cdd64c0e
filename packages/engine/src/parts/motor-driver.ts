import { assignToAll, createLoad, createPinRow, definePart, listNumberedNames, type OutputElement } from './definition';

const DROP_VOLTAGE = 1.2;
const ENABLE_LEVEL = 1;
const INPUT_LEVEL = 2;
const GROUND_PINS = listNumberedNames('gnd', 1, 4);

function createHalfBridge(channel: number): OutputElement<unknown> {
  return {
    kind: 'output',
    fromPin: 'motorSupply',
    toPin: `out${channel}`,
    sensePins: [`enable${Math.ceil(channel / 2)}`, `in${channel}`],
    getVoltage: ({ senseLevels, supplyVoltage }) => {
      if (!(senseLevels & ENABLE_LEVEL) || supplyVoltage < 2 * DROP_VOLTAGE) return null;
      return senseLevels & INPUT_LEVEL ? supplyVoltage - DROP_VOLTAGE : DROP_VOLTAGE;
    },
  };
}

/** An L293D. */
export const MOTOR_DRIVER = definePart({
  idPrefix: 'driver',
  category: 'modules',
  searchTerms: ['L293D', 'SN754410', 'L298N'],
  geometry: {
    width: 90,
    height: 50,
    body: { x: 2, y: 14, width: 86, height: 22 },
    pins: {
      ...createPinRow(10, 40, { enable1: 'pwmInput', in1: 'digitalInput', out1: 'driverOutput', gnd1: 'ground' }),
      ...createPinRow(50, 40, { gnd2: 'ground', out2: 'driverOutput', in2: 'digitalInput', motorSupply: 'supply' }),
      ...createPinRow(10, 10, { vcc: 'supply', in4: 'digitalInput', out4: 'driverOutput', gnd4: 'ground' }),
      ...createPinRow(50, 10, { gnd3: 'ground', out3: 'driverOutput', in3: 'digitalInput', enable2: 'pwmInput' }),
    },
  },
  joinedPins: [GROUND_PINS],
  optionalPins: ['enable1', 'enable2', ...listNumberedNames('in', 1, 4), ...listNumberedNames('out', 1, 4)],
  enablePins: {
    enable1: { level: 1, cause: 'bridgeDisabled', outputPins: ['out1', 'out2'] },
    enable2: { level: 1, cause: 'bridgeDisabled', outputPins: ['out3', 'out4'] },
  },
  pinMarkings: { enable1: 'EN1', enable2: 'EN2', motorSupply: 'VCC2', ...assignToAll(GROUND_PINS, 'GND') },
  elements: [
    createLoad(16, { toPin: 'gnd1', minVoltage: 4, maxVoltage: 36 }),
    createLoad(2, { fromPin: 'motorSupply', toPin: 'gnd1', workingCurrentMa: 200, maxVoltage: 36 }),
    ...[1, 2, 3, 4].map(createHalfBridge),
  ],
  connections: assignToAll(['enable2', 'in3', 'in4', ...GROUND_PINS.slice(1)], null),
});
