import { readFileSync } from 'node:fs';
import type { Lesson } from '@blinkbench/contracts/content';
import { expect, type Page } from '@playwright/test';

const readJson = (path: string) => JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8'));

const GUEST_PREFIX = 'blinkbench/users/guest/';
export const GUEST_STORAGE = Object.entries(readJson('../../fixtures/stored-data/0.1.0/device-storage.json').values)
  .filter(([key]) => key.startsWith(GUEST_PREFIX))
  .concat([['blinkbench/session', { formatVersion: 1, user: null }]])
  .map(([name, value]) => ({ name, value: JSON.stringify(value) }));

/** Test options for a device on which a guest has saved work. */
export const GUEST_DEVICE = {
  contextOptions: { reducedMotion: 'reduce' as const },
  storageState: ({ baseURL }, use) => use({ cookies: [], origins: [{ origin: baseURL, localStorage: GUEST_STORAGE }] }),
};

/** Test options for a guest's device with the saved circuit `record`. */
export function createGuestDevice(record: { id: string }) {
  const entry = JSON.parse(GUEST_STORAGE.find(({ name }) => name.includes('/circuits/')).value);
  const localStorage = [
    ...GUEST_STORAGE,
    { name: `${GUEST_PREFIX}circuits/${record.id}`, value: JSON.stringify({ ...entry, record }) },
  ];
  return {
    ...GUEST_DEVICE,
    storageState: ({ baseURL }, use) => use({ cookies: [], origins: [{ origin: baseURL, localStorage }] }),
  };
}

/** The path of each screen that a guest can open. */
export function getScreenPaths() {
  const [courses, challenges] = ['courses', 'challenges'].map(
    (name) => readJson(`../../../mobile/src/services/content/bundle/${name}.json`).en,
  );
  const getLessonPath = (kind: string) => `/lessons/${courses.find((course) => course.kind === kind).lessons[0].id}`;
  const getChallengeId = (title: string) => challenges.find((challenge) => challenge.title === title).id;
  const circuitKey = GUEST_STORAGE.find(({ name }) => name.includes('/circuits/')).name;
  const circuitPath = circuitKey.replace(GUEST_PREFIX, '/');
  return {
    learn: '/learn',
    search: '/search',
    dailyFix: '/daily-fix',
    catalog: '/catalog/project',
    lesson: getLessonPath('course'),
    project: getLessonPath('project'),
    cLesson: getLessonPath('cLesson'),
    build: '/build',
    circuit: circuitPath,
    code: `${circuitPath}/code`,
    play: '/play',
    gameWorld: '/games/sequencing',
    gameLevel: `/levels/${getChallengeId('The corner')}`,
    challengeList: '/challenges',
    challenge: `/challenges/${getChallengeId('Doorbell')}`,
    challengeEditor: `/challenges/${getChallengeId('Doorbell')}/editor`,
    competition: '/competition',
    control: '/control',
    profile: '/profile',
    signIn: '/sign-in',
    signUp: '/sign-up',
  };
}

export async function openScreen(page: Page, path: string) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page).toHaveURL(path);
}

/** Makes the device a guest's who has reached the step `stepId` of `lesson`. `otherValues` are stored too. */
export async function seedLessonPosition(page: Page, lesson: Lesson, stepId: string, otherValues: object = {}) {
  const reachedIndex = lesson.steps.findIndex(({ id }) => id === stepId);
  const storedValues = {
    'blinkbench/session': { user: null },
    [`${GUEST_PREFIX}documents/lesson-positions/${lesson.id}`]: { value: { stepId, reachedIndex } },
    ...otherValues,
  };
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify({ formatVersion: 1, ...value }));
  }, Object.entries(storedValues));
}

/** Takes all free space in localStorage with the key `filler`. */
export async function fillStorage(page: Page) {
  await page.evaluate(() => {
    let filler = '';
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(length));
        filler += 'x'.repeat(length);
      } catch (error) {
        if (error.name !== 'QuotaExceededError') throw error;
      }
    }
  });
}

/** Opens the guest's saved circuit with `content` in place of its own. `view` is the rest of the path, such as `/code`. */
export async function openSeededCircuit(page: Page, content: object, view = '') {
  const { name, value } = GUEST_STORAGE.find((entry) => entry.name.includes('/circuits/'));
  const seededValue = JSON.stringify(
    JSON.parse(value, (_key, field) => (field?.components ? { ...field, ...content } : field)),
  );
  await page.addInitScript((entry) => localStorage.setItem(entry.name, entry.seededValue), { name, seededValue });
  await page.goto(name.replace(GUEST_PREFIX, '/') + view);
}

/** Makes the device a guest's who has finished `lessonIds`, and done nothing else. */
export async function seedFinishedLessons(page: Page, lessonIds: string[]) {
  const entry = JSON.parse(GUEST_STORAGE.find(({ name }) => name.includes('/circuits/')).value);
  const progressItems = lessonIds.map((lessonId) => [
    `${GUEST_PREFIX}progress/${lessonId}`,
    { ...entry, record: { lessonId, stepIndex: 0, status: 'done', updatedAt: entry.record.updatedAt } },
  ]);
  await page.addInitScript(
    (items) => items.forEach(([name, value]) => localStorage.setItem(name, JSON.stringify(value))),
    [['blinkbench/session', { formatVersion: 1, user: null }], ...progressItems],
  );
}
