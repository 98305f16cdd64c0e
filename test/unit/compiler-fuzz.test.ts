import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { translateMessage } from '@blinkbench/cli/messages';
import { compileHosted, HostedRun } from '@blinkbench/engine/c';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { prepareSimulation } from '@blinkbench/engine/simulation';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../../packages/engine/src/circuit/testing';

const CASES_DIRECTORY = join(import.meta.dirname, '../fixtures/cases');
/** `FUZZ_SEED=N FUZZ_RUN_COUNT=M` searches further. */
const FUZZ_OPTIONS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 600) };

const FRAGMENTS = [
  ...'()[]{};,.*&=<>?:#"\'\\\n“—ñ\0',
  ...'## :: -> ... /* // ++ 0 -1 1.5 0x 65536 4294967296 "s" [] () {} this sizeof new delete operator'.split(' '),
  ...'void char long float auto const static typedef struct class enum virtual if else case return goto'.split(' '),
  ...['\n#define ', '\n#if ', '\n#else\n', '\n#endif\n', '\n#include '],
];

const mutationArbitrary = fc.record({
  kind: fc.constantFrom('delete', 'insert', 'replace', 'copy', 'rename', 'rename', 'rename', 'truncate'),
  targetSeed: fc.noBias(fc.nat()),
  sourceSeed: fc.noBias(fc.nat()),
  length: fc.integer({ min: 1, max: 4 }),
  fragment: fc.constantFrom(...FRAGMENTS),
});

/** Renaming keeps the syntax valid more often than not, so it reaches the checker and the machine. */
function applyMutation(source: string, { kind, targetSeed, sourceSeed, length, fragment }) {
  const tokens = [...source.matchAll(kind === 'rename' ? /\w+/g : /\w+|\S/g)];
  if (tokens.length === 0) return source;
  const getRange = (seed: number, tokenCount: number) => {
    const range = tokens.slice(seed % tokens.length).slice(0, tokenCount);
    return [range[0].index, range.at(-1).index + range.at(-1)[0].length];
  };
  const [start, end] = getRange(targetSeed, kind === 'delete' ? length : 1);
  const copiedText = source.slice(...getRange(sourceSeed, kind === 'copy' ? length : 1));
  const remainders = {
    delete: source.slice(end),
    insert: `${fragment} ${source.slice(start)}`,
    replace: fragment + source.slice(end),
    copy: `${copiedText} ${source.slice(start)}`,
    rename: copiedText + source.slice(end),
    truncate: '',
  };
  return source.slice(0, start) + remainders[kind];
}

function runSketch(source: string): Diagnostic[] {
  const prepared = prepareSimulation({ ...buildSchematic(), program: { blocks: null, generatedC: '', source } });
  if (prepared.status === 'blocked') return prepared.diagnostics;
  const simulation = prepared.start();
  simulation.advanceTo(5);
  return simulation.getFrame().diagnostics;
}

function runHostedProgram(source: string): Diagnostic[] {
  const { program, diagnostics } = compileHosted(source);
  if (!program) return diagnostics;
  const run = new HostedRun(program, '3 4 five\n');
  run.resume(5000);
  return [...diagnostics, ...run.diagnostics];
}

describe('mutated source', () => {
  it.each([
    ['sketches', '.ino', runSketch],
    ['programs', '.c', runHostedProgram],
  ])('from the %s always runs or gets a diagnostic with a message', (directoryName, extension, runSource) => {
    const sources = readdirSync(join(CASES_DIRECTORY, directoryName))
      .filter((fileName) => fileName.endsWith(extension))
      .map((fileName) => readFileSync(join(CASES_DIRECTORY, directoryName, fileName), 'utf8'));
    const mutatedSource = fc
      .tuple(fc.noBias(fc.constantFrom(...sources)), fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }))
      .map(([source, mutations]) => mutations.reduce(applyMutation, source));

    const property = fc.property(mutatedSource, (source) => {
      for (const { messageKey, params, line = 1 } of runSource(source)) {
        const message = translateMessage({ messageKey, params });
        expect(messageKey).not.toContain(message);
        expect(message).not.toMatch(/{{\w+}}|undefined/);
        expect(line).toBeGreaterThanOrEqual(1);
        expect(line).toBeLessThanOrEqual(source.split('\n').length);
      }
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});
