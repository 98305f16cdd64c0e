import { useDocument } from '@blinkbench/mobile/src/hooks/useDocuments';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { editDocument, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import { z } from 'zod';

const lastEditSchema = z.object({ lessonId: z.string(), editedAtMs: z.number(), isReplay: z.boolean().optional() });
type LessonEdit = z.infer<typeof lastEditSchema>;

export const LESSON_ACTIVITY: DocumentCollection<LessonEdit> = {
  name: 'lesson-activity',
  schema: lastEditSchema,
};
const LAST_EDIT_ID = 'last-edit';

/** `isReplay` is true from a lesson's restart until it is finished again. */
export function recordLessonEdit(lessonId: string, isReplay?: boolean): void {
  const lastEdit = { lessonId, isReplay, editedAtMs: Date.now() };
  editDocument(LESSON_ACTIVITY, LAST_EDIT_ID, () => lastEdit);
}

/** Returns the last edit of a lesson on this device, unless any lesson has made progress since. */
export function useLastLessonEdit(): LessonEdit | undefined {
  const lastEdit = useDocument(LESSON_ACTIVITY, LAST_EDIT_ID);
  const latestProgress = useRecords('progress').at(0);
  const progressAtMs = latestProgress ? Date.parse(latestProgress.updatedAt) : 0;
  return lastEdit && lastEdit.editedAtMs >= progressAtMs ? lastEdit : undefined;
}
