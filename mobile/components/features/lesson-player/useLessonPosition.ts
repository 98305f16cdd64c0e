import type { Lesson } from '@blinkbench/contracts/content';
import { recordLessonEdit } from '@blinkbench/mobile/components/features/learn';
import { useRecord } from '@blinkbench/mobile/src/hooks/useRecords';
import { deleteDocument, getDocument, saveDocument } from '@blinkbench/mobile/src/services/documents.service';
import { saveProgress } from '@blinkbench/mobile/src/services/records.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { useState } from 'react';

import { findResumeIndex, type LessonPosition } from './lesson-work';
import { deleteLessonWork, LESSON_POSITIONS } from './useStepWork';

interface LessonNavigation {
  stepIndex: number;
  /** The steps before this index have been passed, on any device. */
  reachedIndex: number;
  isCompleted: boolean;
  openStep: (index: number) => void;
  completeLesson: () => void;
  /** Increments with each restart. */
  restartCount: number;
  /** Removes the learner's work and locks the steps again. Stored progress stays. */
  restartLesson: () => void;
}

export function useLessonPosition(lesson: Lesson): LessonNavigation {
  const { id: lessonId, steps } = lesson;
  const [restartCount, setRestartCount] = useState(0);
  const progress = useRecord('progress', lessonId);
  const [isCompleted, setIsCompleted] = useState(false);
  // A download can replace `steps` while the lesson is open, so the step is tracked by its id.
  const [position, setPosition] = useState<LessonPosition>(() => {
    const storedPosition = getDocument(LESSON_POSITIONS, lessonId);
    const index = findResumeIndex(steps, progress, storedPosition);
    return { reachedIndex: index, ...(storedPosition?.isReplay && storedPosition), stepId: steps[index].id };
  });
  const positionIndex = steps.findIndex(({ id }) => id === position.stepId);
  const stepIndex = positionIndex >= 0 ? positionIndex : findResumeIndex(steps, progress, undefined);
  const unlockingProgress = position.isReplay ? undefined : progress;
  const furthestIndex = Math.max(unlockingProgress?.stepIndex ?? 0, position.reachedIndex, stepIndex);
  const reachedIndex = unlockingProgress?.status === 'done' ? steps.length : Math.min(furthestIndex, steps.length - 1);

  function savePosition(nextPosition: LessonPosition): void {
    setPosition(nextPosition);
    saveDocument(LESSON_POSITIONS, lessonId, nextPosition).catch(showSaveError);
  }

  function openStep(index: number): void {
    savePosition({ ...position, stepId: steps[index].id, reachedIndex: Math.max(index, reachedIndex) });
    const isFurther = progress?.status !== 'done' && index > (progress?.stepIndex ?? 0);
    if (isFurther) saveProgress({ lessonId, stepIndex: index, status: 'inProgress' }).catch(showSaveError);
  }

  async function saveCompletion(): Promise<void> {
    await saveProgress({ lessonId, stepIndex: steps.length - 1, status: 'done' });
    setIsCompleted(true);
    if (position.isReplay) recordLessonEdit(lessonId, false);
    await deleteDocument(LESSON_POSITIONS, lessonId);
  }

  async function saveRestart(): Promise<void> {
    await deleteLessonWork(lesson);
    savePosition({ stepId: steps[0].id, reachedIndex: 0, isReplay: true });
    setRestartCount(restartCount + 1);
  }

  return {
    restartCount,
    restartLesson: () => void saveRestart().catch(showSaveError),
    stepIndex,
    reachedIndex,
    isCompleted,
    openStep,
    completeLesson: () => void saveCompletion().catch(showSaveError),
  };
}
