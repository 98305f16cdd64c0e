import { randomUUID } from 'node:crypto';
import { RECORD_BUILDERS } from '@blinkbench/contracts/testing';
import type { Page } from '@playwright/test';
import { signUpAccount } from '../api/support/http-client';
import type { RealServer } from '../api/support/real-server';
import { countUserRows } from '../api/support/test-database';
import { AccountPage } from './pages/account.page';
import { expect, test } from './support/api-fixtures';
import { LAPTOP_DEVICE } from './support/devices';

async function saveExample(device: AccountPage, title: string) {
  await device.openTab('Build');
  await device.getButton(`Open example ${title}`).click();
  await device.getButton('Save').click();
  await expect(device.page.getByText('Saved', { exact: true })).toBeVisible();
  await device.page.goBack();
}

async function chooseCircuitAction(device: AccountPage, title: string, action: string) {
  await device.openTab('Build');
  await device.getButton(`More actions for ${title}`).click();
  await device.getButton(action).click();
}

async function renameCircuit(device: AccountPage, title: string, newTitle: string) {
  await chooseCircuitAction(device, title, 'Rename');
  await device.getField('Name').fill(newTitle);
  await device.getField('Name').press('Enter');
  await expect(device.getButton(`Open ${newTitle}`)).toBeVisible();
}

async function expectCircuitTitles(device: AccountPage, expectedTitles: string[]) {
  await device.openTab('Build');
  for (const title of expectedTitles) await expect(device.getButton(`Open ${title}`)).toBeVisible();
  await expect(device.getButton(/^More actions for/)).toHaveCount(expectedTitles.length);
}

async function queryCircuitTitles(api: RealServer, email: string) {
  const query = 'select title from circuits join users on users.id = owner_id where email = $1 order by title';
  return (await api.database.queryRows(query, [email])).map(({ title }) => title);
}

function listStorageKeys(page: Page, userId: string) {
  return page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), userId);
}

test("a guest's circuit moves into a new account, and offline edits converge on two devices", async ({
  page,
  api,
  openSecondDevice,
}) => {
  const email = `${randomUUID()}@example.com`;
  const phone = new AccountPage(page);
  const apiRequestUrls: string[] = [];
  page.on('request', (request) => request.url().includes('/api/') && apiRequestUrls.push(request.url()));
  await page.goto('/');
  await phone.getButton('Continue as guest').click();
  await saveExample(phone, 'Blink');
  await phone.openTab('Profile');
  expect(apiRequestUrls).toEqual([]);
  await phone.signUp('Maker', email);
  await expect.poll(() => queryCircuitTitles(api, email)).toEqual(['Blink']);

  const laptop = new AccountPage(await openSecondDevice(LAPTOP_DEVICE));
  await laptop.page.goto('/');
  await laptop.signIn(email.toUpperCase());
  await expectCircuitTitles(laptop, ['Blink']);

  await page.context().setOffline(true);
  await renameCircuit(phone, 'Blink', 'Older');
  await phone.expectSyncStatus('Offline');
  await renameCircuit(laptop, 'Blink', 'Newer');
  await expect.poll(() => queryCircuitTitles(api, email)).toEqual(['Newer']);

  await page.context().setOffline(false);
  await expect(page.getByText('The older version is kept as “Older (copy)”')).toBeVisible();
  await expect.poll(() => queryCircuitTitles(api, email)).toEqual(['Newer', 'Older (copy)']);
  await chooseCircuitAction(phone, 'Newer', 'Delete');
  await expect.poll(() => queryCircuitTitles(api, email)).toEqual(['Older (copy)']);
  await laptop.syncNow();
  await expectCircuitTitles(laptop, ['Older (copy)']);
});

test('a 401 returns every tab to Welcome, and keeps the queue from the guest until the next sign-in', async ({
  page,
  api,
}) => {
  const { user, writeRecord } = await signUpAccount(api.url);
  await writeRecord('circuits', RECORD_BUILDERS.circuits());
  const firstTab = new AccountPage(page);
  await page.goto('/');
  await firstTab.signIn(user.email);
  const secondTab = new AccountPage(await page.context().newPage());
  await secondTab.page.goto('/build');
  await secondTab.expectSyncStatus('Synced');

  await page.context().setOffline(true);
  await renameCircuit(secondTab, 'Blink', 'Unsynced');
  await expectCircuitTitles(firstTab, ['Unsynced']);
  await api.database.queryRows('delete from sessions where user_id = $1', [user.id]);
  await page.context().setOffline(false);
  await expect(secondTab.getButton('Continue as guest')).toBeVisible();
  await secondTab.page.close();

  await firstTab.getButton('Continue as guest').click();
  await firstTab.openTab('Build');
  await expect(page.getByText('No circuits yet')).toBeVisible();
  await firstTab.openTab('Profile');
  await firstTab.signIn(user.email);
  await expect.poll(() => queryCircuitTitles(api, user.email)).toEqual(['Unsynced']);
  await firstTab.confirmProfileAction('Sign out');
  await expect.poll(() => countUserRows(api.database, user.id)).toEqual({ users: 1, circuits: 1 });
});

test('check 12: deleting an account with 3 circuits removes them, and sign-in fails', async ({ page, api }) => {
  const { user, writeRecord } = await signUpAccount(api.url);
  for (const kind of ['circuits', 'circuits', 'progress', 'submissions', 'layouts'] as const) {
    await writeRecord(kind, RECORD_BUILDERS[kind]());
  }
  const phone = new AccountPage(page);
  await page.goto('/');
  await phone.signIn(user.email);
  await saveExample(phone, 'Doorbell');
  await phone.expectSyncStatus('Synced');
  await expect(page.getByRole('group', { name: 'Circuits: 3' })).toBeVisible();
  expect(await countUserRows(api.database, user.id)).toMatchObject({ circuits: 3 });

  await phone.confirmProfileAction('Delete account');
  await expect(phone.getButton('Continue as guest')).toBeVisible();
  expect(await countUserRows(api.database, user.id)).toEqual({});
  expect(await listStorageKeys(page, user.id)).toEqual([]);

  await phone.fillSignInForm(user.email);
  await phone.getButton('Sign in').click();
  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
});
