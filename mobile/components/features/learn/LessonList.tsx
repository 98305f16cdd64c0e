import type { LessonSummary } from '@blinkbench/contracts/content';
import { Badge, Icon, ListGroup, ListRow, type IconName } from '@blinkbench/mobile/components/ui';
import { useProgressByLessonId } from '@blinkbench/mobile/src/hooks/useProgressByLessonId';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

interface OutlineRowProps {
  title: string;
  icon: IconName;
  isCurrent: boolean;
  isDone: boolean;
  /** Absent for a step that has not been reached. */
  onPress?: () => void;
}

export function OutlineRow({ title, icon, isCurrent, isDone, onPress }: OutlineRowProps): ReactElement {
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

interface LessonListProps {
  lessons: LessonSummary[];
  currentLessonId: string | undefined;
  onOpenLesson: (lessonId: string) => void;
}

export function LessonList({ lessons, currentLessonId, onOpenLesson }: LessonListProps): ReactElement {
  const progressByLessonId = useProgressByLessonId();
  return (
    <ListGroup>
      {lessons.map(({ id, title }, index) => (
        <OutlineRow
          key={id}
          title={`${index + 1}. ${title}`}
          icon="ion:play"
          isCurrent={id === currentLessonId}
          isDone={progressByLessonId.get(id)?.status === 'done'}
          onPress={() => onOpenLesson(id)}
        />
      ))}
    </ListGroup>
  );
}
