import { LearnScreen } from '@blinkbench/mobile/components/features/learn';
import { Skeleton } from '@blinkbench/mobile/components/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDeferredComponents } from '../useDeferredComponents';

export function LearnRoute(): ReactElement {
  const navigation = useNavigation();
  const { components, retry } = useDeferredComponents();
  return (
    <LearnScreen
      dailyFix={components && <components.DailyFixCard onOpen={() => navigation.navigate('DailyFix')} />}
      weeklyChallenge={
        components ? (
          <components.WeeklyChallengeRow
            onOpen={(challengeId) => navigation.navigate('Challenge', { screen: 'overview', challengeId })}
          />
        ) : (
          !retry && <Skeleton className="h-[82px] rounded-card" />
        )
      }
      renderThumbnail={(schematic) => components && <components.CircuitThumbnail schematic={schematic} />}
      onSignIn={() => navigation.navigate('SignIn')}
      onOpenSearch={() => navigation.navigate('Search')}
      onOpenLesson={(lessonId) => navigation.navigate('Lesson', { lessonId })}
      onOpenCatalog={(kind) => navigation.navigate('Catalog', { kind })}
      onOpenCircuit={(circuitId) => navigation.navigate('Circuit', { screen: 'circuit', circuitId })}
      onOpenCircuitList={() => navigation.navigate('Tabs', { screen: 'Build' })}
    />
  );
}
