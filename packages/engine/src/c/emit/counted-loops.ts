import { clampNumber } from '../../utilities';
import type { Expression, Loop } from '../ir';
import { type Instruction, MAX_IMMEDIATE } from '../machine/instruction';
import { Opcode } from '../machine/opcodes';
import type { ComparisonOperator } from '../syntax';
import { getIntegerRange, isNarrowInteger } from '../types';
import { findAccumulation, splitOffset } from './arithmetic';
import type { CodeLabel } from './assembler';
import { isLosslessConversion } from './conversions';
import type { FunctionBuilder } from './function-builder';

/** What makes the limit of each comparison exclusive, for a counter that rises and for one that falls. */
const RISING_LIMIT_OFFSETS: Partial<Record<ComparisonOperator, number>> = { '<': 0, '!=': 0, '<=': 1 };
const FALLING_LIMIT_OFFSETS: Partial<Record<ComparisonOperator, number>> = { '>': 0, '!=': 0, '>=': -1 };

/** Returns the register that holds `expression` with no instruction, if there is one. */
function findRegister(builder: FunctionBuilder, expression: Expression): number | undefined {
  if (expression.kind === 'constant') return builder.program.getConstantRegister(expression.value);
  if (expression.kind === 'conversion' && isLosslessConversion(expression)) {
    return findRegister(builder, expression.operand);
  }
  if (expression.kind !== 'variable' || expression.variable.alias) return undefined;
  const { storage, index } = builder.getAllocation(expression.variable);
  return storage === 'register' ? index : undefined;
}

/**
 * Emits the instruction that repeats a loop such as `for (…; i + 1 < count - j - 1; i += 2)`, or returns null for a loop
 * of another form. The instruction acts only while the limit is in the counter's range, so that no value wraps around.
 * The loop's own update and condition must follow it.
 */
export function emitCountedRepetition(
  builder: FunctionBuilder,
  { line, condition, update }: Loop,
  bodyLabel: CodeLabel,
): Instruction | null {
  if (update?.kind !== 'modification' || condition.kind !== 'comparison' || !builder.assembler.isStepLine(line)) {
    return null;
  }
  const accumulation = findAccumulation(update);
  if (!accumulation || !isNarrowInteger(condition.left.type)) return null;
  const step = splitOffset(accumulation).offset;
  const left = splitOffset(condition.left);
  const limitOffset = (step > 0 ? RISING_LIMIT_OFFSETS : FALLING_LIMIT_OFFSETS)[condition.operator];
  if (step === 0 || left.offset * step < 0 || limitOffset === undefined) return null;

  const { term, offset } = splitOffset(condition.right);
  const isDifference = term.kind === 'arithmetic' && term.operator === '-';
  const limit = findRegister(builder, isDifference ? term.left : term);
  const subtrahend = isDifference ? findRegister(builder, term.right) : builder.program.getConstantRegister(0);
  const counter = findRegister(builder, update.target);
  if (counter === undefined || limit === undefined || subtrahend === undefined) return null;
  if (counter !== findRegister(builder, left.term) || counter === limit || counter === subtrahend) return null;

  const { min, max } = getIntegerRange(update.type);
  const extremeLimit = clampNumber(step > 0 ? max : min, -MAX_IMMEDIATE, MAX_IMMEDIATE) - left.offset;
  const operands = [counter, limit, subtrahend, step, extremeLimit, offset + limitOffset - left.offset];
  return builder.assembler.emitJump(Opcode.RepeatCountedLoop, bodyLabel, operands);
}
