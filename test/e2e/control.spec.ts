import { ControlPage } from './pages/control.page';
import { LessonPage } from './pages/lesson.page';
import { emulateSerialModule } from './support/bluetooth-emulation';
import { expect, test } from './support/fixtures';

test('the Web Bluetooth adapter connects, writes and reconnects', async ({ browser, page, pointer }) => {
  const control = new ControlPage(page, pointer);
  await control.openBuildTab();
  const module = await emulateSerialModule(browser, page);
  await control.selectTab('Control');
  await expect(page.getByText('Fake Bluetooth')).toBeHidden();
  await control.tapButton('Scan');
  await control.expectConnected();
  await expect(page.getByRole('heading', { name: 'HMSoft' })).toBeVisible();

  await control.tapButton('Up');
  await page.getByRole('textbox', { name: 'Type a line to send' }).fill('ABCDEFGHIJKLMNOPQRST');
  await control.tapButton('Send');
  await control.expectLogged('ABCDEFGHIJKLMNOPQRST');

  await module.dropLink();
  await control.tapButton('Reconnect');
  await control.expectConnected();
  await control.tapButton('Down');
  await control.expectLogged('B');
  expect(module.packets).toEqual(['F\n', 'ABCDEFGHIJKLMNOPQRST', '\n', 'B\n']);

  await control.tapButton('Disconnect');
  await expect(control.getButton('Connect to HMSoft')).toBeVisible();
  await module.stopEmulation();
});

test('a browser without Web Bluetooth gets an explanation, and can still edit commands', async ({ page, pointer }) => {
  const control = new ControlPage(page, pointer);
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'bluetooth'));
  await control.openBuildTab();
  await control.selectTab('Control');
  await expect(page.getByRole('heading', { name: 'No Bluetooth in this browser' })).toBeVisible();
  await control.tapButton('Edit commands');
  await expect(page.getByRole('textbox', { name: 'Up: On press' })).toHaveValue('F');
});

test('the Controller pane appears once the module is wired, and drives the simulated lamp', async ({
  page,
  pointer,
}) => {
  const control = new ControlPage(page, pointer);
  const lesson = new LessonPage(page, pointer);
  const controllerTab = page.getByRole('tab', { name: 'Controller' });
  await control.openBuildTab();
  await page.goto('/catalog/project');
  await lesson.openCard('Remote control');
  await lesson.tapButtons('Next', 'Run');
  await expect(page.getByRole('tab', { name: 'Serial' })).toBeVisible();
  await expect(controllerTab).toBeHidden();

  await lesson.tapButtons(
    'Stop',
    ...Array(3).fill('Check my work'),
    'Hint',
    'Show a solution',
    'Use this solution',
    'Run',
  );
  await expect(controllerTab).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByLabel('Yellow LED, off')).toBeVisible();
  await control.tapButton('Button A');
  await control.expectLogged('a');
  await expect(page.getByLabel('Yellow LED, on')).toBeVisible();
});
