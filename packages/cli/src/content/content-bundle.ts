import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONTENT_LOCALES, type ContentByLocale, type ContentLocale } from '@blinkbench/contracts/content';
import { loadDailyFixTemplates } from './daily-fix-source';
import { loadPartExamples } from './part-examples';

function writeBundleFile(path: string, selectContent: (locale: ContentLocale) => unknown): void {
  const json = JSON.stringify(Object.fromEntries(CONTENT_LOCALES.map((locale) => [locale, selectContent(locale)])));
  // Rewriting an unchanged file would make a running bundler reload the app.
  if (!existsSync(path) || readFileSync(path, 'utf8') !== json) writeFileSync(path, json);
}

/** Writes the JSON files that the app bundles: the courses, which its first screen needs, challenges and lessons. */
export function writeContentBundle(content: ContentByLocale, outputDirectory: string): void {
  writeBundleFile(join(outputDirectory, 'courses.json'), (locale) =>
    content[locale].courses.filter((course) => course.published),
  );
  writeBundleFile(join(outputDirectory, 'challenges.json'), (locale) => content[locale].challenges);
  writeBundleFile(join(outputDirectory, 'lessons.json'), (locale) => {
    const { courses, lessons } = content[locale];
    const publishedIds = new Set(courses.filter((course) => course.published).map(({ id }) => id));
    return Object.fromEntries(
      lessons.filter(({ courseId }) => publishedIds.has(courseId)).map((lesson) => [lesson.id, lesson]),
    );
  });
}

/** Writes the circuits that the app bundles and the server does not publish. */
export function writeBundledCircuits(directories: string[], outputDirectory: string): void {
  writeBundleFile(join(outputDirectory, 'part-examples.json'), (locale) => loadPartExamples(directories, locale));
  writeBundleFile(join(outputDirectory, 'daily-fixes.json'), (locale) => loadDailyFixTemplates(directories, locale));
}
