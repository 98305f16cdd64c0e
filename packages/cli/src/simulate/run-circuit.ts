import {
  createPinId,
  getPartDefinition,
  readStateValue,
  type PartState,
  type PartType,
  type Schematic,
} from '@blinkbench/engine/circuit';
import type { GradedCircuit } from '@blinkbench/engine/grading';
import { getSceneModel, type SceneState } from '@blinkbench/engine/scenes';
import {
  createTraceRecorder,
  MAX_PWM_DUTY,
  prepareSimulation,
  type Simulation,
  type Trace,
} from '@blinkbench/engine/simulation';
import { parseInputFile } from './input-file';
import {
  measureDuration,
  roundToDecimals,
  translateDiagnostics,
  type ResultDiagnostic,
  type RunOutcome,
  type SimulationResult,
} from './result';

/** Bounds the memory of the report: pin changes, PWM changes and printed pieces of text together. */
const MAX_TRACE_ENTRY_COUNT = 5_000_000;
const TRACE_CHECK_INTERVAL_MS = 1000;

const TRACE_LIMIT_DIAGNOSTIC: ResultDiagnostic = {
  code: 'runtime-error',
  severity: 'error',
  message: `The run passed the limit of ${MAX_TRACE_ENTRY_COUNT} pin changes and prints. Use a shorter durationMs.`,
};

function countTraceEntries({ serial, pinLevels, pinWaveforms }: Trace): number {
  return [serial, ...pinLevels.values(), ...pinWaveforms.values()].reduce((count, { length }) => count + length, 0);
}

/** Returns false if the run had to end because its trace passed the limit. */
function advanceWithinLimit(simulation: Simulation, trace: Trace, durationMs: number): boolean {
  for (let targetMs = 0; targetMs < durationMs;) {
    if (countTraceEntries(trace) > MAX_TRACE_ENTRY_COUNT) return false;
    targetMs = Math.min(durationMs, targetMs + TRACE_CHECK_INTERVAL_MS);
    if (simulation.advanceTo(targetMs) === 'stopped') break;
  }
  return true;
}

type PinSummary = Pick<SimulationResult, 'pinChanges' | 'finalPwmDuty' | 'finalToneHz'>;

function summarizePins({ pinLevels, pinWaveforms }: Trace): PinSummary {
  const summary: PinSummary = { pinChanges: {}, finalPwmDuty: {}, finalToneHz: {} };
  for (const [pinName, log] of pinLevels) {
    if (pinWaveforms.has(pinName)) continue;
    summary.pinChanges[pinName] = log.listChanges().map(([atMs, level]) => [roundToDecimals(atMs, 3), level]);
  }
  for (const [pinName, changes] of pinWaveforms) {
    const finalWaveform = changes.at(-1)?.[1];
    if (finalWaveform?.kind === 'tone') summary.finalToneHz[pinName] = Math.round(finalWaveform.frequencyHz);
    if (!changes.some(([, waveform]) => waveform?.kind === 'pwm')) continue;
    const finalLevel = pinLevels.get(pinName)?.listChanges().at(-1)?.[1] ?? 0;
    summary.finalPwmDuty[pinName] =
      finalWaveform?.kind === 'pwm' ? Math.round(finalWaveform.duty) : finalLevel * MAX_PWM_DUTY;
  }
  return summary;
}

type PartSummary = Pick<SimulationResult, 'voltages' | 'currentsMa' | 'servoAngles' | 'parts'>;

function roundOutput(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(roundOutput);
  return typeof value === 'number' ? roundToDecimals(value, 4) : value;
}

function listOutputs(state: PartState): [name: string, value: unknown][] {
  return Object.entries(getPartDefinition(state.type).outputs)
    .filter(([, { isDetail }]) => !isDetail)
    .map(([name]) => [name, roundOutput(readStateValue(state, name))]);
}

/** Whether the part is one resistance or one diode between two legs. */
function hasSingleCurrent(type: PartType): boolean {
  const { pins, elements } = getPartDefinition(type);
  return Object.keys(pins).length === 2 && ['resistor', 'led', 'diode'].includes(elements[0].kind);
}

function summarizeParts(simulation: Simulation, { components }: Schematic): PartSummary {
  const summary: PartSummary = { voltages: {}, currentsMa: {}, servoAngles: {}, parts: {} };
  const { parts } = simulation.getFrame();
  for (const { id, type } of components) {
    for (const pinName of Object.keys(getPartDefinition(type).pins)) {
      const pinId = createPinId(id, pinName);
      const { voltage } = simulation.probe({ kind: 'pin', pinId });
      if (voltage !== null || type !== 'breadboard') summary.voltages[pinId] = voltage && roundToDecimals(voltage, 4);
    }
    const state = parts[id];
    if (state?.type === 'servo') summary.servoAngles[id] = state.angleDegrees;
    const outputs = state ? listOutputs(state) : [];
    if (outputs.length > 0) summary.parts[id] = Object.fromEntries(outputs);
    if (!hasSingleCurrent(type)) continue;
    const { currentMa } =
      state && 'currentMa' in state ? state : simulation.probe({ kind: 'component', componentId: id });
    summary.currentsMa[id] = roundToDecimals(currentMa ?? 0, 4);
  }
  return summary;
}

function summarizeScene(state: SceneState): Record<string, unknown> {
  return Object.fromEntries(
    Object.keys(getSceneModel(state.type).outputs).map((name) => [name, roundOutput(Reflect.get(state, name))]),
  );
}

export function runCircuit(circuit: GradedCircuit, inputText: string): RunOutcome {
  const [prepared, compileMs] = measureDuration(() => prepareSimulation(circuit));
  if (prepared.status === 'blocked') {
    return { status: 'blocked', diagnostics: translateDiagnostics(prepared.diagnostics), compileMs };
  }
  const inputResult = parseInputFile(inputText, circuit);
  if ('refusal' in inputResult) return inputResult.refusal;

  const { durationMs, events } = inputResult.input;
  const { trace, observer } = createTraceRecorder();
  const [{ simulation, isWithinLimit }, wallMs] = measureDuration(() => {
    const simulation = prepared.start({
      events,
      scene: circuit.scene,
      observer: { ...observer, onPartState: undefined, onSceneState: undefined },
    });
    return { simulation, isWithinLimit: advanceWithinLimit(simulation, trace, durationMs) };
  });
  const { isStopped, diagnostics, timeMs, scene } = simulation.getFrame();
  return {
    status: isStopped || !isWithinLimit ? 'stopped' : 'completed',
    diagnostics: [...translateDiagnostics(diagnostics), ...(isWithinLimit ? [] : [TRACE_LIMIT_DIAGNOSTIC])],
    serial: trace.serial.map(([, text]) => text).join(''),
    ...summarizePins(trace),
    ...summarizeParts(simulation, circuit),
    ...(scene && { scene: summarizeScene(scene) }),
    simulatedMs: roundToDecimals(Math.min(timeMs, durationMs), 3),
    wallMs,
    compileMs,
  };
}
