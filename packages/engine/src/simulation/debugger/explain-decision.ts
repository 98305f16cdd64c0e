import { findBlockPath, getSlot, getTextSlot, isBlock, type Block, type SlotValue } from '../../blocks';
import type { Message, MessageParams } from '../../diagnostics';
import { createStepMessage, findPinState, findVariableText, type StepTransition } from './step-transition';

/** By comparison operator, the relation that holds when it is false and when it is true. */
const RELATIONS: Record<string, [whenFalse: string, whenTrue: string]> = {
  '<': ['notBelow', 'below'],
  '>': ['notAbove', 'above'],
  '<=': ['above', 'notAbove'],
  '>=': ['below', 'notBelow'],
  '==': ['unequal', 'equal'],
  '!=': ['equal', 'unequal'],
};

interface Operand {
  kind: 'variable' | 'pin';
  name: string;
  value: string;
}

interface Reason {
  messageName: string;
  params?: MessageParams;
}

/** Returns the value of a variable or of a driven pin. Other value blocks leave no state to read. */
function readOperand(slot: SlotValue, { board, before }: StepTransition): Operand | undefined {
  if (!isBlock(slot)) return undefined;
  if (slot.type === 'variable') {
    const name = getTextSlot(slot, 'variable');
    return { kind: 'variable', name, value: findVariableText(before, name) };
  }
  if (!['analogRead', 'digitalRead', 'digitalReadPullup'].includes(slot.type)) return undefined;
  const pin = findPinState(before, getSlot(slot, 'pin'));
  if (!pin || pin.voltage === null || pin.waveform) return undefined;
  const level = pin.level ? 'HIGH' : 'LOW';
  const value = slot.type === 'analogRead' ? String(board.adc.convertVoltage(pin.voltage)) : level;
  return { kind: 'pin', name: pin.name, value };
}

function explainComparison(comparison: Block, isTrue: boolean, transition: StepTransition): Reason | undefined {
  const left = readOperand(getSlot(comparison, 'left'), transition);
  const right = getSlot(comparison, 'right');
  const limit = isBlock(right) ? readOperand(right, transition)?.value : JSON.stringify(right);
  if (!left || limit === undefined) return undefined;
  const relation = RELATIONS[getTextSlot(comparison, 'operator')][Number(isTrue)];
  const shouldOmitRelation = typeof right === 'boolean' || (relation === 'equal' && !isBlock(right));
  return { messageName: shouldOmitRelation ? left.kind : `${left.kind}Compared`, params: { ...left, relation, limit } };
}

function findReason(condition: SlotValue, isTrue: boolean, transition: StepTransition): Reason | undefined {
  if (!isBlock(condition)) return undefined;
  if (condition.type === 'not') return findReason(getSlot(condition, 'condition'), !isTrue, transition);
  if (condition.type === 'compare') return explainComparison(condition, isTrue, transition);
  const operand = readOperand(condition, transition);
  return operand && { messageName: operand.kind, params: { ...operand } };
}

function getOutcome(block: Block, isTrue: boolean, { board }: StepTransition): string {
  if (block.type === 'waitUntil') return isTrue ? 'waitEnds' : 'waitContinues';
  if (isTrue) return 'bodyRuns';
  if (block.type === 'while') return 'loopEnds';
  const { blocks } = board.context.plan;
  const ifBlock = block.type === 'if' || !blocks ? block : findBlockPath(blocks, block.id).at(-2);
  const branches = ifBlock?.branches ?? [];
  return branches.at(branches.indexOf(block) + 1)?.type ?? 'bodySkipped';
}

/** Explains a block with a condition. The block that runs next determines the result, so nothing is evaluated twice. */
export function explainDecision(block: Block, transition: StepTransition): Message {
  const nextBlockId = transition.after.blockId;
  const isWait = block.type === 'waitUntil';
  if (!isWait && !block.body?.length) return createStepMessage('emptyBody');
  const isTrue = isWait ? nextBlockId !== block.id : nextBlockId === block.body?.[0].id;
  const reason = findReason(getSlot(block, 'condition'), isTrue, transition) ?? { messageName: String(isTrue) };
  const outcome = getOutcome(block, isTrue, transition);
  return createStepMessage(`decision.${reason.messageName}`, { ...reason.params, outcome });
}
