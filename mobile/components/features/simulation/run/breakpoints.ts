import { findBlock } from '@blinkbench/engine/blocks';
import type { Breakpoint, Program } from '@blinkbench/engine/simulation';

/** Carries breakpoints across an edit: they move with their lines, and go with a removed line or block. */
export function moveBreakpoints(
  breakpoints: readonly Breakpoint[],
  previous: Program,
  { blocks, source }: Program,
): Breakpoint[] {
  if (typeof source !== 'string') {
    return breakpoints.filter((blockId) => typeof blockId === 'string' && blocks && findBlock(blocks, blockId));
  }
  const previousLines = (previous.source ?? '').split('\n');
  const lines = source.split('\n');
  const addedLineCount = lines.length - previousLines.length;
  const firstChangedIndex = previousLines.findIndex((text, index) => text !== lines[index]);
  return breakpoints
    .filter((line) => typeof line === 'number')
    .flatMap((line) => {
      if (firstChangedIndex < 0 || line <= firstChangedIndex) return line;
      return line + addedLineCount > firstChangedIndex ? line + addedLineCount : [];
    });
}
