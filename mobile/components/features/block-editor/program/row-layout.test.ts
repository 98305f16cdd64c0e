import { listInsertionPoints, parseBlockNotation } from '@blinkbench/engine/blocks';
import { ListLayout } from '@blinkbench/mobile/src/lib/list/list-layout';
import { describe, expect, it } from 'vitest';

import { BLOCK_METRICS } from '../blocks/block-appearance';
import { listProgramRows, type ProgramRow } from './program-rows';
import { findNearestGap, getMinRowHeight } from './row-layout';

// The ids are: b1 loop, b2 if, b3 wait, b4 else, b5 wait.
const program = parseBlockNotation('loop:\n  if true:\n    wait(1)\n  else:\n  wait(2)');

function createLayout() {
  const layout = new ListLayout<ProgramRow>({ getMinRowHeight: (row) => getMinRowHeight(row, 'regular') });
  layout.setRows(listProgramRows(program, { isEditable: true }), 'regular');
  return layout;
}

function listReachablePoints(excludedIds: string[]) {
  const layout = createLayout();
  const points = Array.from(
    { length: 600 },
    (_, offset) => findNearestGap(layout, offset, new Set(excludedIds))?.point,
  );
  return [...new Set(points)];
}

describe('RowLayout', () => {
  it('lets a drag from top to bottom reach every gap in order', () => {
    expect(listReachablePoints([])).toEqual(listInsertionPoints(program.roots));
  });

  it('skips the gaps inside the dragged block', () => {
    expect(listReachablePoints(['b2', 'b3', 'b4'])).toEqual([0, 1, 2].map((index) => ({ parentId: 'b1', index })));
  });

  it('scrolls only to a row that is out of view, allowing for wrapped rows above it', () => {
    const layout = createLayout();
    const offset = layout.getRevealOffset('b5', 0, 200);
    expect(offset).toBeGreaterThan(0);
    expect(layout.getRevealOffset('b5', 0, 600)).toBe(0);
    layout.setRowHeight('b2', BLOCK_METRICS.regular.rowHeight + 40);
    expect(layout.getRevealOffset('b5', 0, 200)).toBe(offset + 40);
  });
});
