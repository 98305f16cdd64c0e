import type { Course, Lesson, Step } from '@blinkbench/contracts/content';
import { LessonList, OutlineRow } from '@blinkbench/mobile/components/features/learn';
import { BottomSheet, Button, ListGroup, SectionLabel, type IconName } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { listSiblingLessons } from '@blinkbench/mobile/src/lib/course-progress';
import type { ReactElement } from 'react';

const STEP_ICONS: Record<Step['type'], IconName> = {
  info: 'book-open',
  quiz: 'help-circle',
  build: 'cpu',
  blocks: 'layers',
  cExercise: 'code',
};

interface OutlineSheetProps {
  lesson: Lesson;
  course: Course | undefined;
  stepIndex: number;
  reachedIndex: number;
  onOpenStep: (index: number) => void;
  onOpenLesson: (lessonId: string) => void;
  onRestart: () => void;
  onClose: () => void;
}

/** The lesson's steps, and then the lessons of its course, or the other projects or C lessons. */
export function OutlineSheet({
  lesson,
  course,
  stepIndex,
  reachedIndex,
  onOpenStep,
  onOpenLesson,
  onRestart,
  onClose,
}: OutlineSheetProps): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const { items: courses } = useCourses();
  const siblingLessons = course ? listSiblingLessons(courses, course) : [];

  return (
    <BottomSheet isOpen title={t('outline.title')} onClose={onClose}>
      <SectionLabel hasMarker title={lesson.title} />
      <ListGroup>
        {lesson.steps.map((step, index) => (
          <OutlineRow
            key={step.id}
            title={step.title}
            icon={STEP_ICONS[step.type]}
            isCurrent={index === stepIndex}
            isDone={index < reachedIndex}
            onPress={index <= reachedIndex ? () => onOpenStep(index) : undefined}
          />
        ))}
      </ListGroup>
      {reachedIndex > 0 && (
        <Button variant="ghost" size="sm" icon="rotate-ccw" label={t('restart.action')} onPress={onRestart} />
      )}
      {course && siblingLessons.length > 1 && (
        <>
          <SectionLabel
            hasMarker
            className="mt-2"
            title={course.kind === 'course' ? course.title : t(`learn:kinds.${course.kind}.title`)}
          />
          <LessonList
            lessons={siblingLessons}
            currentLessonId={lesson.id}
            onOpenLesson={(id) => (id === lesson.id ? onClose() : onOpenLesson(id))}
          />
        </>
      )}
    </BottomSheet>
  );
}
