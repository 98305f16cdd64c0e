import type { ContentLocale, Lesson } from '@blinkbench/contracts/content';

declare const lessonsByLocale: Record<ContentLocale, Partial<Record<string, Lesson>>>;
export default lessonsByLocale;
