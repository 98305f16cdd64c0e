import { expandRect, getBodyBounds } from '@blinkbench/engine/layout';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LiveCircuit } from '../types';
import { getRectStyle, type LiveControlProps } from './control-props';

/** A tap on glass is shorter than a press of a real button, and a debouncing program would miss it. */
const MIN_PRESS_MS = 150;
const TOUCH_MARGIN = 14;
const MAX_SLIDE_PX = 80;

interface ButtonInput {
  press: () => void;
  release: () => void;
}

function createButtonInput(live: LiveCircuit, componentId: string): ButtonInput {
  let pressTimeMs: number | null = null;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    press() {
      if (pressTimeMs !== null) return;
      clearTimeout(releaseTimer);
      pressTimeMs = performance.now();
      playLightHaptic();
      live.setInput(componentId, 1);
    },
    release() {
      if (pressTimeMs === null) return;
      const remainingMs = Math.max(pressTimeMs + MIN_PRESS_MS - performance.now(), 0);
      pressTimeMs = null;
      releaseTimer = setTimeout(() => live.setInput(componentId, 0), remainingMs);
    },
  };
}

/** Holds a push button down by touch, Space or Enter. Each has its own gesture, so several can be held at once. */
export function PushButtonControl({ component, live, label }: LiveControlProps): ReactElement {
  const { press, release } = createButtonInput(live, component.id);
  const holdGesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(0)
    .maxDistance(MAX_SLIDE_PX)
    .shouldCancelWhenOutside(false)
    .onBegin(press)
    .onFinalize(release);
  useEffect(() => release, [release]);

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => {
          press();
          release();
        }}
        className="rounded-full"
        style={getRectStyle(expandRect(getBodyBounds(component), TOUCH_MARGIN))}
      />
    </GestureDetector>
  );
}
