import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../scripts/lib/expo-export';
import { writeServiceWorker } from '../../scripts/lib/service-worker';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { test as baseTest, expect } from './support/fixtures';
import { createPointer } from './support/pointer';
import { getExportDirectory } from './support/web-export';
import { startWebServer, type WebServer } from './support/web-server';

const EXPORT_DIRECTORY = getExportDirectory('mobile');
const DEFERRED_INDEX_PATTERN = /^\/packages\/\w+\/src\/(blocks|c|circuit|content|simulation)\/index\.ts$/;

function listMatches(projectPath: string, pattern: RegExp) {
  return readFileSync(join(PROJECT_DIRECTORY, projectPath), 'utf8').match(pattern) ?? [];
}

function listSources(scriptPath: string): string[] {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, `${scriptPath}.map`), 'utf8')).sources;
}

function listUsedNamespaces(scriptPath: string) {
  return listSources(scriptPath)
    .filter((path) => /^\/mobile\/(app|components|src)\/.*\.tsx?$/.test(path))
    .flatMap((path) => listMatches(path, /(?<=useTranslation\(')\w+|(?<=\bt\(['`])\w+(?=:)/g));
}

/** Each test has its own copy of the export on its own server, which it may stop or deploy a release to. */
const test = baseTest.extend<{ site: WebServer & { deployRelease: (name: string) => Promise<void> } }>({
  site: async ({ workspace }, use, testInfo) => {
    const siteDirectory = testInfo.outputPath('site');
    cpSync(getExportDirectory(workspace), siteDirectory, { recursive: true, filter: (path) => !path.endsWith('.map') });
    const server = await startWebServer(siteDirectory);
    async function deployRelease(name: string) {
      const html = readFileSync(join(EXPORT_DIRECTORY, 'index.html'), 'utf8');
      writeFileSync(join(siteDirectory, 'index.html'), html.replace('<body>', `<body data-release="${name}">`));
      await writeServiceWorker(siteDirectory);
    }
    await use({ ...server, deployRelease });
    server.close();
  },
  baseURL: ({ site }, use) => use(site.url),
  serviceWorkers: 'allow',
});

function waitUntilCached(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

test('the first screen needs under 1 MB of compressed JavaScript, and a failed download of the rest can be retried', async ({
  page,
  pointer,
}) => {
  const workbench = new WorkbenchPage(page, pointer);
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Blinkbench', { exact: true })).toBeVisible();

  const scriptPaths = await page.evaluate(() =>
    [...document.scripts].flatMap(({ src }) => (src ? new URL(src).pathname : [])),
  );
  const compressedScripts = scriptPaths.map((path) => gzipSync(readFileSync(join(EXPORT_DIRECTORY, path))));
  expect(Buffer.concat(compressedScripts).length).toBeLessThan(1_000_000);
  expect(scriptPaths.flatMap(listSources).filter((path) => DEFERRED_INDEX_PATTERN.test(path))).toEqual([]);
  for (const language of ['en', 'es']) {
    const namespaces = listMatches(`mobile/src/i18n/locales/${language}/first-screen.ts`, /(?<=default as )\w+/g);
    expect(namespaces).toEqual(expect.arrayContaining([...new Set(scriptPaths.flatMap(listUsedNamespaces))]));
  }

  for (const path of scriptPaths) await page.route(`**${path}`, (route) => route.continue());
  await page.reload();
  await workbench.tapButton('Continue as guest');
  await expect(page.getByRole('button', { name: /^Start/ }).first()).toBeVisible();

  await workbench.selectTab('Build');
  await expect(page.getByText("Blinkbench didn't finish downloading")).toBeVisible();
  await page.unrouteAll();
  await workbench.tapButton('Try again');
  await expect(workbench.getButton('New circuit')).toBeVisible();
});

test('after one visit the app is installable, and follows a link past Welcome offline', async ({
  page,
  context,
  pointer,
  site,
}) => {
  const workbench = new WorkbenchPage(page, pointer);
  await page.goto('/');
  await waitUntilCached(page);
  const manifest = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(manifest.errors).toEqual([]);
  const { display, icons } = JSON.parse(manifest.data ?? '{}');
  expect(display).toBe('standalone');
  for (const { src } of icons) expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');

  site.close();
  await context.setOffline(true);
  const failedUrls: string[] = [];
  page.on('requestfailed', (request) => failedUrls.push(request.url()));
  await page.goto('/circuits/0b9c6f0e-5c53-4f0a-9d53-6f1f4b7f2a11/blink');
  await workbench.tapButton('Continue as guest');
  await workbench.tapButton('Run');
  await expect(page.getByLabel('Red LED, on')).toBeVisible();
  await workbench.tapButton('Back');
  await workbench.selectTab('Learn');
  await page
    .getByRole('button', { name: /^Start/ })
    .first()
    .tap();
  await expect(workbench.getButton('Next')).toBeVisible();
  expect(failedUrls).toEqual([]);
});

test('an update waits for each tab to accept it, and keeps the draft', async ({ page, context, pointer, site }) => {
  const editor = new CircuitEditorPage(page, pointer);
  await new WorkbenchPage(page, pointer).openNewCircuit();
  await editor.addParts('buzzer');
  await waitUntilCached(page);

  await site.deployRelease('second');
  const secondTab = await context.newPage();
  await secondTab.goto('/build');
  await expect(secondTab.locator('body')).not.toHaveAttribute('data-release');
  await secondTab.getByRole('button', { name: 'Update' }).tap();
  await expect(secondTab.locator('body')).toHaveAttribute('data-release', 'second');

  await page.bringToFront();
  await editor.addParts('led');
  await expect(page.locator('body')).not.toHaveAttribute('data-release');
  // A headless browser keeps every tab visible, so it does not send this event.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('button', { name: 'Update' }).tap();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'second');
  await expect(editor.getParts('buzzer')).toHaveCount(1);
  await expect(editor.getParts('led')).toHaveCount(1);
});

test('two tabs that edit one circuit lose neither edit', async ({ page, context, pointer }) => {
  const workbench = new WorkbenchPage(page, pointer);
  const editor = new CircuitEditorPage(page, pointer);
  await workbench.openNewCircuit();
  await editor.addParts('led');

  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await new CircuitEditorPage(secondTab, await createPointer(secondTab, true)).addParts('servo');
  await secondTab.close();

  await editor.addParts('buzzer');
  await workbench.tapButton('Save');
  await expect(page.getByText('Circuit saved')).toBeVisible();
  await workbench.tapButton('Back');
  await workbench.tapButton(/^Open draft Circuit 1 \(/);
  await expect(editor.getParts('servo')).toHaveCount(1);
  await workbench.tapButton('Back');
  await workbench.tapButton('Open Circuit 1');
  await expect(editor.getParts('buzzer')).toHaveCount(1);
});
