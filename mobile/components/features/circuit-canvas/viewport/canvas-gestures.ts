import type { Point } from '@blinkbench/engine/circuit';
import { convertToCanvasPoint, zoomViewport } from '@blinkbench/engine/layout';
import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';

import type { CanvasGestureHandlers, CanvasInteraction, CanvasTouch } from '../types';
import type { ViewportController } from './viewport-controller';

const FINGER_RADIUS_PX = 22;
const MOUSE_RADIUS_PX = 12;
const DRAG_THRESHOLD_PX = 8;
const LONG_PRESS_MS = 500;

export interface CanvasGestures {
  gesture: ComposedGesture;
  setHandlers: (handlers: CanvasGestureHandlers) => void;
}

/** Creates the canvas's gestures. With `isViewFixed` only taps remain, so that a drag scrolls the page. */
export function createCanvasGestures(controller: ViewportController, isViewFixed: boolean): CanvasGestures {
  let handlers: CanvasGestureHandlers | undefined;
  // A gesture reports its start only past its activation distance, so hit tests use the touch-down point.
  let touchDown: CanvasTouch = { point: { x: 0, y: 0 }, radius: 0 };
  let isTapPossible = false;
  let drag: CanvasInteraction | undefined;
  let longPress: CanvasInteraction | undefined;
  let focalPoint: Point = { x: 0, y: 0 };

  function cancelInteractions(): void {
    isTapPossible = false;
    drag?.cancel();
    longPress?.cancel();
    drag = longPress = undefined;
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD_PX)
    // A slow tap still counts where a long press has no meaning.
    .maxDuration(4 * LONG_PRESS_MS)
    .onBegin((event) => {
      const viewport = controller.store.getState();
      const radiusPx = event.pointerType === PointerType.MOUSE ? MOUSE_RADIUS_PX : FINGER_RADIUS_PX;
      touchDown = { point: convertToCanvasPoint(viewport, event), radius: radiusPx / viewport.scale };
      isTapPossible = true;
    })
    .onEnd((_event, isSuccess) => {
      if (isSuccess && isTapPossible) handlers?.onTap(touchDown);
    });

  const longPressGesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .onStart(() => {
      if (!isTapPossible) return;
      longPress = handlers?.startLongPress?.(touchDown);
      isTapPossible = !longPress;
    })
    .onEnd((_event, isSuccess) => {
      longPress?.[isSuccess ? 'finish' : 'cancel']();
      longPress = undefined;
    });

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PX)
    .averageTouches(true)
    .onBegin(() => controller.setTouched(true))
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) cancelInteractions();
    })
    // A pinch reports its focal point in page coordinates on web, and in view coordinates elsewhere.
    .onTouchesMove(({ allTouches: [first, second = first] }) => {
      focalPoint = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
    })
    .onStart(({ numberOfPointers }) => {
      const isSingleTouch = numberOfPointers === 1 && (isTapPossible || longPress !== undefined);
      cancelInteractions();
      if (isSingleTouch) drag = handlers?.startDrag?.(touchDown);
    })
    .onChange((event) => {
      if (drag) {
        const point = convertToCanvasPoint(controller.store.getState(), event);
        drag.update?.({ x: point.x - touchDown.point.x, y: point.y - touchDown.point.y });
      } else {
        controller.adjustViewport(({ x, y, scale }) => ({ x: x + event.changeX, y: y + event.changeY, scale }));
      }
    })
    .onFinalize((_event, isSuccess) => {
      drag?.[isSuccess ? 'finish' : 'cancel']();
      drag = undefined;
      controller.setTouched(false);
    });

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      controller.adjustViewport((viewport) => zoomViewport(viewport, focalPoint, scaleChange));
    });

  return {
    gesture: Gesture.Simultaneous(tapGesture, ...(isViewFixed ? [] : [longPressGesture, panGesture, pinchGesture])),
    setHandlers: (latestHandlers) => {
      handlers = latestHandlers;
    },
  };
}
