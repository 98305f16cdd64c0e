import type { ListViewport } from './list-viewport';

/** How long auto-scroll is suspended: after a scroll, after a jump to another page, and after a touch. */
const SUSPENSION_DURATIONS_MS = { scroll: 120, jump: 1000, touch: 4000 };

export interface FollowOptions {
  /** The target may move too fast to read, so jumps and touches suspend auto-scroll. */
  isRunning: boolean;
  isAnimated: boolean;
}

interface RowTarget {
  subscribe(listener: () => void): () => void;
  getRowKey(): string | null;
  markRow(key: string | null): void;
}

/**
 * Marks the target row and keeps it in view, until the returned function is called. Between two jumps, the mark stays
 * on the latest target that was in view.
 */
export function followRow(
  target: RowTarget,
  viewport: Pick<ListViewport, 'events' | 'getPageDistance' | 'revealRow'>,
  { isRunning, isAnimated }: FollowOptions,
): () => void {
  let suspensionTimer: ReturnType<typeof setTimeout> | undefined;
  let isBetweenJumps = false;
  let followedKey: string | null = null;

  function suspendAutoScroll(cause: keyof typeof SUSPENSION_DURATIONS_MS): void {
    clearTimeout(suspensionTimer);
    suspensionTimer = setTimeout(() => {
      resumeAutoScroll();
      updateMark();
    }, SUSPENSION_DURATIONS_MS[cause]);
    isBetweenJumps = cause === 'jump';
  }

  function resumeAutoScroll(): void {
    clearTimeout(suspensionTimer);
    suspensionTimer = undefined;
    isBetweenJumps = false;
  }

  function updateMark(): void {
    const key = target.getRowKey();
    const pageDistance = key === null || key === followedKey ? 0 : viewport.getPageDistance(key);
    if (isBetweenJumps && pageDistance > 0) return;
    target.markRow(key);
    if (suspensionTimer) return;
    followedKey = key;
    if (key === null || pageDistance === 0) return;
    const isJump = !isAnimated || pageDistance > 1;
    viewport.revealRow(key, !isJump);
    suspendAutoScroll(isJump && isRunning ? 'jump' : 'scroll');
  }

  /** During a run, a short suspension keeps the first jump out of the frames that open or resize the list. */
  function startFollowing(): void {
    followedKey = null;
    if (isRunning) suspendAutoScroll('scroll');
    else resumeAutoScroll();
    updateMark();
  }

  function handleTouch(): void {
    if (isRunning) suspendAutoScroll('touch');
  }

  startFollowing();
  const unsubscribe = target.subscribe(updateMark);
  viewport.events.on('resize', startFollowing);
  viewport.events.on('touch', handleTouch);
  return () => {
    unsubscribe();
    viewport.events.off('resize', startFollowing);
    viewport.events.off('touch', handleTouch);
    resumeAutoScroll();
  };
}
