import {
  ApiError,
  type AccountUpdate,
  type LoginRequest,
  type SessionReply,
  type SignupRequest,
} from '@blinkbench/contracts/api';
import type { User } from '@blinkbench/contracts/records';
import { generateToken, hashPassword, verifyPassword } from '../core/secrets';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { deleteUserSessions } from '../repositories/session.repository';
import { deleteUser, findCredentials, insertUser, updateUser } from '../repositories/user.repository';
import { consumeAttempt, revertAttempt, type Counter } from './rate-limit.service';
import { createSession, createUnauthorizedError, type Session } from './session.service';

const TEMPORARY_PASSWORD_BYTE_COUNT = 9;

/** Returns undefined if the e-mail is taken. */
export async function createUser(
  database: Queryable,
  { password, ...profile }: SignupRequest,
): Promise<User | undefined> {
  return insertUser(database, { ...profile, passwordHash: await hashPassword(password) });
}

export async function signUp(database: Database, request: SignupRequest, clientAddress: string): Promise<SessionReply> {
  await consumeAttempt(database, [{ limitName: 'signupByAddress', subject: clientAddress }]);
  const user = await createUser(database, request);
  if (!user) throw new ApiError('email-taken', 'email: An account with this address exists', { field: 'email' });
  return { token: await createSession(database, user.id), user };
}

export async function logIn(database: Database, request: LoginRequest, clientAddress: string): Promise<SessionReply> {
  const user = await verifyCredentials(database, request, clientAddress);
  if (!user) throw new ApiError('invalid-credentials', 'The email or password is incorrect');
  return { token: await createSession(database, user.id), user };
}

/** A password change revokes the user's other sessions. */
export async function updateAccount(
  database: Database,
  { user, tokenHash }: Session,
  { currentPassword = '', newPassword, ...profile }: AccountUpdate,
  clientAddress: string,
): Promise<User> {
  const credentials = { email: user.email, password: currentPassword };
  if (newPassword && !(await verifyCredentials(database, credentials, clientAddress))) {
    throw new ApiError('wrong-password', 'currentPassword: Incorrect password', { field: 'currentPassword' });
  }
  const passwordHash = newPassword && (await hashPassword(newPassword));
  return runTransaction(database, async (transaction) => {
    const updatedUser = await updateUser(transaction, user.id, { ...profile, passwordHash });
    if (!updatedUser) throw createUnauthorizedError();
    if (passwordHash) await deleteUserSessions(transaction, user.id, tokenHash);
    return updatedUser;
  });
}

/** Sets a random password and revokes every session. Returns the password, or undefined if `email` has no account. */
export async function resetPassword(database: Database, email: string): Promise<string | undefined> {
  const userId = (await findCredentials(database, email))?.user.id;
  if (!userId) return undefined;
  const password = generateToken(TEMPORARY_PASSWORD_BYTE_COUNT);
  const passwordHash = await hashPassword(password);
  await runTransaction(database, async (transaction) => {
    await updateUser(transaction, userId, { passwordHash });
    await deleteUserSessions(transaction, userId);
  });
  return password;
}

export function deleteAccount(database: Database, session: Session): Promise<void> {
  return deleteUser(database, session.user.id);
}

/** Returns the user if the password is correct. Only a wrong one counts against the rate limits. */
async function verifyCredentials(
  database: Database,
  { email, password }: LoginRequest,
  clientAddress: string,
): Promise<User | undefined> {
  const credentials = await findCredentials(database, email);
  // With the hash in the subject, a password reset also ends a lockout.
  const account = `${email} ${credentials?.passwordHash}`;
  const counters: Counter[] = [
    { limitName: 'passwordByAccountAndAddress', subject: `${account} ${clientAddress}` },
    { limitName: 'passwordByAddress', subject: clientAddress },
    { limitName: 'passwordByAccount', subject: account },
  ];
  await consumeAttempt(database, counters);
  if (!(await verifyPassword(credentials?.passwordHash, password))) return undefined;
  await revertAttempt(database, counters);
  return credentials?.user;
}
