import { ToolbarButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cycleSpeed, usePlaybackSpeed } from './playback.store';
import type { LevelSession } from './useLevelSession';

const MIN_BOTTOM_PADDING = 6;

export function LevelToolbar({ session }: { session: LevelSession }): ReactElement {
  const { t } = useTranslation('games');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  const { history, playbackStore, status } = session;
  const { reset } = playbackStore.getState();
  const speed = usePlaybackSpeed();
  const isRunning = status === 'running';

  return (
    <View role="toolbar" className="flex-row border-t border-line bg-card px-2 pt-1.5" style={{ paddingBottom }}>
      <ToolbarButton
        icon="ion:arrow-undo"
        label={t('common:actions.undo')}
        disabled={!history.canUndo}
        onPress={history.undo}
      />
      <ToolbarButton icon="rotate-ccw" label={t('actions.reset')} disabled={status === 'idle'} onPress={reset} />
      <ToolbarButton
        variant="primary"
        icon={isRunning ? 'ion:pause' : 'ion:play'}
        label={t(isRunning ? 'actions.pause' : 'actions.run')}
        onPress={session.toggleRun}
      />
      <ToolbarButton icon="skip-forward" label={t('actions.step')} onPress={session.stepProgram} />
      <ToolbarButton value={t('actions.speedValue', { speed })} label={t('actions.speed')} onPress={cycleSpeed} />
    </View>
  );
}
