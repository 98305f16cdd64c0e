import { createDiode, createPinRow, definePart } from './definition';

export const NMOS_TRANSISTOR = definePart({
  idPrefix: 'q',
  category: 'basics',
  searchTerms: ['IRLZ44N', 'IRF520', 'NMOS', 'FET'],
  geometry: {
    width: 40,
    height: 80,
    body: { x: 2, y: 1, width: 36, height: 54 },
    pins: createPinRow(10, 70, { gate: 'control', drain: 'positive', source: 'negative' }),
  },
  pinMarkings: { gate: 'G', drain: 'D', source: 'S' },
  elements: [
    {
      kind: 'transistor',
      fromPin: 'drain',
      toPin: 'source',
      controlPin: 'gate',
      // The channel is fully on at 2.5 V.
      thresholdVoltage: 2.499,
      transconductanceSiemens: 100_000,
      saturationVoltage: 0,
      resistanceOhms: 0.1,
    },
    createDiode('source', 'drain'),
  ],
  connections: {
    gate: { to: 'pwm', seriesOhms: 220, pullDownOhms: 10_000 },
    source: { to: 'ground' },
    drain: { to: 'supply', seriesOhms: 220, hasSeriesLed: true },
  },
});
