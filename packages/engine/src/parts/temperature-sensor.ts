import { watchOutputVoltage } from './common/analog-sensor';
import { createLoad, createPinRow, definePart, TEMPERATURE_INPUT } from './definition';

const VOLTAGE_AT_ZERO_CELSIUS = 0.5;
const VOLTS_PER_CELSIUS = 0.01;

export const TEMPERATURE_SENSOR = definePart({
  idPrefix: 'temperature',
  category: 'sensors',
  searchTerms: ['TMP36'],
  geometry: {
    width: 40,
    height: 60,
    body: { x: 7, y: 2, width: 26, height: 28 },
    pins: createPinRow(10, 50, { vcc: 'supply', out: 'analogOutput', gnd: 'ground' }),
  },
  inputs: { temperatureC: TEMPERATURE_INPUT },
  outputs: { outputVoltage: { kind: 'number', unit: 'V', isDetail: true } },
  elements: [
    createLoad(0.05),
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'out',
      getVoltage: ({ inputs }) => VOLTAGE_AT_ZERO_CELSIUS + VOLTS_PER_CELSIUS * inputs.temperatureC,
    },
  ],
  createBehavior: (part) => ({ getOutputs: watchOutputVoltage(part, 'out') }),
});
