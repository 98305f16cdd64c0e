import { generateSketch, parseBlockNotation } from '@blinkbench/engine/blocks';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  blockProgramArbitrary,
  terminatingProgramArbitrary,
} from '../../packages/engine/src/blocks/testing/arbitraries';
import { createProgramsWithVariables, listCoreNames } from '../../packages/engine/src/blocks/testing/core-names';
import { checkSketchSyntax, listCoreIdentifiers } from './support/avr-gcc';
import { FAST_BAUD_RATE, runSketchOnEngine, runSketchOnUno, SEED } from './support/compare-output';

const PROGRAMS_PER_BUILD = 8;
const SEPARATOR = '<end of program>';

/** Joins sketches that do all their work in `setup` into one, since a build takes seconds. */
function combineSketches(sources: readonly string[]): string {
  return [
    // Keeps each sketch's own `Serial.begin` from slowing the port down.
    '#define begin(baudRate) available()',
    ...sources.map((source, index) => `namespace program${index} {\n${source}\n}`),
    '#undef begin',
    `void setup() {\nSerial.begin(${FAST_BAUD_RATE});`,
    ...sources.map((_, index) => `program${index}::setup(); Serial.print("${SEPARATOR}");`),
    '}\nvoid loop() {}',
  ].join('\n');
}

describe('the C generated from random block programs', () => {
  it('compiles with avr-gcc', async () => {
    const programs = fc.sample(blockProgramArbitrary, { seed: SEED, numRuns: 100 });
    expect(await checkSketchSyntax(programs.map((program) => generateSketch(program).source))).toBe('');
  });

  it('compiles with avr-gcc with a variable named after any identifier of the core', async () => {
    const identifiers = await listCoreIdentifiers();
    expect(identifiers).toEqual(expect.arrayContaining(['SP', 'u8', 'fdevopen']));
    const programs = createProgramsWithVariables([...identifiers, ...listCoreNames()]);
    expect(await checkSketchSyntax(programs.map((program) => generateSketch(program).source))).toBe('');
  });

  const batchArbitrary = fc.array(terminatingProgramArbitrary, {
    minLength: PROGRAMS_PER_BUILD,
    maxLength: PROGRAMS_PER_BUILD,
  });

  it.for(fc.sample(batchArbitrary, { seed: SEED, numRuns: 5 }))(
    'prints the same on an Uno in batch %#',
    async (programs) => {
      const sources = programs.map((program) => generateSketch(program).source);
      const expectedOutputs = (await runSketchOnUno(combineSketches(sources))).split(SEPARATOR);
      sources.forEach((source, index) => expect(runSketchOnEngine(source), source).toBe(expectedOutputs[index]));
    },
  );
});

it('counts by decimals, draws between reversed bounds and compares numeric text as on an Uno', async () => {
  const { source } = generateSketch(
    parseBlockNotation(`setup:
  set tenth = 0.1
  count x from 0 to 1 by 0.1:
    print(x == 0.9 or x == 1)
  count x from 1 to 0 by tenth:
    print(x)
  set high = 6
  repeat 5:
    print(random(high, 1))
  set ten = "10"
  set word = "nan"
  set empty = ""
  print(ten > "9" and word > ten and empty < ten and word == word)`),
  );
  const [expected] = (await runSketchOnUno(combineSketches([source]))).split(SEPARATOR);
  expect(expected).toMatch(/^(0\s+){9}1\s+1\s+1\.00.*0\.00.*1\s+$/s);
  expect(runSketchOnEngine(source)).toBe(expected);
});
