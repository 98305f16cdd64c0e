import { generateSketch, translateHelperComments, type BlockProgram } from '@blinkbench/engine/blocks';
import { CodePanel, CopyCodeButton } from '@blinkbench/mobile/components/features/code-view';
import { Button, Icon, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { BlockSchematicContext } from './blocks/block-parts';

interface GeneratedCodeViewProps {
  program: BlockProgram;
  markedBlockId?: string | null;
  /** True while `markedBlockId` follows a run at full speed. */
  isRunning?: boolean;
  breakpointBlockIds?: readonly string[];
  /** Makes each line a toggle for the first block at or after it. */
  onToggleBreakpoint?: (blockId: string) => void;
  onEditAsC?: () => void;
}

/** The read-only sketch that a block program generates, with the lines of one block marked. */
export function GeneratedCodeView({
  program,
  markedBlockId,
  isRunning,
  breakpointBlockIds,
  onToggleBreakpoint,
  onEditAsC,
}: GeneratedCodeViewProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { source: generatedC, sourceMap } = generateSketch(program, use(BlockSchematicContext));
  const source = translateHelperComments(generatedC, t);
  const toggleBreakpoint = useLatestCallback((line: number) => {
    const blockId = sourceMap.blockIdByLine.slice(line).find(Boolean);
    if (blockId) onToggleBreakpoint?.(blockId);
  });
  return (
    <View className="flex-1 bg-page px-3 pb-3">
      <View className="flex-row items-center gap-2 pl-1.5">
        <Icon name="lock" size={15} color="muted" />
        <Text variant="caption" className="flex-1">
          {t('code.readOnly')}
        </Text>
        <CopyCodeButton source={source} />
      </View>
      <CodePanel
        source={source}
        markedLines={sourceMap.linesByBlockId.get(markedBlockId ?? '')}
        isRunning={isRunning}
        breakpointLines={breakpointBlockIds?.flatMap(
          (blockId) => sourceMap.linesByBlockId.get(blockId)?.firstLine ?? [],
        )}
        onToggleBreakpoint={onToggleBreakpoint && toggleBreakpoint}
      />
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
