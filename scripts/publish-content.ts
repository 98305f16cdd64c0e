import { join } from 'node:path';
import { ContentError, checkContent } from '@blinkbench/cli/content';
import type { ContentByLocale } from '@blinkbench/contracts/content';
import {
  CommandError,
  migrateDatabase,
  parseConfig,
  publishContent,
  runCommand,
  runWithDatabase,
} from '@blinkbench/server';
import { PROJECT_DIRECTORY } from './lib/expo-export';

function readCheckedContent(): ContentByLocale {
  try {
    return checkContent([join(PROJECT_DIRECTORY, 'content')]);
  } catch (error) {
    throw error instanceof ContentError ? new CommandError(`${error.message}\nNothing was published.`) : error;
  }
}

await runCommand(async () => {
  const { databaseUrl } = parseConfig(process.env);
  const contentByLocale = readCheckedContent();
  await migrateDatabase(databaseUrl);
  await runWithDatabase(databaseUrl, (database) => publishContent(database, contentByLocale));
  const { courses, lessons, challenges } = contentByLocale.en;
  console.log(`Published courses: ${courses.length}, lessons: ${lessons.length}, challenges: ${challenges.length}`);
});
