import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * iOS reports `inactive` under a call, Control Center or the app switcher. React Native then stops its display link, and
 * animation frames fire with no pacing. The state can be unknown at launch, which counts as the foreground.
 */
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Returns whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return useIsFocused() && isInForeground;
}
