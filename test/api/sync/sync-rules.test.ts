import { randomUUID } from 'node:crypto';
import { LED_CIRCUIT, RECORD_BUILDERS } from '@blinkbench/contracts/testing';
import { mergeGuestData } from '@blinkbench/mobile/src/services/records/guest-merge';
import { writeCircuit, writeDeletion, writeProgress } from '@blinkbench/mobile/src/services/records/record-writes';
import { requeueFailedEntries, runSyncPass } from '@blinkbench/mobile/src/services/sync/sync-pass';
import { openTestDevice } from '@blinkbench/mobile/src/services/testing/test-device';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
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
    phone.storage.freeKeyCount = 0;
    await expect(runSyncPass(phone)).rejects.toMatchObject({ reason: 'storageFull' });
    expect(phone.listEntries('pending')).toEqual([]);
    phone.storage.freeKeyCount = Infinity;
    await runSyncPass(phone);
    expect(phone.listCircuitTitles()).toEqual(['Blink', 'Remote']);
  });

  it('keep a record from a newer app as unreadable, and sync the others', async () => {
    const newerCircuit = RECORD_BUILDERS.circuits({ program: { blocks: { formatVersion: 99 } } });
    await account.writeRecord('circuits', newerCircuit);
    await syncInOrder(phone, laptop);
    expect(laptop.listCircuitTitles()).toEqual(['Blink']);
    expect([...laptop.partition.store.getState().unreadablePaths]).toEqual([`circuits/${newerCircuit.id}`]);
  });
});

describe('conflicts', () => {
  it('keep the older unsynced circuit edit as a copy', async () => {
    const circuit = await writeCircuit(phone, LED_CIRCUIT);
    await syncInOrder(phone, laptop);
    await writeCircuit(phone, { ...circuit, title: 'Older' });
    await writeCircuit(laptop, { ...circuit, title: 'Newer' });
    await syncInOrder(laptop, phone, laptop);
    expect(laptop.listRecords('circuits')).toMatchObject([
      { title: 'Older (copy)' },
      { id: circuit.id, title: 'Newer' },
    ]);
    expect(phone.conflictCopies).toHaveLength(1);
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
