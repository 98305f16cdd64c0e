import type { Course, Lesson } from '@blinkbench/contracts/content';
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
  const { stepIndex, reachedIndex, isCompleted, openStep, completeLesson } = useLessonPosition(lesson);
  const [isOutlineOpen, setIsOutlineOpen] = useState(false);
  if (isCompleted) return <LessonCompletion lesson={lesson} course={course} {...handlers} />;

  const step = lesson.steps[stepIndex];
  return (
    <>
      <StepFocusGroup key={step.id} title={step.title}>
        <LessonStep
          lesson={lesson}
          stepIndex={stepIndex}
          wasPassed={stepIndex < reachedIndex}
          onPrevious={() => openStep(stepIndex - 1)}
          onNext={stepIndex === lesson.steps.length - 1 ? completeLesson : () => openStep(stepIndex + 1)}
          onOpenOutline={() => setIsOutlineOpen(true)}
          onClose={onClose}
        />
      </StepFocusGroup>
      {isOutlineOpen && (
        <OutlineSheet
          lesson={lesson}
          course={course}
          stepIndex={stepIndex}
          reachedIndex={reachedIndex}
          onOpenStep={(index) => {
            setIsOutlineOpen(false);
            openStep(index);
          }}
          onOpenLesson={handlers.onOpenLesson}
          onClose={() => setIsOutlineOpen(false)}
        />
      )}
    </>
  );
}
