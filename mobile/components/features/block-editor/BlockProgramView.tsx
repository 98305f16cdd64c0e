import type { BlockProgram } from '@blinkbench/engine/blocks';
import { useState, type ReactElement } from 'react';

import { BLOCK_METRICS } from './blocks/block-appearance';
import { BlockViewContext, useBlockViewStore, type RunningBlockSource } from './blocks/block-view.store';
import { ProgramViewport } from './program/program-viewport';
import { ProgramList } from './program/ProgramList';

interface BlockProgramViewProps {
  program: BlockProgram;
  size?: 'compact' | 'regular';
  runningBlock?: RunningBlockSource;
  /** Replaces "Now" beside the running block. */
  runningLabel?: string;
  errorBlockId?: string | null;
  breakpointBlockIds?: readonly string[];
  onPressBlock?: (blockId: string) => void;
}

/** A read-only program, with the running block ringed and kept in view. */
export function BlockProgramView({
  program,
  size = 'compact',
  runningBlock,
  runningLabel,
  errorBlockId,
  breakpointBlockIds,
  onPressBlock,
}: BlockProgramViewProps): ReactElement {
  const [viewport] = useState(() => new ProgramViewport());
  const store = useBlockViewStore(
    { metrics: BLOCK_METRICS[size], handlers: { onPressBlock }, runningLabel, errorBlockId, breakpointBlockIds },
    runningBlock,
  );
  return (
    <BlockViewContext value={store}>
      <ProgramList program={program} viewport={viewport} focusedRowKey={errorBlockId} />
    </BlockViewContext>
  );
}
