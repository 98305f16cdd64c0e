import type { Block } from '@blinkbench/engine/blocks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { BlockSize } from '../blocks/block-appearance';
import { BlockPreview } from '../blocks/BlockPreview';
import type { BlockDrag } from './block-drag';

// With a compositor layer each, moving them repaints nothing.
const STYLES = StyleSheet.create({
  preview: { position: 'absolute', maxWidth: '90%', opacity: 0.88, willChange: 'transform' },
  indicator: { position: 'absolute', width: '80%', willChange: 'transform' },
  trayIndicator: { width: '45%' },
});

interface DragOverlayProps {
  drag: BlockDrag;
  size: BlockSize;
}

function ActiveOverlay({ drag, size, block }: DragOverlayProps & { block: Block }): ReactElement {
  const { previewPosition, indicatorPosition } = drag;
  const previewStyle = useAnimatedStyle(() => {
    const { x, y } = previewPosition.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '-2deg' }] };
  });
  const indicatorStyle = useAnimatedStyle(() => {
    const position = indicatorPosition.get();
    const { x, y } = position ?? { x: 0, y: 0 };
    return { opacity: position ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View style={[STYLES.preview, previewStyle]}>
        <BlockPreview block={block} size={size} background="canvas" />
      </Animated.View>
      <Animated.View style={[STYLES.indicator, size === 'tray' && STYLES.trayIndicator, indicatorStyle]}>
        <View className="-ml-2 -mt-2 h-4 flex-row items-center">
          <View className="h-4 w-4 rounded-full border-4 border-accent bg-white" />
          <View className="-ml-px h-1.5 flex-1 rounded-r-full border-y border-r border-white bg-accent" />
        </View>
      </Animated.View>
    </View>
  );
}

/** The dragged block, and the line that shows where it would go. */
export function DragOverlay({ drag, size }: DragOverlayProps): ReactElement | null {
  const block = useStore(drag.draggedBlock);
  return block && <ActiveOverlay drag={drag} size={size} block={block} />;
}
