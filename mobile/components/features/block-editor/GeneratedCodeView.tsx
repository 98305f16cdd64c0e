import { generateSketch, type BlockProgram } from '@blinkbench/engine/blocks';
import { CodePanel, CopyCodeButton } from '@blinkbench/mobile/components/features/code-view';
import { Button, Icon, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

interface GeneratedCodeViewProps {
  program: BlockProgram;
  selectedBlockId?: string | null;
  onEditAsC?: () => void;
}

/** The read-only sketch that a block program generates, with the lines of the selected block marked. */
export function GeneratedCodeView({ program, selectedBlockId, onEditAsC }: GeneratedCodeViewProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { source, sourceMap } = useMemo(() => generateSketch(program), [program]);
  return (
    <View className="flex-1 bg-page px-3 pb-3">
      <View className="flex-row items-center gap-2 pl-1.5">
        <Icon name="lock" size={15} color="muted" />
        <Text variant="caption" className="flex-1">
          {t('code.readOnly')}
        </Text>
        <CopyCodeButton source={source} />
      </View>
      <CodePanel source={source} markedLines={sourceMap.linesByBlockId.get(selectedBlockId ?? '')} />
      {onEditAsC && (
        <View className="flex-row items-center gap-3 pl-1.5 pt-3">
          <Text variant="caption" className="flex-1">
            {t('code.editQuestion')}
          </Text>
          <Button variant="secondary" size="sm" icon="edit-2" label={t('code.editAsC')} onPress={onEditAsC} />
        </View>
      )}
    </View>
  );
}
