import { getDistance, type Point } from '@blinkbench/engine/circuit';
import { getRectCenter } from '@blinkbench/engine/layout';
import type { View } from 'react-native';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';

const MAX_SLIDE_PX = 1000;
const MAX_TAP_DISTANCE_PX = 5;
/** Nearer to the centre than this, a finger has no clear direction. */
const DEAD_ZONE_PX = 6;

/** Active from touch-down to release, which keeps the touch from the canvas. Several can be active at once. */
export function createHoldGesture(): LongPressGesture {
  return Gesture.LongPress().runOnJS(true).minDuration(0).maxDistance(MAX_SLIDE_PX).shouldCancelWhenOutside(false);
}

/** Points are in window pixels. */
interface DragHandlers {
  onStart?: () => void;
  onMove: (point: Point, startPoint: Point) => void;
  /** `isTap` is true if the finger never moved. */
  onEnd?: (isTap: boolean) => void;
}

export function createDragGesture({ onStart, onMove, onEnd }: DragHandlers): LongPressGesture {
  const drag = { startPoint: { x: 0, y: 0 }, isTap: true };
  return createHoldGesture()
    .onTouchesDown(({ allTouches: [touch] }) => {
      drag.startPoint = { x: touch.absoluteX, y: touch.absoluteY };
      drag.isTap = true;
      onStart?.();
    })
    .onTouchesMove(({ allTouches: [touch] }) => {
      const point = { x: touch.absoluteX, y: touch.absoluteY };
      drag.isTap &&= getDistance(point, drag.startPoint) <= MAX_TAP_DISTANCE_PX;
      if (!drag.isTap) onMove(point, drag.startPoint);
    })
    .onFinalize(() => onEnd?.(drag.isTap));
}

/** Like `createDragGesture`, but `onMove` gets offsets from the centre of `view`. */
export function createTurnGesture(
  view: View | null,
  { onMove, onEnd }: Omit<DragHandlers, 'onStart'>,
): LongPressGesture {
  let center: Point | undefined;
  return createDragGesture({
    onStart() {
      center = undefined;
      view?.measureInWindow((x, y, width, height) => {
        center = getRectCenter({ x, y, width, height });
      });
    },
    onMove(point, startPoint) {
      if (!center || getDistance(point, center) < DEAD_ZONE_PX) return;
      const { x, y } = center;
      onMove({ x: point.x - x, y: point.y - y }, { x: startPoint.x - x, y: startPoint.y - y });
    },
    onEnd,
  });
}
