import type { PartType } from '@blinkbench/engine/circuit';
import type { DiagnosticCode } from '@blinkbench/engine/diagnostics';
import { Chip } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { NavigationRouteContext, StackActions, useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

interface LessonLinkProps {
  code: DiagnosticCode;
  /** A lesson that teaches `code/partType` takes precedence. */
  partType?: PartType;
  /** Leaves the lesson's title out of the visible label. */
  isCompact: boolean;
}

/** Opens the lesson that teaches `code` on top of this screen, unless this screen is that lesson. */
export function LessonLink({ code, partType, isCompact }: LessonLinkProps): ReactElement | null {
  const { t } = useTranslation('run');
  const navigation = useNavigation();
  const routeParams = use(NavigationRouteContext)?.params ?? {};
  const lessons = useCourses().items.flatMap((course) => course.lessons);
  const lesson =
    lessons.find(({ teaches }) => teaches.includes(`${code}/${partType}`)) ??
    lessons.find(({ teaches }) => teaches.includes(code));
  if (!lesson || ('lessonId' in routeParams && routeParams.lessonId === lesson.id)) return null;
  const fullLabel = t('problems.lesson', { title: lesson.title });
  return (
    <Chip
      icon="book-open"
      className="shrink"
      label={isCompact ? t('problems.lessonCompact') : fullLabel}
      aria-label={fullLabel}
      onPress={() => navigation.dispatch(StackActions.push('Lesson', { lessonId: lesson.id }))}
    />
  );
}
