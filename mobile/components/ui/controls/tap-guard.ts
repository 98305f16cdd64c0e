import type { Point } from '@blinkbench/engine/circuit';
import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** A change of the view later than this after a tap is not attributed to it. */
const MAX_RESPONSE_DELAY_MS = 1000;
export const DOUBLE_TAP_RADIUS = 24;

let latestTap: { point: Point; timeMs: number } | undefined;
let unblockTimer: ReturnType<typeof setTimeout> | undefined;

/** The centre of the area that ignores taps, in window coordinates. */
export const useBlockedTapStore = create<{ point?: Point }>(() => ({}));

export function getTapPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point | undefined {
  // A key press has no position.
  return pageX || pageY ? { x: pageX, y: pageY } : undefined;
}

export function recordTap(point: Point | undefined): void {
  latestTap = point && { point, timeMs: performance.now() };
}

/**
 * Ignores the second tap of a double tap, after a first one that replaces what is under the finger. Modals, navigation
 * and a control that its own press unmounts call it themselves. A control that stays mounted calls it from `onPress`.
 */
export function blockRepeatTap(): void {
  if (!latestTap || performance.now() - latestTap.timeMs > MAX_RESPONSE_DELAY_MS) return;
  useBlockedTapStore.setState({ point: latestTap.point });
  latestTap = undefined;
  clearTimeout(unblockTimer);
  unblockTimer = setTimeout(() => useBlockedTapStore.setState({ point: undefined }), DOUBLE_TAP_TIMEOUT_MS);
}

interface TapGuard {
  startTap: (event: GestureResponderEvent) => void;
  /** Returns false for a blocked tap that arrived before `TapShield` was drawn. */
  acceptTap: () => boolean;
}

/** Records the taps of one control. */
export function useTapGuard(): TapGuard {
  const pointRef = useRef<Point>(undefined);
  useLayoutEffect(
    () => () => {
      if (latestTap?.point === pointRef.current) blockRepeatTap();
    },
    [],
  );

  return {
    startTap: (event) => {
      pointRef.current = getTapPoint(event);
    },
    acceptTap: () => {
      const blockedPoint = useBlockedTapStore.getState().point;
      const point = pointRef.current;
      const distance =
        point && blockedPoint ? Math.hypot(point.x - blockedPoint.x, point.y - blockedPoint.y) : Infinity;
      if (distance < DOUBLE_TAP_RADIUS) return false;
      recordTap(point);
      return true;
    },
  };
}
