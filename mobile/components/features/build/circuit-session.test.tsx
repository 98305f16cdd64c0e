import { getCircuitContent } from '@blinkbench/contracts/records';
import { flushDeferredWrites } from '@blinkbench/mobile/src/services/deferred-writes';
import { deleteToRecent, restoreDeletion } from '@blinkbench/mobile/src/services/deleted-circuits.service';
import { editDocument, getDocument } from '@blinkbench/mobile/src/services/documents.service';
import { DRAFTS, updateCircuitDetails } from '@blinkbench/mobile/src/services/drafts.service';
import { EEPROMS } from '@blinkbench/mobile/src/services/eeprom.service';
import { getRecord } from '@blinkbench/mobile/src/services/records.service';
import { guestPartition } from '@blinkbench/mobile/src/stores/session.store';
import { randomUUID } from 'expo-crypto';
import fc from 'fast-check';

import { applyEdits, editSequenceArbitrary } from '../../../../packages/engine/src/circuit/testing';
import { openCircuitSession } from './circuit-session';
import { createExampleContent } from './examples';

const countCircuits = () => guestPartition.store.getState().entries.circuits.size;

function openSession(circuitId: string) {
  return openCircuitSession(circuitId, () => createExampleContent('blink', () => 'Blink')).getState();
}

beforeEach(() => guestPartition.clear());

it('reopens any edit sequence unchanged, both as a draft and once saved', async () => {
  await fc.assert(
    fc.asyncProperty(editSequenceArbitrary, async (edits) => {
      const circuitId = randomUUID();
      const session = openSession(circuitId);
      const expected = { ...session.content, ...applyEdits(edits) };
      session.edit(expected);
      await flushDeferredWrites();
      await guestPartition.load();
      expect(openSession(circuitId).content).toEqual(expected);

      expect(await openSession(circuitId).save()).toBe(true);
      await guestPartition.load();
      expect(getCircuitContent(getRecord('circuits', circuitId))).toEqual(expected);
      expect(getDocument(DRAFTS, circuitId)).toBeUndefined();
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('keeps an edit that is made while a save is in progress', async () => {
  const circuitId = randomUUID();
  const session = openSession(circuitId);
  void session.save();
  await Promise.resolve();
  session.edit({ wires: [] });
  await flushDeferredWrites();
  expect(openSession(circuitId).content.wires).toEqual([]);
  await openSession(circuitId).save();
  expect(countCircuits()).toBe(1);
});

it('drops the draft when edits return to the saved circuit', async () => {
  const circuitId = randomUUID();
  const session = openSession(circuitId);
  await session.save();
  for (const wires of [[], session.content.wires]) {
    session.edit({ wires });
    await flushDeferredWrites();
  }
  expect(getDocument(DRAFTS, circuitId)).toBeUndefined();
});

it('does not treat a rename as a conflicting edit', async () => {
  const circuitId = randomUUID();
  const session = openSession(circuitId);
  await session.save();
  session.edit({ wires: [] });
  await flushDeferredWrites();
  await updateCircuitDetails(circuitId, { title: 'Beacon' });
  await openSession(circuitId).save();
  expect(getRecord('circuits', circuitId)).toMatchObject({ title: 'Beacon', wires: [] });
  expect(countCircuits()).toBe(1);
});

it('keeps the draft of a second session as one copy', async () => {
  const circuitId = randomUUID();
  const [firstSession, secondSession] = [openSession(circuitId), openSession(circuitId)];
  for (const [session, title] of [
    [secondSession, 'B'],
    [firstSession, 'A1'],
    [firstSession, 'A2'],
  ] as const) {
    session.edit({ title });
    await flushDeferredWrites();
  }
  const draftIds = [...guestPartition.store.getState().documents.keys()].map((path) => path.split('/')[1]);
  expect(draftIds.map((id) => getDocument(DRAFTS, id).content.title).sort()).toEqual(['A2', 'B (copy)']);
});

it('keeps an empty circuit only once it has been named', async () => {
  const circuitId = randomUUID();
  const content = { title: 'Circuit 1', components: [], wires: [], program: { blocks: null, generatedC: '' } };
  const { edit } = openCircuitSession(circuitId, () => content).getState();
  edit({ wires: [] });
  await flushDeferredWrites();
  expect(getDocument(DRAFTS, circuitId)).toBeUndefined();
  edit({ title: 'Robot' });
  await flushDeferredWrites();
  expect(getDocument(DRAFTS, circuitId).content.title).toBe('Robot');
});

it('deletes and restores the EEPROM with its circuit', async () => {
  const circuitId = randomUUID();
  await openSession(circuitId).save();
  editDocument(EEPROMS, circuitId, () => [7]);
  const deletion = await deleteToRecent(circuitId, 'saved');
  await flushDeferredWrites();
  await restoreDeletion(deletion);
  expect([circuitId, deletion.id].map((id) => getDocument(EEPROMS, id))).toEqual([undefined, [7]]);
});
