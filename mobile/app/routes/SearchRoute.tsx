import { SearchScreen } from '@blinkbench/mobile/components/features/search';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function SearchRoute({ navigation }: RootRouteProps<'Search'>): ReactElement {
  return (
    <SearchScreen onOpenLesson={(lessonId) => navigation.navigate('Lesson', { lessonId })} onBack={navigation.goBack} />
  );
}
