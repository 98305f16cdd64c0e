import { BLOCK_DEFINITIONS, isBlock, type Block, type SlotReference } from '@blinkbench/engine/blocks';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { use, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getToneName } from '../blocks/block-appearance';
import { describeBlock } from '../blocks/block-labels';
import { useBlockSchematic } from '../blocks/block-parts';
import { BLOCK_STYLES } from '../blocks/block-styles';
import { BlockViewContext, useBlockView, type BlockViewState } from '../blocks/block-view.store';
import { BlockContent, type SlotControls } from '../blocks/BlockContent';
import { getFaceStyle, IndentBarJoint } from '../blocks/BlockShapes';
import { DragSource } from '../drag/DragSource';
import { BlockRing, BreakpointMark, ErrorMark, RunningBadge, RunningRing } from './BlockMarks';
import { RowFrame, type RowProps } from './RowFrame';

interface RowState {
  isSelected: boolean;
  isRunning: boolean;
  isDragged: boolean;
  hasError: boolean;
  hasBreakpoint: boolean;
  preemptsScroll: boolean;
  isPlacingValue: boolean;
  runningLabel?: string;
  activeSlot?: SlotReference;
}

/** The state of nearly every row. With one identity, a change of the store compares none of its fields. */
const IDLE_ROW_STATE: RowState = {
  isSelected: false,
  isRunning: false,
  isDragged: false,
  hasError: false,
  hasBreakpoint: false,
  preemptsScroll: false,
  isPlacingValue: false,
};

/** Whether `blockId` is `block` or a value in its slots. */
function isOnRow(block: Block, blockId: string): boolean {
  return (
    block.id === blockId || Object.values(block.slots ?? {}).some((value) => isBlock(value) && isOnRow(value, blockId))
  );
}

function selectRowState(state: BlockViewState, block: Block): RowState {
  const isSelected = state.selectedBlockId === block.id;
  const isRunning = state.runningBlockId === block.id;
  const slot = state.dropSlot ?? state.activeSlot;
  const rowState = {
    isSelected,
    isRunning,
    isDragged: state.draggedBlockIds?.has(block.id) ?? false,
    hasError: state.errorBlockId === block.id,
    hasBreakpoint: state.breakpointBlockIds?.includes(block.id) ?? false,
    preemptsScroll: state.isScrollable === false || isSelected,
    runningLabel: isRunning ? state.runningLabel : undefined,
    activeSlot: slot && isOnRow(block, slot.blockId) ? slot : undefined,
    isPlacingValue: state.isPlacingValue ?? false,
  };
  return Object.values(rowState).some(Boolean) ? rowState : IDLE_ROW_STATE;
}

export function BlockRow({ row, size, layout }: RowProps<'block'>): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { block, depth } = row;
  const { shape } = BLOCK_DEFINITIONS[block.type];
  const store = use(BlockViewContext);
  const { drag, handlers } = store.getState();
  const state = useBlockView(useShallow((viewState) => selectRowState(viewState, block)));
  const { isSelected, hasError, isPlacingValue, isRunning, hasBreakpoint, activeSlot } = state;
  const isPressable = handlers.onPressBlock !== undefined;
  const isRinged = isSelected || hasError;
  const label = describeBlock(block, t, useBlockSchematic(block));
  const pressBlock = (): void => store.getState().handlers.onPressBlock?.(block.id);

  const slotControls: SlotControls | undefined = drag && {
    drag,
    activeSlot,
    isPlacingValue,
    onPress: (slot) => store.getState().handlers.onPressSlot?.(slot),
  };
  const button = isPressable ? { label, isSelected, onPress: pressBlock } : undefined;
  const content = <BlockContent block={block} size={size} t={t} button={button} slotControls={slotControls} />;

  const faceProps = {
    style: [getFaceStyle(block.type, size, block.body !== undefined), state.isDragged && BLOCK_STYLES.dragged],
    children: (
      <>
        {shape === 'branch' && <IndentBarJoint tone={getToneName(block.type)} depth={depth} />}
        {content}
        <RunningRing blockId={block.id} isRoot={shape === 'root'} depth={depth} />
        {isRinged && <BlockRing isRoot={shape === 'root'} hasError={hasError} />}
        {hasError && <ErrorMark />}
        {hasBreakpoint && <BreakpointMark />}
      </>
    ),
  };
  // The block's name is its button for keyboards and screen readers, since a button cannot hold the slots' buttons.
  const face = isPressable ? (
    <Pressable accessible={false} tabIndex={-1} className="web:outline-none" onPress={pressBlock} {...faceProps} />
  ) : (
    <View {...faceProps} />
  );

  return (
    <RowFrame
      row={row}
      size={size}
      layout={layout}
      role="group"
      aria-label={[label, hasError && t('problem'), hasBreakpoint && t('breakpoint')].filter(Boolean).join(', ')}
      aria-current={isRunning ? 'step' : undefined}
      style={(isRinged || isRunning) && BLOCK_STYLES.raisedRow}
    >
      {drag && shape === 'statement' ? (
        <DragSource block={block} competesWithScroll={!state.preemptsScroll} onTap={pressBlock}>
          {face}
        </DragSource>
      ) : (
        face
      )}
      <RunningBadge blockId={block.id} label={state.runningLabel ?? t('now')} />
    </RowFrame>
  );
}
