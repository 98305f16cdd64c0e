import '../global.css';
// First, so that the fonts load while the other modules are evaluated.
import './fonts';

import { ErrorBoundary } from '@blinkbench/mobile/components/layout';
import type { Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { clearStaleCaretOnPointerDown } from '@blinkbench/mobile/src/lib/stale-caret';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';
import { SessionEffects } from './SessionEffects';
import { SplashEffects } from './SplashEffects';
import { UpdateEffects } from './UpdateEffects';
import { useDeferredComponents } from './useDeferredComponents';
import { useIsAppReady } from './useIsAppReady';

/** Downloads the other screens and then the lessons right after the first screen, so that going offline breaks none. */
function DeferredEffects(): ReactElement | undefined {
  const { components } = useDeferredComponents();
  return components && <components.ContentEffects />;
}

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
          <DeferredEffects />
          <UpdateEffects />
        </ErrorBoundary>
        <SplashEffects />
      </AppProviders>
    );
  };
}
