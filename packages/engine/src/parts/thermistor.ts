import { createPinRow, definePart, TEMPERATURE_INPUT } from './definition';

const NOMINAL_OHMS = 10_000;
const KELVIN_AT_ZERO_CELSIUS = 273.15;
const NOMINAL_KELVIN = KELVIN_AT_ZERO_CELSIUS + 25;
const BETA_KELVIN = 3950;

export const THERMISTOR = definePart({
  idPrefix: 'thermistor',
  category: 'sensors',
  searchTerms: ['NTC', 'MF52', '103'],
  geometry: {
    width: 30,
    height: 60,
    body: { x: 4, y: 3, width: 22, height: 26 },
    pins: createPinRow(10, 50, { '1': 'terminal', '2': 'terminal' }),
    anchors: { sensor: { x: 15, y: 14 } },
  },
  inputs: { temperatureC: TEMPERATURE_INPUT },
  elements: [
    {
      kind: 'resistor',
      fromPin: '1',
      toPin: '2',
      resistanceOhms: NOMINAL_OHMS,
      getResistanceOhms: ({ temperatureC }) =>
        NOMINAL_OHMS * Math.exp(BETA_KELVIN * (1 / (temperatureC + KELVIN_AT_ZERO_CELSIUS) - 1 / NOMINAL_KELVIN)),
    },
  ],
  connections: { '1': { to: 'supply' }, '2': { to: 'analog', pullDownOhms: NOMINAL_OHMS } },
});
