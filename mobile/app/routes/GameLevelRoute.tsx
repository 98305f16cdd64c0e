import { GameLevelScreen } from '@blinkbench/mobile/components/features/games';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function GameLevelRoute({ navigation, route }: RootRouteProps<'GameLevel'>): ReactElement {
  return (
    <GameLevelScreen
      levelId={route.params.levelId}
      onBack={() => navigation.popTo('Tabs', { screen: 'Play' })}
      onOpenLevel={(levelId) => navigation.setParams({ levelId })}
      onOpenWorld={(world) => navigation.popTo('GameWorld', { world })}
    />
  );
}
