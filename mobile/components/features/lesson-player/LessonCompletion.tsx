import type { Course, Lesson } from '@blinkbench/contracts/content';
import Sunburst from '@blinkbench/mobile/assets/artwork/sunburst.svg';
import { NewBadgeList } from '@blinkbench/mobile/components/features/achievements';
import { ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Artwork, Button, Confetti, FadeIn, Mascot, ProgressBar, Text } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useProgressByLessonId } from '@blinkbench/mobile/src/hooks/useProgressByLessonId';
import { useSaveToBuild } from '@blinkbench/mobile/src/hooks/useSaveToBuild';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { findNextLesson, getCourseProgress, listSiblingLessons } from '@blinkbench/mobile/src/lib/course-progress';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getInheritedCircuit } from './useStepWork';

const MIN_HEIGHT_FOR_LARGE_MASCOT = 760;

function CourseProgressCard({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation('learn');
  const lessons = listSiblingLessons(useCourses().items, course);
  const { doneCount, percentage } = getCourseProgress({ lessons }, useProgressByLessonId());
  const title = course.kind === 'course' ? course.title : t(`kinds.${course.kind}.title`);
  return (
    <View className="gap-2.5 rounded-tile bg-inset px-4 py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="subheading">{title}</Text>
          <Text variant="caption">
            {t('lessonPlayer:completion.doneCount', {
              doneCount,
              total: t(course.kind === 'project' ? 'kinds.project.count' : 'card.lessonCount', {
                count: lessons.length,
              }),
            })}
          </Text>
        </View>
        <Text variant="title" className="text-accent-ink">{`${percentage}%`}</Text>
      </View>
      <ProgressBar label={title} value={percentage / 100} className="h-2.5" />
    </View>
  );
}

interface LessonCompletionProps {
  lesson: Lesson;
  course: Course | undefined;
  onOpenLearn: () => void;
  onOpenLesson: (lessonId: string) => void;
  onOpenCircuit: (circuitId: string) => void;
}

export function LessonCompletion({
  lesson,
  course,
  onOpenLearn,
  onOpenLesson,
  onOpenCircuit,
}: LessonCompletionProps): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const isFocused = useIsFocused();
  const hasLargeMascot = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_MASCOT;
  const next = findNextLesson(useCourses().items, useProgressByLessonId(), lesson.id);
  const { savedCircuitId, saveToBuild } = useSaveToBuild(
    lesson.title,
    getInheritedCircuit(lesson, lesson.steps.length),
  );
  const isProject = course?.kind === 'project';

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <ScrollScreen
        background={<Artwork source={Sunburst} fit="cover" className="absolute inset-0" />}
        contentClassName="max-w-[440px] justify-center"
      >
        <FadeIn offsetY={32}>
          <Mascot mood="cheering" className={`z-10 -mb-6 w-full ${hasLargeMascot ? 'h-60' : 'h-32'}`} />
          <View className="gap-3 rounded-hero bg-card px-6 pb-3 pt-9">
            <View className="gap-1">
              <Text variant="display" role="heading" className="text-center text-[28px]">
                {t(isProject ? 'completion.projectTitle' : 'completion.title')}
              </Text>
              <Text className="text-center text-base text-muted">{lesson.outcome}</Text>
            </View>
            <NewBadgeList />
            {course && <CourseProgressCard course={course} />}
            {isProject && (
              <Button
                variant="tint"
                icon={savedCircuitId ? 'external-link' : 'save'}
                label={t(savedCircuitId ? 'completion.openInBuild' : 'completion.saveToBuild')}
                onPress={() => (savedCircuitId ? onOpenCircuit(savedCircuitId) : saveToBuild())}
              />
            )}
            <View className="gap-1">
              {next && (
                <>
                  <Text variant="caption" className="mb-1 text-center text-sm">
                    {`${t('learn:upNext.title')}: `}
                    <Text variant="label">{next.lesson.title}</Text>
                  </Text>
                  <Button
                    trailingIcon="arrow-right"
                    label={t(next.course.kind === 'project' ? 'completion.nextProject' : 'completion.nextLesson')}
                    onPress={() => onOpenLesson(next.lesson.id)}
                  />
                </>
              )}
              <Button variant="link" label={t('backToLearn')} onPress={() => onOpenLearn()} />
            </View>
          </View>
        </FadeIn>
      </ScrollScreen>
      <Confetti />
    </>
  );
}
