import axios, { type AxiosInstance } from 'axios';
import { convertToRequestError } from './request-error';

const REQUEST_TIMEOUT_MS = 10_000;

interface Credentials {
  token: string;
  onUnauthorized(): void;
}

/**
 * Returns a client whose calls reject with a RequestError. It is bound to one token for life, so work that outlasts a
 * sign-out cannot be sent under the next user's account.
 */
export function createApiClient(apiUrl: string, credentials?: Credentials): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: credentials ? { Authorization: `Bearer ${credentials.token}` } : {},
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    const requestError = convertToRequestError(error);
    if (requestError.reason === 'unauthorized') credentials?.onUnauthorized();
    throw requestError;
  });
  return client;
}
