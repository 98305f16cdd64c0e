import {
  checkZipSize,
  ImportError,
  importProject,
  rejectFault,
  unpackProject,
  type Project,
} from '@blinkbench/contracts/archives';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { runTask } from '@blinkbench/engine/grading';
import { translateMessage } from '../messages';
import { translateDiagnostics, type ResultDiagnostic, type RunOutcome } from './result';
import { runCircuit } from './run-circuit';
import { runInferredCircuit } from './run-inferred-circuit';
import { readDiagramFiles, readFileBytes } from './source-files';

export interface RunOptions {
  /** Runs a sketch without a diagram on the circuit that the app would propose. */
  infersCircuit?: boolean;
  /** Applies the repairs that the app would offer for a Wokwi project. */
  appliesRepairs?: boolean;
}

function readProject(path: string): Project {
  if (!/\.zip$/i.test(path)) return { name: path, files: readDiagramFiles(path) };
  const bytes = readFileBytes(path);
  rejectFault({ name: path }, checkZipSize(bytes.length));
  return unpackProject(path, bytes);
}

/** Runs a zipped sketch or Wokwi project, or a `diagram.json` with the sketch beside it. */
export function runProject(path: string, inputText: string, options: RunOptions): RunOutcome {
  try {
    const { circuit, notices, findRepair } = importProject(readProject(path));
    if (!findRepair) return (options.infersCircuit ? runInferredCircuit : runCircuit)(circuit, inputText);
    const repair = runTask(findRepair());
    const repairNotes = (repair?.faults ?? []).map((fault): ResultDiagnostic => ({
      code: 'board-difference',
      severity: 'info',
      message: `${translateMessage(fault)} ${options.appliesRepairs ? 'Repaired for this run.' : 'Use --repair.'}`,
    }));
    const outcome = runCircuit({ ...circuit, ...(options.appliesRepairs && repair?.schematic) }, inputText);
    return { ...outcome, diagnostics: [...outcome.diagnostics, ...translateDiagnostics(notices), ...repairNotes] };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const file = error.fileName === path ? undefined : error.fileName;
    const diagnostic: Diagnostic = { code: 'invalid-circuit', severity: 'error', ...error.reason, file };
    return { status: 'blocked', diagnostics: translateDiagnostics([diagnostic]) };
  }
}
