import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { CircuitEditorPage } from './pages/circuit-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { expect, test } from './support/fixtures';

const IMPORT_FILE = 'Import a circuit or sketch';
const WINDOWS_SKETCH =
  '\uFEFFvoid setup() {\r\n  Serial.begin(9600);\r\n  Serial.println("año");\r\n  pinMode(13, OUTPUT);\r\n' +
  '  digitalWrite(13, HIGH);\r\n}\r\nvoid loop() {}\r\n';

test.use({ permissions: ['clipboard-read', 'clipboard-write'], contextOptions: { reducedMotion: 'reduce' } });

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).tap();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

async function pickFile(page: Page, buttonName: string | RegExp, name: string, contents: string | Buffer) {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).tap();
  await (await chooserEvent).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

test('the editor exports its sketch, code, parts list and circuit, and the circuit imports again', async ({
  page,
  pointer,
}) => {
  const workbench = new WorkbenchPage(page, pointer);
  await workbench.openBuildTab();
  await workbench.tapButton('Open example Traffic light');
  await workbench.tapButton('Share');

  const sketch = await downloadFile(page, /^Sketch/);
  expect(sketch).toEqual({ name: 'Traffic_light.ino', text: expect.stringContaining('pinMode(13, OUTPUT);') });
  const circuit = await downloadFile(page, /^Circuit file/);
  expect(circuit.name).toBe('Traffic_light.circuit.json');
  expect(JSON.parse(circuit.text)).toMatchObject({ formatVersion: 1, title: 'Traffic light' });
  await workbench.expectNoAxeViolations('[aria-modal]');

  await workbench.tapButton(/^Parts and wiring/);
  await expect(page.getByText('Bands: red, red, brown, gold')).toBeVisible();
  const list = await downloadFile(page, 'Download the list');
  expect(list.text).toMatch(/3 × .*220.*\(Bands: red, red, brown, gold\)[^]*7 × Jumper wires[^]*How to wire it/);
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).tap();
  await workbench.tapButton(/^Copy the code/);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(sketch.text);

  await workbench.tapButton('Back');
  await pickFile(page, IMPORT_FILE, circuit.name, `\uFEFF${circuit.text.replaceAll('\n', '\r\n')}`);
  await expect(page.getByText('Imported “Traffic light”')).toBeVisible();
  await workbench.tapButton('Back');
  await workbench.tapButton('More actions for Traffic light');
  await workbench.tapButton('Share');
  expect(await downloadFile(page, /^Circuit file/)).toEqual(circuit);
});

test('a sketch runs in a copy of a block circuit, whose blocks stay', async ({ page, pointer }) => {
  const workbench = new WorkbenchPage(page, pointer);
  await workbench.openBuildTab();
  await workbench.tapButton('Open example Blink');
  await workbench.tapButton('Share');
  await pickFile(page, /^Import a sketch/, 'photo.png', 'PNG');
  await expect(page.getByRole('alert')).toContainText('Choose .ino, .h or .cpp files');

  await pickFile(page, /^Import a sketch/, 'Lamp.ino', WINDOWS_SKETCH);
  await expect(page).toHaveTitle('Blink in C · Blinkbench');
  await workbench.tapButton('Run');
  await expect(page.getByLabel('Red LED, on')).toBeVisible();
  await workbench.selectTab('Serial');
  await expect(workbench.serialMonitor).toContainText('año');

  await workbench.tapButton('Back');
  await workbench.tapButton('Share');
  expect((await downloadFile(page, /^Sketch/)).text).toContain('delay(500);');
});

test('a refused file changes nothing, and a circuit with no program takes a sketch as one undoable edit', async ({
  page,
  pointer,
}) => {
  const workbench = new WorkbenchPage(page, pointer);
  await workbench.openBuildTab();
  for (const [name, contents, expectedCause] of [
    ['new.circuit.json', '{"formatVersion": 2}', 'made with a newer Blinkbench'],
    ['cut.circuit.json', '{"formatVersion": 1, "ti', "isn't valid JSON"],
    ['huge.ino', '/'.repeat(300_000), 'The limit is 256 KB'],
    ['unicode.ino', Buffer.from(WINDOWS_SKETCH.slice(1), 'utf16le'), 'save it again as UTF-8'],
  ] as const) {
    await pickFile(page, IMPORT_FILE, name, contents);
    await expect(page.getByRole('dialog', { name: `Can't import “${name}”` })).toContainText(expectedCause);
    await workbench.tapButton('Close');
  }
  await expect(page.getByText('No circuits yet')).toBeVisible();

  await workbench.tapButton('New circuit');
  await new CircuitEditorPage(page, pointer).addParts('uno');
  await workbench.tapButton('Share');
  await pickFile(page, /^Import a sketch/, 'Lamp.ino', WINDOWS_SKETCH);
  await workbench.tapButton('Keep only the code');
  await expect(page.getByRole('dialog')).toBeHidden();
  await workbench.tapButton('Code');
  const codeEditor = page.getByRole('textbox', { name: 'Code editor' });
  await expect(codeEditor).toHaveValue(WINDOWS_SKETCH.slice(1).replaceAll('\r', ''));
  await workbench.tapButton('Undo');
  await expect(codeEditor).toBeHidden();
});
