import type { PinMask } from '../core/pins';
import type { RunContext } from '../core/run-context';
import type { Gpio } from './gpio';
import type { PwmOutputs } from './pwm-outputs';

export const MIN_SERVO_PULSE_US = 544;
export const MAX_SERVO_PULSE_US = 2400;
export const MAX_SERVO_ANGLE_DEGREES = 180;
const REFRESH_FREQUENCY_HZ = 50;

/** The pulse trains of the Servo library. */
export class ServoOutputs {
  private readonly state: { attachedPins: PinMask };

  constructor(
    context: RunContext,
    private readonly gpio: Gpio,
    private readonly pwm: PwmOutputs,
  ) {
    this.state = context.states.register({ attachedPins: 0 });
  }

  attachPin(pin: number, pulseWidthUs: number): void {
    this.state.attachedPins |= 1 << pin;
    this.pwm.writeLevel(pin, 0);
    this.pwm.acquireTimer('servo');
    this.setPulseWidth(pin, pulseWidthUs);
    this.gpio.setMode(pin, 'output');
  }

  setPulseWidth(pin: number, pulseWidthUs: number): void {
    this.gpio.setWaveform(pin, { kind: 'servo', pulseWidthUs, frequencyHz: REFRESH_FREQUENCY_HZ });
  }

  detachPin(pin: number): void {
    this.state.attachedPins &= ~(1 << pin);
    this.gpio.setWaveform(pin, null);
    if (this.state.attachedPins === 0) this.pwm.releaseTimer('servo');
  }
}
