import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { AccountPage } from './pages/account.page';
import { expect, test } from './support/api-fixtures';
import { PHONE_DEVICE } from './support/devices';
import { getScreenPaths, GUEST_DEVICE, openScreen } from './support/guest-device';

const CRASH_TITLE = 'Something went wrong';

async function signUpOnProfile(page: Page) {
  const account = new AccountPage(page);
  await account.signUp('Maker', `${randomUUID()}@example.com`);
  await account.openTab('Profile');
}

test.use(GUEST_DEVICE);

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
    test(`from ${screenName}`, async ({ page, pointer, api: _api }) => {
      // With a listener, Chromium opens no file dialog.
      page.on('filechooser', () => {});
      await page.addInitScript(() => delete Navigator.prototype.bluetooth);
      await openScreen(page, getScreenPaths()[screenName]);
      if (screenName === 'profile') await signUpOnProfile(page);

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
