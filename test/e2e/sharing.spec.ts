import { readFile } from 'node:fs/promises';
import { createCircuitLink } from '@blinkbench/contracts/links';
import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import type { Page } from '@playwright/test';

import { WorkbenchPage } from './pages/workbench.page';
import { PHONE_DEVICE } from './support/devices';
import { expect, test } from './support/api-fixtures';
import { createPointer } from './support/pointer';

const TITLE = '<img src=x> & <b>lamp</b>';
const NOTE = '</blockquote><script>document.write(1)</script>\n**Paso 2**';
const CIRCUIT = {
  ...LED_CIRCUIT,
  title: TITLE,
  program: {
    blocks: null,
    generatedC: '',
    files: [{ name: 'pins.h', text: 'const int lampPin = 13;' }],
    source: `#include "pins.h"
void setup() { Serial.begin(9600); pinMode(13, OUTPUT); digitalWrite(lampPin, HIGH); Serial.println("<i>hi</i>"); }
void loop() { Serial.println("=cmd:-7"); delay(100); }`,
  },
};

test.use({ permissions: ['clipboard-read', 'clipboard-write'], contextOptions: { reducedMotion: 'reduce' } });

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

function listStoredCircuits(page: Page) {
  return page.evaluate(() =>
    Object.keys(localStorage).flatMap((key) =>
      key.includes('/circuits/') ? JSON.parse(localStorage[key]).record : [],
    ),
  );
}

async function downloadFile(page: Page, workbench: WorkbenchPage, buttonName: RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), workbench.tapButton(buttonName)]);
  return readFile(await download.path());
}

test('a link runs on a fresh device with no API call, and markup stays text in it and in the files to hand in', async ({
  page,
  pointer,
  baseURL,
  openSecondDevice,
}) => {
  const sender = new WorkbenchPage(page, pointer);
  await page.goto(createCircuitLink(baseURL, CIRCUIT));
  await sender.tapButtons('Save a copy', 'Run');
  await sender.selectTab('Serial');
  await expect(sender.serialMonitor).toContainText('=cmd:-7');
  await sender.tapButtons('Stop', 'Share', 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await sender.tapButtons('Done', 'Copy link');
  await expect(page.getByText('Link copied').first()).toBeVisible();
  const link = await readClipboard(page);
  await sender.expectNoAxeViolations('[aria-modal]');

  const picture = await downloadFile(page, sender, /^Picture/);
  // A PNG's header has its width and height at these offsets.
  expect(Math.max(picture.readUInt32BE(16), picture.readUInt32BE(20))).toBe(1600);
  expect(String(await downloadFile(page, sender, /^Plotted values/))).toMatch(
    /^\uFEFFtime \(s\),"'= ?cmd"\r\n[\d.]+,-7\r\n/,
  );
  await sender.tapButton(/^Copy the serial log.*lines/);
  await expect.poll(() => readClipboard(page)).toMatch(/^<i>hi<\/i>\n=cmd:-7/);
  await sender.tapButton(/^Report/);
  await page.getByRole('textbox', { name: 'Name' }).fill('<u>Maker</u>');
  await sender.tapButton('Make the report');
  const report = page.frameLocator('iframe');
  await expect(report.locator('h1')).toHaveText(TITLE);
  await expect(report.locator('blockquote')).toHaveText(NOTE);
  await expect(report.locator('body')).toContainText(
    /<u>Maker<\/u>.*Red LED.*delay\(100\).*pins\.h.*lampPin = 13.*<i>hi<\/i>/s,
  );
  await expect(report.locator('script, b, i, u, img[src="x"]')).toHaveCount(0);

  expect(await listStoredCircuits(page)).toMatchObject([{ note: NOTE }]);

  const freshPage = await openSecondDevice(PHONE_DEVICE);
  const visitor = new WorkbenchPage(freshPage, await createPointer(freshPage, true));
  const requestUrls: string[] = [];
  freshPage.on('request', (request) => requestUrls.push(request.url()));
  await freshPage.goto(link);
  await expect(freshPage.getByLabel('Red LED, on')).toBeVisible();
  await expect(visitor.getButton('Turn sound on')).toBeVisible();
  await expect(freshPage.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(freshPage.getByText(NOTE)).toBeVisible();
  expect(await freshPage.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await visitor.tapButtons('Save a copy', 'Read the note');
  expect(await listStoredCircuits(freshPage)).toMatchObject([{ ...CIRCUIT, note: NOTE }]);
  expect(requestUrls.filter((url) => url.includes('/api/'))).toEqual([]);
});

test("a faulty link names its cause, a pasted link opens, and another device's address says so", async ({
  page,
  pointer,
  baseURL,
}) => {
  const workbench = new WorkbenchPage(page, pointer);
  const link = createCircuitLink(baseURL, CIRCUIT);
  await page.goto(link.slice(0, -20));
  await expect(page.getByText('This link is cut off')).toBeVisible();
  await page.goto(link.replace('#1.', '#2.'));
  await expect(page.getByText('This link is from a newer Blinkbench')).toBeVisible();
  await workbench.tapButtons('Go to Blinkbench', 'Continue as guest');
  await workbench.selectTab('Build');
  await workbench.tapButton('Open a link');
  await page.getByRole('textbox', { name: 'Link' }).fill(`Look: ${link}.`);
  await workbench.tapButton('Open');
  await expect(page.getByLabel('Red LED, on')).toBeVisible();
  await expect(page).toHaveURL(`${link}.`);

  await workbench.tapButtons('Back', 'Open example Blink', 'Save');
  await expect(page).toHaveURL(/circuits\/[\w-]+$/);
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.includes('/users/') && localStorage.removeItem(key)),
  );
  await page.reload();
  await expect(page.getByText("This circuit isn't on this device")).toBeVisible();
});
