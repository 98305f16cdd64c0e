import { followRow, type FollowOptions } from '@blinkbench/mobile/src/lib/list/follow-row';

import type { BlockViewStore } from '../blocks/block-view.store';
import type { ProgramViewport } from './useProgramViewport';

/** The source of the running block. The object must keep its identity for the whole run. */
export interface RunningBlockSource {
  subscribe(listener: () => void): () => void;
  getBlockId(): string | null;
}

/** Marks the running block and keeps it in view, until the returned function is called. */
export function followRunningBlock(
  source: RunningBlockSource,
  store: BlockViewStore,
  viewport: ProgramViewport,
  options: FollowOptions,
): () => void {
  function markRow(runningBlockId: string | null): void {
    if (runningBlockId !== store.getState().runningBlockId) store.setState({ runningBlockId });
  }
  return followRow(
    { subscribe: (listener) => source.subscribe(listener), getRowKey: () => source.getBlockId(), markRow },
    viewport,
    options,
  );
}
