import { GameStarTotal, GameWorldsSection } from '@blinkbench/mobile/components/features/games';
import { PlayScreen } from '@blinkbench/mobile/components/features/play';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function PlayRoute(): ReactElement {
  const navigation = useNavigation();
  return (
    <PlayScreen
      starTotal={<GameStarTotal />}
      onOpenChallenge={(challengeId) => navigation.navigate('Challenge', { screen: 'overview', challengeId })}
      onOpenChallengeList={() => navigation.navigate('ChallengeList')}
      onOpenCompetition={() => navigation.navigate('Competition')}
    >
      <GameWorldsSection onOpenWorld={(world) => navigation.navigate('GameWorld', { world })} />
    </PlayScreen>
  );
}
