import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { RECORD_BUILDERS } from '@blinkbench/contracts/testing';
import { parseConfig, runWithDatabase } from '@blinkbench/server';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { replaceDatabaseName, runMaintenanceStatement } from '../../dev/scripts/local-database';
import { TEST_PASSWORD, createHttpClient, signUpAccount } from './support/http-client';
import { startInstance } from './support/real-server';
import { createTestDatabase } from './support/test-database';

const POLL_OPTIONS = { timeout: 30_000 };

const database = await createTestDatabase();
// The database is empty, so these three race to migrate it.
const instances = await Promise.all([1, 2, 3].map(() => startInstance(database.url, { DATABASE_POOL_SIZE: '2' })));

afterAll(async () => {
  await Promise.all(instances.map(({ app }) => app.close()));
  await database.drop();
});

function spawnCommand(name: string, commandArguments: string[] = [], environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', `server/src/commands/${name}.ts`, ...commandArguments], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const command = { child, output: '', exitCode: once(child, 'close').then(([exitCode]) => exitCode) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (command.output += chunk));
  onTestFinished(() => void child.kill());
  return command;
}

it('serves one account from instances that migrated at the same time', async () => {
  const { token, user } = await signUpAccount(instances[0].url);
  for (const { url } of instances) {
    expect((await createHttpClient(url, token).sendRequest('GET', '/account')).body).toEqual(user);
  }
});

it('names each invalid variable', () => {
  expect(() => parseConfig({ PORT: '80a', TRUSTED_PROXIES: 'true' })).toThrowErrorMatchingInlineSnapshot(`
    [CommandError: Invalid configuration:
      DATABASE_URL must be set to postgres://USER:PASSWORD@HOST:PORT/NAME
      PORT must be an integer from 0 to 65535
      TRUSTED_PROXIES must list IP addresses or CIDR ranges]
  `);
});

it('exits with the cause when it cannot connect to the database', async () => {
  const command = spawnCommand('start', [], { DATABASE_URL: replaceDatabaseName(database.url, `${database.name}_x`) });
  expect(await command.exitCode).toBe(1);
  expect(command.output).toMatch(/^Cannot connect to PostgreSQL \(.*_x.*\)\. Check .* DATABASE_URL/m);
});

it('answers 503 while the database is down, and recovers by itself', async () => {
  const { sendRequest, writeRecord, pullAll } = await signUpAccount(instances[0].url);
  const writes = Array.from({ length: 40 }, () => writeRecord('circuits', RECORD_BUILDERS.circuits()));
  await runMaintenanceStatement(database.url, `alter database ${database.name} allow_connections false`);
  await runMaintenanceStatement(
    database.url,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${database.name}' and usename = user`,
  );
  const replies = await Promise.all(writes);
  expect(replies.filter(({ status }) => status !== 200 && status !== 503)).toEqual([]);
  expect((await sendRequest('GET', '/health')).status).toBe(503);
  expect((await sendRequest('GET', '/circuits')).status).toBe(503);

  await runMaintenanceStatement(database.url, `alter database ${database.name} allow_connections true`);
  expect((await sendRequest('GET', '/health')).status).toBe(200);
  expect((await writeRecord('circuits', RECORD_BUILDERS.circuits())).status).toBe(200);
  const acknowledgedRecords = replies.filter(({ status }) => status === 200).map(({ body }) => body);
  expect((await pullAll('circuits')).records).toEqual(expect.arrayContaining(acknowledgedRecords));
});

it('finishes a request in flight on SIGTERM, and reveals no SQL, hash or token', async () => {
  const command = spawnCommand('start');
  await expect.poll(() => command.output, POLL_OPTIONS).toContain('listening at');
  const account = await signUpAccount(/http:[/\d.:]+/.exec(command.output)?.[0] ?? '');

  await database.queryRows("alter table users add check (display_name <> 'Rejected')");
  const signup = { email: 'rejected@example.com', password: TEST_PASSWORD, displayName: 'Rejected' };
  const { body } = await account.sendRequest('POST', '/auth/signup', signup);
  expect(body).toEqual({ code: 'internal-error', message: 'Internal server error' });

  await runWithDatabase(database.url, async ({ $client }) => {
    await $client.query('begin; lock table circuits');
    const write = account.writeRecord('circuits', RECORD_BUILDERS.circuits());
    await expect.poll(() => command.output, POLL_OPTIONS).toContain('/circuits');
    command.child.kill('SIGTERM');
    await expect.poll(() => command.output, POLL_OPTIONS).toContain('Shutting down');
    await $client.query('commit');
    expect((await write).status).toBe(200);
  });
  expect(await command.exitCode).toBe(0);
  // 23514 is the SQLSTATE of a check violation.
  expect(command.output).toContain('"message":"23514"');
  for (const secret of ['$argon2', 'insert into', TEST_PASSWORD, account.token, signup.email]) {
    expect(command.output).not.toContain(secret);
  }
});

it('resets a password from the command line, ending every session and a lockout', async () => {
  const { user, logIn, sendRequest } = await signUpAccount(instances[0].url);
  await Promise.all(Array.from({ length: 10 }, () => logIn(user.email, 'forgotten')));
  const reset = spawnCommand('reset-password', [user.email.toUpperCase()]);
  const unknown = spawnCommand('reset-password', ['nobody@example.com']);
  expect([await reset.exitCode, await unknown.exitCode]).toEqual([0, 1]);
  expect(unknown.output).toContain('No account has the e-mail nobody@example.com');

  expect((await sendRequest('GET', '/account')).status).toBe(401);
  expect((await logIn(user.email)).status).toBe(401);
  expect((await logIn(user.email, /New password: (\S+)/.exec(reset.output)?.[1])).status).toBe(200);
});
