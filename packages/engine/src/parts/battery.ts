import { createPinRow, definePart } from './definition';

/** A 9 V block, or a holder of one to four cells. */
const WIDTHS_BY_VOLTAGE = { 9: 110, 1.5: 70, 3: 90, 4.5: 120, 6: 140 };

export const BATTERY = definePart({
  idPrefix: 'battery',
  category: 'basics',
  searchTerms: ['9V', 'AA', 'PP3'],
  props: { voltageVolts: { kind: 'choice', unit: 'V', choices: [9, 1.5, 3, 4.5, 6] } },
  variantName: (params) => ({
    messageKey: 'circuit:parts.battery.withValue',
    params: { voltage: params.voltageVolts },
  }),
  geometry: ({ voltageVolts }) => {
    const width = WIDTHS_BY_VOLTAGE[voltageVolts];
    return {
      width,
      height: 130,
      body: { x: 1, y: 2, width: width - 39, height: 126 },
      pins: createPinRow(width - 20, 120, { positive: 'positive', negative: 'negative' }),
    };
  },
  pinMarkings: { positive: '+', negative: '−' },
  elements: ({ voltageVolts }) => [{ kind: 'source', fromPin: 'positive', toPin: 'negative', voltage: voltageVolts }],
  connections: { positive: { to: 'vin' }, negative: { to: 'ground' } },
});
