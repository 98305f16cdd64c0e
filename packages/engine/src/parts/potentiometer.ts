import { createDivider, definePart, RATIO_INPUT, RESISTANCE_RANGE } from './definition';

export const POTENTIOMETER = definePart({
  idPrefix: 'pot',
  category: 'inputs',
  searchTerms: ['B10K', 'trimpot'],
  props: {
    resistanceOhms: { ...RESISTANCE_RANGE, defaultValue: 10_000, commonValues: [1000, 10_000, 100_000] },
  },
  geometry: {
    width: 60,
    height: 80,
    body: { x: 3, y: 2, width: 54, height: 60 },
    pins: {
      '1': { x: 10, y: 70, role: 'terminal' },
      '2': { x: 50, y: 70, role: 'terminal' },
      wiper: { x: 30, y: 70, role: 'analogOutput' },
    },
    anchors: { knob: { x: 30, y: 28 } },
  },
  inputs: { position: RATIO_INPUT },
  elements: ({ resistanceOhms }) => createDivider(['1', 'wiper', '2'], resistanceOhms, 'position'),
  connections: { '1': { to: 'ground' }, '2': { to: 'supply' } },
});
