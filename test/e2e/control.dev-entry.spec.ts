import { ControlPage } from './pages/control.page';
import { FakeBluetoothPage } from './pages/fake-bluetooth.page';
import { LAPTOP_DEVICE } from './support/devices';
import { test as baseTest, expect } from './support/fixtures';
import { getCenter } from './support/pointer';

const test = baseTest.extend<{ fake: FakeBluetoothPage; control: ControlPage }>({
  control: async ({ page, pointer }, use) => {
    const control = new ControlPage(page, pointer);
    await control.startAsGuest();
    await use(control);
  },
  fake: async ({ page, pointer, control: _control }, use) => {
    const fake = new FakeBluetoothPage(page, pointer);
    await fake.tapButton('Fake Bluetooth');
    await use(fake);
  },
});

async function connectToModule(control: ControlPage) {
  await control.selectTab('Control');
  await control.tapButton('Connect to HM-10');
  await control.expectConnected();
}

test('check 10: a refused permission shows the explanation and Settings, and no scan runs', async ({
  page,
  control,
  fake,
}) => {
  // Control loads together with Profile, and must not scan until it is opened.
  await control.selectTab('Profile');
  await expect(page.getByText('Saved on this device only')).toBeVisible();
  await expect(fake.panel).toContainText('Scans started: 0.');

  await fake.selectMode('Permission refused');
  await page.reload();
  await control.selectTab('Control');
  await expect(page.getByText(/can't scan until you give it permission/)).toBeVisible();
  await control.tapButton('Settings');
  await expect(page.getByRole('dialog')).toContainText('Allow Bluetooth for Blinkbench');
  await control.tapButton('Try again');
  await fake.tapButton('Fake Bluetooth');
  await expect(control.getButton('Settings')).toBeVisible();
  await expect(fake.panel).toContainText('Scans started: 0.');

  await fake.selectMode('Working');
  await expect(page.getByText('Strong signal')).toBeVisible();
});

test('check 11: D-pad up sends F and a line feed to the module, and the log shows it', async ({
  page,
  control,
  fake,
}) => {
  await connectToModule(control);
  await control.tapButton('Up');
  await fake.expectReceived('F\\n');
  await control.expectLogged('F');

  await control.tapButtons('Down', 'Left', 'Right', 'Button A', 'Button B', 'Button C', 'Button D');
  const field = page.getByRole('textbox', { name: 'Type a line to send' });
  await field.fill('año');
  await field.press('Enter');
  await expect(page.getByText("“ñ” can't be sent")).toBeVisible();
  await expect(field).toHaveValue('año');
  await field.fill('<b>AT</b>');
  await field.press('Enter');
  await fake.expectReceived('F\\nB\\nL\\nR\\na\\nb\\nc\\nd\\n<b>AT</b>\\n');
  await control.expectLogged('<b>AT</b>');
  await fake.tapButton('Emit line');
  await control.expectLogged('Ready');
});

test('prompts to turn Bluetooth on, and reports an empty scan after 10 s', async ({ page, control, fake }) => {
  const emptyMessage = page.getByText('No devices found; check the module is powered', { exact: true });
  await fake.selectMode('Bluetooth off');
  await control.selectTab('Control');
  await expect(control.getButton('Turn on Bluetooth')).toBeVisible();

  await page.clock.install();
  await fake.selectMode('Empty scan');
  await expect(page.getByText('Scanning…')).toBeVisible();
  await expect(emptyMessage).toBeHidden();
  await page.clock.fastForward(10_000);
  await expect(emptyMessage).toBeVisible();
  await expect(page.getByText(/HC-05 and HC-06/)).toBeVisible();

  await fake.selectMode('Working');
  await control.tapButton('Scan');
  await control.tapButton('Connect to Unnamed device');
  await expect(page.getByText(/isn't a serial module/)).toBeVisible();
});

test('stops sending after a lost link, and sends nothing from that time after Reconnect', async ({
  page,
  pointer,
  control,
  fake,
}) => {
  await connectToModule(control);
  await fake.tapButton('Lose link');
  await expect(page.getByRole('alert')).toContainText('Connection lost');
  await expect(control.getButton('Up')).toBeDisabled();
  await expect(page.getByRole('slider', { name: 'Slider 1' })).toBeDisabled();
  await pointer.tap(await getCenter(control.getButton('Up')));
  await control.dragSlider('Slider 1', 1);

  await fake.selectMode('Empty scan');
  await control.tapButton('Reconnect');
  await expect(page.getByRole('alert')).toContainText('No answer');
  await fake.selectMode('Bluetooth off');
  await expect(page.getByText('Bluetooth is off')).toBeVisible();
  await fake.selectMode('Working');
  await control.tapButton('Reconnect');
  await control.expectConnected();
  await control.tapButton('Left');
  await fake.expectReceived('L\\n');
});

test('stops the car on lift, cancellation and backgrounding, and takes several touches at once', async ({
  page,
  pointer,
  control,
  fake,
}) => {
  await connectToModule(control);
  await control.tapButton('Layout: Standard');
  await pointer.tap(page.getByRole('radio', { name: 'Car' }));
  await expect(control.getButton('Layout: Car')).toBeVisible();
  await pointer.pressDown(control.getButton('Up'));
  await fake.expectReceived('F\\n');
  await pointer.release();
  await pointer.pressDown(control.getButton('Left'));
  await pointer.dispatchTouches('touchCancel', []);
  await fake.expectReceived('F\\nS\\nL\\nS\\n');

  const setVisibility = (value: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await pointer.pressDown(control.getButton('Right'));
  await fake.expectReceived(/R\\n$/);
  await setVisibility('hidden');
  await fake.expectReceived(/R\\nS\\n$/);
  await pointer.release();
  await setVisibility('visible');

  const down = await getCenter(control.getButton('Down'));
  const buttonA = await getCenter(control.getButton('Button A'));
  const slider = await getCenter(page.getByRole('slider', { name: 'Slider 1' }));
  await pointer.dispatchTouches('touchStart', [down]);
  await pointer.dispatchTouches('touchStart', [down, buttonA]);
  await pointer.dispatchTouches('touchStart', [down, buttonA, slider]);
  for (const offset of [20, 60, 150]) {
    await pointer.dispatchTouches('touchMove', [
      { ...down, y: down.y + offset / 10 },
      buttonA,
      { ...slider, x: slider.x + offset },
    ]);
  }
  await fake.expectReceived(/R\\nS\\nB\\na\\nS1:128\\n(S1:\d+\\n)+$/);
  await pointer.release();
  await fake.expectReceived(/(S1:255\\nS|S\\nS1:255)\\n$/);
});

test('edits commands with no device, and keeps the layout and the last device over a reload', async ({
  page,
  control,
  fake,
}) => {
  const upField = page.getByRole('textbox', { name: 'Up: On press' });
  await control.selectTab('Control');
  await expect(page.getByText('4 devices found')).toBeVisible();
  await control.tapButton(/^Edit commands/);
  await upField.fill('atrás');
  await expect(page.getByText("“á” isn't ASCII")).toBeVisible();
  await upField.fill('ABCDEFGHIJKLMNOPQRSTU');
  await control.tapButton('Save');
  await expect(page.getByText('Too long: 20 at most')).toBeVisible();
  await upField.fill('ABCDEFGHIJKLMNOPQRST');
  await page.getByRole('textbox', { name: 'Up: On release' }).fill('halt');
  await page.getByRole('textbox', { name: 'New layout name' }).fill('Rover');
  await control.tapButton('Close');
  await control.tapButton('Keep editing');
  await control.tapButton('Save');
  await control.tapButton('Connect to JDY-23');
  await control.expectConnected();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Last used' })).toBeVisible();
  await expect(control.getButton(/^Connect to/).first()).toHaveAccessibleName('Connect to JDY-23');
  await control.tapButton('Connect to JDY-23');
  await expect(control.getButton('Layout: Rover')).toBeVisible();
  await control.tapButton('Up');
  await fake.tapButton('Fake Bluetooth');
  await fake.expectReceived('ABCDEFGHIJKLMNOPQRST\\nhalt\\n');

  await control.tapButton('Edit commands');
  await control.tapButton('Delete');
  await expect(control.getButton('Layout: Standard')).toBeVisible();
  await control.tapButton('Undo');
  await expect(control.getButton('Layout: Rover')).toBeVisible();
});

test('keeps every control at thumb size and above the tab bar, in portrait and in landscape', async ({
  page,
  control,
}) => {
  await connectToModule(control);
  const padControls = control.getButton(/^(Up|Down|Left|Right|Button .)$/).or(page.getByRole('slider'));
  for (const [width, height] of [
    [360, 640],
    [360, 480],
    [640, 384],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(async () => {
      const tabBar = await page.getByRole('navigation').boundingBox();
      const boxes = await padControls.evaluateAll((elements) =>
        elements.map((element) => element.getBoundingClientRect()),
      );
      expect(boxes).toHaveLength(10);
      await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeInViewport({ timeout: 500 });
      for (const box of boxes) {
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
        expect(box.right).toBeLessThanOrEqual(width);
        expect(box.bottom).toBeLessThanOrEqual(tabBar?.y ?? 0);
      }
    }).toPass({ timeout: 10_000 });
  }
});

test.describe('on a laptop', () => {
  test.use(LAPTOP_DEVICE);

  test('takes the mouse, the keyboard and assistive technology', async ({ page, control, fake }) => {
    await connectToModule(control);
    await control.tapButton('Up');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('c');
    await control.getButton('Button A').press('Enter');
    await control.getButton('Button B').press('Space');
    await control.getButton('Button D').dispatchEvent('click');
    await page.getByRole('slider', { name: 'Slider 2' }).press('ArrowRight');
    await page.getByRole('textbox', { name: 'Type a line to send' }).pressSequentially('abc\n');
    await fake.expectReceived('F\\nL\\nc\\na\\nb\\nd\\nS2:1\\nabc\\n');
    await control.expectNoAxeViolations('main:has([role=log])');
  });
});
