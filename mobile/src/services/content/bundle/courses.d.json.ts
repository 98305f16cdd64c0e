import type { ContentLocale, Course } from '@blinkbench/contracts/content';

declare const coursesByLocale: Record<ContentLocale, Course[]>;
export default coursesByLocale;
