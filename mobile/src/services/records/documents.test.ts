import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { openTestDevice } from '../testing/test-device';
import {
  applyDocumentUpdate,
  readDocument,
  subscribeToDocument,
  writeDocument,
  writeDocumentUpdates,
} from './documents';

const schema = z.array(z.string());
const STORAGE_KEY = 'blinkbench/users/user/documents/notes/first';

async function openTab(storage?: Awaited<ReturnType<typeof openTestDevice>>['storage']) {
  const device = await openTestDevice({ storage });
  const reference = { partition: device.partition, schema, path: 'notes/first' };
  const externalValues: unknown[] = [];
  subscribeToDocument(reference, ({ value, isExternal }) => isExternal && externalValues.push(value));
  return {
    ...device,
    reference,
    externalValues,
    readLines: () => readDocument(reference),
    appendLine: (line: string) => applyDocumentUpdate(reference, (lines = []) => [...lines, line]),
    writeUpdates: () => writeDocumentUpdates(reference),
    receiveStorageEvent: () => device.partition.reloadKey(STORAGE_KEY),
  };
}

describe('in one tab', () => {
  it('returns an update at once, and the same object after it is written', async () => {
    const tab = await openTab();
    tab.appendLine('a');
    const lines = tab.readLines();
    expect(lines).toEqual(['a']);
    await tab.writeUpdates();
    expect(tab.readLines()).toBe(lines);
    expect(tab.externalValues).toEqual([]);
    expect((await openTab(tab.storage)).readLines()).toEqual(['a']);
  });

  it('keeps an update that is applied during a write', async () => {
    const tab = await openTab();
    const { setItem } = tab.storage;
    tab.storage.setItem = (key, value) => {
      tab.storage.setItem = setItem;
      tab.appendLine('b');
      return setItem(key, value);
    };
    tab.appendLine('a');
    await tab.writeUpdates();
    await tab.writeUpdates();
    expect((await openTab(tab.storage)).readLines()).toEqual(['a', 'b']);
    expect(tab.externalValues).toEqual([]);
  });

  it('keeps the updates of a failed write for the next one', async () => {
    const tab = await openTab();
    tab.storage.freeKeyCount = 0;
    tab.appendLine('a');
    await expect(tab.writeUpdates()).rejects.toMatchObject({ reason: 'storageFull' });
    expect(tab.readLines()).toEqual(['a']);
    tab.storage.freeKeyCount = 1;
    await tab.writeUpdates();
    expect((await openTab(tab.storage)).readLines()).toEqual(['a']);
  });

  it.each(['document', 'partition'])('drops unwritten updates when the %s is deleted', async (target) => {
    const tab = await openTab();
    tab.appendLine('a');
    await (target === 'document' ? writeDocument(tab.reference, undefined) : tab.partition.clear());
    await tab.writeUpdates();
    expect(tab.readLines()).toBeUndefined();
    expect(tab.storage.values.size).toBe(0);
  });
});

describe('in two tabs', () => {
  it("reports the other tab's write as external", async () => {
    const firstTab = await openTab();
    const secondTab = await openTab(firstTab.storage);
    secondTab.appendLine('a');
    await secondTab.writeUpdates();
    await firstTab.receiveStorageEvent();
    expect(firstTab.externalValues).toEqual([['a']]);
  });

  it("reports the other tab's write if a write finds it before the storage event", async () => {
    const firstTab = await openTab();
    const secondTab = await openTab(firstTab.storage);
    firstTab.appendLine('a');
    secondTab.appendLine('b');
    await secondTab.writeUpdates();
    await firstTab.writeUpdates();
    await firstTab.receiveStorageEvent();
    expect(firstTab.externalValues).toEqual([['b', 'a']]);
  });

  it('stores each update exactly once, in any order of updates, writes and storage events', async () => {
    const actionArbitrary = fc.constantFrom('appendLine', 'writeUpdates', 'receiveStorageEvent');
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(fc.nat(1), actionArbitrary), { size: 'medium' }), async (steps) => {
        const firstTab = await openTab();
        const tabs = [firstTab, await openTab(firstTab.storage)];
        for (const [index, [tabIndex, action]] of steps.entries()) await tabs[tabIndex][action](String(index));
        for (const tab of tabs) await tab.writeUpdates();
        for (const tab of tabs) await tab.receiveStorageEvent();
        const expected = steps.flatMap(([, action], index) => (action === 'appendLine' ? [String(index)] : []));
        for (const tab of tabs) expect((tab.readLines() ?? []).toSorted()).toEqual(expected.toSorted());
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
