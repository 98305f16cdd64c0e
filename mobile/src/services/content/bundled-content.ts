import type { ContentLocale, Lesson } from '@blinkbench/contracts/content';

export { default as BUNDLED_COURSES } from './bundle/courses.json';

/** On the web the lessons are a separate download, which the first screen does not wait for. */
export async function loadBundledLessons(): Promise<Record<ContentLocale, Partial<Record<string, Lesson>>>> {
  return (await import('./bundle/lessons.json')).default;
}
