import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { WorkbenchState } from './useWorkbench';

/** Handles keyboard shortcuts on web, and the back button on Android. */
export function useWorkbenchShortcuts(workbench: WorkbenchState, onSave: () => void): void {
  const { history, problems, openPalette } = workbench;
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!(event.ctrlKey || event.metaKey) || event.altKey) return;
    // A text field keeps its own undo.
    const isTyping = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    const actionsByKey: Record<string, (() => void) | undefined> = {
      s: onSave,
      enter: workbench.status === 'running' ? () => workbench.controller.stop() : workbench.run,
      ...(isTyping ? {} : { z: event.shiftKey ? history.redo : history.undo, y: history.redo }),
    };
    const action = actionsByKey[event.key.toLowerCase()];
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  /** Closes the topmost layer. Returns false if there is none, which lets the navigator go back. */
  const handleBackPress = useEffectEvent((): boolean => {
    if (openPalette) workbench.setPaletteOpen(openPalette, false);
    else if (workbench.isCodeInFront) workbench.setCodeVisible(false);
    else if (problems.openProblem) problems.close();
    else return false;
    return true;
  });

  useEffect(() => {
    if (!isFocused) return;
    if (Platform.OS !== 'web') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
      return () => subscription.remove();
    }
    // In the capture phase, because a text input stops its key events from bubbling.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [isFocused]);
}
