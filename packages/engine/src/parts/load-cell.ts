import { clampNumber } from '../utilities';
import { watchEdges } from './common/edges';
import { createDigitalOutput, createLoad, createPinRow, definePart } from './definition';

const CONVERSION_US = 100_000;
const SETTLING_US = 400_000;
/** A clock that stays high for longer powers the chip down. */
const MAX_CLOCK_HIGH_US = 60;
const BIT_COUNT = 24;
const MAX_READING = 0x7fffff;
/** By the clock pulses after the data: channel A at a gain of 128, the open channel B, and channel A at 64. */
const RELATIVE_GAINS = [1, 1, 0, 0.5];

/** A load cell with its HX711 converter. */
export const LOAD_CELL = definePart({
  idPrefix: 'scale',
  category: 'sensors',
  requiresC: true,
  searchTerms: ['HX711'],
  props: {
    countsPerKg: { kind: 'number', min: 1, max: 2_000_000, defaultValue: 42_000, commonValues: [420, 42_000, 420_000] },
  },
  geometry: {
    width: 150,
    height: 130,
    body: { x: 2, y: 2, width: 146, height: 110 },
    pins: createPinRow(60, 120, { gnd: 'ground', dt: 'digitalOutput', sck: 'digitalInput', vcc: 'supply' }),
  },
  inputs: { weightKg: { kind: 'range', unit: 'kg', min: 0, max: 50, step: 0.1, defaultValue: 0 } },
  elements: [createLoad(6), createDigitalOutput('dt')],
  createBehavior(part) {
    const state = part.createState({ reading: 0, gain: 1, pulseCount: BIT_COUNT, isAsleep: true });
    const conversionTimer = part.createTimer((dueUs) => {
      conversionTimer.schedule(dueUs + CONVERSION_US);
      const isShifting = state.pulseCount > 0 && state.pulseCount < BIT_COUNT;
      if (isShifting || sleepTimer.isScheduled()) return;
      if (state.pulseCount > 0) state.gain = RELATIVE_GAINS[state.pulseCount - BIT_COUNT] ?? 1;
      const counts = part.getInputs().weightKg * part.props.countsPerKg * state.gain;
      state.reading = clampNumber(Math.round(counts), 0, MAX_READING);
      state.pulseCount = 0;
      part.setLevels(0);
    });
    const sleepTimer = part.createTimer(() => {
      Object.assign(state, { pulseCount: BIT_COUNT, isAsleep: true });
      conversionTimer.cancel();
      part.setLevels(1);
    });
    watchEdges(part, 'sck', (isHigh) => {
      if (!isHigh) return sleepTimer.cancel();
      sleepTimer.schedule(part.getTimeUs() + MAX_CLOCK_HIGH_US);
      const bitIndex = BIT_COUNT - ++state.pulseCount;
      part.setLevels(bitIndex < 0 ? 1 : (state.reading >> bitIndex) & 1);
    });
    const clock = part.getPin('sck');
    part.watchPins(['sck'], () => {
      if (!state.isAsleep || clock.isHigh()) return;
      state.isAsleep = false;
      conversionTimer.schedule(part.getTimeUs() + SETTLING_US);
      part.setLevels(1);
    });
    return {};
  },
});
