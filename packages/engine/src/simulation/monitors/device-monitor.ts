import type { PartType } from '../../circuit';
import type { Diagnostic } from '../../diagnostics';
import type { SourceLocation } from '../core/diagnostic-log';
import { hasPin, PIN_COUNT, type PinMask } from '../core/pins';
import { getSourceLocation, type RunContext } from '../core/run-context';
import { checkDeviceUses } from './device-checks';

/** A part as a library object expects it. */
export interface DeviceUse {
  partTypes: readonly PartType[];
  /** A part that looks alike, but needs another library. */
  similarPartType?: PartType;
  /** The number of the board pin, by the name of the part's pin. */
  pins: Readonly<Partial<Record<string, number>>>;
  /** The part works only with these. */
  props?: Readonly<Record<string, string | number>>;
  /** These fit the code best, but others work too. */
  likelyProps?: Readonly<Record<string, string | number>>;
  /** For a wiring other than `pins`, returns the cause to report, or null if it works too. */
  classifyWiring?(wiredPins: DeviceUse['pins']): string | null;
  location?: SourceLocation;
}

/** Bounds the work for a program that tries one pin or address after another. */
const MAX_USE_COUNT = 32;

function getDeviceKey({ partTypes, pins, props }: DeviceUse): string {
  return JSON.stringify([partTypes, pins, props]);
}

/** Compares the parts that the program's library objects expect with those in the circuit. */
export class DeviceMonitor {
  private readonly state: { uses: readonly DeviceUse[]; findings: readonly Diagnostic[]; shiftDataPins: PinMask };

  constructor(private readonly context: RunContext) {
    this.state = context.states.register({ uses: [], findings: [], shiftDataPins: 0 });
  }

  get uses(): readonly DeviceUse[] {
    return this.state.uses;
  }

  /** `shiftOut` names no part, so it represents a shift register only if its pins lead to nothing else. */
  recordShiftOut(data: number, clock: number): void {
    if (hasPin(this.state.shiftDataPins, data)) return;
    this.state.shiftDataPins |= 1 << data;
    const connections = [data, clock].flatMap((pin) => this.context.plan.pinWirings.at(pin)?.connections ?? []);
    if (connections.length === 0 || connections.some(({ partType }) => partType !== 'shiftRegister')) return;
    this.recordUse({ partTypes: ['shiftRegister'], pins: { data, clock } });
  }

  /** A pin number that the board lacks represents a signal that the code does not use. */
  recordUse(declaredUse: DeviceUse): void {
    const { state, context } = this;
    const pins = Object.fromEntries(Object.entries(declaredUse.pins).filter(([, pin = PIN_COUNT]) => pin < PIN_COUNT));
    const use = { ...declaredUse, pins, location: getSourceLocation(context) };
    const knownUse = state.uses.find((other) => getDeviceKey(other) === getDeviceKey(use));
    if (knownUse) {
      if (JSON.stringify(knownUse.likelyProps) === JSON.stringify(use.likelyProps)) return;
      state.uses = state.uses.map((other) => (other === knownUse ? { ...other, likelyProps: use.likelyProps } : other));
    } else {
      if (state.uses.length >= MAX_USE_COUNT) return;
      state.uses = [...state.uses, use];
    }
    context.diagnostics.retract((diagnostic) => state.findings.includes(diagnostic));
    state.findings = checkDeviceUses(context.plan, state.uses);
    for (const finding of state.findings) context.diagnostics.report(finding);
  }
}
