import type { Page } from '@playwright/test';

import { LessonPage } from './pages/lesson.page';
import { findLesson } from './support/content';
import { SMALL_PHONE_DEVICE } from './support/devices';
import { expect, test } from './support/fixtures';
import { seedLessonPosition } from './support/guest-device';

test.use(SMALL_PHONE_DEVICE);

async function openStep(page: Page, lessonTitle: string, stepId: string) {
  const lesson = findLesson(lessonTitle);
  await seedLessonPosition(page, lesson, stepId);
  await page.goto(`/lessons/${lesson.id}`);
}

test('the first lesson shows its slider and the block that it changes without scrolling', async ({ page }) => {
  await openStep(page, 'What is a circuit?', 'light-show');
  await expect(page.getByRole('slider', { name: 'wait' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('ms', { exact: true }).first()).toBeInViewport({ ratio: 1 });
});

test('a wrong prediction says what to press, and Try again returns to the options', async ({ page, pointer }) => {
  const player = new LessonPage(page, pointer);
  const correctOption = page.getByRole('radio', { name: 'A code of its own' });
  await openStep(page, 'Mood lamp', 'key-codes');
  await pointer.tap(page.getByRole('radio', { name: '12 as well' }));
  await player.tapButton('Run it');
  await expect(correctOption).not.toBeInViewport();
  await expect(page.getByText('Press 2, then try other keys.')).toBeInViewport({ ratio: 1 });

  await player.tapButton('Try again');
  await expect(correctOption).toBeInViewport({ ratio: 1 });
  await pointer.tap(correctOption);
  // The remote has a Next key too.
  await expect(player.nextButton.last()).toBeEnabled();
});

test('a wrong order of blocks runs on its circuit, and Try again returns to the blocks', async ({ page, pointer }) => {
  const player = new LessonPage(page, pointer);
  await openStep(page, 'A battery for the motor', 'soft-start');
  await player.tapButton('Run it');
  await expect(page.getByText('Not quite. Try again!')).toBeVisible();
  // The opening order ends at 60% of the motor's 6,000 rpm.
  await expect(page.getByRole('figure')).toContainText(/3[56]\d\d\srpm/);

  await player.tapButton('Try again');
  await expect(player.getButton('run motor at 100 %')).toBeInViewport();
  await expect(player.getButton('Run it')).toBeVisible();
});
