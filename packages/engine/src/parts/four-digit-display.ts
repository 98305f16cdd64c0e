import { COMMON_PROP, createDigitLeds, getLedPinRoles, SEGMENT_NAMES } from './common/led-arrays';
import { assignToAll, createAnchors, createPinRow, definePart, listNumberedNames } from './definition';

const DIGIT_PINS = listNumberedNames('d', 1, 4);
/** Eight segments then draw 35 mA from a digit's pin, which is within its limit. */
const SERIES_OHMS = 680;

export const FOUR_DIGIT_DISPLAY = definePart({
  idPrefix: 'digits',
  category: 'displays',
  searchTerms: ['5641AS', '5461AS', '3461BS'],
  props: { common: COMMON_PROP },
  geometry: ({ common }) => {
    const { role, commonRole } = getLedPinRoles(common);
    return {
      width: 170,
      height: 90,
      body: { x: 3, y: 14, width: 164, height: 62 },
      pins: {
        ...createPinRow(60, 80, { e: role, d: role, dp: role, c: role, g: role, d4: commonRole }),
        ...createPinRow(60, 10, { d1: commonRole, a: role, f: role, d2: commonRole, d3: commonRole, b: role }),
      },
      anchors: createAnchors(listNumberedNames('digit', 1, 4), (index) => ({ x: 25 + 39.5 * index, y: 45 })),
    };
  },
  optionalPins: ['dp'],
  outputs: { digits: { kind: 'segments' }, brightness: { kind: 'number', unit: 'ratio', isDetail: true } },
  elements: ({ common }) => DIGIT_PINS.flatMap((pin) => createDigitLeds(common, pin)),
  connections: {
    ...assignToAll(SEGMENT_NAMES, { to: 'output', seriesOhms: SERIES_OHMS }),
    ...assignToAll(DIGIT_PINS, { to: 'output' }),
  },
});
