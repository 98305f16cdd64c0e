import { randomUUID } from 'node:crypto';
import { AccountPage } from './pages/account.page';
import { AppPage } from './pages/app.page';
import { expect, test } from './support/api-fixtures';
import { getScreenPaths, GUEST_DEVICE, openScreen } from './support/guest-device';

test.use(GUEST_DEVICE);

test("axe finds nothing serious on any of a guest's screens", async ({ page, pointer }) => {
  const app = new AppPage(page, pointer);
  // workbench.spec.ts checks the first two, and the next test the third.
  const { build, circuit, signUp, ...screenPaths } = getScreenPaths();
  for (const path of Object.values(screenPaths)) {
    await openScreen(page, path);
    await app.expectNoAxeViolations();
  }

  await openScreen(page, screenPaths.competition);
  await app.tapButtons('Start a new attempt', 'Start', /^Stairwell timer/);
  await expect(page).toHaveURL(/\/competition\/./);
  await app.expectNoAxeViolations();
});

test.describe('on a new device in the dark theme', () => {
  test.use({ colorScheme: 'dark', storageState: { cookies: [], origins: [] } });

  test("axe finds nothing serious on Welcome or an account's screens", async ({ page, pointer, api: _api }) => {
    const app = new AppPage(page, pointer);
    await openScreen(page, '/welcome');
    await app.expectNoAxeViolations();

    await app.tapButton('Create account');
    await page.getByRole('textbox', { name: 'Password' }).press('Enter');
    await expect(page.getByRole('alert').first()).toBeVisible();
    await app.expectNoAxeViolations();
    await page.goBack();

    await new AccountPage(page).signUp('Maker', `${randomUUID()}@example.com`);
    await app.expectNoAxeViolations();
    await app.selectTab('Profile');
    await expect(app.getButton('Sign out')).toBeVisible();
    await app.expectNoAxeViolations();

    for (const rowName of [/^Sync status/, /^Edit display name/, /^Change password/, /^Delete account/]) {
      await app.tapButton(rowName);
      await expect(page.getByRole('dialog')).toBeVisible();
      await app.expectNoAxeViolations('[aria-modal]');
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  });
});
