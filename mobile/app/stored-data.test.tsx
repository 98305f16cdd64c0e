import { RECORD_KINDS } from '@blinkbench/contracts/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { tokens, values } from '../../test/fixtures/stored-data/0.1.0/device-storage.json';
import { useChallengeWork } from '../components/features/challenges/player/useChallengeWork';
import { useCompetition } from '../components/features/competition/useCompetition';
import { getLevelProgram } from '../components/features/games/level/level-storage';
import { useLessonPosition } from '../components/features/lesson-player/useLessonPosition';
import { useStepWork } from '../components/features/lesson-player/useStepWork';
import { CONTENT_CACHE } from '../src/services/content.service';
import { getDocument } from '../src/services/documents.service';
import { DRAFTS } from '../src/services/drafts.service';
import { createWriteContext } from '../src/services/records.service';
import { continueAsGuest, restoreSession } from '../src/services/session.service';
import { runSyncPass } from '../src/services/sync/sync-pass';
import { useSessionStore } from '../src/stores/session.store';
import { loadSettings, useSettingsStore } from '../src/stores/settings.store';

const { user } = values['blinkbench/session'];

function readHookResult<Result>(useResult: () => Result) {
  const { result, unmount } = renderHook(useResult);
  unmount();
  return result.current;
}

/** Reads a document by its collection's name, through the code that a screen uses. */
const DOCUMENT_READERS = {
  'circuit-drafts': (id) => getDocument(DRAFTS, id),
  'content-cache': (id) => getDocument(CONTENT_CACHE, id),
  'game-programs': (id) => getLevelProgram({ id }),
  'competition-attempts': () => readHookResult(useCompetition).attempt,
  'lesson-work': (id) => readHookResult(() => useStepWork(...id.split('.'))).work,
  'challenge-work': (id, { attemptStartedAt }) => ({
    attemptStartedAt,
    circuit: readHookResult(() => useChallengeWork({ id }, attemptStartedAt)).circuit,
  }),
  'lesson-positions': (id, { stepId }) => {
    const steps = ['first', stepId, 'third', 'last'].map((id) => ({ id }));
    const { stepIndex, reachedIndex } = readHookResult(() => useLessonPosition({ id, steps }));
    return { stepId: steps[stepIndex].id, reachedIndex };
  },
};

/** Lists the fixture's values in one section of a partition, each with the rest of its key. */
function listStoredValues(ownerId: string, section: string) {
  const prefix = `blinkbench/users/${ownerId}/${section}/`;
  const storedValues = Object.entries(values).filter(([key]) => key.startsWith(prefix));
  expect(storedValues).not.toEqual([]);
  return storedValues.map(([key, value]) => [key.slice(prefix.length), value]);
}

function expectWholePartition(ownerId: string) {
  const { entries, unreadablePaths } = useSessionStore.getState().partition.store.getState();
  expect([...unreadablePaths]).toEqual([]);
  for (const kind of RECORD_KINDS.filter((candidate) => candidate !== 'work')) {
    for (const [id, { record, sync }] of listStoredValues(ownerId, kind)) {
      expect(entries[kind].get(id).record).toMatchObject(record);
      // All progress is compared as `isFromGuest` asked for, so the flag is not read.
      expect(entries[kind].get(id).sync).toEqual({ ...sync, isFromGuest: undefined });
    }
  }
  for (const [path, { value }] of listStoredValues(ownerId, 'documents')) {
    const [collectionName, id] = path.split('/');
    expect(DOCUMENT_READERS[collectionName](id, value)).toMatchObject(value);
  }
}

describe('the device storage of 0.1.0', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
    await restoreSession({ apiUrl: '/api', tokenStorage: { getItem: async (key) => tokens[key] ?? null } });
  });

  it('restores the settings', async () => {
    await loadSettings();
    expect(useSettingsStore.getState()).toMatchObject({ theme: 'dark', language: 'es', isMuted: true });
  });

  it("restores the session, and the user's records and documents", () => {
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', user });
    expectWholePartition(user.id);
  });

  it("restores the guest's records and documents", async () => {
    await continueAsGuest();
    expectWholePartition('guest');
  });

  it('resumes each pull from its cursor, and uploads the queue', async () => {
    const apiClient = {
      get: jest.fn(async (_path, { params }) => ({ data: { records: [], hasMore: false, ...params } })),
      request: jest.fn(async ({ data }) => ({ data })),
    };
    await runSyncPass({ ...createWriteContext(), apiClient, checksumDifferences: new Map() });

    for (const [kind, { value: cursor }] of listStoredValues(user.id, 'cursors')) {
      expect(apiClient.get).toHaveBeenCalledWith(`/${kind}`, { params: { cursor, include: 'versions' } });
    }
    const uploadPaths = apiClient.request.mock.calls.map(([{ url }]) => url);
    expect(uploadPaths.sort()).toEqual(['/circuits', '/layouts', '/progress']);
  });
});
