import type { BlockProgram } from '@blinkbench/engine/blocks';
import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { use, useLayoutEffect, type ReactElement } from 'react';

import { BlockViewContext } from '../blocks/block-view.store';
import { followRunningBlock, type RunningBlockSource } from './follow-running-block';
import { listProgramRows, type RowOptions } from './program-rows';
import { RowScrollView, type RowScrollViewProps } from './RowScrollView';

interface ProgramListProps extends Omit<RowScrollViewProps, 'rows'>, Omit<RowOptions, 'areRootsHidden'> {
  program: BlockProgram;
  runningBlock?: RunningBlockSource;
  isRunning?: boolean;
  /** The key of the row to keep in view, also when a panel makes the list shorter. */
  focusedRowKey?: string | null;
}

export function ProgramList({
  program,
  size,
  viewport,
  runningBlock,
  isRunning = false,
  focusedRowKey,
  footer,
  isEditable,
  insertionPoint,
}: ProgramListProps): ReactElement {
  const store = use(BlockViewContext);
  const isMotionReduced = useReducedMotion();
  const rows = listProgramRows(program, { isEditable, areRootsHidden: size === 'tray', insertionPoint });

  useLayoutEffect(
    () =>
      runningBlock && followRunningBlock(runningBlock, store, viewport, { isRunning, isAnimated: !isMotionReduced }),
    [runningBlock, store, viewport, isRunning, isMotionReduced],
  );
  useLayoutEffect(() => viewport.focusRow(focusedRowKey), [viewport, rows, focusedRowKey]);

  return <RowScrollView rows={rows} size={size} viewport={viewport} isEditable={isEditable} footer={footer} />;
}
