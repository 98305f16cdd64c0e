import { clampNumber } from '@blinkbench/engine/utilities';

/** A frame colours this fraction of the missing lines, so the colours catch up with a scroll of any speed. */
const CATCH_UP_FRACTION = 1 / 3;
const MIN_LINE_COUNT_PER_FRAME = 2;
export const MAX_LINE_COUNT_PER_FRAME = 8;

/** Line indexes. The end is exclusive, and may be past the text. */
export interface LineRange {
  start: number;
  end: number;
}

/**
 * Returns the lines to colour in the next frame: those of `drawn` within `target`, and a few more. If there are none, it
 * starts at `topLineIndex`.
 */
export function advanceDrawnRange(drawn: LineRange, target: LineRange, topLineIndex: number): LineRange {
  const isDisjoint = drawn.start >= target.end || drawn.end <= target.start;
  const start = isDisjoint ? topLineIndex : Math.max(drawn.start, target.start);
  const end = isDisjoint ? topLineIndex : Math.min(drawn.end, target.end);
  const missingCount = start - target.start + target.end - end;
  const addedCount = clampNumber(
    Math.round(missingCount * CATCH_UP_FRACTION),
    MIN_LINE_COUNT_PER_FRAME,
    MAX_LINE_COUNT_PER_FRAME,
  );
  const countBelow = Math.min(addedCount, target.end - end);
  return { start: Math.max(target.start, start - addedCount + countBelow), end: end + countBelow };
}
