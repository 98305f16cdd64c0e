import type { CourseKind } from '@blinkbench/contracts/content';
import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Badge, FadeIn, SectionLabel } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useIsNarrowLayout } from '@blinkbench/mobile/src/hooks/useIsNarrowLayout';
import { useSyncRefreshControl } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CourseGrid } from './CourseLists';

interface CatalogScreenProps {
  kind: CourseKind;
  onOpenLesson: (lessonId: string) => void;
  onBack: () => void;
}

/** Every course of one kind, with its summary. Projects, which have no order to follow, are grouped by level. */
export function CatalogScreen({ kind, onOpenLesson, onBack }: CatalogScreenProps): ReactElement {
  const { t } = useTranslation('learn');
  const courses = useCourses().items.filter((course) => course.kind === kind);
  const levels = [...new Set(courses.map(({ level }) => level))].sort();
  const isNarrow = useIsNarrowLayout();
  const refreshControl = useSyncRefreshControl();
  return (
    <ScrollScreen
      refreshControl={refreshControl}
      header={
        <ScreenHeader
          title={t(`kinds.${kind}.title`)}
          trailing={!isNarrow && <Badge label={t(`kinds.${kind}.count`, { count: courses.length })} className="mr-2" />}
          onBack={onBack}
        />
      }
    >
      <FadeIn>
        {kind === 'project' ? (
          levels.map((level) => (
            <View key={level} className="gap-3 pb-5">
              <SectionLabel hasMarker title={t('card.level', { level })} />
              <CourseGrid
                kind={kind}
                courses={courses.filter((course) => course.level === level)}
                onOpenLesson={onOpenLesson}
              />
            </View>
          ))
        ) : (
          <CourseGrid kind={kind} courses={courses} onOpenLesson={onOpenLesson} />
        )}
      </FadeIn>
    </ScrollScreen>
  );
}
