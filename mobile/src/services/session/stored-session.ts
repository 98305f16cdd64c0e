import type { SessionReply } from '@blinkbench/contracts/api';
import { parseJson, userSchema, type User } from '@blinkbench/contracts/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { TokenStorage } from '@blinkbench/mobile/src/adapters/token-storage';

export const SESSION_STORAGE_KEY = 'blinkbench/session';
const FORMAT_VERSION = 1;

const storedSessionSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** Null for a guest. */
  user: userSchema.nullable().default(null),
});

export function getTokenKey(user: User): string {
  return `blinkbench.token.${user.id}`;
}

/** A token counts only beside its session key: the iOS keychain outlives a reinstall, and that key does not. */
export async function readStoredSession(tokenStorage: TokenStorage): Promise<SessionReply | 'guest' | 'signedOut'> {
  const session = storedSessionSchema.safeParse(
    parseJson((await AsyncStorage.getItem(SESSION_STORAGE_KEY)) ?? ''),
  ).data;
  if (!session) return 'signedOut';
  if (!session.user) return 'guest';
  // The Android keystore rejects a value that a backup restored from another device.
  const token = await tokenStorage.getItem(getTokenKey(session.user)).catch(() => null);
  return token ? { token, user: session.user } : 'signedOut';
}

export function writeStoredSession(user: User | null): Promise<void> {
  return AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, user }));
}

export async function removeStoredSession(tokenStorage: TokenStorage, user: User): Promise<void> {
  await AsyncStorage.removeItem(SESSION_STORAGE_KEY);
  await tokenStorage.removeItem(getTokenKey(user));
}
