import type { Block, InsertionPoint, SlotReference } from '@blinkbench/engine/blocks';
import { createContext, use, useLayoutEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { BlockDrag } from '../drag/block-drag';
import { BLOCK_METRICS, type BlockMetrics } from './block-appearance';

/** A run, as the blocks see it. The object must keep its identity for the whole run. */
export interface RunningBlockSource {
  subscribe(listener: () => void): () => void;
  getBlockId(): string | null;
}

export type DropTarget = { point: InsertionPoint | null } | { slot: SlotReference };

export interface BlockViewHandlers {
  onPressBlock?: (blockId: string) => void;
  onPressSlot?: (slot: SlotReference) => void;
  onPressGap?: (point: InsertionPoint) => void;
  onPressBackground?: () => void;
  onAddRoot?: (type: 'setup' | 'loop') => void;
  onDrop?: (block: Block, target: DropTarget) => void;
}

/** What is drawn on the blocks. Each row selects its own part, so a change re-renders only the rows that it marks. */
export interface BlockViewState {
  metrics: BlockMetrics;
  /** Present while the blocks can be edited. */
  drag?: BlockDrag;
  handlers: BlockViewHandlers;
  selectedBlockId?: string | null;
  errorBlockId?: string | null;
  runningBlockId?: string | null;
  runningLabel?: string;
  breakpointBlockIds?: readonly string[];
  activeSlot?: SlotReference | null;
  /** Outlines every slot that takes a value block. */
  isPlacingValue?: boolean;
  isScrollable?: boolean;
  draggedBlockIds?: ReadonlySet<string>;
  /** How many heights of the list the current drag has scrolled. */
  draggedPageCount?: number;
  dropSlot?: SlotReference;
}

export type BlockViewStore = StoreApi<BlockViewState>;

export function createBlockViewStore(initialState: Partial<BlockViewState> = {}): BlockViewStore {
  return createStore(() => ({ metrics: BLOCK_METRICS.regular, handlers: {}, ...initialState }));
}

export const BlockViewContext = createContext(createBlockViewStore());

export function useBlockView<Value>(select: (state: BlockViewState) => Value): Value {
  return useStore(use(BlockViewContext), select);
}

/** Returns a getter for the latest handlers, whose changes re-render nothing. */
export function useBlockHandlers(): () => BlockViewHandlers {
  const store = use(BlockViewContext);
  return () => store.getState().handlers;
}

/** Creates a view's store, and keeps it in step with `state` and the running block. */
export function useBlockViewStore(state: Partial<BlockViewState>, runningBlock?: RunningBlockSource): BlockViewStore {
  const [store] = useState(() => createBlockViewStore(state));
  useLayoutEffect(() => store.setState(state), [store, state]);
  useLayoutEffect(() => {
    const copyRunningBlock = (): void => {
      const runningBlockId = runningBlock?.getBlockId();
      if (runningBlockId !== store.getState().runningBlockId) store.setState({ runningBlockId });
    };
    copyRunningBlock();
    return runningBlock?.subscribe(copyRunningBlock);
  }, [store, runningBlock]);
  return store;
}
