import type { Work } from '@blinkbench/contracts/records';
import { z } from 'zod';

const fieldsSchema = z.looseObject({}).catch({});

/**
 * The document collections that sync as `work` records. Of two concurrent versions, the one with the higher rank stays,
 * and of equal ranks the newer.
 */
const RANKERS_BY_COLLECTION: Partial<Record<string, (fields: Record<string, unknown>) => number>> = {
  // Opening a step or a hint stores no answer, so it never replaces one.
  'lesson-work': ({ optionIndex, order, value, source, circuit, isPassed }) =>
    (optionIndex ?? order ?? value ?? source ?? circuit) === undefined ? 0 : 1 + Number(isPassed === true),
  'challenge-work': ({ circuit }) => Number(circuit !== undefined),
  'active-days': ({ fixDates }) => (Array.isArray(fixDates) ? fixDates.length : 0),
  'game-programs': () => 0,
  'competition-attempts': ({ startedAt, isFinished }) =>
    2 * Date.parse(String(startedAt)) + Number(isFinished === true),
};

function getCollectionName(path: string): string {
  return path.split('/')[0];
}

export function isWorkPath(path: string): boolean {
  return getCollectionName(path) in RANKERS_BY_COLLECTION;
}

function rankWork({ id, value }: Work): number {
  return RANKERS_BY_COLLECTION[getCollectionName(id)]?.(fieldsSchema.parse(value)) ?? 0;
}

/** Chooses between two versions of which neither started from the other. `work` wins a tie. */
export function selectWork(work: Work, other: Work): Work {
  const difference = rankWork(work) - rankWork(other) || Date.parse(work.updatedAt) - Date.parse(other.updatedAt);
  return difference >= 0 ? work : other;
}
