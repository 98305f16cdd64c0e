import { Machine, type MachineSnapshot } from '../../c';
import { PIN_COUNT } from '../core/pins';
import { createRunContext, getSourceLocation, type RunContext } from '../core/run-context';
import type { RunPlan } from '../core/run-plan';
import { type StateSnapshot, StateStore } from '../core/state-store';
import { LoopWatchdog } from '../monitors/loop-watchdog';
import { MissingWaitMonitor } from '../monitors/missing-wait-monitor';
import { PinUsageMonitor } from '../monitors/pin-usage-monitor';
import type { SimulationOptions } from '../types';
import { Adc } from './adc';
import { ExternalInterrupt, INTERRUPT_PINS } from './external-interrupt';
import { Gpio } from './gpio';
import { HardwareSerial } from './hardware-serial';
import { PwmOutputs } from './pwm-outputs';
import { ResetLine } from './reset-line';
import type { SerialDevice } from './serial-port';
import { ServoOutputs } from './servo-outputs';
import { SoftwareSerial } from './software-serial';
import { ToneGenerator } from './tone-generator';
import { WaveformLoopback } from './waveform-loopback';

/** The Uno: the virtual machine and the units around it. It is the context of every Arduino library function. */
export class Board {
  readonly machine: Machine<Board>;
  readonly context: RunContext;
  readonly gpio: Gpio;
  readonly loopback: WaveformLoopback;
  readonly pwm: PwmOutputs;
  readonly tone: ToneGenerator;
  readonly servos: ServoOutputs;
  readonly adc: Adc;
  readonly interrupts: readonly ExternalInterrupt[];
  readonly statusRegister: { areInterruptsEnabled: boolean };
  readonly serialDevices: SerialDevice[] = [];
  readonly hardwareSerial: HardwareSerial;
  readonly softwareSerial: SoftwareSerial;
  readonly resetLine: ResetLine;
  readonly pinUsage: PinUsageMonitor;
  readonly missingWait: MissingWaitMonitor;
  readonly watchdog: LoopWatchdog;
  /** The state that a reset clears. */
  private readonly volatileStates: StateStore;
  private readonly powerOnSnapshot: { machine: MachineSnapshot; states: StateSnapshot };

  constructor(plan: RunPlan, options: SimulationOptions) {
    this.machine = new Machine<Board>(plan.program, this, {
      onWarning: (warning) => this.context.diagnostics.report({ ...warning, ...getSourceLocation(this.context) }),
    });
    this.context = createRunContext(plan, this.machine, options);
    this.resetLine = new ResetLine(this.context, () => this.reset(this.machine.timeUs));
    this.volatileStates = new StateStore(this.context.states);

    const context = { ...this.context, states: this.volatileStates };
    this.gpio = new Gpio(context, this.context.states);
    this.loopback = new WaveformLoopback(context, this.gpio);
    this.pwm = new PwmOutputs(context, this.gpio);
    this.tone = new ToneGenerator(context, this.gpio, this.pwm);
    this.servos = new ServoOutputs(context, this.gpio, this.pwm);
    this.adc = new Adc(context);
    this.interrupts = INTERRUPT_PINS.map((pin) => new ExternalInterrupt(context, this.loopback, pin));
    this.statusRegister = context.states.register({ areInterruptsEnabled: true });
    this.hardwareSerial = new HardwareSerial(context, this.gpio, this.serialDevices);
    this.softwareSerial = new SoftwareSerial(context, this.gpio, this.serialDevices);
    this.pinUsage = new PinUsageMonitor(context, this.gpio);
    this.missingWait = new MissingWaitMonitor(context, this.gpio);
    this.watchdog = new LoopWatchdog(context, this.interrupts);
    this.powerOnSnapshot = { machine: this.machine.takeSnapshot(), states: this.volatileStates.takeSnapshot() };
  }

  /** Releases every pin and restarts the program, with the clock at `timeUs`. */
  reset(timeUs: number): void {
    this.machine.restoreSnapshot(this.powerOnSnapshot.machine);
    this.machine.timeUs = timeUs;
    this.volatileStates.restoreSnapshot(this.powerOnSnapshot.states);
    this.resetLine.bootTimeUs = timeUs;
    this.watchdog.recordWait(timeUs);
    this.gpio.drivePins((1 << PIN_COUNT) - 1);
  }

  /** Records that the program read a clock, an input or a serial port. */
  recordPoll(): void {
    this.watchdog.recordPoll();
    this.missingWait.recordExternalValue();
  }
}
