import { createHash } from 'node:crypto';
import { RECORD_KINDS } from '@blinkbench/contracts/records';
import { RECORD_BUILDERS, createTestTimestamp } from '@blinkbench/contracts/testing';
import { afterAll, describe, expect, it } from 'vitest';
import { PROTECTED_ROUTES } from './contract/isolation';
import { createHttpClient, signUpAccount } from './support/http-client';
import { startInstance, startRealServer } from './support/real-server';
import { TEST_CONTENT } from './support/test-content';
import { countUserRows } from './support/test-database';

const server = await startRealServer(TEST_CONTENT);
const proxiedInstance = await startInstance(server.database.url, { TRUSTED_PROXIES: '127.0.0.1' });
const { queryRows } = server.database;

afterAll(async () => {
  await proxiedInstance.app.close();
  await server.close();
});

describe('stored rows', () => {
  it('hold an Argon2id hash of the password and a SHA-256 hash of the token', async () => {
    const { user, token, logIn } = await signUpAccount(server.url, { password: 'contraseña'.normalize('NFC') });
    const [row] = await queryRows('select * from users join sessions on user_id = id where id = $1', [user.id]);
    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(row.token_hash).toBe(createHash('sha256').update(token).digest('hex'));
    expect((await logIn(user.email, 'contraseña'.normalize('NFD'))).status).toBe(200);
  });

  it('renew a session that is used, and refuse one that has expired', async () => {
    const { user, sendRequest } = await signUpAccount(server.url);
    await queryRows("update sessions set expires_at = now() + interval '1 hour' where user_id = $1", [user.id]);
    expect((await sendRequest('GET', '/account')).status).toBe(200);
    await queryRows("update sessions set expires_at = expires_at - interval '89 days' where user_id = $1", [user.id]);
    expect((await sendRequest('GET', '/account')).status).toBe(200);
    await queryRows("update sessions set expires_at = expires_at - interval '91 days' where user_id = $1", [user.id]);
    expect((await sendRequest('GET', '/account')).status).toBe(401);
  });

  it('lose a deleted circuit, and everything of a deleted account', async () => {
    const { user, writeRecord, sendRequest } = await signUpAccount(server.url);
    const circuit = RECORD_BUILDERS.circuits();
    await writeRecord('circuits', circuit);
    await sendRequest('DELETE', `/circuits?id=${circuit.id}`);
    expect(await countUserRows(server.database, user.id)).toEqual({ users: 1, sessions: 1, tombstones: 1 });

    for (const kind of RECORD_KINDS) await writeRecord(kind, RECORD_BUILDERS[kind]());
    expect(Object.keys(await countUserRows(server.database, user.id))).toHaveLength(8);
    await sendRequest('DELETE', '/account');
    expect(await countUserRows(server.database, user.id)).toEqual({});
  });

  it('stop at 2,000 circuits a user, who can still edit and delete', async () => {
    const { user, writeRecord } = await signUpAccount(server.url);
    await queryRows(
      `insert into circuits select $1, gen_random_uuid(), 'Filler', '[]', '[]', '{}', now(), 0
       from generate_series(1, 1999)`,
      [user.id],
    );
    const replies = await Promise.all([1, 2, 3].map(() => writeRecord('circuits', RECORD_BUILDERS.circuits())));
    expect(replies.map(({ body }) => body.code).sort()).toEqual(['record-limit', 'record-limit', undefined]);

    const stored = replies.find(({ status }) => status === 200)?.body;
    expect((await writeRecord('circuits', { ...stored, updatedAt: createTestTimestamp(1) })).status).toBe(200);
    await writeRecord('circuits', { ...stored, updatedAt: createTestTimestamp(2), deleted: true });
    expect((await writeRecord('circuits', RECORD_BUILDERS.circuits())).status).toBe(200);
  });

  it('are all pulled again with a cursor from before the restore of a backup', async () => {
    const { writeRecord, pullAll } = await signUpAccount(server.url);
    const { body } = await writeRecord('progress', RECORD_BUILDERS.progress());
    expect((await pullAll('progress', '500')).records).toEqual([body]);
  });
});

describe('rate limits', () => {
  it('allow 10 guesses across instances, whatever an untrusted X-Forwarded-For says', async () => {
    const { user, logIn } = await signUpAccount(server.url);
    const otherInstance = createHttpClient(proxiedInstance.url);
    const guesses = Array.from({ length: 7 }, (_, index) => [
      logIn(user.email, 'wrong', { 'x-forwarded-for': `203.0.113.${index}` }),
      otherInstance.logIn(user.email, 'wrong'),
    ]);
    const statuses = (await Promise.all(guesses.flat())).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);

    const blocked = await logIn(user.email);
    expect(blocked.status).toBe(429);
    expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(600);
    expect((await otherInstance.logIn(user.email, undefined, { 'x-forwarded-for': '198.51.100.1' })).status).toBe(200);

    await queryRows('update rate_limits set expires_at = now()');
    expect((await logIn(user.email)).status).toBe(200);
  });

  it('let a class of 40 behind one address sign up, mistype and sign in', async () => {
    const signIns = Array.from({ length: 40 }, async () => {
      const { user, logIn } = await signUpAccount(server.url);
      return [(await logIn(user.email, 'mistyped')).status, (await logIn(user.email)).status];
    });
    expect(await Promise.all(signIns)).toEqual(Array(40).fill([401, 200]));
  });
});

describe('publishing', () => {
  it('is repeatable, also concurrently, and changes nothing if it fails', async () => {
    const { sendRequest } = await signUpAccount(server.url);
    const expectedEtag = (await sendRequest('GET', '/courses')).headers.get('etag');
    await Promise.all([server.publishContent(TEST_CONTENT), server.publishContent(TEST_CONTENT)]);

    const { en, es } = TEST_CONTENT;
    const repeatedIds = { en: { ...en, courses: [] }, es: { ...es, lessons: [...es.lessons, ...es.lessons] } };
    await expect(server.publishContent(repeatedIds)).rejects.toThrow();
    expect((await sendRequest('GET', '/courses')).headers.get('etag')).toBe(expectedEtag);
  });
});

it('describes every route in its OpenAPI document', async () => {
  const { body } = await createHttpClient(server.url).sendRequest('GET', '/openapi.json');
  const routes = Object.entries<object>(body.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({ name: `${method.toUpperCase()} ${path}`, security })),
  );
  const listRouteNames = (isProtected: boolean) =>
    routes.filter(({ security }) => Boolean(security) === isProtected).map(({ name }) => name);
  expect(listRouteNames(true).sort()).toEqual([...PROTECTED_ROUTES].sort());
  expect(listRouteNames(false).sort()).toEqual(['GET /health', 'POST /auth/login', 'POST /auth/signup']);
  expect(body.paths['/progress'].put.requestBody.content['application/json'].schema.required).toContain('lessonId');
});

it('allows the methods and headers of the web app in a CORS preflight', async () => {
  const { status, headers } = await createHttpClient(server.url).sendRequest('OPTIONS', '/circuits', undefined, {
    origin: 'https://app.example.com',
    'access-control-request-method': 'PUT',
    'access-control-request-headers': 'authorization',
  });
  expect(status).toBe(204);
  expect(headers.get('access-control-allow-methods')).toBe('GET, POST, PUT, PATCH, DELETE');
  expect(headers.get('access-control-allow-headers')).toBe('authorization');
});
