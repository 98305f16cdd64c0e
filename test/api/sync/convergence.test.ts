import { randomUUID } from 'node:crypto';
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  getRecordId,
  isFurtherProgress,
  isTombstone,
  type Progress,
  type RecordHeader,
} from '@blinkbench/contracts/records';
import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { RequestError } from '@blinkbench/mobile/src/services/api/request-error';
import {
  writeCircuit,
  writeDeletion,
  writeLayout,
  writeProgress,
  writeSubmission,
} from '@blinkbench/mobile/src/services/records/record-writes';
import { SaveError } from '@blinkbench/mobile/src/services/records/save-error';
import { runSyncPass } from '@blinkbench/mobile/src/services/sync/sync-pass';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { signUpAccount } from '../support/http-client';
import { describeEachServer } from '../support/server-kinds';
import { openSyncDevice, type SyncDevice } from '../support/sync-device';

const IDS = { circuits: [randomUUID(), randomUUID()], layouts: [randomUUID()], progress: [randomUUID(), randomUUID()] };

const deviceIndex = fc.nat(2);
const editArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('circuits' as const),
      id: fc.constantFrom(...IDS.circuits),
      isDeletion: fc.constantFrom(false, false, true),
    }),
  },
  fc.record({ kind: fc.constant('layouts' as const), id: fc.constantFrom(...IDS.layouts), isDeletion: fc.boolean() }),
  fc.record({ kind: fc.constant('progress' as const), id: fc.constantFrom(...IDS.progress), stepIndex: fc.nat(8) }),
  fc.record({ kind: fc.constant('submissions' as const) }),
);
const passArbitrary = fc.record({
  fault: fc.constantFrom('none', 'dropRequest', 'loseReply', 'editInFlight'),
  faultMethod: fc.constantFrom('get', 'put', 'put', 'post'),
  /** How many requests with `faultMethod` succeed before the fault. */
  faultIndex: fc.nat(1),
  inFlightEdit: editArbitrary,
});
const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ deviceIndex, edit: editArbitrary }) },
  { weight: 3, arbitrary: fc.record({ deviceIndex, pass: passArbitrary }) },
  {
    weight: 3,
    arbitrary: fc.record({ deviceIndex, event: fc.constantFrom('restart', 'race', 'backUp', 'restore', 'toggleFull') }),
  },
);
const clockSkewArbitrary = fc.constantFrom(0, 1, -5000, 3_600_000, -86_400_000);

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

/** What the users did, recorded without the version vectors under test. A version's label is its unique title. */
class History {
  editCount = 0;
  /** For each saved version, the label that the device showed when the edit was made. */
  readonly parentLabels = new Map<string, string | undefined>();
  readonly deletedLabels: string[] = [];
  readonly progress: Progress[] = [];
  readonly submissionIds: string[] = [];

  listAncestry(label: string | undefined): string[] {
    return label === undefined ? [] : [label, ...this.listAncestry(this.parentLabels.get(label))];
  }
}

function getLabel(record): string {
  return (record.title ?? record.name).replaceAll(' (copy)', '');
}

function expectInjectedFault(error: unknown) {
  if (!(error instanceof SaveError || error instanceof RequestError)) throw error;
  expect(['unreachable', 'storageFull']).toContain(error.reason);
}

async function writeEdit(device: SyncDevice, edit: Generated<typeof editArbitrary>, history: History) {
  const label = `Edit ${history.editCount++}`;
  if (edit.kind === 'submissions') {
    const { id } = await writeSubmission(device, { challengeId: randomUUID(), passed: true, score: 1 });
    return history.submissionIds.push(id);
  }
  const { kind, id } = edit;
  if (kind === 'progress') {
    const progress = { lessonId: id, stepIndex: edit.stepIndex, status: edit.stepIndex === 8 ? 'done' : 'inProgress' };
    await writeProgress(device, progress);
    return history.progress.push(progress);
  }
  const [parentLabel] = device
    .listRecords(kind)
    .filter((record) => record.id === id)
    .map(getLabel);
  if (edit.isDeletion) {
    await writeDeletion(device, kind, id);
    return history.deletedLabels.push(parentLabel);
  }
  if (kind === 'circuits') await writeCircuit(device, { ...LED_CIRCUIT, id, title: label });
  else await writeLayout(device, { id, name: label, bindings: {} });
  return history.parentLabels.set(label, parentLabel);
}

function applyEdit(...parameters: Parameters<typeof writeEdit>) {
  return writeEdit(...parameters).catch(expectInjectedFault);
}

async function runFaultyPass(device: SyncDevice, pass: Generated<typeof passArbitrary>, history: History) {
  const { request, response } = device.apiClient.interceptors;
  let requestCount = 0;
  let fault = 'none';
  const requestInterceptorId = request.use((config) => {
    fault = config.method === pass.faultMethod && requestCount++ === pass.faultIndex ? pass.fault : 'none';
    if (fault === 'dropRequest') throw new RequestError('unreachable');
    return config;
  });
  const responseInterceptorId = response.use(async (reply) => {
    if (fault === 'loseReply') throw new RequestError('unreachable');
    if (fault === 'editInFlight') await applyEdit(device, pass.inFlightEdit, history);
    return reply;
  });
  await runSyncPass(device).catch(expectInjectedFault);
  request.eject(requestInterceptorId);
  response.eject(responseInterceptorId);
}

/** Syncs with no faults. A round can requeue a version, the next uploads it, and the last downloads it everywhere. */
async function drainQueues(devices: SyncDevice[]) {
  for (const { storage } of devices) storage.isFull = false;
  for (const device of [...devices, ...devices, ...devices]) await runSyncPass(device);
}

function assertProgressIsMonotonic({ partition }: SyncDevice) {
  partition.store.subscribe(({ entries }, previous) => {
    for (const [id, { record }] of previous.entries.progress) {
      expect(isFurtherProgress(record, entries.progress.get(id).record)).toBe(false);
    }
  });
}

function indexById(records: RecordHeader[]) {
  return Object.fromEntries(records.map((record) => [getRecordId(record), record]));
}

describeEachServer((server) => {
  const clockSkews = fc.array(clockSkewArbitrary, { minLength: 3, maxLength: 3 });

  async function openDevices(clockSkewsMs: number[]) {
    const account = await signUpAccount(server.url);
    const history = new History();
    // The clocks advance only on every second edit, so that timestamps also tie.
    const getTrueTimeMs = () => Date.UTC(2026, 0, 1) + Math.floor(history.editCount / 2) * 1000;
    async function openDevice(options: Parameters<typeof openSyncDevice>[2]) {
      const device = await openSyncDevice(server.url, account.token, options);
      assertProgressIsMonotonic(device);
      return device;
    }
    const devices = await Promise.all(
      clockSkewsMs.map((skewMs) => openDevice({ getTimeMs: () => getTrueTimeMs() + skewMs })),
    );
    return { account, history, devices, openDevice };
  }

  async function assertNoDataLoss(clockSkewsMs: number[], actions: Generated<typeof actionArbitrary>[]) {
    const { account, history, devices, openDevice } = await openDevices(clockSkewsMs);
    let restoreBackup = await server.backUpRecords(account.user.id);
    for (const action of actions) {
      const device = devices[action.deviceIndex];
      if ('edit' in action) await applyEdit(device, action.edit, history);
      else if ('pass' in action) await runFaultyPass(device, action.pass, history);
      else if (action.event === 'restart') devices[action.deviceIndex] = await openDevice(device);
      else if (action.event === 'backUp') restoreBackup = await server.backUpRecords(account.user.id);
      else if (action.event === 'restore') await restoreBackup();
      else if (action.event === 'toggleFull') device.storage.isFull = !device.storage.isFull;
      else await Promise.all(devices.map((racer) => runSyncPass(racer).catch(expectInjectedFault)));
    }
    await drainQueues(devices);

    for (const kind of RECORD_KINDS) {
      const { records } = await account.pullAll(kind);
      const indexContent = (list: object[]) => indexById(list.map((record) => RECORD_SCHEMAS[kind].parse(record)));
      const expected = indexContent(records.filter((record) => !isTombstone(record)));
      for (const device of devices) expect(indexContent(device.listRecords(kind))).toEqual(expected);
    }
    expect(devices.flatMap((device) => [...device.listEntries('pending'), ...device.listEntries('failed')])).toEqual(
      [],
    );

    const [{ listRecords }] = devices;
    const presentLabels = [...listRecords('circuits'), ...listRecords('layouts')].map(getLabel);
    const accountedLabels = [...presentLabels, ...history.deletedLabels].flatMap((label) =>
      history.listAncestry(label),
    );
    expect([...history.parentLabels.keys()].filter((label) => !accountedLabels.includes(label))).toEqual([]);
    // A backup can hold a version under its own id that has since become a copy.
    const isRestored = actions.some((action) => action.event === 'restore');
    if (!isRestored) expect(presentLabels).toEqual([...new Set(presentLabels)]);
    expect(
      listRecords('submissions')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(history.submissionIds.sort());
    const finalProgress = indexById(listRecords('progress'));
    expect(history.progress.filter((saved) => isFurtherProgress(saved, finalProgress[saved.lessonId]))).toEqual([]);
  }

  async function checkSequentialEdits(
    clockSkewsMs: number[],
    turns: [number, Generated<typeof editArbitrary>[], Generated<typeof passArbitrary>][],
  ) {
    const { history, devices } = await openDevices(clockSkewsMs);
    for (const [index, edits, pass] of turns) {
      await runSyncPass(devices[index]);
      for (const edit of edits) await applyEdit(devices[index], { ...edit, isDeletion: false }, history);
      await runFaultyPass(
        devices[index],
        { ...pass, inFlightEdit: { ...pass.inFlightEdit, isDeletion: false } },
        history,
      );
      await runSyncPass(devices[index]);
    }
    await drainQueues(devices);
    const records = [...devices[0].listRecords('circuits'), ...devices[0].listRecords('layouts')];
    expect(records.filter(({ id }) => ![...IDS.circuits, ...IDS.layouts].includes(id))).toEqual([]);
  }

  it('loses no saved version on three devices, under races, lost messages, full storage and restored backups', async () => {
    const actions = fc.array(actionArbitrary, { minLength: 20, maxLength: 50, size: 'max' });
    const numRuns = Number(process.env.RUNS ?? (server.name === 'fake' ? 30 : 6));
    await fc.assert(fc.asyncProperty(clockSkews, actions, assertNoDataLoss), {
      seed: 20260101,
      numRuns,
      endOnFailure: true,
    });
  });

  it('makes no copy of edits that follow one another', async () => {
    const turns = fc.array(fc.tuple(deviceIndex, fc.array(editArbitrary), passArbitrary), {
      minLength: 6,
      maxLength: 8,
    });
    await fc.assert(fc.asyncProperty(clockSkews, turns, checkSequentialEdits), { seed: 20260101, numRuns: 3 });
  });
});
