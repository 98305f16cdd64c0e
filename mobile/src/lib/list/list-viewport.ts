import { clampNumber } from '@blinkbench/engine/utilities';
import mitt from 'mitt';
import type { FlatList, View } from 'react-native';
import { createStore } from 'zustand';

import { ListLayout, type KeyedRow, type ListLayoutOptions } from './list-layout';

const MEASUREMENT_TIMEOUT_MS = 400;

type ScrollableList = Pick<FlatList, 'scrollToOffset'>;

/** The scroll state of a `ViewportList`. It changes on every frame of a scroll, so it stays out of React's state. */
export class ListViewport<Row extends KeyedRow = KeyedRow> {
  readonly layout: ListLayout<Row>;
  readonly events = mitt<{ resize: undefined; contentResize: undefined; touch: undefined }>();
  /** The heights of the view by which the render window is extended on each side, for `retainRows`. */
  readonly retainedPageCount = createStore(() => 0);
  private list: ScrollableList | null = null;
  private view: View | null = null;
  private scrollOffset = 0;
  private retainedOffset: number | null = null;
  private viewHeight = 0;
  private contentHeight = 0;
  private focusedKey?: string | null;
  private latestJump?: { key: string; expiresAtMs: number };

  constructor(layoutOptions: ListLayoutOptions<Row>) {
    this.layout = new ListLayout(layoutOptions);
  }

  readonly attachList = (list: ScrollableList | null): void => {
    this.list = list;
  };

  readonly attachView = (view: View | null): void => {
    this.view = view;
  };

  recordScrollOffset(scrollOffset: number): void {
    this.scrollOffset = scrollOffset;
    const retainedDistance = Math.abs(scrollOffset - (this.retainedOffset ?? scrollOffset));
    this.retainedPageCount.setState(Math.ceil(retainedDistance / (this.viewHeight || 1)));
  }

  recordViewHeight(viewHeight: number): void {
    this.viewHeight = viewHeight;
    this.layout.measureRows();
    this.events.emit('resize');
    this.focusRow(this.focusedKey);
  }

  /** Rows that are measured after a jump can push its target out of view. */
  recordContentHeight(contentHeight: number): void {
    this.contentHeight = contentHeight;
    this.layout.measureRows();
    this.events.emit('contentResize');
    if (this.latestJump && Date.now() < this.latestJump.expiresAtMs) this.scrollToRow(this.latestJump.key, false);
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

  /** While `isRetained`, the rows that are in view now stay mounted, however far the list scrolls. */
  retainRows(isRetained: boolean): void {
    this.retainedOffset = isRetained ? this.scrollOffset : null;
    this.retainedPageCount.setState(0);
  }

  scrollBy(distance: number): void {
    this.recordScrollOffset(clampNumber(this.scrollOffset + distance, 0, this.contentHeight - this.viewHeight));
    this.list?.scrollToOffset({ offset: this.scrollOffset, animated: false });
  }

  /** Reveals a row now, and after each resize. */
  focusRow(key: string | null | undefined): void {
    this.focusedKey = key;
    if (key) this.revealRow(key, false);
  }

  /** Returns how far the list must scroll to reveal the row `key`, in heights of the view. */
  getPageDistance(key: string): number {
    const distance = Math.abs(this.getRevealOffset(key) - this.scrollOffset);
    return distance < 1 ? 0 : distance / this.viewHeight;
  }

  revealRow(key: string, isAnimated: boolean): void {
    this.latestJump = isAnimated ? undefined : { key, expiresAtMs: Date.now() + MEASUREMENT_TIMEOUT_MS };
    this.scrollToRow(key, isAnimated);
  }

  private scrollToRow(key: string, isAnimated: boolean): void {
    if (this.getPageDistance(key) === 0) return;
    this.list?.scrollToOffset({ offset: this.getRevealOffset(key), animated: isAnimated });
  }

  private getRevealOffset(key: string): number {
    return this.layout.getRevealOffset(key, this.scrollOffset, this.viewHeight);
  }
}
