import type { AccountUpdate, LoginRequest, SignupRequest } from '@blinkbench/contracts/api';
import { useAchievementsStore } from '@blinkbench/mobile/src/stores/achievements.store';
import type { AxiosInstance } from 'axios';
import { guestPartition, useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { applyAccountLanguage, useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import {
  requestAccountDeletion,
  requestAccountUpdate,
  requestLogin,
  requestLogout,
  requestSignup,
} from './api/account-api';
import { createApiClient } from './api/api-client';
import { RequestError } from './api/request-error';
import { closeSession, openSession, storeUser, type SessionAdapters } from './session.service';

export async function signUp(
  adapters: SessionAdapters,
  request: Omit<SignupRequest, 'locale'>,
  shouldMergeGuestData: boolean,
): Promise<void> {
  const locale = useSettingsStore.getState().language;
  const session = await requestSignup(createApiClient(adapters.apiUrl), { ...request, locale });
  await openSession(adapters, session, shouldMergeGuestData);
}

export async function signIn(
  adapters: SessionAdapters,
  request: LoginRequest,
  shouldMergeGuestData: boolean,
): Promise<void> {
  const session = await requestLogin(createApiClient(adapters.apiUrl), request);
  applyAccountLanguage(session.user.locale);
  await openSession(adapters, session, shouldMergeGuestData);
}

/** Works offline too: the token is deleted from the device either way, and expires if it could not be revoked. */
export async function signOut(adapters: SessionAdapters, shouldRemoveData: boolean): Promise<void> {
  const { apiClient, partition } = useSessionStore.getState();
  if (shouldRemoveData) await partition.destroy();
  await closeSession(adapters);
  if (apiClient) await Promise.allSettled([requestLogout(apiClient)]);
}

export async function updateAccount(update: AccountUpdate): Promise<void> {
  await storeUser(await requestAccountUpdate(getApiClient(), update));
}

/** Deletes the account on the server, and then its data on this device. */
export async function deleteAccount(adapters: SessionAdapters): Promise<void> {
  const { partition } = useSessionStore.getState();
  await requestAccountDeletion(getApiClient()).catch((error: unknown) => {
    // The 401 has closed the dialog that would show this error.
    if (error instanceof RequestError && error.reason === 'unauthorized') {
      useSessionStore.setState({ endReason: 'deletionRefused' });
    }
    throw error;
  });
  await partition.destroy();
  await closeSession(adapters);
}

export function clearGuestData(): Promise<void> {
  useAchievementsStore.setState({ baseline: undefined });
  return guestPartition.clear();
}

function getApiClient(): AxiosInstance {
  const { apiClient } = useSessionStore.getState();
  if (!apiClient) throw new RequestError('unauthorized');
  return apiClient;
}
