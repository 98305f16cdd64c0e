import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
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

/** The dragged block, and the line that shows where it would go. */
export function DragOverlay({ drag, size }: { drag: BlockDrag; size: BlockSize }): ReactElement | null {
  const block = useStore(drag.overlay, (state) => state.block);
  const hasIndicator = useStore(drag.overlay, (state) => state.hasIndicator);
  if (!block) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View
        style={[STYLES.preview, { transform: [...drag.previewPosition.getTranslateTransform(), { rotate: '-2deg' }] }]}
      >
        <BlockPreview block={block} size={size} background="canvas" />
      </Animated.View>
      {hasIndicator && (
        <Animated.View
          style={[
            STYLES.indicator,
            size === 'tray' && STYLES.trayIndicator,
            { transform: drag.indicatorPosition.getTranslateTransform() },
          ]}
        >
          <View className="-ml-2 -mt-2 h-4 flex-row items-center">
            <View className="h-4 w-4 rounded-full border-4 border-accent bg-white" />
            <View className="-ml-px h-1.5 flex-1 rounded-r-full border-y border-r border-white bg-accent" />
          </View>
        </Animated.View>
      )}
    </View>
  );
}
