import { KeyboardSafeView } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from './FloatingTabBar';

interface ScreenProps extends PropsWithChildren {
  /** Drawn behind the content and under the status bar. */
  background?: ReactNode;
}

/** A page that stays clear of the status bar, the side insets and the keyboard. Its content handles the bottom inset. */
export function Screen({ background, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 overflow-hidden bg-page">
      {background}
      <KeyboardSafeView>
        <View
          className="flex-1"
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          {children}
        </View>
      </KeyboardSafeView>
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** Fixed above and below the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  contentClassName?: string;
}

/** A page with a centred scrolling column that ends clear of the tab bar or the home indicator. */
export function ScrollScreen({
  background,
  header,
  footer,
  contentClassName,
  refreshControl,
  children,
}: ScrollScreenProps): ReactElement {
  const bottomClearance = useBottomClearance();
  return (
    <Screen background={background}>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        // The footer may hold every control, and a keyboard scrolls only what contains the focus.
        tabIndex={footer ? 0 : undefined}
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomClearance }}
      >
        <View
          className={mergeClasses(
            'w-full max-w-[1040px] grow gap-4 self-center px-5 pt-3',
            Boolean(footer) && 'pb-4',
            contentClassName,
          )}
        >
          {children}
        </View>
      </ScrollView>
      {footer}
    </Screen>
  );
}
