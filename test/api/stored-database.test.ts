import { readFileSync } from 'node:fs';
import { RECORD_KINDS } from '@blinkbench/contracts/records';
import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { runSyncPass } from '@blinkbench/mobile/src/services/sync/sync-pass';
import { expect, it, onTestFinished } from 'vitest';
import { replies, user } from '../fixtures/stored-data/0.1.0/database-replies.json';
import { values } from '../fixtures/stored-data/0.2.0/device-storage.json';
import { values as versionedValues } from '../fixtures/stored-data/0.3.0/device-storage.json';
import { createHttpClient } from './support/http-client';
import { startInstance } from './support/real-server';
import { openSyncDevice } from './support/sync-device';
import { createTestDatabase } from './support/test-database';

/** The dumps hold its hash. */
const PASSWORD = 'correct horse battery';

async function startFromDump(version: string, email: string) {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  await database.queryRows(
    readFileSync(new URL(`../fixtures/stored-data/${version}/database.sql`, import.meta.url), 'utf8'),
  );
  const { app, url } = await startInstance(database.url);
  onTestFinished(() => app.close());
  return { url, session: (await createHttpClient(url).logIn(email, PASSWORD)).body };
}

/** Syncs a device that has `storedValues`, and then an empty one, with the database of `version`. */
async function syncStoredDevice(version: string, storedValues) {
  const { url, session } = await startFromDump(version, storedValues['blinkbench/session'].user.email);
  const [upgraded, other] = await Promise.all(
    [0, 1].map(() => openSyncDevice(url, session.token, { ownerId: session.user.id })),
  );
  for (const [key, value] of Object.entries(storedValues)) upgraded.storage.values.set(key, JSON.stringify(value));
  await upgraded.partition.load();
  for (const device of [upgraded, other]) await runSyncPass(device);
  return [upgraded, other];
}

it('migrates a database of 0.1.0, signs its user in, and serves every record and content item whole', async () => {
  const { url, session } = await startFromDump('0.1.0', user.email);
  expect(session.user).toMatchObject(user);
  const { sendRequest } = createHttpClient(url, session.token);
  for (const [path, body] of Object.entries(replies)) {
    expect(await sendRequest('GET', path), path).toMatchObject({ status: 200, body });
  }
});

it('syncs the pending edits and the work of a 0.2.0 device whole, with a copy only for the conflict', async () => {
  const devices = await syncStoredDevice('0.2.0', values);

  const storedWork = Object.entries(values)
    .filter(([key]) => /documents\/(lesson-work|challenge-work|game-programs|competition-attempts)/.test(key))
    .map(([key, { value }]) => [key.split('/documents/')[1], value]);
  expect(storedWork).toHaveLength(7);
  for (const device of devices) {
    expect(device.listCircuitTitles()).toEqual([
      'Contested elsewhere (copy)',
      'Contested here',
      'Created offline',
      'Edited offline',
      'Unchanged',
    ]);
    for (const circuit of device.listRecords('circuits')) {
      expect(circuit).toMatchObject({ ...LED_CIRCUIT, title: circuit.title });
    }
    expect(device.listRecords('layouts')).toMatchObject([{ bindings: { up: 'GO' } }]);
    expect(device.listRecords('progress')).toMatchObject([{ stepIndex: 5 }]);
    expect(device.listRecords('submissions')).toMatchObject([{ score: 100 }]);
    expect(new Map(device.listRecords('work').map(({ id, value }) => [id, value]))).toEqual(new Map(storedWork));
    expect(device.listEntries('pending')).toEqual([]);
    expect(device.partition.store.getState().unreadablePaths.size).toBe(0);
  }
});

it('syncs every record of a 0.3.0 device and its database whole, with no new copy', async () => {
  const ownerPrefix = `blinkbench/users/${versionedValues['blinkbench/session'].user.id}/`;
  const expectedRecords = Object.entries(versionedValues).flatMap(([key, { record }]) =>
    record && key.startsWith(ownerPrefix) ? [record] : [],
  );
  for (const device of await syncStoredDevice('0.3.0', versionedValues)) {
    const records = RECORD_KINDS.flatMap((kind) => device.listRecords(kind));
    expect(records).toHaveLength(expectedRecords.length);
    for (const { ownerId, userId, ...record } of expectedRecords) {
      expect(records).toContainEqual(expect.objectContaining(record));
    }
    expect(device.listEntries('pending')).toEqual([]);
  }
});
