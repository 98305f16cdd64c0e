import { Button, IconButton, Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GroupSelection } from '../selection';
import type { Editor } from '../useEditor';
import type { Clipboard } from './useClipboard';

const BUTTON_PROPS = { size: 'sm', variant: 'secondary', className: 'grow gap-1.5 px-2.5' } as const;

interface GroupPanelProps {
  editor: Editor;
  selection: GroupSelection;
  clipboard: Clipboard;
}

/** The actions on several selected parts. */
export function GroupPanel({ editor, selection, clipboard }: GroupPanelProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { componentIds, isTapToggling } = selection;
  const count = componentIds.length;
  const allIds = editor.schematic.components.map(({ id }) => id);
  return (
    <Panel
      title={count === 0 ? t('group.start') : t('group.title', { count })}
      subtitle={t(isTapToggling ? 'group.tapHint' : 'group.shiftHint')}
      onClose={() => editor.setSelection(null)}
      trailing={
        <IconButton
          icon="trash-2"
          variant="dangerTint"
          label={t('common:actions.delete')}
          disabled={count === 0}
          onPress={() => editor.deleteTarget(selection)}
        />
      }
    >
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          {...BUTTON_PROPS}
          label={t('group.selectAll')}
          disabled={count === allIds.length}
          onPress={() => editor.setSelection({ ...selection, componentIds: allIds })}
        />
        <Button
          {...BUTTON_PROPS}
          icon="copy"
          label={t('group.copy')}
          disabled={count === 0}
          onPress={() => clipboard.copyParts(componentIds)}
        />
        <Button
          {...BUTTON_PROPS}
          icon="clipboard"
          label={clipboard.partCount > 0 ? `${t('group.paste')} ${clipboard.partCount}` : t('group.paste')}
          disabled={clipboard.partCount === 0}
          onPress={() => clipboard.pasteParts(isTapToggling)}
        />
      </View>
    </Panel>
  );
}
