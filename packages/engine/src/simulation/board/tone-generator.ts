import { US_PER_SECOND, type Timer } from '../core/clock';
import { NO_PIN } from '../core/pins';
import type { RunContext } from '../core/run-context';
import { CPU_CLOCK_HZ } from './cpu';
import type { Gpio } from './gpio';
import type { PwmOutputs } from './pwm-outputs';
import { TimerFlag } from './timers/counter';
import type { HardwareTimer } from './timers/hardware-timer';

/** TCCR2A with WGM21. */
const CTC_CONTROL = 0x02;
/** What the AVR's 32-bit division gives for a zero divisor. */
const DIVISION_BY_ZERO_QUOTIENT = 0xffffffff;

/** The square wave of `tone()`, whose pin toggles at each compare match of Timer2. One pin plays at a time. */
export class ToneGenerator {
  private readonly state;
  private readonly endTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
    private readonly pwm: PwmOutputs,
    private readonly timer: HardwareTimer,
  ) {
    this.state = context.states.register({ pin: NO_PIN, frequencyHz: 0 });
    this.endTimer = context.clock.createTimer(context.states, () => this.stopTone(this.state.pin));
    timer.onChange = () => this.updateWaveform();
  }

  /** Plays until stopped if `durationMs` is 0. Returns whether anything changed. */
  startTone(pin: number, requestedHz: number, durationMs: number): boolean {
    const { state, gpio, pwm, timer } = this;
    if (state.pin === NO_PIN) {
      pwm.disconnectPin(pin);
      pwm.releasePins(timer);
    } else if (state.pin !== pin) {
      return false;
    }
    // The pin must not follow the timer while that is half set up.
    state.pin = NO_PIN;
    this.configureTimer(requestedHz);
    state.pin = pin;
    const hasChanged = this.updateWaveform();
    if (durationMs === 0) {
      this.endTimer.cancel();
    } else {
      // The core doubles the frequency in 16 bits, and stops at the compare match after the last toggle.
      const toggleCount = Math.floor((Math.imul((2 * requestedHz) & 0xffff, durationMs) >>> 0) / 1000);
      const durationUs = toggleCount === 0 ? 0 : (toggleCount + 1) * timer.getPeriodUs();
      this.endTimer.schedule(this.context.clock.timeUs + durationUs);
    }
    return gpio.setMode(pin, 'output') || hasChanged || durationMs > 0;
  }

  /** Also writes LOW to a pin that is not playing, as the core does. Returns whether anything changed. */
  stopTone(pin: number): boolean {
    const { state, timer } = this;
    const hasLevelChanged = this.pwm.writeLevel(pin, 0);
    if (state.pin !== pin) return hasLevelChanged;
    timer.setLibraryInterrupt(TimerFlag.CompareA, false);
    state.pin = NO_PIN;
    this.endTimer.cancel();
    timer.writeControl(...timer.config.coreControl);
    timer.writeCompare(TimerFlag.CompareA, 0);
    return true;
  }

  private configureTimer(frequencyHz: number): void {
    const { timer } = this;
    const { prescalers, maxCount } = timer.config;
    const cycleCount = (frequencyHz === 0 ? DIVISION_BY_ZERO_QUOTIENT : CPU_CLOCK_HZ / frequencyHz) / 2;
    const getCompareValue = (clockSelect: number): number => Math.floor(cycleCount / prescalers[clockSelect]) - 1;
    let clockSelect = 1;
    while (getCompareValue(clockSelect) > maxCount && clockSelect < prescalers.length - 1) clockSelect++;
    const { controlA, controlB } = timer.settings;
    if (controlB !== clockSelect || controlA !== CTC_CONTROL) timer.writeControl(CTC_CONTROL, clockSelect);
    timer.writeCompare(TimerFlag.CompareA, getCompareValue(clockSelect));
    timer.setLibraryInterrupt(TimerFlag.CompareA, true);
  }

  /** Returns whether the frequency changed. */
  private updateWaveform(): boolean {
    const { state, timer } = this;
    if (state.pin === NO_PIN) return false;
    const frequencyHz = timer.hasLibraryInterrupt() ? US_PER_SECOND / (2 * timer.getPeriodUs()) : 0;
    if (frequencyHz === state.frequencyHz) return false;
    state.frequencyHz = frequencyHz;
    this.gpio.setWaveform(state.pin, frequencyHz > 0 ? { kind: 'tone', frequencyHz } : null);
    return true;
  }
}
