import { RECORD_BUILDERS } from '@blinkbench/contracts/testing';
import type { Page } from '@playwright/test';
import { signUpAccount } from '../api/support/http-client';
import { AccountPage } from './pages/account.page';
import { AppPage } from './pages/app.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { LessonPage } from './pages/lesson.page';
import { expect, test } from './support/api-fixtures';
import { findLesson } from './support/content';
import { LAPTOP_DEVICE } from './support/devices';
import { fillStorage } from './support/guest-device';
import { createPointer } from './support/pointer';

async function signInDevice(page: Page, hasTouch: boolean, email: string) {
  const pointer = await createPointer(page, hasTouch);
  const account = new AccountPage(page);
  await page.goto('/');
  await account.signIn(email);
  return {
    page,
    account,
    app: new AppPage(page, pointer),
    editor: new CircuitEditorPage(page, pointer),
    lesson: new LessonPage(page, pointer),
  };
}

test('two offline edits of one circuit are both kept, and an answer that met full storage reaches the other device', async ({
  page,
  api,
  openSecondDevice,
}) => {
  const { user, writeRecord, pullAll } = await signUpAccount(api.url);
  await writeRecord('circuits', RECORD_BUILDERS.circuits());
  const phone = await signInDevice(page, true, user.email);
  const laptop = await signInDevice(await openSecondDevice(LAPTOP_DEVICE), false, user.email);
  const listLastParts = async () =>
    (await pullAll('circuits')).records.map(({ title, components }) => `${title}: ${components.at(-1).type}`);

  for (const [device, partType] of [
    [phone, 'buzzer'],
    [laptop, 'servo'],
  ] as const) {
    await device.account.expectCircuitTitles(['Blink']);
    await device.app.tapButton('Open Blink');
    await expect(device.editor.getParts('led')).toHaveCount(1);
    await device.page.context().setOffline(true);
    await device.editor.addParts(partType);
    await device.app.tapButton('Save');
    await expect(device.page.getByText('Circuit saved')).toBeVisible();
    await device.page.goBack();
  }
  await page.context().setOffline(false);
  await expect.poll(listLastParts).toEqual(['Blink: buzzer']);
  await laptop.page.context().setOffline(false);
  await expect(laptop.page.getByText('The older version is kept as “Blink (copy)”')).toBeVisible();
  expect(await listLastParts()).toEqual(['Blink (copy): buzzer', 'Blink: servo']);
  await phone.account.syncNow();
  for (const { account } of [phone, laptop]) await account.expectCircuitTitles(['Blink', 'Blink (copy)']);

  const exercisePath = `/lessons/${findLesson('Say hello').id}`;
  await page.goto(exercisePath);
  await phone.lesson.tapButtons('Next', 'Write the code');
  await fillStorage(page);
  await phone.lesson.codeEditor.fill('// from the phone');
  await expect(page.getByText('Not saved yet').first()).toBeVisible();
  await phone.app.tapButton('Back');
  await phone.account.openTab('Profile');
  await phone.app.tapButton('Sign out');
  await expect(page.getByRole('dialog')).toContainText(/(isn't|aren't) saved, because this device is full/);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await expect
    .poll(async () => (await pullAll('work')).records.map(({ id }) => id.split('/')[0]).sort())
    .toEqual(['active-days', 'lesson-work']);
  await laptop.page.goto(exercisePath);
  await expect(laptop.lesson.codeEditor).toHaveValue('// from the phone');
});

test("a user's deletions and data stay theirs, and can be removed from the device", async ({ page, api }) => {
  const { user, writeRecord } = await signUpAccount(api.url);
  for (const title of ['One', 'Two']) await writeRecord('circuits', RECORD_BUILDERS.circuits({ title }));
  const { account, app, editor } = await signInDevice(page, true, user.email);
  await account.expectCircuitTitles(['One', 'Two']);
  await app.tapButton('Open One');
  await editor.addParts('buzzer');
  await page.goBack();
  await expect(account.getButton('Open One')).toContainText('Unsaved changes');
  await account.getButton('More actions for One').last().tap();
  await app.tapButton(/^Delete.*unsaved changes/);
  await account.chooseCircuitAction('Two', 'Delete');
  await app.tapButtons(/^Recently deleted/, 'Restore One', 'Restore Two');
  await expect(page.getByText('4 parts')).toBeVisible();

  await account.expectSyncStatus('Synced');
  await app.tapButton('Delete account');
  await api.database.queryRows('delete from sessions where user_id = $1', [user.id]);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).tap();
  await expect(page.getByText('Your account was not deleted')).toBeVisible();
  await app.tapButtons('Account data on this device', /^Remove the data of ..•••@example.com/);
  await expect(page.getByText('1 draft or change is only on this device')).toBeVisible();
  await app.tapButton('Remove');
  await expect.poll(() => account.listStorageKeys(user.id)).toEqual([]);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).first().tap();

  await account.signIn(user.email);
  await account.chooseCircuitAction('Two', 'Delete');
  await expect(account.getButton('Undo')).toBeVisible();
  await account.openTab('Profile');
  await app.tapButton('Sign out');
  await page.getByRole('switch', { name: 'Remove my data from this device' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(account.getButton('Continue as guest')).toBeVisible();
  expect(await account.getButton('Undo').count()).toBe(0);
  expect(await account.listStorageKeys(user.id)).toEqual([]);
});

test('a rename and a deletion from a stale list keep both edits, with one notice', async ({ page, api }) => {
  const { user, writeRecord } = await signUpAccount(api.url);
  const circuits = ['One', 'Two'].map((title) => RECORD_BUILDERS.circuits({ title }));
  for (const circuit of circuits) await writeRecord('circuits', circuit);
  const { account } = await signInDevice(page, true, user.email);
  await account.expectCircuitTitles(['One', 'Two']);
  await page.context().setOffline(true);
  for (const circuit of circuits) {
    const updatedAt = new Date(Date.parse(circuit.updatedAt) + 1000).toISOString();
    await writeRecord('circuits', { ...circuit, wires: [], updatedAt });
  }
  await account.renameCircuit('One', 'First');
  await account.chooseCircuitAction('Two', 'Delete');
  await expect(account.getButton('Undo')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('2 items were changed in two places')).toBeVisible();
  await account.expectCircuitTitles(['First', 'One (copy)', 'Two (copy)']);
  await expect(page.getByText('Older of two versions')).toHaveCount(1);
});
