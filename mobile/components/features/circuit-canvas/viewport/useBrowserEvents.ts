import { zoomViewport } from '@blinkbench/engine/layout';
import { getDomElement } from '@blinkbench/mobile/src/lib/browser';
import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import type { ViewportController } from './viewport-controller';

const ZOOM_PER_WHEEL_PX = 0.002;
/** Browsers report a trackpad pinch as a wheel event with `ctrlKey` and much smaller deltas. */
const ZOOM_PER_PINCH_PX = 0.01;
const MAX_ZOOM_EXPONENT = 0.4;

/** Adds what gestures lack in a browser: wheel zoom, and suppression of the events that follow a touch. */
export function useBrowserEvents(
  viewRef: RefObject<View | null>,
  controller: ViewportController,
  isEnabled: boolean,
): void {
  useEffect(() => {
    const element = getDomElement(viewRef.current);
    if (!element || !isEnabled) return;
    const abortController = new AbortController();
    const options = { passive: false, signal: abortController.signal };

    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const exponent = -event.deltaY * (event.ctrlKey ? ZOOM_PER_PINCH_PX : ZOOM_PER_WHEEL_PX);
      const factor = Math.exp(Math.sign(exponent) * Math.min(Math.abs(exponent), MAX_ZOOM_EXPONENT));
      const focalPoint = { x: event.clientX - left, y: event.clientY - top };
      controller.adjustViewport((viewport) => zoomViewport(viewport, focalPoint, factor));
    };
    const preventDefault = (event: Event): void => {
      if (event.cancelable) event.preventDefault();
    };

    element.addEventListener('wheel', handleWheel, options);
    // The click that follows a tap would land on the panel that the tap has just opened.
    element.addEventListener('touchend', preventDefault, options);
    // The gestures listen on the element itself, and React and the responder system would visit each ancestor.
    for (const type of ['pointermove', 'touchmove'])
      element.addEventListener(type, (event) => event.stopPropagation(), { ...options, passive: true });
    element.addEventListener('contextmenu', preventDefault, options);
    return () => abortController.abort();
  }, [viewRef, controller, isEnabled]);
}
