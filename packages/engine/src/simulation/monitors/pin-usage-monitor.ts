import { createUnpoweredDiagnostic, findComponent } from '../../circuit';
import type { DiagnosticCode } from '../../diagnostics';
import type { Gpio } from '../board/gpio';
import { US_PER_MS, type Timer } from '../core/clock';
import type { SourceLocation } from '../core/diagnostic-log';
import { BUILT_IN_LED_PIN, createPinMask, hasPin, listPins, PIN_COUNT, type PinMask } from '../core/pins';
import { getSourceLocation, reportWarning, type RunContext, type WarningDetails } from '../core/run-context';
import { findLoad } from './pin-loads';

export type ReadKind = 'digital' | 'analog';

/** Sketches set up their pins in any order, so a suspicious use is judged only after this long. */
const GRACE_PERIOD_US = 100 * US_PER_MS;

/** Compares how the program uses its pins with how they are wired. */
export class PinUsageMonitor {
  private readonly state;
  private readonly checkTimer: Timer;
  private readonly loadPins: PinMask;
  private readonly unwiredPins: PinMask;

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
  ) {
    const { states, clock, plan } = context;
    this.loadPins = createPinMask(plan.pinWirings.filter(findLoad).map(({ pinNumber }) => pinNumber));
    this.unwiredPins = createPinMask(
      plan.pinWirings.filter(({ isWired }) => !isWired).map(({ pinNumber }) => pinNumber),
    );
    this.state = states.register({
      /** Pins that have ever been outputs. */
      outputPins: 0,
      writtenPins: 0,
      /** Pins that were written HIGH or given a waveform. */
      activatedPins: 0,
      readPins: 0,
      interruptPins: 0,
      reportedFloatingPins: 0,
      /** By pin, where it was first activated, or else first written, or given an interrupt. */
      locations: new Array<SourceLocation>(PIN_COUNT).fill({}),
    });
    this.checkTimer = clock.createTimer(states, () => this.checkUsage());
  }

  get usedPins(): PinMask {
    const { state, gpio } = this;
    return state.writtenPins | state.readPins | gpio.registers.directionBits | gpio.registers.portBits;
  }

  recordModeChange(): void {
    const newOutputPins = this.gpio.registers.directionBits & ~this.state.outputPins;
    this.state.outputPins |= newOutputPins;
    if (newOutputPins & this.state.writtenPins) this.scheduleCheck();
  }

  recordWrite(pin: number, isActive: boolean): void {
    const { state } = this;
    const bit = 1 << pin;
    if ((isActive ? state.activatedPins : state.writtenPins) & bit) return;
    state.writtenPins |= bit;
    if (isActive) state.activatedPins |= bit;
    state.locations[pin] = getSourceLocation(this.context);
    this.scheduleCheck();
  }

  /** A register write covers every pin of its port, so it says nothing about which of them the program means. */
  recordPortWrite(portPins: PinMask): void {
    this.state.writtenPins |= portPins & this.gpio.registers.directionBits;
    this.recordModeChange();
  }

  recordRead(pin: number, kind: ReadKind, isFloating: boolean): void {
    this.state.readPins |= 1 << pin;
    if (isFloating) this.reportFloatingPin(pin, kind);
  }

  recordInterrupt(pin: number): void {
    this.state.readPins |= 1 << pin;
    this.state.interruptPins |= 1 << pin;
    this.state.locations[pin] = getSourceLocation(this.context);
    this.scheduleCheck();
  }

  /** `randomSeed(analogRead(A0))` reads a floating pin on purpose. */
  recordRandomSeed(): void {
    this.retractWarnings('floating-input', 0, this.unwiredPins);
    this.state.reportedFloatingPins &= ~this.unwiredPins;
  }

  private scheduleCheck(): void {
    this.checkTimer.schedule(this.context.clock.timeUs + GRACE_PERIOD_US);
  }

  private reportFloatingPin(pin: number, kind: ReadKind, location?: SourceLocation): void {
    if (hasPin(this.state.reportedFloatingPins, pin)) return;
    this.state.reportedFloatingPins |= 1 << pin;
    const { plan, diagnostics } = this.context;
    const { connections, isWired } = plan.pinWirings[pin];
    const sensorId = connections.find(({ pinName }) => pinName === 'out' || pinName === 'echo')?.componentId;
    const sensor = sensorId === undefined ? undefined : findComponent(plan.schematic, sensorId);
    if (sensor) diagnostics.report(createUnpoweredDiagnostic(sensor));
    const cause = sensor ? 'unpowered' : isWired ? kind : 'unwired';
    reportWarning(this.context, 'floating-input', `floatingInput.${cause}`, { pins: [pin], location });
  }

  private checkUsage(): void {
    const { state } = this;
    state.outputPins |= this.gpio.registers.directionBits;
    this.checkModes();
    this.checkConnections();
    for (const pin of listPins(state.interruptPins)) {
      const voltage = this.context.electrical.solver.readPinVoltage(pin);
      if (Number.isNaN(voltage)) this.reportFloatingPin(pin, 'digital', state.locations[pin]);
    }
  }

  private checkModes(): void {
    const { state } = this;
    this.retractWarnings('pin-not-output', 0, state.outputPins);
    for (const pin of listPins(state.activatedPins & this.loadPins & ~state.outputPins)) {
      reportWarning(this.context, 'pin-not-output', 'pinNotOutput', this.describeLoad(pin, pin));
    }
  }

  private checkConnections(): void {
    const { state } = this;
    const handledPins = state.writtenPins | state.readPins;
    this.retractWarnings('pin-not-connected', 1, handledPins);
    const idleLoadPins = listPins(this.loadPins & ~handledPins);
    for (const pin of listPins(state.activatedPins & this.unwiredPins & ~(state.readPins & ~state.outputPins))) {
      // Pin 13 has the built-in LED, so driving it is a mistake only if the program cannot mean to drive the load later.
      const loadPin = idleLoadPins.find((candidate) => pin !== BUILT_IN_LED_PIN || !this.isNamedInSource(candidate));
      if (loadPin === undefined) continue;
      reportWarning(this.context, 'pin-not-connected', 'pinNotConnected', this.describeLoad(pin, loadPin));
    }
  }

  /** Retracts the warnings with `code` whose pin at `pinIndex` is in `pinMask`. */
  private retractWarnings(code: DiagnosticCode, pinIndex: number, pinMask: PinMask): void {
    const { diagnostics, plan } = this.context;
    const pinIds = listPins(pinMask).map((pin) => plan.pinWirings[pin].pinId);
    diagnostics.retract((warning) => warning.code === code && pinIds.includes(warning.pinIds?.[pinIndex] ?? ''));
  }

  private isNamedInSource(pin: number): boolean {
    const { source, pinWirings } = this.context.plan;
    return hasPin(this.state.outputPins, pin) || new RegExp(`\\b(${pin}|${pinWirings[pin].pinName})\\b`).test(source);
  }

  private describeLoad(writtenPin: number, loadPin: number): WarningDetails {
    const wiring = this.context.plan.pinWirings[loadPin];
    const { componentId, partType } = findLoad(wiring) ?? wiring.connections[0];
    return {
      pins: [...new Set([writtenPin, loadPin])],
      componentIds: [componentId],
      params: { partType, wiredPin: wiring.pinName },
      location: this.state.locations[writtenPin],
    };
  }
}
