import type { ControllerLayout } from '@blinkbench/contracts/records';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { createContext, use } from 'react';

import { updateControlPreferences, useControlPreferences } from '../preferences';
import { PRESET_IDS, PRESETS, type Bindings } from './controls';

export interface Layout extends Bindings, Pick<ControllerLayout, 'id' | 'name' | 'deviceName'> {
  isPreset?: boolean;
}

/** A simulated rover has a selection of its own, which starts as the preset that stops it. */
export const IsRoverPadContext = createContext(false);

/** Returns the presets and the user's saved layouts, and the selected one of them. */
export function useLayouts(): { layouts: Layout[]; selectedLayout: Layout; selectLayout: (id: string) => void } {
  const { t } = useTranslation('control');
  const isRover = use(IsRoverPadContext);
  const preferences = useControlPreferences();
  const layoutId = isRover ? (preferences.roverLayoutId ?? 'car') : preferences.layoutId;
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
  return {
    layouts,
    selectedLayout: layouts.find(({ id }) => id === layoutId) ?? layouts[0],
    selectLayout: (id) => updateControlPreferences(isRover ? { roverLayoutId: id } : { layoutId: id }),
  };
}
