import { Machine, type MachineSnapshot } from '../../c';
import { ALL_PINS } from '../core/pins';
import { createRunContext, getSourceLocation, reportWarning, type RunContext } from '../core/run-context';
import type { RunPlan } from '../core/run-plan';
import { type StateSnapshot, StateStore } from '../core/state-store';
import { LineEndingMonitor } from '../monitors/line-ending-monitor';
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
import { UptimeClock } from './uptime-clock';
import { WaveformLoopback } from './waveform-loopback';

/** The startup code copies and clears the globals. */
const STARTUP_US = 100;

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
  readonly uptime: UptimeClock;
  readonly lineEnding: LineEndingMonitor;
  readonly pinUsage: PinUsageMonitor;
  readonly missingWait: MissingWaitMonitor;
  readonly watchdog: LoopWatchdog;
  /** The state that a reset clears. */
  private readonly volatileStates: StateStore;
  private readonly powerOnSnapshot: { machine: MachineSnapshot; states: StateSnapshot };

  constructor(plan: RunPlan, options: SimulationOptions) {
    this.machine = new Machine<Board>(plan.program, this, {
      onWarning: (warning) => this.context.diagnostics.report({ ...warning, ...getSourceLocation(this.context) }),
      onHandlerChange: (isActive) => this.uptime.setMasked(isActive),
      onNullCall: () => this.restartProgram(),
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
    this.uptime = new UptimeClock(context, this.resetLine);
    this.lineEnding = new LineEndingMonitor(context, [this.hardwareSerial.receiver, this.softwareSerial.receiver]);
    this.pinUsage = new PinUsageMonitor(context, this.gpio);
    this.missingWait = new MissingWaitMonitor(context, this.gpio);
    this.watchdog = new LoopWatchdog(context, this.interrupts);
    this.powerOnSnapshot = { machine: this.machine.takeSnapshot(), states: this.volatileStates.takeSnapshot() };
  }

  /** Releases every pin and restarts the program, with the clock at `timeUs`. */
  reset(timeUs: number): void {
    this.restorePowerOnState(timeUs);
    this.gpio.drivePins(ALL_PINS);
  }

  /** Records that the program read a clock, an input or a serial port. */
  recordPoll(): void {
    this.watchdog.recordPoll();
    this.missingWait.recordExternalValue();
  }

  /** A jump to address 0 runs the startup code again. It is no hardware reset, so the pins keep their modes and levels. */
  private restartProgram(): void {
    const { directionBits, portBits } = this.gpio.registers;
    reportWarning(this.context, 'board-difference', 'boardDifference.nullCall', { severity: 'info' });
    this.restorePowerOnState(this.machine.timeUs + STARTUP_US);
    this.gpio.writeRegisters(directionBits, portBits);
    this.gpio.drivePins(ALL_PINS);
  }

  private restorePowerOnState(timeUs: number): void {
    this.machine.restoreSnapshot(this.powerOnSnapshot.machine);
    this.machine.timeUs = timeUs;
    this.volatileStates.restoreSnapshot(this.powerOnSnapshot.states);
    this.resetLine.bootTimeUs = timeUs;
    this.watchdog.recordWait(timeUs);
  }
}
