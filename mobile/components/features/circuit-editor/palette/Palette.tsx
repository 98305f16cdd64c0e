import { PART_TYPES, type PartType } from '@blinkbench/engine/circuit';
import { FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { memo, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PaletteTile } from './PaletteTile';
import { createTileGestures } from './tile-gestures';
import type { PartPlacer } from './usePartPlacer';

const SHORT_WINDOW_HEIGHT = 720;
const SIX_COLUMN_WINDOW_WIDTH = 560;

export interface PaletteProps {
  allowedParts?: readonly PartType[];
  placer: PartPlacer;
  onClose: () => void;
}

/** Every allowed part at once, with no scrolling. */
export const Palette = memo(function Palette({
  allowedParts = PART_TYPES,
  placer,
  onClose,
}: PaletteProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const window = useWindowDimensions();
  const gestures = useMemo(() => createTileGestures(placer), [placer]);
  const types = PART_TYPES.filter((type) => allowedParts.includes(type));
  return (
    <Panel
      title={t('palette.title')}
      subtitle={t(types.length > 0 ? 'palette.hint' : 'palette.noParts')}
      onClose={onClose}
    >
      <FocusGroup role="group" aria-label={t('palette.title')} hintClassName="-top-[52px] right-14">
        <GestureDetector gesture={gestures.dragGesture}>
          <View collapsable={false} className="-mx-1 flex-row flex-wrap gap-y-1.5">
            {types.map((type) => (
              <PaletteTile
                key={type}
                type={type}
                height={window.height < SHORT_WINDOW_HEIGHT ? 44 : 58}
                className={window.width < SIX_COLUMN_WINDOW_WIDTH ? 'w-1/4' : 'w-[16.6%] min-w-20'}
                gestures={gestures}
              />
            ))}
          </View>
        </GestureDetector>
      </FocusGroup>
    </Panel>
  );
});
