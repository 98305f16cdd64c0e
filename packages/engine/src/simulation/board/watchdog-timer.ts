import { US_PER_MS, type Timer } from '../core/clock';
import type { RunContext } from '../core/run-context';
import type { InterruptController } from './interrupt-controller';
import { Vector } from './interrupt-vectors';

// The bits of WDTCSR.
const WDIF = 0x80;
const WDIE = 0x40;
const WDP3 = 0x20;
const WDCE = 0x10;
const WDE = 0x08;
const PRESCALER_BITS = WDP3 | 0x07;

const MIN_TIMEOUT_MS = 16;
const MAX_PRESCALER_VALUE = 9;
/** The chip allows 4 cycles for the write that follows WDCE. An unoptimized statement takes longer. */
const CHANGE_WINDOW_US = 2;
/** The count has this resolution, so that a polling loop that resets it can be skipped in between. */
const TICK_US = 500;

/** The chip's watchdog, which interrupts or resets a program that does not restart its count in time. */
export class WatchdogTimer {
  private readonly state;
  private readonly timeoutTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly interrupts: InterruptController,
    onReset: (timeoutMs: number) => void,
  ) {
    const state = (this.state = context.states.register({ control: 0, startUs: 0, changeEndUs: -1 }));
    this.timeoutTimer = context.clock.createTimer(context.states, (dueUs) => {
      const { control } = state;
      if (control & WDE && (control & (WDIE | WDIF)) !== WDIE) return onReset(this.getTimeoutMs());
      state.startUs = dueUs;
      this.setControl(control | WDIF);
    });
    interrupts.setAcknowledger(Vector.WDT, () =>
      this.setControl(state.control & ~(state.control & WDE ? WDIF | WDIE : WDIF)),
    );
  }

  get control(): number {
    return this.state.control;
  }

  get isRunning(): boolean {
    return (this.state.control & (WDE | WDIE)) !== 0;
  }

  /** Clearing WDE or changing the timeout takes effect only right after a write of WDCE and WDE. */
  writeControl(value: number): void {
    const { state } = this;
    const { timeUs } = this.context.clock;
    const isUnlocked = timeUs <= state.changeEndUs;
    const protectedBits = (isUnlocked ? value : state.control | (value & WDE)) & (PRESCALER_BITS | WDE);
    state.changeEndUs = value & WDCE && value & WDE ? timeUs + CHANGE_WINDOW_US : -1;
    if (!this.isRunning) this.restartCount();
    this.setControl(protectedBits | (value & WDIE) | (state.control & ~value & WDIF));
  }

  /** Does what `wdt_enable` and `wdt_disable` do: restarts the count, and writes `control` with the timed sequence. */
  configure(control: number): void {
    this.restartCount();
    this.setControl(control);
  }

  /** Returns the time before which another restart changes nothing. */
  restartCount(): number {
    this.state.startUs = (Math.floor(this.context.clock.timeUs / TICK_US) + 1) * TICK_US;
    this.scheduleTimeout();
    return this.state.startUs;
  }

  private getTimeoutMs(): number {
    const { control } = this.state;
    return MIN_TIMEOUT_MS << Math.min((control & 0x07) | (control & WDP3 ? 8 : 0), MAX_PRESCALER_VALUE);
  }

  private setControl(control: number): void {
    this.state.control = control;
    this.scheduleTimeout();
    this.interrupts.setLine(Vector.WDT, control & WDIE, control & WDIF);
  }

  private scheduleTimeout(): void {
    this.timeoutTimer.schedule(this.isRunning ? this.state.startUs + this.getTimeoutMs() * US_PER_MS : Infinity);
  }
}
