import type { ControllerLayout } from '@blinkbench/contracts/records';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { useTranslation } from '@blinkbench/mobile/src/i18n';

import { useControlPreferences } from '../preferences';
import { PRESET_IDS, PRESETS, type Bindings } from './controls';

export interface Layout extends Bindings, Pick<ControllerLayout, 'id' | 'name' | 'deviceName'> {
  isPreset?: boolean;
}

/** Returns the presets and the user's saved layouts, and the selected one of them. */
export function useLayouts(): { layouts: Layout[]; selectedLayout: Layout } {
  const { t } = useTranslation('control');
  const { layoutId } = useControlPreferences();
  const layouts: Layout[] = [
    ...PRESET_IDS.map((id) => ({
      ...PRESETS[id],
      id,
      name: t(`presets.${id}.name`),
      deviceName: null,
      isPreset: true,
    })),
    ...useRecords('layouts'),
  ];
  return { layouts, selectedLayout: layouts.find(({ id }) => id === layoutId) ?? layouts[0] };
}
