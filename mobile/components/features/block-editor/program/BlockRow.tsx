import { BLOCK_DEFINITIONS, type Block } from '@blinkbench/engine/blocks';
import { Badge, Icon } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getBlockTone } from '../blocks/block-appearance';
import { describeBlock } from '../blocks/block-labels';
import { useBlockHandlers, useBlockView } from '../blocks/block-view.store';
import { BlockContent } from '../blocks/BlockContent';
import { getBlockStyle, SpineJoint } from '../blocks/BlockShapes';
import { DragSource } from '../drag/DragSource';

interface BlockRowProps {
  block: Block;
  depth: number;
}

function BlockFace({ block, depth }: BlockRowProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { colors } = useTheme();
  const getHandlers = useBlockHandlers();
  const metrics = useBlockView((state) => state.metrics);
  const isPressable = useBlockView((state) => state.handlers.onPressBlock !== undefined);
  const isSelected = useBlockView((state) => state.selectedBlockId === block.id);
  const style = getBlockStyle(block.type, metrics, colors, block.body !== undefined);
  const pressBlock = (): void => getHandlers().onPressBlock?.(block.id);
  const content = (
    <>
      {BLOCK_DEFINITIONS[block.type].shape === 'branch' && <SpineJoint tone={getBlockTone(block.type)} depth={depth} />}
      <BlockContent
        block={block}
        button={isPressable ? { label: describeBlock(block, t), isSelected, onPress: pressBlock } : undefined}
      />
    </>
  );
  if (!isPressable) return <View style={style}>{content}</View>;
  // The block's name is its button for keyboards and screen readers, since a button cannot hold the slots' buttons.
  return (
    <Pressable accessible={false} tabIndex={-1} className="web:outline-none" style={style} onPress={pressBlock}>
      {content}
    </Pressable>
  );
}

/** Rings a block and names its state. It takes the block as a child, so that a running program redraws only rings. */
function BlockMarks({ block, children }: { block: Block; children: ReactElement }): ReactElement {
  const { t } = useTranslation('blockEditor');
  const isSelected = useBlockView((state) => state.selectedBlockId === block.id);
  const hasError = useBlockView((state) => state.errorBlockId === block.id);
  const hasBreakpoint = useBlockView((state) => state.breakpointBlockIds?.includes(block.id) ?? false);
  const runningLabel = useBlockView((state) =>
    state.runningBlockId === block.id ? (state.runningLabel ?? t('now')) : null,
  );
  const isRunning = runningLabel !== null;
  const isRoot = BLOCK_DEFINITIONS[block.type].shape === 'root';
  const label = [describeBlock(block, t), hasError && t('problem'), hasBreakpoint && t('breakpoint')];

  return (
    <View
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      aria-current={isRunning ? 'step' : undefined}
      className="flex-row items-center"
    >
      <View className="shrink">
        {children}
        {(isSelected || isRunning || hasError) && (
          <View
            className={mergeClasses(
              'pointer-events-none absolute -inset-[3px] border-2',
              isRoot ? 'rounded-[19px]' : 'rounded-[11px]',
              hasError ? 'border-danger' : 'border-ink',
            )}
          >
            <View
              className={mergeClasses('flex-1 border-[1.5px] border-page', isRoot ? 'rounded-[17px]' : 'rounded-[9px]')}
            />
          </View>
        )}
        {hasError && (
          <View className="pointer-events-none absolute -right-2.5 -top-2.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white bg-danger-fill">
            <Icon name="ion:alert" size={16} color="white" />
          </View>
        )}
        {hasBreakpoint && (
          <View className="pointer-events-none absolute -left-2.5 top-1/2 -mt-2 h-4 w-4 rounded-full border-2 border-white bg-danger-fill" />
        )}
      </View>
      {isRunning && (
        // A badge that does not fit wraps below the empty view, where it is clipped, and so never squeezes the block.
        <View className="h-7 flex-1 flex-row flex-wrap items-center overflow-hidden">
          <View className="h-7 w-2.5" />
          <Badge tone="solid" icon="arrow-left" label={runningLabel} />
        </View>
      )}
    </View>
  );
}

function DraggableBlock({ block, children }: { block: Block; children: ReactElement }): ReactElement {
  const getHandlers = useBlockHandlers();
  const competesWithScroll = useBlockView(
    (state) => state.isScrollable !== false && state.selectedBlockId !== block.id,
  );
  return (
    <DragSource
      block={block}
      competesWithScroll={competesWithScroll}
      onTap={() => getHandlers().onPressBlock?.(block.id)}
    >
      {children}
    </DragSource>
  );
}

export function BlockRow({ block, depth }: BlockRowProps): ReactElement {
  const isEditable = useBlockView((state) => state.drag !== undefined);
  const face = <BlockFace block={block} depth={depth} />;
  const isDraggable = isEditable && BLOCK_DEFINITIONS[block.type].shape === 'statement';
  return (
    <BlockMarks block={block}>{isDraggable ? <DraggableBlock block={block}>{face}</DraggableBlock> : face}</BlockMarks>
  );
}
