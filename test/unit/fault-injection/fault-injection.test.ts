import { listWiringFaults } from '@blinkbench/engine/circuit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFaultJudge, type Verdict } from './judge-fault';
import { listSubjectFactories } from './subjects';

/** `npm run test:faults` injects every fault into every circuit. */
const IS_EXHAUSTIVE = process.env.MODE === 'exhaustive';
const SAMPLED_SUBJECT_COUNT = 6;
const SAMPLED_FAULT_COUNT = 8;
const MIN_LOCATED_RATIO = 0.97;
const EXHAUSTIVE_TIMEOUT_MS = 3_600_000;

function sampleItems<Item>(items: Item[], count: number, seed: number): Item[] {
  if (IS_EXHAUSTIVE || items.length <= count) return items;
  return fc.sample(fc.subarray(items, { minLength: count, maxLength: count }), { seed, numRuns: 1, unbiased: true })[0];
}

it.each(Object.entries(listSubjectFactories()))(
  'locates the faults injected into the %s, blames no correct part, and completes only fixes that restore the behaviour',
  (groupName, factories) => {
    const verdicts = sampleItems(factories, SAMPLED_SUBJECT_COUNT, 1).flatMap((createSubject, index) => {
      const subject = createSubject();
      return sampleItems(listWiringFaults(subject.circuit), SAMPLED_FAULT_COUNT, index).map(createFaultJudge(subject));
    });
    const listDescriptions = (predicate: (verdict: Verdict) => boolean) =>
      verdicts.filter(predicate).map(({ description }) => description);
    const effectiveCount = listDescriptions((verdict) => verdict.changesBehavior).length;
    const fixedCount = listDescriptions((verdict) => verdict.changesBehavior && verdict.hasCompleteFix).length;
    const misses = listDescriptions((verdict) => verdict.changesBehavior && !verdict.isLocated);
    if (IS_EXHAUSTIVE) {
      const counts = {
        circuitCount: factories.length,
        faultCount: verdicts.length,
        effectiveCount,
        missCount: misses.length,
        fixedCount,
      };
      process.stdout.write(`${[...misses, `${groupName}: ${JSON.stringify(counts)}`].join('\n')}\n`);
    }
    expect.soft(listDescriptions((verdict) => verdict.blamesCorrectPart)).toEqual([]);
    expect.soft(listDescriptions((verdict) => verdict.hasWrongCompleteFix)).toEqual([]);
    expect(1 - misses.length / effectiveCount, misses.join('\n')).toBeGreaterThanOrEqual(MIN_LOCATED_RATIO);
  },
  IS_EXHAUSTIVE ? EXHAUSTIVE_TIMEOUT_MS : undefined,
);
