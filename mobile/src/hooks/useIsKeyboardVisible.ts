import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { useBrowserKeyboardPadding } from './useBrowserKeyboardPadding';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Returns whether the on-screen keyboard is open. */
export function useIsKeyboardVisible(): boolean {
  const isBrowserKeyboardVisible = useBrowserKeyboardPadding() !== undefined;
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible()) || isBrowserKeyboardVisible;
}
