import { createLoad, createPinRow, definePart } from './definition';

export const SERVO = definePart({
  idPrefix: 'servo',
  category: 'actuators',
  searchTerms: ['SG90', 'MG90S', 'MG996R'],
  geometry: {
    width: 180,
    height: 140,
    // The body includes the sweep of the horn.
    body: { x: 5, y: 5, width: 170, height: 117 },
    pins: createPinRow(150, 130, { gnd: 'ground', vcc: 'supply', signal: 'digitalInput' }),
    anchors: { horn: { x: 60, y: 60 } },
  },
  outputs: { angleDegrees: { kind: 'number', unit: '°' } },
  elements: [createLoad(10, { workingCurrentMa: 200 })],
});
