import type { Block, InsertionPoint, SlotReference } from '@blinkbench/engine/blocks';
import { createContext, use, useLayoutEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { BlockDrag } from '../drag/block-drag';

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
  /** Present, from the store's creation, if the blocks can be edited. */
  drag?: BlockDrag;
  /** Read at the time of an event, so that new handlers re-render nothing. */
  handlers: BlockViewHandlers;
  selectedBlockId?: string | null;
  errorBlockId?: string | null;
  runningBlockId?: string | null;
  runningLabel?: string;
  breakpointBlockIds?: readonly string[];
  activeSlot?: SlotReference;
  /** Outlines every slot that takes a value block. */
  isPlacingValue?: boolean;
  isScrollable?: boolean;
  draggedBlockIds?: ReadonlySet<string>;
  dropSlot?: SlotReference;
}

export type BlockViewStore = StoreApi<BlockViewState>;

export const BlockViewContext = createContext(createStore<BlockViewState>(() => ({ handlers: {} })));

export function useBlockView<Value>(select: (state: BlockViewState) => Value): Value {
  return useStore(use(BlockViewContext), select);
}

/** Creates a view's store, and synchronizes it with `state`. */
export function useBlockViewStore(state: BlockViewState): BlockViewStore {
  const [store] = useState(() => createStore(() => state));
  useLayoutEffect(() => store.setState(state), [store, state]);
  return store;
}
