// On web, each of Gesture Handler's detectors adds some twenty listeners, and forces a layout on every pointer event.
import { getDomElement } from '@blinkbench/mobile/src/lib/browser';
import { cloneElement, use, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, type PointerEvent as ViewPointerEvent } from 'react-native';

import { BlockViewContext, type BlockViewStore } from '../blocks/block-view.store';
import { ACTIVATION_DISTANCE, HOLD_DURATION_MS, type DragSourceProps } from './drag-source';

const STYLES = StyleSheet.create({ scrollable: { touchAction: 'pan-y' }, unscrollable: { touchAction: 'none' } });

class PointerTracker {
  private abortController?: AbortController;

  constructor(private readonly store: BlockViewStore) {}

  trackPointer(event: ViewPointerEvent, { block, competesWithScroll, onTap }: DragSourceProps): void {
    const { drag } = this.store.getState();
    const element = getDomElement(event.currentTarget);
    const { clientX: x, clientY: y, pointerId, pointerType, isPrimary, button } = event.nativeEvent;
    if (!drag || !element || !isPrimary || button !== 0 || drag.isActive()) return;
    this.stopTracking();
    const { signal } = (this.abortController = new AbortController());
    let isDragging = false;

    const startDrag = (): void => {
      clearTimeout(holdTimer);
      isDragging = true;
      const { left, top } = element.getBoundingClientRect();
      element.setPointerCapture(pointerId);
      drag.startDrag(this.store, block, { x, y }, { x: x - left, y: y - top });
    };
    const holdTimer = setTimeout(startDrag, HOLD_DURATION_MS);

    signal.addEventListener('abort', () => {
      clearTimeout(holdTimer);
      if (isDragging) drag.cancelDrag();
    });
    const handleMove = (move: PointerEvent): void => {
      if (move.pointerId !== pointerId) return;
      const { clientX, clientY } = move;
      if (!isDragging) {
        if (Math.hypot(clientX - x, clientY - y) < ACTIVATION_DISTANCE) return;
        const isVertical = Math.abs(clientY - y) > Math.abs(clientX - x);
        if (competesWithScroll && isVertical && pointerType !== 'mouse') return this.stopTracking();
        startDrag();
      }
      move.stopPropagation();
      drag.movePointer({ x: clientX, y: clientY });
    };
    const handleEnd = (end: PointerEvent): void => {
      if (end.pointerId !== pointerId) return;
      if (isDragging && end.type === 'pointerup') drag.finishDrag(onTap);
      this.stopTracking();
    };
    window.addEventListener('pointermove', handleMove, { signal, capture: true });
    window.addEventListener('pointerup', handleEnd, { signal });
    window.addEventListener('pointercancel', handleEnd, { signal });
  }

  stopTracking(): void {
    this.abortController?.abort();
  }
}

export function DragSource(props: DragSourceProps): ReactElement {
  const { children, competesWithScroll } = props;
  const store = use(BlockViewContext);
  const [tracker] = useState(() => new PointerTracker(store));
  useEffect(() => () => tracker.stopTracking(), [tracker]);
  return cloneElement(children, {
    style: [children.props.style, competesWithScroll ? STYLES.scrollable : STYLES.unscrollable],
    onPointerDown: (event) => tracker.trackPointer(event, props),
  });
}
