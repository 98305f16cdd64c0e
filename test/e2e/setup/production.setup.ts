import { test } from '@playwright/test';
import { assertProductionSources } from '../../../scripts/lib/expo-export';
import { writeServiceWorker } from '../../../scripts/lib/service-worker';
import { EXPORT_TIMEOUT_MS, exportWebApp, getExportDirectory } from '../support/web-export';

test('the production web bundle exports with no file from dev/ or test/', async () => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  exportWebApp('mobile');
  assertProductionSources(getExportDirectory('mobile'));
  await writeServiceWorker(getExportDirectory('mobile'));
});
