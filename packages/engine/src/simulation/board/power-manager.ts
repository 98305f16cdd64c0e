import type { Timer } from '../core/clock';
import { reportWarning, type RunContext } from '../core/run-context';
import type { Board } from './board';
import { HaltCause } from './timers/hardware-timer';

/** The values of the SM bits of SMCR. */
export const SleepMode = { IDLE: 0, ADC: 1, PWR_DOWN: 2, PWR_SAVE: 3, STANDBY: 6, EXT_STANDBY: 7 } as const;

const SE = 0x01;
// The bits of PRR.
const PRADC = 0x01;
const TIMER_POWER_BITS = [0x20, 0x08, 0x40];

type PoweredUnits = Pick<Board, 'timers' | 'interrupts' | 'adc' | 'hardwareSerial'>;

/** The sleep modes and the power reduction register. */
export class PowerManager {
  /** SMCR and PRR. */
  readonly registers: { sleepControl: number; readonly powerReduction: number };
  private readonly state;
  /** A unit may be in the middle of an update when it requests an interrupt, so waking is an event of its own. */
  private readonly wakeTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly units: PoweredUnits,
  ) {
    const { states, clock } = context;
    this.registers = this.state = states.register({ sleepControl: 0, powerReduction: 0, isSleeping: false });
    this.wakeTimer = clock.createTimer(states, () => {
      this.state.isSleeping = false;
      for (const timer of units.timers) timer.setHalted(HaltCause.Sleep, false);
    });
    const scheduleWake = (): void => {
      if (this.state.isSleeping) this.wakeTimer.schedule(clock.timeUs);
    };
    units.interrupts.onRequest = scheduleWake;
    units.hardwareSerial.onByteBuffered = () => {
      if (this.getSleepMode() === SleepMode.IDLE) scheduleWake();
      else if (this.state.isSleeping) {
        reportWarning(context, 'chip-setup', 'chipSetup.sleepingReceiver', { severity: 'info' });
      }
    };
  }

  get isSleeping(): boolean {
    return this.state.isSleeping;
  }

  writePowerReduction(value: number): void {
    const { timers, adc } = this.units;
    this.state.powerReduction = value;
    timers.forEach((timer, index) =>
      timer.setHalted(HaltCause.PowerReduction, (value & TIMER_POWER_BITS[index]) !== 0),
    );
    adc.setPowered((value & PRADC) === 0);
  }

  /** The `sleep` instruction. */
  enterSleep(): void {
    const { timers, interrupts, adc, hardwareSerial } = this.units;
    if (!(this.state.sleepControl & SE) || interrupts.status.requestedVectors || interrupts.hasJustReleasedHandler()) {
      return;
    }
    const mode = this.getSleepMode();
    this.state.isSleeping = true;
    // The interrupts of `Serial`, `millis`, `tone` and Servo have no events, but they too end a sleep.
    let wakeUs = hardwareSerial.findFrameEndUs();
    if (mode !== SleepMode.IDLE) {
      if (wakeUs < Infinity) {
        reportWarning(this.context, 'chip-setup', 'chipSetup.sleepingTransmitter', { severity: 'info' });
      }
      wakeUs = Infinity;
    }
    for (const timer of timers) {
      // Timer2 keeps its clock in the modes with an odd number.
      timer.setHalted(HaltCause.Sleep, mode !== SleepMode.IDLE && !(timer.config.index === 2 && mode & 1));
      timer.refresh();
      const { enabledFlags, libraryFlags } = timer.flags.routing;
      wakeUs = Math.min(wakeUs, timer.findFlagTimeUs(enabledFlags & libraryFlags));
    }
    if (mode === SleepMode.ADC) adc.startConversion();
    if (!this.wakeTimer.isScheduled()) this.wakeTimer.schedule(wakeUs);
  }

  private getSleepMode(): number {
    return (this.state.sleepControl >> 1) & 7;
  }
}
