import type { Comparison, Expression, Logical } from '../ir';
import { Opcode } from '../machine/opcodes';
import type { ComparisonOperator } from '../syntax';
import { type CType, isBoolType, isWideType } from '../types';
import { type CodeLabel, createCodeLabel } from './assembler';
import { isLosslessConversion } from './conversions';
import { FLOAT_COMPARISON_CYCLES } from './costs';
import type { FunctionBuilder } from './function-builder';
import { emitOperand, emitValue } from './values';

/** `!(a < b)` has its own instruction because it differs from `a >= b` for NaN. */
const COMPARISON_JUMPS: Record<ComparisonOperator, { ifTrue: Opcode; ifFalse: Opcode; isSwapped: boolean }> = {
  '==': { ifTrue: Opcode.JumpIfEqual, ifFalse: Opcode.JumpIfNotEqual, isSwapped: false },
  '!=': { ifTrue: Opcode.JumpIfNotEqual, ifFalse: Opcode.JumpIfEqual, isSwapped: false },
  '<': { ifTrue: Opcode.JumpIfLess, ifFalse: Opcode.JumpIfNotLess, isSwapped: false },
  '>': { ifTrue: Opcode.JumpIfLess, ifFalse: Opcode.JumpIfNotLess, isSwapped: true },
  '<=': { ifTrue: Opcode.JumpIfLessOrEqual, ifFalse: Opcode.JumpIfNotLessOrEqual, isSwapped: false },
  '>=': { ifTrue: Opcode.JumpIfLessOrEqual, ifFalse: Opcode.JumpIfNotLessOrEqual, isSwapped: true },
};

/** Jumps to `label` if the truth of the scalar `condition` equals `expected`. */
export function emitBranch(builder: FunctionBuilder, condition: Expression, expected: boolean, label: CodeLabel): void {
  const { assembler } = builder;
  if (condition.kind === 'constant') {
    if ((condition.value !== 0) === expected) assembler.emitJump(Opcode.Jump, label);
  } else if (condition.kind === 'logical') {
    emitLogicalBranch(builder, condition, expected, label);
  } else if (condition.kind === 'comparison') {
    emitComparisonBranch(builder, condition, expected, label);
  } else if (condition.kind === 'conversion' && (isBoolType(condition.type) || isLosslessConversion(condition))) {
    emitBranch(builder, condition.operand, expected, label);
  } else if (condition.kind === 'arithmetic' && condition.operator === '&' && !isWideType(condition.type)) {
    const operands = [emitOperand(builder, condition.left, condition.right), emitValue(builder, condition.right)];
    assembler.emitJump(expected ? Opcode.JumpIfAnyBit : Opcode.JumpIfNoBit, label, operands);
  } else {
    assembler.emitJump(expected ? Opcode.JumpIfNotZero : Opcode.JumpIfZero, label, [emitValue(builder, condition)]);
  }
}

function emitLogicalBranch(builder: FunctionBuilder, condition: Logical, expected: boolean, label: CodeLabel): void {
  const decidingValue = condition.operator === '||';
  const decidedLabel = decidingValue === expected ? label : createCodeLabel();
  emitBranch(builder, condition.left, decidingValue, decidedLabel);
  builder.conditionalDepth++;
  emitBranch(builder, condition.right, expected, label);
  builder.conditionalDepth--;
  if (decidedLabel !== label) builder.assembler.bindLabel(decidedLabel);
}

function emitComparisonBranch(
  builder: FunctionBuilder,
  condition: Comparison,
  expected: boolean,
  label: CodeLabel,
): void {
  const { operator, left, right } = condition;
  if ((operator === '==' || operator === '!=') && right.kind === 'constant' && right.value === 0) {
    return emitBranch(builder, left, expected === (operator === '!='), label);
  }
  const operands = [emitOperand(builder, left, right), emitValue(builder, right)];
  const { ifTrue, ifFalse, isSwapped } = COMPARISON_JUMPS[operator];
  emitComparisonJump(builder, expected ? ifTrue : ifFalse, left.type, isSwapped ? operands.reverse() : operands, label);
}

/** Emits the comparing jump `opcode` for two registers that hold values of `type`. */
export function emitComparisonJump(
  builder: FunctionBuilder,
  opcode: Opcode,
  type: CType,
  operands: readonly number[],
  label: CodeLabel,
): void {
  const { assembler } = builder;
  if (!isWideType(type)) {
    assembler.emitJump(opcode, label, operands, type.kind === 'float' ? FLOAT_COMPARISON_CYCLES : 0);
    return;
  }
  const difference = builder.allocateRegister();
  assembler.emit(Opcode.CompareWide, [difference, ...operands]);
  assembler.emitJump(opcode, label, [difference, builder.program.getConstantRegister(0)]);
}
