import { createDiode, createPinRow, definePart, JUNCTION_OHMS, SILICON_FORWARD_VOLTAGE } from './definition';

const CURRENT_GAIN = 100;

export const NPN_TRANSISTOR = definePart({
  idPrefix: 'q',
  category: 'basics',
  searchTerms: ['PN2222', '2N2222', '2N3904', 'S8050', 'BJT'],
  geometry: {
    width: 40,
    height: 60,
    body: { x: 7, y: 2, width: 26, height: 28 },
    pins: createPinRow(10, 50, { emitter: 'negative', base: 'control', collector: 'positive' }),
  },
  pinMarkings: { emitter: 'E', base: 'B', collector: 'C' },
  elements: [
    {
      kind: 'transistor',
      fromPin: 'collector',
      toPin: 'emitter',
      controlPin: 'base',
      thresholdVoltage: SILICON_FORWARD_VOLTAGE,
      // The base current is the voltage above the threshold divided by the junction's resistance.
      transconductanceSiemens: CURRENT_GAIN / JUNCTION_OHMS,
      saturationVoltage: 0.2,
      resistanceOhms: 0.001,
    },
    createDiode('base', 'emitter'),
  ],
  connections: {
    base: { to: 'pwm', seriesOhms: 1000 },
    emitter: { to: 'ground' },
    collector: { to: 'supply', seriesOhms: 220, hasSeriesLed: true },
  },
});
