import { clampNumber } from '@blinkbench/engine/utilities';
import mitt from 'mitt';
import type { ScrollView, View } from 'react-native';

import { RenderWindow } from './render-window';
import { RowLayout } from './row-layout';

const MEASUREMENT_TIMEOUT_MS = 400;

/** The scroll state of a program's list. It changes on every frame of a scroll, so it stays out of React's state. */
export class ProgramViewport {
  readonly layout = new RowLayout();
  readonly renderWindow: RenderWindow;
  readonly events = mitt<{ resize: undefined; touch: undefined }>();
  private scrollView: Pick<ScrollView, 'scrollTo'> | null = null;
  private view: View | null = null;
  private scrollOffset = 0;
  /** Ahead of `scrollOffset` between a jump and its scroll event. */
  private renderedOffset = 0;
  private viewHeight = 0;
  private contentHeight = 0;
  private focus: { key: string; expiresAtMs: number } | null = null;

  constructor(estimatedViewHeight: number) {
    this.renderWindow = new RenderWindow(estimatedViewHeight);
  }

  readonly attachScrollView = (scrollView: Pick<ScrollView, 'scrollTo'> | null): void => {
    this.scrollView = scrollView;
  };

  readonly attachView = (view: View | null): void => {
    this.view = view;
  };

  recordScrollOffset(scrollOffset: number): void {
    this.scrollOffset = scrollOffset;
    const distance = Math.abs(scrollOffset - this.renderedOffset);
    if (distance >= 1) this.renderOffset(scrollOffset, distance);
  }

  recordViewHeight(viewHeight: number): void {
    this.viewHeight = viewHeight;
    this.renderOffset(this.scrollOffset);
    this.events.emit('resize');
    this.focusRow(this.focus?.key);
  }

  recordContentHeight(contentHeight: number): void {
    this.contentHeight = contentHeight;
    if (this.focus && Date.now() < this.focus.expiresAtMs) this.revealRow(this.focus.key, false);
  }

  getScrollOffset(): number {
    return this.scrollOffset;
  }

  getBounds(): DOMRect | undefined {
    return this.view?.getBoundingClientRect();
  }

  isScrollable(): boolean {
    return this.contentHeight === 0 || this.contentHeight > this.viewHeight + 1;
  }

  scrollBy(distance: number): void {
    this.recordScrollOffset(clampNumber(this.scrollOffset + distance, 0, this.contentHeight - this.viewHeight));
    this.scrollView?.scrollTo({ y: this.scrollOffset, animated: false });
  }

  /** Reveals a row now, when the rows that came with the same edit have been measured, and after each resize. */
  focusRow(key: string | null | undefined): void {
    this.focus = key ? { key, expiresAtMs: Date.now() + MEASUREMENT_TIMEOUT_MS } : null;
    if (key) this.revealRow(key, false);
  }

  /** Returns how far the list must scroll to reveal the row `key`, in heights of the view. */
  getPageDistance(key: string): number {
    return Math.abs(this.getRevealOffset(key) - this.scrollOffset) / (this.viewHeight || 1);
  }

  revealRow(key: string, isAnimated: boolean): void {
    const offset = this.getRevealOffset(key);
    if (offset === this.scrollOffset) return;
    this.scrollView?.scrollTo({ y: offset, animated: isAnimated });
    if (!isAnimated) this.renderOffset(offset);
  }

  private getRevealOffset(key: string): number {
    return this.layout.getRevealOffset(key, this.scrollOffset, this.viewHeight);
  }

  private renderOffset(offset: number, maxGrowth?: number): void {
    this.renderedOffset = offset;
    this.renderWindow.showRange({ top: offset, bottom: offset + this.viewHeight }, maxGrowth);
  }
}
