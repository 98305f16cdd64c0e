import { decodeLine, type Machine } from '../../c';
import { findComponent, findPartInput, normalizeInputValue, type PartInputs } from '../../circuit';
import type { Diagnostic, DiagnosticCode, MessageParams } from '../../diagnostics';
import type { SimulationEvent, SimulationObserver, SimulationOptions } from '../types';
import { Buses } from './buses';
import { Clock } from './clock';
import { DiagnosticLog, type SourceLocation } from './diagnostic-log';
import { ElectricalModel } from './electrical-model';
import type { RunPlan } from './run-plan';
import { SerialLog } from './serial-log';
import { StateStore } from './state-store';

type Processor = Pick<Machine<unknown>, 'clock' | 'timeUs' | 'line' | 'stepLine' | 'shortenRun' | 'scheduleInterrupt'>;

/** The services that the board's units and the peripherals share during one run. */
export interface RunContext {
  plan: RunPlan;
  machine: Processor;
  states: StateStore;
  clock: Clock;
  electrical: ElectricalModel;
  buses: Buses;
  diagnostics: DiagnosticLog;
  serialLog: SerialLog;
  bluetoothLog: SerialLog;
  observer: SimulationObserver;
  localTimeMs: number;
}

const DEFAULT_LOCAL_TIME_MS = Date.UTC(2026, 0, 1, 12);

function getInitialInputs({ schematic }: RunPlan, events: readonly SimulationEvent[]): Record<string, PartInputs> {
  const inputs = new Map<string, PartInputs>();
  const storedEvents = schematic.components.flatMap(({ id: componentId, inputs: values = {} }) =>
    Object.entries(values).map(([input, value = NaN]) => ({ atMs: 0, componentId, input, value })),
  );
  for (const event of [...storedEvents, ...events]) {
    if (event.atMs > 0 || !('componentId' in event)) continue;
    const component = findComponent(schematic, event.componentId);
    const input = component && findPartInput(component.type, event.input);
    if (!input || !('defaultValue' in input)) continue;
    const value = normalizeInputValue(input, event.value) ?? input.defaultValue;
    inputs.set(component.id, { ...inputs.get(component.id), [input.name]: value });
  }
  return Object.fromEntries(inputs);
}

/** Returns `line` with, for a block program, its block. */
export function locateLine(plan: RunPlan, line: number): SourceLocation {
  if (line === 0) return {};
  const blockId = plan.generatedSketch?.sourceMap.blockIdByLine[line];
  return blockId ? { line, blockId } : decodeLine(plan.program.files, line);
}

/** Locates the statement in progress. Generated helper code counts as the block that called it. */
export function getSourceLocation({ machine, plan }: Pick<RunContext, 'machine' | 'plan'>): SourceLocation {
  const location = locateLine(plan, machine.line);
  return plan.generatedSketch && !location.blockId ? locateLine(plan, machine.stepLine) : location;
}

/** A part between two pins overloads both, and the circuit's checks have explained it once. */
function isKnownOverload({ diagnostics }: RunPlan, { code, componentIds = [] }: Diagnostic): boolean {
  return (
    code === 'pin-overcurrent' &&
    diagnostics.some((known) => known.code === code && componentIds.includes(known.componentIds?.[0] ?? ''))
  );
}

export function createRunContext(plan: RunPlan, machine: Processor, options: SimulationOptions): RunContext {
  const { events = [], localTimeMs = DEFAULT_LOCAL_TIME_MS } = options;
  const observer = { ...options.observer };
  const states = new StateStore();
  const clock = new Clock(machine);
  const diagnostics = new DiagnosticLog(states, machine, plan.diagnostics);
  const electrical = new ElectricalModel(
    { states, clock },
    plan.schematic,
    getInitialInputs(plan, events),
    (fault, isCausedByProgram) => {
      if (isKnownOverload(plan, fault)) return;
      diagnostics.report(isCausedByProgram ? { ...fault, ...getSourceLocation({ machine, plan }) } : fault);
    },
  );
  const serialLog = new SerialLog(states, clock, () => observer.onSerialText);
  const bluetoothLog = new SerialLog(states, clock, () => observer.onBluetoothText);
  const buses = new Buses(electrical.solver);
  return {
    plan,
    machine,
    states,
    clock,
    electrical,
    buses,
    diagnostics,
    serialLog,
    bluetoothLog,
    observer,
    localTimeMs,
  };
}

export interface WarningDetails extends Pick<Partial<Diagnostic>, 'severity' | 'componentIds'> {
  /** Pin numbers. The first is the pin at fault, and its name is the `pin` parameter. */
  pins?: readonly number[];
  params?: MessageParams;
  /** Defaults to the statement in progress. */
  location?: SourceLocation;
}

/** Reports a diagnostic whose body is `messageName` in the `simulation` namespace. */
export function reportWarning(
  context: RunContext,
  code: DiagnosticCode,
  messageName: string,
  { pins, params, location = getSourceLocation(context), ...overrides }: WarningDetails = {},
): void {
  const diagnostic: Diagnostic = { code, severity: 'warning', messageKey: `simulation:${messageName}`, params };
  if (pins?.length) {
    const { pinWirings } = context.plan;
    diagnostic.pinIds = pins.map((pin) => pinWirings[pin].pinId);
    diagnostic.params = { pin: pinWirings[pins[0]].pinName, ...params };
  }
  context.diagnostics.report(Object.assign(diagnostic, location, overrides));
}
