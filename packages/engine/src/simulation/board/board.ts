import { Machine, type MachineSnapshot } from '../../c';
import { ALL_PINS } from '../core/pins';
import { createRunContext, getSourceLocation, reportWarning, type RunContext } from '../core/run-context';
import type { RunPlan } from '../core/run-plan';
import { type StateSnapshot, StateStore } from '../core/state-store';
import { DeviceMonitor } from '../monitors/device-monitor';
import { LineEndingMonitor } from '../monitors/line-ending-monitor';
import { LoopWatchdog } from '../monitors/loop-watchdog';
import { MissingWaitMonitor } from '../monitors/missing-wait-monitor';
import { PinUsageMonitor } from '../monitors/pin-usage-monitor';
import type { SimulationOptions } from '../types';
import { Adc, CORE_ADC_CONTROL } from './adc';
import { EdgeDetector } from './edge-detector';
import { Eeprom } from './eeprom';
import { Gpio } from './gpio';
import { HardwareSerial } from './hardware-serial';
import { InterruptController } from './interrupt-controller';
import { Vector } from './interrupt-vectors';
import { PinInterrupts } from './pin-interrupts';
import { PowerManager } from './power-manager';
import { PulseRecorder } from './pulse-recorder';
import { PwmOutputs } from './pwm-outputs';
import { ResetLine } from './reset-line';
import type { SerialDevice } from './serial-port';
import { ServoOutputs } from './servo-outputs';
import { SoftwareSerial } from './software-serial';
import { TimerFlag } from './timers/counter';
import { HardwareTimer } from './timers/hardware-timer';
import { InputCapture } from './timers/input-capture';
import { TIMER_CONFIGS } from './timers/timer-configs';
import { ToneGenerator } from './tone-generator';
import { UptimeClock } from './uptime-clock';
import { WatchdogTimer } from './watchdog-timer';
import { WaveformLoopback } from './waveform-loopback';

/** The startup code copies and clears the globals. */
const STARTUP_US = 100;
/** WDRF of MCUSR. */
const WATCHDOG_RESET_FLAG = 0x08;

/** The registers that only hold a value. TEMP buffers the high byte of Timer1's 16-bit registers. */
const STORED_REGISTERS = {
  MCUSR: 0,
  MCUCR: 0,
  GPIOR0: 0,
  GPIOR1: 0,
  GPIOR2: 0,
  DIDR0: 0,
  DIDR1: 0,
  ASSR: 0,
  GTCCR: 0,
  TEMP: 0,
};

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
  readonly interrupts: InterruptController;
  readonly pinInterrupts: PinInterrupts;
  readonly timers: readonly HardwareTimer[];
  readonly inputCapture: InputCapture;
  readonly watchdogTimer: WatchdogTimer;
  readonly power: PowerManager;
  readonly storedRegisters: typeof STORED_REGISTERS;
  readonly serialDevices: SerialDevice[] = [];
  readonly hardwareSerial: HardwareSerial;
  readonly softwareSerial: SoftwareSerial;
  readonly resetLine: ResetLine;
  readonly uptime: UptimeClock;
  readonly eeprom: Eeprom;
  readonly pulseRecorder: PulseRecorder;
  readonly devices: DeviceMonitor;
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
      interruptSource: {
        enterHandler: () => {
          this.uptime.setMasked(true);
          this.missingWait.recordExternalValue();
          return this.interrupts.enterHandler();
        },
        leaveHandler: () => {
          const starvedUs = this.interrupts.leaveHandler();
          if (!this.uptime.setMasked(false)) this.uptime.discardTime(starvedUs);
        },
      },
      onNullCall: () => {
        reportWarning(this.context, 'board-difference', 'boardDifference.nullCall', { severity: 'info' });
        this.restartProgram();
      },
    });
    this.context = createRunContext(plan, this.machine, options);
    this.resetLine = new ResetLine(this.context, () => this.reset(this.machine.timeUs));
    this.volatileStates = new StateStore(this.context.states);

    const context = { ...this.context, states: this.volatileStates };
    this.gpio = new Gpio(context, this.context.states);
    this.loopback = new WaveformLoopback(context, this.gpio);
    this.pinUsage = new PinUsageMonitor(context, this.gpio);
    this.storedRegisters = context.states.register({ ...STORED_REGISTERS });
    this.interrupts = new InterruptController(context, (vector) => {
      const params = { name: `${Object.keys(Vector)[vector]}_vect` };
      reportWarning(context, 'chip-setup', 'chipSetup.missingHandler', { params, location: {} });
      this.restartProgram();
    });
    const edges = new EdgeDetector(context, this.loopback);
    this.pinInterrupts = new PinInterrupts(context, this.interrupts, edges);
    this.timers = TIMER_CONFIGS.map((config) => new HardwareTimer(context, config, this.gpio, this.interrupts, edges));
    this.inputCapture = new InputCapture(this.timers[1], edges);
    this.pwm = new PwmOutputs(context, this.gpio, this.timers);
    this.servos = new ServoOutputs(context, this.gpio, this.pwm, this.timers[1]);
    this.tone = new ToneGenerator(context, this.gpio, this.pwm, this.timers[2]);
    this.adc = new Adc(context, this);
    this.watchdogTimer = new WatchdogTimer(context, this.interrupts, (timeoutMs) => {
      reportWarning(context, 'chip-setup', 'chipSetup.watchdogReset', {
        severity: 'info',
        params: { timeoutMs },
        location: {},
      });
      this.reset(this.machine.timeUs);
      this.storedRegisters.MCUSR = WATCHDOG_RESET_FLAG;
    });
    this.hardwareSerial = new HardwareSerial(context, this.gpio, this.interrupts, this.serialDevices);
    this.power = new PowerManager(context, this);
    this.softwareSerial = new SoftwareSerial(context, this.gpio, this.serialDevices);
    this.uptime = new UptimeClock(context, this.timers[0]);
    this.eeprom = new Eeprom(this.context, options.eepromBytes);
    this.pulseRecorder = new PulseRecorder(context, this.gpio, edges);
    this.devices = new DeviceMonitor(this.context);
    this.lineEnding = new LineEndingMonitor(context, [this.hardwareSerial.receiver, this.softwareSerial.receiver]);
    this.missingWait = new MissingWaitMonitor(context, this.gpio);
    this.watchdog = new LoopWatchdog(context);
    this.powerOnSnapshot = { machine: this.machine.takeSnapshot(), states: this.volatileStates.takeSnapshot() };
    if (!plan.program.hasOwnMain) this.initializeCore();
  }

  /** Does what the core's `init` does, which its `main` calls before `setup`. */
  initializeCore(): void {
    for (const timer of this.timers) timer.applyCoreSettings();
    this.timers[0].setLibraryInterrupt(TimerFlag.Overflow, true);
    this.adc.writeControl(CORE_ADC_CONTROL);
    this.setInterruptsEnabled(true);
  }

  /** Returns whether `millis()` has lost time. */
  setInterruptsEnabled(isEnabled: boolean): boolean {
    this.interrupts.setEnabled(isEnabled);
    return this.uptime.setMasked(!isEnabled);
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
    this.restorePowerOnState(this.machine.timeUs + STARTUP_US);
    this.gpio.writeRegisters(directionBits, portBits);
    this.gpio.drivePins(ALL_PINS);
  }

  private restorePowerOnState(timeUs: number): void {
    this.machine.restoreSnapshot(this.powerOnSnapshot.machine);
    this.machine.timeUs = timeUs;
    this.volatileStates.restoreSnapshot(this.powerOnSnapshot.states);
    if (!this.context.plan.program.hasOwnMain) this.initializeCore();
    this.watchdog.recordWait(timeUs);
  }
}
