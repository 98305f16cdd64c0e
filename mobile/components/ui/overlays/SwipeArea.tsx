import { suppressDragDefaults } from '@blinkbench/mobile/src/lib/drag-defaults';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 24;

interface SwipeAreaProps extends PropsWithChildren {
  direction: 'up' | 'down';
  isEnabled: boolean;
  onSwipe: () => void;
}

export function SwipeArea({ direction, isEnabled, onSwipe, children }: SwipeAreaProps): ReactElement {
  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetY(direction === 'up' ? -SWIPE_DISTANCE : SWIPE_DISTANCE)
    .runOnJS(true)
    .onEnd((_, isReleased) => {
      if (isReleased) onSwipe();
    });
  return (
    <GestureDetector gesture={swipe}>
      <View ref={isEnabled ? suppressDragDefaults : undefined} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
