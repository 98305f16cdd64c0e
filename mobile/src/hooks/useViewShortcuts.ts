import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { getDomElement, TEXT_FIELD_SELECTOR } from '../lib/browser';

/**
 * Handles keys on web while `viewRef` shows, outside text fields and dialogs. With Ctrl or Cmd, a key reads
 * `Control+c`. `onKey` returns whether it used the key, and is not called once the focus has moved to a control outside
 * the view. `onEscape` always is.
 */
export function useViewShortcuts(
  viewRef: RefObject<View | null>,
  onKey: (key: string) => boolean,
  onEscape: () => void,
): void {
  const isActiveRef = useRef(true);
  const handleKey = useLatestCallback(onKey);
  const handleEscape = useLatestCallback(onEscape);

  useEffect(() => {
    const element = getDomElement(viewRef.current);
    if (!element) return;
    const document = element.ownerDocument;
    const abortController = new AbortController();
    const options = { capture: true, signal: abortController.signal };

    const trackActivity = ({ target }: Event): void => {
      const targetElement = getDomElement(target);
      if (!targetElement) return;
      const isActive = element.contains(targetElement);
      if (isActive !== isActiveRef.current && !document.querySelector('[aria-modal]')) isActiveRef.current = isActive;
    };
    const handleKeyDown = (event: KeyboardEvent): void => {
      const isInField = getDomElement(event.target)?.closest(`${TEXT_FIELD_SELECTOR}, [aria-modal]`);
      const isHidden = element.closest('[aria-hidden="true"]');
      if (isInField || isHidden || event.altKey) return;
      const key = event.ctrlKey || event.metaKey ? `Control+${event.key.toLowerCase()}` : event.key;
      if (key === 'Escape') handleEscape();
      else if (isActiveRef.current && handleKey(key)) event.preventDefault();
    };

    document.addEventListener('pointerdown', trackActivity, options);
    document.addEventListener('focusin', trackActivity, options);
    document.addEventListener('keydown', handleKeyDown, options);
    return () => abortController.abort();
  }, [viewRef, handleKey, handleEscape]);
}
