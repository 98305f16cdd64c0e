import { HOLD_DURATIONS_MS } from '@blinkbench/mobile/src/lib/scroll-holds';

import type { BlockViewStore } from '../blocks/block-view.store';
import type { ProgramViewport } from './program-viewport';

/** A run, as the blocks see it. The object must keep its identity for the whole run. */
export interface RunningBlockSource {
  subscribe(listener: () => void): () => void;
  getBlockId(): string | null;
}

interface FollowOptions {
  /** The mark may move faster than anyone reads, so jumps and touches hold the list still. */
  isRunning: boolean;
  isAnimated: boolean;
}

/**
 * Marks the running block and keeps it in view, until the returned function is called. Between two jumps, the mark stays
 * on the last block that ran in view.
 */
export function followRunningBlock(
  source: RunningBlockSource,
  store: BlockViewStore,
  viewport: ProgramViewport,
  { isRunning, isAnimated }: FollowOptions,
): () => void {
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let isBetweenJumps = false;
  let followedBlockId: string | null = null;

  function holdList(cause: keyof typeof HOLD_DURATIONS_MS): void {
    clearTimeout(holdTimer);
    holdTimer = setTimeout(() => {
      releaseList();
      updateMark();
    }, HOLD_DURATIONS_MS[cause]);
    isBetweenJumps = cause === 'jump';
    // The next jump would discard the overscan.
    viewport.renderWindow.setOverscanEnabled(!isBetweenJumps);
  }

  function releaseList(): void {
    clearTimeout(holdTimer);
    holdTimer = undefined;
    isBetweenJumps = false;
    viewport.renderWindow.setOverscanEnabled(true);
  }

  function updateMark(): void {
    const blockId = source.getBlockId();
    const isMarked = blockId === store.getState().runningBlockId;
    if (isMarked && blockId === followedBlockId) return;
    const pageDistance = blockId === null ? 0 : viewport.getPageDistance(blockId);
    if (isBetweenJumps && pageDistance > 0) return;
    if (!isMarked) store.setState({ runningBlockId: blockId });
    if (holdTimer) return;
    followedBlockId = blockId;
    if (blockId === null || pageDistance === 0) return;
    const isJump = pageDistance > 1;
    viewport.revealRow(blockId, isAnimated && !isJump);
    holdList(isJump && isRunning ? 'jump' : 'scroll');
  }

  /** During a run, a short hold keeps the first jump out of the frames that open or resize the list. */
  function startFollowing(): void {
    followedBlockId = null;
    if (isRunning) holdList('scroll');
    else releaseList();
    updateMark();
  }

  function handleTouch(): void {
    if (isRunning) holdList('touch');
  }

  startFollowing();
  const unsubscribe = source.subscribe(updateMark);
  viewport.events.on('resize', startFollowing);
  viewport.events.on('touch', handleTouch);
  return () => {
    unsubscribe();
    viewport.events.off('resize', startFollowing);
    viewport.events.off('touch', handleTouch);
    releaseList();
  };
}
