import { throwCompileError } from '../../compile-error';
import { type Expression, hasSideEffects } from '../../ir';
import type * as ast from '../../syntax';
import { isBoolType, type RecordType } from '../../types';
import { warnAboutStoredQuotient } from '../analysis/integer-division';
import {
  accessVariable,
  bindObject,
  bindValue,
  createAddress,
  createAssignment,
  createDereference,
  createSequence,
  createVariable,
  isLvalue,
} from '../builders';
import { buildCall } from '../calls/calls';
import { findOperatorCall } from '../calls/operator-overloads';
import { findBestCandidate } from '../calls/overloads';
import { createConstant } from '../constants/constants';
import type { CheckContext } from '../context';
import { type Argument, Rank, rankObjectView } from '../conversions/conversion-ranks';
import { convertImplicitly, convertToOperand, formatArgumentType } from '../conversions/conversions';
import { buildCopy } from '../objects/copying';
import { listMethodCandidates } from '../templates/function-templates';
import { checkArgument, checkExpression } from './expressions';
import { buildArithmetic } from './operators';
import { describeExpression } from './source-text';

export function checkAssignment(context: CheckContext, node: ast.AssignmentExpression): Expression {
  const { operator } = node;
  const target = checkExpression(context, node.target);
  if (operator === null) {
    const value = checkArgument(context, node.value);
    if (target.type.kind === 'record') return buildObjectAssignment(context, target, target.type, value, node);
    warnAboutStoredQuotient(context, value, target.type);
    return createAssignment(
      requireAssignable(context, target, node.target),
      convertImplicitly(context, value, target.type, node),
    );
  }

  const operand = checkExpression(context, node.value);
  if (target.type.isConst) requireAssignable(context, target, node.target);
  const overloadedCall = findOperatorCall(context, `${operator}=`, target, [operand], node);
  if (overloadedCall) return overloadedCall;
  if (target.type.kind === 'record') {
    const params = {
      operator: `${operator}=`,
      leftType: formatArgumentType(target),
      rightType: formatArgumentType(operand),
    };
    throwCompileError(node, 'invalidOperands', params);
  }
  rejectEnumTarget(context, target, node.target, `${operator}=`);
  const modifyTarget = (value: Expression): Expression =>
    buildModification(context, target, node.target, false, (current) =>
      buildArithmetic(context, operator, current, value, node, node.value),
    );
  // As in gcc, `total += next()` reads `total` after the call.
  const value = convertToOperand(context, operand, node);
  return hasSideEffects(value) ? bindValue(value, modifyTarget) : modifyTarget(value);
}

export function checkUpdate(context: CheckContext, node: ast.UpdateExpression): Expression {
  const { operator, isPrefix } = node;
  const target = checkExpression(context, node.operand);
  const overloadedCall = findOperatorCall(
    context,
    operator,
    target,
    isPrefix ? [] : [createConstant(0, context.types.int)],
    node,
  );
  if (overloadedCall) return overloadedCall;
  if (target.type.kind === 'record' || (context.isCpp && operator === '--' && isBoolType(target.type))) {
    throwCompileError(node, 'invalidOperand', { operator, typeName: formatArgumentType(target) });
  }
  rejectEnumTarget(context, target, node.operand, operator);
  const one = createConstant(1, context.types.int);
  return buildModification(context, target, node.operand, !isPrefix, (current) =>
    buildArithmetic(context, operator === '++' ? '+' : '-', current, one, node, null),
  );
}

function rejectEnumTarget(context: CheckContext, target: Expression, node: ast.Expression, operator: string): void {
  if (!context.isCpp || target.type.kind !== 'integer' || !target.type.enumeration) return;
  throwCompileError(node, 'enumIncrement', {
    operator,
    name: describeExpression(node),
    typeName: formatArgumentType(target),
  });
}

/** Replaces the scalar `target` with what `computeValue` makes of its current value. */
export function buildModification(
  context: CheckContext,
  target: Expression,
  targetNode: ast.Expression,
  isPostfix: boolean,
  computeValue: (current: Expression) => Expression,
): Expression {
  const { type } = target;
  const assignable = requireAssignable(context, target, targetNode);
  const current = createVariable(type);
  const value = convertImplicitly(context, computeValue(accessVariable(current)), type, targetNode);
  return { kind: 'modification', type, target: assignable, current, value, isPostfix };
}

function requireAssignable(context: CheckContext, target: Expression, node: ast.Expression): Expression {
  const messageName = findAssignmentError(target);
  if (messageName) throwCompileError(node, messageName, { name: describeExpression(node) });
  const isComputed = target.kind === 'conditional' || target.kind === 'assignment' || target.kind === 'modification';
  return isComputed ? createDereference(createAddress(context, target, node), target.type, null) : target;
}

function findAssignmentError(target: Expression): string | null {
  if (target.kind === 'functionAddress') return 'assignmentToFunction';
  if (target.type.kind === 'array') return 'assignmentToArray';
  if (!isLvalue(target) && target.type.kind !== 'record') return 'assignmentToValue';
  return target.type.isConst ? 'assignmentToConstant' : null;
}

function buildObjectAssignment(
  context: CheckContext,
  target: Expression,
  type: RecordType,
  value: Argument,
  node: ast.AssignmentExpression,
): Expression {
  requireAssignable(context, target, node.target);
  const isCopy = value.kind !== 'initializerList' && rankObjectView(value.type, type) === Rank.Exact;
  const operators = isCopy ? [] : listMethodCandidates(context, type, 'operator=', [value]);
  const best = findBestCandidate(
    context,
    operators.map((symbol) => ({ symbol, object: target, args: [value] })),
    node,
  );
  if (best) return buildCall(context, best.symbol, target, [value], node);

  const address = bindObject(context, convertImplicitly(context, value, type, node), (source) =>
    bindObject(context, target, (object) =>
      createSequence([buildCopy(context, 'operator=', object, source, node)], createAddress(context, object)),
    ),
  );
  return createDereference(address, type, null);
}
