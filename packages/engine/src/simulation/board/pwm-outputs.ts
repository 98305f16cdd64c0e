import { PWM_PIN_NUMBERS } from '../../circuit';
import { createPinMask, hasPin, type PinMask } from '../core/pins';
import { reportWarning, type RunContext } from '../core/run-context';
import type { PinLevel } from '../frame';
import { CPU_CLOCK_HZ } from './cpu';
import type { Gpio } from './gpio';
import { MAX_PWM_DUTY } from './waveform';

/** The Servo library takes Timer1, and `tone()` takes Timer2. */
export type TimerUser = 'servo' | 'tone';

const PINS_BY_TIMER_USER: Record<TimerUser, readonly number[]> = { servo: [9, 10], tone: [3, 11] };
const TIMER1_PINS = createPinMask(PINS_BY_TIMER_USER.servo);
const TIMER0_PINS = createPinMask([5, 6]);
const PWM_PINS = createPinMask(PWM_PIN_NUMBERS);

const TIMER_PRESCALER = 64;
const FAST_PWM_FREQUENCY_HZ = CPU_CLOCK_HZ / TIMER_PRESCALER / 256;
const PHASE_CORRECT_PWM_FREQUENCY_HZ = CPU_CLOCK_HZ / TIMER_PRESCALER / 510;
/** Without PWM, `analogWrite` gives HIGH from this value. */
const DIGITAL_THRESHOLD_DUTY = 128;

/** The compare outputs of the three timers. */
export class PwmOutputs {
  private readonly state: { activePins: PinMask; unavailablePins: PinMask };

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
  ) {
    this.state = context.states.register({ activePins: 0, unavailablePins: 0 });
  }

  /** Does what the core's `analogWrite` does, and returns whether anything changed. */
  writeDuty(pin: number, value: number): boolean {
    const hasModeChanged = this.gpio.setMode(pin, 'output');
    return this.applyDuty(pin, value) || hasModeChanged;
  }

  /** Sets the port bit and disconnects the timer from the pin. Returns whether anything changed. */
  writeLevel(pin: number, level: PinLevel): boolean {
    const hasLevelChanged = this.gpio.writePortBit(pin, level);
    return (this.state.activePins !== 0 && this.disconnectPin(pin)) || hasLevelChanged;
  }

  /** Returns whether the pin had PWM. */
  disconnectPin(pin: number): boolean {
    if (((this.state.activePins >> pin) & 1) === 0) return false;
    this.state.activePins &= ~(1 << pin);
    this.gpio.setWaveform(pin, null);
    return true;
  }

  acquireTimer(user: TimerUser): void {
    for (const pin of PINS_BY_TIMER_USER[user]) {
      this.state.unavailablePins |= 1 << pin;
      if (this.disconnectPin(pin)) this.reportConflict(pin);
    }
  }

  releaseTimer(user: TimerUser): void {
    this.state.unavailablePins &= ~createPinMask(PINS_BY_TIMER_USER[user]);
  }

  private applyDuty(pin: number, value: number): boolean {
    if (value === 0 || value === MAX_PWM_DUTY) return this.writeLevel(pin, value === 0 ? 0 : 1);
    const isInRange = value > 0 && value < MAX_PWM_DUTY;
    if (!hasPin(PWM_PINS, pin)) {
      if (isInRange) {
        reportWarning(this.context, 'pin-not-pwm', 'pinNotPwm.noTimer', { pins: [pin], params: { value } });
      }
      return this.writeLevel(pin, value < DIGITAL_THRESHOLD_DUTY ? 0 : 1);
    }
    if (hasPin(this.state.unavailablePins, pin)) {
      this.reportConflict(pin);
      // Outside a PWM mode the compare unit clears the pin and never sets it.
      return this.writeLevel(pin, 0);
    }
    const duty = value & MAX_PWM_DUTY;
    const waveform = this.gpio.getWaveform(pin);
    if (waveform?.kind === 'pwm' && waveform.duty === duty) return false;
    const frequencyHz = hasPin(TIMER0_PINS, pin) ? FAST_PWM_FREQUENCY_HZ : PHASE_CORRECT_PWM_FREQUENCY_HZ;
    this.state.activePins |= 1 << pin;
    this.gpio.setWaveform(pin, { kind: 'pwm', duty, frequencyHz });
    return true;
  }

  private reportConflict(pin: number): void {
    const user: TimerUser = hasPin(TIMER1_PINS, pin) ? 'servo' : 'tone';
    reportWarning(this.context, 'pin-not-pwm', `pinNotPwm.${user}`, { pins: [pin] });
  }
}
