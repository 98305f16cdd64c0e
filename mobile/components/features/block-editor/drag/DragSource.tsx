import type { Block } from '@blinkbench/engine/blocks';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, PointerType, type ComposedGesture } from 'react-native-gesture-handler';

import { BlockViewContext, type BlockViewStore } from '../blocks/block-view.store';

const HOLD_DURATION_MS = 280;
const ACTIVATION_DISTANCE = 10;

interface DragSourceProps {
  block: Block;
  /** When true, a vertical swipe scrolls, and a finger starts a drag by holding or by pulling sideways. */
  competesWithScroll: boolean;
  /** Called for a press that lasted long enough to lift the block, which cancels the press of `children`. */
  onTap: () => void;
  children: ReactNode;
}

class DragGestureFactory {
  private isDragging = false;
  private downPoint = { x: 0, y: 0 };
  private grabOffset = { x: 0, y: 0 };

  constructor(private readonly store: BlockViewStore) {}

  createGesture({ block, competesWithScroll, onTap }: Omit<DragSourceProps, 'children'>): ComposedGesture {
    const { store } = this;
    const hold = Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS);
    const range: [number, number] = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];
    // On web a mouse drags in any direction, and the browser cancels a touch that scrolls.
    const pull =
      competesWithScroll && Platform.OS !== 'web'
        ? Gesture.Pan().activeOffsetX(range).failOffsetY(range)
        : Gesture.Pan().minDistance(ACTIVATION_DISTANCE);

    const gestures = [hold, pull].map((gesture) =>
      gesture
        .runOnJS(true)
        .maxPointers(1)
        .onBegin(({ x, y, absoluteX, absoluteY }) => {
          this.downPoint = { x: absoluteX, y: absoluteY };
          this.grabOffset = { x, y };
        })
        .onStart(({ absoluteX, absoluteY, pointerType }) => {
          const isVertical = Math.abs(absoluteY - this.downPoint.y) > Math.abs(absoluteX - this.downPoint.x);
          const isScroll = gesture === pull && competesWithScroll && isVertical && pointerType !== PointerType.MOUSE;
          const { drag } = store.getState();
          if (isScroll || !drag || drag.isActive()) return;
          this.isDragging = true;
          drag.startDrag(store, block, this.downPoint, this.grabOffset);
          drag.movePointer({ x: absoluteX, y: absoluteY });
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          if (this.isDragging) store.getState().drag?.movePointer({ x: absoluteX, y: absoluteY });
        })
        .onEnd((_, isReleased) => {
          if (this.isDragging && isReleased) store.getState().drag?.finishDrag(onTap);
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

export function DragSource({ children, ...options }: DragSourceProps): ReactElement {
  const store = use(BlockViewContext);
  const [gestureFactory] = useState(() => new DragGestureFactory(store));
  useEffect(() => () => gestureFactory.cancelDrag(), [gestureFactory]);
  return (
    <GestureDetector gesture={gestureFactory.createGesture(options)} touchAction="pan-y">
      <View collapsable={false} className="shrink">
        <View className={options.competesWithScroll ? 'web:touch-pan-y' : 'web:touch-none'}>{children}</View>
      </View>
    </GestureDetector>
  );
}
