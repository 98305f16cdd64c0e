import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { browserWindow, getDomElement, TEXT_FIELD_SELECTOR } from '../lib/browser';

type ActionsByKey = Record<string, (() => void) | undefined>;

/** Handles Ctrl or Cmd shortcuts on web while the screen is focused: undo, redo, and `actions` by lowercase key. */
export function useEditorShortcuts(history: { undo: () => void; redo: () => void }, actions: ActionsByKey): void {
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!(event.ctrlKey || event.metaKey) || event.altKey) return;
    // A text field keeps its own undo.
    const isTyping = getDomElement(event.target)?.matches(TEXT_FIELD_SELECTOR);
    const actionsByKey: ActionsByKey = {
      ...actions,
      ...(isTyping ? {} : { z: event.shiftKey ? history.redo : history.undo, y: history.redo }),
    };
    const action = actionsByKey[event.key.toLowerCase()];
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useEffect(() => {
    if (!isFocused) return;
    // In the capture phase, because a text input stops its key events from bubbling.
    browserWindow?.addEventListener('keydown', handleKeyDown, true);
    return () => browserWindow?.removeEventListener('keydown', handleKeyDown, true);
  }, [isFocused]);
}
