import { checkPinUsage, createUnpoweredDiagnostic, listUsedPins } from '../../circuit';
import type { Diagnostic } from '../../diagnostics';
import type { Gpio } from '../board/gpio';
import { US_PER_MS, type Timer } from '../core/clock';
import type { SourceLocation } from '../core/diagnostic-log';
import { createPinMask, hasPin, listPins, PIN_COUNT, type PinMask } from '../core/pins';
import { getSourceLocation, reportWarning, type RunContext } from '../core/run-context';
import type { LocatedPinUse } from '../types';

export type ReadKind = 'digital' | 'analog';

/** Sketches set up their pins in any order, so a suspicious use is evaluated only after this long. */
const GRACE_PERIOD_US = 100 * US_PER_MS;

function getFindingKey({ messageKey, pinIds }: Diagnostic): string {
  return `${messageKey} ${pinIds?.join()}`;
}

/** Compares how the program uses its pins with how they are wired. */
export class PinUsageMonitor {
  private readonly state;
  private readonly checkTimer: Timer;
  private sourceWords?: Set<string>;

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
  ) {
    const { states, clock, plan } = context;
    this.state = states.register({
      /** Pins that have ever been outputs. */
      outputPins: 0,
      writtenPins: 0,
      /** Pins that were written HIGH or given a waveform. */
      activatedPins: 0,
      readPins: 0,
      interruptPins: 0,
      reportedFloatingPins: 0,
      findingKeys: new Array<string>(),
      /** By pin, where it was first activated, or else first written or read, or given an interrupt. */
      locations: new Array<SourceLocation>(PIN_COUNT).fill({}),
    });
    this.checkTimer = clock.createTimer(states, () => this.checkUsage());
    if (plan.pinWirings.some(({ isWired }) => isWired)) this.scheduleCheck();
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

  /** A register write covers every pin of its port, so it does not identify the pins that the program uses. */
  recordPortWrite(portPins: PinMask): void {
    this.state.writtenPins |= portPins & this.gpio.registers.directionBits;
    this.recordModeChange();
  }

  recordRead(pin: number, kind: ReadKind, isFloating: boolean): void {
    if (!(this.state.readPins & (1 << pin))) this.recordFirstRead(pin);
    if (isFloating) this.reportFloatingPin(pin, kind);
  }

  recordInterrupt(pin: number): void {
    this.state.interruptPins |= 1 << pin;
    this.recordFirstRead(pin);
  }

  /** `randomSeed(analogRead(A0))` reads a floating pin on purpose. */
  recordRandomSeed(): void {
    const { state, context } = this;
    const wirings = context.plan.pinWirings.filter(
      ({ isWired, pinNumber }) => !isWired && hasPin(state.reportedFloatingPins, pinNumber),
    );
    const seedPins = createPinMask(wirings.map(({ pinNumber }) => pinNumber));
    context.diagnostics.retract(
      ({ code, pinIds }) => code === 'floating-input' && wirings.some(({ pinId }) => pinId === pinIds?.[0]),
    );
    state.reportedFloatingPins &= ~seedPins;
    state.readPins &= ~seedPins;
  }

  /** By pin number. */
  listPinUses(): LocatedPinUse[] {
    const { state } = this;
    const { source, program, pinWirings } = this.context.plan;
    const { directionBits, portBits } = this.gpio.registers;
    const sourceWords = (this.sourceWords ??= new Set(
      [{ text: source }, ...program.files].flatMap(({ text }) => text.match(/\w+/g) ?? []),
    ));
    return pinWirings.map(({ pinNumber: pin, pinName }) => ({
      ...state.locations[pin],
      isOutput: hasPin(state.outputPins | directionBits, pin),
      isWritten: hasPin(state.writtenPins, pin),
      isActivated: hasPin(state.activatedPins, pin),
      isRead: hasPin(state.readPins, pin),
      hasPullUp: hasPin(portBits & ~directionBits, pin),
      isNamed: sourceWords.has(pinName) || sourceWords.has(String(pin)),
    }));
  }

  private recordFirstRead(pin: number): void {
    this.state.readPins |= 1 << pin;
    if (!hasPin(this.state.writtenPins, pin)) this.state.locations[pin] = getSourceLocation(this.context);
    this.scheduleCheck();
  }

  private scheduleCheck(): void {
    this.checkTimer.schedule(this.context.clock.timeUs + GRACE_PERIOD_US);
  }

  private reportFloatingPin(pin: number, kind: ReadKind, location?: SourceLocation): void {
    if (hasPin(this.state.reportedFloatingPins, pin)) return;
    this.state.reportedFloatingPins |= 1 << pin;
    const { plan, diagnostics, electrical } = this.context;
    const { network } = electrical.solver;
    const { node, pinId } = network.ioPins[pin];
    const isExplained = diagnostics.diagnostics.some(
      ({ code, pinIds }) => code === 'library-mismatch' && pinIds?.includes(pinId),
    );
    if (isExplained) return;
    const sensor = node.branches.find(({ element, toNode }) => element.kind === 'output' && toNode === node)?.component;
    const isUnpowered = sensor !== undefined && !electrical.solver.isPartPowered(sensor.id);
    if (isUnpowered) diagnostics.report(createUnpoweredDiagnostic(network, sensor));
    const cause = isUnpowered ? 'unpowered' : plan.pinWirings[pin].isWired ? kind : 'unwired';
    reportWarning(this.context, 'floating-input', `floatingInput.${cause}`, { pins: [pin], location });
  }

  /** Reports what the use of the pins so far shows, and retracts what it has disproved. */
  private checkUsage(): void {
    const { state } = this;
    const { plan, diagnostics, electrical } = this.context;
    const { network } = electrical.solver;
    const isWiringValid = plan.diagnostics.every(({ severity, pinIds }) => severity === 'info' || !pinIds);
    // A part on other pins than its library object names explains every pin that seems unwired or idle.
    const hasMismatch = diagnostics.diagnostics.some(
      ({ code, severity }) => code === 'library-mismatch' && severity !== 'info',
    );
    const findings = hasMismatch
      ? []
      : checkPinUsage(network, listUsedPins(network, this.listPinUses()), isWiringValid);
    const findingKeys = findings.map(getFindingKey);
    const disprovedKeys = state.findingKeys.filter((key) => !findingKeys.includes(key));
    state.findingKeys = findingKeys;
    diagnostics.retract((diagnostic) => disprovedKeys.includes(getFindingKey(diagnostic)));
    for (const finding of findings) {
      const pin = plan.pinWirings.findIndex(({ pinId }) => pinId === finding.pinIds?.[0]);
      diagnostics.report({ ...finding, ...state.locations[pin] });
    }
    for (const pin of listPins(state.interruptPins)) {
      if (Number.isNaN(electrical.solver.readPinVoltage(pin))) {
        this.reportFloatingPin(pin, 'digital', state.locations[pin]);
      }
    }
  }
}
