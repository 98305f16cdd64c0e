import { createStore, type StoreApi } from 'zustand';

/** The rows beyond each edge of the view that stay mounted for scrolling, in heights of the view. */
const OVERSCAN_PAGE_COUNT = 0.75;
const GROWTH_PER_FRAME = 48;
const FRAME_INTERVAL_MS = 16;
/** Leaves the first frames after a tap to its response. */
const GROWTH_DELAY_MS = 100;

/** A vertical range of the list's content. */
interface ContentRange {
  top: number;
  bottom: number;
}

/** The range in which rows are mounted: the visible one at once, and its overscan about one row per frame. */
export class RenderWindow {
  readonly store: StoreApi<ContentRange>;
  private visibleRange: ContentRange | null = null;
  private isRetained = false;
  private isOverscanEnabled = true;
  private growthTimer?: ReturnType<typeof setTimeout>;

  /** `pageHeight` is the view's largest height so far, so a panel that shortens the view unmounts nothing. */
  constructor(private pageHeight: number) {
    this.store = createStore(() => ({ top: 0, bottom: pageHeight }));
  }

  /** While `isRetained`, no row is unmounted. */
  setRetained(isRetained: boolean): void {
    this.isRetained = isRetained;
  }

  setOverscanEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isOverscanEnabled) return;
    this.isOverscanEnabled = isEnabled;
    this.scheduleGrowth(GROWTH_DELAY_MS);
  }

  /** Mounts `range`, and unless it is a jump, up to `maxGrowth` more of its overscan. */
  showRange(range: ContentRange, maxGrowth = 0): void {
    const mounted = this.store.getState();
    const isJump = !this.isRetained && (range.top > mounted.bottom || range.bottom < mounted.top);
    const current = isJump ? range : mounted;
    const growth = isJump ? 0 : maxGrowth;
    const retained = this.isRetained ? current : range;
    this.visibleRange = range;
    this.pageHeight = Math.max(this.pageHeight, range.bottom - range.top);
    const overscan = OVERSCAN_PAGE_COUNT * this.pageHeight;
    const limit = { top: range.top - overscan, bottom: range.top + this.pageHeight + overscan };
    const top = Math.min(range.top, retained.top, Math.max(limit.top, current.top - growth));
    const bottom = Math.max(range.bottom, retained.bottom, Math.min(limit.bottom, current.bottom + growth));
    clearTimeout(this.growthTimer);
    this.store.setState({ top, bottom });
    if (top > limit.top || bottom < limit.bottom) this.scheduleGrowth(growth > 0 ? FRAME_INTERVAL_MS : GROWTH_DELAY_MS);
  }

  private scheduleGrowth(delayMs: number): void {
    const { visibleRange } = this;
    clearTimeout(this.growthTimer);
    if (!visibleRange || !this.isOverscanEnabled) return;
    this.growthTimer = setTimeout(() => this.showRange(visibleRange, GROWTH_PER_FRAME), delayMs);
  }
}
