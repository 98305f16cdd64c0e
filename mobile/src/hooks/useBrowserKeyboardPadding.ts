import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { browserWindow } from '../lib/browser';
import { getKeyboardPadding, type KeyboardPadding } from '../lib/keyboard-padding';

// Measured on events only, because reading the viewport during a render would force a layout.
const paddingStore = createStore<KeyboardPadding | undefined>((setState) => {
  const viewport = browserWindow?.visualViewport;
  const page = browserWindow?.document.documentElement;
  if (!viewport || !page) return undefined;
  const measurePadding = (): void => setState(getKeyboardPadding(page.clientHeight, viewport), true);
  viewport.addEventListener('resize', measurePadding);
  viewport.addEventListener('scroll', measurePadding);
  return undefined;
});

/**
 * Returns the style that keeps a full-page view clear of a browser's on-screen keyboard, for which
 * `KeyboardAvoidingView` does nothing. It is undefined while the keyboard is closed, and on iOS and Android.
 */
export function useBrowserKeyboardPadding(): KeyboardPadding | undefined {
  return useStore(paddingStore);
}
