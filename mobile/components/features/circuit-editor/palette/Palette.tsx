import { PART_TYPES, type PartType } from '@blinkbench/engine/circuit';
import { DRAWN_PART_TYPES, FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { preventTouchFling } from '@blinkbench/mobile/src/lib/touch-fling';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PaletteTile } from './PaletteTile';
import { createTileGestures } from './tile-gestures';
import type { PartPlacer } from './usePartPlacer';

const SHORT_WINDOW_HEIGHT = 720;
const SIX_COLUMN_WINDOW_WIDTH = 560;
const MAX_FOUR_COLUMN_FONT_SCALE = 1.05;

/** Large text takes three columns on a phone, and smaller pictures make room for the extra row. */
function useTileLayout(): { height: number; className: string } {
  const window = useWindowDimensions();
  const isTextLarge = useFontScale() > MAX_FOUR_COLUMN_FONT_SCALE;
  const height = window.height < SHORT_WINDOW_HEIGHT ? 44 : 58;
  if (window.width >= SIX_COLUMN_WINDOW_WIDTH) return { height, className: 'w-[16.6%] min-w-20' };
  return isTextLarge ? { height: height - 8, className: 'w-1/3' } : { height, className: 'w-1/4' };
}

export interface PaletteProps {
  allowedParts?: readonly PartType[];
  placer: PartPlacer;
  onClose: () => void;
}

/** Every allowed part at once, with no scrolling. */
export function Palette({ allowedParts = DRAWN_PART_TYPES, placer, onClose }: PaletteProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const tileLayout = useTileLayout();
  const gestures = createTileGestures(placer);
  const types = PART_TYPES.filter((type) => allowedParts.includes(type));
  return (
    <Panel
      title={t('palette.title')}
      subtitle={t(types.length > 0 ? 'palette.hint' : 'palette.noParts')}
      onClose={onClose}
    >
      <FocusGroup role="group" aria-label={t('palette.title')} hintClassName="-top-[52px] right-14">
        <GestureDetector gesture={gestures.dragGesture}>
          <View ref={preventTouchFling} collapsable={false} className="-mx-1 flex-row flex-wrap gap-y-1.5">
            {types.map((type) => (
              <PaletteTile key={type} type={type} {...tileLayout} gestures={gestures} />
            ))}
          </View>
        </GestureDetector>
      </FocusGroup>
    </Panel>
  );
}
