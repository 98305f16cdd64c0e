import type { Viewport } from '@blinkbench/engine/layout';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { ViewportController } from './viewport-controller';

/** Mirrors the viewport into a shared value, which animated styles follow without a render. */
export function useAnimatedViewport({ store }: ViewportController): SharedValue<Viewport> {
  const animatedViewport = useSharedValue(store.getState());
  useEffect(() => store.subscribe((viewport) => animatedViewport.set(viewport)), [store, animatedViewport]);
  return animatedViewport;
}
