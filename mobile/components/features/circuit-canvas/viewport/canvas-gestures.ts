import { convertToCanvasPoint, measurePinch, pinchViewport, type Pinch } from '@blinkbench/engine/layout';
import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';

import type { CanvasGestureHandlers, CanvasInteraction, CanvasTouch } from '../types';
import type { ViewportController } from './viewport-controller';

const FINGER_RADIUS_PX = 22;
const MOUSE_RADIUS_PX = 12;
const DRAG_THRESHOLD_PX = 8;
const LONG_PRESS_MS = 500;

interface GestureState {
  handlers?: CanvasGestureHandlers;
  /** A gesture reports its start only past its activation distance, so hit tests use this point. */
  touchDown: CanvasTouch;
  pinch?: Pinch;
  /** Set from the second finger until the next single touch. */
  isMultiTouch: boolean;
  isTapPossible: boolean;
  drag?: CanvasInteraction;
  longPress?: CanvasInteraction;
}

export interface CanvasGestures {
  gesture: ComposedGesture;
  setHandlers: (handlers: CanvasGestureHandlers) => void;
}

/** Creates the canvas's gestures. With `isViewFixed` only taps remain, so that a drag scrolls the page. */
export function createCanvasGestures(controller: ViewportController, isViewFixed: boolean): CanvasGestures {
  // The worklets plugin copies the variables that a gesture callback captures, so what changes is kept in an object.
  const state: GestureState = {
    touchDown: { point: { x: 0, y: 0 }, radius: 0 },
    isMultiTouch: false,
    isTapPossible: false,
  };

  function cancelInteractions(): void {
    state.isTapPossible = false;
    state.drag?.cancel();
    state.longPress?.cancel();
    state.drag = state.longPress = undefined;
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD_PX)
    // A slow tap still counts where a long press has no meaning.
    .maxDuration(4 * LONG_PRESS_MS)
    .onBegin((event) => {
      const viewport = controller.store.getState();
      const radiusPx = event.pointerType === PointerType.MOUSE ? MOUSE_RADIUS_PX : FINGER_RADIUS_PX;
      state.touchDown = { point: convertToCanvasPoint(viewport, event), radius: radiusPx / viewport.scale };
      // On web, Enter and Space on a focused part arrive as taps too, and the part handles those itself.
      state.isTapPossible = event.pointerType !== PointerType.KEY;
    })
    .onEnd((_event, isSuccess) => {
      if (isSuccess && state.isTapPossible) state.handlers?.onTap(state.touchDown);
    });

  const longPressGesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .onStart(() => {
      if (!state.isTapPossible) return;
      state.longPress = state.handlers?.startLongPress?.(state.touchDown);
      state.isTapPossible = !state.longPress;
    })
    .onEnd((_event, isSuccess) => {
      state.longPress?.[isSuccess ? 'finish' : 'cancel']();
      state.longPress = undefined;
    });

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PX)
    .averageTouches(true)
    .onBegin(() => controller.setTouched(true))
    .onTouchesDown(({ allTouches }) => {
      state.pinch = measurePinch(allTouches);
      state.isMultiTouch = allTouches.length > 1;
      if (state.isMultiTouch) cancelInteractions();
    })
    // A pinch gesture ignores the spread before it activates, so the canvas would slip under the fingers.
    .onTouchesMove(({ allTouches }) => {
      const previous = state.pinch;
      const next = measurePinch(allTouches);
      state.pinch = next;
      if (previous && next) controller.adjustViewport((viewport) => pinchViewport(viewport, previous, next));
    })
    .onTouchesUp(() => {
      state.pinch = undefined;
    })
    .onStart(() => {
      cancelInteractions();
      if (!state.isMultiTouch) state.drag = state.handlers?.startDrag?.(state.touchDown);
    })
    .onChange((event) => {
      if (state.drag) {
        const point = convertToCanvasPoint(controller.store.getState(), event);
        state.drag.update?.({ x: point.x - state.touchDown.point.x, y: point.y - state.touchDown.point.y });
      } else if (event.numberOfPointers === 1) {
        controller.adjustViewport(({ x, y, scale }) => ({ x: x + event.changeX, y: y + event.changeY, scale }));
      }
    })
    .onFinalize((_event, isSuccess) => {
      state.drag?.[isSuccess ? 'finish' : 'cancel']();
      state.drag = undefined;
      controller.setTouched(false);
    });

  return {
    gesture: Gesture.Simultaneous(tapGesture, ...(isViewFixed ? [] : [longPressGesture, panGesture])),
    setHandlers: (handlers) => {
      state.handlers = handlers;
    },
  };
}
