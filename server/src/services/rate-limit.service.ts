import { ApiError } from '@blinkbench/contracts/api';
import { computeSha256 } from '../core/secrets';
import type { Queryable } from '../db/database';
import { decrementAttemptCount, incrementAttemptCount } from '../repositories/rate-limit.repository';

const WINDOW_SECONDS = 15 * 60;

/** Attempts per window. The address limits leave space for a class of 40 in which everyone uses up their own. */
const ATTEMPT_LIMITS = {
  passwordByAccountAndAddress: 10,
  passwordByAddress: 1000,
  passwordByAccount: 50,
  signupByAddress: 500,
} as const;

export interface Counter {
  limitName: keyof typeof ATTEMPT_LIMITS;
  subject: string;
}

function hashCounterKey({ limitName, subject }: Counter): string {
  return computeSha256(`${limitName} ${subject}`);
}

/**
 * Counts an attempt before it is made, so that parallel requests cannot exceed a limit. Throws at the first exhausted
 * counter without touching the rest, so one client's refused attempts use up nobody else's allowance.
 */
export async function consumeAttempt(database: Queryable, counters: Counter[]): Promise<void> {
  for (const counter of counters) {
    const { attemptCount, expiresAt } = await incrementAttemptCount(database, hashCounterKey(counter), WINDOW_SECONDS);
    if (attemptCount > ATTEMPT_LIMITS[counter.limitName]) {
      const retryAfterSeconds = Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
      throw new ApiError('rate-limited', `Too many attempts; retry in ${retryAfterSeconds} s`, { retryAfterSeconds });
    }
  }
}

export async function revertAttempt(database: Queryable, counters: Counter[]): Promise<void> {
  for (const counter of counters) await decrementAttemptCount(database, hashCounterKey(counter));
}
