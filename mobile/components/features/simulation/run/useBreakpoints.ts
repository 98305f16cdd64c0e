import type { Program } from '@blinkbench/engine/simulation';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createLineBreakpoint, getBreakpointLine } from './breakpoints';
import type { SimulationController } from './simulation-controller';

interface Breakpoints {
  lines: readonly number[];
  blockIds: readonly string[];
  toggle: (lineOrBlockId: number | string) => void;
}

/** Returns the breakpoints in one file of `program`, by default the main one. The result is stable until they change. */
export function useBreakpoints(controller: SimulationController, program: Program, file?: string): Breakpoints {
  const breakpoints = useStore(
    controller.store,
    useShallow((state) => state.breakpoints),
  );
  const toggle = useLatestCallback((position: number | string) =>
    controller.toggleBreakpoint(
      typeof position === 'string' ? position : createLineBreakpoint({ file, line: position }),
      program,
    ),
  );
  return {
    lines: breakpoints
      .map(getBreakpointLine)
      .flatMap((position) => (position && position.file === file ? position.line : [])),
    blockIds: breakpoints.filter((breakpoint) => typeof breakpoint === 'string'),
    toggle,
  };
}
