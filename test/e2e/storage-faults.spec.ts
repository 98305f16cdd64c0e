import type { Page } from '@playwright/test';
import { AppPage } from './pages/app.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { expect, test } from './support/fixtures';
import { fillStorage, getScreenPaths, GUEST_DEVICE, GUEST_STORAGE, openScreen } from './support/guest-device';

async function readStorage(page: Page) {
  return (await page.context().storageState()).origins[0].localStorage;
}

test.use(GUEST_DEVICE);

test('a corrupt record is reported and kept, and the others open', async ({ page, pointer }) => {
  const app = new AppPage(page, pointer);
  const item = GUEST_STORAGE.findLast(({ name }) => name.includes('/circuits/'));
  const corruptItem = { ...item, value: item.value.slice(0, 100) };
  await openScreen(page, '/build');
  await page.evaluate(({ name, value }) => localStorage.setItem(name, value), corruptItem);
  await page.reload();

  await expect(page.getByText("1 saved item can't be opened.").filter({ visible: true })).toBeVisible();
  await expect(app.getButton('Open draft Unsaved')).toBeVisible();
  await app.tapButton('Open Blink');
  await expect(new CircuitEditorPage(page, pointer).getParts('led')).toHaveCount(1);
  expect(await readStorage(page)).toEqual(
    expect.arrayContaining(GUEST_STORAGE.map((other) => (other === item ? corruptItem : other))),
  );
});

test('full storage is reported and loses nothing, and the edit saves once there is space', async ({
  page,
  pointer,
}) => {
  const app = new AppPage(page, pointer);
  const editor = new CircuitEditorPage(page, pointer);
  await openScreen(page, getScreenPaths().circuit);
  await fillStorage(page);

  await editor.addParts('buzzer');
  await expect(page.getByText("this device's storage is full").first()).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Stay');
  expect(await readStorage(page)).toEqual(expect.arrayContaining(GUEST_STORAGE));

  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.tapButton('Save');
  await expect(page.getByText('Circuit saved')).toBeVisible();
  await page.reload();
  await expect(editor.getParts('buzzer')).toHaveCount(1);
});
