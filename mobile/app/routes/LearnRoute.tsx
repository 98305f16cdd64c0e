import { WeeklyChallengeCard } from '@blinkbench/mobile/components/features/challenges';
import { LearnScreen } from '@blinkbench/mobile/components/features/learn';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function LearnRoute(): ReactElement {
  const navigation = useNavigation();
  return (
    <LearnScreen
      weeklyChallenge={
        <WeeklyChallengeCard
          onOpen={(challengeId) => navigation.navigate('Challenge', { screen: 'overview', challengeId })}
        />
      }
      onSignIn={() => navigation.navigate('SignIn')}
      onOpenLesson={(lessonId) => navigation.navigate('Lesson', { lessonId })}
      onOpenCatalog={(kind) => navigation.navigate('Catalog', { kind })}
      onOpenCircuit={(circuitId) => navigation.navigate('Circuit', { screen: 'circuit', circuitId })}
      onOpenCircuitList={() => navigation.navigate('Tabs', { screen: 'Build' })}
    />
  );
}
