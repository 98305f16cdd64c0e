import type { BlockViewStore } from '../blocks/block-view.store';
import type { ProgramViewport } from './program-viewport';

const SCROLL_INTERVAL_MS = 120;
/** A page that is replaced more often than this cannot be read, and flashes. */
const JUMP_INTERVAL_MS = 500;

/** A run, as the blocks see it. The object must keep its identity for the whole run. */
export interface RunningBlockSource {
  subscribe(listener: () => void): () => void;
  getBlockId(): string | null;
}

/**
 * Marks the running block and keeps it in view, until the returned function is called. Between two jumps to another
 * page, the mark stays on the last block that ran in view.
 */
export function followRunningBlock(
  source: RunningBlockSource,
  store: BlockViewStore,
  viewport: ProgramViewport,
  isAnimated: boolean,
): () => void {
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let hasJumped = false;
  let followedBlockId: string | null = null;

  function endThrottle(): void {
    throttleTimer = undefined;
    hasJumped = false;
    updateRunningBlock();
  }

  function updateRunningBlock(): void {
    const blockId = source.getBlockId();
    if (blockId === followedBlockId && blockId === store.getState().runningBlockId) return;
    const pageDistance = blockId === null ? 0 : viewport.getPageDistance(blockId);
    if (hasJumped && pageDistance > 0) return;
    if (blockId !== store.getState().runningBlockId) store.setState({ runningBlockId: blockId });
    if (throttleTimer) return;
    followedBlockId = blockId;
    if (blockId === null || pageDistance === 0) return;
    hasJumped = pageDistance > 1;
    viewport.revealRow(blockId, isAnimated && !hasJumped);
    throttleTimer = setTimeout(endThrottle, hasJumped ? JUMP_INTERVAL_MS : SCROLL_INTERVAL_MS);
  }

  updateRunningBlock();
  const unsubscribe = source.subscribe(updateRunningBlock);
  return () => {
    unsubscribe();
    clearTimeout(throttleTimer);
  };
}
