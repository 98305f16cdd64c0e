import { COURSE_KINDS, type CourseKind } from '@blinkbench/contracts/catalog';
import { ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Banner, FadeIn, SectionHeader, SeeAllButton } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useSyncRefreshControl } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CourseCarousel, CourseGrid } from './CourseLists';
import { GreetingHeader } from './GreetingHeader';
import { RecentCircuits, type RecentCircuitsProps } from './RecentCircuits';
import { UpNextCard } from './UpNextCard';

/** The sections after the first start below the screen's edge, so they render after the first frame. */
const INITIAL_KINDS = COURSE_KINDS.slice(0, 1);

interface LearnScreenProps extends RecentCircuitsProps {
  dailyFix?: ReactNode;
  weeklyChallenge?: ReactNode;
  onSignIn: () => void;
  onOpenSearch: () => void;
  onOpenLesson: (lessonId: string) => void;
  onOpenCatalog: (kind: CourseKind) => void;
}

export function LearnScreen({
  dailyFix,
  weeklyChallenge,
  onSignIn,
  onOpenSearch,
  onOpenLesson,
  onOpenCatalog,
  ...circuitProps
}: LearnScreenProps): ReactElement {
  const { t } = useTranslation('learn');
  const { items: courses, unsupportedCount } = useCourses();
  const isWide = useIsWideLayout();
  const refreshControl = useSyncRefreshControl();
  const kinds = useDeferredValue<readonly CourseKind[]>(COURSE_KINDS, INITIAL_KINDS);
  const columnClass = isWide ? 'flex-1 gap-3' : 'gap-3';

  return (
    <ScrollScreen refreshControl={refreshControl}>
      <GreetingHeader onSignIn={onSignIn} onOpenSearch={onOpenSearch} />
      <FadeIn>
        <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
          <View className={columnClass}>
            <UpNextCard courses={courses} onOpenLesson={onOpenLesson} />
            {isWide && weeklyChallenge}
          </View>
          <View className={columnClass}>
            {dailyFix}
            {!isWide && weeklyChallenge}
            <RecentCircuits {...circuitProps} />
          </View>
        </View>
      </FadeIn>
      {unsupportedCount > 0 && (
        <Banner tone="info" icon="download" title={t('update.title')} message={t('update.message')} />
      )}
      {kinds.map((kind) => {
        const title = t(`kinds.${kind}.title`);
        const listProps = { kind, courses: courses.filter((course) => course.kind === kind), onOpenLesson };
        return (
          <View key={kind} role="region" aria-label={title} className="gap-2.5 pt-2">
            <SectionHeader
              title={title}
              subtitle={t(`kinds.${kind}.subtitle`)}
              trailing={<SeeAllButton sectionTitle={title} onPress={() => onOpenCatalog(kind)} />}
            />
            {isWide ? <CourseGrid {...listProps} maxRowCount={2} /> : <CourseCarousel {...listProps} />}
          </View>
        );
      })}
    </ScrollScreen>
  );
}
