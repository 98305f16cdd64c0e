import { createHash } from 'node:crypto';
import { listWiringFaults } from '@blinkbench/engine/circuit';
import { expect, it } from 'vitest';
import { createFaultEvaluator, MIN_LOCATED_RATIO, summarizeVerdicts } from './evaluate-fault';
import { listSubjects } from './subjects';

const SEED = 1;
const SUBJECT_COUNT = 16;
const FAULTS_PER_SUBJECT = 8;

/** Ranks by a hash of each key, so that new content changes only its own part of the sample. */
function sampleItems<Item>(items: Item[], count: number, getKey: (item: Item) => unknown): Item[] {
  const getRank = (item: Item) =>
    createHash('sha256')
      .update(JSON.stringify([SEED, getKey(item)]))
      .digest()
      .readUInt32BE();
  return [...items].sort((first, second) => getRank(first) - getRank(second)).slice(0, count);
}

it('locates injected faults, reports no correct part as reversed, and completes only fixes that restore the behaviour', () => {
  const verdicts = sampleItems(listSubjects(), SUBJECT_COUNT, ({ name }) => name).flatMap((subject) =>
    sampleItems(listWiringFaults(subject.circuit), FAULTS_PER_SUBJECT, ({ location }) => location).map(
      createFaultEvaluator(subject),
    ),
  );
  const { locatedRatio, misses, falseReversals, wrongFixes } = summarizeVerdicts(verdicts);
  expect({ falseReversals, wrongFixes }).toEqual({ falseReversals: [], wrongFixes: [] });
  expect(locatedRatio, misses.join('\n')).toBeGreaterThanOrEqual(MIN_LOCATED_RATIO);
});
