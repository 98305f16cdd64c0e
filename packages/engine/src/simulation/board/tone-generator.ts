import { US_PER_SECOND, type Timer } from '../core/clock';
import { NO_PIN } from '../core/pins';
import type { RunContext } from '../core/run-context';
import { CPU_CLOCK_HZ, CYCLES_PER_US } from './cpu';
import type { Gpio } from './gpio';
import type { PwmOutputs } from './pwm-outputs';

const TIMER2_PRESCALERS = [1, 8, 32, 64, 128, 256, 1024];
const MAX_PRESCALER = 1024;
const TIMER2_STEP_COUNT = 256;
/** What the AVR's 32-bit division gives for a zero divisor. */
const DIVISION_BY_ZERO_QUOTIENT = 0xffffffff;

/** Returns the time between two toggles that the 8-bit Timer2 produces for `frequencyHz`. */
function getHalfPeriodUs(frequencyHz: number): number {
  const cycleCount = (frequencyHz === 0 ? DIVISION_BY_ZERO_QUOTIENT : CPU_CLOCK_HZ / frequencyHz) / 2;
  const getTickCount = (prescaler: number): number => Math.floor(cycleCount / prescaler);
  const prescaler = TIMER2_PRESCALERS.find((value) => getTickCount(value) <= TIMER2_STEP_COUNT) ?? MAX_PRESCALER;
  const compareValue = (getTickCount(prescaler) - 1) % TIMER2_STEP_COUNT;
  return ((compareValue + 1) * prescaler) / CYCLES_PER_US;
}

/** The square wave of `tone()`. One pin plays at a time. */
export class ToneGenerator {
  private readonly state;
  private readonly endTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
    private readonly pwm: PwmOutputs,
  ) {
    this.state = context.states.register({ pin: NO_PIN, frequencyHz: 0 });
    this.endTimer = context.clock.createTimer(context.states, () => this.stopTone(this.state.pin));
  }

  /** Plays until stopped if `durationMs` is 0. Returns whether anything changed. */
  startTone(pin: number, requestedHz: number, durationMs: number): boolean {
    const { state, gpio, pwm } = this;
    if (state.pin === NO_PIN) {
      state.pin = pin;
      pwm.disconnectPin(pin);
      pwm.acquireTimer('tone');
    }
    if (state.pin !== pin) return false;

    const halfPeriodUs = getHalfPeriodUs(requestedHz);
    const frequencyHz = US_PER_SECOND / (2 * halfPeriodUs);
    const hasChanged = frequencyHz !== state.frequencyHz;
    state.frequencyHz = frequencyHz;
    if (hasChanged) gpio.setWaveform(pin, { kind: 'tone', frequencyHz });
    if (durationMs === 0) {
      this.endTimer.cancel();
    } else {
      // The core doubles the frequency in 16 bits, and stops at the compare match after the last toggle.
      const toggleCount = Math.floor((Math.imul((2 * requestedHz) & 0xffff, durationMs) >>> 0) / 1000);
      this.endTimer.schedule(this.context.clock.timeUs + (toggleCount === 0 ? 0 : (toggleCount + 1) * halfPeriodUs));
    }
    return gpio.setMode(pin, 'output') || hasChanged || durationMs > 0;
  }

  /** Also writes LOW to a pin that is not playing, as the core does. Returns whether anything changed. */
  stopTone(pin: number): boolean {
    const hasLevelChanged = this.pwm.writeLevel(pin, 0);
    if (this.state.pin !== pin) return hasLevelChanged;
    this.state.pin = NO_PIN;
    this.state.frequencyHz = 0;
    this.endTimer.cancel();
    this.pwm.releaseTimer('tone');
    this.gpio.setWaveform(pin, null);
    return true;
  }
}
