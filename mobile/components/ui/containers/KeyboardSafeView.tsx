import { useBrowserKeyboardPadding } from '@blinkbench/mobile/src/hooks/useBrowserKeyboardPadding';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window above the on-screen keyboard. An open keyboard covers the home indicator, so the children then get no
 * bottom inset.
 */
export function KeyboardSafeView({ children }: PropsWithChildren): ReactElement {
  const windowInsets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const browserPadding = useBrowserKeyboardPadding();
  const insets = isKeyboardVisible && windowInsets.bottom > 0 ? { ...windowInsets, bottom: 0 } : windowInsets;

  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={[{ flex: 1 }, browserPadding]}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}
