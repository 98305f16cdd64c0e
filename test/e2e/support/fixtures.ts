import { test as baseTest, expect } from '@playwright/test';
import { createPointer, type Pointer } from './pointer';
import { getExportDirectory, type Workspace } from './web-export';
import { startWebServer, type WebServer } from './web-server';

export interface WorkerOptions {
  /** The entry that the tests run on. */
  workspace: Workspace;
}

export const test = baseTest.extend<
  { pointer: Pointer; pageErrors: string[] },
  WorkerOptions & { webServer: WebServer }
>({
  workspace: ['mobile', { scope: 'worker', option: true }],

  webServer: [
    async ({ workspace }, use) => {
      const webServer = await startWebServer(getExportDirectory(workspace));
      await use(webServer);
      webServer.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webServer }, use) => use(webServer.url),

  pointer: async ({ page, hasTouch }, use) => use(await createPointer(page, hasTouch)),

  // Every test fails if the app throws an uncaught error.
  pageErrors: [
    async ({ context }, use) => {
      const pageErrors: string[] = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack ?? String(webError.error())));
      await use(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
