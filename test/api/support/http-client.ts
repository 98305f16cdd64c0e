import { randomUUID } from 'node:crypto';
import { RECORD_WRITE_METHODS } from '@blinkbench/contracts/api';
import type { RecordKind, User } from '@blinkbench/contracts/records';

export const TEST_PASSWORD = 'correct horse battery';

export type TestAccount = Awaited<ReturnType<typeof signUpAccount>>;

/** A plain `fetch` client, so that the API is tested apart from the app's own client. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  /** Follows `hasMore` to the last page. */
  async function pullAll(kind: RecordKind, cursor = '') {
    const records = [];
    for (let hasMore = true; hasMore;) {
      const { body } = await sendRequest('GET', `/${kind}?cursor=${cursor}`);
      records.push(...body.records);
      ({ cursor, hasMore } = body);
    }
    return { records, cursor };
  }

  return {
    sendRequest,
    pullAll,
    writeRecord: (kind: RecordKind, record: unknown) => sendRequest(RECORD_WRITE_METHODS[kind], `/${kind}`, record),
    logIn: (email: string, password = TEST_PASSWORD, headers = {}) =>
      sendRequest('POST', '/auth/login', { email, password }, headers),
  };
}

/** Creates an account with a random e-mail, and returns a client that carries its token. */
export async function signUpAccount(baseUrl: string, fields: Record<string, string> = {}) {
  const request = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName: 'Maker', ...fields };
  const { status, body } = await createHttpClient(baseUrl).sendRequest('POST', '/auth/signup', request);
  if (status !== 201) throw new Error(`POST /auth/signup returned ${status}: ${JSON.stringify(body)}`);
  const session: { token: string; user: User } = body;
  return { ...createHttpClient(baseUrl, session.token), ...session };
}
