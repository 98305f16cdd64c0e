import type { Program } from '@blinkbench/engine/simulation';
import { CodePanel } from '@blinkbench/mobile/components/features/code-view';
import {
  selectIsActive,
  selectIsStepping,
  useBreakpoints,
  type SimulationController,
} from '@blinkbench/mobile/components/features/simulation';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { BreakpointAdjuster } from './BreakpointAdjuster';

/** The height of the simulation pane on a typical phone. */
const INITIAL_HEIGHT = 220;

interface RunningSketchProps {
  controller: SimulationController;
  program: Program;
}

/** The typed sketch of an active run, with its current line marked. A tap on a line toggles a breakpoint. */
export function RunningSketch({ controller, program }: RunningSketchProps): ReactElement {
  const line = useStore(controller.store, (state) => (state.steppedStatement ?? state).line ?? 0);
  const isStepping = useStore(controller.store, selectIsStepping);
  const isActive = useStore(controller.store, selectIsActive);
  const breakpoints = useBreakpoints(controller, program);
  const [adjustedLine, setAdjustedLine] = useState<number | null>(null);
  if (!isActive && adjustedLine !== null) setAdjustedLine(null);

  const toggleBreakpoint = useLatestCallback((tappedLine: number) => {
    breakpoints.toggle(tappedLine);
    const breakpoint = controller.resolveBreakpoint(tappedLine);
    setAdjustedLine(typeof breakpoint === 'number' ? breakpoint : null);
  });

  return (
    <View className="flex-1">
      <CodePanel
        source={program.source ?? ''}
        markedLines={{ firstLine: line, lastLine: line }}
        isRunning={!isStepping}
        breakpointLines={breakpoints.lines}
        onToggleBreakpoint={toggleBreakpoint}
        initialHeight={INITIAL_HEIGHT}
        className="rounded-none border-0"
      />
      {adjustedLine !== null && breakpoints.lines.includes(adjustedLine) && (
        <BreakpointAdjuster controller={controller} line={adjustedLine} onLineChange={setAdjustedLine} />
      )}
    </View>
  );
}
