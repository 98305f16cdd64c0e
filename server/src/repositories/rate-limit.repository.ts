import { eq, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { rateLimits } from '../db/schema';

const isExpired = lte(rateLimits.expiresAt, sql`now()`);

/** Counts one attempt in the key's fixed window, and starts a new window if the last one has ended. */
export async function incrementAttemptCount(
  database: Queryable,
  keyHash: string,
  windowSeconds: number,
): Promise<typeof rateLimits.$inferSelect> {
  const expiresAt = sql`now() + make_interval(secs => ${windowSeconds})`;
  const [counter] = await database
    .insert(rateLimits)
    .values({ keyHash, attemptCount: 1, expiresAt })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${rateLimits.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then ${expiresAt} else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  return counter;
}

export async function decrementAttemptCount(database: Queryable, keyHash: string): Promise<void> {
  await database
    .update(rateLimits)
    .set({ attemptCount: sql`greatest(${rateLimits.attemptCount} - 1, 0)` })
    .where(eq(rateLimits.keyHash, keyHash));
}

export async function deleteExpiredCounters(database: Queryable): Promise<void> {
  await database.delete(rateLimits).where(isExpired);
}
