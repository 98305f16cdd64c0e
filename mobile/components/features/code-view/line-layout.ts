/** The height of a line that does not wrap, at the default font scale. */
const MIN_LINE_HEIGHT = 26;
/** A source this short is rendered whole, so that all of it can be selected and read out. */
const MAX_UNWINDOWED_LINE_COUNT = 50;
/** Lines are rendered past each edge of the view by this fraction of its height. */
const OVERSCAN_FRACTION = 0.35;
const VERTICAL_PADDING = 12;
/** A line's border and padding, and a browser's scroll bar. */
const RESERVED_WIDTH = 44;
/** The font's advance is 7.8, which hinting and Android's whole-pixel font sizes round up. */
const MAX_CHARACTER_WIDTH = 8.1;

export function countFittingColumns(viewWidth: number): number {
  return Math.floor((viewWidth - RESERVED_WIDTH) / MAX_CHARACTER_WIDTH);
}

/** The lines to render, from 1, and the space that stands in for the others. */
export interface LineWindow {
  firstLine: number;
  lastLine: number;
  heightAbove: number;
  heightBelow: number;
}

/** The vertical geometry of a scrolled listing. A line has the minimum height until it reports another one. */
export class LineLayout {
  private readonly heights: number[];

  /** The heights hold for a view that fits `columnCount` characters. */
  constructor(
    lineCount: number,
    readonly columnCount: number,
  ) {
    this.heights = new Array<number>(lineCount).fill(MIN_LINE_HEIGHT);
  }

  /** A hidden screen measures 0, which is ignored. */
  setLineHeight(line: number, height: number): void {
    if (height > 0) this.heights[line - 1] = height;
  }

  getVisibleWindow(scrollOffset: number, viewHeight: number): LineWindow {
    return this.getWindow(scrollOffset, scrollOffset + viewHeight);
  }

  getOverscanWindow(scrollOffset: number, viewHeight: number): LineWindow {
    const overscan = this.heights.length > MAX_UNWINDOWED_LINE_COUNT ? viewHeight * OVERSCAN_FRACTION : Infinity;
    return this.getWindow(scrollOffset - overscan, scrollOffset + viewHeight + overscan);
  }

  isInView(line: number, scrollOffset: number, viewHeight: number): boolean {
    return this.getLineTop(line) >= scrollOffset && this.getLineTop(line + 1) <= scrollOffset + viewHeight;
  }

  /** Returns the scroll offset that shows `line` a third of the way down. */
  getRevealOffset(line: number, viewHeight: number): number {
    const offset = Math.min(this.getLineTop(line) - viewHeight / 3, this.getContentHeight() - viewHeight);
    return Math.max(0, Math.round(offset));
  }

  private getWindow(startOffset: number, endOffset: number): LineWindow {
    const firstLine = this.findLine(startOffset);
    const lastLine = this.findLine(endOffset);
    const heightBelow = this.getContentHeight() - this.getLineTop(lastLine + 1);
    return { firstLine, lastLine, heightAbove: this.getLineTop(firstLine), heightBelow };
  }

  private getLineTop(line: number): number {
    return this.heights.slice(0, line - 1).reduce((top, height) => top + height, VERTICAL_PADDING);
  }

  private getContentHeight(): number {
    return this.getLineTop(this.heights.length + 1) + VERTICAL_PADDING;
  }

  private findLine(offset: number): number {
    let bottom = VERTICAL_PADDING;
    const index = this.heights.findIndex((height) => (bottom += height) > offset);
    return index < 0 ? this.heights.length : index + 1;
  }
}
