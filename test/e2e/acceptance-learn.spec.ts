import { randomUUID } from 'node:crypto';
import type { ContentSet } from '@blinkbench/contracts/content';
import type { Page } from '@playwright/test';

import { signUpAccount } from '../api/support/http-client';
import { AccountPage } from './pages/account.page';
import { BlockEditorPage } from './pages/block-editor.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { LessonPage } from './pages/lesson.page';
import { expect, test } from './support/api-fixtures';
import { findLesson } from './support/content';
import { LAPTOP_DEVICE, SMALL_PHONE_DEVICE } from './support/devices';
import { seedLessonPosition } from './support/guest-device';
import { getCenter } from './support/pointer';

const SERVER_ONLY_TITLE = 'Published later';

function createServerOnlyContent(): ContentSet {
  const courseId = randomUUID();
  const lesson = { id: randomUUID(), order: 1, title: SERVER_ONLY_TITLE };
  const lessons = [{ ...lesson, stepCount: 1, exerciseCount: 0, teaches: [] }];
  return {
    courses: [{ ...lesson, id: courseId, kind: 'project', summary: 'Summary', level: 1, published: true, lessons }],
    lessons: [
      {
        ...lesson,
        courseId,
        outcome: 'Outcome',
        steps: [{ id: 'a', type: 'info', title: 'First step', body: 'Body' }],
      },
    ],
    challenges: [],
  };
}

/** Headless Chromium has no on-screen keyboard, so this shrinks the visual viewport as one does. */
async function setKeyboardHeight(page: Page, keyboardHeight: number) {
  await page.evaluate((coveredHeight) => {
    Object.defineProperty(visualViewport, 'height', { configurable: true, value: innerHeight - coveredHeight });
    visualViewport!.dispatchEvent(new Event('resize'));
  }, keyboardHeight);
}

test('check 7: meeting a build goal enables Next, and the last step completes the lesson, with no API request', async ({
  page,
  pointer,
}) => {
  const apiUrls: string[] = [];
  page.on('request', (request) => request.url().includes('/api/') && apiUrls.push(request.url()));
  const player = new LessonPage(page, pointer);
  const lesson = findLesson('Make it blink');
  const circuitEditor = new CircuitEditorPage(page, pointer);
  await player.startAsGuest();
  await player.tapButton('Start');
  await page.goto(`/lessons/${lesson.id}`);

  await player.completeLesson(lesson, async (step) => {
    if (step.type === 'build' && step.id === 'wire-pin-13') {
      await player.tapButtons('Check my work');
      await expect(player.goals).toContainText("should lead to pin 13, but they aren't connected");
      await circuitEditor.addWire(['uno', '13'], ['breadboard', 'j13']);
      await expect(player.nextButton).toBeEnabled();
      await page.reload();
      await expect(player.goals).toContainText(step.success);
    } else if (step.id === 'blink') {
      await new BlockEditorPage(page, pointer).buildBlink();
    } else {
      await player.solveStep(step);
    }
  });

  await expect(page.getByText('1 of 8 lessons').filter({ visible: true })).toBeVisible();
  await player.tapButtons('Back to Learn');
  await expect(page.getByRole('region', { name: 'Courses' })).toContainText(/1 of \d+ lesson/);
  expect(apiUrls).toEqual([]);
});

test('the first lesson starts by changing a light show, and a double tap on Next skips no step', async ({
  page,
  pointer,
}) => {
  const player = new LessonPage(page, pointer);
  await player.startAsGuest();
  await player.tapButton('Start');
  await expect(page.getByLabel(/ LED, on$/)).toBeVisible();
  await expect(player.nextButton).toBeDisabled();
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await pointer.drag({ x: x + 0.82 * width, y: y + height / 2 }, { x: x + 0.14 * width, y: y + height / 2 });
  await player.tapButton('Next');
  await pointer.tap(page.getByRole('radio', { name: /straight leg/ }));
  await expect(player.nextButton).toBeEnabled();

  const center = await getCenter(player.nextButton);
  await page.touchscreen.tap(center.x, center.y);
  await page.touchscreen.tap(center.x, center.y);
  await expect(page.getByRole('progressbar', { name: 'Step 3 of' })).toBeVisible();
});

test('a task in Spanish leaves three lines of typed code visible on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_DEVICE.viewport);
  await seedLessonPosition(page, findLesson('From blocks to C'), 'type-the-setup', {
    'blinkbench.settings': { theme: 'dark', language: 'es', isMuted: true },
  });
  await page.goto(`/lessons/${findLesson('From blocks to C').id}`);
  await expect(page.getByRole('button', { name: 'Ocultar la tarea' })).toBeVisible();
  const editorBox = (await page.getByRole('textbox').boundingBox())!;
  const toolbarBox = (await page.getByRole('toolbar', { name: 'Símbolos' }).boundingBox())!;
  expect(toolbarBox.y - editorBox.y).toBeGreaterThanOrEqual(3 * 22);
});

test('check 9: a C exercise fails "hello" with the difference marked, stops an endless loop, and passes "Hello"', async ({
  page,
  pointer,
}) => {
  const player = new LessonPage(page, pointer);
  await player.startAsGuest();
  await player.openCard('Say hello');
  await player.tapButtons('Next', 'Write the code');

  await player.codeEditor.fill('#include <stdio.h>\nint main(void) {');
  await page.keyboard.type('\nprintf("hello")');
  await setKeyboardHeight(page, 300);
  await expect(player.nextButton).toBeHidden();
  const toolbarBox = (await page.getByRole('toolbar', { name: 'Symbols' }).boundingBox())!;
  expect(toolbarBox.y + toolbarBox.height).toBeLessThanOrEqual(page.viewportSize()!.height - 300);
  await player.tapButtons('Insert ;');
  await setKeyboardHeight(page, 0);
  await page.keyboard.type('\n}');
  const source = '#include <stdio.h>\nint main(void) {\n  printf("hello");\n}';
  await expect(player.codeEditor).toHaveValue(source);
  await player.tapButtons('Check');
  await expect(player.result).toContainText('Failed');
  for (const [name, letter] of [
    ['Expected', 'H'],
    ['Your output', 'h'],
  ]) {
    const output = player.result.getByRole('group', { name });
    await expect(output).toHaveText(`${letter}ello`);
    await expect(output.getByText(letter, { exact: true })).toHaveCSS('text-decoration-line', 'underline');
  }

  await player.checkSource('int main(void) { while (1) {} }');
  await expect(player.result).toContainText('a loop that never ends');
  await expect(player.nextButton).toBeDisabled();

  await player.checkSource(source.replace('hello', 'Hello'));
  await expect(player.result).toContainText('Passed');
  await expect(player.nextButton).toBeEnabled();
});

test('check 8: a lesson opened and completed offline appears on a second device', async ({
  api,
  context,
  page,
  pointer,
  openSecondDevice,
}) => {
  const { user } = await signUpAccount(api.url);
  const lesson = findLesson('Say hello');
  const queryProgress = () =>
    api.database.queryRows('select lesson_id, status from progress where user_id = $1', [user.id]);
  const player = new LessonPage(page, pointer);
  await page.goto('/');
  await new AccountPage(page).signIn(user.email);
  // The bundled lessons are the web app's last download.
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => /\/lessons-\w+\.js$/.test(name)),
  );

  await context.setOffline(true);
  await player.openCard(lesson.title);
  await player.completeLesson(lesson);
  expect(await queryProgress()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(queryProgress).toEqual([{ lesson_id: lesson.id, status: 'done' }]);

  const laptop = await openSecondDevice(LAPTOP_DEVICE);
  await laptop.goto('/');
  await new AccountPage(laptop).signIn(user.email);
  await expect(laptop.getByRole('button', { name: 'Say hello, Level 1, 100% complete' })).toBeVisible();
});

test('a newly published lesson appears, asks for a connection, and is cached once opened', async ({
  api,
  context,
  page,
  pointer,
}) => {
  const { user } = await signUpAccount(api.url);
  const player = new LessonPage(page, pointer);
  const content = createServerOnlyContent();
  const firstStep = page.getByRole('heading', { name: 'First step' });
  await page.goto('/');
  await new AccountPage(page).signIn(user.email);
  await player.tapButtons('See all: Projects');

  await context.setOffline(true);
  await api.publishContent({ en: content, es: content });
  await expect(player.getCard(SERVER_ONLY_TITLE)).toBeHidden();
  await context.setOffline(false);
  await expect(player.getCard(SERVER_ONLY_TITLE)).toBeVisible();

  await context.setOffline(true);
  await player.openCard(SERVER_ONLY_TITLE);
  await expect(page.getByText('Connect to download this lesson')).toBeVisible();
  await context.setOffline(false);
  await expect(firstStep).toBeVisible();

  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(firstStep).toBeVisible();
});
