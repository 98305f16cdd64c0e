import type { Course, Lesson, Step } from '@blinkbench/contracts/content';
import {
  Badge,
  BottomSheet,
  Icon,
  ListGroup,
  ListRow,
  SectionLabel,
  type IconName,
} from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useProgressByLessonId } from '@blinkbench/mobile/src/hooks/useProgressByLessonId';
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

interface OutlineRowProps {
  title: string;
  icon: IconName;
  isCurrent: boolean;
  isDone: boolean;
  /** Absent for a step that has not been reached. */
  onPress?: () => void;
}

function OutlineRow({ title, icon, isCurrent, isDone, onPress }: OutlineRowProps): ReactElement {
  const { t } = useTranslation('lessonPlayer');

  function renderStatus(): ReactElement | undefined {
    if (isCurrent) return <Badge tone="solid" label={t('outline.current')} />;
    if (isDone) return <Badge tone="accent" icon="check" label={t('outline.done')} />;
    return onPress ? undefined : <Icon name="lock" size={16} color="faint" />;
  }

  return (
    <ListRow
      title={title}
      icon={icon}
      tone={isDone || isCurrent ? 'accent' : 'neutral'}
      className="min-h-12 py-1.5"
      trailing={renderStatus()}
      onPress={onPress}
    />
  );
}

interface OutlineSheetProps {
  lesson: Lesson;
  course: Course | undefined;
  stepIndex: number;
  reachedIndex: number;
  onOpenStep: (index: number) => void;
  onOpenLesson: (lessonId: string) => void;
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
  onClose,
}: OutlineSheetProps): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const progressByLessonId = useProgressByLessonId();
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
      {course && siblingLessons.length > 1 && (
        <>
          <SectionLabel
            hasMarker
            className="mt-2"
            title={course.kind === 'course' ? course.title : t(`learn:kinds.${course.kind}.title`)}
          />
          <ListGroup>
            {siblingLessons.map(({ id, title }, index) => (
              <OutlineRow
                key={id}
                title={`${index + 1}. ${title}`}
                icon="ion:play"
                isCurrent={id === lesson.id}
                isDone={progressByLessonId.get(id)?.status === 'done'}
                onPress={id === lesson.id ? onClose : () => onOpenLesson(id)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </BottomSheet>
  );
}
