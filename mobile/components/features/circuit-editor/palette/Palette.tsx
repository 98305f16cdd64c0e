import { PART_TYPES, type PartType } from '@blinkbench/engine/circuit';
import { FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { PartCatalog } from './PartCatalog';
import { TileGrid } from './TileGrid';
import type { PartPlacer } from './usePartPlacer';

/** This many tiles fit on a small phone, and need no categories or search. */
const MAX_GRID_PART_COUNT = 12;

export interface PaletteProps {
  allowedParts?: readonly PartType[];
  placer: PartPlacer;
  onClose: () => void;
}

export function Palette({ allowedParts = PART_TYPES, placer, onClose }: PaletteProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const types = PART_TYPES.filter((type) => allowedParts.includes(type));
  const isCatalog = types.length > MAX_GRID_PART_COUNT;
  const hintKey = isCatalog ? 'palette.holdHint' : types.length > 0 ? 'palette.hint' : 'palette.noParts';
  return (
    <Panel title={t('palette.title')} subtitle={t(hintKey)} onClose={onClose}>
      {isCatalog ? (
        <PartCatalog types={types} placer={placer} />
      ) : (
        <FocusGroup role="group" aria-label={t('palette.title')} hintClassName="-top-[52px] right-14">
          <TileGrid types={types} placer={placer} />
        </FocusGroup>
      )}
    </Panel>
  );
}
