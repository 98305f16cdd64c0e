import { type FileLine, getFileIndex, getFirstLine } from '../../c';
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
  const { file, line: lineNumber }: FileLine = typeof breakpoint === 'number' ? { line: breakpoint } : breakpoint;
  const fileIndex = program.files.findIndex(({ name }) => name === file) + 1;
  const lineText = (file === undefined ? source : program.files[fileIndex - 1]?.text)?.split('\n').at(lineNumber - 1);
  if (lineText === undefined) return 0;
  const requestedLine = getFirstLine(fileIndex) + lineNumber - 1;
  const fileLines = stepLines.filter((line) => getFileIndex(line) === fileIndex);
  const nextLine = fileLines.find((line) => line >= requestedLine);
  const previousLine = fileLines.filter((line) => line <= requestedLine).pop();
  const isBlockEnd = BLOCK_END_PATTERN.test(lineText);
  return (isBlockEnd ? (previousLine ?? nextLine) : (nextLine ?? previousLine)) ?? 0;
}
