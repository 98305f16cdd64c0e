import type { Point } from '@blinkbench/engine/circuit';
import { zoomViewport } from '@blinkbench/engine/layout';
import { clampNumber } from '@blinkbench/engine/utilities';
import { getDomElement } from '@blinkbench/mobile/src/lib/browser';

import type { CanvasGestures } from './canvas-gestures';

const ZOOM_PER_WHEEL_PX = 0.002;
/** Browsers report a trackpad pinch as a wheel event with `ctrlKey` and much smaller deltas. */
const ZOOM_PER_PINCH_PX = 0.01;
const MAX_ZOOM_EXPONENT = 0.4;

function preventDefault(event: Event): void {
  if (event.cancelable) event.preventDefault();
}

function stopPropagation(event: Event): void {
  event.stopPropagation();
}

/**
 * A ref callback that keeps the pointers of the controls in `view` from the canvas. A control's gesture activates before
 * the canvas's begins, and only on phones does Gesture Handler still cancel the latter.
 */
export function isolatePointers(view: unknown): void {
  getDomElement(view)?.addEventListener('pointerdown', stopPropagation);
  getDomElement(view)?.addEventListener('pointerup', stopPropagation);
}

/** In a browser, reports the wheel, hovering and Shift, and prevents a touch's defaults, until the result is called. */
export function attachBrowserInput(view: unknown, gestures: CanvasGestures): (() => void) | undefined {
  const element = getDomElement(view);
  if (!element) return undefined;
  const abortController = new AbortController();
  const options = { passive: false, signal: abortController.signal };

  const getViewPoint = ({ clientX, clientY }: MouseEvent): Point => {
    const { x, y } = element.getBoundingClientRect();
    return { x: clientX - x, y: clientY - y };
  };
  const handlePointerMove = (event: PointerEvent): void => {
    if (event.buttons === 0) gestures.hoverPointer(getViewPoint(event));
  };
  const handlePointerDown = ({ shiftKey }: PointerEvent): void => {
    gestures.isShiftHeld = shiftKey;
    gestures.hoverPointer(null);
  };
  const handleWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const exponent = -event.deltaY * (event.ctrlKey ? ZOOM_PER_PINCH_PX : ZOOM_PER_WHEEL_PX);
    const factor = Math.exp(clampNumber(exponent, -MAX_ZOOM_EXPONENT, MAX_ZOOM_EXPONENT));
    gestures.controller.adjustViewport((viewport) => zoomViewport(viewport, getViewPoint(event), factor));
  };
  element.addEventListener('wheel', handleWheel, options);
  element.addEventListener('pointermove', handlePointerMove, options);
  element.addEventListener('pointerdown', handlePointerDown, options);
  element.addEventListener('pointerleave', () => gestures.hoverPointer(null), options);
  // The click that follows a tap would land on the panel that the tap has just opened.
  element.addEventListener('touchend', preventDefault, options);
  element.addEventListener('contextmenu', preventDefault, options);
  // Chromium would start an invisible fling after a quick drag, which consumes the next tap.
  element.addEventListener('touchmove', preventDefault, options);
  return () => abortController.abort();
}
