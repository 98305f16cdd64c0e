import { reportWarning, type RunContext } from '../core/run-context';
import type { Gpio } from './gpio';
import type { PwmOutputs } from './pwm-outputs';
import { TimerFlag } from './timers/counter';
import type { HardwareTimer } from './timers/hardware-timer';

export {
  convertPulseToAngle,
  MAX_SERVO_ANGLE_DEGREES,
  MAX_SERVO_PULSE_US,
  MIN_SERVO_PULSE_US,
} from '../../parts/servo';

export const DEFAULT_SERVO_PULSE_US = 1500;
export const MAX_SERVO_COUNT = 12;
const REFRESH_FREQUENCY_HZ = 50;
/** TCCR1B with CS11, for a tick of 0.5 µs. */
const CLOCK_SELECT = 2;
const REFRESH_TICK_COUNT = 40_000;
/** The library subtracts this from each width that is written, but not from the default. */
const INTERRUPT_LATENCY_US = 2;

/** The pulse trains that the Servo library times with Timer1. A `Servo` object names a channel, so its copies drive the same servo. */
export class ServoOutputs {
  /** The arrays are by channel, whose pin is null while it is detached. `timeScale` is 0 while there are no pulses. */
  private readonly state: { pins: (number | null)[]; pulseWidthsUs: number[]; timeScale: number };

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
    private readonly pwm: PwmOutputs,
    private readonly timer: HardwareTimer,
  ) {
    this.state = context.states.register({ pins: [], pulseWidthsUs: [], timeScale: 0 });
    timer.onChange = () => this.followTimer();
  }

  /** Returns null when all channels are taken. The library never frees one. */
  allocateChannel(): number | null {
    const { pins, pulseWidthsUs } = this.state;
    if (pins.length === MAX_SERVO_COUNT) return null;
    pulseWidthsUs.push(DEFAULT_SERVO_PULSE_US + INTERRUPT_LATENCY_US);
    return pins.push(null) - 1;
  }

  isAttached(channel: number): boolean {
    return typeof this.state.pins[channel] === 'number';
  }

  getPulseWidthUs(channel: number): number {
    return this.state.pulseWidthsUs[channel] ?? DEFAULT_SERVO_PULSE_US;
  }

  attachChannel(channel: number, pin: number): void {
    if (this.state.pins[channel] !== pin) this.detachChannel(channel);
    this.pwm.writeLevel(pin, 0);
    if (!this.hasAttachedChannel()) this.startTimer();
    this.state.pins[channel] = pin;
    this.setPulseWidth(channel, this.getPulseWidthUs(channel));
    this.gpio.setMode(pin, 'output');
  }

  setPulseWidth(channel: number, pulseWidthUs: number): void {
    const pin = this.state.pins[channel];
    this.state.pulseWidthsUs[channel] = pulseWidthUs;
    if (typeof pin !== 'number') return;
    const { timeScale } = this.state;
    const frequencyHz = REFRESH_FREQUENCY_HZ / timeScale;
    this.gpio.setWaveform(
      pin,
      timeScale ? { kind: 'servo', pulseWidthUs: pulseWidthUs * timeScale, frequencyHz } : null,
    );
  }

  /** The library never sets Timer1 back to its PWM mode. */
  detachChannel(channel: number): void {
    const { pins } = this.state;
    const pin = pins[channel];
    if (typeof pin !== 'number') return;
    pins[channel] = null;
    this.gpio.setWaveform(pin, null);
  }

  private hasAttachedChannel(): boolean {
    return this.state.pins.some((pin) => pin !== null);
  }

  private startTimer(): void {
    const { timer } = this;
    this.pwm.releasePins(timer);
    timer.writeCounter('count', 0);
    timer.writeControl(0, CLOCK_SELECT, REFRESH_TICK_COUNT - 1);
    timer.setLibraryInterrupt(TimerFlag.CompareA, true);
  }

  /** Another prescaler stretches the pulses. Another mode, or a stopped timer, ends them. */
  private followTimer(): void {
    const { state, timer } = this;
    const { mode } = timer.counter;
    const { prescaler, haltCauses } = timer.settings;
    const isPulsing = timer.hasLibraryInterrupt() && mode.kind === 'plain' && typeof mode.top === 'number';
    const timeScale = isPulsing ? prescaler / timer.config.prescalers[CLOCK_SELECT] : 0;
    if (timeScale === state.timeScale) return;
    state.timeScale = timeScale;
    state.pulseWidthsUs.forEach((pulseWidthUs, channel) => this.setPulseWidth(channel, pulseWidthUs));
    if (timeScale !== 1 && !haltCauses && this.hasAttachedChannel()) {
      reportWarning(this.context, 'chip-setup', 'chipSetup.servoTimer');
    }
  }
}
