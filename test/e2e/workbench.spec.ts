import { BlockEditorPage } from './pages/block-editor.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { LAPTOP_DEVICE } from './support/devices';
import { expect, test } from './support/fixtures';

test('a draft survives a reload, and browser back leaves the code view before the circuit', async ({
  page,
  pointer,
}) => {
  const workbench = new WorkbenchPage(page, pointer);
  const editor = new CircuitEditorPage(page, pointer);
  await workbench.openNewCircuit();
  await editor.addParts('buzzer');
  await workbench.showCode();
  await expect(page).toHaveURL(/\/circuits\/[\w-]+\/code$/);
  await expect(page).toHaveTitle('Circuit 1 · Blinkbench');

  await page.goBack();
  await expect(editor.canvas).toBeVisible();
  await page.reload();
  await expect(editor.getParts('buzzer')).toHaveCount(1);
  await workbench.tapButton('Back');
  await expect(workbench.getButton('Open draft Circuit 1')).toBeVisible();
});

test('an example survives a reload, and its run is accessible', async ({ page, pointer }) => {
  const workbench = new WorkbenchPage(page, pointer);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await workbench.openBuildTab();
  await workbench.expectNoAxeViolations();
  await workbench.tapButton('Open example Night light');
  await expect(page).toHaveURL(/\/circuits\//);
  await page.reload();

  await workbench.tapButton('Run');
  await page.getByRole('slider', { name: 'Light level' }).press('Home');
  await expect(page.getByLabel('Red LED, on')).toBeVisible();
  await workbench.tapButton('Step');
  await workbench.expectNoAxeViolations();
});

test.describe('on a laptop', () => {
  test.use(LAPTOP_DEVICE);

  test('shortcuts undo circuit and program edits in one history, and save', async ({ page, pointer }) => {
    const workbench = new WorkbenchPage(page, pointer);
    const editor = new CircuitEditorPage(page, pointer);
    const blocks = new BlockEditorPage(page, pointer);
    await workbench.openNewCircuit();
    await editor.addParts('uno');
    await blocks.addRoot('loop');

    await page.keyboard.press('Control+z');
    await expect(workbench.getButton('Add loop')).toBeVisible();
    await page.keyboard.press('Control+z');
    await expect(editor.getParts('uno')).toHaveCount(0);
    await page.keyboard.press('Control+Shift+z');
    await expect(editor.getParts('uno')).toHaveCount(1);
    await page.keyboard.press('Control+s');
    await page.goBack();
    await expect(workbench.getButton('Open Circuit 1')).toBeVisible();
  });
});
