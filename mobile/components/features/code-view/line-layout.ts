/** The height of a line that does not wrap, at the default font scale. */
const MIN_LINE_HEIGHT = 26;
/** A source this short is rendered whole, so that all of it can be selected and read out. */
const MAX_UNWINDOWED_LINE_COUNT = 50;
/** Lines are rendered past each edge of the view by this fraction of its height. */
const OVERSCAN_FRACTION = 0.35;
const VERTICAL_PADDING = 12;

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

  constructor(lineCount: number) {
    this.heights = new Array<number>(lineCount).fill(MIN_LINE_HEIGHT);
  }

  /** Returns whether the height changed. A hidden screen measures 0, which is ignored. */
  setLineHeight(line: number, height: number): boolean {
    if (height === 0 || height === this.heights[line - 1]) return false;
    this.heights[line - 1] = height;
    return true;
  }

  getWindow(scrollOffset: number, viewHeight: number): LineWindow {
    const lineCount = this.heights.length;
    const overscan = lineCount > MAX_UNWINDOWED_LINE_COUNT ? viewHeight * OVERSCAN_FRACTION : Infinity;
    const firstLine = this.findLine(scrollOffset - overscan);
    const lastLine = this.findLine(scrollOffset + viewHeight + overscan);
    const heightBelow = this.getContentHeight() - this.getLineTop(lastLine + 1);
    return { firstLine, lastLine, heightAbove: this.getLineTop(firstLine), heightBelow };
  }

  /** Returns `scrollOffset` if `line` is in view, and otherwise the offset that shows it a third of the way down. */
  getRevealOffset(line: number, scrollOffset: number, viewHeight: number): number {
    const top = this.getLineTop(line);
    if (top >= scrollOffset && this.getLineTop(line + 1) <= scrollOffset + viewHeight) return scrollOffset;
    return Math.max(0, Math.round(Math.min(top - viewHeight / 3, this.getContentHeight() - viewHeight)));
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
