import { getSceneModel, type RoleBinding } from '@blinkbench/engine/scenes';
import { LiveAnnouncement, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { describeScene } from './scene-texts';
import type { StageStore } from './stage/stage-context';

const MAX_CHIP_COUNT = 3;
const MAX_CHIP_FONT_SCALE = 1.1;

function ReadoutChip({ label, value, isSensor }: { label: string; value: string; isSensor: boolean }): ReactElement {
  return (
    <View
      accessible
      className="h-8 max-w-44 shrink grow flex-row items-center justify-center gap-1 rounded-full border border-line bg-card px-1.5"
    >
      <View className={`h-2 w-2 rounded-full ${isSensor ? 'bg-accent' : 'bg-info'}`} />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE} className="shrink text-xs">
        {label}
      </Text>
      <Text numberOfLines={1} maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE} className="shrink-0 font-bold text-xs">
        {value}
      </Text>
    </View>
  );
}

interface ReadoutChipsProps {
  store: StageStore;
  binding: RoleBinding;
  maxCount: number;
}

/** A chip for each of the first values that the circuit senses or controls. */
export function ReadoutChips({ store, binding, maxCount }: ReadoutChipsProps): ReactElement[] {
  const { t } = useTranslation('scenes');
  const state = useStore(store, ({ readout }) => readout);
  const readouts = describeScene(state, t).readouts.filter(({ role }) => binding.has(role));
  return [...new Map(readouts.map((readout) => [readout.name, readout])).values()]
    .slice(0, Math.min(MAX_CHIP_COUNT, maxCount))
    .map(({ role, name, value }) => (
      <ReadoutChip
        key={name}
        label={t(`readouts.${name}`)}
        value={value}
        isSensor={role in getSceneModel(state.type).sensors}
      />
    ));
}

/** The scene in words, for screen readers. It fills its parent. */
export function SceneDescription({ store }: { store: StageStore }): ReactElement {
  const { t } = useTranslation('scenes');
  const { formatDescription, status } = describeScene(
    useStore(store, ({ described }) => described),
    t,
  );
  const isLive = useStore(store, (state) => state.isLive);
  return (
    <>
      <View accessible role="img" aria-label={`${formatDescription()} ${status}`.trim()} className="absolute inset-0" />
      <LiveAnnouncement message={isLive ? status : ''} />
    </>
  );
}
