import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Lesson } from '@blinkbench/contracts/content';

import { PROJECT_DIRECTORY } from '../../../scripts/lib/expo-export';

/** Finds a bundled lesson by its English title. */
export function findLesson(title: string) {
  const path = join(PROJECT_DIRECTORY, 'mobile/src/services/content/bundle/lessons.json');
  return Object.values<Lesson>(JSON.parse(readFileSync(path, 'utf8')).en).find((lesson) => lesson.title === title)!;
}
