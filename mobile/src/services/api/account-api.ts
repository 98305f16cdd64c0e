import {
  sessionReplySchema,
  type AccountUpdate,
  type LoginRequest,
  type SessionReply,
  type SignupRequest,
} from '@blinkbench/contracts/api';
import { userSchema, type User } from '@blinkbench/contracts/records';
import type { AxiosInstance } from 'axios';

export async function requestSignup(client: AxiosInstance, request: SignupRequest): Promise<SessionReply> {
  return sessionReplySchema.parse((await client.post('/auth/signup', request)).data);
}

export async function requestLogin(client: AxiosInstance, request: LoginRequest): Promise<SessionReply> {
  return sessionReplySchema.parse((await client.post('/auth/login', request)).data);
}

export async function requestLogout(client: AxiosInstance): Promise<void> {
  await client.post('/auth/logout', {});
}

export async function requestUser(client: AxiosInstance): Promise<User> {
  return userSchema.parse((await client.get('/account')).data);
}

export async function requestAccountUpdate(client: AxiosInstance, update: AccountUpdate): Promise<User> {
  return userSchema.parse((await client.patch('/account', update)).data);
}

export async function requestAccountDeletion(client: AxiosInstance): Promise<void> {
  // A captive portal answers 200 to anything, which must not count as a deletion.
  await client.delete('/account', { validateStatus: (status) => status === 204 });
}
