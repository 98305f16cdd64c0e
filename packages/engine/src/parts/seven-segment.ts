import { getLedBrightness, watchLedCurrents } from './common/flicker-filter';
import {
  COMMON_PROP,
  createDigitLeds,
  getCommonConnection,
  getDigitMasks,
  getLedPinRoles,
  SEGMENT_NAMES,
} from './common/led-arrays';
import { assignToAll, createPinRow, definePart, LED_ON_CURRENT_MA, LED_SERIES_OHMS } from './definition';

/** A segment with less of the brightest segment's current is the ghost of another multiplexed digit. */
const MIN_VISIBLE_RATIO = 0.05;

export const SEVEN_SEGMENT = definePart({
  idPrefix: 'digit',
  category: 'displays',
  searchTerms: ['5161AS', '5161BS', '5611'],
  props: { common: COMMON_PROP },
  geometry: ({ common }) => {
    const { role, commonRole } = getLedPinRoles(common);
    return {
      width: 60,
      height: 90,
      body: { x: 6, y: 14, width: 48, height: 62 },
      pins: {
        ...createPinRow(10, 80, { e: role, d: role, common1: commonRole, c: role, dp: role }),
        ...createPinRow(10, 10, { g: role, f: role, common2: commonRole, a: role, b: role }),
      },
      anchors: { digit1: { x: 29, y: 45 } },
    };
  },
  joinedPins: [['common1', 'common2']],
  optionalPins: ['dp'],
  pinMarkings: { common1: 'COM', common2: 'COM' },
  outputs: { digits: { kind: 'segments' }, brightness: { kind: 'number', unit: 'ratio', isDetail: true } },
  elements: ({ common }) => createDigitLeds(common, 'common1'),
  connections: ({ common }) => ({
    ...assignToAll(SEGMENT_NAMES, { to: 'output', seriesOhms: LED_SERIES_OHMS }),
    common1: getCommonConnection(common),
  }),
  createBehavior(part) {
    const getCurrentsMa = watchLedCurrents(part, SEGMENT_NAMES.length);
    return {
      getOutputs(isInstant) {
        const currentsMa = getCurrentsMa(isInstant);
        const largestMa = Math.max(...currentsMa);
        const digits = getDigitMasks(currentsMa, Math.max(LED_ON_CURRENT_MA, largestMa * MIN_VISIBLE_RATIO));
        return { digits, brightness: getLedBrightness(largestMa) };
      },
    };
  },
});
