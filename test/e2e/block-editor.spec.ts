import { BlockEditorPage } from './pages/block-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { LAPTOP_DEVICE, SMALL_PHONE_DEVICE } from './support/devices';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend<{ workbench: WorkbenchPage; editor: BlockEditorPage }>({
  workbench: ({ page, pointer }, use) => use(new WorkbenchPage(page, pointer)),
  editor: ({ page, pointer }, use) => use(new BlockEditorPage(page, pointer)),
});

async function openNightLight(workbench: WorkbenchPage) {
  await workbench.openBuildTab();
  await workbench.tapButton(/Night light/);
  await workbench.showCode();
}

test('builds a program with a nested expression by touch, and shows its C', async ({ page, workbench, editor }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await workbench.openNewCircuit();
  await workbench.showCode();
  await editor.addRoot('loop');
  await editor.openPalette();
  await editor.addBlock('Pins', 'digitalWrite');
  await editor.addBlock('Serial', 'Serial print');
  await editor.addBlock('Pins', 'analogRead');
  await workbench.expectNoAxeViolations('[role=region]');
  await editor.closePalette();

  await editor.openSlot('digitalWrite 13 HIGH', 'Pin');
  await editor.pickOption('Pin 7');
  await editor.openSlot('Serial print analogRead A0', 'Value');
  await editor.pickOption('Add analogRead A0 + 1');
  await editor.openSlot('Serial print analogRead A0 + 1', 'Operator');
  await editor.pickOption('×');
  await editor.openSlot('Serial print analogRead A0 × 1', 'Second value');
  await editor.enterDigits('60');

  await workbench.tapButton('Undo');
  expect(await page.evaluate(() => getSelection().type)).toBe('None');
  await expect(editor.getBlock('Serial print analogRead A0 × 1')).toBeVisible();
  await workbench.tapButton('Redo');

  await workbench.tapButton('digitalWrite 7 HIGH');
  await workbench.selectTab('C view');
  await expect(editor.code.locator('[aria-current]')).toContainText('digitalWrite(7, HIGH);');
  await workbench.tapButton('Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('void loop() {\n  digitalWrite(7, HIGH);\n  Serial.println((long)analogRead(A0) * 60);\n}');
});

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE_DEVICE);

  test('drags a held block with auto-scroll, and only scrolls on a swipe', async ({
    page,
    pointer,
    workbench,
    editor,
  }) => {
    await openNightLight(workbench);
    const getScrollOffset = () => editor.program.evaluate((list) => list.scrollTop);
    const listBox = (await editor.program.boundingBox())!;

    await editor.liftBlock(editor.getBlockHandle('Serial print light'));
    for (const distance of [200, 100, 4]) await pointer.moveTo({ x: 120, y: listBox.y + listBox.height - distance });
    await expect(workbench.getButton('Add block to loop')).toBeInViewport({ ratio: 1 });
    await pointer.release();
    await expect.poll(async () => (await editor.listBlockNames()).at(-1)).toBe('Serial print light');

    const blockNames = await editor.listBlockNames();
    expect(await getScrollOffset()).toBeGreaterThan(0);
    await pointer.drag(editor.getBlockHandle('if light < 300 then'), editor.getBlockHandle('Serial print light'));
    await expect.poll(getScrollOffset).toBe(0);
    expect(await editor.listBlockNames()).toEqual(blockNames);
    await expect(page.getByRole('toolbar', { name: 'Block actions' })).toBeHidden();
  });
});

test.describe('with a mouse and keyboard', () => {
  test.use(LAPTOP_DEVICE);

  test('drags blocks in, nests and deletes them, and highlights the running one', async ({
    page,
    pointer,
    workbench,
    editor,
  }) => {
    await openNightLight(workbench);
    const listBlocks = async () => (await editor.listBlockNames()).join(' | ');

    await pointer.drag(editor.getBlockHandle('Serial print light'), await editor.getGapBelow('digitalWrite 13 HIGH'));
    await expect.poll(listBlocks).toContain('digitalWrite 13 HIGH | Serial print light | else');
    await workbench.tapButton('Serial print light');
    await page.keyboard.press('ArrowDown');
    await editor.tapAction('Move down');
    await expect.poll(listBlocks).toContain('else | digitalWrite 13 LOW | Serial print light');
    await page.keyboard.press('Delete');
    await expect(editor.getBlock('Serial print light')).toBeHidden();

    await editor.openSlot('wait 200 ms', 'Milliseconds');
    await page.keyboard.type('1,500\n');
    await editor.openPalette();
    await pointer.drag(
      editor.getPaletteItem(editor.palette, 'digitalRead').getByText('digitalRead'),
      workbench.getButton('Level: HIGH'),
    );
    await expect(editor.getBlock('digitalWrite 13 digitalRead 2')).toBeVisible();

    await workbench.tapButton('Run');
    await expect(editor.runningBlock).toHaveAccessibleName('wait 1500 ms');
  });

  test('builds Blink with one Tab for each block', async ({ page, workbench, editor }) => {
    const pressKeys = async (...keys: string[]) => {
      for (const key of keys) await page.keyboard.press(key);
    };
    await workbench.openNewCircuit();
    await workbench.showCode();
    await workbench.getButton('Add loop').press('Enter');
    await workbench.getButton('Add block to loop').press('Enter');
    for (const [category, nextKey] of [
      ['Pins', 'ArrowLeft'],
      ['Control', 'ArrowRight'],
      ['Pins', 'ArrowLeft'],
      ['Control', 'Escape'],
    ]) {
      await expect(editor.palette.getByRole('tab', { name: category, selected: true })).toBeVisible();
      await pressKeys('Tab', 'Enter', nextKey);
    }
    await expect(editor.palette).toBeHidden();
    expect(await editor.listBlockNames()).toEqual([
      'loop',
      'digitalWrite 13 HIGH',
      'wait 500 ms',
      'digitalWrite 13 LOW',
      'wait 500 ms',
    ]);

    await editor.getBlockHandle('digitalWrite 13 LOW').press('Enter');
    await expect(page.getByRole('toolbar', { name: 'Block actions' })).toBeFocused();
    await pressKeys('Escape');
    await expect(editor.getBlockHandle('digitalWrite 13 LOW')).toBeFocused();
  });
});
