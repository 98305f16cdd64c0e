import { LED_ON_CURRENT_MA, MAX_LED_CURRENT_MA, type PartContext } from '../definition';

/** A light that turns on again within this period (40 Hz and above) looks steady. */
const FUSION_PERIOD_US = 25_000;

export interface FlickerFilter {
  setCurrent: (currentMa: number) => void;
  /** Returns the perceived current, or with `isInstant` the present one. */
  getCurrentMa: (isInstant: boolean) => number;
}

/**
 * Turns the current of an LED or a motor into the current that a person perceives. Slow changes pass through at their
 * exact time. Fast switching is averaged over whole periods, so that the mean does not beat against the switching rate.
 * Averaging starts after `minPeriodCount` fast periods in a row.
 */
export function createFlickerFilter(part: PartContext, minPeriodCount = 1): FlickerFilter {
  const state = part.createState({
    currentMa: 0,
    perceivedMa: 0,
    isOn: false,
    changeUs: 0,
    turnOnUs: -Infinity,
    fastPeriodCount: 0,
    isAveraging: false,
    windowStartUs: 0,
    /** In mA × µs, since `windowStartUs`. */
    charge: 0,
  });
  const steadyTimer = part.createTimer(() => {
    state.isAveraging = false;
    publishCurrent(state.currentMa);
  });

  function publishCurrent(currentMa: number): void {
    state.perceivedMa = currentMa;
    part.publishOutputs();
  }

  function startPeriod(timeUs: number): void {
    const windowUs = timeUs - state.windowStartUs;
    state.fastPeriodCount = timeUs - state.turnOnUs <= FUSION_PERIOD_US ? state.fastPeriodCount + 1 : 0;
    const isFast = state.fastPeriodCount >= minPeriodCount;
    state.turnOnUs = timeUs;
    if (isFast) {
      steadyTimer.schedule(timeUs + FUSION_PERIOD_US);
      if (windowUs === 0 || (state.isAveraging && windowUs < FUSION_PERIOD_US)) return;
      publishCurrent(state.charge / windowUs);
    }
    state.isAveraging = isFast;
    state.windowStartUs = timeUs;
    state.charge = 0;
  }

  return {
    setCurrent(currentMa) {
      const timeUs = part.getTimeUs();
      const wasOn = state.isOn;
      state.charge += state.currentMa * (timeUs - state.changeUs);
      state.changeUs = timeUs;
      state.currentMa = currentMa;
      state.isOn = currentMa >= LED_ON_CURRENT_MA || currentMa <= -LED_ON_CURRENT_MA;
      if (state.isOn && !wasOn) startPeriod(timeUs);
      if (!state.isAveraging) publishCurrent(currentMa);
    },
    getCurrentMa: (isInstant) => (isInstant ? state.currentMa : state.perceivedMa),
  };
}

/** Filters the currents of the part's first `ledCount` elements, and returns a function that reads them. */
export function watchLedCurrents(part: PartContext, ledCount: number): (isInstant: boolean) => number[] {
  const filters = Array.from({ length: ledCount }, () => createFlickerFilter(part));
  filters.forEach((filter, index) => part.watchLed(index, filter.setCurrent));
  return (isInstant) => filters.map((filter) => filter.getCurrentMa(isInstant));
}

export function getLedBrightness(currentMa: number): number {
  return Math.min(1, currentMa / MAX_LED_CURRENT_MA);
}
