import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { attachBrowserInput } from './browser-input';
import { DRAG_THRESHOLD_PX, type CanvasGestures } from './canvas-gestures';

interface GestureSurfaceProps extends PropsWithChildren {
  gestures: CanvasGestures;
  /** When false, a drag scrolls the page. */
  isEnabled: boolean;
}

/** Fills its parent, and reports its pointers to `gestures` unless a knob or a push button inside it takes them. */
export function GestureSurface({ gestures, isEnabled, children }: GestureSurfaceProps): ReactElement {
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PX)
    .averageTouches(true)
    .onTouchesDown(({ allTouches, pointerType }) => {
      // Enter on a focused part is reported as a pointer too.
      if (pointerType !== PointerType.KEY) gestures.addPointer(allTouches, pointerType === PointerType.MOUSE);
    })
    .onTouchesMove(({ allTouches }) => gestures.movePointers(allTouches))
    .onTouchesUp(() => gestures.releasePointer())
    .onFinalize(() => gestures.endGesture());
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className="absolute inset-0">
        <View ref={isEnabled ? (view) => attachBrowserInput(view, gestures) : undefined} className="flex-1">
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
