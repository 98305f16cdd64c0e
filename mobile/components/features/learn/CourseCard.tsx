import type { Course } from '@blinkbench/contracts/content';
import { CodeTokens, highlightSource } from '@blinkbench/mobile/components/features/code-view';
import { SvgMarkup } from '@blinkbench/mobile/components/features/svg-markup';
import { Badge, Card, Deferred, ProgressBar, Text } from '@blinkbench/mobile/components/ui';
import { useProgressByLessonId } from '@blinkbench/mobile/src/hooks/useProgressByLessonId';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { getCourseProgress } from '@blinkbench/mobile/src/lib/course-progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CourseLessonsButton } from './CourseLessonsButton';

const COVER_ASPECT_RATIOS = { course: 280 / 112, project: 156 / 88, cLesson: 280 / 112 };

function CodeCover({ source }: { source: string }): ReactElement {
  return (
    <View
      aria-hidden
      className="min-h-[84px] min-w-[88px] max-w-[124px] justify-center overflow-hidden rounded-input border border-code-raised bg-code px-3"
    >
      {highlightSource(source).map((spans, index) => (
        <Text
          key={index}
          variant="mono"
          allowFontScaling={false}
          className="text-xs leading-[18px] text-code-ink web:whitespace-pre"
        >
          <CodeTokens spans={spans} />
        </Text>
      ))}
    </View>
  );
}

interface CourseCardProps {
  course: Course;
  hasSummary?: boolean;
  onOpenLesson: (lessonId: string) => void;
}

/** Opens the course's next unfinished lesson, or its first when all are done. */
export function CourseCard({ course, hasSummary = false, onOpenLesson }: CourseCardProps): ReactElement {
  const { t } = useTranslation('learn');
  const { doneCount, percentage, nextLesson } = getCourseProgress(course, useProgressByLessonId());
  const { kind, title, lessons, coverCode, coverSvg } = course;
  const level = t('card.level', { level: course.level });
  const exerciseCount = lessons.reduce((sum, lesson) => sum + lesson.exerciseCount, 0);
  const details = [
    coverCode !== undefined && level,
    kind === 'cLesson' && t('card.exerciseCount', { count: exerciseCount }),
    kind === 'course' && t(doneCount > 0 ? 'card.doneCount' : 'card.lessonCount', { doneCount, count: lessons.length }),
  ].filter(Boolean);

  return (
    <View className="grow">
      <Card
        aria-label={t('card.label', { title, level, percentage })}
        className={coverCode === undefined ? 'grow overflow-hidden p-0' : 'grow flex-row p-2'}
        onPress={() => onOpenLesson((nextLesson ?? lessons[0]).id)}
      >
        {coverCode === undefined ? (
          <View className="w-full bg-accent-deep" style={{ aspectRatio: COVER_ASPECT_RATIOS[kind] }}>
            {coverSvg !== undefined && (
              <Deferred>
                <SvgMarkup markup={coverSvg} fit="cover" />
              </Deferred>
            )}
            <Badge tone="overlay" label={level} className="absolute left-3 top-2.5" />
          </View>
        ) : (
          <CodeCover source={coverCode} />
        )}
        <View className={coverCode === undefined ? 'grow gap-0.5 px-4 py-3' : 'flex-1 gap-0.5 py-1.5 pl-3 pr-2'}>
          <Text variant={kind === 'course' ? 'heading' : 'subheading'}>{title}</Text>
          {hasSummary && <Text className="text-caption text-muted">{course.summary}</Text>}
          {details.length > 0 && <Text variant="caption">{details.join(' · ')}</Text>}
          <View className="mt-auto flex-row items-center gap-2 pt-1">
            <ProgressBar label={title} value={percentage / 100} className="flex-1" />
            <Text variant="label" className={`text-caption ${percentage > 0 ? 'text-accent-ink' : 'text-muted'}`}>
              {`${percentage}%`}
            </Text>
          </View>
        </View>
      </Card>
      {lessons.length > 1 && (
        <View className="absolute right-2.5 top-2.5">
          <CourseLessonsButton course={course} nextLessonId={nextLesson?.id} onOpenLesson={onOpenLesson} />
        </View>
      )}
    </View>
  );
}
