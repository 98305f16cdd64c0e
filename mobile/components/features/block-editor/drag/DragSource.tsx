import { use, useEffect, useState, type ReactElement } from 'react';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { BlockViewContext, type BlockViewStore } from '../blocks/block-view.store';
import { ACTIVATION_DISTANCE, HOLD_DURATION_MS, type DragSourceProps } from './drag-source';

/** Android's ScrollView cancels every pending gesture after 8 dp of vertical movement, so this one activates sooner. */
const SCROLL_PREEMPTION_DISTANCE = 6;

class DragGestureFactory {
  private isDragging = false;
  private downPoint = { x: 0, y: 0 };
  private grabOffset = { x: 0, y: 0 };

  constructor(private readonly store: BlockViewStore) {}

  createGesture({ block, competesWithScroll, onTap }: Omit<DragSourceProps, 'children'>): ComposedGesture {
    const { drag } = this.store.getState();
    const hold = Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS);
    const range: [number, number] = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];
    const pull = competesWithScroll
      ? Gesture.Pan().activeOffsetX(range).failOffsetY(range)
      : Gesture.Pan().activeOffsetX(range).activeOffsetY([-SCROLL_PREEMPTION_DISTANCE, SCROLL_PREEMPTION_DISTANCE]);

    const gestures = [hold, pull].map((gesture) =>
      gesture
        .runOnJS(true)
        .maxPointers(1)
        .onBegin(({ x, y, absoluteX, absoluteY }) => {
          this.downPoint = { x: absoluteX, y: absoluteY };
          this.grabOffset = { x, y };
        })
        .onStart(({ absoluteX, absoluteY }) => {
          if (!drag || drag.isActive()) return;
          this.isDragging = true;
          drag.startDrag(this.store, block, this.downPoint, this.grabOffset);
          drag.movePointer({ x: absoluteX, y: absoluteY });
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          if (this.isDragging) drag?.movePointer({ x: absoluteX, y: absoluteY });
        })
        .onEnd((_, isReleased) => {
          if (this.isDragging && isReleased) drag?.finishDrag(onTap);
          this.cancelDrag();
        }),
    );
    return Gesture.Race(...gestures);
  }

  cancelDrag(): void {
    if (this.isDragging) this.store.getState().drag?.cancelDrag();
    this.isDragging = false;
  }
}

export function DragSource({ block, competesWithScroll, onTap, children }: DragSourceProps): ReactElement {
  const store = use(BlockViewContext);
  const [gestureFactory] = useState(() => new DragGestureFactory(store));
  const handleTap = useLatestCallback(onTap);
  const gesture = gestureFactory.createGesture({ block, competesWithScroll, onTap: handleTap });
  useEffect(() => () => gestureFactory.cancelDrag(), [gestureFactory]);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
