import { findBlock } from '../../blocks';
import type { Message } from '../../diagnostics';
import { isShallowEqual } from '../core/identity';
import { getSourceLocation } from '../core/run-context';
import type { StepReport } from '../frame';
import type { Scheduler } from '../scheduler';
import { explainBlock } from './explain-block';
import { readProgramValues } from './inspection';
import { isInputMissing, listReceivers } from './serial-input';
import { createStepMessage, listChangedPins, type Observation, type StepTransition } from './step-transition';

export function observeBoard({ board, peripherals, timeUs, isIdle }: Scheduler): Observation {
  const receiverActivities = listReceivers(board).map(({ activity }) => ({ ...activity }));
  return {
    ...readProgramValues(board),
    ...(isIdle ? {} : getSourceLocation(board.context)),
    timeUs,
    parts: Object.fromEntries(peripherals.map((peripheral) => [peripheral.componentId, peripheral.getState(true)])),
    receiverActivities,
  };
}

function explainStep(transition: StepTransition, isWaitingForInput: boolean): Message | null {
  const { line = 0, blockId } = transition.before;
  const { blocks } = transition.board.context.plan;
  if (isWaitingForInput) return createStepMessage(blocks ? 'inputWait.block' : 'inputWait.line', { line });
  const block = blocks && blockId ? findBlock(blocks, blockId) : undefined;
  return block ? explainBlock(block, transition) : null;
}

/** A statement that is not `isComplete` has a report only while it waits for serial input. */
export function createStepReport(transition: StepTransition, isComplete: boolean): StepReport | null {
  const { before, after } = transition;
  const { file, line = null, blockId = null } = before;
  const isWaitingForInput = isInputMissing(transition) && before.blockId === after.blockId;
  if (!isComplete && !isWaitingForInput) return null;
  return {
    line,
    file,
    blockId,
    isWaitingForInput,
    explanation: explainStep(transition, isWaitingForInput),
    changedVariableNames: after.variables
      .filter((variable) => !before.variables.some((earlier) => isShallowEqual(earlier, variable)))
      .map(({ name }) => name),
    changedPinNames: listChangedPins(transition).map(({ name }) => name),
  };
}
