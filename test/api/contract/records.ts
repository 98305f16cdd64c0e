import { RECORD_KINDS } from '@blinkbench/contracts/records';
import { RECORD_BUILDERS, createTestTimestamp } from '@blinkbench/contracts/testing';
import { parseBlockNotation } from '@blinkbench/engine/blocks';
import { beforeEach, expect, it } from 'vitest';
import { signUpAccount, type TestAccount } from '../support/http-client';
import { FUTURE_CHALLENGE, PAST_CHALLENGE } from '../support/test-content';

export function defineRecordTests(server: { url: string }) {
  let account: TestAccount;
  beforeEach(async () => void (account = await signUpAccount(server.url)));

  it.each(RECORD_KINDS)('stores %s that have only the fields of the data model', async (kind) => {
    const record = RECORD_BUILDERS[kind]();
    const { status, body } = await account.writeRecord(kind, record);
    expect(status).toBe(200);
    expect(body).toMatchObject(record);
    expect(body.ownerId ?? body.userId).toBe(account.user.id);
    expect((await account.pullAll(kind)).records).toEqual([body]);
  });

  it('returns a block program, a sketch and a 60-character title unchanged', async () => {
    const program = { blocks: parseBlockNotation('loop:\n  wait(500)'), generatedC: '', source: '// “Ω”\r\n"\\0"' };
    const circuit = RECORD_BUILDERS.circuits({ title: '💡'.repeat(60), program, deleted: undefined });
    expect((await account.writeRecord('circuits', circuit)).body).toEqual({
      ...circuit,
      ownerId: account.user.id,
      deleted: false,
    });
  });

  it.each([
    ['circuits', { title: 'Changed' }],
    ['progress', { stepIndex: 5 }],
    ['layouts', { releaseBindings: { up: 'S' } }],
  ] as const)('keeps the newer of two %s, and the stored one on a tie', async (kind, change) => {
    const record = RECORD_BUILDERS[kind]({ updatedAt: '2025-06-01T12:00:00Z' });
    const stored = (await account.writeRecord(kind, record)).body;
    for (const updatedAt of ['2025-06-01T11:59:59.999Z', '2025-06-01T14:00:00+02:00']) {
      expect((await account.writeRecord(kind, { ...record, ...change, updatedAt })).body).toEqual(stored);
    }
    const newer = { ...record, ...change, updatedAt: '2025-06-01T12:00:00.001Z' };
    expect((await account.writeRecord(kind, newer)).body).toMatchObject(newer);
  });

  it.each(['circuits', 'layouts'] as const)(
    'keeps a tombstone for %s that only a newer write replaces',
    async (kind) => {
      const record = RECORD_BUILDERS[kind]({ updatedAt: createTestTimestamp(1) });
      const tombstone = { id: record.id, updatedAt: createTestTimestamp(2), deleted: true };
      await account.writeRecord(kind, record);
      expect((await account.writeRecord(kind, { ...record, ...tombstone })).body).toEqual(tombstone);
      expect((await account.writeRecord(kind, record)).body).toEqual(tombstone);
      expect((await account.pullAll(kind)).records).toEqual([tombstone]);

      const restored = { ...record, updatedAt: createTestTimestamp(3) };
      await account.writeRecord(kind, restored);
      expect((await account.writeRecord(kind, tombstone)).body).toMatchObject(restored);
      expect((await account.pullAll(kind)).records).toMatchObject([restored]);
    },
  );

  it('keeps each of several racing edits of one version once, however often they are repeated', async () => {
    const base = RECORD_BUILDERS.circuits({ versionVector: { a: createTestTimestamp() } });
    await account.writeRecord('circuits', base);
    const edits = [1, 2, 3].map((index) => {
      const updatedAt = createTestTimestamp(index);
      return {
        ...base,
        title: `Edit ${index}`,
        updatedAt,
        versionVector: { ...base.versionVector, [index]: updatedAt },
      };
    });
    await Promise.all([...edits, ...edits].map((edit) => account.writeRecord('circuits', edit)));
    const { records } = await account.pullAll('circuits');
    expect(records.map(({ title }) => title).sort()).toEqual(['Edit 1 (copy)', 'Edit 2 (copy)', 'Edit 3']);
    expect(records.find(({ id }) => id === base.id).title).toBe('Edit 3');
  });

  it('stores work that was reset', async () => {
    const work = RECORD_BUILDERS.work({ value: null });
    expect((await account.writeRecord('work', work)).body).toMatchObject(work);
  });

  it('deletes a circuit by query, also before its first write has arrived', async () => {
    const circuit = RECORD_BUILDERS.circuits();
    const tombstone = { id: circuit.id, updatedAt: createTestTimestamp(1), deleted: true };
    const path = `/circuits?id=${circuit.id.toUpperCase()}&updatedAt=${tombstone.updatedAt}`;
    expect((await account.sendRequest('DELETE', path)).body).toEqual(tombstone);
    expect((await account.writeRecord('circuits', circuit)).body).toEqual(tombstone);
  });

  it('pulls an offline edit with an old timestamp after the cursor', async () => {
    await account.writeRecord('circuits', RECORD_BUILDERS.circuits({ updatedAt: createTestTimestamp(100) }));
    const { cursor } = await account.pullAll('circuits');
    expect((await account.pullAll('circuits', cursor)).records).toEqual([]);
    const offlineEdit = RECORD_BUILDERS.circuits({ updatedAt: '1970-01-01T00:00:00.000Z' });
    await account.writeRecord('circuits', offlineEdit);
    expect((await account.pullAll('circuits', cursor)).records).toMatchObject([offlineEdit]);
  });

  it('misses no record or tombstone when it pages during concurrent writes', async () => {
    const circuits = Array.from({ length: 110 }, (_, index) => RECORD_BUILDERS.circuits({ deleted: index % 2 === 0 }));
    const expectedIds = circuits.map(({ id }) => id).sort();
    let pendingCount = circuits.length;
    // On a slow machine, a write that waits too long for a database connection gets a 503, which a client retries.
    async function writeCircuit(circuit: unknown): Promise<number> {
      const { status } = await account.writeRecord('circuits', circuit);
      return status === 503 ? writeCircuit(circuit) : status;
    }
    const writes = circuits.map((circuit) => writeCircuit(circuit).finally(() => pendingCount--));
    const pulledIds: string[] = [];
    for (let cursor = '', isLastPull = false; !isLastPull;) {
      isLastPull = pendingCount === 0;
      const pull = await account.pullAll('circuits', cursor);
      pulledIds.push(...pull.records.map(({ id }) => id));
      cursor = pull.cursor;
    }
    expect(new Set(await Promise.all(writes))).toEqual(new Set([200]));
    expect(pulledIds.sort()).toEqual(expectedIds);
    expect((await account.sendRequest('GET', '/circuits')).body.hasMore).toBe(true);
    expect((await account.pullAll('circuits')).records.map(({ id }) => id).sort()).toEqual(expectedIds);
  });

  it('stores a repeated submission once, and never changes it', async () => {
    const submission = RECORD_BUILDERS.submissions();
    const stored = (await account.writeRecord('submissions', submission)).body;
    const altered = { ...submission, score: 100, submittedAt: createTestTimestamp(5) };
    expect((await account.writeRecord('submissions', submission)).body).toEqual(stored);
    expect((await account.writeRecord('submissions', altered)).body).toEqual(stored);
    expect((await account.pullAll('submissions')).records).toEqual([stored]);
  });

  it('checks a challenge window by submittedAt', async () => {
    const cases = [
      [PAST_CHALLENGE.id, createTestTimestamp(-1), 'challenge-closed'],
      [PAST_CHALLENGE.id, PAST_CHALLENGE.startsAt, undefined],
      [PAST_CHALLENGE.id, PAST_CHALLENGE.endsAt, undefined],
      [PAST_CHALLENGE.id, createTestTimestamp(101), 'challenge-closed'],
      [FUTURE_CHALLENGE.id, FUTURE_CHALLENGE.startsAt, 'challenge-closed'],
    ];
    for (const [challengeId, submittedAt, expectedCode] of cases) {
      const submission = RECORD_BUILDERS.submissions({ challengeId, submittedAt });
      expect((await account.writeRecord('submissions', submission)).body.code, submittedAt).toBe(expectedCode);
    }
    expect((await account.pullAll('submissions')).records).toHaveLength(2);
  });
}
