import { CircuitEditorPage } from './pages/circuit-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { LAPTOP_DEVICE, SMALL_PHONE_DEVICE } from './support/devices';
import { test as baseTest, expect } from './support/fixtures';

const MAX_KEYPAD_LOCK_TAP_COUNT = 12;

const test = baseTest.extend<{ workbench: WorkbenchPage; editor: CircuitEditorPage }>({
  workbench: ({ page, pointer }, use) => use(new WorkbenchPage(page, pointer)),
  editor: async ({ page, pointer, workbench }, use) => {
    await workbench.openNewCircuit();
    await use(new CircuitEditorPage(page, pointer));
  },
});

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE_DEVICE);

  test('wires a keypad lock with an LCD and a servo in at most 12 taps', async ({
    page,
    pointer,
    workbench,
    editor,
  }) => {
    const touches = await page.evaluateHandle(() => {
      const counter = { count: 0 };
      document.addEventListener('touchstart', () => counter.count++, true);
      return counter;
    });
    const categories = page.getByLabel('Kinds of parts');
    await editor.openPalette();
    for (const [category, type] of [
      [null, 'uno'],
      ['Inputs', 'keypad'],
      ['Outputs', 'i2cLcd'],
      [null, 'servo'],
    ] as const) {
      if (category) await pointer.tap(categories.getByText(category));
      await pointer.tap(editor.getTile(type));
    }
    await editor.selectPart('servo');
    for (const title of ['Servo', 'Keypad', 'I2C LCD']) {
      await expect(page.getByRole('heading', { name: title })).toBeVisible();
      await workbench.tapButton('Connect for me');
    }
    await expect(page.getByRole('alert')).toContainText('Connected: I2C LCD');
    // One more touch scrolls the palette to the servo.
    expect((await touches.evaluate(({ count }) => count)) + 1).toBeLessThanOrEqual(MAX_KEYPAD_LOCK_TAP_COUNT);

    for (const [type, pinCount] of [
      ['keypad', 8],
      ['i2cLcd', 4],
      ['servo', 3],
    ] as const) {
      await editor.getPart(type).press('Enter');
      await expect(page.getByRole('group', { name: 'Pins' }).getByRole('button', { name: /, to / })).toHaveCount(
        pinCount,
      );
    }
  });

  test('draws a wire by a drag from a pin, and moves its end', async ({ page, pointer, editor }) => {
    await editor.addParts('uno', 'buzzer');
    // The view grows back once the palette has gone, which is when this tip appears.
    await expect(page.getByText(/^Tap a part to connect it/)).toBeVisible();
    const boardBox = await editor.getPartBox('uno');
    const legPoint = await editor.getPinPoint(['buzzer', 'positive']);
    await pointer.pressDown(await editor.getPinPoint(['uno', '10']));
    await pointer.moveTo(legPoint);
    await expect(editor.canvas.getByText('+ leg')).toBeVisible();
    expect(await editor.getPartBox('uno')).toEqual(boardBox);
    await pointer.release();
    await expect(page.getByRole('tab')).toHaveText(['Pin 10', 'Buzzer + leg']);

    await pointer.drag(await editor.getPinPoint(['uno', '10']), await editor.getPinPoint(['uno', '4']));
    await expect(page.getByRole('tab')).toHaveText(['Pin 4', 'Buzzer + leg']);
  });
});

test.describe('on a laptop', () => {
  test.use(LAPTOP_DEVICE);

  test('names a hovered pin, inspects at the side, and copies Shift-clicked parts', async ({
    page,
    pointer,
    editor,
  }) => {
    await editor.addParts('uno', 'led', 'buzzer');
    await pointer.moveTo(await editor.getPinPoint(['uno', '12']));
    await expect(editor.canvas.getByText('Pin 12 digital')).toBeVisible();

    await editor.selectPart('led');
    const ledBox = await editor.getPartBox('led');
    expect((await page.getByRole('heading', { name: 'LED' }).boundingBox())!.x).toBeGreaterThan(
      ledBox.x + ledBox.width,
    );

    await page.keyboard.down('Shift');
    await pointer.tap(await editor.getBodyPoint('buzzer'));
    await page.keyboard.up('Shift');
    await expect(page.getByRole('heading', { name: '2 parts selected' })).toBeVisible();
    await page.keyboard.press('Control+c');
    await page.keyboard.press('Control+v');
    await expect(editor.getParts('buzzer')).toHaveCount(2);
    await page.keyboard.press('Control+z');
    await expect(editor.getParts('led')).toHaveCount(1);

    await page.setViewportSize({ width: 900, height: 700 });
    await page.keyboard.press('Escape');
    await editor.getPart('led').press('Enter');
    const offer = page.getByRole('button', { name: 'Connect for me' });
    expect((await offer.boundingBox())!.x).toBeGreaterThan((await editor.canvas.boundingBox())!.width);
    await pointer.tap(offer);
    await expect(page.getByRole('heading', { name: 'Buzzer' })).toBeVisible();
  });
});

test('starting a wire hides the toast, which can cover its second pin', async ({ page, workbench, editor }) => {
  await editor.addParts('uno', 'led');
  await editor.selectPart('led');
  await workbench.tapButton('Delete');
  await expect(page.getByRole('alert')).toContainText('Undo');
  await editor.startWire(['uno', 'A0']);
  expect(await page.getByRole('alert').count()).toBe(0);
});
