import type { BlockProgram } from '@blinkbench/engine/blocks';
import type { ReactElement } from 'react';

import { BlockViewContext, useBlockViewStore } from './blocks/block-view.store';
import type { RunningBlockSource } from './program/follow-running-block';
import { ProgramList } from './program/ProgramList';
import { useProgramViewport } from './program/useProgramViewport';

interface BlockProgramViewProps {
  program: BlockProgram;
  size?: 'compact' | 'regular';
  runningBlock?: RunningBlockSource;
  /** True unless the program is paused. Auto-scroll is then throttled. */
  isRunning?: boolean;
  /** Replaces "Now" beside the running block. */
  runningLabel?: string;
  errorBlockId?: string | null;
  breakpointBlockIds?: readonly string[];
  onPressBlock?: (blockId: string) => void;
}

/** A read-only program, with the running block outlined and kept in view. */
export function BlockProgramView({
  program,
  size = 'compact',
  runningBlock,
  isRunning,
  runningLabel,
  errorBlockId,
  breakpointBlockIds,
  onPressBlock,
}: BlockProgramViewProps): ReactElement {
  const viewport = useProgramViewport(size);
  const store = useBlockViewStore({ handlers: { onPressBlock }, runningLabel, errorBlockId, breakpointBlockIds });
  return (
    <BlockViewContext value={store}>
      <ProgramList
        program={program}
        size={size}
        viewport={viewport}
        runningBlock={runningBlock}
        isRunning={isRunning}
        focusedRowKey={errorBlockId}
      />
    </BlockViewContext>
  );
}
