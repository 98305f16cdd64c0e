import { getTextSlot, type Block } from '../../blocks';
import type { Message } from '../../diagnostics';
import { US_PER_MS } from '../core/clock';
import { explainDecision } from './explain-decision';
import { explainPinOutput } from './explain-pin-output';
import { createStepMessage, findVariableText, type StepTransition } from './step-transition';

function explainAssignment(block: Block, { before, after }: StepTransition): Message {
  const name = getTextSlot(block, 'variable');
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
export function explainBlock(block: Block, transition: StepTransition): Message {
  const { board, before } = transition;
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
      return explainAssignment(block, transition);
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
