import type { RecordKind } from '@blinkbench/contracts/records';
import { LED_CIRCUIT, RECORD_BUILDERS } from '@blinkbench/contracts/testing';
import { beforeAll, expect, it } from 'vitest';
import { TEST_PASSWORD, signUpAccount, type TestAccount } from '../support/http-client';

const [BOARD] = LED_CIRCUIT.components;
const [WIRE] = LED_CIRCUIT.wires;
const FIVE_WIRES = [2, 3, 4, 5, 6].map((pin) => ({ id: `w${pin}`, fromPin: 'uno:13', toPin: `uno:${pin}` }));
const SIXTY_ONE_COMPONENTS = Array.from({ length: 61 }, (_, index) => ({ ...BOARD, id: `d${index}`, type: 'led' }));

const INVALID_RECORDS: [description: string, kind: RecordKind, fields: object, expectedField: string][] = [
  ['an id that is no UUID', 'circuits', { id: "1' or '1'='1" }, 'id'],
  ['a blank title', 'circuits', { title: '  ' }, 'title'],
  ['a 61-character title', 'circuits', { title: 'x'.repeat(61) }, 'title'],
  ['U+0000 in a text column', 'circuits', { title: 'a\0b' }, 'title'],
  ['U+0000 in JSON', 'circuits', { program: { source: '\0' } }, 'program.source'],
  ['an unpaired surrogate', 'circuits', { program: { blocks: { names: ['\ud83d'] } } }, 'program.blocks.names[0]'],
  ['a part type that is no text', 'circuits', { components: [{ ...BOARD, type: 7 }] }, 'components[0].type'],
  ['a position that is no number', 'circuits', { components: [{ ...BOARD, x: 'left' }] }, 'components[0].x'],
  ['a malformed version vector', 'circuits', { versionVector: { a1: 'today' } }, 'versionVector.a1'],
  ['work without a collection', 'work', { id: 'answer' }, 'id'],
  ['61 components', 'circuits', { components: SIXTY_ONE_COMPONENTS, wires: [] }, 'components'],
  ['a repeated wire', 'circuits', { wires: [WIRE, { ...WIRE, id: 'w9' }] }, 'wires'],
  ['five wires on a pin', 'circuits', { wires: FIVE_WIRES }, 'wires'],
  ['a deleted flag that is no boolean', 'circuits', { deleted: 'yes' }, 'deleted'],
  ['a timestamp that is no date', 'progress', { updatedAt: '2025-02-30T00:00:00Z' }, 'updatedAt'],
  ['the year zero', 'progress', { updatedAt: '0000-01-01T00:00:00Z' }, 'updatedAt'],
  ['a step index above int32', 'progress', { stepIndex: 2 ** 31 }, 'stepIndex'],
  ['an unknown status', 'progress', { status: 'finished' }, 'status'],
  ['a score above 100', 'submissions', { score: 101 }, 'score'],
  ['a 21-character command', 'layouts', { bindings: { up: 'x'.repeat(21) } }, 'bindings.up'],
  ['a command that is not ASCII', 'layouts', { releaseBindings: { up: 'ñ' } }, 'releaseBindings.up'],
];

export function defineValidationTests(server: { url: string }) {
  let account: TestAccount;
  beforeAll(async () => void (account = await signUpAccount(server.url)));

  it.each(INVALID_RECORDS)('refuses %s and names the field', async (_description, kind, fields, field) => {
    expect(await account.writeRecord(kind, RECORD_BUILDERS[kind](fields))).toMatchObject({
      status: 400,
      body: { code: 'invalid-request', field, message: expect.stringContaining(field) },
    });
    expect((await account.pullAll(kind)).records).toEqual([]);
  });

  it.each([
    ['email', 'maker.example.com'],
    ['password', 'seven77'],
    ['displayName', ' '],
    ['displayName', 'a\0'],
    ['locale', 'english please'],
  ])('refuses a sign-up with the %s %j', async (field, value) => {
    const request = { email: 'valid@example.com', password: TEST_PASSWORD, displayName: 'Maker', [field]: value };
    expect(await account.sendRequest('POST', '/auth/signup', request)).toMatchObject({ status: 400, body: { field } });
  });

  it('refuses a malformed cursor, and a malformed, deeply nested or oversized body', async () => {
    const { sendRequest } = account;
    expect((await sendRequest('GET', '/circuits?cursor=abc')).body.field).toBe('cursor');
    for (const body of ['', '{"id":', 'null', '['.repeat(50_000) + ']'.repeat(50_000)]) {
      expect((await sendRequest('PUT', '/circuits', body)).status).toBe(400);
    }
    const oversized = RECORD_BUILDERS.circuits({ program: { source: 'x'.repeat(1024 * 1024) } });
    expect(await sendRequest('PUT', '/circuits', oversized)).toMatchObject({
      status: 413,
      body: { code: 'body-too-large' },
    });
  });
}
