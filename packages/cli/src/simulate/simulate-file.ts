import { existsSync, readFileSync } from 'node:fs';
import { parseCircuitFile, parseSketchFile } from '@blinkbench/contracts/records';
import type { Schematic } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { createResult, translateDiagnostics, type RunOutcome, type SimulationResult } from './result';
import { runCircuit } from './run-circuit';
import { runHostedProgram } from './run-hosted-program';

export const FILE_SUFFIX_PATTERN = /\.(circuit\.json|ino|c)$/i;

const BARE_UNO: Schematic = { components: [{ id: 'uno', type: 'uno', x: 0, y: 0, props: {} }], wires: [] };

function rejectFile(diagnostic: Diagnostic): RunOutcome {
  return { status: 'blocked', diagnostics: translateDiagnostics([diagnostic]) };
}

const RUNNERS_BY_SUFFIX: Record<string, (text: string, inputText: string) => RunOutcome> = {
  '.circuit.json'(text, inputText) {
    const result = parseCircuitFile(text);
    return 'diagnostic' in result ? rejectFile(result.diagnostic) : runCircuit(result.circuit, inputText);
  },
  '.ino'(text, inputText) {
    const result = parseSketchFile(text);
    if ('diagnostic' in result) return rejectFile(result.diagnostic);
    return runCircuit({ ...BARE_UNO, program: { blocks: null, generatedC: '', source: result.source } }, inputText);
  },
  '.c'(text, inputText) {
    const result = parseSketchFile(text);
    return 'diagnostic' in result ? rejectFile(result.diagnostic) : runHostedProgram(result.source, inputText);
  },
};

/** The file is missing, unreadable or of a kind that cannot be simulated. */
export class FileOpenError extends Error {}

function readTextFile(path: string): string {
  try {
    // Unlike readFileSync's own decoding, TextDecoder drops a byte order mark.
    return new TextDecoder().decode(readFileSync(path));
  } catch (error) {
    throw new FileOpenError(`Cannot open ${path}: ${error instanceof Error ? error.message : error}`, { cause: error });
  }
}

/** Runs `file` with the optional `NAME.input.json` beside it. Throws `FileOpenError` if either cannot be opened. */
export function simulateFile(file: string): SimulationResult {
  const suffix = FILE_SUFFIX_PATTERN.exec(file)?.[0].toLowerCase();
  if (!suffix) throw new FileOpenError(`Cannot open ${file}: its name must end in .circuit.json, .ino or .c`);
  const inputPath = file.replace(FILE_SUFFIX_PATTERN, '.input.json');
  const inputText = existsSync(inputPath) ? readTextFile(inputPath) : '{}';
  return createResult(file, RUNNERS_BY_SUFFIX[suffix](readTextFile(file), inputText));
}
