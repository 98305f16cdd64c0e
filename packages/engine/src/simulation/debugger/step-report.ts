import { findBlock } from '../../blocks';
import { isShallowEqual } from '../core/identity';
import { getSourceLocation } from '../core/run-context';
import type { StepReport } from '../frame';
import type { Scheduler } from '../scheduler';
import { explainBlock } from './explain-block';
import { readProgramValues } from './inspection';
import { listChangedPins, type Observation, type StepTransition } from './step-transition';

export function observeBoard({ board, timeUs, isIdle }: Scheduler): Observation {
  return { ...readProgramValues(board), ...(isIdle ? {} : getSourceLocation(board.context)), timeUs };
}

export function createStepReport(transition: StepTransition): StepReport {
  const { board, before, after } = transition;
  const { line = null, blockId = null } = before;
  const { blocks } = board.context.plan;
  const block = blocks && blockId ? findBlock(blocks, blockId) : undefined;
  return {
    line,
    blockId,
    explanation: block ? explainBlock(block, transition) : null,
    changedVariableNames: after.variables
      .filter((variable) => !before.variables.some((earlier) => isShallowEqual(earlier, variable)))
      .map(({ name }) => name),
    changedPinNames: listChangedPins(transition).map(({ name }) => name),
  };
}
