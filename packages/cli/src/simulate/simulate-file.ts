import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseCircuitFile } from '@blinkbench/contracts/records';
import type { Schematic } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { createResult, translateDiagnostics, type RunOutcome, type SimulationResult } from './result';
import { runCircuit } from './run-circuit';
import { runHostedProgram } from './run-hosted-program';
import { runInferredCircuit } from './run-inferred-circuit';
import { runProject, type RunOptions } from './run-project';
import { FileOpenError, readSourceFiles, readTextFile } from './source-files';

export const FILE_SUFFIX_PATTERN = /\.(circuit\.json|ino|c|zip)$|(?<=diagram( ?\(\d+\))?)\.json$/i;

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

function runFile(file: string, suffix: string, inputText: string, options: RunOptions): RunOutcome {
  if (suffix === '.circuit.json') return runCircuitFile(file, inputText);
  if (suffix === '.zip' || suffix === '.json') return runProject(file, inputText, options);
  return runSourceFile(file, inputText, suffix === '.ino', options.infersCircuit ?? false);
}

/** Runs `file` with the optional `NAME.input.json` beside it. Throws `FileOpenError` if either cannot be opened. */
export function simulateFile(file: string, options: RunOptions = {}): SimulationResult {
  const suffix = FILE_SUFFIX_PATTERN.exec(file)?.[0].toLowerCase();
  if (!suffix) {
    throw new FileOpenError(`Cannot open ${file}: its name must end in .circuit.json, .ino, .c, .zip or diagram.json`);
  }
  const inputPaths = [file.replace(FILE_SUFFIX_PATTERN, '.input.json')];
  if (suffix === '.zip') inputPaths.push(join(dirname(file), 'diagram.input.json'));
  const inputPath = inputPaths.find((path) => existsSync(path));
  return createResult(file, runFile(file, suffix, inputPath ? readTextFile(inputPath) : '{}', options));
}
