import { describe, expect, it } from 'vitest';

import { advanceDrawnRange } from './drawn-range';
import { EditorLayout } from './editor-layout';

describe('advanceDrawnRange', () => {
  it.each([
    { name: 'an opening', drawn: [0, 8], target: [0, 40], top: 0, expected: [0, 16] },
    { name: 'a scroll down', drawn: [0, 40], target: [2, 42], top: 8, expected: [2, 42] },
    { name: 'a scroll up', drawn: [10, 50], target: [1, 41], top: 7, expected: [7, 41] },
    { name: 'a jump', drawn: [0, 40], target: [194, 234], top: 200, expected: [200, 208] },
    { name: 'a shorter view', drawn: [0, 40], target: [0, 20], top: 0, expected: [0, 20] },
  ])('colours lines $expected in the frame after $name', ({ drawn, target, top, expected }) => {
    const createRange = ([start, end]: number[]) => ({ start, end });
    expect(advanceDrawnRange(createRange(drawn), createRange(target), top)).toEqual(createRange(expected));
  });

  it('covers a view of 40 lines within 9 frames of a jump', () => {
    const target = { start: 194, end: 234 };
    let drawn = { start: 0, end: 40 };
    for (let frameIndex = 0; frameIndex < 9; frameIndex++) drawn = advanceDrawnRange(drawn, target, 200);
    expect(drawn).toEqual(target);
  });
});

describe('EditorLayout', () => {
  /** In 10 columns, these lines take 1, 3, 2 and 1 rows. */
  const lines = ['short', 'seven77 seven77 seven77', 'x'.repeat(11), ''].map((text, id) => ({
    id,
    text,
    startsInComment: false,
  }));
  const chunks = [0, 4].map((firstLineIndex) => ({ id: firstLineIndex, firstLineIndex, lines }));

  function createLayout() {
    const layout = new EditorLayout();
    layout.setColumnCount(10);
    return layout;
  }

  it('finds the line at each row, and past both ends of the text', () => {
    const lineIndexes = [-6, 0, 1, 3, 4, 5, 6, 7, 13, 16].map((row) => createLayout().findLineIndex(chunks, row));
    expect(lineIndexes).toEqual([0, 0, 1, 1, 2, 2, 3, 4, 7, 10]);
  });

  it('finds the row of a wrapped word below a measured chunk', () => {
    const layout = createLayout();
    layout.setRowCount(0, 9);
    expect(layout.findRow(chunks, { lineIndex: 5, columnIndex: 22 })).toBe(12);
  });
});
