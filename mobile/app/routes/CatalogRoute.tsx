import { COURSE_KINDS } from '@blinkbench/contracts/catalog';
import { CatalogScreen } from '@blinkbench/mobile/components/features/learn';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function CatalogRoute({ navigation, route }: RootRouteProps<'Catalog'>): ReactElement {
  return (
    <CatalogScreen
      kind={COURSE_KINDS.find((kind) => kind === route.params.kind) ?? 'course'}
      onOpenLesson={(lessonId) => navigation.navigate('Lesson', { lessonId })}
      onBack={navigation.goBack}
    />
  );
}
