// On web, Gesture Handler measures the view and reads its styles on every pointer event.
import type { Point } from '@blinkbench/engine/circuit';
import { zoomViewport } from '@blinkbench/engine/layout';
import { clampNumber } from '@blinkbench/engine/utilities';
import { getDomElement } from '@blinkbench/mobile/src/lib/browser';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CanvasGestures } from './canvas-gestures';
import type { GestureSurfaceProps } from './GestureSurface';

const ZOOM_PER_WHEEL_PX = 0.002;
/** Browsers report a trackpad pinch as a wheel event with `ctrlKey` and much smaller deltas. */
const ZOOM_PER_PINCH_PX = 0.01;
const MAX_ZOOM_EXPONENT = 0.4;

function getViewPoint({ clientX, clientY }: MouseEvent, origin: Point): Point {
  return { x: clientX - origin.x, y: clientY - origin.y };
}

function trackPointers(element: HTMLElement, gestures: CanvasGestures, signal: AbortSignal): void {
  const pointsById = new Map<number, Point>();
  let origin: Point;
  let isKnobPressed = false;

  const endGesture = (): void => {
    pointsById.clear();
    gestures.endGesture();
  };
  const handleDown = (event: PointerEvent): void => {
    // A push button takes its pointer at once, and a knob takes it when it moves.
    const role = getDomElement(event.target)?.getAttribute('role');
    if (event.button !== 0 || role === 'button') return;
    isKnobPressed = role === 'slider';
    if (event.isPrimary) pointsById.clear();
    origin = element.getBoundingClientRect();
    pointsById.set(event.pointerId, getViewPoint(event, origin));
    gestures.addPointer([...pointsById.values()], event.pointerType === 'mouse');
  };
  const handleMove = (event: PointerEvent): void => {
    if (!pointsById.has(event.pointerId)) return;
    if (isKnobPressed) return endGesture();
    // No ancestor needs the event, and React would visit each of them.
    event.stopPropagation();
    pointsById.set(event.pointerId, getViewPoint(event, origin));
    gestures.movePointers([...pointsById.values()]);
  };
  const handleEnd = (event: PointerEvent): void => {
    if (!pointsById.delete(event.pointerId)) return;
    if (event.type === 'pointerup') gestures.releasePointer();
    if (event.type === 'pointercancel' || pointsById.size === 0) endGesture();
  };
  element.addEventListener('pointerdown', handleDown, { signal });
  window.addEventListener('pointermove', handleMove, { signal, capture: true });
  window.addEventListener('pointerup', handleEnd, { signal });
  window.addEventListener('pointercancel', handleEnd, { signal });
  signal.addEventListener('abort', endGesture);
}

function trackWheel(element: HTMLElement, { controller }: CanvasGestures, signal: AbortSignal): void {
  const handleWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const exponent = -event.deltaY * (event.ctrlKey ? ZOOM_PER_PINCH_PX : ZOOM_PER_WHEEL_PX);
    const factor = Math.exp(clampNumber(exponent, -MAX_ZOOM_EXPONENT, MAX_ZOOM_EXPONENT));
    const focalPoint = getViewPoint(event, element.getBoundingClientRect());
    controller.adjustViewport((viewport) => zoomViewport(viewport, focalPoint, factor));
  };
  element.addEventListener('wheel', handleWheel, { signal, passive: false });
}

function suppressTouchEvents(element: HTMLElement, signal: AbortSignal): void {
  const preventDefault = (event: Event): void => {
    if (event.cancelable) event.preventDefault();
  };
  // The click that follows a tap would land on the panel that the tap has just opened.
  element.addEventListener('touchend', preventDefault, { signal });
  element.addEventListener('contextmenu', preventDefault, { signal });
  // Chromium would start an invisible fling after a quick drag, and spend the next tap on stopping it.
  element.addEventListener('touchmove', preventDefault, { signal, passive: false });
  // The responder system would visit each ancestor for every move.
  element.addEventListener('touchmove', (event) => event.stopPropagation(), { signal, passive: true });
}

export function GestureSurface({ gestures, isEnabled, children }: GestureSurfaceProps): ReactElement {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const element: unknown = viewRef.current;
    if (!isEnabled || !(element instanceof HTMLElement)) return;
    const abortController = new AbortController();
    trackPointers(element, gestures, abortController.signal);
    trackWheel(element, gestures, abortController.signal);
    suppressTouchEvents(element, abortController.signal);
    return () => abortController.abort();
  }, [gestures, isEnabled]);

  return (
    <View ref={viewRef} className={`absolute inset-0 select-none ${isEnabled ? 'touch-none' : ''}`}>
      {children}
    </View>
  );
}
