import { createDigitalOutput, createLoad, createPinRow, definePart } from './definition';

export const ULTRASONIC_SENSOR = definePart({
  idPrefix: 'distance',
  category: 'sensors',
  searchTerms: ['HC-SR04', 'sonar'],
  geometry: {
    width: 170,
    height: 100,
    body: { x: 0, y: 0, width: 170, height: 80 },
    pins: createPinRow(70, 90, { vcc: 'supply', trig: 'digitalInput', echo: 'digitalOutput', gnd: 'ground' }),
  },
  inputs: { distanceCm: { kind: 'range', unit: 'cm', min: 2, max: 400, step: 1, defaultValue: 100 } },
  elements: [createLoad(2), createDigitalOutput('echo')],
});
