import type { Breakpoint, Program } from '@blinkbench/engine/simulation';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SimulationController } from './simulation-controller';

interface Breakpoints {
  lines: readonly number[];
  blockIds: readonly string[];
  toggle: (position: Breakpoint) => void;
}

/** Returns the breakpoints in `program`, before or during a run. The result keeps its identity until they change. */
export function useBreakpoints(controller: SimulationController, program: Program): Breakpoints {
  const breakpoints = useStore(
    controller.store,
    useShallow((state) => state.breakpoints),
  );
  const toggle = useLatestCallback((position: Breakpoint) => controller.toggleBreakpoint(position, program));
  return {
    lines: breakpoints.filter((breakpoint) => typeof breakpoint === 'number'),
    blockIds: breakpoints.filter((breakpoint) => typeof breakpoint === 'string'),
    toggle,
  };
}
