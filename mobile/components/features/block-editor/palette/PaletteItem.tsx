import { BLOCK_DEFINITIONS, type Block } from '@blinkbench/engine/blocks';
import type { Schematic } from '@blinkbench/engine/circuit';
import { SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useDeepStableValue } from '@blinkbench/mobile/src/hooks/useDeepStableValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { describeBlock } from '../blocks/block-labels';
import { useBlockSchematic } from '../blocks/block-parts';
import { BlockPreview } from '../blocks/BlockPreview';
import { DragSource } from '../drag/DragSource';

/** Returns the accessible name of the button that adds `block`. */
function describePaletteItem(block: Block, t: TFunction, schematic?: Schematic): string {
  const name = [block, ...(block.branches ?? [])].map((arm) => describeBlock(arm, t, schematic)).join(' ');
  return t('blockEditor:actions.add', { name });
}

/** A statement's suggested condition would make its palette item too wide. */
function abbreviateCondition(block: Block): Block {
  const hasCondition = BLOCK_DEFINITIONS[block.type].shape === 'statement' && block.slots?.condition !== undefined;
  return hasCondition ? { ...block, slots: { condition: '…' } } : block;
}

interface PaletteItemProps {
  block: Block;
  isDraggable?: boolean;
  onPress: () => void;
}

/** A block that can be added, with a line on what it does. */
export function PaletteItem({ block: suggestedBlock, isDraggable = false, onPress }: PaletteItemProps): ReactElement {
  // Every edit suggests the blocks anew, and changes few of them.
  const block = useDeepStableValue(suggestedBlock);
  const pressItem = useLatestCallback(onPress);
  const { t } = useTranslation('blockEditor');
  const schematic = useBlockSchematic(block);
  const hint = t(`hints.${block.branches ? 'ifElse' : block.type}`);
  const shownBlock = abbreviateCondition(block);
  const preview = (
    <View className="shrink">
      <BlockPreview block={shownBlock} background="card" />
    </View>
  );
  return (
    <SpringPressable
      aria-label={describePaletteItem(shownBlock, t, schematic)}
      accessibilityHint={hint}
      pressedScale={0.98}
      className="min-h-12 flex-row flex-wrap items-center gap-x-2 py-1"
      onPress={pressItem}
    >
      {isDraggable ? (
        <DragSource block={block} competesWithScroll onTap={pressItem}>
          {preview}
        </DragSource>
      ) : (
        preview
      )}
      <Text variant="caption" className="grow basis-[72px] text-right text-xs">
        {hint}
      </Text>
    </SpringPressable>
  );
}
