import { isDeepStrictEqual } from 'node:util';
import { isCircuitStep, type ContentSet } from '@blinkbench/contracts/content';
import type { BehaviorTest } from '@blinkbench/engine/grading';

function listBehaviorTests({ lessons, challenges }: ContentSet): BehaviorTest[] {
  return [
    ...lessons.flatMap(({ steps }) => steps.filter(isCircuitStep).flatMap(({ goal }) => goal)),
    ...challenges.flatMap((challenge) => (challenge.kind === 'challenge' ? challenge.tests : [])),
  ].filter((test) => test.type === 'behavior');
}

/** Lets each test accept the texts of the other languages, since a learner's program outlives a change of language. */
export function addGoalTranslations(contentSets: ContentSet[]): void {
  const testsByLocale = contentSets.map(listBehaviorTests);
  for (const tests of testsByLocale) {
    for (const [index, test] of tests.entries()) {
      const translations = testsByLocale
        .map((otherTests) => otherTests[index].expect)
        .filter((expectations) => !isDeepStrictEqual(expectations, test.expect));
      if (translations.length > 0) test.translations = translations;
    }
  }
}
