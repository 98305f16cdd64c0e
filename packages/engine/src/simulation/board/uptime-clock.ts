import { reportWarning, type RunContext } from '../core/run-context';
import { TimerFlag } from './timers/counter';
import type { HardwareTimer } from './timers/hardware-timer';

/** `millis()` advances when Timer0 overflows, so it lags by up to 2 ms and skips about one value in 42. */
export const TIMER0_OVERFLOW_US = 1024;
export const TIMER0_TICK_US = 4;
/** Fewer readings are time stamps, and more are a wait. */
const MAX_STALLED_POLL_COUNT = 10;

interface UptimeState {
  /** Timer time is `offsetUs + rate * timeUs`. The core takes each overflow for 1,024 µs, whatever Timer0 is set to. */
  offsetUs: number;
  rate: number;
  /** In timer time, as is `pendingOverflowUs`: the first overflow after interrupts were masked, or Infinity. */
  lostUs: number;
  pendingOverflowUs: number;
}

/**
 * The time that the core counts in Timer0's overflow interrupt. While interrupts are masked, the timer's flag keeps one
 * overflow pending, and the later ones are lost.
 */
export class UptimeClock {
  readonly state: Readonly<UptimeState>;
  private readonly mutableState;

  constructor(
    private readonly context: RunContext,
    timer: HardwareTimer,
  ) {
    const state = { offsetUs: 0, rate: 0, lostUs: 0, pendingOverflowUs: TIMER0_OVERFLOW_US, stalledPollCount: 0 };
    this.state = this.mutableState = context.states.register(state);
    timer.onChange = () => {
      const isCounted = timer.hasLibraryInterrupt() && timer.findFlagTimeUs(TimerFlag.Overflow) < Infinity;
      const rate = isCounted ? TIMER0_OVERFLOW_US / timer.getPeriodUs() : 0;
      state.offsetUs += (state.rate - rate) * context.clock.timeUs;
      state.rate = rate;
    };
  }

  isMasked(): boolean {
    return this.state.pendingOverflowUs !== Infinity;
  }

  getTimerUs(): number {
    return this.state.offsetUs + this.state.rate * this.context.machine.clock.getTimeUs();
  }

  /** Returns whether the clock has lost time. */
  setMasked(isMasked: boolean): boolean {
    if (isMasked === this.isMasked()) return false;
    const state = this.mutableState;
    const stalledUs = isMasked ? 0 : this.getStalledUs();
    state.lostUs += stalledUs;
    state.stalledPollCount = 0;
    state.pendingOverflowUs = isMasked
      ? (Math.floor(this.getTimerUs() / TIMER0_OVERFLOW_US) + 1) * TIMER0_OVERFLOW_US
      : Infinity;
    return stalledUs > 0;
  }

  discardTime(durationUs: number): void {
    this.mutableState.lostUs += durationUs * this.state.rate;
  }

  /** Returns the timer time that the present masking has lost. */
  getStalledUs(): number {
    const overflowCount = Math.floor((this.getTimerUs() - this.state.pendingOverflowUs) / TIMER0_OVERFLOW_US);
    return Math.max(0, overflowCount) * TIMER0_OVERFLOW_US;
  }

  /** Records that the program read something that only an interrupt can change: the time, or received bytes. */
  recordPoll(): void {
    if (this.getStalledUs() > 0 && ++this.mutableState.stalledPollCount === MAX_STALLED_POLL_COUNT) {
      reportWarning(this.context, 'wait-in-interrupt', 'waitInInterrupt.poll');
    }
  }
}
