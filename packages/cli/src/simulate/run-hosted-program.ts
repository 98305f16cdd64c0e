import { compileHosted, HostedRun, type SourceFile } from '@blinkbench/engine/c';
import { parseInputFile } from './input-file';
import { measureDuration, translateDiagnostics, type RunOutcome } from './result';

const SLICE_STATEMENT_COUNT = 1_000_000;

function runToEnd(run: HostedRun): 'completed' | 'stopped' {
  for (;;) {
    const status = run.resume(SLICE_STATEMENT_COUNT);
    if (status !== 'running') return status;
  }
}

/** Runs a `main` program. The `serial` events of its input file are its standard input. */
export function runHostedProgram(source: string, files: readonly SourceFile[], inputText: string): RunOutcome {
  const [{ program, diagnostics }, compileMs] = measureDuration(() => compileHosted(source, files));
  if (!program) return { status: 'blocked', diagnostics: translateDiagnostics(diagnostics), compileMs };
  const inputResult = parseInputFile(inputText, { components: [], wires: [] });
  if ('refusal' in inputResult) return inputResult.refusal;

  const standardInput = inputResult.input.events
    .sort((left, right) => left.atMs - right.atMs)
    .map((event) => ('serial' in event ? event.serial : ''))
    .join('');
  const run = new HostedRun(program, standardInput);
  const [status, wallMs] = measureDuration(() => runToEnd(run));
  return {
    status,
    diagnostics: translateDiagnostics([...run.diagnostics, ...diagnostics, ...run.warnings]),
    serial: run.output,
    exitCode: run.exitCode ?? undefined,
    wallMs,
    compileMs,
  };
}
