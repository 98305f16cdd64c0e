import { randomUUID } from 'node:crypto';
import { LED_CIRCUIT, RECORD_BUILDERS } from '@blinkbench/contracts/testing';
import { readDocument, writeDocument } from '@blinkbench/mobile/src/services/records/documents';
import { mergeGuestData } from '@blinkbench/mobile/src/services/records/guest-merge';
import {
  writeCircuit,
  writeDeletion,
  writeLayout,
  writeProgress,
} from '@blinkbench/mobile/src/services/records/record-writes';
import { requeueFailedEntries, runSyncPass } from '@blinkbench/mobile/src/services/sync/sync-pass';
import { openTestDevice } from '@blinkbench/mobile/src/services/testing/test-device';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { startFakeServer, type FakeServer } from '../../fake-server/fake-server';
import { signUpAccount, type TestAccount } from '../support/http-client';
import { openSyncDevice, type SyncDevice } from '../support/sync-device';

const lessonId = randomUUID();
let timeMs = Date.UTC(2026, 0, 1);
const getTimeMs = () => (timeMs += 1000);

let server: FakeServer;
let account: TestAccount;
let phone: SyncDevice;
let laptop: SyncDevice;

beforeEach(async () => {
  server = await startFakeServer();
  account = await signUpAccount(server.url);
  phone = await openSyncDevice(server.url, account.token, { getTimeMs });
  laptop = await openSyncDevice(server.url, account.token, { getTimeMs });
});
afterEach(() => server.close());

async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await runSyncPass(device);
}

const documentSchema = z.looseObject({});

function getReference({ partition }: Pick<SyncDevice, 'partition'>, path: string) {
  return { partition, schema: documentSchema, path };
}

/** Runs `action` once, while the next write is in flight. A status that it returns becomes the reply. */
function interceptNextWrite(action: () => number | void | Promise<number | void>) {
  server.faults.interceptRequest = ({ method }) => {
    if (method === 'GET') return undefined;
    server.faults.interceptRequest = undefined;
    return action();
  };
}

describe('failures', () => {
  beforeEach(async () => void (await writeCircuit(phone, LED_CIRCUIT)));

  it('keep the queue offline and across a restart', async () => {
    server.faults.isOffline = true;
    await expect(runSyncPass(phone)).rejects.toMatchObject({ reason: 'unreachable' });
    server.faults.isOffline = false;
    await syncInOrder(await openSyncDevice(server.url, account.token, { storage: phone.storage }), laptop);
    expect(laptop.listCircuitTitles()).toEqual(['Blink']);
  });

  it('keep a write queued when its reply takes longer than the 10 s timeout, and then make no copy', async () => {
    expect(phone.apiClient.defaults.timeout).toBe(10_000);
    const interceptorId = phone.apiClient.interceptors.request.use((config) =>
      config.method === 'put' ? { ...config, timeout: 200 } : config,
    );
    interceptNextWrite(() => void (server.faults.delayMs = 60_000));
    await expect(runSyncPass(phone)).rejects.toMatchObject({ reason: 'unreachable' });
    expect(phone.listEntries('pending')).toHaveLength(1);

    phone.apiClient.interceptors.request.eject(interceptorId);
    Object.assign(server.faults, { delayMs: 0, interceptRequest: undefined });
    await runSyncPass(phone);
    expect(phone.listEntries('synced')).toMatchObject([{ record: { title: 'Blink' } }]);
  });

  it('end the session and keep the queue on a 401', async () => {
    interceptNextWrite(server.revokeSessions);
    await expect(runSyncPass(phone)).rejects.toMatchObject({ reason: 'unauthorized' });
    expect(phone.onUnauthorized).toHaveBeenCalledOnce();
    expect(phone.listEntries('pending')).toHaveLength(1);
  });

  it.each([408, 429, 500, 503])('keep a write queued on a %i', async (status) => {
    interceptNextWrite(() => status);
    await expect(runSyncPass(phone)).rejects.toMatchObject({ reason: 'unavailable' });
    expect(phone.listEntries('pending')).toHaveLength(1);
  });

  it('mark a write as failed on another 4xx, send the rest, and retry it only on request', async () => {
    await writeCircuit(phone, { ...LED_CIRCUIT, title: 'Second' });
    interceptNextWrite(() => 422);
    await syncInOrder(phone, phone, laptop);
    expect(phone.listEntries('failed')).toMatchObject([{ record: LED_CIRCUIT, sync: { errorCode: 'http-422' } }]);
    expect(phone.onRecordRefused).toHaveBeenCalledOnce();
    expect(laptop.listCircuitTitles()).toEqual(['Second']);

    await requeueFailedEntries(phone);
    await syncInOrder(phone, laptop);
    expect(laptop.listCircuitTitles()).toEqual(['Blink', 'Second']);
  });

  it.each([undefined, 400])('lose no edit made while its record is in flight (status %s)', async (status) => {
    interceptNextWrite(async () => {
      await writeCircuit(phone, { ...phone.listRecords('circuits')[0], title: 'Edited' });
      return status;
    });
    await runSyncPass(phone);
    expect(phone.listEntries('pending')).toMatchObject([{ record: { title: 'Edited' } }]);
    await syncInOrder(phone, laptop);
    expect(laptop.listCircuitTitles()).toEqual(['Edited']);
  });

  it('let a full device upload, and download once it has space', async () => {
    await account.writeRecord('circuits', RECORD_BUILDERS.circuits({ title: 'Remote' }));
    await writeCircuit(phone, { ...LED_CIRCUIT, title: 'Second' });
    await writeProgress(phone, { lessonId, stepIndex: 1, status: 'inProgress' });
    phone.storage.isFull = true;
    await expect(runSyncPass(phone)).rejects.toMatchObject({ reason: 'storageFull' });
    expect(phone.listEntries('pending')).toEqual([]);
    phone.storage.isFull = false;
    await runSyncPass(phone);
    expect(phone.listCircuitTitles()).toEqual(['Blink', 'Remote', 'Second']);
  });

  it.each([
    ['block format', { program: { blocks: { formatVersion: 99 } } }],
    ['part', { components: [{ id: 't1', type: 'toaster', x: 0, y: 0, props: { slotCount: 2 } }], wires: [] }],
    ['prop', { components: LED_CIRCUIT.components.map((part) => ({ ...part, props: { ...part.props, glow: 1 } })) }],
    ['prop value', { components: [{ id: 'd1', type: 'led', x: 0, y: 0, props: { color: 'infrared' } }], wires: [] }],
    ['field', { soundtrack: { volume: 3 } }],
  ])('keep a circuit with a newer %s whole and unopened, and sync the others', async (_name, fields) => {
    const newerCircuit = RECORD_BUILDERS.circuits(fields);
    expect((await account.writeRecord('circuits', newerCircuit)).body).toMatchObject(newerCircuit);
    await syncInOrder(phone, laptop);
    expect(laptop.listCircuitTitles()).toEqual(['Blink']);
    const path = `circuits/${newerCircuit.id}`;
    expect([...laptop.partition.store.getState().unreadablePaths]).toEqual([path]);
    expect(JSON.parse(laptop.storage.values.get(`blinkbench/users/user/${path}`)).record).toMatchObject(newerCircuit);
    expect([...laptop.storage.values.keys()].filter((key) => key.includes('/backups/'))).toEqual([]);

    server.requests.length = 0;
    await runSyncPass(laptop, ['circuits']);
    expect(server.requests).toHaveLength(1);
  });

  it('fetch a synced record again when its local copy is corrupt', async () => {
    await runSyncPass(phone);
    phone.storage.values.set(`blinkbench/users/user/circuits/${phone.listRecords('circuits')[0].id}`, '{"format');
    const restarted = await openSyncDevice(server.url, account.token, phone);
    await runSyncPass(restarted);
    expect(restarted.listCircuitTitles()).toEqual(['Blink']);
    expect(restarted.partition.store.getState().unreadablePaths.size).toBe(0);
  });

  it('upload again after the restore of a backup, also once others have written past the cursor', async () => {
    const restoreBackup = await server.backUpRecords(account.user.id);
    await runSyncPass(phone);
    restoreBackup();
    for (const title of ['One', 'Two']) await writeCircuit(laptop, { ...LED_CIRCUIT, title });
    await syncInOrder(laptop, phone, laptop);
    for (const device of [phone, laptop]) expect(device.listCircuitTitles()).toEqual(['Blink', 'One', 'Two']);
  });
});

describe('work', () => {
  const startedAt = '2026-01-01T00:00:00.000Z';

  it.each([
    ['an answer over a step that was only opened', 'lesson-work/a.b', { source: 'x' }, { isPassed: true }, 0],
    ['a passed answer over a failed one', 'lesson-work/a.b', { source: 'x', isPassed: true }, { source: 'y' }, 0],
    ['the newer challenge circuit', 'challenge-work/a', { circuit: 'x' }, { circuit: 'y' }, 1],
    ['an attempt finished', 'competition-attempts/latest', { startedAt, isFinished: true }, { startedAt }, 0],
  ])('keeps %s, whichever device syncs first', async (_name, path, older, newer, expectedIndex) => {
    for (const [index, order] of [
      [phone, laptop],
      [laptop, phone],
    ].entries()) {
      await writeDocument(getReference(phone, path + index), older);
      await writeDocument(getReference(laptop, path + index), newer);
      await syncInOrder(...order, ...order, ...order);
      for (const device of order) {
        expect(readDocument(getReference(device, path + index))).toEqual([older, newer][expectedIndex]);
      }
    }
  });

  it('syncs a reset, keeps the identity of a value through its upload, and leaves drafts on the device', async () => {
    const reference = getReference(phone, 'game-programs/a');
    await writeDocument(reference, { roots: [] });
    await writeDocument(getReference(phone, 'circuit-drafts/a'), {});
    const value = readDocument(reference);
    await syncInOrder(phone, laptop);
    expect(readDocument(reference)).toBe(value);
    expect([...laptop.partition.store.getState().documents.keys()]).toEqual(['game-programs/a']);

    await writeDocument(reference, undefined);
    await syncInOrder(phone, laptop);
    expect(laptop.partition.store.getState()).toMatchObject({ documents: new Map(), unreadablePaths: new Set() });
  });

  it.each([true, false])("moves a guest's newer work over the account's (on the device: %s)", async (isOnDevice) => {
    const guest = await openTestDevice({ ownerId: 'guest', getTimeMs });
    await writeDocument(getReference(isOnDevice ? phone : laptop, 'challenge-work/a'), { circuit: 'account' });
    await runSyncPass(isOnDevice ? phone : laptop);
    await writeDocument(getReference(guest, 'challenge-work/a'), { circuit: 'guest' });
    await mergeGuestData(phone, guest.partition);
    await syncInOrder(phone, phone, laptop);
    expect(readDocument(getReference(laptop, 'challenge-work/a'))).toEqual({ circuit: 'guest' });
    expect(guest.storage.values.size).toBe(0);
  });
});

describe('conflicts', () => {
  it.each([
    ['older', 'rename', ['Newer', 'Older (copy)']],
    ['newer', 'rename', ['Newer', 'Older (copy)']],
    ['older', 'deletion', ['Older (copy)']],
    ['newer', 'deletion', ['Older (copy)']],
  ])('keep one copy when the %s change syncs first and the newer is a %s', async (first, change, expectedTitles) => {
    const circuit = await writeCircuit(phone, LED_CIRCUIT);
    await syncInOrder(phone, laptop);
    await writeCircuit(phone, { ...circuit, title: 'Older' });
    if (change === 'rename') await writeCircuit(laptop, { ...circuit, title: 'Newer' });
    else await writeDeletion(laptop, 'circuits', circuit.id);
    await syncInOrder(first === 'older' ? phone : laptop, laptop, phone, laptop);
    for (const device of [phone, laptop]) expect(device.listCircuitTitles()).toEqual(expectedTitles);
    expect(laptop.listRecords('circuits').find(({ id }) => id === circuit.id)?.title).toBe(
      change === 'rename' ? 'Newer' : undefined,
    );
    expect(phone.conflictCopies).toEqual([{ kind: 'circuits', title: 'Older (copy)' }]);
  });

  it('are not reported again when a corrupt copy is fetched again', async () => {
    const circuit = await writeCircuit(phone, LED_CIRCUIT);
    await syncInOrder(phone, laptop);
    await writeCircuit(phone, { ...circuit, title: 'Older' });
    await writeCircuit(laptop, { ...circuit, title: 'Newer' });
    await syncInOrder(phone, laptop, phone);
    const copy = phone.listRecords('circuits').find(({ id }) => id !== circuit.id);
    phone.storage.values.set(`blinkbench/users/user/circuits/${copy.id}`, '{"format');
    const restarted = await openSyncDevice(server.url, account.token, phone);
    await runSyncPass(restarted);
    expect(restarted.listCircuitTitles()).toEqual(['Newer', 'Older (copy)']);
    expect(restarted.conflictCopies).toEqual([]);
  });

  it('keep both layouts when two devices change different buttons', async () => {
    const layout = await writeLayout(phone, { name: 'Car', bindings: {} });
    await syncInOrder(phone, laptop);
    await writeLayout(phone, { ...layout, bindings: { up: 'F' } });
    await writeLayout(laptop, { ...layout, bindings: { down: 'B' } });
    await syncInOrder(phone, laptop, phone);
    expect(phone.listRecords('layouts')).toMatchObject([
      { name: 'Car', bindings: { down: 'B' } },
      { name: 'Car (copy)', bindings: { up: 'F' } },
    ]);
  });

  it('keep an edit that a client without version vectors overwrites or deletes', async () => {
    const { id } = await writeCircuit(phone, LED_CIRCUIT);
    await runSyncPass(phone);
    for (const title of ['First', 'Second']) {
      await account.writeRecord('circuits', { ...LED_CIRCUIT, id, title, updatedAt: new Date(getTimeMs()) });
    }
    await runSyncPass(phone);
    expect(phone.listCircuitTitles()).toEqual(['Blink (copy)', 'Second']);

    const { body } = await account.sendRequest('DELETE', `/circuits?id=${id}`);
    expect(body).toEqual({ id, updatedAt: expect.any(String), deleted: true });
    await runSyncPass(phone);
    expect(phone.listCircuitTitles()).toEqual(['Blink (copy)']);
    expect(phone.onCircuitDeleted).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ title: 'Second' }));
  });

  it.each(['before', 'after'])('keep step 8 when it syncs %s a newer step 2', async (order) => {
    await writeProgress(phone, { lessonId, stepIndex: 8, status: 'inProgress' });
    await writeProgress(laptop, { lessonId, stepIndex: 2, status: 'inProgress' });
    await syncInOrder(order === 'before' ? phone : laptop, laptop, phone, laptop);
    for (const device of [phone, laptop]) expect(device.listRecords('progress')).toMatchObject([{ stepIndex: 8 }]);
  });

  it("remove a deleted circuit's key after sync, whatever reply another tab is waiting for", async () => {
    const { id } = await writeCircuit(phone, LED_CIRCUIT);
    const otherTab = await openSyncDevice(server.url, account.token, { storage: phone.storage, getTimeMs });
    phone.apiClient.interceptors.response.use(async (response) => {
      if (response.config.method === 'put') {
        await writeDeletion(otherTab, 'circuits', id).then(() => runSyncPass(otherTab));
      }
      return response;
    });
    await runSyncPass(phone);
    expect([...phone.storage.values.keys()].filter((key) => key.includes(id))).toEqual([]);
  });

  it.each(['before', 'after'])('keep a lesson done that syncs %s a newer unfinished version', async (order) => {
    await writeProgress(phone, { lessonId, stepIndex: 6, status: 'done' });
    await writeProgress(laptop, { lessonId, stepIndex: 1, status: 'inProgress' });
    await syncInOrder(order === 'before' ? phone : laptop, laptop, phone, laptop);
    for (const device of [phone, laptop]) expect(device.listRecords('progress')).toMatchObject([{ status: 'done' }]);
  });

  it.each([
    [5, 1],
    [1, 5],
  ])('keep the further of step %i on the server and step %i from a guest', async (accountStepIndex, guestStepIndex) => {
    const guest = await openTestDevice({ ownerId: 'guest', getTimeMs });
    const writes = [[laptop, accountStepIndex] as const, [guest, guestStepIndex] as const];
    // The further side is written first, so that it is the older one.
    for (const [device, stepIndex] of writes.sort((first, second) => second[1] - first[1])) {
      await writeProgress(device, { lessonId, stepIndex, status: 'inProgress' });
    }
    await mergeGuestData(phone, guest.partition);
    await syncInOrder(laptop, phone, laptop);
    for (const device of [phone, laptop]) expect(device.listRecords('progress')).toMatchObject([{ stepIndex: 5 }]);
  });
});
