import type { Lesson } from '@blinkbench/contracts/content';
import { useRecord } from '@blinkbench/mobile/src/hooks/useRecords';
import {
  deleteDocument,
  getDocument,
  saveDocument,
  type DocumentCollection,
} from '@blinkbench/mobile/src/services/documents.service';
import { saveProgress } from '@blinkbench/mobile/src/services/records.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { useState } from 'react';

import { findResumeIndex, lessonPositionSchema, type LessonPosition } from './lesson-work';

const LESSON_POSITIONS: DocumentCollection<LessonPosition> = { name: 'lesson-positions', schema: lessonPositionSchema };

interface LessonNavigation {
  stepIndex: number;
  /** The steps before this index have been passed, on any device. */
  reachedIndex: number;
  isCompleted: boolean;
  openStep: (index: number) => void;
  completeLesson: () => void;
}

export function useLessonPosition({ id: lessonId, steps }: Lesson): LessonNavigation {
  const progress = useRecord('progress', lessonId);
  const [isCompleted, setIsCompleted] = useState(false);
  // A download can replace `steps` while the lesson is open, so the step is tracked by its id.
  const [position, setPosition] = useState<LessonPosition>(() => {
    const index = findResumeIndex(steps, progress, getDocument(LESSON_POSITIONS, lessonId));
    return { stepId: steps[index].id, reachedIndex: index };
  });
  const positionIndex = steps.findIndex(({ id }) => id === position.stepId);
  const stepIndex = positionIndex >= 0 ? positionIndex : findResumeIndex(steps, progress, undefined);
  const furthestIndex = Math.max(progress?.stepIndex ?? 0, position.reachedIndex, stepIndex);
  const reachedIndex = progress?.status === 'done' ? steps.length : Math.min(furthestIndex, steps.length - 1);

  function openStep(index: number): void {
    const nextPosition = { stepId: steps[index].id, reachedIndex: Math.max(index, reachedIndex) };
    setPosition(nextPosition);
    saveDocument(LESSON_POSITIONS, lessonId, nextPosition).catch(showSaveError);
    if (index > reachedIndex) saveProgress({ lessonId, stepIndex: index, status: 'inProgress' }).catch(showSaveError);
  }

  async function saveCompletion(): Promise<void> {
    await saveProgress({ lessonId, stepIndex: steps.length - 1, status: 'done' });
    setIsCompleted(true);
    await deleteDocument(LESSON_POSITIONS, lessonId);
  }

  return {
    stepIndex,
    reachedIndex,
    isCompleted,
    openStep,
    completeLesson: () => void saveCompletion().catch(showSaveError),
  };
}
