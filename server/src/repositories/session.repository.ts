import type { User } from '@blinkbench/contracts/records';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { prepareQuery } from '../db/prepared-query';
import { sessions, users } from '../db/schema';
import { PUBLIC_USER_COLUMNS } from './user.repository';

export interface Session {
  tokenHash: string;
  expiresAt: Date;
  user: User;
  /** The user's last committed change when the session was read. */
  changeSequence: number;
}

export async function insertSession(database: Queryable, values: typeof sessions.$inferInsert): Promise<void> {
  await database.insert(sessions).values(values);
}

const selectSession = prepareQuery('select_session', (database) =>
  database
    .select({
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      user: PUBLIC_USER_COLUMNS,
      changeSequence: users.changeSequence,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`))),
);

export async function findSession(database: Queryable, tokenHash: string): Promise<Session | undefined> {
  const [session] = await selectSession(database, { tokenHash });
  return session;
}

export async function updateSessionExpiry(database: Queryable, tokenHash: string, expiresAt: Date): Promise<void> {
  await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteUserSessions(database: Queryable, userId: string, keptTokenHash = ''): Promise<void> {
  await database.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, keptTokenHash)));
}

export async function deleteExpiredSessions(database: Queryable): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, sql`now()`));
}
