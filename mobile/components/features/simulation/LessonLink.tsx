import type { DiagnosticCode } from '@blinkbench/engine/diagnostics';
import { Chip } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { NavigationRouteContext, StackActions, useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Opens the lesson that teaches `code` on top of this screen, unless this screen is that lesson. */
export function LessonLink({ code }: { code: DiagnosticCode }): ReactElement | null {
  const { t } = useTranslation('run');
  const navigation = useNavigation();
  const routeParams = use(NavigationRouteContext)?.params ?? {};
  const lesson = useCourses()
    .items.flatMap((course) => course.lessons)
    .find(({ teaches }) => teaches.includes(code));
  if (!lesson || ('lessonId' in routeParams && routeParams.lessonId === lesson.id)) return null;
  return (
    <Chip
      icon="book-open"
      className="shrink"
      label={t('problems.lesson', { title: lesson.title })}
      onPress={() => navigation.dispatch(StackActions.push('Lesson', { lessonId: lesson.id }))}
    />
  );
}
