import { useDocument } from '@blinkbench/mobile/src/hooks/useDocuments';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { editDocument, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import { z } from 'zod';

const lastEditSchema = z.object({ lessonId: z.string(), editedAtMs: z.number() });

const LESSON_ACTIVITY: DocumentCollection<z.infer<typeof lastEditSchema>> = {
  name: 'lesson-activity',
  schema: lastEditSchema,
};
const LAST_EDIT_ID = 'last-edit';

export function recordLessonEdit(lessonId: string): void {
  const lastEdit = { lessonId, editedAtMs: Date.now() };
  editDocument(LESSON_ACTIVITY, LAST_EDIT_ID, () => lastEdit);
}

/** Returns the lesson last edited on this device, unless any lesson has made progress since. */
export function useLastEditedLessonId(): string | undefined {
  const lastEdit = useDocument(LESSON_ACTIVITY, LAST_EDIT_ID);
  const latestProgress = useRecords('progress').at(0);
  const progressAtMs = latestProgress ? Date.parse(latestProgress.updatedAt) : 0;
  return lastEdit && lastEdit.editedAtMs >= progressAtMs ? lastEdit.lessonId : undefined;
}
