import type { ProgressByLessonId } from '../lib/course-progress';
import { useRecords } from './useRecords';

export function useProgressByLessonId(): ProgressByLessonId {
  const records = useRecords('progress');
  return new Map(records.map((progress) => [progress.lessonId, progress]));
}
