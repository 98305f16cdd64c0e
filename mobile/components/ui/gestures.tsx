import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface SwipeAreaProps extends PropsWithChildren {
  /** The vertical distance that makes a swipe. It is negative for an upward one. */
  activeOffsetY: number;
  isEnabled: boolean;
  onSwipe: (translationY: number) => void;
}

export function SwipeArea({ activeOffsetY, isEnabled, onSwipe, children }: SwipeAreaProps): ReactElement {
  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetY(activeOffsetY)
    .runOnJS(true)
    .onEnd(({ translationY }) => onSwipe(translationY));
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
