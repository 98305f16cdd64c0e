import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Challenge } from '@blinkbench/contracts/content';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../scripts/lib/expo-export';
import { signUpAccount } from '../api/support/http-client';
import { AccountPage } from './pages/account.page';
import { BlockEditorPage } from './pages/block-editor.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { expect, test } from './support/api-fixtures';
import { LAPTOP_DEVICE } from './support/devices';

test.use({ timezoneId: 'UTC' });

function findBundledChallenge(title: string) {
  const path = join(PROJECT_DIRECTORY, 'mobile/src/services/content/bundle/challenges.json');
  const challenges: Challenge[] = JSON.parse(readFileSync(path, 'utf8')).en;
  return challenges.find((challenge) => challenge.title === title)!;
}

async function expectResult(page: Page, name: string) {
  await expect(page.getByRole('status', { name })).toBeInViewport();
}

async function submitLoop(page: Page, workbench: WorkbenchPage, statements: string) {
  const source = `void setup() { pinMode(13, OUTPUT); pinMode(2, INPUT_PULLUP); }\nvoid loop() { ${statements} delay(10); }`;
  await workbench.tapButton('Start');
  await workbench.selectTab('C view');
  await workbench.tapButton('Edit as C');
  await page.getByRole('textbox', { name: 'Code editor' }).fill(source);
  await workbench.tapButton('Submit');
}

test('a guest fails, watches, fixes and passes a challenge, and Profile follows', async ({ page, pointer }) => {
  const workbench = new WorkbenchPage(page, pointer);
  const editor = new CircuitEditorPage(page, pointer);
  const blocks = new BlockEditorPage(page, pointer);
  await workbench.startAsGuest();
  await expect(workbench.getButton(/^Challenge of the week/)).toBeVisible();
  await workbench.selectTab('Play');
  await workbench.tapButtons('See all: Challenges', 'Find the fault', /^The stubborn bike light/, 'Start');

  await editor.openPalette();
  await expect(editor.getTile('resistor')).toBeVisible();
  await expect(editor.getTile('servo')).toHaveCount(0);
  await expect(page.getByRole('note', { name: 'Task' })).toContainText('should flash twice a second');
  await workbench.showCode();
  await blocks.openSlot('digitalWrite 12 HIGH', 'Pin');
  await blocks.pickOption('Pin 13');
  await workbench.tapButton('Submit');
  await expectResult(page, 'Not passed yet, 33 of 100');
  await expect(page.getByRole('group', { name: 'Flashes twice a second' }).getByRole('row')).toHaveText([
    /Expected.*on and off every 0.5\ss/,
    /Observed.*It stayed on/,
  ]);

  await workbench.tapButton('Watch: Flashes twice a second');
  await expect(editor.getPart('led')).toHaveAccessibleName('Red LED, on');

  await page.reload();
  await workbench.showCode();
  await blocks.openPalette();
  await expect(page.getByRole('note', { name: 'Task' })).toContainText('should flash twice a second');
  await blocks.addBlock('Control', 'wait 500 ms');
  await blocks.closePalette();
  await blocks.openSlot('wait 500 ms', 'Milliseconds');
  await blocks.enterDigits('400');
  await workbench.tapButton('Submit');
  await expectResult(page, 'Passed!, 100 of 100');

  await workbench.tapButton('Next challenge');
  await expect(page.getByRole('heading', { name: 'Fuel gauge' })).toBeVisible();
  await workbench.tapButton('Back');
  for (const name of ['Fault finder', 'Comeback']) {
    await expect(page.getByRole('dialog', { name: `Badge earned: ${name}` })).toBeVisible();
    await workbench.tapButton('Keep going');
  }
  await workbench.selectTab('Profile');
  await expect(page.getByRole('group', { name: 'Challenges: 1' })).toBeVisible();
  await expect(page.getByLabel('Fault finder, earned')).toBeVisible();
  await expect(page.getByLabel('Comeback, earned')).toBeVisible();
});

test('a window closes, and an offline submission from inside it reaches a second device', async ({
  page,
  context,
  pointer,
  api,
  openSecondDevice,
}) => {
  const challenge = {
    ...findBundledChallenge('Street lamp'),
    id: randomUUID(),
    title: 'Spring lamp',
    startsAt: '2024-03-04T09:00:00.000Z',
    endsAt: '2024-03-08T17:00:00.000Z',
  };
  const content = { courses: [], lessons: [], challenges: [challenge] };
  await api.publishContent({ en: content, es: content });
  const { user } = await signUpAccount(api.url);
  const workbench = new WorkbenchPage(page, pointer);
  const phone = new AccountPage(page);
  await page.clock.install({ time: '2024-03-06T12:00:00Z' });
  await page.goto('/');
  await phone.signIn(user.email);
  await workbench.tapButton('Challenge of the week: Spring lamp, 3 days left');

  await context.setOffline(true);
  await submitLoop(page, workbench, 'if (analogRead(A0) < 300) digitalWrite(13, HIGH);');
  await expectResult(page, 'Not passed yet, 75 of 100');
  await workbench.tapButton('Fix it and try again');
  await expect(workbench.getButton('Run')).toBeVisible();

  await page.clock.setSystemTime('2024-03-08T17:00:01Z');
  await expect(page.getByText('This challenge has closed')).toBeVisible();
  await expect(workbench.getButton('Run')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Your program' })).toContainText('analogRead(A0) < 300');
  await expect(workbench.getButton('Submit')).toBeDisabled();
  await workbench.tapButton('Back');
  await phone.expectSyncStatus('Offline');
  await context.setOffline(false);
  await phone.expectSyncStatus('Synced');

  const laptop = new AccountPage(await openSecondDevice(LAPTOP_DEVICE));
  await laptop.page.goto('/');
  await laptop.signIn(user.email);
  await laptop.openTab('Play');
  await laptop.getButton('See all: Challenges').click();
  await expect(laptop.getButton('Spring lamp, Code it · Medium · Closed, best score 75')).toBeVisible();
  await laptop.page.goto(`/challenges/${challenge.id}/editor`);
  await expect(laptop.page.getByText('From Mar 4, 2024, 9:00 AM Until Mar 8, 2024, 5:00 PM')).toBeVisible();
  await expect(laptop.getButton('Submit')).toBeDisabled();
});

test('the competition timer survives a reload, and the personal best reaches a second device', async ({
  page,
  pointer,
  api,
  openSecondDevice,
}) => {
  const { user } = await signUpAccount(api.url);
  const workbench = new WorkbenchPage(page, pointer);
  const phone = new AccountPage(page);
  await page.clock.install({ time: '2024-05-06T10:00:00Z' });
  await page.goto('/');
  await phone.signIn(user.email);
  await workbench.selectTab('Play');
  await workbench.tapButtons(/^Competition set/, 'Start the competition', 'Start', /^Stairwell timer/);
  await submitLoop(
    page,
    workbench,
    'static long endMs; if (!digitalRead(2)) endMs = millis() + 3000; digitalWrite(13, millis() < endMs);',
  );
  await expectResult(page, 'Passed!, 100 of 100');
  await workbench.tapButton('Back to the tasks');

  await page.clock.setSystemTime('2024-05-06T10:45:00Z');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^1:1\d:\d\d$/);
  await expect(page.getByRole('group', { name: 'Total score: 100 of 800' })).toBeVisible();

  await workbench.tapButtons(/^Binary counter/, 'Start');
  await page.clock.setSystemTime('2024-05-06T12:10:00Z');
  await expect(page.getByText('This attempt has ended')).toBeVisible();
  await expect(workbench.getButton('Submit')).toBeDisabled();
  await workbench.tapButton('Back');
  await expect(page.getByRole('region', { name: 'Result sheet' })).toContainText(/100 of 800.*Personal best/);
  await workbench.tapButton('Back');
  await phone.expectSyncStatus('Synced');

  const laptop = new AccountPage(await openSecondDevice(LAPTOP_DEVICE));
  await laptop.page.goto('/');
  await laptop.signIn(user.email);
  await laptop.openTab('Play');
  await laptop.getButton('Competition set, Your best: 100 of 800').click();
  await expect(laptop.page.getByRole('group', { name: 'Tasks passed: 1 of 8' })).toBeVisible();
});
