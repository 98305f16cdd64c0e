import { getDomElement } from './browser';

/** Cancelling a shorter move could cancel the click of an unsteady tap. */
const MAX_TAP_DISTANCE_PX = 10;

/**
 * A ref callback for a `view` that handles its own drags. It prevents two things that a browser does after one: a click
 * on the element that the mouse dragged, and Chromium's fling, which starts even under `touch-action: none` and
 * consumes the next tap. In a view that scrolls, `isDragging` distinguishes a drag from a scroll.
 */
export function suppressDragDefaults(view: unknown, isDragging = (): boolean => true): (() => void) | undefined {
  const element = getDomElement(view);
  if (!element) return undefined;
  const abortController = new AbortController();
  const options = { capture: true, passive: false, signal: abortController.signal };
  let startPoint = { x: 0, y: 0 };
  let isMouse = false;
  const isDrag = ({ clientX, clientY }: Touch | MouseEvent): boolean =>
    Math.hypot(clientX - startPoint.x, clientY - startPoint.y) > MAX_TAP_DISTANCE_PX;

  function cancelFling(event: TouchEvent): void {
    if (event.cancelable && isDragging() && isDrag(event.touches[0])) event.preventDefault();
  }

  function cancelClick(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0.
    if (event.detail > 0 && isMouse && isDrag(event)) event.stopPropagation();
  }

  function recordStart({ clientX, clientY, pointerType }: PointerEvent): void {
    startPoint = { x: clientX, y: clientY };
    isMouse = pointerType === 'mouse';
  }

  element.addEventListener('pointerdown', recordStart, options);
  element.addEventListener('touchmove', cancelFling, options);
  element.addEventListener('click', cancelClick, options);
  return () => abortController.abort();
}
