import type { Locator } from '@playwright/test';

import { BlockEditorPage } from './pages/block-editor.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { LAPTOP_DEVICE, PHONE_DEVICE } from './support/devices';
import { expect, test } from './support/fixtures';

/** Returns the mean real time between the moments at which `led` turns on. */
function measureBlinkPeriodMs(led: Locator) {
  return led.evaluate(async (element) => {
    const turnOnTimesMs = [];
    for (let wasOn = true; turnOnTimesMs.length < 3;) {
      await new Promise(requestAnimationFrame);
      const isOn = !element.ariaLabel?.endsWith('off');
      if (isOn && !wasOn) turnOnTimesMs.push(performance.now());
      wasOn = isOn;
    }
    return (turnOnTimesMs[2] - turnOnTimesMs[0]) / 2;
  });
}

/** Returns the parts' names and every drawn shape, wires included, in canvas units. */
async function describeCircuit(editor: CircuitEditorPage) {
  const board = await editor.getPartBox('uno');
  const holePitch = board.width / 29;
  const offsets = [];
  for (const type of ['led', 'resistor'] as const) {
    const { x, y } = await editor.getPartBox(type);
    offsets.push([x - board.x, y - board.y].map((distance) => Math.round(distance / holePitch)).join());
  }
  const paths = await editor.canvas
    .locator('path')
    .evaluateAll((shapes) => shapes.map((shape) => shape.getAttribute('d')));
  return { names: await editor.canvas.ariaSnapshot(), offsets, paths };
}

for (const [deviceName, device] of Object.entries({
  'by touch on a phone': PHONE_DEVICE,
  'by mouse on a laptop': LAPTOP_DEVICE,
})) {
  test.describe(deviceName, () => {
    test.use(device);

    test('a guest builds, saves and runs Blink', async ({ page, pointer }) => {
      const workbench = new WorkbenchPage(page, pointer);
      const editor = new CircuitEditorPage(page, pointer);
      const blocks = new BlockEditorPage(page, pointer);

      await test.step('1. Empty circuit list', async () => {
        await workbench.openBuildTab();
        await expect(page.getByRole('heading', { name: 'No circuits yet' })).toBeVisible();
        await workbench.tapButton('New circuit');
      });

      await test.step('2. Save and reopen', async () => {
        await editor.addParts('uno', 'led', 'resistor');
        await editor.addWire(['uno', '13'], ['resistor', '1']);
        await editor.addWire(['resistor', '2'], ['led', 'anode']);
        await editor.addWire(['led', 'cathode'], ['uno', 'GND1']);
        await editor.closePanel();
        await workbench.tapButton('Save');
        await expect(page.getByText('Saved', { exact: true })).toBeVisible();
        const savedCircuit = await describeCircuit(editor);
        expect(savedCircuit.names).toMatch(/220\sΩ resistor/);

        await workbench.tapButton('Back');
        await expect(page).toHaveURL('/build');
        await page.reload();
        await workbench.tapButton('Open Circuit 1');
        expect(await describeCircuit(editor)).toEqual(savedCircuit);
      });

      await test.step('3. Blink simulation', async () => {
        await workbench.showCode();
        await blocks.buildBlink();
        await workbench.tapButton('Run');
        await expect(editor.getPart('led')).toHaveAccessibleName('Red LED, on');
        const periodMs = await measureBlinkPeriodMs(editor.getPart('led'));
        expect(periodMs).toBeGreaterThan(700);
        expect(periodMs).toBeLessThan(1600);
        await expect(blocks.runningBlock).toContainText('wait');
      });
    });

    test('problems are explained, and a sensor follows its slider', async ({ page, pointer }) => {
      const workbench = new WorkbenchPage(page, pointer);
      const editor = new CircuitEditorPage(page, pointer);
      const blocks = new BlockEditorPage(page, pointer);
      await workbench.openNewCircuit();

      await test.step('4. Missing resistor', async () => {
        await editor.addParts('uno', 'led');
        await editor.addWire(['uno', '13'], ['led', 'anode']);
        await editor.addWire(['led', 'cathode'], ['uno', 'GND1']);
        await workbench.tapButton('Run');
        await expect(page.getByRole('alert')).toContainText('would burn out');
        await expect(workbench.getButton('Stop')).toBeDisabled();
        await workbench.tapButton(/Add a 220\sΩ resistor/);
      });

      await test.step('5. Runaway loop', async () => {
        await workbench.showCode();
        await blocks.addRoot('loop');
        await blocks.openPalette();
        await blocks.addBlock('Pins', 'digitalWrite');
        await workbench.tapButton('Run');
        await expect(page.getByText('Running', { exact: true })).toBeVisible();
        await page.waitForFunction(() => document.body.textContent?.includes('Your loop never pauses'), null, {
          timeout: 6000,
        });
        await expect(workbench.getButton('Stop')).toBeDisabled();
        await workbench.tapButton('Add a wait');
      });

      await test.step('6. Sensor slider', async () => {
        await editor.addParts('lightSensor');
        await editor.addWire(['lightSensor', 'vcc'], ['uno', '5V']);
        await editor.addWire(['lightSensor', 'gnd'], ['uno', 'GND2']);
        await editor.addWire(['lightSensor', 'out'], ['uno', 'A0']);
        await workbench.showCode();
        await blocks.openPalette();
        await blocks.addBlock('Serial', 'Serial print');
        await blocks.addBlock('Pins', 'analogRead');
        await workbench.tapButton('Run');
        await expect(workbench.serialMonitor).toContainText('512');
        await workbench.dragSlider('Light level', 1);
        await expect(workbench.serialMonitor).toContainText('1023');
      });
    });
  });
}
