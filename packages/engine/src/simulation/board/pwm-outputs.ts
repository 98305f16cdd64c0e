import { reportWarning, type RunContext } from '../core/run-context';
import type { PinLevel } from '../frame';
import type { Gpio } from './gpio';
import { type Channel, CHANNELS, TimerFlag } from './timers/counter';
import type { HardwareTimer } from './timers/hardware-timer';
import { MAX_PWM_DUTY } from './waveform';

/** Without PWM, `analogWrite` gives HIGH from this value. */
const DIGITAL_THRESHOLD_DUTY = 128;
/** COMnA1 and COMnB1 of TCCRnA. */
const CONNECT_BITS = { [TimerFlag.CompareA]: 0x80, [TimerFlag.CompareB]: 0x20 };

interface PwmChannel {
  timer: HardwareTimer;
  channel: Channel;
  connectBit: number;
}

/** What the core's pin functions do to the compare outputs of the timers. */
export class PwmOutputs {
  private readonly channelsByPin: (PwmChannel | undefined)[] = [];

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
    timers: readonly HardwareTimer[],
  ) {
    for (const timer of timers) {
      for (const channel of CHANNELS) {
        this.channelsByPin[timer.config.outputPins[channel]] = { timer, channel, connectBit: CONNECT_BITS[channel] };
      }
    }
  }

  /** Does what the core's `analogWrite` does, and returns whether anything changed. */
  writeDuty(pin: number, value: number): boolean {
    const hasModeChanged = this.gpio.setMode(pin, 'output');
    return this.applyDuty(pin, value) || hasModeChanged;
  }

  /** Sets the port bit and disconnects the timer from the pin. Returns whether anything changed. */
  writeLevel(pin: number, level: PinLevel): boolean {
    const { gpio } = this;
    const hasLevelChanged = gpio.writePortBit(pin, level);
    return (gpio.registers.comparePins !== 0 && this.disconnectPin(pin)) || hasLevelChanged;
  }

  /** Returns whether the pin had PWM. */
  disconnectPin(pin: number): boolean {
    const output = (this.gpio.registers.comparePins >> pin) & 1 ? this.channelsByPin[pin] : undefined;
    if (!output) return false;
    const { controlA, controlB } = output.timer.settings;
    if (!(controlA & output.connectBit)) return false;
    output.timer.writeControl(controlA & ~output.connectBit, controlB);
    return true;
  }

  /** Call before Servo or `tone` takes `timer`. Warns about each pin that loses its PWM. */
  releasePins(timer: HardwareTimer): void {
    for (const channel of CHANNELS) {
      const pin = timer.config.outputPins[channel];
      if (this.disconnectPin(pin)) this.reportConflict(timer, pin);
    }
  }

  private applyDuty(pin: number, value: number): boolean {
    if (value === 0 || value === MAX_PWM_DUTY) return this.writeLevel(pin, value === 0 ? 0 : 1);
    const output = this.channelsByPin[pin];
    if (!output) {
      if (value > 0 && value < MAX_PWM_DUTY) {
        reportWarning(this.context, 'pin-not-pwm', 'pinNotPwm.noTimer', { pins: [pin], params: { value } });
      }
      return this.writeLevel(pin, value < DIGITAL_THRESHOLD_DUTY ? 0 : 1);
    }
    const { timer, channel, connectBit } = output;
    if (timer.counter.mode.kind === 'plain' && timer.flags.routing.libraryFlags === TimerFlag.CompareA) {
      this.reportConflict(timer, pin);
    }
    const hasDutyChanged = timer.writeCompare(channel, value);
    const { controlA, controlB } = timer.settings;
    if (controlA & connectBit) return hasDutyChanged;
    timer.writeControl(controlA | connectBit, controlB);
    return true;
  }

  private reportConflict({ config }: HardwareTimer, pin: number): void {
    reportWarning(this.context, 'pin-not-pwm', `pinNotPwm.${config.index === 1 ? 'servo' : 'tone'}`, { pins: [pin] });
  }
}
