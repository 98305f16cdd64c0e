import { definePart, LED_SERIES_OHMS, RESISTANCE_RANGE, scaleResistance } from './definition';

export const RESISTOR = definePart({
  idPrefix: 'r',
  category: 'basics',
  searchTerms: ['ohm', 'Ω'],
  props: {
    resistanceOhms: {
      ...RESISTANCE_RANGE,
      defaultValue: LED_SERIES_OHMS,
      commonValues: [220, 330, 1000, 10_000],
    },
  },
  variantName: ({ resistanceOhms }) => ({
    messageKey: 'circuit:parts.resistor.withValue',
    params: scaleResistance(resistanceOhms),
  }),
  geometry: {
    width: 60,
    height: 20,
    body: { x: 16, y: 4, width: 28, height: 12 },
    pins: { '1': { x: 10, y: 10, role: 'terminal' }, '2': { x: 50, y: 10, role: 'terminal' } },
  },
  elements: ({ resistanceOhms }) => [{ kind: 'resistor', fromPin: '1', toPin: '2', resistanceOhms }],
});
