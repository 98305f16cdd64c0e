import { createZip } from '@blinkbench/contracts/archives';

import { WorkbenchPage } from './pages/workbench.page';
import { expect, test } from './support/fixtures';

const SKETCH = 'void setup() { pinMode(9, OUTPUT); digitalWrite(9, HIGH); }\nvoid loop() {}';
const DIAGRAM = JSON.stringify({
  parts: [
    { id: 'uno', type: 'wokwi-arduino-uno' },
    { id: 'led1', type: 'wokwi-led', left: 120, top: -100, attrs: { color: 'green' } },
  ],
  connections: [
    ['led1:A', 'uno:9', 'green', []],
    ['led1:C', 'uno:GND.1', 'black', []],
  ],
});

test('a Wokwi project runs after one tap of repairs, and dropped files import beside a failure', async ({
  page,
  pointer,
}) => {
  const workbench = new WorkbenchPage(page, pointer);
  await workbench.openBuildTab();
  const chooserEvent = page.waitForEvent('filechooser');
  await workbench.tapButton('Import a circuit or sketch');
  const zip = createZip([
    { name: 'diagram.json', text: DIAGRAM },
    { name: 'sketch.ino', text: SKETCH },
  ]);
  await (await chooserEvent).setFiles({ name: 'Lamp.zip', mimeType: 'application/zip', buffer: Buffer.from(zip) });
  await expect(page.getByRole('dialog', { name: 'Imported “Lamp”' })).toContainText('a real LED would burn out');
  await workbench.tapButton('Repair all');
  await workbench.tapButton('Run');
  await expect(page.getByLabel('Green LED, on')).toBeVisible();
  await workbench.tapButton('Back');
  await expect(page.getByRole('button', { name: 'More actions for Lamp' })).toBeVisible();

  const dataTransfer = await page.evaluateHandle((sketch) => {
    const transfer = new DataTransfer();
    for (const name of ['Desk_1.ino', 'Desk_2.circuit.json', 'Desk_3.ino']) {
      transfer.items.add(new File([sketch], name));
    }
    return transfer;
  }, SKETCH);
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await page.getByText('Drop to import').dispatchEvent('drop', { dataTransfer });
  const report = page.getByRole('dialog', { name: 'Imported 2 circuits' });
  await expect(report.getByRole('alert')).toContainText(/Desk_2\.circuit\.json.*isn't valid JSON/);
  await workbench.tapButton('Done');
  await expect(page.getByRole('button', { name: /^More actions for Desk [13]/ })).toHaveCount(2);
});
