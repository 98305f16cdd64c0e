import type { Block } from '@blinkbench/engine/blocks';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { cloneElement, use, useEffect, useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { BlockViewContext, type BlockViewStore } from '../blocks/block-view.store';

const HOLD_DURATION_MS = 280;
const ACTIVATION_DISTANCE = 10;

/** Android's ScrollView cancels every pending gesture after 8 dp of vertical movement, so this one activates sooner. */
const SCROLL_PREEMPTION_DISTANCE = 6;

interface DragSourceProps {
  block: Block;
  /** When true, a vertical swipe scrolls, and a finger starts a drag by holding or by pulling sideways. */
  competesWithScroll: boolean;
  /** Called for a press that lasted long enough to lift the block, which cancels the press of `children`. */
  onTap: () => void;
  /** The view that draws the block. */
  children: ReactElement<ViewProps>;
}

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
  // A mouse does not scroll by dragging.
  const [isMouse, setIsMouse] = useState(false);
  const yieldsToScroll = competesWithScroll && !isMouse;
  const gesture = gestureFactory.createGesture({ block, competesWithScroll: yieldsToScroll, onTap: handleTap });
  useEffect(() => () => gestureFactory.cancelDrag(), [gestureFactory]);
  // The detector applies `touchAction` only when it mounts, so a class overrides it.
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {cloneElement(children, {
        onPointerDown: ({ nativeEvent }) => setIsMouse(nativeEvent.pointerType === 'mouse'),
        className: mergeClasses(children.props.className, !competesWithScroll && 'web:!touch-none'),
      })}
    </GestureDetector>
  );
}
