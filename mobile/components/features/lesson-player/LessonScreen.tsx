import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Button, EmptyState, Skeleton } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { refreshContent, useLesson } from '@blinkbench/mobile/src/hooks/useLesson';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { findCourseLesson } from '@blinkbench/mobile/src/lib/course-progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LessonPlayer, type LessonPlayerHandlers } from './LessonPlayer';

const UNAVAILABLE_ICONS = { notDownloaded: 'wifi-off', unsupported: 'download', notFound: 'search' } as const;

export function LessonScreen({ lessonId, ...handlers }: LessonPlayerHandlers & { lessonId: string }): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const state = useLesson(lessonId);
  const entry = findCourseLesson(useCourses().items, lessonId);
  if (state.status === 'ready') {
    return <LessonPlayer key={lessonId} lesson={state.lesson} course={entry?.course} {...handlers} />;
  }

  const status = state.status === 'notDownloaded' && !entry ? 'notFound' : state.status;
  return (
    <ScrollScreen
      contentClassName="max-w-[720px]"
      header={<ScreenHeader title={entry?.lesson.title} onBack={handlers.onClose} />}
    >
      {status === 'loading' ? (
        <View role="progressbar" aria-label={t('common:loading')} className="gap-3 pt-2">
          <Skeleton className="h-8 w-3/4" />
          <Skeleton className="h-20" />
          <Skeleton className="h-60 rounded-card" />
        </View>
      ) : (
        <EmptyState
          mood="puzzled"
          className="my-auto"
          icon={UNAVAILABLE_ICONS[status]}
          title={t(`unavailable.${status}.title`)}
          message={t(`unavailable.${status}.message`)}
        >
          {status === 'notDownloaded' && (
            <Button icon="refresh-cw" label={t('common:actions.retry')} onPress={refreshContent} />
          )}
          <Button variant="link" label={t('backToLearn')} onPress={() => handlers.onOpenLearn()} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
