import { getDomElement } from './browser';

/** Cancelling a shorter move could cancel the click of an unsteady tap. */
const MAX_TAP_DISTANCE_PX = 10;

let startPoint = { x: 0, y: 0 };

function recordStartPoint({ touches }: TouchEvent): void {
  startPoint = { x: touches[0].clientX, y: touches[0].clientY };
}

function cancelDragMove(event: TouchEvent): void {
  const { clientX, clientY } = event.touches[0];
  const distancePx = Math.hypot(clientX - startPoint.x, clientY - startPoint.y);
  if (event.cancelable && distancePx > MAX_TAP_DISTANCE_PX) event.preventDefault();
}

/**
 * A ref callback for a `view` that handles its own drags. Chromium starts a fling after a quick drag even under
 * `touch-action: none`, and the next tap anywhere only stops that fling, with no click. In a view that scrolls,
 * `isDragging` tells a drag from a scroll.
 */
export function preventTouchFling(view: unknown, isDragging = (): boolean => true): void {
  const element = getDomElement(view);
  element?.addEventListener('touchstart', recordStartPoint, { passive: true });
  element?.addEventListener('touchmove', (event) => isDragging() && cancelDragMove(event), { passive: false });
}
