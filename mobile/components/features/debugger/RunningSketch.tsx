import { getFileText, type Program } from '@blinkbench/engine/simulation';
import { FileTabs } from '@blinkbench/mobile/components/features/code-editor';
import { CodePanel } from '@blinkbench/mobile/components/features/code-view';
import {
  findStatementLine,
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

/**
 * The typed sketch of an active run, with its current line marked. A tap on a line toggles a breakpoint. Each step opens
 * its file, and at full speed the open file stays.
 */
export function RunningSketch({ controller, program }: RunningSketchProps): ReactElement {
  const line = useStore(controller.store, (state) => (state.steppedStatement ?? state).line ?? 0);
  const isStepping = useStore(controller.store, selectIsStepping);
  const isActive = useStore(controller.store, selectIsActive);
  const runningFile = useStore(controller.store, (state) => (state.steppedStatement ?? state).file);
  const stepKey = isStepping ? `${runningFile}:${line}` : '';
  const [tab, setTab] = useState({ file: isStepping ? runningFile : undefined, stepKey });
  if (tab.stepKey !== stepKey) setTab({ file: isStepping ? runningFile : tab.file, stepKey });
  const fileNames = program.files?.map(({ name }) => name) ?? [];
  const file = fileNames.find((name) => name === tab.file);
  const markedLine = file === runningFile ? line : 0;
  const breakpoints = useBreakpoints(controller, program, file);
  const [adjustedLine, setAdjustedLine] = useState<number | null>(null);
  if (!isActive && adjustedLine !== null) setAdjustedLine(null);

  const toggleBreakpoint = useLatestCallback((tappedLine: number) => {
    breakpoints.toggle(tappedLine);
    setAdjustedLine(findStatementLine(controller, { file, line: tappedLine }));
  });

  return (
    <View className="flex-1">
      {fileNames.length > 0 && (
        <FileTabs
          fileNames={fileNames}
          activeName={file}
          onSelect={(name) => setTab((current) => ({ ...current, file: name }))}
        />
      )}
      <CodePanel
        key={file ?? ''}
        source={getFileText(program, file) ?? ''}
        markedLines={{ firstLine: markedLine, lastLine: markedLine }}
        isRunning={!isStepping}
        breakpointLines={breakpoints.lines}
        onToggleBreakpoint={toggleBreakpoint}
        initialHeight={INITIAL_HEIGHT}
        className="rounded-none border-0"
      />
      {adjustedLine !== null && breakpoints.lines.includes(adjustedLine) && (
        <BreakpointAdjuster controller={controller} file={file} line={adjustedLine} onLineChange={setAdjustedLine} />
      )}
    </View>
  );
}
