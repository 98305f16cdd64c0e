import { loadContent } from '@blinkbench/cli/content';
import getPort from 'get-port';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { startDevApi } from '../../dev/scripts/dev-api';
import { createHttpClient } from './support/http-client';
import { createTestDatabase } from './support/test-database';

afterEach(() => void vi.unstubAllEnvs());

it('creates a missing database with a test login and one more lesson than the app bundles, and starts on it again', async () => {
  const database = await createTestDatabase();
  await database.drop();
  onTestFinished(database.drop);
  vi.stubEnv('DATABASE_URL', database.url);
  const port = await getPort();
  await (await startDevApi(port)).close?.();
  const api = await startDevApi(port);
  onTestFinished(() => api.close?.());

  const url = `http://localhost:${port}`;
  const { token } = (await createHttpClient(url).logIn('maker@example.com', 'blinkbench')).body;
  const { sendRequest } = createHttpClient(url, token);
  const bundledIds = loadContent(['content']).en.courses.map(({ id }) => id);
  const extraCourses = (await sendRequest('GET', '/courses')).body.filter(({ id }) => !bundledIds.includes(id));
  expect(extraCourses).toHaveLength(1);
  expect((await sendRequest('GET', `/lessons/${extraCourses[0].lessons[0].id}`)).body.steps).toHaveLength(3);
});

it('names the variable to set when PostgreSQL cannot be reached', async () => {
  vi.stubEnv('DATABASE_URL', `postgres://blinkbench@localhost:${await getPort()}/blinkbench`);
  expect(await startDevApi(await getPort())).toEqual({
    statusText: expect.stringMatching(/Only guests.*ECONNREFUSED.*set DATABASE_URL/s),
  });
});
