import type { CourseKind } from '@blinkbench/contracts/content';
import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Badge, FadeIn } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useSyncRefreshControl } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { CourseGrid } from './CourseLists';

interface CatalogScreenProps {
  kind: CourseKind;
  onOpenLesson: (lessonId: string) => void;
  onBack: () => void;
}

/** Every course of one kind, with its summary. */
export function CatalogScreen({ kind, onOpenLesson, onBack }: CatalogScreenProps): ReactElement {
  const { t } = useTranslation('learn');
  const courses = useCourses().items.filter((course) => course.kind === kind);
  const refreshControl = useSyncRefreshControl();
  return (
    <ScrollScreen
      refreshControl={refreshControl}
      header={
        <ScreenHeader
          title={t(`kinds.${kind}.title`)}
          trailing={<Badge label={t(`kinds.${kind}.count`, { count: courses.length })} className="mr-2" />}
          onBack={onBack}
        />
      }
    >
      <FadeIn>
        <CourseGrid kind={kind} courses={courses} onOpenLesson={onOpenLesson} />
      </FadeIn>
    </ScrollScreen>
  );
}
