import type { ContentLocale, Lesson } from '@blinkbench/contracts/content';

export { default as BUNDLED_CATALOG } from './bundle/catalog.json';

/** On the web the lessons are a separate download, which the first screen does not wait for. */
export async function loadBundledLessons(locale: ContentLocale): Promise<Partial<Record<string, Lesson>>> {
  const { default: lessonsByLocale } = await import('./bundle/lessons.json');
  return lessonsByLocale[locale];
}
