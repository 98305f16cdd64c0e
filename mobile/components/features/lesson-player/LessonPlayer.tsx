import type { Course, Lesson } from '@blinkbench/contracts/content';
import { ConfirmDialog } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import { LessonCompletion } from './LessonCompletion';
import { OutlineSheet } from './OutlineSheet';
import { LessonStep } from './steps/LessonStep';
import { StepFocusGroup } from './steps/StepFocusGroup';
import { useLessonPosition } from './useLessonPosition';

export interface LessonPlayerHandlers {
  onClose: () => void;
  onOpenLearn: () => void;
  onOpenLesson: (lessonId: string) => void;
  onOpenCircuit: (circuitId: string) => void;
}

interface LessonPlayerProps extends LessonPlayerHandlers {
  lesson: Lesson;
  /** Undefined while the catalog that lists `lesson` is not downloaded. */
  course: Course | undefined;
}

export function LessonPlayer({ lesson, course, onClose, ...handlers }: LessonPlayerProps): ReactElement {
  const { stepIndex, reachedIndex, isCompleted, restartCount, openStep, completeLesson, restartLesson } =
    useLessonPosition(lesson);
  const { t } = useTranslation('lessonPlayer');
  const [overlay, setOverlay] = useState<'outline' | 'restart'>();
  if (isCompleted) return <LessonCompletion lesson={lesson} course={course} {...handlers} />;

  const step = lesson.steps[stepIndex];
  return (
    <>
      <StepFocusGroup key={`${step.id}:${restartCount}`} title={step.title}>
        <LessonStep
          lesson={lesson}
          stepIndex={stepIndex}
          wasPassed={stepIndex < reachedIndex}
          onPrevious={() => openStep(stepIndex - 1)}
          onNext={stepIndex === lesson.steps.length - 1 ? completeLesson : () => openStep(stepIndex + 1)}
          onOpenOutline={() => setOverlay('outline')}
          onRestart={reachedIndex === lesson.steps.length ? () => setOverlay('restart') : undefined}
          onClose={onClose}
        />
      </StepFocusGroup>
      {overlay === 'outline' && (
        <OutlineSheet
          lesson={lesson}
          course={course}
          stepIndex={stepIndex}
          reachedIndex={reachedIndex}
          onOpenStep={(index) => {
            setOverlay(undefined);
            openStep(index);
          }}
          onOpenLesson={handlers.onOpenLesson}
          onRestart={() => setOverlay('restart')}
          onClose={() => setOverlay(undefined)}
        />
      )}
      <ConfirmDialog
        isOpen={overlay === 'restart'}
        icon="rotate-ccw"
        tone="danger"
        title={t('restart.title')}
        message={t('restart.message')}
        confirmLabel={t('restart.action')}
        onConfirm={() => {
          setOverlay(undefined);
          restartLesson();
        }}
        onClose={() => setOverlay(undefined)}
      />
    </>
  );
}
