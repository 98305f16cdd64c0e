import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A centred row of buttons at the bottom of a screen, clear of the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-line" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-[720px] flex-row gap-2.5 self-center px-5 py-2.5">{children}</View>
    </View>
  );
}
