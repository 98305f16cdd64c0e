import { watchOutputVoltage } from './common/analog-sensor';
import { createLoad, createPinRow, definePart, RATIO_INPUT } from './definition';

export const LIGHT_SENSOR = definePart({
  idPrefix: 'light',
  category: 'sensors',
  searchTerms: ['LDR', 'KY-018'],
  geometry: {
    width: 40,
    height: 80,
    body: { x: 1, y: 0, width: 38, height: 63 },
    pins: createPinRow(10, 70, { vcc: 'supply', out: 'analogOutput', gnd: 'ground' }),
  },
  inputs: { level: { ...RATIO_INPUT, quantity: 'light' } },
  outputs: { outputVoltage: { kind: 'number', unit: 'V', isDetail: true } },
  elements: [
    // A photoresistor in a divider with 10 kΩ, at medium light.
    createLoad(0.25),
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'out',
      getVoltage: ({ inputs, supplyVoltage }) => inputs.level * supplyVoltage,
    },
  ],
  createBehavior: (part) => ({ getOutputs: watchOutputVoltage(part, 'out') }),
});
