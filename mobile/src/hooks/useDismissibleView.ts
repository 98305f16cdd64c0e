import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * Gives a non-modal view the platform's way to close it: Android's back button, or Escape on web, where the view also
 * takes a keyboard user's focus when it opens. Without `onClose` it does nothing.
 */
export function useDismissibleView(_viewRef: RefObject<View | null>, onClose: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const isDismissible = onClose !== undefined;

  const handleBackPress = useLatestCallback((): boolean => {
    if (navigation?.isFocused() === false) return false;
    onClose?.();
    return true;
  });

  useEffect(() => {
    if (!isDismissible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isDismissible, handleBackPress]);
}
