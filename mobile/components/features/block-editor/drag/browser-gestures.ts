import { getDomElement } from '@blinkbench/mobile/src/lib/browser';
import type { View } from 'react-native';

/**
 * On web, keeps the browser from scrolling, opening a menu or clicking inside `view` because of a drag, until the
 * returned function is called. The native gesture system does that by itself.
 */
export function suppressBrowserGestures(view: View | null, isDragging: () => boolean): () => void {
  const element = getDomElement(view);
  if (!element) return () => undefined;
  const controller = new AbortController();
  const options = { capture: true, passive: false, signal: controller.signal };
  let wasDragReleased = false;

  const preventDuringDrag = (event: Event): void => {
    if (!isDragging()) return;
    if (event.cancelable) event.preventDefault();
    // No control needs the event, and the responder system would visit each ancestor for it.
    event.stopPropagation();
  };
  element.addEventListener('touchmove', preventDuringDrag, options);
  element.addEventListener('contextmenu', preventDuringDrag, options);
  element.addEventListener('pointerup', () => (wasDragReleased = isDragging()), options);
  element.addEventListener(
    'click',
    (event) => {
      // A click from the keyboard has a `detail` of 0.
      if (wasDragReleased && event.detail > 0) event.stopPropagation();
    },
    options,
  );
  return () => controller.abort();
}
