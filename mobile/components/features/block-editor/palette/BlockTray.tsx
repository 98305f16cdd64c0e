import { BLOCK_DEFINITIONS, countStatements } from '@blinkbench/engine/blocks';
import { SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { getLabelPhrases } from '../blocks/block-labels';
import { BlockPreview } from '../blocks/BlockPreview';
import { DragSource } from '../drag/DragSource';
import { listBlockSuggestions } from '../editing/block-suggestions';
import type { BlockEditing } from '../editing/useBlockEditing';

const LABEL_WIDTH = 66;
const ICON_AND_PADDING_WIDTH = 58;

interface BlockTrayProps {
  editing: BlockEditing;
  maxStatementCount?: number;
}

/** A game's few blocks, beside its program. */
export function BlockTray({ editing, maxStatementCount }: BlockTrayProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const statementTypes = editing.blockTypes.filter((type) => BLOCK_DEFINITIONS[type].shape === 'statement');
  const width = ICON_AND_PADDING_WIDTH + LABEL_WIDTH * useFontScale();
  const statementCount = countStatements(editing.program);

  return (
    <View role="region" aria-label={t('tray.title')} className="border-l border-line bg-card" style={{ width }}>
      <Text variant="overline" className="pt-2 text-center tracking-[0.5px]">
        {t('tray.title')}
      </Text>
      <ScrollView contentContainerClassName="gap-1 px-2 py-1.5">
        {listBlockSuggestions(editing, statementTypes).map((block) => {
          const [[firstPart]] = getLabelPhrases(block, t);
          const name = 'text' in firstPart && !block.branches ? firstPart.text : t('ifElse');
          const addBlock = (): void => editing.addBlock(block);
          return (
            <SpringPressable key={name} aria-label={t('actions.add', { name })} onPress={addBlock}>
              <DragSource block={block} competesWithScroll onTap={addBlock}>
                <View>
                  <BlockPreview block={block} size="tray" background="card" shortLabel={name} />
                </View>
              </DragSource>
            </SpringPressable>
          );
        })}
      </ScrollView>
      <Text
        variant="caption"
        aria-live="polite"
        className="border-t border-line py-1 text-center font-semibold text-xs"
      >
        {maxStatementCount === undefined
          ? t('tray.count', { count: statementCount })
          : t('tray.countOfLimit', { used: statementCount, limit: maxStatementCount })}
      </Text>
    </View>
  );
}
