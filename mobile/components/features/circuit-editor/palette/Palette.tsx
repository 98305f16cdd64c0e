import { PART_TYPES, type PartType } from '@blinkbench/engine/circuit';
import { Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PaletteTile } from './PaletteTile';
import type { PartPlacer } from './usePartPlacer';

const SHORT_WINDOW_HEIGHT = 720;
const SIX_COLUMN_WINDOW_WIDTH = 560;

interface PaletteProps {
  allowedParts?: readonly PartType[];
  placer: PartPlacer;
  onClose: () => void;
}

/** Every allowed part at once, with no scrolling. */
export function Palette({ allowedParts = PART_TYPES, placer, onClose }: PaletteProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const window = useWindowDimensions();
  const types = PART_TYPES.filter((type) => allowedParts.includes(type));
  return (
    <Panel
      title={t('palette.title')}
      subtitle={t(types.length > 0 ? 'palette.hint' : 'palette.noParts')}
      onClose={onClose}
    >
      <View role="group" aria-label={t('palette.title')} className="-mx-1 flex-row flex-wrap gap-y-1.5">
        {types.map((type) => (
          <View key={type} className={window.width < SIX_COLUMN_WINDOW_WIDTH ? 'w-1/4' : 'w-[16.6%] min-w-20'}>
            <PaletteTile type={type} height={window.height < SHORT_WINDOW_HEIGHT ? 44 : 58} placer={placer} />
          </View>
        ))}
      </View>
    </Panel>
  );
}
