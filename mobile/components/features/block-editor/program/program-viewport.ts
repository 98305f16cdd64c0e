import { clampNumber } from '@blinkbench/engine/utilities';
import type { FlatList, View } from 'react-native';

import type { ProgramRow } from './program-rows';
import { RowLayout } from './row-layout';

const MEASUREMENT_TIMEOUT_MS = 400;

/** The scroll state of a program's list. It changes on every frame of a scroll, so it stays out of React's state. */
export class ProgramViewport {
  readonly layout = new RowLayout();
  private list: FlatList<ProgramRow> | null = null;
  private view: View | null = null;
  private scrollOffset = 0;
  private viewHeight = 0;
  private contentHeight = 0;
  private focus: { key: string; expiresAtMs: number } | null = null;

  attachList(list: FlatList<ProgramRow> | null): void {
    this.list = list;
  }

  attachView(view: View | null): void {
    this.view = view;
  }

  recordScrollOffset(scrollOffset: number): void {
    this.scrollOffset = scrollOffset;
  }

  recordViewHeight(viewHeight: number): void {
    this.viewHeight = viewHeight;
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
    return this.contentHeight > this.viewHeight + 1;
  }

  scrollBy(distance: number): void {
    this.scrollOffset = clampNumber(this.scrollOffset + distance, 0, this.contentHeight - this.viewHeight);
    this.list?.scrollToOffset({ offset: this.scrollOffset, animated: false });
  }

  /** Reveals a row now, and again when the rows that came with the same edit have been measured. */
  focusRow(key: string | null | undefined): void {
    this.focus = key ? { key, expiresAtMs: Date.now() + MEASUREMENT_TIMEOUT_MS } : null;
    if (key) this.revealRow(key, false);
  }

  revealRow(key: string, isAnimated: boolean): void {
    const offset = this.layout.getRevealOffset(key, this.scrollOffset, this.viewHeight);
    if (offset !== this.scrollOffset) this.list?.scrollToOffset({ offset, animated: isAnimated });
  }
}
