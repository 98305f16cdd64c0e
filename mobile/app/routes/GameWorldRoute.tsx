import { GameWorldScreen } from '@blinkbench/mobile/components/features/games';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function GameWorldRoute({ navigation, route }: RootRouteProps<'GameWorld'>): ReactElement {
  return (
    <GameWorldScreen
      world={route.params.world}
      onBack={() => navigation.popTo('Tabs', { screen: 'Play' })}
      onOpenLevel={(levelId) => navigation.navigate('GameLevel', { levelId })}
    />
  );
}
