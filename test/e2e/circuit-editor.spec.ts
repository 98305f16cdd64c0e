import { getPartDefinition } from '@blinkbench/engine/circuit';

import { BlockEditorPage } from './pages/block-editor.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { KeyboardPage } from './pages/keyboard.page';
import { WorkbenchPage } from './pages/workbench.page';
import { LAPTOP_DEVICE, SMALL_PHONE_DEVICE } from './support/devices';
import { test as baseTest, expect } from './support/fixtures';
import { getCenter, type Point } from './support/pointer';

const test = baseTest.extend<{ workbench: WorkbenchPage; editor: CircuitEditorPage }>({
  workbench: ({ page, pointer }, use) => use(new WorkbenchPage(page, pointer)),
  editor: async ({ page, pointer, workbench }, use) => {
    await workbench.openNewCircuit();
    await use(new CircuitEditorPage(page, pointer));
  },
});

function expectSamePoint(actual: Point, expected: Point) {
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(2);
}

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE_DEVICE);

  test('corrects a missed pin at either end, refuses a duplicate, and deletes by long press', async ({
    page,
    pointer,
    workbench,
    editor,
  }) => {
    await editor.addParts('uno', 'led');
    await editor.startWire(['uno', '12']);
    await expect(editor.canvas.getByText('Pin 12 digital')).toBeVisible();
    await workbench.tapButton('Pin 13');
    await editor.tapPin(['led', 'cathode']);
    await workbench.tapButton('Long leg (+)');
    await expect(page.getByRole('tab')).toHaveText(['Pin 13', 'LED long leg (+)']);

    await editor.startWire(['led', 'anode']);
    await editor.tapPin(['uno', '13']);
    await expect(page.getByRole('alert')).toContainText('already have a wire');

    await pointer.longPress(await editor.getPinPoint(['uno', '5V']));
    await expect(page.getByRole('heading', { name: 'Wire from 5V' })).toBeVisible();
    await workbench.tapButton('Cancel');

    await pointer.longPress(await editor.getBodyPoint('led'));
    await expect(editor.getParts('led')).toHaveCount(0);
    await pointer.tap(page.getByRole('alert').getByRole('button', { name: 'Undo' }));
    await editor.selectPart('led');
    await expect(workbench.getButton('Long leg (+), to pin 13')).toBeVisible();
  });
});

test('leaves every header pin to the canvas while a wire is started, at three phone sizes', async ({
  page,
  workbench,
  editor,
}) => {
  const { pins, width } = getPartDefinition('uno');
  for (const size of [
    { width: 360, height: 640 },
    { width: 375, height: 667 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    await editor.addParts('uno', 'breadboard');
    await editor.startWire(['breadboard', 'bp13']);
    let box = await editor.getPartBox('uno');
    const panel = page
      .getByRole('heading', { name: /^Wire from/ })
      .locator('xpath=ancestor::*[contains(@class, "bg-card")][1]');
    if (box.y + box.height > (await panel.boundingBox())!.y) {
      await workbench.tapButton('Show the rest of the circuit');
      box = await editor.getPartBox('uno');
    }
    const points = Object.entries(pins).map(([name, { x, y }]) => ({
      name,
      x: box.x + (x * box.width) / width,
      y: box.y + (y * box.width) / width,
    }));
    const blockedPoints = await editor.canvas.evaluate(
      (canvas, pinPoints) =>
        pinPoints.filter(({ x, y }) => {
          const element = document.elementFromPoint(x, y);
          return !canvas.contains(element) || element?.closest('button');
        }),
      points,
    );
    expect(blockedPoints).toEqual([]);
    await editor.tapPin(['uno', '5V']);
    await expect(page.getByRole('tab', { name: '5V' })).toBeVisible();
    for (let editCount = 3; editCount > 0; editCount--) await page.keyboard.press('Control+z');
  }
});

test('plugs a dragged part into the breadboard, and zooms under the fingers', async ({
  page,
  pointer,
  workbench,
  editor,
}) => {
  await editor.addParts('uno', 'breadboard');
  await editor.dragPartFromPalette('resistor', { x: 50, y: 200 });
  // The tap that follows a quick drag must not be spent on stopping a fling.
  await editor.closePanel();
  await expect(editor.palette).toBeHidden();
  await expect(editor.getParts('resistor')).toHaveCount(1);
  await editor.plugPart(['resistor', '1'], ['breadboard', 'g10']);
  await editor.addWire(['uno', '13'], ['breadboard', 'j14']);
  await editor.selectPart('resistor');
  await expect(workbench.getButton('Leg 2, to pin 13')).toBeVisible();

  // Holding a part and then dragging it moves it, and deletes nothing.
  const bodyPoint = await editor.getBodyPoint('resistor');
  await pointer.drag(bodyPoint, { x: bodyPoint.x + 90, y: bodyPoint.y }, { holdMs: 700 });
  await expect(workbench.getButton('Leg 2, not connected')).toBeVisible();

  const titlePoint = await getCenter(page.getByRole('heading', { name: /resistor/i }));
  await pointer.drag(titlePoint, { x: titlePoint.x, y: titlePoint.y + 60 });
  await expect(workbench.getButton('Rotate')).toBeHidden();

  const { width } = await editor.getPartBox('uno');
  const pinPoint = await editor.getPinPoint(['uno', '13']);
  await pointer.pinch(pinPoint, 80, 160);
  expect((await editor.getPartBox('uno')).width / width).toBeCloseTo(2, 1);
  expectSamePoint(await editor.getPinPoint(['uno', '13']), pinPoint);
  const pannedPoint = { x: pinPoint.x, y: pinPoint.y - 200 };
  const boardPoint = { x: pinPoint.x, y: pinPoint.y + 100 };
  await pointer.drag(boardPoint, { x: boardPoint.x, y: boardPoint.y - 200 });
  expectSamePoint(await editor.getPinPoint(['uno', '13']), pannedPoint);
  await workbench.tapButton('Fit to screen');
  await expect(editor.getPart('breadboard')).toBeInViewport({ ratio: 0.99 });
});

test('holds two buttons at once and turns a knob during a run', async ({ page, pointer, workbench, editor }) => {
  await editor.addParts('uno', 'pushButton', 'pushButton', 'potentiometer');
  await workbench.tapButton('Run');
  await expect(workbench.getButton('Push button, released')).toHaveCount(2);
  const knobBox = await editor.getPartBox('potentiometer');

  const buttons = await editor.getParts('pushButton').all();
  await pointer.dispatchTouches('touchStart', await Promise.all(buttons.map(getCenter)));
  await expect(workbench.getButton('Push button, pressed')).toHaveCount(2);
  await pointer.release();
  await expect(workbench.getButton('Push button, released')).toHaveCount(2);

  await buttons[0].focus();
  await page.keyboard.down('Space');
  await expect(buttons[0]).toHaveAccessibleName('Push button, pressed');
  await page.keyboard.up('Space');
  await expect(buttons[0]).toHaveAccessibleName('Push button, released');

  await pointer.drag(editor.getPart('potentiometer'), {
    x: knobBox.x + knobBox.width,
    y: knobBox.y + 1.2 * knobBox.height,
  });
  await expect(editor.getPart('potentiometer')).toHaveAccessibleName('Potentiometer, 100%');
  expectSamePoint(await editor.getPartBox('potentiometer'), knobBox);
});

test.describe('on a laptop', () => {
  test.use(LAPTOP_DEVICE);

  test('builds and runs Blink by keyboard alone', async ({ page, pointer, workbench, editor }) => {
    const keyboard = new KeyboardPage(page);
    const blocks = new BlockEditorPage(page, pointer);
    await keyboard.activate(workbench.getButton('Parts'));
    for (const type of ['uno', 'led', 'resistor'] as const) await keyboard.activate(editor.getTile(type));
    await page.keyboard.press('Escape');
    await expect(workbench.getButton('Parts')).toBeFocused();

    const partChips = page.getByRole('group', { name: 'Or pick a part' });
    for (const [type, legName, endPartName, endPinName] of [
      ['resistor', 'Leg 1', 'Uno board', 'Pin 13'],
      ['resistor', 'Leg 2', 'Red LED', /^Long leg/],
      ['led', 'Short leg (−)', 'Uno board', 'GND'],
    ] as const) {
      await keyboard.activate(editor.getPart(type));
      await keyboard.activate(workbench.getButton(`${legName}, not connected`));
      await keyboard.activate(partChips.getByRole('button', { name: endPartName }));
      await keyboard.activate(workbench.getButton(endPinName).first());
      await expect(page.getByRole('heading', { name: 'Wire added' })).toBeVisible();
      await page.keyboard.press('Escape');
      await expect(editor.getPart(type)).toBeFocused();
    }

    await keyboard.activate(workbench.getButton('Add loop'));
    await keyboard.activate(workbench.getButton('Add block to loop'));
    for (let index = 0; index < 2; index++) {
      await keyboard.activate(blocks.palette.getByRole('tab', { name: 'Pins' }));
      await keyboard.activate(blocks.getPaletteItem(blocks.palette, 'digitalWrite'));
      await keyboard.activate(blocks.palette.getByRole('tab', { name: 'Control' }));
      await keyboard.activate(blocks.getPaletteItem(blocks.palette, 'wait 500 ms'));
    }
    await page.keyboard.press('Control+Enter');
    await expect(editor.getPart('led')).toHaveAccessibleName('Red LED, on');
    await expect(editor.getPart('led')).toHaveAccessibleName('Red LED, off');
    expect(Math.max(...keyboard.tabCounts), `Tab counts: ${keyboard.tabCounts}`).toBeLessThanOrEqual(10);
  });

  test('edits with the mouse, the wheel and the keyboard', async ({ page, workbench, editor }) => {
    await editor.dragPartFromPalette('uno', { x: 300, y: 300 });
    await expect(editor.getParts('uno')).toHaveCount(1);
    await editor.addParts('resistor');

    const pinPoint = await editor.getPinPoint(['uno', '13']);
    const { width } = await editor.getPartBox('uno');
    await page.mouse.move(pinPoint.x, pinPoint.y);
    await page.mouse.wheel(0, 100);
    await expect.poll(async () => (await editor.getPartBox('uno')).width).toBeLessThan(width);
    expectSamePoint(await editor.getPinPoint(['uno', '13']), pinPoint);

    await editor.getPart('resistor').press('Enter');
    await workbench.getButton('Other').press('Enter');
    await page.getByRole('textbox', { name: 'Resistance' }).fill('4k77');
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await expect(editor.getPart('resistor')).toHaveAccessibleName('4.7 kΩ resistor');

    await workbench.getButton('Leg 1, not connected').press('Enter');
    await expect(page.getByRole('heading', { name: 'Wire from leg 1' })).toBeVisible();
    await editor.getPart('uno').press('Enter');
    await workbench.getButton('Pin A0').press('Enter');
    await editor.selectPart('resistor');
    await expect(workbench.getButton('Leg 1, to pin A0')).toBeVisible();
    await page.keyboard.press('Delete');
    await expect(editor.getParts('resistor')).toHaveCount(0);
  });
});
