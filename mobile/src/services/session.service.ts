import { parseJson } from '@blinkbench/contracts/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { guestPartition, useSessionStore } from '@blinkbench/mobile/src/stores/session.store';

const SESSION_KEY = 'blinkbench/session';
const GUEST_SESSION = { formatVersion: 1, status: 'guest' };
const storedSessionSchema = z.object({ formatVersion: z.literal(1), status: z.literal('guest') });

/** Loads the session that the app was last closed with, and its local data. */
export async function restoreSession(): Promise<void> {
  const session = storedSessionSchema.safeParse(parseJson((await AsyncStorage.getItem(SESSION_KEY)) ?? '')).data;
  await guestPartition.load();
  useSessionStore.setState({ status: session?.status ?? 'signedOut' });
}

export async function continueAsGuest(): Promise<void> {
  useSessionStore.setState({ status: 'guest', partition: guestPartition });
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(GUEST_SESSION));
}
