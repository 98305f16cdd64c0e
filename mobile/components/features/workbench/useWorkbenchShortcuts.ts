import { useEditorShortcuts } from '@blinkbench/mobile/src/hooks/useEditorShortcuts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { WorkbenchState } from './useWorkbench';

/** Handles keyboard shortcuts on web, and the back button on Android. */
export function useWorkbenchShortcuts(workbench: WorkbenchState, onSave: () => void): void {
  const { problems } = workbench;
  const isFocused = useIsFocused();

  useEditorShortcuts(workbench, {
    s: onSave,
    enter: workbench.status === 'running' ? workbench.stopAndRestoreView : workbench.run,
  });

  /** Closes the topmost layer. Returns false if there is none, which lets the navigator go back. */
  const handleBackPress = useEffectEvent((): boolean => {
    const { openPalette } = workbench.editorStore.getState();
    if (openPalette) workbench.setPaletteOpen(openPalette, false);
    else if (workbench.isCodeInFront) workbench.setCodeVisible(false);
    else if (problems.openProblem) problems.close();
    else return false;
    return true;
  });

  useEffect(() => {
    if (!isFocused || Platform.OS === 'web') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isFocused]);
}
