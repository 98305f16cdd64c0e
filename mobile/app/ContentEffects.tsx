import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { prefetchBundledLessons, refreshContent } from '@blinkbench/mobile/src/hooks/useLesson';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Loads the bundled lessons after the first screen, and refreshes content on reconnect and on return to the foreground. */
export function ContentEffects(): null {
  const { deviceEvents } = useAdapters();

  useEffect(() => {
    void prefetchBundledLessons();
    const unsubscribeFromNetwork = deviceEvents.onReconnect(refreshContent);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshContent();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [deviceEvents]);

  return null;
}
