import type { InsertionPoint } from '@blinkbench/engine/blocks';
import type { ListLayout } from '@blinkbench/mobile/src/lib/list/list-layout';

import { FOOTER_HEIGHT, getMinBlockHeight, type BlockSize } from '../blocks/block-appearance';
import { getTopEdgeDepth, type ProgramRow } from './program-rows';

export type RowLayout = ListLayout<ProgramRow>;

interface DropGap {
  point: InsertionPoint;
  offset: number;
  depth: number;
}

export function getMinRowHeight(row: ProgramRow, size: BlockSize): number {
  if (row.kind === 'block') return getMinBlockHeight(row.block.type, size);
  if (row.kind === 'spacer') return row.depth > 0 ? 16 : 10;
  return { footer: FOOTER_HEIGHT, gap: 56, missingRoot: 62 }[row.kind];
}

/** Returns the gap nearest to `offset`, among those outside the blocks `excludedIds`. */
export function findNearestGap(layout: RowLayout, offset: number, excludedIds: ReadonlySet<string>): DropGap | null {
  let nearest: DropGap | null = null;
  for (let index = 0; index < layout.rows.length; index++) {
    const row = layout.rows[index];
    // Both edges of a gap row are the same point.
    if (!row.point || excludedIds.has(row.point.parentId) || layout.rows[index - 1]?.kind === 'gap') continue;
    const gapOffset = layout.getOffset(index);
    if (nearest && Math.abs(gapOffset - offset) >= Math.abs(nearest.offset - offset)) break;
    nearest = { point: row.point, offset: gapOffset, depth: getTopEdgeDepth(row) };
  }
  return nearest;
}
