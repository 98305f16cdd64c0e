import { CompetitionTaskScreen } from '@blinkbench/mobile/components/features/competition';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function CompetitionTaskRoute({ navigation, route }: RootRouteProps<'CompetitionTask'>): ReactElement {
  return (
    <CompetitionTaskScreen
      challengeId={route.params.challengeId}
      onOpenCompetition={() => navigation.popTo('Competition')}
    />
  );
}
