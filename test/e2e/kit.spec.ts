import { randomUUID } from 'node:crypto';
import type { PartType } from '@blinkbench/engine/circuit';

import { CircuitEditorPage } from './pages/circuit-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { SMALL_PHONE_DEVICE } from './support/devices';
import { test as baseTest, expect } from './support/fixtures';
import { GUEST_DEVICE } from './support/guest-device';
import { getCenter } from './support/pointer';

const test = baseTest.extend<{
  workbench: WorkbenchPage;
  editor: CircuitEditorPage;
  runExample: (type: PartType) => Promise<void>;
}>({
  workbench: ({ page, pointer }, use) => use(new WorkbenchPage(page, pointer)),
  editor: ({ page, pointer }, use) => use(new CircuitEditorPage(page, pointer)),
  runExample: ({ page, workbench }, use) =>
    use(async (type) => {
      await page.goto(`/circuits/${randomUUID()}/${type}`);
      await expect(workbench.getButton('Stop')).toBeEnabled();
    }),
});

test.use({ ...SMALL_PHONE_DEVICE, ...GUEST_DEVICE });

test('finds a part, sets its props, and runs the example of its About page', async ({
  page,
  pointer,
  workbench,
  editor,
}) => {
  await page.goto('/build');
  await workbench.tapButton('New circuit');
  await editor.openPalette();
  const tilePoint = await getCenter(editor.getTile('led'));
  await pointer.drag(tilePoint, { x: tilePoint.x, y: tilePoint.y - 250 });
  await expect(editor.getTile('led')).not.toBeInViewport();
  await expect(editor.getParts('led')).toHaveCount(0);
  await expect(async () => {
    await workbench.tapButton('Outputs');
    await expect(editor.getTile('oledDisplay')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('searchbox', { name: 'Search 52 parts' }).fill('condensador');
  await expect(editor.palette.getByRole('button')).toHaveCount(1);
  await editor.addParts('capacitor');
  await editor.selectPart('capacitor');
  await workbench.tapButton('Options');
  await workbench.tapButton('Other');
  await page.getByRole('textbox', { name: 'Capacitance' }).fill('4u7');
  await workbench.tapButton('Done');
  await expect(workbench.getButton('Other, 4.7 µF')).toBeVisible();

  await workbench.tapButton('About');
  await expect(page.getByText('Goes towards the higher voltage.')).toBeVisible();
  await workbench.tapButton('Run an example');
  await expect(page).toHaveTitle(/Charge and discharge/);
  await expect(workbench.getButton('Stop')).toBeEnabled();
});

test('operates switches and a motion sensor on the canvas and in the pane', async ({
  page,
  pointer,
  editor,
  runExample,
}) => {
  await runExample('tiltSwitch');
  await pointer.tap(editor.getPart('tiltSwitch'));
  await expect(editor.getPart('buzzer')).toHaveAccessibleName(/88\d Hz/);
  await expect(page.getByRole('switch', { name: 'Tilted' })).toBeChecked();
  await pointer.tap(page.getByRole('switch', { name: 'Switch to the right' }));
  await expect(editor.getPart('slideSwitch')).toHaveAccessibleName('Slide switch, right');
  await expect(editor.getPart('buzzer')).toHaveAccessibleName('Buzzer, silent');

  await runExample('motionSensor');
  await expect(editor.getPart('led')).toHaveAccessibleName('Red LED, off');
  await editor.getPart('motionSensor').dispatchEvent('click');
  await expect(editor.getPart('led')).toHaveAccessibleName('Red LED, on');
});

test('deflects a joystick, which springs back, and presses it', async ({ pointer, workbench, editor, runExample }) => {
  await runExample('joystick');
  const center = await editor.getAnchorPoint('joystick', 'stick');
  await pointer.pressDown(center);
  for (const offset of [20, 30, 45, 60, 70]) await pointer.moveTo({ x: center.x + offset, y: center.y - offset });
  await expect(workbench.serialMonitor).toContainText('X:1023 Y:0 SW:1');
  await pointer.release();
  await pointer.tap(center);
  await expect(workbench.serialMonitor).toContainText(/X:51\d Y:51\d SW:0/);
});

test('turns an encoder with a drag and with its buttons', async ({ pointer, workbench, editor, runExample }) => {
  await runExample('rotaryEncoder');
  const { x, y } = await editor.getAnchorPoint('rotaryEncoder', 'knob');
  await pointer.drag({ x, y: y - 14 }, { x: x + 50, y });
  await expect(workbench.serialMonitor).toContainText(/4\s*5\s*$/);
  await workbench.tapButton(/turn left$/);
  await expect(workbench.serialMonitor).toContainText(/5\s*4\s*$/);
});

test('types on an enlarged keypad and on the keys in the pane', async ({
  page,
  pointer,
  workbench,
  editor,
  runExample,
}) => {
  await runExample('keypad');
  await expect(workbench.getButton('#')).toBeInViewport({ ratio: 1 });
  await pointer.tap(page.getByRole('group', { name: 'Keys' }).getByRole('button', { name: '2' }));
  await expect(workbench.serialMonitor).toContainText('2');
  await pointer.tap(await editor.getBodyPoint('keypad'));
  await expect(page.getByRole('heading', { name: 'Keypad' })).toBeVisible();
  expect((await workbench.getButton('#').boundingBox())?.height).toBeGreaterThanOrEqual(44);
  await workbench.tapButton('#');
  await editor.closePanel();
  await expect(workbench.serialMonitor).toContainText(/2\s*#\s*$/);
});

test('opens the slider of a sensor that is tapped', async ({ page, pointer, workbench, editor, runExample }) => {
  await runExample('photoresistor');
  await pointer.tap(await editor.getBodyPoint('photoresistor'));
  await expect(page.getByRole('slider')).toHaveCount(1);
  await workbench.dragSlider('Light', 1);
  await expect(editor.getPart('photoresistor')).toHaveAccessibleName(/100,000 lx$/);
});

test('sends a command from the remote of a receiver that is tapped', async ({
  pointer,
  workbench,
  editor,
  runExample,
}) => {
  await runExample('irReceiver');
  await pointer.tap(await editor.getBodyPoint('irReceiver'));
  await workbench.tapButton('5');
  expect((await editor.canvas.boundingBox())?.height).toBeGreaterThan(250);
  await editor.closePanel();
  await expect(workbench.serialMonitor).toContainText('28');
});

test('enlarges a display that is tapped', async ({ page, pointer, editor, runExample }) => {
  await runExample('characterLcd');
  await pointer.tap(await editor.getBodyPoint('characterLcd'));
  await expect(page.getByRole('heading', { name: /LCD/ })).toBeVisible();
  const closeUp = page.getByRole('img', { name: /^Hello, world/ });
  expect((await closeUp.boundingBox())?.width).toBeGreaterThan(300);
});

test.describe('east of Greenwich', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test("starts a real-time clock at the device's time", async ({ page, workbench, runExample }) => {
    await page.clock.setSystemTime('2027-03-04T02:00:00Z');
    await runExample('realTimeClock');
    await expect(workbench.serialMonitor).toContainText('07:30:');
  });
});

const DISPLAY_STATES: [PartType, RegExp][] = [
  ['rgbLed', /R off, G on, B on$/],
  ['sevenSegment', /, [1-9]$/],
  ['fourDigitDisplay', /, \d+\.\d$/],
  ['ledBarGraph', /lit: [2-8]$/],
  ['ledMatrix', /shows a picture$/],
  ['i2cLcd', /\d/],
  ['oledDisplay', /shows a picture$/],
  ['pixelStrip', /lit: \d+$/],
  ['dcMotor', /, 4\d{3} rpm$/],
  ['stepperMotor', /, [1-9]\d+°$/],
  ['relayModule', /, on$/],
  ['colorDisplay', /shows a picture$/],
  ['clockDisplay', /, \d+$/],
];

for (const [type, expectedName] of DISPLAY_STATES) {
  test(`shows what the example of ${type} drives`, async ({ editor, runExample }) => {
    await runExample(type);
    await expect(editor.getPart(type)).toHaveAccessibleName(expectedName);
  });
}
