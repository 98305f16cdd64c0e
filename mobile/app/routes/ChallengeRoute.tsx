import { ChallengeScreen } from '@blinkbench/mobile/components/features/challenges';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function ChallengeRoute({ navigation, route }: RootRouteProps<'Challenge'>): ReactElement {
  return (
    <ChallengeScreen
      challengeId={route.params.challengeId}
      onOpenChallenge={(challengeId) => navigation.replace('Challenge', { screen: 'overview', challengeId })}
      onBack={() => navigation.pop()}
    />
  );
}
