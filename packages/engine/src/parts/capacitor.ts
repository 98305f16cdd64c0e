import { createPinRow, definePart } from './definition';

export const CAPACITOR = definePart({
  idPrefix: 'c',
  category: 'basics',
  searchTerms: ['uF', 'µF', 'nF'],
  props: {
    capacitanceMicrofarads: {
      kind: 'number',
      unit: 'µF',
      min: 0.001,
      max: 10_000,
      defaultValue: 100,
      commonValues: [0.1, 10, 100, 1000],
    },
  },
  geometry: {
    width: 30,
    height: 60,
    body: { x: 3, y: 1, width: 24, height: 36 },
    pins: createPinRow(10, 50, { positive: 'positive', negative: 'negative' }),
    anchors: { value: { x: 12, y: 18 } },
  },
  elements: ({ capacitanceMicrofarads }) => [
    { kind: 'capacitor', fromPin: 'positive', toPin: 'negative', capacitanceMicrofarads },
  ],
  connections: { positive: { to: 'supply' }, negative: { to: 'ground' } },
});
