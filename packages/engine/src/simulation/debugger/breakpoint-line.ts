import type { RunPlan } from '../core/run-plan';
import type { Breakpoint } from '../types';

/** A line that ends a block and does not begin another, as `} else {` does. */
const BLOCK_END_PATTERN = /^\s*\}(?!\s*else\b)/;

/**
 * Returns the line at which a run pauses for `breakpoint`, or 0 if there is none. That is the next statement, or the
 * previous one for a closing brace or the end of a typed sketch.
 */
export function findBreakpointLine({ program, source, generatedSketch }: RunPlan, breakpoint: Breakpoint): number {
  const stepLines = [...program.stepLines].sort((left, right) => left - right);
  if (typeof breakpoint === 'string') {
    const firstLine = generatedSketch?.sourceMap.linesByBlockId.get(breakpoint)?.firstLine ?? Infinity;
    return stepLines.find((line) => line >= firstLine) ?? 0;
  }
  const lineText = source.split('\n').at(breakpoint - 1);
  if (lineText === undefined) return 0;
  const nextLine = stepLines.find((line) => line >= breakpoint);
  const previousLine = stepLines.filter((line) => line <= breakpoint).pop();
  const isBlockEnd = BLOCK_END_PATTERN.test(lineText);
  return (isBlockEnd ? (previousLine ?? nextLine) : (nextLine ?? previousLine)) ?? 0;
}
