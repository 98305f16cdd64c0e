import { existsSync } from 'node:fs';
import { parseCircuitFile } from '@blinkbench/contracts/records';
import type { Schematic } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { createResult, translateDiagnostics, type RunOutcome, type SimulationResult } from './result';
import { runCircuit } from './run-circuit';
import { runHostedProgram } from './run-hosted-program';
import { runInferredCircuit } from './run-inferred-circuit';
import { FileOpenError, readSourceFiles, readTextFile } from './source-files';

export const FILE_SUFFIX_PATTERN = /\.(circuit\.json|ino|c)$/i;

const BARE_UNO: Schematic = { components: [{ id: 'uno', type: 'uno', x: 0, y: 0, props: {} }], wires: [] };

function rejectFile(diagnostic: Diagnostic): RunOutcome {
  return { status: 'blocked', diagnostics: translateDiagnostics([diagnostic]) };
}

function runCircuitFile(file: string, inputText: string): RunOutcome {
  const result = parseCircuitFile(readTextFile(file));
  return 'diagnostic' in result ? rejectFile(result.diagnostic) : runCircuit(result.circuit, inputText);
}

function runSourceFile(file: string, inputText: string, isSketch: boolean, infersCircuit: boolean): RunOutcome {
  const result = readSourceFiles(file);
  if ('diagnostic' in result) return rejectFile(result.diagnostic);
  if (!isSketch) return runHostedProgram(result.source, result.files, inputText);
  const runSketch = infersCircuit ? runInferredCircuit : runCircuit;
  return runSketch({ ...BARE_UNO, program: { blocks: null, generatedC: '', ...result } }, inputText);
}

/** Runs `file` with the optional `NAME.input.json` beside it. Throws `FileOpenError` if either cannot be opened. */
export function simulateFile(file: string, { infersCircuit = false } = {}): SimulationResult {
  const suffix = FILE_SUFFIX_PATTERN.exec(file)?.[0].toLowerCase();
  if (!suffix) throw new FileOpenError(`Cannot open ${file}: its name must end in .circuit.json, .ino or .c`);
  const inputPath = file.replace(FILE_SUFFIX_PATTERN, '.input.json');
  const inputText = existsSync(inputPath) ? readTextFile(inputPath) : '{}';
  return createResult(
    file,
    suffix === '.circuit.json'
      ? runCircuitFile(file, inputText)
      : runSourceFile(file, inputText, suffix === '.ino', infersCircuit),
  );
}
