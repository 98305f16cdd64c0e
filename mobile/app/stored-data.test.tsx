import { RECORD_KINDS } from '@blinkbench/contracts/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import storage010 from '../../test/fixtures/stored-data/0.1.0/device-storage.json';
import storage030 from '../../test/fixtures/stored-data/0.3.0/device-storage.json';
import { useChallengeWork } from '../components/features/challenges/player/useChallengeWork';
import { useCompetition } from '../components/features/competition/useCompetition';
import { CONTROL_PREFERENCES } from '../components/features/control/preferences';
import { DAILY_FIX_WORK } from '../components/features/daily-fix/useDailyFix';
import { getLevelProgram } from '../components/features/games/level/level-storage';
import { LESSON_ACTIVITY } from '../components/features/learn/last-edit';
import { useLessonPosition } from '../components/features/lesson-player/useLessonPosition';
import { LESSON_POSITIONS, useStepWork } from '../components/features/lesson-player/useStepWork';
import { GUEST_PROFILE } from '../src/hooks/useAuthorName';
import { ACTIVE_DAYS } from '../src/services/activity.service';
import { CONTENT_CACHE } from '../src/services/content.service';
import { DELETED_CIRCUITS } from '../src/services/deleted-circuits.service';
import { getDocument } from '../src/services/documents.service';
import { DRAFTS } from '../src/services/drafts.service';
import { EEPROMS } from '../src/services/eeprom.service';
import { createWriteContext } from '../src/services/records.service';
import { continueAsGuest, restoreSession } from '../src/services/session.service';
import { ACCOUNT_LABELS } from '../src/services/stored-accounts.service';
import { runSyncPass } from '../src/services/sync/sync-pass';
import { useSessionStore } from '../src/stores/session.store';
import { loadSettings, useSettingsStore } from '../src/stores/settings.store';

const COLLECTIONS = [
  ACCOUNT_LABELS,
  ACTIVE_DAYS,
  CONTENT_CACHE,
  CONTROL_PREFERENCES,
  DAILY_FIX_WORK,
  DELETED_CIRCUITS,
  DRAFTS,
  EEPROMS,
  GUEST_PROFILE,
  LESSON_ACTIVITY,
];

function readHookResult<Result>(useResult: () => Result) {
  const { result, unmount } = renderHook(useResult);
  unmount();
  return result.current;
}

/** Reads a document by its collection's name, through the code that a screen uses. */
const DOCUMENT_READERS = {
  ...Object.fromEntries(COLLECTIONS.map((collection) => [collection.name, (id) => getDocument(collection, id)])),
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
    return { ...getDocument(LESSON_POSITIONS, id), stepId: steps[stepIndex].id, reachedIndex };
  },
};

/** Lists the fixture's values in one section of a partition, each with the rest of its key. */
function listStoredValues(values, ownerId: string, section: string) {
  const prefix = `blinkbench/users/${ownerId}/${section}/`;
  const storedValues = Object.entries(values).filter(([key]) => key.startsWith(prefix));
  expect(storedValues).not.toEqual([]);
  return storedValues.map(([key, value]) => [key.slice(prefix.length), value]);
}

function expectWholePartition(values, ownerId: string) {
  const { entries, unreadablePaths } = useSessionStore.getState().partition.store.getState();
  expect([...unreadablePaths]).toEqual([]);
  for (const kind of RECORD_KINDS.filter((candidate) => candidate !== 'work')) {
    for (const [id, { record, sync }] of listStoredValues(values, ownerId, kind)) {
      // The partition implies the owner, so the record schemas omit these fields of a server's reply.
      const { ownerId: _ownerId, userId: _userId, ...fields } = record;
      expect(entries[kind].get(id).record).toMatchObject(fields);
      // All progress is compared as `isFromGuest` asked for, so the flag is not read.
      expect(entries[kind].get(id).sync).toEqual({ ...sync, isFromGuest: undefined });
    }
  }
  for (const [path, { record, value = record.value }] of listStoredValues(values, ownerId, 'documents')) {
    const [collectionName, id] = path.split('/');
    expect({ [path]: DOCUMENT_READERS[collectionName](id, value) }).toMatchObject({ [path]: value });
  }
}

describe.each([
  ['0.1.0', storage010],
  ['0.3.0', storage030],
])('the device storage of %s', (_version, { tokens, values }) => {
  const { user } = values['blinkbench/session'];

  beforeEach(async () => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
    await restoreSession({ apiUrl: '/api', tokenStorage: { getItem: async (key) => tokens[key] ?? null } });
  });

  it('restores the settings', async () => {
    await loadSettings();
    const { formatVersion, ...settings } = values['blinkbench.settings'];
    expect(useSettingsStore.getState()).toMatchObject(settings);
  });

  it("restores the session, and the user's records and documents", () => {
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', user });
    expectWholePartition(values, user.id);
  });

  it("restores the guest's records and documents", async () => {
    await continueAsGuest();
    expectWholePartition(values, 'guest');
  });

  it('resumes each pull from its cursor, and uploads the queue', async () => {
    const apiClient = {
      get: jest.fn(async (_path, { params }) => ({
        data: { records: [], hasMore: false, cursor: params.cursor ?? '0' },
      })),
      request: jest.fn(async ({ data }) => ({ data })),
    };
    await runSyncPass({ ...createWriteContext(), apiClient, checksumDifferences: new Map() });

    for (const [kind, { value: cursor }] of listStoredValues(values, user.id, 'cursors')) {
      expect(apiClient.get).toHaveBeenCalledWith(`/${kind}`, { params: { cursor, include: 'versions' } });
    }
    const uploadPaths = apiClient.request.mock.calls.map(([{ url }]) => url);
    expect(uploadPaths.sort()).toEqual(['/circuits', '/layouts', '/progress']);
  });
});
