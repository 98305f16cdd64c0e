import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { AppPage } from './pages/app.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { PHONE_DEVICE } from './support/devices';
import { expect, test } from './support/fixtures';

const readJson = (path: string) => JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8'));

const GUEST_PREFIX = 'blinkbench/users/guest/';
const GUEST_STORAGE = Object.entries(readJson('../fixtures/stored-data/0.1.0/device-storage.json').values)
  .filter(([key]) => key.startsWith(GUEST_PREFIX))
  .concat([['blinkbench/session', { formatVersion: 1, user: null }]])
  .map(([name, value]) => ({ name, value: JSON.stringify(value) }));

const CRASH_TITLE = 'Something went wrong';

/** The path of each screen that a guest can open. */
function getScreenPaths() {
  const { courses, challenges } = readJson('../../mobile/src/services/content/bundle/catalog.json').en;
  const getLessonPath = (kind: string) => `/lessons/${courses.find((course) => course.kind === kind).lessons[0].id}`;
  const getChallengeId = (title: string) => challenges.find((challenge) => challenge.title === title).id;
  const circuitKey = GUEST_STORAGE.find(({ name }) => name.includes('/circuits/')).name;
  const circuitPath = circuitKey.replace(GUEST_PREFIX, '/');
  return {
    learn: '/learn',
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

async function openScreen(page: Page, path: string) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page).toHaveURL(path);
}

async function expectNoSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, page.url()).toEqual([]);
}

async function readStorage(page: Page) {
  return (await page.context().storageState()).origins[0].localStorage;
}

test.use({
  contextOptions: { reducedMotion: 'reduce' },
  storageState: ({ baseURL }, use) => use({ cookies: [], origins: [{ origin: baseURL, localStorage: GUEST_STORAGE }] }),
});

test('axe finds nothing serious on any screen', async ({ page, pointer }) => {
  // workbench.spec.ts checks these two.
  const { build, circuit, ...screenPaths } = getScreenPaths();
  for (const path of Object.values(screenPaths)) {
    await openScreen(page, path);
    await expectNoSeriousViolations(page);
  }

  await openScreen(page, screenPaths.competition);
  await new AppPage(page, pointer).tapButtons('Start a new attempt', 'Start', /^Stairwell timer/);
  await expect(page).toHaveURL(/\/competition\/./);
  await expectNoSeriousViolations(page);

  await page.evaluate(() => localStorage.clear());
  await openScreen(page, '/welcome');
  await expectNoSeriousViolations(page);
});

test('a corrupt record is reported and kept, and the others open', async ({ page, pointer }) => {
  const app = new AppPage(page, pointer);
  const item = GUEST_STORAGE.findLast(({ name }) => name.includes('/circuits/'));
  const corruptItem = { ...item, value: item.value.slice(0, 100) };
  await openScreen(page, '/build');
  await page.evaluate(({ name, value }) => localStorage.setItem(name, value), corruptItem);
  await page.reload();

  await expect(page.getByText("1 saved item can't be opened.")).toBeVisible();
  await expect(app.getButton('Open draft Unsaved')).toBeVisible();
  await app.tapButton('Open Blink');
  await expect(new CircuitEditorPage(page, pointer).getParts('led')).toHaveCount(1);
  expect(await readStorage(page)).toEqual(
    expect.arrayContaining(GUEST_STORAGE.map((other) => (other === item ? corruptItem : other))),
  );
});

test('full storage is reported and loses nothing, and the edit saves once there is space', async ({
  page,
  pointer,
}) => {
  const app = new AppPage(page, pointer);
  const editor = new CircuitEditorPage(page, pointer);
  await openScreen(page, getScreenPaths().circuit);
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

  await editor.addParts('buzzer');
  await expect(page.getByText("this device's storage is full").first()).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Stay');
  expect(await readStorage(page)).toEqual(expect.arrayContaining(GUEST_STORAGE));

  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.tapButton('Save');
  await expect(page.getByText('Circuit saved')).toBeVisible();
  await page.reload();
  await expect(editor.getParts('buzzer')).toHaveCount(1);
});

test.describe('a seeded random walk of 2,000 taps and drags raises no error', () => {
  const START_SCREENS = [
    'learn',
    'lesson',
    'cLesson',
    'build',
    'circuit',
    'code',
    'play',
    'gameLevel',
    'challengeEditor',
    'profile',
  ];
  const GESTURE_COUNT = 2000;
  const DRAG_FRACTIONS = [0.2, 1];
  const { viewport } = PHONE_DEVICE;

  const pointArbitrary = fc.record({ x: fc.nat(viewport.width - 1), y: fc.nat(viewport.height - 1) });
  const gestureArbitrary = fc.record({
    // Most gestures start on a control, since most of a screen does not respond.
    controlIndex: fc.option(fc.nat(), { freq: 4 }),
    point: pointArbitrary,
    dragEnd: fc.oneof(fc.constant(null), fc.constant(null), pointArbitrary),
  });

  /** Runs in the page. Lists the centre of each control that nothing covers. */
  function inspectScreen(crashTitle: string) {
    const selector = 'button, input, textarea, [tabindex="0"], [role=button], [role=tab], [role=radio]';
    const controlPoints = [...document.querySelectorAll(selector)].flatMap((control) => {
      const { left, top, width, height } = control.getBoundingClientRect();
      const point = { x: left + width / 2, y: top + height / 2 };
      return width > 0 && control.contains(document.elementFromPoint(point.x, point.y)) ? [point] : [];
    });
    return { controlPoints, hasCrashed: document.body.textContent.includes(crashTitle) };
  }

  START_SCREENS.forEach((screenName, seed) => {
    test(`from ${screenName}`, async ({ page, pointer }) => {
      // With a listener, Chromium opens no file dialog.
      page.on('filechooser', () => {});
      await page.addInitScript(() => delete Navigator.prototype.bluetooth);
      await openScreen(page, getScreenPaths()[screenName]);

      const numRuns = GESTURE_COUNT / START_SCREENS.length;
      const controlLayouts = new Set();
      let screen = await page.evaluate(inspectScreen, CRASH_TITLE);
      for (const [index, gesture] of fc.sample(gestureArbitrary, { seed, numRuns, unbiased: true }).entries()) {
        const { controlIndex, point, dragEnd } = gesture;
        const start =
          (controlIndex !== null && screen.controlPoints[controlIndex % screen.controlPoints.length]) || point;
        const dragPoints = (dragEnd ? DRAG_FRACTIONS : []).map((fraction) => ({
          x: start.x + (dragEnd.x - start.x) * fraction,
          y: start.y + (dragEnd.y - start.y) * fraction,
        }));
        await Promise.all([
          pointer.dispatchTouches('touchStart', [start]),
          ...dragPoints.map((dragPoint) => pointer.dispatchTouches('touchMove', [dragPoint])),
          pointer.dispatchTouches('touchEnd', []),
        ]);
        screen = await page.evaluate(inspectScreen, CRASH_TITLE);
        if (screen.hasCrashed) throw new Error(`Gesture ${index} of seed ${seed} crashed ${page.url()}`);
        controlLayouts.add(JSON.stringify(screen.controlPoints));
      }
      expect(controlLayouts.size, 'distinct layouts that the walk reached').toBeGreaterThan(10);
    });
  });
});
