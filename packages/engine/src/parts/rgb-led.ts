import {
  COMMON_PROP,
  createCommonLed,
  createLedArrayBehavior,
  getCommonConnection,
  getLedPinRoles,
} from './common/led-arrays';
import { assignToAll, createPinRow, definePart, LED_SERIES_OHMS } from './definition';

const COLORS = ['red', 'green', 'blue'] as const;

export const RGB_LED = definePart({
  idPrefix: 'rgb',
  category: 'basics',
  searchTerms: ['RGB', 'KY-016'],
  props: { common: COMMON_PROP },
  geometry: ({ common }) => {
    const { role, commonRole } = getLedPinRoles(common);
    return {
      width: 50,
      height: 60,
      body: { x: 14, y: 2, width: 23, height: 31 },
      pins: createPinRow(10, 50, { red: role, common: commonRole, green: role, blue: role }),
      anchors: { glow: { x: 25, y: 16 } },
    };
  },
  pinMarkings: { red: 'R', green: 'G', blue: 'B', common: 'COM' },
  outputs: { currentsMa: { kind: 'numbers', unit: 'mA' } },
  elements: ({ common }) => COLORS.map((color) => createCommonLed(common, 'common', color, color)),
  connections: ({ common }) => ({
    ...assignToAll(COLORS, { to: 'pwm', seriesOhms: LED_SERIES_OHMS }),
    common: getCommonConnection(common),
  }),
  createBehavior: (part) => createLedArrayBehavior(part, COLORS.length),
});
