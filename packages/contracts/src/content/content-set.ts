import type { ContentLocale, Course } from '../catalog';
import type { Challenge } from './challenge';
import type { Lesson } from './lesson';

/** All content in one language. Ids and structure are equal in every language. */
export interface ContentSet {
  courses: Course[];
  lessons: Lesson[];
  challenges: Challenge[];
}

export type ContentByLocale = Record<ContentLocale, ContentSet>;
