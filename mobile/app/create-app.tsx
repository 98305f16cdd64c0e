import '../global.css';

import { ErrorBoundary } from '@blinkbench/mobile/components/layout';
import type { Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { clearStaleCaretOnPointerDown } from '@blinkbench/mobile/src/lib/stale-caret';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { ContentEffects } from './ContentEffects';
import { RootNavigator } from './RootNavigator';
import { SessionEffects } from './SessionEffects';
import { SplashEffects } from './SplashEffects';
import { UpdateEffects } from './UpdateEffects';
import { useIsAppReady } from './useIsAppReady';

/** The composition root: returns the root component, wired to `adapters`. */
export function createApp(adapters: Adapters): ComponentType {
  void preventAutoHideAsync();
  clearStaleCaretOnPointerDown();

  return function App(): ReactElement | null {
    if (!useIsAppReady(adapters)) return null;
    return (
      <AppProviders adapters={adapters}>
        <ErrorBoundary>
          <RootNavigator />
          <SessionEffects />
          <ContentEffects />
          <UpdateEffects />
        </ErrorBoundary>
        <SplashEffects />
      </AppProviders>
    );
  };
}
