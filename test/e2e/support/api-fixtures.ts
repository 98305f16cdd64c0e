import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { startRealServer, type RealServer } from '../../api/support/real-server';
import { test as baseTest } from './fixtures';

interface ApiFixtures {
  /** Opens the app's origin in a new browser context, which shares no storage with `page`. */
  openSecondDevice: (device?: BrowserContextOptions) => Promise<Page>;
}

export const test = baseTest.extend<ApiFixtures, { api: RealServer }>({
  // The production server on a throwaway database, with no content until a test publishes some.
  api: [
    async ({ webServer }, use) => {
      const api = await startRealServer();
      webServer.mountApi(api.app.routing);
      await use(api);
      await api.close();
    },
    { scope: 'worker' },
  ],

  openSecondDevice: async ({ browser, baseURL, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (device) => {
      const context = await browser.newContext({ ...device, baseURL });
      context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from './fixtures';
