import { reportWarning, type RunContext } from '../core/run-context';
import type { ResetLine } from './reset-line';

/** `millis()` advances when Timer0 overflows, so it lags by up to 2 ms and skips about one value in 42. */
export const TIMER0_OVERFLOW_US = 1024;
export const TIMER0_TICK_US = 4;
/** Fewer readings are time stamps, and more are a wait. */
const MAX_STALLED_POLL_COUNT = 10;

/**
 * The time that the core counts in Timer0's overflow interrupt. While interrupts are masked, the timer's flag keeps one
 * overflow pending, and the later ones are lost.
 */
export class UptimeClock {
  /** `pendingOverflowUs` is the time of the first overflow after interrupts were masked, or Infinity. */
  readonly state: Readonly<{ lostUs: number; pendingOverflowUs: number }>;
  private readonly mutableState;

  constructor(
    private readonly context: RunContext,
    private readonly resetLine: ResetLine,
  ) {
    this.state = this.mutableState = context.states.register({
      lostUs: 0,
      pendingOverflowUs: Infinity,
      stalledPollCount: 0,
    });
  }

  isMasked(): boolean {
    return this.state.pendingOverflowUs !== Infinity;
  }

  /** Returns whether the clock has lost time. */
  setMasked(isMasked: boolean): boolean {
    if (isMasked === this.isMasked()) return false;
    const state = this.mutableState;
    const timeUs = this.context.machine.clock.getTimeUs();
    const stalledUs = this.getStalledUs(timeUs);
    state.lostUs += stalledUs;
    state.stalledPollCount = 0;
    state.pendingOverflowUs = isMasked
      ? timeUs + TIMER0_OVERFLOW_US - ((timeUs - this.resetLine.bootTimeUs) % TIMER0_OVERFLOW_US)
      : Infinity;
    return stalledUs > 0;
  }

  /** Returns the time that the present masking has lost by `timeUs`. */
  getStalledUs(timeUs: number): number {
    return Math.max(0, Math.floor((timeUs - this.state.pendingOverflowUs) / TIMER0_OVERFLOW_US)) * TIMER0_OVERFLOW_US;
  }

  /** Records that the program read something that only an interrupt can change: the time, or received bytes. */
  recordPoll(timeUs: number): void {
    if (timeUs < this.state.pendingOverflowUs + TIMER0_OVERFLOW_US) return;
    if (++this.mutableState.stalledPollCount === MAX_STALLED_POLL_COUNT) {
      reportWarning(this.context, 'wait-in-interrupt', 'waitInInterrupt.poll');
    }
  }
}
