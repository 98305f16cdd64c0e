import { expect, it } from 'vitest';

import { LineLayout } from './line-layout';

it('renders a short source whole', () => {
  expect(new LineLayout(50, 40).getOverscanWindow(0, 0)).toEqual({
    firstLine: 1,
    lastLine: 50,
    heightAbove: 12,
    heightBelow: 12,
  });
});

it('renders the lines near the view, and counts measured heights in the space around them', () => {
  const layout = new LineLayout(1000, 40);
  layout.setLineHeight(3, 52);
  layout.setLineHeight(4, 0);
  expect(layout.getOverscanWindow(12 + 100 * 26, 260)).toEqual({
    firstLine: 96,
    lastLine: 113,
    heightAbove: 12 + 96 * 26,
    heightBelow: 12 + 887 * 26,
  });
});

it('scrolls only to a line that is out of view, and never past either end', () => {
  const layout = new LineLayout(1000, 40);
  expect([2, 3, 12, 13].map((line) => layout.isInView(line, 40, 300))).toEqual([false, true, true, false]);
  expect(layout.getRevealOffset(101, 300)).toBe(12 + 100 * 26 - 100);
  expect(layout.getRevealOffset(1, 300)).toBe(0);
  expect(layout.getRevealOffset(1000, 300)).toBe(24 + 1000 * 26 - 300);
});
