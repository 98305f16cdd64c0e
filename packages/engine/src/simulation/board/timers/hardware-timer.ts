import type { Timer } from '../../core/clock';
import type { RunContext } from '../../core/run-context';
import { CYCLES_PER_US } from '../cpu';
import type { EdgeDetector, PinWatcher } from '../edge-detector';
import type { Gpio } from '../gpio';
import type { InterruptController } from '../interrupt-controller';
import { describeSteadyOutput } from './compare-output';
import {
  advanceCounter,
  applyOutputAction,
  type Channel,
  type Counter,
  countTicksUntil,
  createCounter,
  EDGE_FLAG_SHIFT,
  getCompareMask,
  getCompareValue,
  getOutputMode,
  getPeriodTickCount,
  OutputMode,
  setCompareValue,
  setCounterMode,
  TimerFlag,
} from './counter';
import type { TimerConfig } from './timer-configs';
import { type FlagRouting, TimerFlags } from './timer-flags';

/** The CSn bits of TCCRnB. */
const CLOCK_SELECT_BITS = 0x07;
const RISING_EDGE_CLOCK = 7;

/** What can stop a timer's clock, apart from its own registers. */
export const HaltCause = { Sleep: 1, PowerReduction: 2, PrescalerReset: 4 } as const;

/**
 * Timer0, 1 or 2. The count is brought up to date when it is needed, and an event is scheduled only for an enabled
 * interrupt or for an edge of a slow output.
 */
export class HardwareTimer {
  readonly counter: Counter;
  readonly flags: TimerFlags;
  /** `prescaler` is 0 while the timer does not count the processor's clock. */
  readonly settings: Readonly<{ controlA: number; controlB: number; prescaler: number; haltCauses: number }>;
  /** Called after each change of the mode, the clock, the count or the enabled interrupts. */
  onChange?: () => void;
  private readonly state;
  private readonly eventTimer: Timer;
  private readonly clockWatcher: PinWatcher;

  constructor(
    private readonly context: RunContext,
    readonly config: TimerConfig,
    private readonly gpio: Gpio,
    interrupts: InterruptController,
    edges: EdgeDetector,
  ) {
    const { states, clock } = context;
    this.counter = states.register(createCounter(config.modes[0], config.maxCount));
    this.flags = new TimerFlags(context, config, interrupts);
    this.settings = this.state = states.register({
      controlA: 0,
      controlB: 0,
      prescaler: 0,
      haltCauses: 0,
      prescalerResetCycle: 0,
      /** The cycle of the last tick that `counter` includes. */
      tickCycle: 0,
      /** The edge flags of the outputs whose pins follow each edge. */
      edgeFlags: 0,
    });
    this.eventTimer = clock.createTimer(states, (dueUs) => {
      this.synchronize(this.state.edgeFlags ? dueUs : undefined);
      this.publishTicks();
    });
    this.clockWatcher = edges.createWatcher((changedPins, levels) => {
      const isRisingEdgeClock = (this.state.controlB & CLOCK_SELECT_BITS) === RISING_EDGE_CLOCK;
      if (((changedPins & levels) !== 0) !== isRisingEdgeClock) return;
      this.countTicks(1);
      this.publishTicks();
    });
    for (const { flag, vector } of config.interrupts) {
      interrupts.setAcknowledger(vector, () => {
        this.synchronize();
        this.flags.acknowledgeFlag(flag);
        this.publishTicks();
      });
    }
  }

  /** Brings the count and the flags up to the present. */
  refresh(): void {
    if (this.synchronize()) this.publishTicks();
  }

  /** Infinity while the timer does not count the processor's clock, as are the following two. */
  getPeriodUs(): number {
    return (getPeriodTickCount(this.counter) * this.state.prescaler) / CYCLES_PER_US || Infinity;
  }

  /** Returns the time of the `tickCount`th tick after the last refresh. */
  getTickTimeUs(tickCount: number): number {
    const { tickCycle, prescaler } = this.state;
    return prescaler === 0 ? Infinity : (tickCycle + tickCount * prescaler) / CYCLES_PER_US;
  }

  /** Returns when one of `flags` is first raised after the last refresh. */
  findFlagTimeUs(flags: number): number {
    return flags === 0 ? Infinity : this.getTickTimeUs(countTicksUntil(this.counter, flags));
  }

  /** Writes TCCRnA and TCCRnB. `libraryTop` is the count at which a library's handler clears the counter. */
  writeControl(controlA: number, controlB: number, libraryTop?: number): void {
    this.synchronize();
    this.state.controlA = controlA;
    this.state.controlB = controlB;
    const { modes } = this.config;
    const mode = modes[((controlA & 3) | ((controlB >> 1) & 0x0c)) % modes.length];
    setCounterMode(this.counter, libraryTop === undefined ? mode : { kind: mode.kind, top: libraryTop }, controlA >> 4);
    this.selectClock();
  }

  /** Does what the core's `init` does. The first tick raises no flag, as the reference cases record. */
  applyCoreSettings(): void {
    this.writeControl(...this.config.coreControl);
    this.counter.count ||= 1;
    this.state.tickCycle += this.state.prescaler;
  }

  /** Returns whether OCRnx changed. While nothing depends on the count, only the waveform is updated. */
  writeCompare(channel: Channel, value: number): boolean {
    const { counter } = this;
    if ((value & getCompareMask(counter)) === getCompareValue(counter, channel)) return false;
    const { kind, top } = counter.mode;
    const isSteady = kind !== 'plain' && top !== 'compareA' && !this.state.edgeFlags && !this.flags.getAwaitedFlags();
    if (!isSteady) this.synchronize();
    setCompareValue(counter, channel, value);
    if (isSteady) this.driveOutput(channel, false);
    else this.publishSettings();
    return true;
  }

  writeCounter(field: 'count' | 'capture', value: number): void {
    this.synchronize();
    this.counter[field] = value;
    this.publishSettings();
  }

  routeFlags(routing: Partial<FlagRouting>): void {
    this.synchronize();
    this.flags.setRouting(routing);
    this.publishSettings();
  }

  hasLibraryInterrupt(): boolean {
    const { enabledFlags, libraryFlags } = this.flags.routing;
    return (enabledFlags & libraryFlags) !== 0;
  }

  /** Enables or disables an interrupt whose handler belongs to a library. */
  setLibraryInterrupt(flag: number, isEnabled: boolean): void {
    if (isEnabled === this.hasLibraryInterrupt()) return;
    const { enabledFlags } = this.flags.routing;
    this.routeFlags({ libraryFlags: flag, enabledFlags: isEnabled ? enabledFlags | flag : enabledFlags & ~flag });
  }

  clearFlags(flags: number): void {
    this.synchronize();
    this.flags.clearFlags(flags);
    this.publishTicks();
  }

  /** The FOCnx strobe, which has no effect in a PWM mode. */
  forceCompare(channel: Channel): void {
    this.synchronize();
    if (this.counter.mode.kind === 'plain') applyOutputAction(this.counter, channel, false);
    this.publishTicks();
  }

  /** Copies the count at `timeUs` to ICRn, unless that register is TOP. */
  captureCount(timeUs: number): void {
    if (this.counter.mode.top === 'capture') return;
    this.synchronize(timeUs);
    this.counter.capture = this.counter.count;
    this.flags.raiseFlags(TimerFlag.Capture);
    this.publishTicks();
  }

  setHalted(cause: number, isHalted: boolean): void {
    if (isHalted === ((this.state.haltCauses & cause) !== 0)) return;
    this.synchronize();
    this.state.haltCauses ^= cause;
    this.selectClock();
  }

  resetPrescaler(): void {
    this.synchronize();
    this.state.prescalerResetCycle = this.context.clock.timeUs * CYCLES_PER_US;
    this.selectClock();
  }

  private selectClock(): void {
    const { state } = this;
    const { prescalers, clockPin = 0 } = this.config;
    const clockSelect = state.haltCauses ? 0 : state.controlB & CLOCK_SELECT_BITS;
    const cycle = this.context.clock.timeUs * CYCLES_PER_US;
    state.prescaler = prescalers[clockSelect] ?? 0;
    state.tickCycle = cycle - ((cycle - state.prescalerResetCycle) % (state.prescaler || 1));
    this.clockWatcher.setPins(clockSelect < prescalers.length ? 0 : 1 << clockPin);
    this.publishSettings();
  }

  /** Returns whether a tick has passed. */
  private synchronize(timeUs = this.context.machine.clock.getTimeUs()): boolean {
    const { state } = this;
    const tickCount = state.prescaler && Math.floor((timeUs * CYCLES_PER_US - state.tickCycle) / state.prescaler);
    if (tickCount <= 0) return false;
    state.tickCycle += tickCount * state.prescaler;
    this.countTicks(tickCount);
    return true;
  }

  private countTicks(tickCount: number): void {
    const { counter, flags } = this;
    const countedFlags = flags.getCountedFlags();
    for (let remainingCount = tickCount; remainingCount > 0;) {
      remainingCount = advanceCounter(counter, remainingCount, countedFlags);
      if (counter.raisedFlags) flags.raiseFlags(counter.raisedFlags);
    }
  }

  private publishTicks(): void {
    if (this.state.edgeFlags) this.driveOutputs(true);
    this.scheduleEvent();
  }

  private publishSettings(): void {
    this.driveOutputs(false);
    this.scheduleEvent();
    this.onChange?.();
  }

  private scheduleEvent(): void {
    this.flags.updateRequests();
    this.eventTimer.schedule(this.findFlagTimeUs(this.flags.getAwaitedFlags() | this.state.edgeFlags));
  }

  private driveOutputs(hasCounted: boolean): void {
    this.state.edgeFlags = 0;
    this.driveOutput(TimerFlag.CompareA, hasCounted);
    this.driveOutput(TimerFlag.CompareB, hasCounted);
  }

  private driveOutput(channel: Channel, hasCounted: boolean): void {
    const { counter, state, gpio } = this;
    const pin = this.config.outputPins[channel];
    const outputMode = getOutputMode(counter, channel);
    if (outputMode === OutputMode.Off) return gpio.setCompareOutput(pin, null);
    // A handler may place each toggle itself, and a timer that is half set up must not sound a tone.
    const followsToggles =
      outputMode === OutputMode.Toggle &&
      (this.flags.routing.enabledFlags & channel || !(hasCounted || gpio.registers.waveforms[pin]));
    const output = followsToggles ? null : describeSteadyOutput(counter, channel, state.prescaler);
    if (output === null) state.edgeFlags |= channel << EDGE_FLAG_SHIFT;
    gpio.setCompareOutput(pin, output ?? (counter.outputLevels & channel ? 1 : 0));
  }
}
