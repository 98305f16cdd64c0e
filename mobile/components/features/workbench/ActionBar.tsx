import { ToolbarButton } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WorkbenchState } from './useWorkbench';

const MIN_BOTTOM_PADDING = 8;

/** The six main buttons: a bottom bar on a phone, and part of the top bar in the wide layout. */
export function ActionBar({ workbench, onSave }: { workbench: WorkbenchState; onSave: () => void }): ReactElement {
  const { t } = useTranslation('workbench');
  const insets = useSafeAreaInsets();
  const { isWide, isCodeInFront, isCodeVisible, status } = workbench;
  const editor = isCodeInFront ? 'code' : 'circuit';
  const isPaletteOpen = workbench.openPalette === editor;
  const isStopped = status === 'stopped';

  return (
    <View
      role="toolbar"
      className={isWide ? 'ml-2 flex-row gap-1.5' : 'flex-row border-t border-line bg-card px-2 pt-2'}
      style={isWide ? undefined : { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <ToolbarButton
        isInline={isWide}
        icon="plus-circle"
        label={t(isCodeInFront ? 'actions.addBlock' : 'actions.parts')}
        isOn={isPaletteOpen}
        onPress={() => workbench.setPaletteOpen(editor, !isPaletteOpen)}
      />
      <ToolbarButton
        isInline={isWide}
        icon="code"
        label={t('actions.code')}
        isOn={isCodeVisible}
        onPress={() => workbench.setCodeVisible(!isCodeVisible)}
      />
      <ToolbarButton
        isInline={isWide}
        icon="ion:play"
        label={t('actions.run')}
        variant="primary"
        disabled={status === 'running'}
        onPress={workbench.run}
      />
      <ToolbarButton isInline={isWide} icon="skip-forward" label={t('actions.step')} onPress={workbench.step} />
      <ToolbarButton
        isInline={isWide}
        icon={isStopped ? 'square' : 'ion:stop'}
        label={t('actions.stop')}
        variant={isStopped ? 'ghost' : 'dangerTint'}
        disabled={isStopped}
        onPress={() => workbench.controller.stop()}
      />
      <ToolbarButton isInline={isWide} icon="save" label={t('common:actions.save')} onPress={onSave} />
    </View>
  );
}
