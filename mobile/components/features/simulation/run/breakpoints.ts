import { findBlock } from '@blinkbench/engine/blocks';
import type { FileLine } from '@blinkbench/engine/c';
import { getFileText, type Breakpoint, type Program } from '@blinkbench/engine/simulation';
import { shallow } from 'zustand/shallow';

export function createLineBreakpoint({ file, line }: FileLine): Breakpoint {
  return file === undefined ? line : { file, line };
}

/** Returns undefined for a breakpoint on a block. */
export function getBreakpointLine(breakpoint: Breakpoint | undefined): FileLine | undefined {
  if (typeof breakpoint === 'string') return undefined;
  return typeof breakpoint === 'number' ? { line: breakpoint } : breakpoint;
}

export function hasBreakpoint(breakpoints: readonly Breakpoint[], breakpoint: Breakpoint): boolean {
  return breakpoints.some((other) => shallow(other, breakpoint));
}

export function setBreakpoint(breakpoints: readonly Breakpoint[], breakpoint: Breakpoint, isOn: boolean): Breakpoint[] {
  return breakpoints.filter((other) => !shallow(other, breakpoint)).concat(isOn ? [breakpoint] : []);
}

/** Returns the number that `line` of `previousText` has in `text`, or undefined if it was removed. */
function moveLine(line: number, previousText: string, text: string): number | undefined {
  const previousLines = previousText.split('\n');
  const lines = text.split('\n');
  const movedLine = line + lines.length - previousLines.length;
  const firstChangedIndex = previousLines.findIndex((lineText, index) => lineText !== lines[index]);
  if (firstChangedIndex < 0 || line <= firstChangedIndex) return line;
  return movedLine > firstChangedIndex ? movedLine : undefined;
}

/** A renamed file keeps its index. */
function findNewName(
  name: string | undefined,
  { files: previousFiles = [] }: Program,
  { files = [] }: Program,
): string | undefined {
  const index = previousFiles.findIndex((file) => file.name === name);
  return index >= 0 && files.length === previousFiles.length ? files[index].name : name;
}

/** Carries breakpoints across an edit: they move with their lines, and are deleted with a removed line, file or block. */
export function moveBreakpoints(breakpoints: readonly Breakpoint[], previous: Program, program: Program): Breakpoint[] {
  const { blocks, source } = program;
  if (typeof source !== 'string') {
    return breakpoints.filter((blockId) => typeof blockId === 'string' && blocks && findBlock(blocks, blockId));
  }
  return breakpoints
    .flatMap((breakpoint) => getBreakpointLine(breakpoint) ?? [])
    .flatMap((position) => {
      const file = findNewName(position.file, previous, program);
      const text = getFileText(program, file);
      const line =
        text === undefined ? undefined : moveLine(position.line, getFileText(previous, position.file) ?? '', text);
      return line === undefined ? [] : createLineBreakpoint({ file, line });
    });
}
