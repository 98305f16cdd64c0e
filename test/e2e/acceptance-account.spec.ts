import { randomUUID } from 'node:crypto';
import { RECORD_BUILDERS } from '@blinkbench/contracts/testing';
import type { Page } from '@playwright/test';
import { signUpAccount } from '../api/support/http-client';
import type { RealServer } from '../api/support/real-server';
import { countUserRows } from '../api/support/test-database';
import { AccountPage } from './pages/account.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { GamePage } from './pages/game.page';
import { LessonPage } from './pages/lesson.page';
import { expect, test } from './support/api-fixtures';
import { findLesson } from './support/content';
import { LAPTOP_DEVICE } from './support/devices';
import { createPointer, type Pointer } from './support/pointer';

async function queryCircuitTitles(api: RealServer, email: string) {
  const query = 'select title from circuits join users on users.id = owner_id where email = $1 order by title';
  return (await api.database.queryRows(query, [email])).map(({ title }) => title);
}

async function createTab(page: Page) {
  const touchPointer = await createPointer(page, true);
  // Chromium throttles the frames of a background tab, and a tap waits for several.
  const pointer: Pointer = {
    ...touchPointer,
    tap: (...parameters) => page.bringToFront().then(() => touchPointer.tap(...parameters)),
  };
  return {
    page,
    account: new AccountPage(page),
    editor: new CircuitEditorPage(page, pointer),
    game: new GamePage(page, pointer),
    lesson: new LessonPage(page, pointer),
  };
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
  await phone.saveExample('Blink');
  await phone.openTab('Profile');
  expect(apiRequestUrls).toEqual([]);
  await phone.signUp('Maker', email);
  await expect.poll(() => queryCircuitTitles(api, email)).toEqual(['Blink']);

  const laptop = new AccountPage(await openSecondDevice(LAPTOP_DEVICE));
  await laptop.page.goto('/');
  await laptop.signIn(email.toUpperCase());
  await laptop.expectCircuitTitles(['Blink']);

  await page.context().setOffline(true);
  await phone.renameCircuit('Blink', 'Older');
  await phone.expectSyncStatus('Offline');
  await laptop.renameCircuit('Blink', 'Newer');
  await expect.poll(() => queryCircuitTitles(api, email)).toEqual(['Newer']);

  await page.context().setOffline(false);
  await expect(page.getByText('The older version is kept as “Older (copy)”')).toBeVisible();
  await expect.poll(() => queryCircuitTitles(api, email)).toEqual(['Newer', 'Older (copy)']);
  await phone.chooseCircuitAction('Newer', 'Delete');
  await expect.poll(() => queryCircuitTitles(api, email)).toEqual(['Older (copy)']);
  await laptop.syncNow();
  await laptop.expectCircuitTitles(['Older (copy)']);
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
  await secondTab.renameCircuit('Blink', 'Unsynced');
  await firstTab.expectCircuitTitles(['Unsynced']);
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

test("two tabs build on each other's work and settings, through a sign-up", async ({ page, context, api: _api }) => {
  const [first, second] = [await createTab(page), await createTab(await context.newPage())];

  /** Opens the first tab's screen in the second, and then taps the same buttons in both. */
  async function continueInBothTabs(...buttonNames: string[]) {
    await expect(first.lesson.getButton(buttonNames[0])).toBeVisible();
    await second.page.goto(first.page.url());
    await expect(second.lesson.getButton(buttonNames[0])).toBeVisible();
    for (const { lesson } of [first, second]) await lesson.tapButtons(...buttonNames);
  }

  async function addResistorInEachTab() {
    await first.editor.addParts('resistor');
    const resistorCount = await first.editor.getParts('resistor').count();
    await expect(second.editor.getParts('resistor')).toHaveCount(resistorCount);
    await second.editor.addParts('resistor');
    await expect(first.editor.getParts('resistor')).toHaveCount(resistorCount + 1);
  }

  await first.game.startAsGuest();
  await first.game.selectTab('Play');
  await first.game.tapButton(/^Sequencing/);
  await continueInBothTabs('Play');
  await first.game.tapButton('Add forward');
  await expect(second.game.program).toContainText('forward');
  await second.game.tapButton('Add forward');
  await expect(first.game.program).toContainText(/forward.*forward/);

  await first.page.goto('/challenges');
  await first.lesson.tapButtons('Find the fault', /^The stubborn bike light/);
  await continueInBothTabs('Start');
  await addResistorInEachTab();

  await first.page.goto(`/lessons/${findLesson('Meet the resistor').id}`);
  await continueInBothTabs('Next');
  await addResistorInEachTab();

  const exercisePath = `/lessons/${findLesson('Say hello').id}`;
  await first.page.goto(exercisePath);
  await continueInBothTabs('Next', 'Write the code');
  await first.lesson.codeEditor.fill('// first');
  await expect(second.lesson.codeEditor).toHaveValue('// first');
  await second.lesson.codeEditor.fill('// first, second');
  // The page usually unloads while the write is still deferred.
  await second.page.goto('/profile');
  await expect(first.lesson.codeEditor).toHaveValue('// first, second');

  await second.account.signUp('Maker', `${randomUUID()}@example.com`);
  await first.page.bringToFront();
  await first.account.expectSyncStatus('Synced');
  await first.account.getButton(/^Theme/).click();
  await first.page.getByRole('radio', { name: 'Dark' }).click();
  await second.account.openTab('Profile');
  await expect(second.account.getButton(/^Theme/)).toContainText('Dark');
  await first.page.goto(exercisePath);
  await expect(first.lesson.codeEditor).toHaveValue('// first, second');
});

test('check 12: deleting an account with 3 circuits removes them, and sign-in fails', async ({ page, api }) => {
  const { user, writeRecord } = await signUpAccount(api.url);
  for (const kind of ['circuits', 'circuits', 'progress', 'submissions', 'layouts'] as const) {
    await writeRecord(kind, RECORD_BUILDERS[kind]());
  }
  const phone = new AccountPage(page);
  await page.goto('/');
  await phone.signIn(user.email);
  await phone.saveExample('Doorbell');
  await phone.expectSyncStatus('Synced');
  await expect(page.getByRole('group', { name: 'Circuits: 3' })).toBeVisible();
  expect(await countUserRows(api.database, user.id)).toMatchObject({ circuits: 3 });

  await phone.confirmProfileAction('Delete account');
  await expect(phone.getButton('Continue as guest')).toBeVisible();
  expect(await countUserRows(api.database, user.id)).toEqual({});
  expect(await phone.listStorageKeys(user.id)).toEqual([]);

  await phone.fillSignInForm(user.email);
  await phone.getButton('Sign in').click();
  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
});
