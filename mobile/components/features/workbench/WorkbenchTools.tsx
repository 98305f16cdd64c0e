import { DebugToolsButton } from '@blinkbench/mobile/components/features/debugger';
import { IconButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { updateSettings, useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';

export function MuteButton(): ReactElement {
  const { t } = useTranslation('workbench');
  const isMuted = useSettingsStore((settings) => settings.isMuted);
  return (
    <IconButton
      variant="ghost"
      icon={isMuted ? 'volume-x' : 'volume-2'}
      label={t(isMuted ? 'actions.unmute' : 'actions.mute')}
      onPress={() => updateSettings({ isMuted: !isMuted })}
    />
  );
}

interface WorkbenchToolsProps {
  workbench: WorkbenchState;
  /** Where the switch between circuit and scene is. A title bar that has it also has the debug tools. */
  sceneSwitchPlacement?: 'titleBar' | 'tools';
  onFitView: () => void;
}

/** Undo and redo while editing; debug tools, mute and fit during a run. The wide layout has fit on its canvas. */
export function WorkbenchTools({ workbench, sceneSwitchPlacement, onFitView }: WorkbenchToolsProps): ReactElement {
  const { t } = useTranslation('workbench');
  const { history, isWide, isSceneInFront } = workbench;
  const canUndo = useStore(history, (state) => state.canUndo);
  const canRedo = useStore(history, (state) => state.canRedo);
  const isStopped = workbench.status === 'stopped';
  return (
    <>
      {sceneSwitchPlacement === 'tools' && (
        <IconButton
          variant="primary"
          icon={isSceneInFront ? 'cpu' : 'image'}
          label={t(isSceneInFront ? 'scenes:actions.showCircuit' : 'scenes:actions.showScene')}
          onPress={() => workbench.setSceneInFront(!isSceneInFront)}
        />
      )}
      {(isStopped || isWide) && (
        <>
          <IconButton
            variant="ghost"
            icon="corner-up-left"
            label={t('common:actions.undo')}
            disabled={!canUndo}
            onPress={workbench.undo}
          />
          <IconButton
            variant="ghost"
            icon="corner-up-right"
            label={t('common:actions.redo')}
            disabled={!canRedo}
            onPress={workbench.redo}
          />
        </>
      )}
      {!isStopped && sceneSwitchPlacement !== 'titleBar' && (
        <DebugToolsButton controller={workbench.controller} instruments={workbench.instruments} />
      )}
      {(!isStopped || isWide) && <MuteButton />}
      {!isStopped && !isWide && !isSceneInFront && !workbench.isCodeInFront && (
        <IconButton variant="ghost" icon="maximize" label={t('actions.fitView')} onPress={onFitView} />
      )}
    </>
  );
}
