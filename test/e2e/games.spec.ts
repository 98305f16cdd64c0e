import { GamePage } from './pages/game.page';
import { SMALL_PHONE_DEVICE } from './support/devices';
import { expect, test } from './support/fixtures';

test.use(SMALL_PHONE_DEVICE);

test.beforeEach(async ({ page, pointer }) => {
  const game = new GamePage(page, pointer);
  await game.startAsGuest();
  await game.selectTab('Play');
});

test('loses and wins a level, unlocks the next one, and keeps stars, programs and badge dialogs', async ({
  page,
  pointer,
}) => {
  const game = new GamePage(page, pointer);
  await game.tapButtons('Sequencing, 0 of 30 stars', 'Level 2: The corner, locked');
  await expect(page.getByText('Win the level before this one')).toBeVisible();

  await game.tapButtons('Play', 'Add forward', 'Add forward', 'Step');
  await expect(game.board).toHaveAccessibleName(
    'The robot is in row 1, column 2, facing right. Row 1: start, path, path, flag.',
  );
  for (const pane of [game.board, game.program]) await expect(pane).toBeInViewport({ ratio: 1 });
  await game.tapButtons('Run');
  await expect(page.getByRole('alert').getByText('ended before the robot reached the flag')).toBeVisible();

  await game.tapButtons('Add forward', 'Run');
  await expect(game.celebration.getByRole('img', { name: '3 stars' })).toBeVisible();
  await game.tapButtons('Next level', 'Add turn right', 'Add turn left', 'Undo');
  await expect(page.getByText('1 of 9 blocks')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: '2. The corner' })).toBeVisible();
  await expect(game.program.getByRole('button', { name: /^turn/ })).toHaveText([/turn right/]);
  await game.tapButtons('Back');
  for (const name of ['Level 1: First steps, 3 stars', 'Level 2: The corner, 0 stars', 'Level 3: Zigzag, locked']) {
    await expect(game.getButton(name)).toBeVisible();
  }
  await game.tapButtons('Back');
  for (const name of ['Robot pilot', 'Comeback']) {
    await expect(page.getByRole('dialog', { name: `Badge earned: ${name}` })).toBeVisible();
    await game.tapButtons('Keep going');
  }
  await expect(page.getByRole('img', { name: '3 of 120 stars' })).toBeVisible();
});

test('fails a memorised path on a second board, and stops an endless loop', async ({ page, pointer }) => {
  const game = new GamePage(page, pointer);
  await game.tapButtons('Conditions, 0 of 30 stars', 'Play', 'Speed 1×', 'Speed 2×');
  await game.tapButtons('Add forward', 'Add forward', 'Add forward', 'Run');
  await expect(page.getByRole('tab', { name: 'Board 1, won' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Board 2, not won', selected: true })).toBeVisible();

  await game.tapButtons('Add while', 'Run');
  await expect(page.getByRole('alert')).toContainText('This loop would never end');
  await game.tapButtons('Add forward', 'Add forward');
  await expect(page.getByText('This level allows 5 blocks')).toBeVisible();
  await game.tapButtons('Run');
  await expect(game.celebration.getByRole('img', { name: '1 star' })).toBeVisible();

  await game.tapButtons('Try for three stars', 'Hint', 'Start this level over');
  await game.buildProgram('setup:\n  while not atGoal():\n    forward()');
  await game.tapButtons('Run');
  await expect(game.celebration.getByRole('img', { name: '3 stars' })).toBeVisible();
});
