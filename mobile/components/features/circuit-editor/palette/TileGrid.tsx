import type { PartType } from '@blinkbench/engine/circuit';
import { suppressDragDefaults } from '@blinkbench/mobile/src/lib/drag-defaults';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PaletteTile } from './PaletteTile';
import { createTileGestures, type TileDragState } from './tile-gestures';
import type { PartPlacer } from './usePartPlacer';

const SHORT_WINDOW_HEIGHT = 720;
const SIX_COLUMN_WINDOW_WIDTH = 560;
const MAX_FOUR_COLUMN_FONT_SCALE = 1.05;

/** Large text takes three columns on a phone, and smaller pictures make space for the extra row. */
function useTileLayout(): { height: number; className: string } {
  const window = useWindowDimensions();
  const isTextLarge = useFontScale() > MAX_FOUR_COLUMN_FONT_SCALE;
  const height = window.height < SHORT_WINDOW_HEIGHT ? 44 : 58;
  if (window.width >= SIX_COLUMN_WINDOW_WIDTH) return { height, className: 'w-[16.6%] min-w-20' };
  return isTextLarge ? { height: height - 8, className: 'w-1/3' } : { height, className: 'w-1/4' };
}

interface TileGridProps {
  types: readonly PartType[];
  placer: PartPlacer;
  /** In a list that scrolls, a finger drags a tile only after holding it. */
  isScrollable?: boolean;
}

export function TileGrid({ types, placer, isScrollable = false }: TileGridProps): ReactElement {
  const tileLayout = useTileLayout();
  const [isMouse, setIsMouse] = useState(false);
  const [dragState] = useState<TileDragState>({});
  const gestures = createTileGestures(placer, dragState, isScrollable && !isMouse);
  return (
    <GestureDetector gesture={gestures.dragGesture} touchAction={isScrollable ? 'pan-y' : 'none'}>
      <View
        ref={(view) => suppressDragDefaults(view, isScrollable ? gestures.isDragging : undefined)}
        collapsable={false}
        className="-mx-1 flex-row flex-wrap gap-y-1.5"
        onPointerEnter={({ nativeEvent }) => setIsMouse(nativeEvent.pointerType === 'mouse')}
      >
        {types.map((type) => (
          <PaletteTile key={type} type={type} {...tileLayout} gestures={gestures} />
        ))}
      </View>
    </GestureDetector>
  );
}
