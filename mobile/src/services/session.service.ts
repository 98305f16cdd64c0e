import type { SessionReply } from '@blinkbench/contracts/api';
import type { User } from '@blinkbench/contracts/records';
import isDeepEqual from 'fast-deep-equal';
import type { Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { createPartition, guestPartition, useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import {
  SETTINGS_STORAGE_KEY,
  loadSettings,
  revertAccountLanguage,
} from '@blinkbench/mobile/src/stores/settings.store';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { createApiClient } from './api/api-client';
import { flushDeferredWrites } from './deferred-writes';
import { createWriteContext } from './records.service';
import { mergeGuestData } from './records/guest-merge';
import type { Partition } from './records/partition';
import { storeAccountLabel } from './stored-accounts.service';
import {
  SESSION_STORAGE_KEY,
  getTokenKey,
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
} from './session/stored-session';

export type SessionAdapters = Pick<Adapters, 'apiUrl' | 'tokenStorage'>;

/** Loads the stored session and its local data. */
export async function restoreSession(adapters: SessionAdapters): Promise<void> {
  await flushDeferredWrites();
  try {
    const session = await readStoredSession(adapters.tokenStorage);
    await guestPartition.load();
    if (session === 'signedOut') activateSignedOut();
    else if (session === 'guest') activateGuest();
    else activateAccount(adapters, session, await loadPartition(session.user));
  } catch {
    activateSignedOut();
    showToast({ message: i18n.t('account:storageUnavailable'), tone: 'danger' });
  }
}

export function continueAsGuest(): Promise<void> {
  activateGuest();
  return writeStoredSession(null).catch(reportUnsavedSession);
}

/** Enters the account of a successful sign-in or sign-up. */
export async function openSession(
  adapters: SessionAdapters,
  session: SessionReply,
  shouldMergeGuestData: boolean,
): Promise<void> {
  await flushDeferredWrites();
  const partition = await loadPartition(session.user);
  if (shouldMergeGuestData) {
    await mergeGuestData(createWriteContext(partition), guestPartition).catch(() =>
      showToast({ message: i18n.t('account:mergeIncomplete'), tone: 'danger' }),
    );
  }
  await adapters.tokenStorage
    .setItem(getTokenKey(session.user), session.token)
    .then(() => writeStoredSession(session.user))
    .catch(reportUnsavedSession);
  activateAccount(adapters, session, partition);
}

/** Returns to Welcome. The user's local data and sync queue stay for their next sign-in. */
export async function closeSession(adapters: SessionAdapters): Promise<void> {
  const { user } = useSessionStore.getState();
  activateSignedOut();
  // The session key goes first: a tab that is still signed in would save the reverted language to the account.
  const removal = user && removeStoredSession(adapters.tokenStorage, user);
  revertAccountLanguage();
  await Promise.all([removal, flushDeferredWrites()]);
}

/** Stores a profile from the server, unless its user has signed out meanwhile. */
export async function storeUser(user: User): Promise<void> {
  const currentUser = useSessionStore.getState().user;
  if (currentUser?.id !== user.id || isDeepEqual(currentUser, user)) return;
  useSessionStore.setState({ user });
  await writeStoredSession(user).catch(reportUnsavedSession);
}

/** Applies a change that another browser tab made to `key`, or to every key if it is null. */
export async function applyStorageChange(adapters: SessionAdapters, key: string | null): Promise<void> {
  if (key === null || key === SETTINGS_STORAGE_KEY) await loadSettings();
  if (key === null || key === SESSION_STORAGE_KEY) return restoreSession(adapters);
  for (const partition of new Set([guestPartition, useSessionStore.getState().partition])) {
    await partition.reloadKey(key);
  }
}

async function loadPartition(user: User): Promise<Partition> {
  const current = useSessionStore.getState().partition;
  const partition = current.ownerId === user.id && !current.isClosed ? current : createPartition(user.id);
  await partition.load();
  await storeAccountLabel(partition, user);
  return partition;
}

function activateSignedOut(): void {
  useSessionStore.setState({ status: 'signedOut', user: null, apiClient: null });
}

function activateGuest(): void {
  useSessionStore.setState({
    status: 'guest',
    user: null,
    apiClient: null,
    partition: guestPartition,
    endReason: null,
  });
}

function activateAccount(adapters: SessionAdapters, { token, user }: SessionReply, partition: Partition): void {
  const apiClient = createApiClient(adapters.apiUrl, {
    token,
    onUnauthorized() {
      if (useSessionStore.getState().apiClient !== apiClient) return;
      useSessionStore.setState({ endReason: 'expired' });
      void closeSession(adapters);
    },
  });
  useSessionStore.setState({ status: 'signedIn', user, apiClient, partition, endReason: null });
}

function reportUnsavedSession(): void {
  showToast({ message: i18n.t('account:sessionNotSaved'), tone: 'danger' });
}
