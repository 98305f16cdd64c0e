import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { replies, user } from '../fixtures/stored-data/0.1.0/database-replies.json';
import { createHttpClient } from './support/http-client';
import { startInstance } from './support/real-server';
import { createTestDatabase } from './support/test-database';

const DUMP_URL = new URL('../fixtures/stored-data/0.1.0/database.sql', import.meta.url);
/** The dump holds its hash. */
const PASSWORD = 'correct horse battery';

it('migrates a database of 0.1.0, signs its user in, and serves every record and content item whole', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  await database.queryRows(readFileSync(DUMP_URL, 'utf8'));
  const { app, url } = await startInstance(database.url);
  onTestFinished(() => app.close());

  const { body: session } = await createHttpClient(url).logIn(user.email, PASSWORD);
  expect(session.user).toMatchObject(user);
  const { sendRequest } = createHttpClient(url, session.token);
  for (const [path, body] of Object.entries(replies)) {
    expect(await sendRequest('GET', path), path).toMatchObject({ status: 200, body });
  }
});
