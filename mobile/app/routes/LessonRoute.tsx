import { LessonScreen } from '@blinkbench/mobile/components/features/lesson-player';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function LessonRoute({ navigation, route }: RootRouteProps<'Lesson'>): ReactElement {
  return (
    <LessonScreen
      lessonId={route.params.lessonId}
      onClose={navigation.goBack}
      onOpenLearn={() => navigation.popTo('Tabs', { screen: 'Learn' })}
      onOpenLesson={(lessonId) => navigation.setParams({ lessonId })}
      onOpenCircuit={(circuitId) => navigation.push('Circuit', { screen: 'circuit', circuitId })}
    />
  );
}
