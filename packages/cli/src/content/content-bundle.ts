import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONTENT_LOCALES, type ContentByLocale, type ContentSet } from '@blinkbench/contracts/content';

/** Writes the JSON files that the app bundles: the catalog, which its first screen needs, and the lessons by id. */
export function writeContentBundle(content: ContentByLocale, outputDirectory: string): void {
  function writeBundleFile(fileName: string, selectContent: (contentSet: ContentSet) => unknown): void {
    const path = join(outputDirectory, fileName);
    const json = JSON.stringify(
      Object.fromEntries(CONTENT_LOCALES.map((locale) => [locale, selectContent(content[locale])])),
    );
    // Rewriting an unchanged file would make a running bundler reload the app.
    if (!existsSync(path) || readFileSync(path, 'utf8') !== json) writeFileSync(path, json);
  }

  writeBundleFile('catalog.json', ({ courses, challenges }) => ({
    courses: courses.filter((course) => course.published),
    challenges,
  }));
  writeBundleFile('lessons.json', ({ courses, lessons }) => {
    const publishedIds = new Set(courses.filter((course) => course.published).map(({ id }) => id));
    return Object.fromEntries(
      lessons.filter(({ courseId }) => publishedIds.has(courseId)).map((lesson) => [lesson.id, lesson]),
    );
  });
}
