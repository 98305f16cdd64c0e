import { expect, test } from '@playwright/test';
import { listBundledSources } from '../../../scripts/lib/expo-export';
import { EXPORT_TIMEOUT_MS, exportWebApp, getExportDirectory } from '../support/web-export';

test('the development web bundle exports from the dev entry', () => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  exportWebApp('dev');
  expect(listBundledSources(getExportDirectory('dev'))).toContainEqual(expect.stringMatching(/^\/dev\/index\.tsx?$/));
});
