import { ToolbarButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';
import type { ActionBarPlacement } from './useWorkbenchLayout';

const MIN_BOTTOM_PADDING = 8;

const BAR_CLASSES: Record<ActionBarPlacement, string> = {
  bottom: 'flex-row border-t border-line bg-card px-2 pt-2',
  compactHeader: 'w-[328px] flex-row',
  header: 'ml-2 flex-row gap-1.5',
};

interface ActionBarProps {
  workbench: WorkbenchState;
  placement: ActionBarPlacement;
  onSave: () => void;
  /** Replaces Save. */
  lastButton?: ReactElement;
}

/** The six main buttons. */
export function ActionBar({ workbench, placement, onSave, lastButton }: ActionBarProps): ReactElement {
  const { t } = useTranslation('workbench');
  const insets = useSafeAreaInsets();
  const { isCodeInFront, isCodeVisible, isTyped, status, setCodeVisible, setPaletteOpen } = workbench;
  const editor = isCodeInFront && !isTyped ? 'code' : 'circuit';
  const isPaletteOpen = useStore(workbench.editorStore, ({ openPalette }) => openPalette === editor);
  const isInline = placement === 'header';
  const isStopped = status === 'stopped';

  function togglePalette(): void {
    if (isCodeInFront && isTyped) setCodeVisible(false);
    setPaletteOpen(editor, !isPaletteOpen);
  }

  return (
    <View
      role="toolbar"
      className={BAR_CLASSES[placement]}
      style={placement === 'bottom' && { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <ToolbarButton
        isInline={isInline}
        icon="plus-circle"
        label={t(editor === 'code' ? 'actions.addBlock' : 'actions.parts')}
        isOn={isPaletteOpen}
        onPress={togglePalette}
      />
      <ToolbarButton
        isInline={isInline}
        icon="code"
        label={t('actions.code')}
        isOn={isCodeVisible}
        onPress={() => setCodeVisible(!isCodeVisible)}
      />
      <ToolbarButton
        isInline={isInline}
        icon="ion:play"
        label={t('actions.run')}
        variant="primary"
        disabled={status === 'running'}
        onPress={workbench.run}
      />
      <ToolbarButton isInline={isInline} icon="skip-forward" label={t('actions.step')} onPress={workbench.step} />
      <ToolbarButton
        isInline={isInline}
        icon={isStopped ? 'square' : 'ion:stop'}
        label={t('actions.stop')}
        variant={isStopped ? 'ghost' : 'dangerTint'}
        disabled={isStopped}
        onPress={workbench.stopAndRestoreView}
      />
      {lastButton ?? (
        <ToolbarButton isInline={isInline} icon="save" label={t('common:actions.save')} onPress={onSave} />
      )}
    </View>
  );
}
