import { createStore, type StoreApi } from 'zustand';

/** The rows beyond each edge of the view that stay mounted for scrolling, in heights of the view. */
const OVERSCAN_PAGE_COUNT = 0.75;
const GROWTH_PER_FRAME = 96;
const FRAME_INTERVAL_MS = 16;
/** Longer than the interval between the jumps of a fast program, each of which would discard the overscan. */
const OVERSCAN_DELAY_MS = 600;

/** A vertical range of the list's content. */
interface ContentRange {
  top: number;
  bottom: number;
}

/** The range in which rows are mounted: the visible one at once, and its overscan a few rows per frame. */
export class RenderWindow {
  readonly store: StoreApi<ContentRange>;
  private visibleRange: ContentRange | null = null;
  private isRetained = false;
  private isHidden = false;
  private growthTimer?: ReturnType<typeof setTimeout>;

  /** `pageHeight` is the view's largest height so far, so a panel that shortens the view unmounts nothing. */
  constructor(private pageHeight: number) {
    this.store = createStore(() => ({ top: 0, bottom: pageHeight }));
  }

  /** While `isRetained`, no row is unmounted. */
  setRetained(isRetained: boolean): void {
    this.isRetained = isRetained;
  }

  /** A hidden list mounts no overscan, which its first visible frame would have to paint. */
  setHidden(isHidden: boolean): void {
    this.isHidden = isHidden;
    this.scheduleGrowth(FRAME_INTERVAL_MS);
  }

  showRange(range: ContentRange): void {
    const { top, bottom } = this.store.getState();
    this.visibleRange = range;
    this.pageHeight = Math.max(this.pageHeight, range.bottom - range.top);
    const isJump = !this.isRetained && (range.top > bottom || range.bottom < top);
    if (!isJump) return this.growRange(range);
    this.store.setState(range);
    this.scheduleGrowth(OVERSCAN_DELAY_MS);
  }

  private scheduleGrowth(delayMs: number): void {
    const { visibleRange } = this;
    clearTimeout(this.growthTimer);
    if (visibleRange && !this.isHidden) this.growthTimer = setTimeout(() => this.growRange(visibleRange), delayMs);
  }

  private growRange(visible: ContentRange): void {
    const current = this.store.getState();
    const overscan = OVERSCAN_PAGE_COUNT * this.pageHeight;
    const growth = this.isHidden ? 0 : GROWTH_PER_FRAME;
    const limit = { top: visible.top - overscan, bottom: visible.top + this.pageHeight + overscan };
    const retained = this.isRetained ? current : visible;
    const top = Math.min(visible.top, retained.top, Math.max(limit.top, current.top - growth));
    const bottom = Math.max(visible.bottom, retained.bottom, Math.min(limit.bottom, current.bottom + growth));
    clearTimeout(this.growthTimer);
    this.store.setState({ top, bottom });
    if (top > limit.top || bottom < limit.bottom) this.scheduleGrowth(FRAME_INTERVAL_MS);
  }
}
