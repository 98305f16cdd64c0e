import { watchOutputVoltage } from './common/analog-sensor';
import { createLoad, createPinRow, definePart, RATIO_INPUT } from './definition';

/** The fraction of the supply that the sensor's emitter follower reaches in water. */
const FULL_SCALE_RATIO = 0.86;

export const SOIL_MOISTURE_SENSOR = definePart({
  idPrefix: 'soil',
  category: 'sensors',
  searchTerms: ['SEN-13322', 'YL-69', 'FC-28'],
  geometry: {
    width: 80,
    height: 180,
    body: { x: 7, y: 18, width: 66, height: 161 },
    pins: createPinRow(30, 10, { vcc: 'supply', gnd: 'ground', out: 'analogOutput' }),
    anchors: { probes: { x: 7, y: 76, width: 66, height: 103 } },
  },
  inputs: { level: { ...RATIO_INPUT, quantity: 'moisture' } },
  outputs: { outputVoltage: { kind: 'number', unit: 'V', isDetail: true } },
  elements: [
    createLoad(0.4),
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'out',
      getVoltage: ({ inputs, supplyVoltage }) => inputs.level * FULL_SCALE_RATIO * supplyVoltage,
    },
  ],
  createBehavior: (part) => ({ getOutputs: watchOutputVoltage(part, 'out') }),
});
