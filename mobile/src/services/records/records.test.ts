import { randomUUID } from 'node:crypto';
import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { openTestDevice } from '../testing/test-device';
import { mergeGuestData } from './guest-merge';
import { writeCircuit, writeDeletion, writeLayout, writeProgress, writeSubmission } from './record-writes';
import { GUEST_OWNER_ID } from './storage-keys';
import { serializeDocument } from './stored-formats';

const lessonId = randomUUID();

describe('local records', () => {
  it('reopen identical after a restart, for their own user only', async () => {
    const device = await openTestDevice();
    const circuit = await writeCircuit(device, LED_CIRCUIT);
    const { storage } = device;
    const [writerId] = Object.keys(circuit.versionVector);
    expect(JSON.parse(storage.values.get(`blinkbench/users/user/circuits/${circuit.id}`) ?? '')).toEqual({
      formatVersion: 1,
      record: {
        ...LED_CIRCUIT,
        id: circuit.id,
        updatedAt: circuit.updatedAt,
        deleted: false,
        versionVector: { [writerId]: circuit.updatedAt },
      },
      sync: { status: 'pending' },
      writerId,
    });
    expect((await openTestDevice({ storage })).listRecords('circuits')).toEqual([circuit]);
    expect((await openTestDevice({ storage, ownerId: 'use' })).listRecords('circuits')).toEqual([]);
  });

  it('are stamped 1 ms after a previous version from the future', async () => {
    const device = await openTestDevice({ getTimeMs: () => Date.UTC(2040, 0, 1) });
    const circuit = await writeCircuit(device, LED_CIRCUIT);
    expect((await writeCircuit({ ...device, getTimeMs: () => 0 }, circuit)).updatedAt).toBe('2040-01-01T00:00:00.001Z');
  });

  it('keep a finished lesson finished', async () => {
    const device = await openTestDevice();
    const finished = await writeProgress(device, { lessonId, stepIndex: 6, status: 'done' });
    await writeProgress(device, { lessonId, stepIndex: 1, status: 'inProgress' });
    expect(device.listRecords('progress')).toEqual([finished]);
  });

  it('leave a tombstone for an account, and nothing for a guest', async () => {
    for (const [ownerId, expectedKeyCount] of [['user', 1] as const, [GUEST_OWNER_ID, 0] as const]) {
      const device = await openTestDevice({ ownerId });
      await writeDeletion(device, 'circuits', (await writeCircuit(device, LED_CIRCUIT)).id);
      expect(device.listRecords('circuits')).toEqual([]);
      expect(device.storage.values.size).toBe(expectedKeyCount);
    }
  });

  it('report a failed save, change nothing and keep working', async () => {
    const device = await openTestDevice();
    const circuit = await writeCircuit(device, LED_CIRCUIT);
    const program = { ...circuit.program, source: 'x'.repeat(700_000) };
    await expect(writeCircuit(device, { ...circuit, title: '' })).rejects.toMatchObject({ reason: 'invalid' });
    await expect(writeCircuit(device, { ...circuit, program })).rejects.toMatchObject({ reason: 'tooLarge' });
    device.storage.freeKeyCount = 0;
    await expect(writeCircuit(device, LED_CIRCUIT)).rejects.toMatchObject({ reason: 'storageFull' });
    expect(device.listRecords('circuits')).toEqual([circuit]);
    await writeDeletion(device, 'circuits', circuit.id);
    expect(device.listRecords('circuits')).toEqual([]);
  });

  it.each(['{"formatVersion":1,"rec', '{"formatVersion":2,"record":{},"sync":{"status":"synced"}}'])(
    'report and keep the unreadable value %s',
    async (text) => {
      const firstLaunch = await openTestDevice();
      const { storage } = firstLaunch;
      await writeCircuit(firstLaunch, LED_CIRCUIT);
      storage.values.set(`blinkbench/users/user/progress/${lessonId}`, text);

      const device = await openTestDevice({ storage });
      expect(device.listCircuitTitles()).toEqual(['Blink']);
      expect([...device.partition.store.getState().unreadablePaths]).toEqual([`progress/${lessonId}`]);
      await writeProgress(device, { lessonId, stepIndex: 1, status: 'inProgress' });
      expect(storage.values.get(`blinkbench/users/user/backups/progress/${lessonId}`)).toBe(text);
    },
  );

  it('keep both versions when two tabs save the same circuit', async () => {
    const firstTab = await openTestDevice();
    const circuit = await writeCircuit(firstTab, LED_CIRCUIT);
    const secondTab = await openTestDevice({ storage: firstTab.storage });
    await writeCircuit(firstTab, { ...LED_CIRCUIT, title: 'Other' });
    await writeCircuit(firstTab, { ...circuit, title: 'First' }, { baseUpdatedAt: circuit.updatedAt });
    await writeCircuit(secondTab, { ...circuit, title: 'Second' }, { baseUpdatedAt: circuit.updatedAt });

    for (const key of firstTab.storage.values.keys()) await firstTab.partition.reloadKey(key);
    expect(firstTab.listCircuitTitles()).toEqual(['First (copy)', 'Other', 'Second']);
    expect(secondTab.conflictCopies).toMatchObject([{ title: 'First (copy)' }]);
  });

  it('save one of 500 circuits with one write, leaving the identity of the others', async () => {
    const device = await openTestDevice();
    await Promise.all(Array.from({ length: 500 }, () => writeCircuit(device, LED_CIRCUIT)));
    const circuitsBefore = new Set(device.listRecords('circuits'));
    const setItem = vi.spyOn(device.storage, 'setItem');
    await writeCircuit(device, { ...[...circuitsBefore][250], title: 'Edited' });
    expect(setItem).toHaveBeenCalledOnce();
    expect(device.listRecords('circuits').filter((circuit) => !circuitsBefore.has(circuit))).toHaveLength(1);
  });

  it('are not written again after their partition was destroyed', async () => {
    const device = await openTestDevice();
    await writeCircuit(device, LED_CIRCUIT);
    await Promise.all([device.partition.destroy(), writeCircuit(device, LED_CIRCUIT)]);
    expect(device.storage.values.size).toBe(0);
  });
});

describe('the guest merge', () => {
  it('moves records and documents, and resumes after an interruption', async () => {
    const guest = await openTestDevice({ ownerId: GUEST_OWNER_ID });
    const { storage } = guest;
    await writeCircuit(guest, LED_CIRCUIT);
    await writeProgress(guest, { lessonId, stepIndex: 2, status: 'inProgress' });
    await writeLayout(guest, { name: 'Car', bindings: { up: 'F' } });
    await writeSubmission(guest, { challengeId: randomUUID(), passed: true, score: 100 });
    await guest.partition.runTransaction((transaction) =>
      transaction.writeDocument(z.string(), 'drafts/new', serializeDocument('draft')),
    );
    const expectedKeys = [...storage.values.keys()].map((key) => key.replace(GUEST_OWNER_ID, 'user')).sort();

    const account = await openTestDevice({ storage });
    storage.freeKeyCount = 2;
    await expect(mergeGuestData(account, guest.partition)).rejects.toMatchObject({ reason: 'storageFull' });
    expect(storage.values.size).toBe(5);
    storage.freeKeyCount = Infinity;
    await mergeGuestData(account, guest.partition);
    expect([...storage.values.keys()].sort()).toEqual(expectedKeys);
    expect(account.listEntries('pending')).toHaveLength(4);
  });

  it.each([
    [2, 4],
    [4, 2],
  ])('keeps the further of guest step %i and account step %i', async (guestStepIndex, accountStepIndex) => {
    const account = await openTestDevice();
    const guest = await openTestDevice({ ownerId: GUEST_OWNER_ID });
    await writeProgress(account, { lessonId, stepIndex: accountStepIndex, status: 'inProgress' });
    await writeProgress(guest, { lessonId, stepIndex: guestStepIndex, status: 'inProgress' });
    await mergeGuestData(account, guest.partition);
    expect(account.listRecords('progress')).toMatchObject([{ stepIndex: 4 }]);
  });
});
