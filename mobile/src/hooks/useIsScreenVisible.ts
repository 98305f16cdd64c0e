import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns whether the calling screen is focused and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
  return useIsFocused() && !isInBackground;
}
