import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { PinLevel, Timeline } from '@blinkbench/engine/simulation';
import { translateMessage } from '../messages';

export interface ResultDiagnostic extends Pick<Diagnostic, 'code' | 'severity' | 'file' | 'line' | 'column'> {
  message: string;
}

/** One line of `--json` output. docs/command-line.md describes the fields. */
export interface SimulationResult {
  file: string;
  status: 'completed' | 'blocked' | 'stopped';
  diagnostics: ResultDiagnostic[];
  serial: string;
  exitCode?: number;
  pinChanges: Record<string, Timeline<PinLevel>>;
  finalPwmDuty: Record<string, number>;
  finalToneHz: Record<string, number>;
  voltages: Record<string, number | null>;
  currentsMa: Record<string, number>;
  servoAngles: Record<string, number>;
  /** By component id, then by output name. */
  parts: Record<string, Record<string, unknown>>;
  inferredParts?: { id: string; type: string; pins: string[]; isGuess: boolean }[];
  /** By output name, for a circuit with a scene. */
  scene?: Record<string, unknown>;
  simulatedMs: number;
  wallMs: number;
  compileMs: number;
}

export type RunOutcome = Pick<SimulationResult, 'status' | 'diagnostics'> & Partial<SimulationResult>;

export function createResult(file: string, { status, diagnostics, ...measurements }: RunOutcome): SimulationResult {
  return {
    file,
    status,
    diagnostics,
    serial: '',
    pinChanges: {},
    finalPwmDuty: {},
    finalToneHz: {},
    voltages: {},
    currentsMa: {},
    servoAngles: {},
    parts: {},
    simulatedMs: 0,
    wallMs: 0,
    compileMs: 0,
    ...measurements,
  };
}

export function translateDiagnostics(diagnostics: readonly Diagnostic[]): ResultDiagnostic[] {
  return diagnostics.map((diagnostic) => {
    const { code, severity, file, line, column } = diagnostic;
    return { code, severity, message: translateMessage(diagnostic), file, line, column };
  });
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

export function measureDuration<Value>(operation: () => Value): [value: Value, durationMs: number] {
  const startMs = performance.now();
  return [operation(), roundToDecimals(performance.now() - startMs, 3)];
}
