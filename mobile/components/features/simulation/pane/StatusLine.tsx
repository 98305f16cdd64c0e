import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { SimulationController } from '../run/simulation-controller';

/** The line shares a 360 px title bar with four buttons. */
const MAX_STATUS_FONT_SCALE = 1.1;

const TONE_CLASSES = {
  accent: { dot: 'bg-accent', label: 'text-accent-ink' },
  warning: { dot: 'bg-warning', label: 'text-warning-ink' },
  danger: { dot: 'bg-danger', label: 'text-danger-ink' },
};

interface StatusLineProps extends PropsWithChildren {
  tone: keyof typeof TONE_CLASSES;
  label: string;
}

export function StatusLine({ tone, label, children }: StatusLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={mergeClasses('h-2 w-2 rounded-full', TONE_CLASSES[tone].dot)} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
        className={mergeClasses('shrink font-bold', TONE_CLASSES[tone].label)}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

function ClockText({ controller }: { controller: SimulationController }): string {
  const { formatSeconds } = useFormatters();
  return formatSeconds(useStore(controller.store, (state) => state.clockMs));
}

/** The status and virtual time of an active run. */
export function ClockStatus({ controller }: { controller: SimulationController }): ReactElement {
  const { t } = useTranslation('run');
  const isPaused = useStore(controller.store, (state) => state.status === 'paused');
  const runningKey = useStore(controller.store, (state) => (state.isSlowMotion ? 'slowMotion' : 'running'));
  return (
    <StatusLine tone={isPaused ? 'warning' : 'accent'} label={t(isPaused ? 'paused' : runningKey)}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE} className="shrink-0">
        <ClockText controller={controller} />
      </Text>
    </StatusLine>
  );
}
