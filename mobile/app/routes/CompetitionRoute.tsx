import { CompetitionScreen } from '@blinkbench/mobile/components/features/competition';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function CompetitionRoute({ navigation }: RootRouteProps<'Competition'>): ReactElement {
  return (
    <CompetitionScreen
      onOpenTask={(challengeId) => navigation.navigate('CompetitionTask', { screen: 'overview', challengeId })}
      onBack={() => navigation.popTo('Tabs', { screen: 'Play' })}
    />
  );
}
