import type { FileLine } from '@blinkbench/engine/c';

import { createLineBreakpoint, getBreakpointLine, setBreakpoint } from './breakpoints';
import type { SimulationController } from './simulation-controller';

/** Returns the line of the statement at which the run pauses for `position`, or null if its file has none. */
export function findStatementLine(controller: SimulationController, position: FileLine): number | null {
  return getBreakpointLine(controller.resolveBreakpoint(createLineBreakpoint(position)))?.line ?? null;
}

/** Moves the breakpoint at `position` within its file, or removes it if `line` is null. */
export function moveBreakpoint(controller: SimulationController, position: FileLine, line: number | null): void {
  const others = setBreakpoint(controller.store.getState().breakpoints, createLineBreakpoint(position), false);
  controller.setBreakpoints(
    line === null ? others : setBreakpoint(others, createLineBreakpoint({ ...position, line }), true),
  );
}

/** Returns the line of the statement before or after the one on `line`, or null if there is none. */
export function findAdjacentStatement(
  controller: SimulationController,
  { file, line }: FileLine,
  direction: -1 | 1,
): number | null {
  for (let candidateLine = line + direction; candidateLine >= 1; candidateLine += direction) {
    const statementLine = findStatementLine(controller, { file, line: candidateLine });
    if (statementLine !== line) return statementLine;
  }
  return null;
}
