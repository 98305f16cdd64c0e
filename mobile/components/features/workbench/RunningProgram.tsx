import { BlockProgramView } from '@blinkbench/mobile/components/features/block-editor';
import { RunningSketch } from '@blinkbench/mobile/components/features/debugger';
import { selectIsActive, useBreakpoints } from '@blinkbench/mobile/components/features/simulation';
import { Banner } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';

interface RunningProgramProps {
  workbench: WorkbenchState;
  size: 'compact' | 'regular';
}

/** The read-only program of a run, with its current statement marked. */
export function RunningProgram({ workbench, size }: RunningProgramProps): ReactElement {
  const { t } = useTranslation('workbench');
  const { controller } = workbench;
  const program = useStore(controller.store, (state) => state.runProgram) ?? workbench.history.getState().value.program;
  const isActive = useStore(controller.store, selectIsActive);
  const { blocks, source } = program;
  const labelKey = useStore(controller.store, ({ steppedStatement, isAtBreakpoint, frame }) => {
    if (steppedStatement) return steppedStatement.isWaitingForInput ? 'program.now' : 'program.justRan';
    return isAtBreakpoint || frame?.debug?.canStepBack === false ? 'program.next' : 'program.now';
  });
  const breakpoints = useBreakpoints(controller, program);
  if (typeof source === 'string') return <RunningSketch controller={controller} program={program} />;
  if (!blocks?.roots.length) return <Banner className="m-4 bg-card" message={t('program.emptyWhileRunning')} />;
  return (
    <BlockProgramView
      program={blocks}
      size={size}
      runningBlock={isActive ? controller : undefined}
      isRunning={!workbench.isStepping}
      runningLabel={t(labelKey)}
      errorBlockId={workbench.problems.openProblem?.blockId}
      breakpointBlockIds={breakpoints.blockIds}
      onPressBlock={breakpoints.toggle}
    />
  );
}
