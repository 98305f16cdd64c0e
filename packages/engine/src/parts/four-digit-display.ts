import { getLedBrightness } from './common/flicker-filter';
import { COMMON_PROP, createDigitLeds, getDigitMasks, getLedPinRoles, SEGMENT_NAMES } from './common/led-arrays';
import {
  assignToAll,
  createAnchors,
  createPinRow,
  definePart,
  LED_ON_CURRENT_MA,
  listNumberedNames,
  type PartBehavior,
  type PartContext,
} from './definition';

const DIGIT_PINS = listNumberedNames('d', 1, 4);
/** Eight segments then draw 35 mA from a digit's pin, which is within its limit. */
const SERIES_OHMS = 680;

const ALL_DIGITS_MASK = 2 ** DIGIT_PINS.length - 1;
const LED_COUNT = DIGIT_PINS.length * SEGMENT_NAMES.length;
const INTERVAL_US = 5000;
const WINDOW_INTERVAL_COUNT = 8;
/** 2% of the 40 ms window. */
const MIN_LIT_US = 0.02 * WINDOW_INTERVAL_COUNT * INTERVAL_US;

interface Interval {
  /** By LED, how long it conducted. */
  litUs: readonly number[];
  peakMa: number;
}

/** Persistence of vision: a segment looks lit if it conducted for long enough in a sliding window of intervals. */
function createPersistence(part: PartContext): PartBehavior<{ digits: number[]; brightness: number }> {
  const createZeros = (): number[] => new Array<number>(LED_COUNT).fill(0);
  const state = part.createState({
    currentsMa: createZeros(),
    changesUs: createZeros(),
    litUs: createZeros(),
    peakMa: 0,
    window: new Array<Interval>(WINDOW_INTERVAL_COUNT).fill({ litUs: createZeros(), peakMa: 0 }),
    windowLitUs: createZeros(),
    /** Once a whole window has passed with no change, its intervals are equal, and the timer stops. */
    unchangedCount: 0,
  });
  const timer = part.createTimer((dueUs) => {
    const { currentsMa, litUs, peakMa, window, windowLitUs } = state;
    const oldestLitUs = window[0].litUs;
    state.peakMa = 0;
    for (let index = 0; index < LED_COUNT; index++) {
      if (currentsMa[index] > 0) {
        accumulateLitTime(index, dueUs);
        state.peakMa = Math.max(state.peakMa, currentsMa[index]);
      }
      windowLitUs[index] += litUs[index] - oldestLitUs[index];
    }
    state.window = [...window.slice(1), { litUs, peakMa }];
    state.litUs = createZeros();
    if (state.unchangedCount++ < WINDOW_INTERVAL_COUNT) timer.schedule(dueUs + INTERVAL_US);
    part.publishOutputs();
  });

  function accumulateLitTime(index: number, timeUs: number): void {
    if (timeUs <= state.changesUs[index]) return;
    if (state.currentsMa[index] >= LED_ON_CURRENT_MA) state.litUs[index] += timeUs - state.changesUs[index];
    state.changesUs[index] = timeUs;
  }

  function recordCurrent(index: number, currentMa: number): void {
    const timeUs = part.getTimeUs();
    if (!timer.isScheduled()) {
      const startUs = timeUs - (timeUs % INTERVAL_US);
      state.changesUs.fill(startUs);
      timer.schedule(startUs + INTERVAL_US);
    }
    accumulateLitTime(index, timeUs);
    state.currentsMa[index] = currentMa;
    state.peakMa = Math.max(state.peakMa, currentMa);
    state.unchangedCount = 0;
  }

  state.currentsMa.forEach((_, index) => part.watchLed(index, (currentMa) => recordCurrent(index, currentMa)));
  return {
    getOutputs: (isInstant) => ({
      digits: isInstant
        ? getDigitMasks(state.currentsMa, LED_ON_CURRENT_MA)
        : getDigitMasks(state.windowLitUs, MIN_LIT_US),
      brightness: getLedBrightness(
        Math.max(...(isInstant ? state.currentsMa : state.window.map(({ peakMa }) => peakMa))),
      ),
    }),
  };
}

/** A program for the other kind of display deselects each digit in turn, while it selects the other three. */
function watchScanPolarity(part: PartContext, isSelectedHigh: boolean): void {
  const pins = DIGIT_PINS.map((name) => part.getPin(name));
  const state = part.createState({ selectedAloneMask: 0, deselectedAloneMask: 0 });
  part.watchPins(DIGIT_PINS, () => {
    if (state.selectedAloneMask === ALL_DIGITS_MASK || state.deselectedAloneMask === ALL_DIGITS_MASK) return;
    const selectedPins = pins.filter((pin) => (isSelectedHigh ? pin.isHigh() : pin.isLow()));
    if (selectedPins.length === 1) state.selectedAloneMask |= 1 << pins.indexOf(selectedPins[0]);
    if (selectedPins.length !== pins.length - 1) return;
    state.deselectedAloneMask |= 1 << pins.findIndex((pin) => !selectedPins.includes(pin));
    if (state.deselectedAloneMask === ALL_DIGITS_MASK) part.reportInvertedScan();
  });
}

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
  createBehavior(part) {
    watchScanPolarity(part, part.props.common === 'anode');
    return createPersistence(part);
  },
});
