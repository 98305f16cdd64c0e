import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { assertProductionSources } from '../../scripts/lib/expo-export';

function createExport(sources: string[]) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'blinkbench-export-'));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
  writeFileSync(join(outputDirectory, 'index.hbc.map'), JSON.stringify({ sources }));
  return outputDirectory;
}

it.each(['/dev/DevApp.tsx', '/test/fake-server/index.ts', '/mobile/testing/render.tsx', '/mobile/app/a.test.tsx'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    expect(() => assertProductionSources(createExport(['/mobile/index.ts', sourcePath]))).toThrow(sourcePath);
  },
);

it('rejects source maps that lack the production entry', () => {
  expect(() => assertProductionSources(createExport([]))).toThrow('do not list the entry');
});

it("accepts a library's own testing directory", () => {
  expect(() =>
    assertProductionSources(createExport(['/mobile/index.ts', '/node_modules/a/testing/b.js'])),
  ).not.toThrow();
});
