import { createPinRow, definePart } from './definition';

const OHMS_AT_10_LUX = 15_000;
const GAMMA = 0.7;

export const PHOTORESISTOR = definePart({
  idPrefix: 'ldr',
  category: 'sensors',
  searchTerms: ['LDR', 'GL5528', 'CdS'],
  geometry: {
    width: 30,
    height: 60,
    body: { x: 1, y: 3, width: 28, height: 24 },
    pins: createPinRow(10, 50, { '1': 'terminal', '2': 'terminal' }),
    anchors: { sensor: { x: 15, y: 15 } },
  },
  inputs: {
    lux: { kind: 'range', unit: 'lx', min: 0.1, max: 100_000, step: 0.1, defaultValue: 100, isLogarithmic: true },
  },
  elements: [
    {
      kind: 'resistor',
      fromPin: '1',
      toPin: '2',
      resistanceOhms: OHMS_AT_10_LUX,
      getResistanceOhms: ({ lux }) => OHMS_AT_10_LUX * (10 / lux) ** GAMMA,
    },
  ],
  connections: { '1': { to: 'supply' }, '2': { to: 'analog', pullDownOhms: 10_000 } },
});
