import type { PartType } from '@blinkbench/engine/circuit';
import { listDiagnosticTopics, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { Chip } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { NavigationRouteContext, StackActions, useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

interface LessonLinkProps {
  diagnostic: Diagnostic;
  /** The type of the part that the diagnostic marks. */
  partType?: PartType;
  /** Leaves the lesson's title out of the visible label. */
  isCompact: boolean;
}

/** Opens the lesson that teaches `diagnostic` on top of this screen, unless this screen is that lesson. */
export function LessonLink({ diagnostic, partType, isCompact }: LessonLinkProps): ReactElement | null {
  const { t } = useTranslation('run');
  const navigation = useNavigation();
  const routeParams = use(NavigationRouteContext)?.params ?? {};
  // A link's circuit runs before Welcome, where no lesson can open.
  const isSignedOut = useSessionStore((session) => session.status === 'signedOut');
  const lessons = useCourses().items.flatMap((course) => course.lessons);
  const lesson = listDiagnosticTopics(diagnostic, partType)
    .flatMap((topic) => lessons.filter(({ teaches }) => teaches.includes(topic)))
    .at(0);
  if (!lesson || isSignedOut || ('lessonId' in routeParams && routeParams.lessonId === lesson.id)) return null;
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
