import type { InsertionPoint } from '@blinkbench/engine/blocks';
import { clampNumber } from '@blinkbench/engine/utilities';

import { FOOTER_HEIGHT, getMinBlockHeight, type BlockSize } from '../blocks/block-appearance';
import { getTopEdgeDepth, type ProgramRow } from './program-rows';

export const LIST_PADDING = 12;
/** The space that is kept between a revealed row and the edge of the view. */
const REVEAL_MARGIN = 36;

export interface DropGap {
  point: InsertionPoint;
  offset: number;
  depth: number;
}

export function getMinRowHeight(row: ProgramRow, size: BlockSize): number {
  if (row.kind === 'block') return getMinBlockHeight(row.block.type, size);
  if (row.kind === 'spacer') return row.depth > 0 ? 16 : 10;
  return { footer: FOOTER_HEIGHT, gap: 56, missingRoot: 62 }[row.kind];
}

/** The vertical geometry of the rows. A row has its minimum height until it reports another one. */
export class RowLayout {
  private rows: ProgramRow[] = [];
  private size: BlockSize = 'regular';
  private readonly measuredHeights = new Map<string, number>();
  private offsets: number[] | null = null;

  setRows(rows: ProgramRow[], size: BlockSize): void {
    if (rows === this.rows) return;
    this.rows = rows;
    this.size = size;
    this.offsets = null;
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

  /** Returns the index of the row that is nearest to `offset`. */
  findRowIndex(offset: number): number {
    let index = 0;
    while (index < this.rows.length - 1 && this.getOffset(index + 1) <= offset) index++;
    return index;
  }

  /** Returns the gap nearest to `offset`, among those outside the blocks `excludedIds`. */
  findNearestGap(offset: number, excludedIds: ReadonlySet<string>): DropGap | null {
    let nearest: DropGap | null = null;
    for (let index = 0; index < this.rows.length; index++) {
      const row = this.rows[index];
      // Both edges of a gap row are the same point.
      if (!row.point || excludedIds.has(row.point.parentId) || this.rows[index - 1]?.kind === 'gap') continue;
      const gapOffset = this.getOffset(index);
      if (nearest && Math.abs(gapOffset - offset) >= Math.abs(nearest.offset - offset)) break;
      nearest = { point: row.point, offset: gapOffset, depth: getTopEdgeDepth(row) };
    }
    return nearest;
  }

  /** Returns the scroll offset nearest to `scrollOffset` at which the row `key` is in view. */
  getRevealOffset(key: string, scrollOffset: number, viewHeight: number): number {
    const index = this.rows.findIndex((row) => row.key === key);
    if (index < 0 || viewHeight === 0) return scrollOffset;
    const top = this.getOffset(index);
    const bottom = this.getOffset(index + 1);
    const margin = clampNumber((viewHeight - (bottom - top)) / 2, 0, REVEAL_MARGIN);
    return Math.max(0, Math.min(top - margin, Math.max(scrollOffset, bottom + margin - viewHeight)));
  }

  private computeOffsets(): number[] {
    const offsets = [LIST_PADDING];
    this.rows.forEach((row, index) => {
      offsets.push(offsets[index] + (this.measuredHeights.get(row.key) ?? getMinRowHeight(row, this.size)));
    });
    return offsets;
  }
}
