import { defineConfig } from '@playwright/test';
import { PHONE_DEVICE } from './test/e2e/support/devices';
import type { WorkerOptions } from './test/e2e/support/fixtures';
import { getLaunchOptions } from './test/e2e/support/launch-options';

const ACCEPTANCE_SPECS = '**/acceptance*.spec.ts';
const DEV_ENTRY_SPECS = '**/*.dev-entry.spec.ts';

export default defineConfig<object, WorkerOptions>({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_DEVICE,
    locale: 'en-US',
    // A service worker would answer requests that tests intercept. web-app.spec.ts allows it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  // An entry is exported only when a selected test runs on it.
  projects: [
    { name: 'export-production', testMatch: 'setup/production.setup.ts' },
    { name: 'export-dev', testMatch: 'setup/dev.setup.ts', dependencies: ['export-production'] },
    { name: 'acceptance', testMatch: ACCEPTANCE_SPECS, dependencies: ['export-production'] },
    { name: 'features', testIgnore: [ACCEPTANCE_SPECS, DEV_ENTRY_SPECS], dependencies: ['export-production'] },
    { name: 'dev', testMatch: DEV_ENTRY_SPECS, dependencies: ['export-dev'], use: { workspace: 'dev' } },
  ],
});
