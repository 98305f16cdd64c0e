import { randomUUID } from 'node:crypto';

import { ControlPage } from './pages/control.page';
import { WorkbenchPage } from './pages/workbench.page';
import { SMALL_PHONE_DEVICE } from './support/devices';
import { expect, test } from './support/fixtures';
import { GUEST_DEVICE } from './support/guest-device';
import { getCenter } from './support/pointer';

test.use({ ...SMALL_PHONE_DEVICE, ...GUEST_DEVICE });

test('steers the rover to its pad with the D-pad, and keeps a moved obstacle', async ({ page, pointer }) => {
  const control = new ControlPage(page, pointer);
  const scene = page.getByRole('img', { name: /^The rover is/ });
  const ball = page.getByRole('slider', { name: 'Ball, cm from the left' });
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'bluetooth'));
  await page.clock.install();
  await page.goto('/control');
  await control.tapButton('Drive a simulated rover');
  await expect(control.getButton('Up')).toBeVisible();
  await expect(scene).toHaveAccessibleName(/15 cm from the left and 75 cm from the top, facing up/);

  // The clock runs only while the test lets it, so that a slow machine holds a key no longer than a fast one.
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const [key, durationMs] of [
    ['Up', 2800],
    ['Right', 1000],
    ['Up', 6000],
    ['Left', 1000],
    ['Up', 1600],
  ] as const) {
    await pointer.pressDown(control.getButton(key));
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) await page.clock.fastForward(200);
    await pointer.release();
    await page.clock.runFor(200);
  }
  await page.clock.resume();
  await expect(scene).toHaveAccessibleName(/The rover is on the pad/);

  await control.tapButton('Stop');
  await expect(ball).toHaveAttribute('aria-valuenow', '84');
  await expect(scene).toHaveAccessibleName(/15 cm from the left/);
  const start = await getCenter(ball);
  await pointer.drag(start, { x: 0, y: start.y });
  await control.tapButton('Save');
  await expect(page.getByText('Saved', { exact: true }).first()).toBeVisible();
  await page.reload();
  await expect(ball).toHaveAttribute('aria-valuenow', '5');
});

test('gives a circuit in Build a scene by touch, which outlasts a reload', async ({ page, pointer }) => {
  const workbench = new WorkbenchPage(page, pointer);
  await page.goto('/build');
  await workbench.tapButtons('Open example Traffic light', 'Add a scene');
  await pointer.tap(page.getByRole('radio', { name: 'Crossing' }));
  await page.keyboard.press('Escape');
  await workbench.tapButton('Save');
  await expect(page.getByText('Saved', { exact: true }).first()).toBeVisible();
  await page.reload();
  await expect(page.getByRole('img', { name: /crossing with traffic lights/ })).toBeVisible();
});

test('shows the LCD of a circuit next to its running scene', async ({ page, pointer }) => {
  const workbench = new WorkbenchPage(page, pointer);
  await page.goto(`/circuits/${randomUUID()}/i2cLcd`);
  await expect(workbench.getButton('Stop')).toBeEnabled();
  await workbench.tapButtons('Stop', 'Add a scene');
  await pointer.tap(page.getByRole('radio', { name: 'Bedroom' }));
  await page.keyboard.press('Escape');
  await workbench.tapButton('Run');
  const scene = page.getByRole('group', { name: 'Bedroom' });
  await expect(scene.getByRole('group', { name: /LCD/ }).getByRole('img', { name: /\d/ })).toBeInViewport();
});
