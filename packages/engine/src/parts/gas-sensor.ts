import { watchOutputVoltage } from './common/analog-sensor';
import { createLoad, createPinRow, definePart, RATIO_INPUT } from './definition';

const ALARM_LEVEL = 0.5;

export const GAS_SENSOR = definePart({
  idPrefix: 'gas',
  category: 'sensors',
  searchTerms: ['MQ-2', 'MQ-135'],
  geometry: {
    width: 90,
    height: 130,
    body: { x: 3, y: 0, width: 84, height: 112 },
    pins: createPinRow(30, 120, {
      vcc: 'supply',
      gnd: 'ground',
      digitalOut: 'digitalOutput',
      analogOut: 'analogOutput',
    }),
    anchors: { sensor: { x: 45, y: 40 }, powerLed: { x: 76, y: 76.5 }, outputLed: { x: 76, y: 86.5 } },
  },
  optionalPins: ['digitalOut', 'analogOut'],
  pinMarkings: { digitalOut: 'DO', analogOut: 'AO' },
  inputs: { level: { ...RATIO_INPUT, defaultValue: 0.1 } },
  outputs: {
    outputVoltage: { kind: 'number', unit: 'V', isDetail: true },
    isTriggered: { kind: 'boolean', isDetail: true },
  },
  elements: [
    createLoad(5, { workingCurrentMa: 150 }),
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'analogOut',
      getVoltage: ({ inputs, supplyVoltage }) => inputs.level * supplyVoltage,
    },
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'digitalOut',
      getVoltage: ({ inputs, supplyVoltage }) => (inputs.level < ALARM_LEVEL ? supplyVoltage : 0),
    },
  ],
  connections: { digitalOut: null },
  createBehavior(part) {
    const getVoltage = watchOutputVoltage(part, 'analogOut');
    return {
      getOutputs: () => ({ ...getVoltage(), isTriggered: part.isPowered() && part.getInputs().level >= ALARM_LEVEL }),
    };
  },
});
