import type { InsertionPoint } from '@blinkbench/engine/blocks';
import { clampNumber } from '@blinkbench/engine/utilities';

import { FOOTER_HEIGHT, getMinBlockHeight, type BlockMetrics } from '../blocks/block-appearance';
import { closesBody, type ProgramRow } from './program-rows';

export const LIST_PADDING = 12;
/** The space that is kept between a revealed row and the edge of the view. */
const REVEAL_MARGIN = 36;

export interface RowFrame {
  offset: number;
  length: number;
}

export interface DropGap {
  point: InsertionPoint;
  offset: number;
  depth: number;
}

export function getMinRowHeight(row: ProgramRow, metrics: BlockMetrics): number {
  if (row.kind === 'block') return getMinBlockHeight(row.block.type, metrics);
  if (row.kind === 'spacer') return row.depth > 0 ? 16 : 10;
  return { footer: FOOTER_HEIGHT, gap: 56, missingRoot: 62 }[row.kind];
}

/** The vertical geometry of the rows. A row has its minimum height until it reports another one. */
export class RowLayout {
  private rows: ProgramRow[] = [];
  private minHeights: number[] = [];
  private readonly measuredHeights = new Map<string, number>();
  private frames: RowFrame[] | null = null;

  setRows(rows: ProgramRow[], metrics: BlockMetrics): void {
    if (rows === this.rows) return;
    this.rows = rows;
    this.minHeights = rows.map((row) => getMinRowHeight(row, metrics));
    this.frames = null;
  }

  setRowHeight(key: string, height: number): void {
    // A hidden screen measures 0.
    if (height === 0) return;
    this.measuredHeights.set(key, height);
    this.frames = null;
  }

  getFrame(index: number): RowFrame {
    let nextOffset = LIST_PADDING;
    this.frames ??= this.rows.map(({ key }, rowIndex) => {
      const frame = { offset: nextOffset, length: this.measuredHeights.get(key) ?? this.minHeights[rowIndex] };
      nextOffset += frame.length;
      return frame;
    });
    return this.frames[index];
  }

  /** Returns the gap nearest to `offset`, among those outside the blocks `excludedIds`. */
  findNearestGap(offset: number, excludedIds: ReadonlySet<string>): DropGap | null {
    let nearest: DropGap | null = null;
    this.rows.forEach((row, index) => {
      // Both edges of a gap row are the same point.
      if (!row.point || excludedIds.has(row.point.parentId) || this.rows[index - 1]?.kind === 'gap') return;
      const gap = {
        point: row.point,
        offset: this.getFrame(index).offset,
        depth: row.depth + (closesBody(row) ? 1 : 0),
      };
      if (!nearest || Math.abs(gap.offset - offset) < Math.abs(nearest.offset - offset)) nearest = gap;
    });
    return nearest;
  }

  /** Returns the scroll offset nearest to `scrollOffset` at which the row `key` is in view. */
  getRevealOffset(key: string, scrollOffset: number, viewHeight: number): number {
    const index = this.rows.findIndex((row) => row.key === key);
    if (index < 0 || viewHeight === 0) return scrollOffset;
    const { offset, length } = this.getFrame(index);
    const margin = clampNumber((viewHeight - length) / 2, 0, REVEAL_MARGIN);
    return Math.max(0, Math.min(offset - margin, Math.max(scrollOffset, offset + length + margin - viewHeight)));
  }
}
