import { clampNumber } from '@blinkbench/engine/utilities';

import { ViewRegistry } from '../view-registry';

/** The space above the first row and below the last. */
export const LIST_PADDING = 12;
/** The space that is kept between a revealed row and the edge of the view. */
const REVEAL_MARGIN = 36;

export interface KeyedRow {
  key: string;
}

export interface ListLayoutOptions<Row> {
  getMinRowHeight(row: Row): number;
  /** Reveals a row at this fraction of the view's height, rather than at the nearest edge. */
  revealFraction?: number;
}

/** The vertical geometry of a list. A row has its minimum height until its view has been measured. */
export class ListLayout<Row extends KeyedRow> {
  rows: readonly Row[] = [];
  readonly rowViews = new ViewRegistry<string>();
  private readonly measuredHeights = new Map<string, number>();
  private offsets: number[] | null = null;

  constructor(private readonly options: ListLayoutOptions<Row>) {}

  setRows(rows: readonly Row[]): void {
    if (rows === this.rows) return;
    this.rows = rows;
    this.offsets = null;
  }

  measureRows(): void {
    for (const { key, bounds } of this.rowViews.measureViews()) this.setRowHeight(key, bounds.height);
  }

  setRowHeight(key: string, height: number): void {
    // A hidden screen measures 0.
    if (height === 0) return;
    this.measuredHeights.set(key, height);
    this.offsets = null;
  }

  /** Returns the top edge of the row at `index`, or the bottom edge of the last row for the index after it. */
  getOffset(index: number): number {
    this.offsets ??= this.computeOffsets();
    return this.offsets[index];
  }

  sumMinHeights(rows: readonly Row[]): number {
    return rows.reduce((height, row) => height + this.options.getMinRowHeight(row), 0);
  }

  /** Returns the scroll offset at which the row `key` is in view, which is `scrollOffset` if it already is. */
  getRevealOffset(key: string, scrollOffset: number, viewHeight: number): number {
    const index = this.rows.findIndex((row) => row.key === key);
    if (index < 0 || viewHeight === 0) return scrollOffset;
    const top = this.getOffset(index);
    const bottom = this.getOffset(index + 1);
    const { revealFraction } = this.options;
    if (revealFraction !== undefined && top >= scrollOffset && bottom <= scrollOffset + viewHeight) return scrollOffset;
    const margin = clampNumber((viewHeight - (bottom - top)) / 2, 0, REVEAL_MARGIN);
    const offset =
      revealFraction === undefined
        ? Math.min(top - margin, Math.max(scrollOffset, bottom + margin - viewHeight))
        : top - viewHeight * revealFraction;
    const maxOffset = Math.max(scrollOffset, this.getOffset(this.rows.length) + LIST_PADDING - viewHeight);
    return clampNumber(offset, 0, maxOffset);
  }

  private computeOffsets(): number[] {
    const offsets = [LIST_PADDING];
    this.rows.forEach((row, index) => {
      offsets.push(offsets[index] + (this.measuredHeights.get(row.key) ?? this.options.getMinRowHeight(row)));
    });
    return offsets;
  }
}
