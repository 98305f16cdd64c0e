import { EMPTY_BLOCK_PROGRAM } from '@blinkbench/engine/blocks';
import { GeneratedCodeView } from '@blinkbench/mobile/components/features/block-editor';
import { useBreakpoints } from '@blinkbench/mobile/components/features/simulation';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCircuit } from './useCircuit';
import type { WorkbenchState } from './useWorkbench';

/** The C view of an active run of blocks, with the lines of the current block marked. */
export function RunningGeneratedCode({ workbench }: { workbench: WorkbenchState }): ReactElement {
  const { controller } = workbench;
  const { program } = useCircuit(workbench);
  const blockId = useStore(controller.store, controller.getBlockId);
  const breakpoints = useBreakpoints(controller, program);
  return (
    <GeneratedCodeView
      program={program.blocks ?? EMPTY_BLOCK_PROGRAM}
      markedBlockId={blockId}
      isRunning={!workbench.isStepping}
      breakpointBlockIds={breakpoints.blockIds}
      onToggleBreakpoint={breakpoints.toggle}
    />
  );
}
