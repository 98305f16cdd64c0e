import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { enterFocusScope } from '../lib/keyboard-focus.web';

export function useDismissibleView(viewRef: RefObject<View | null>, onClose: (() => void) | undefined): void {
  const isDismissible = onClose !== undefined;

  const handleKeyDown = useLatestCallback((event: KeyboardEvent): void => {
    if (event.key !== 'Escape' || event.isComposing) return;
    event.stopPropagation();
    onClose?.();
  });

  useEffect(() => {
    const element: unknown = viewRef.current;
    // A modal has its own focus trap, and closes on Escape by itself.
    if (!isDismissible || !(element instanceof HTMLElement) || element.closest('[aria-modal]')) return;
    enterFocusScope(element);
    element.addEventListener('keydown', handleKeyDown);
    return () => element.removeEventListener('keydown', handleKeyDown);
  }, [viewRef, isDismissible, handleKeyDown]);
}
