import { findBlockPath, getSlot, getTextSlot, isBlock, listBlocks, type Block } from '../../blocks';
import type { Message } from '../../diagnostics';
import { US_PER_MS } from '../core/clock';
import { explainDecision } from './explain-decision';
import { explainPartBlock, isPartBlock } from './explain-part-block';
import { explainPinOutput } from './explain-pin-output';
import { createStepMessage, findSlotText, findVariableText, type StepTransition } from './step-transition';

function findRootBlock({ board }: StepTransition, blockId = ''): Block | undefined {
  const { blocks } = board.context.plan;
  return blocks ? findBlockPath(blocks, blockId).at(0) : undefined;
}

/** Returns the name of the function that the step entered to get a value for `block`, which is then still in progress. */
function findEnteredFunction(block: Block, transition: StepTransition): string | undefined {
  const { blockId } = transition.after;
  const root = findRootBlock(transition, blockId);
  if (root?.type !== 'function' || root.body?.at(0)?.id !== blockId) return undefined;
  const name = getTextSlot(root, 'function');
  const valueBlocks = listBlocks(Object.values(block.slots ?? {}).filter(isBlock));
  const isCalled = valueBlocks.some((value) => value.type === 'result' && getTextSlot(value, 'function') === name);
  return isCalled ? name : undefined;
}

function explainReturn(block: Block, transition: StepTransition): Message {
  const root = findRootBlock(transition, block.id);
  if (root?.type !== 'function') return createStepMessage('return.root');
  const name = getTextSlot(root, 'function');
  const value = findSlotText(transition.before, getSlot(block, 'value'));
  return value ? createStepMessage('return.value', { name, value }) : createStepMessage('return.result', { name });
}

function explainAssignment(name: string, { before, after }: StepTransition): Message {
  const [previousValue, value] = [before, after].map((observation) => findVariableText(observation, name));
  return createStepMessage(value === previousValue ? 'variableKept' : 'variableChanged', {
    name,
    previousValue,
    value,
  });
}

function explainCountedLoop(block: Block, { after }: StepTransition): Message {
  if (!block.body?.length) return createStepMessage('emptyBody');
  if (after.blockId !== block.body[0].id) return createStepMessage('loopFinished');
  if (block.type === 'repeat') return createStepMessage('repeat');
  const name = getTextSlot(block, 'variable');
  return createStepMessage('count', { name, value: findVariableText(after, name) });
}

/** Describes in one sentence what the statement `block` did. */
export function explainBlock(block: Block, transition: StepTransition): Message | null {
  const { board, before } = transition;
  const functionName = findEnteredFunction(block, transition);
  if (functionName !== undefined) return createStepMessage('result', { name: functionName });
  if (isPartBlock(block)) return explainPartBlock(block, transition);
  switch (block.type) {
    case 'digitalWrite':
    case 'analogWrite':
    case 'tone':
    case 'noTone':
    case 'servoWrite':
      return explainPinOutput(block, transition);
    case 'if':
    case 'elseIf':
    case 'while':
    case 'waitUntil':
      return explainDecision(block, transition);
    case 'set':
    case 'change':
      return explainAssignment(getTextSlot(block, 'variable'), transition);
    case 'listAdd':
    case 'listSet':
    case 'listClear':
      return explainAssignment(getTextSlot(block, 'list'), transition);
    case 'return':
      return explainReturn(block, transition);
    case 'repeat':
    case 'count':
      return explainCountedLoop(block, transition);
    case 'wait': {
      const durationUs = Math.max(0, board.watchdog.pauseEndUs - before.timeUs);
      return createStepMessage('wait', { durationMs: Math.round(durationUs / US_PER_MS) });
    }
    case 'print':
      return createStepMessage('print', { text: board.context.serialLog.getLines().at(-1)?.text ?? '' });
    case 'call':
      return createStepMessage('call', { name: getTextSlot(block, 'function') });
    case 'readCommand':
      return createStepMessage('readCommand');
    default:
      return createStepMessage(block.body?.length ? 'body' : 'emptyBody');
  }
}
