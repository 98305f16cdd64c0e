import { type Conditional, type Expression, hasSideEffects } from '../ir';
import { Opcode } from '../machine/opcodes';
import { isWideType } from '../types';
import { emitArithmetic } from './arithmetic';
import { createCodeLabel } from './assembler';
import { emitBranch } from './branches';
import { emitCall } from './calls';
import { emitConversion } from './conversions';
import { emitAssignment, emitBinding, emitEffect, emitModification, emitTemporaryDestructors } from './effects';
import type { FunctionBuilder } from './function-builder';
import { emitAddress, emitLoad, emitMemoryLocation, emitScalarLocation, findRegisterPointer } from './locations';

/**
 * Returns a register with the value of a scalar expression. It may be a variable's own register. `preferredTarget` is
 * written only by the last instruction, so the expression may read it.
 */
export function emitValue(builder: FunctionBuilder, expression: Expression, preferredTarget?: number): number {
  const { program } = builder;
  const { type } = expression;
  switch (expression.kind) {
    case 'constant':
      return program.getConstantRegister(expression.value, isWideType(type));
    case 'functionAddress':
      return program.getConstantRegister(program.getFunctionPointer(expression.callable, expression.position));
    case 'address': {
      const { operand } = expression;
      if (operand.kind === 'dereference' && findRegisterPointer(builder, operand)) {
        return emitValue(builder, operand.pointer);
      }
      return emitAddress(builder, emitMemoryLocation(builder, operand, operand.type.kind !== 'array'));
    }
    case 'conversion':
      return emitConversion(builder, expression, preferredTarget);
    case 'arithmetic':
      return emitArithmetic(builder, expression, preferredTarget);
    case 'comparison':
    case 'logical': {
      const consequent: Expression = { kind: 'constant', type, value: 1 };
      const alternate: Expression = { kind: 'constant', type, value: 0 };
      const selection: Conditional = { kind: 'conditional', type, condition: expression, consequent, alternate };
      return emitValue(builder, selection, preferredTarget);
    }
    case 'conditional': {
      const target = preferredTarget ?? builder.allocateRegister(type);
      emitConditional(builder, expression, (branch) => emitValueInto(builder, branch, target));
      return target;
    }
    case 'assignment':
      return emitAssignment(builder, expression, true);
    case 'modification':
      return emitModification(builder, expression, true);
    case 'call':
      return emitCall(builder, expression, preferredTarget);
    case 'binding':
      emitBinding(builder, expression);
      return emitValue(builder, expression.body, preferredTarget);
    case 'sequence':
      for (const effect of expression.effects) emitEffect(builder, effect);
      return expression.result
        ? emitValue(builder, expression.result, preferredTarget)
        : program.getConstantRegister(0);
    case 'fullExpression': {
      const temporaryCount = builder.temporaries.length;
      const target = builder.allocateRegister(type);
      emitValueInto(builder, expression.operand, target);
      emitTemporaryDestructors(builder, temporaryCount);
      return target;
    }
    default:
      return emitLoad(builder, emitScalarLocation(builder, expression), type, preferredTarget);
  }
}

function emitValueInto(builder: FunctionBuilder, expression: Expression, target: number): void {
  builder.emitMove(target, emitValue(builder, expression, target), expression.type);
}

/** Returns a new register with the value of `expression`, which later assignments cannot change. */
export function emitStableValue(builder: FunctionBuilder, expression: Expression): number {
  if (expression.kind === 'constant') return emitValue(builder, expression);
  const target = builder.allocateRegister(expression.type);
  emitValueInto(builder, expression, target);
  return target;
}

/** As `emitValue`, for a value that must survive the evaluation of `nextOperand`. */
export function emitOperand(builder: FunctionBuilder, operand: Expression, nextOperand: Expression): number {
  return hasSideEffects(nextOperand) ? emitStableValue(builder, operand) : emitValue(builder, operand);
}

export function emitConditional(
  builder: FunctionBuilder,
  { condition, consequent, alternate }: Conditional,
  emitBranchBody: (branch: Expression) => void,
): void {
  const alternateLabel = createCodeLabel();
  const endLabel = createCodeLabel();
  emitBranch(builder, condition, false, alternateLabel);
  builder.conditionalDepth++;
  emitBranchBody(consequent);
  builder.assembler.emitJump(Opcode.Jump, endLabel);
  builder.assembler.bindLabel(alternateLabel);
  emitBranchBody(alternate);
  builder.conditionalDepth--;
  builder.assembler.bindLabel(endLabel);
}
