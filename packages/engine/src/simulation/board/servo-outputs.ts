import type { RunContext } from '../core/run-context';
import type { Gpio } from './gpio';
import type { PwmOutputs } from './pwm-outputs';

export {
  convertPulseToAngle,
  MAX_SERVO_ANGLE_DEGREES,
  MAX_SERVO_PULSE_US,
  MIN_SERVO_PULSE_US,
} from '../../parts/servo';

export const DEFAULT_SERVO_PULSE_US = 1500;
export const MAX_SERVO_COUNT = 12;
const REFRESH_FREQUENCY_HZ = 50;
/** The library subtracts this from each width that is written, but not from the default. */
const INTERRUPT_LATENCY_US = 2;

/** The pulse trains of the Servo library. A `Servo` object names a channel, so its copies drive the same servo. */
export class ServoOutputs {
  /** By channel. The pin is null while the channel is detached. */
  private readonly state: { pins: (number | null)[]; pulseWidthsUs: number[] };

  constructor(
    context: RunContext,
    private readonly gpio: Gpio,
    private readonly pwm: PwmOutputs,
  ) {
    this.state = context.states.register({ pins: [], pulseWidthsUs: [] });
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
    this.state.pins[channel] = pin;
    this.pwm.writeLevel(pin, 0);
    this.pwm.acquireTimer('servo');
    this.setPulseWidth(channel, this.getPulseWidthUs(channel));
    this.gpio.setMode(pin, 'output');
  }

  setPulseWidth(channel: number, pulseWidthUs: number): void {
    const pin = this.state.pins[channel];
    this.state.pulseWidthsUs[channel] = pulseWidthUs;
    if (typeof pin !== 'number') return;
    this.gpio.setWaveform(pin, { kind: 'servo', pulseWidthUs, frequencyHz: REFRESH_FREQUENCY_HZ });
  }

  /** The library never sets Timer1 back to its PWM mode. */
  detachChannel(channel: number): void {
    const { pins } = this.state;
    const pin = pins[channel];
    if (typeof pin !== 'number') return;
    pins[channel] = null;
    this.gpio.setWaveform(pin, null);
  }
}
