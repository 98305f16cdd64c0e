import { ChallengeListScreen } from '@blinkbench/mobile/components/features/challenges';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function ChallengeListRoute({ navigation }: RootRouteProps<'ChallengeList'>): ReactElement {
  return (
    <ChallengeListScreen
      onOpenChallenge={(challengeId) => navigation.navigate('Challenge', { screen: 'overview', challengeId })}
      onBack={navigation.goBack}
    />
  );
}
