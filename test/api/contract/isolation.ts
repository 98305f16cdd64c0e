import { RECORD_KINDS } from '@blinkbench/contracts/records';
import { RECORD_BUILDERS, createTestTimestamp } from '@blinkbench/contracts/testing';
import { expect, it } from 'vitest';
import { TEST_PASSWORD, createHttpClient, signUpAccount } from '../support/http-client';

export const PROTECTED_ROUTES = [
  'POST /auth/logout',
  'GET /account',
  'PATCH /account',
  'DELETE /account',
  'GET /circuits',
  'PUT /circuits',
  'DELETE /circuits',
  'GET /progress',
  'PUT /progress',
  'GET /submissions',
  'POST /submissions',
  'GET /layouts',
  'PUT /layouts',
  'GET /work',
  'PUT /work',
  'GET /courses',
  'GET /lessons/{id}',
  'GET /challenges',
];

export function defineIsolationTests(server: { url: string }) {
  it.each(PROTECTED_ROUTES)('answers %s with 401 unless the token is valid', async (route) => {
    const [method, path] = route.split(' ');
    for (const token of [undefined, 'unknown-token']) {
      expect((await createHttpClient(server.url, token).sendRequest(method, path)).status).toBe(401);
    }
  });

  it.each(RECORD_KINDS)("lets a second user neither read nor change the first one's %s", async (kind) => {
    const [owner, other] = await Promise.all([signUpAccount(server.url), signUpAccount(server.url)]);
    const stored = (await owner.writeRecord(kind, RECORD_BUILDERS[kind]({ updatedAt: createTestTimestamp() }))).body;
    const ownerQuery = `ownerId=${owner.user.id}&userId=${owner.user.id}`;
    expect((await other.sendRequest('GET', `/${kind}?${ownerQuery}`)).body.records).toEqual([]);

    // In a shared id space, the older write would return the owner's record and the newer one would replace it.
    for (const timestamp of [createTestTimestamp(-1), createTestTimestamp(1)]) {
      const { body } = await other.writeRecord(kind, { ...stored, updatedAt: timestamp, submittedAt: timestamp });
      expect([body.ownerId ?? body.userId, body.updatedAt ?? body.submittedAt]).toEqual([
        other.user.id,
        kind === 'submissions' ? createTestTimestamp(-1) : timestamp,
      ]);
    }
    await other.writeRecord(kind, { ...stored, updatedAt: createTestTimestamp(2), deleted: true });
    await other.sendRequest('DELETE', `/circuits?id=${stored.id}&updatedAt=${createTestTimestamp(3)}&${ownerQuery}`);
    expect((await other.sendRequest('DELETE', `/account?${ownerQuery}`)).status).toBe(204);
    expect((await owner.pullAll(kind)).records).toEqual([stored]);
  });

  it("lets a second user neither read nor change the first one's account, session or tombstones", async () => {
    const [owner, other] = await Promise.all([signUpAccount(server.url), signUpAccount(server.url)]);
    await owner.writeRecord('circuits', RECORD_BUILDERS.circuits({ deleted: true }));
    expect((await other.pullAll('circuits')).records).toEqual([]);
    expect((await other.sendRequest('GET', `/account?id=${owner.user.id}`)).body).toEqual(other.user);

    const update = { displayName: 'Changed', currentPassword: TEST_PASSWORD, newPassword: 'changed password' };
    expect((await other.sendRequest('PATCH', '/account', { ...update, id: owner.user.id })).status).toBe(400);
    expect((await other.sendRequest('PATCH', '/account', update)).status).toBe(200);
    await other.sendRequest('POST', '/auth/logout', { token: owner.token });
    expect((await owner.sendRequest('GET', '/account')).body).toEqual(owner.user);
    expect((await owner.logIn(owner.user.email)).status).toBe(200);
  });
}
