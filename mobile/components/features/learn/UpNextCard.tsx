import type { Course } from '@blinkbench/contracts/content';
import AppIcon from '@blinkbench/mobile/assets/artwork/app-icon.svg';
import { Artwork, Button, GradientFill, Mascot, ProgressBar, Text } from '@blinkbench/mobile/components/ui';
import { useIsNarrowLayout } from '@blinkbench/mobile/src/hooks/useIsNarrowLayout';
import { useProgressByLessonId } from '@blinkbench/mobile/src/hooks/useProgressByLessonId';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { findCourseLesson, findNextLesson, getCourseProgress } from '@blinkbench/mobile/src/lib/course-progress';
import { RADII } from '@blinkbench/mobile/src/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useLastLessonEdit } from './last-edit';

function HeroSurface({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <View
      role="region"
      aria-label={t('upNext.title')}
      className="grow justify-center gap-3 rounded-hero border border-accent-line p-5"
    >
      <GradientFill from="accentTint" to="accentWash" radius={RADII.hero} />
      {children}
    </View>
  );
}

interface UpNextCardProps {
  courses: Course[];
  onOpenLesson: (lessonId: string) => void;
}

export function UpNextCard({ courses, onOpenLesson }: UpNextCardProps): ReactElement {
  const { t } = useTranslation('learn');
  const progressByLessonId = useProgressByLessonId();
  const isNarrow = useIsNarrowLayout();
  const lastEdit = useLastLessonEdit();
  const replay = lastEdit?.isReplay ? findCourseLesson(courses, lastEdit.lessonId) : undefined;
  const next = replay ?? findNextLesson(courses, progressByLessonId, lastEdit?.lessonId);

  if (!next) {
    return (
      <HeroSurface>
        <View className="flex-row items-center gap-3">
          <Mascot mood="cheering" className="h-24 w-20" />
          <View className="flex-1 gap-1">
            <Text variant="heading">{t('upNext.finishedTitle')}</Text>
            <Text variant="caption">{t('upNext.finishedMessage')}</Text>
          </View>
        </View>
      </HeroSurface>
    );
  }

  const { course, lesson } = next;
  const { percentage } = getCourseProgress(course, progressByLessonId);
  const progress = progressByLessonId.get(lesson.id);
  const hasSeveralLessons = course.lessons.length > 1;
  return (
    <HeroSurface>
      <View className="flex-row items-center gap-3">
        {!isNarrow && <Artwork source={AppIcon} className="h-14 w-14 rounded-full" />}
        <View className="flex-1">
          <Text variant="overline" className="text-accent-ink">
            {t('upNext.title')}
          </Text>
          <Text variant="heading" role="heading" aria-level={2} className="text-xl">
            {lesson.title}
          </Text>
        </View>
        <Text variant="title" maxFontSizeMultiplier={1} className="text-accent-ink">{`${percentage}%`}</Text>
      </View>
      <ProgressBar label={course.title} value={percentage / 100} className="h-2.5 bg-card" />
      <View className={isNarrow ? 'gap-3' : 'flex-row items-center gap-3'}>
        <View className={isNarrow ? undefined : 'flex-1'}>
          <Text variant="label">{hasSeveralLessons ? course.title : t(`kinds.${course.kind}.title`)}</Text>
          <Text variant="caption">
            {hasSeveralLessons
              ? t('upNext.lessonPosition', { number: course.lessons.indexOf(lesson) + 1, total: course.lessons.length })
              : !replay &&
                t('lessonPlayer:stepPosition', {
                  number: Math.min((progress?.stepIndex ?? 0) + 1, lesson.stepCount),
                  total: lesson.stepCount,
                })}
          </Text>
        </View>
        <Button
          size="sm"
          icon="ion:play"
          label={t(
            progress || percentage > 0 || lesson.id === lastEdit?.lessonId ? 'common:actions.continue' : 'upNext.start',
          )}
          onPress={() => onOpenLesson(lesson.id)}
        />
      </View>
    </HeroSurface>
  );
}
