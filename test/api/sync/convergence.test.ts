import { randomUUID } from 'node:crypto';
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  getRecordId,
  isTombstone,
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
  fc.record({ kind: fc.constant('progress' as const), id: fc.constantFrom(...IDS.progress), isDone: fc.boolean() }),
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
  fc.record({ deviceIndex, isRestart: fc.constant(true) }),
);
const clockSkewArbitrary = fc.constantFrom(0, 1, -5000, 3_600_000, -86_400_000);

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

/** A version that a device saved. `label` is its unique title or name, or the status of a lesson. */
interface Version {
  id: string;
  updatedAt: string;
  label: string;
}

async function applyEdit(device: SyncDevice, edit: Generated<typeof editArbitrary>, history: Version[]) {
  const label = `Edit ${history.length}`;
  if (edit.kind === 'submissions') {
    history.push(describeVersion(await writeSubmission(device, { challengeId: randomUUID(), passed: true, score: 1 })));
    return;
  }
  const { kind, id } = edit;
  if (kind === 'progress') {
    await writeProgress(device, {
      lessonId: id,
      stepIndex: history.length,
      status: edit.isDone ? 'done' : 'inProgress',
    });
  } else if (edit.isDeletion) await writeDeletion(device, kind, id);
  else if (kind === 'circuits') await writeCircuit(device, { ...LED_CIRCUIT, id, title: label });
  else await writeLayout(device, { id, name: label, bindings: {} });
  const entry = device.partition.store.getState().entries[kind].get(id);
  if (entry) history.push(describeVersion(entry.record));
}

function describeVersion(record): Version {
  const label = isTombstone(record) ? 'deleted' : (record.title ?? record.name ?? record.status ?? 'submitted');
  return { id: getRecordId(record), updatedAt: record.updatedAt ?? record.submittedAt, label };
}

async function runFaultyPass(device: SyncDevice, pass: Generated<typeof passArbitrary>, history: Version[]) {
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
  await runSyncPass(device).catch((error) => expect(error).toMatchObject({ reason: 'unreachable' }));
  request.eject(requestInterceptorId);
  response.eject(responseInterceptorId);
}

/** Syncs each device twice with no faults. Returns the titles of the queued circuits that the server never stored. */
async function drainQueues(devices: SyncDevice[]) {
  const queuedRecords = devices.flatMap((device) => device.listEntries('pending')).map(({ record }) => record);
  const rejectedTitles = new Set(queuedRecords.flatMap((record) => ('title' in record ? [record.title] : [])));
  for (const { apiClient } of devices) {
    apiClient.interceptors.response.use((reply) => {
      for (const record of reply.data.records ?? [reply.data]) rejectedTitles.delete(record.title);
      return reply;
    });
  }
  for (const device of [...devices, ...devices]) await runSyncPass(device);
  return rejectedTitles;
}

function indexById(records: RecordHeader[]) {
  return Object.fromEntries(records.map((record) => [getRecordId(record), record]));
}

describeEachServer((server) => {
  async function checkConvergence(clockSkewsMs: number[], actions: Generated<typeof actionArbitrary>[]) {
    const account = await signUpAccount(server.url);
    const history: Version[] = [];
    // The clocks advance only on every second edit, so that timestamps also tie.
    const getTrueTimeMs = () => Date.UTC(2026, 0, 1) + Math.floor(history.length / 2) * 1000;
    const devices = await Promise.all(
      clockSkewsMs.map((skewMs) =>
        openSyncDevice(server.url, account.token, { getTimeMs: () => getTrueTimeMs() + skewMs }),
      ),
    );
    for (const action of actions) {
      const device = devices[action.deviceIndex];
      if ('edit' in action) await applyEdit(device, action.edit, history);
      else if ('pass' in action) await runFaultyPass(device, action.pass, history);
      else devices[action.deviceIndex] = await openSyncDevice(server.url, account.token, device);
    }
    const rejectedTitles = await drainQueues(devices);

    const finalVersions: Version[] = [];
    for (const kind of RECORD_KINDS) {
      const { records } = await account.pullAll(kind);
      const liveRecords = records
        .filter((record) => !isTombstone(record))
        .map((record) => RECORD_SCHEMAS[kind].parse(record));
      for (const device of devices) expect(indexById(device.listRecords(kind))).toEqual(indexById(liveRecords));
      finalVersions.push(...records.map(describeVersion));
    }
    expect(devices.flatMap((device) => device.listEntries('pending'))).toEqual([]);

    for (const id of new Set(history.map((version) => version.id))) {
      const versions = history.filter((version) => version.id === id);
      const newestVersions = versions.filter((version) =>
        versions.every((other) => other.updatedAt <= version.updatedAt),
      );
      const finalVersion = finalVersions.find((version) => version.id === id);
      if (versions.some(({ label }) => label === 'done')) expect(finalVersion?.label).toBe('done');
      else expect(newestVersions).toContainEqual(finalVersion);
    }
    for (const title of rejectedTitles) expect(finalVersions.map(({ label }) => label)).toContain(`${title} (copy)`);
  }

  it('converges three devices on the newest versions under skewed clocks, lost messages and restarts', async () => {
    const clockSkews = fc.array(clockSkewArbitrary, { minLength: 3, maxLength: 3 });
    const actions = fc.array(actionArbitrary, { maxLength: 40, size: 'max' });
    const numRuns = server.name === 'fake' ? 40 : 10;
    await fc.assert(fc.asyncProperty(clockSkews, actions, checkConvergence), { seed: 20260101, numRuns });
  });
});
