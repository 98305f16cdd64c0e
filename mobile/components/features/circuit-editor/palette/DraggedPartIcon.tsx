import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { PreviewStore } from '../preview.store';

const ICON_SIZE = 80;

/** Follows the finger from a palette tile until the canvas takes over the drawing. */
export function DraggedPartIcon({ previewStore }: { previewStore: PreviewStore }): ReactElement | null {
  const drag = useStore(previewStore, (state) => state.paletteDrag);
  if (!drag) return null;
  const transform = [{ translateX: drag.point.x - ICON_SIZE / 2 }, { translateY: drag.point.y - ICON_SIZE / 2 }];
  return (
    <View className="pointer-events-none absolute left-0 top-0 opacity-80" style={{ transform }}>
      <PartIcon type={drag.type} width={ICON_SIZE} height={ICON_SIZE} />
    </View>
  );
}
