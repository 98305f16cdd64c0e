import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FILE_SUFFIX_PATTERN, simulateFile } from '@blinkbench/cli/simulate';
import { describe, expect, it } from 'vitest';
import { compareCase } from './compare-case';

const CASES_DIRECTORY = join(import.meta.dirname, '../fixtures/cases');

const directoryNames = readdirSync(CASES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

describe.each(directoryNames)('reference cases in %s', (directoryName) => {
  const directory = join(CASES_DIRECTORY, directoryName);

  it.each(readdirSync(directory).filter((name) => FILE_SUFFIX_PATTERN.test(name)))('%s', (fileName) => {
    const file = join(directory, fileName);
    const expected = JSON.parse(readFileSync(file.replace(FILE_SUFFIX_PATTERN, '.expected.json'), 'utf8'));
    expect([...compareCase(expected, simulateFile(file))]).toEqual([]);
  });
});
