import { compileHosted, HostedRun } from '@blinkbench/engine/c';
import { createTraceRecorder } from '@blinkbench/engine/simulation';
import { expect } from 'vitest';
import { startProgram } from '../../../packages/engine/src/simulation/testing/run-sketch';
import { buildFirmware } from './avr-gcc';
import { runFirmware } from './emulated-uno';
import { runWithGcc } from './gcc';

/** `TOOLCHAIN_SEED=N npm run test:toolchain` tries other random cases. */
export const SEED = Number(process.env.TOOLCHAIN_SEED ?? 1);
export const FAST_BAUD_RATE = 2_000_000;

/** C leaves signed overflow undefined; the engine wraps around, as gcc does with this flag. */
const WRAPPING_FLAGS = ['-fwrapv'];
const EMULATED_DURATION_MS = 400;
const SIMULATED_DURATION_MS = 60_000;

/** Prefixes each line of `output` with the source that printed it, so that a difference names its cause. */
function labelLines(output: string, labels: readonly string[]): string[] {
  return output.split('\n').map((line, index) => `${labels[index] ?? ''} => ${line}`);
}

export function runSketchOnEngine(source: string): string {
  const { trace, observer } = createTraceRecorder();
  const simulation = startProgram({ blocks: null, generatedC: '', source }, { observer });
  simulation.advanceTo(SIMULATED_DURATION_MS);
  expect(simulation.getFrame().diagnostics.filter(({ severity }) => severity === 'error')).toEqual([]);
  return trace.serial.map(([, text]) => text).join('');
}

export async function runSketchOnUno(source: string, compilerFlags: readonly string[] = []): Promise<string> {
  return runFirmware(await buildFirmware(source, compilerFlags), { durationMs: EMULATED_DURATION_MS }).serial ?? '';
}

/** Each of `statements` prints one line. */
export async function expectSameAsAvrGcc(declarations: string, statements: readonly string[]): Promise<void> {
  const source = `${declarations}\nvoid setup() {\nSerial.begin(${FAST_BAUD_RATE});\n${statements.join('\n')}\n}\nvoid loop() {}`;
  const expected = await runSketchOnUno(source, WRAPPING_FLAGS);
  expect(labelLines(runSketchOnEngine(source), statements)).toEqual(labelLines(expected, statements));
}

/** Each of `statements` prints one line. */
export async function expectSameAsGcc(declarations: string, statements: readonly string[]): Promise<void> {
  const source = `#include <stdio.h>\n${declarations}\nint main(void) {\n${statements.join('\n')}\n}`;
  const { serial: expected } = await runWithGcc(source, '', WRAPPING_FLAGS);
  const { program, diagnostics } = compileHosted(source);
  expect(diagnostics.filter(({ severity }) => severity === 'error')).toEqual([]);
  const run = new HostedRun(program, '');
  run.resume(Infinity);
  expect(run.diagnostics).toEqual([]);
  expect(labelLines(run.output, statements)).toEqual(labelLines(expected, statements));
}
