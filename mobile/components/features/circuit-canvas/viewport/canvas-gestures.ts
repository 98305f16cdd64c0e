import type { Point } from '@blinkbench/engine/circuit';
import { convertToCanvasPoint, measurePinch, pinchViewport, type Pinch } from '@blinkbench/engine/layout';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';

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
  /** The fingers that the viewport has followed, and where they have moved since. */
  appliedPinch?: Pinch;
  pendingPinch?: Pinch;
  /** Set from the second finger until the next single touch. */
  isMultiTouch: boolean;
  isTapPossible: boolean;
  drag?: CanvasInteraction;
  longPress?: CanvasInteraction;
  longPressTimer?: ReturnType<typeof setTimeout>;
}

export interface CanvasGestures {
  gesture: PanGesture;
  setHandlers: (handlers: CanvasGestureHandlers) => void;
}

/**
 * Creates the canvas's gesture. A touch that ends before the pan starts is a tap or a long press: on web, a gesture for
 * each of those would measure the view again at every move. With `isViewFixed`, a drag scrolls the page.
 */
export function createCanvasGestures(controller: ViewportController, isViewFixed: boolean): CanvasGestures {
  // The worklets plugin copies the variables that a gesture callback captures, so what changes is kept in an object.
  const state: GestureState = {
    touchDown: { point: { x: 0, y: 0 }, radius: 0 },
    isMultiTouch: false,
    isTapPossible: false,
  };

  function cancelInteractions(): void {
    clearTimeout(state.longPressTimer);
    state.isTapPossible = false;
    state.drag?.cancel();
    state.longPress?.cancel();
    state.drag = state.longPress = undefined;
  }

  function startPress(viewPoint: Point, pointerType: PointerType): void {
    const viewport = controller.store.getState();
    const radiusPx = pointerType === PointerType.MOUSE ? MOUSE_RADIUS_PX : FINGER_RADIUS_PX;
    controller.setTouched(true);
    state.touchDown = { point: convertToCanvasPoint(viewport, viewPoint), radius: radiusPx / viewport.scale };
    state.isTapPossible = true;
    state.longPressTimer = setTimeout(() => {
      state.longPress = state.handlers?.startLongPress?.(state.touchDown);
    }, LONG_PRESS_MS);
  }

  function finishPress(): void {
    const { longPress } = state;
    state.longPress = undefined;
    cancelInteractions();
    // A slow tap still counts where a long press has no meaning.
    if (longPress) longPress.finish();
    else state.handlers?.onTap(state.touchDown);
  }

  function applyPinch(): void {
    const { appliedPinch, pendingPinch } = state;
    if (!pendingPinch) return;
    state.appliedPinch = pendingPinch;
    state.pendingPinch = undefined;
    if (appliedPinch) controller.adjustViewport((viewport) => pinchViewport(viewport, appliedPinch, pendingPinch));
  }

  const gesture = Gesture.Pan()
    .enabled(!isViewFixed)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PX)
    .averageTouches(true)
    .onTouchesDown(({ allTouches, pointerType }) => {
      cancelInteractions();
      applyPinch();
      state.appliedPinch = measurePinch(allTouches);
      state.isMultiTouch = allTouches.length > 1;
      // On web, Enter and Space on a focused part arrive as touches too, and the part handles those itself.
      if (!state.isMultiTouch && pointerType !== PointerType.KEY) startPress(allTouches[0], pointerType);
    })
    // A pinch gesture ignores the spread before it activates, so the canvas would slip under the fingers.
    .onTouchesMove(({ allTouches }) => {
      if (!state.isMultiTouch) return;
      // Each finger reports its own move.
      if (!state.pendingPinch) requestAnimationFrame(applyPinch);
      state.pendingPinch = measurePinch(allTouches);
    })
    .onTouchesUp(() => {
      applyPinch();
      state.appliedPinch = undefined;
      if (state.isTapPossible) finishPress();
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
      cancelInteractions();
      controller.setTouched(false);
    });

  return {
    gesture,
    setHandlers: (handlers) => {
      state.handlers = handlers;
    },
  };
}
