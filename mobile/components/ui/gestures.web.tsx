// Gesture Handler imports Reanimated, and together they would add a third to the first screen's script.
import { preventTouchFling } from '@blinkbench/mobile/src/lib/touch-fling';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { SwipeAreaProps } from './gestures';

/** On web, Gesture Handler's detectors need no root view. */
export function GestureRoot({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1">{children}</View>;
}

export function SwipeArea({ activeOffsetY, isEnabled, onSwipe, children }: SwipeAreaProps): ReactElement {
  function trackSwipe(startY: number): void {
    const abortController = new AbortController();
    const options = { capture: true, signal: abortController.signal };
    const finishSwipe = ({ clientY }: PointerEvent): void => {
      abortController.abort();
      if ((clientY - startY) / activeOffsetY >= 1) onSwipe(clientY - startY);
    };
    window.addEventListener('pointerup', finishSwipe, options);
    window.addEventListener('pointercancel', () => abortController.abort(), options);
  }

  if (!isEnabled) return <View>{children}</View>;
  return (
    <View
      ref={preventTouchFling}
      className="touch-none select-none"
      onPointerDown={({ nativeEvent }) => trackSwipe(nativeEvent.clientY)}
    >
      {children}
    </View>
  );
}
