import type { Timer } from '../core/clock';
import type { RunContext } from '../core/run-context';

/** A light that turns on again within this period (40 Hz and above) looks steady. */
const FUSION_PERIOD_US = 25_000;
/** Above the 0.085 mA that a pull-up drives through an LED. */
const MIN_LIT_CURRENT_MA = 0.1;

/**
 * Turns an LED's current into the current that the eye perceives. Slow changes pass through at their exact time. Fast
 * switching is averaged over whole periods, so that the mean does not beat against the switching rate.
 */
export class FlickerFilter {
  private readonly state;
  private readonly steadyTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly onPerceivedCurrent: (currentMa: number) => void,
  ) {
    const { states, clock } = context;
    this.state = states.register({
      currentMa: 0,
      changeUs: 0,
      turnOnUs: -Infinity,
      isAveraging: false,
      windowStartUs: 0,
      /** In mA × µs, since `windowStartUs`. */
      charge: 0,
    });
    this.steadyTimer = clock.createTimer(states, () => {
      this.state.isAveraging = false;
      onPerceivedCurrent(this.state.currentMa);
    });
  }

  get currentMa(): number {
    return this.state.currentMa;
  }

  setCurrent(currentMa: number): void {
    const { state } = this;
    const timeUs = this.context.machine.clock.getTimeUs();
    const previousMa = state.currentMa;
    state.charge += previousMa * (timeUs - state.changeUs);
    state.changeUs = timeUs;
    state.currentMa = currentMa;
    if (previousMa < MIN_LIT_CURRENT_MA && currentMa >= MIN_LIT_CURRENT_MA) this.startPeriod(timeUs);
    if (!state.isAveraging) this.onPerceivedCurrent(currentMa);
  }

  private startPeriod(timeUs: number): void {
    const { state } = this;
    const windowUs = timeUs - state.windowStartUs;
    const isFast = timeUs - state.turnOnUs <= FUSION_PERIOD_US;
    state.turnOnUs = timeUs;
    if (isFast) {
      this.steadyTimer.schedule(timeUs + FUSION_PERIOD_US);
      if (windowUs === 0 || (state.isAveraging && windowUs < FUSION_PERIOD_US)) return;
      this.onPerceivedCurrent(state.charge / windowUs);
    }
    state.isAveraging = isFast;
    state.windowStartUs = timeUs;
    state.charge = 0;
  }
}
