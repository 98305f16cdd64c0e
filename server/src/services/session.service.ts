import { ApiError } from '@blinkbench/contracts/api';
import { computeSha256, generateToken } from '../core/secrets';
import type { Queryable } from '../db/database';
import { deleteExpiredCounters } from '../repositories/rate-limit.repository';
import {
  deleteExpiredSessions,
  deleteSession,
  findSession,
  insertSession,
  updateSessionExpiry,
  type Session,
} from '../repositories/session.repository';

export type { Session };

const DAY_MS = 24 * 60 * 60 * 1000;
/** A session expires this long after its last use. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  await insertSession(database, { tokenHash: computeSha256(token), userId, expiresAt });
  return token;
}

export async function authenticateToken(database: Queryable, token: string | undefined): Promise<Session> {
  const session = token && (await findSession(database, computeSha256(token)));
  if (!session) throw createUnauthorizedError();
  // Renewing at most once a day keeps nearly every request read-only.
  const renewedExpiryMs = Date.now() + SESSION_LIFETIME_MS;
  if (renewedExpiryMs - session.expiresAt.getTime() > DAY_MS) {
    await updateSessionExpiry(database, session.tokenHash, new Date(renewedExpiryMs));
  }
  return session;
}

export function revokeSession(database: Queryable, session: Session): Promise<void> {
  return deleteSession(database, session.tokenHash);
}

/** Deletes expired sessions and rate limit counters, which queries already ignore. */
export async function deleteExpiredRows(database: Queryable): Promise<void> {
  await deleteExpiredSessions(database);
  await deleteExpiredCounters(database);
}
