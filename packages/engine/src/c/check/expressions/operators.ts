import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import {
  type ArithmeticType,
  type CType,
  getCommonType,
  isArithmeticType,
  isSameType,
  isScopedEnum,
  promoteType,
} from '../../types';
import { trackIntegerDivision } from '../analysis/integer-division';
import {
  warnAboutBareAlternative,
  warnAboutComma,
  warnAboutComparison,
  warnAboutOverflow,
  warnAboutTextOperands,
} from '../analysis/warnings';
import { createSequence } from '../builders';
import { findOperatorCall } from '../calls/operator-overloads';
import {
  createArithmetic,
  createComparison,
  createConstant,
  createConversion,
  createLogical,
} from '../constants/constants';
import type { CheckContext } from '../context';
import { convertToCondition, convertToOperand, decayValue, formatArgumentType } from '../conversions/conversions';
import { checkExpression } from './expressions';
import { getLiteralBytes } from './literals';
import { checkAddressOf, checkDereference, offsetPointer, subtractPointers } from './pointers';
import { describeExpression } from './source-text';

const INTEGER_OPERATORS: readonly string[] = ['%', '<<', '>>', '&', '|', '^'];

/** The type of a comparison or a logical operation. */
function getTruthType({ isCpp, types }: CheckContext): CType {
  return isCpp ? types.bool : types.int;
}

function isNumberType(type: CType): type is ArithmeticType {
  return isArithmeticType(type) && !isScopedEnum(type);
}

export function checkUnary(context: CheckContext, node: ast.UnaryExpression): Expression {
  const { operator } = node;
  if (operator === '&') return checkAddressOf(context, node);
  if (operator === '*') return checkDereference(context, node);
  const operand = checkExpression(context, node.operand);
  const overloadedCall = findOperatorCall(context, operator, operand, [], node);
  if (overloadedCall) return overloadedCall;
  if (operator === '!') {
    const condition = convertToCondition(context, operand, node);
    return createComparison('==', condition, createConstant(0, condition.type), getTruthType(context));
  }

  const value = convertToOperand(context, operand, node);
  if (!isNumberType(value.type) || (operator === '~' && value.type.kind === 'float')) {
    throwCompileError(node, 'invalidOperand', { operator, typeName: formatArgumentType(value) });
  }
  const type = promoteType(context.profile, value.type);
  const promoted = createConversion(value, type);
  if (operator === '+') return promoted;
  if (operator === '~') return createArithmetic('^', promoted, createConstant(-1, type));
  // For a float, subtracting from -0 also negates 0.
  return createArithmetic('-', createConstant(-0, type), promoted);
}

export function checkBinary(context: CheckContext, node: ast.BinaryExpression): Expression {
  return buildBinary(context, node, checkExpression(context, node.left), checkExpression(context, node.right));
}

export function buildBinary(
  context: CheckContext,
  node: ast.BinaryExpression,
  left: Expression,
  right: Expression,
): Expression {
  const { operator } = node;
  if (operator === ',') {
    warnAboutComma(context, node);
    return createSequence([left], decayValue(context, right));
  }
  warnAboutTextOperands(context, node, left, right);
  const overloadedCall = findOperatorCall(context, operator, left, [right], node);
  if (overloadedCall) return overloadedCall;
  switch (operator) {
    case '&&':
    case '||': {
      warnAboutBareAlternative(context, node);
      const [leftCondition, rightCondition] = [left, right].map((operand) =>
        convertToCondition(context, operand, node),
      );
      return createLogical(operator, leftCondition, rightCondition, getTruthType(context));
    }
    case '==':
    case '!=':
    case '<':
    case '<=':
    case '>':
    case '>=':
      warnAboutComparison(context, node, left, right);
      return buildComparison(
        context,
        operator,
        convertToOperand(context, left, node),
        convertToOperand(context, right, node),
        node,
      );
    default: {
      const result = buildArithmetic(context, operator, left, right, node, node.right);
      trackIntegerDivision(context, node, left, right, result);
      return result;
    }
  }
}

function buildComparison(
  context: CheckContext,
  operator: ast.ComparisonOperator,
  left: Expression,
  right: Expression,
  position: ast.SourcePosition,
): Expression {
  const type = findComparisonType(context, left.type, right.type) ?? throwOperandError(operator, left, right, position);
  return createComparison(operator, createConversion(left, type), createConversion(right, type), getTruthType(context));
}

function findComparisonType(context: CheckContext, left: CType, right: CType): CType | null {
  if ((isScopedEnum(left) || isScopedEnum(right)) && !isSameType(left, right)) return null;
  if (isArithmeticType(left) && isArithmeticType(right)) return getCommonType(context.profile, left, right);
  if (![left, right].every((type) => type.kind === 'pointer' || type.kind === 'integer')) return null;
  return left.kind === 'pointer' ? left : right;
}

/** Applies a built-in arithmetic operator. `rightNode` names the divisor in a runtime error. */
export function buildArithmetic(
  context: CheckContext,
  operator: ast.ArithmeticOperator,
  leftOperand: Expression,
  rightOperand: Expression,
  position: ast.SourcePosition,
  rightNode: ast.Expression | null,
): Expression {
  const left = convertToOperand(context, leftOperand, position);
  const right = convertToOperand(context, rightOperand, position);
  if (!isNumberType(left.type) || !isNumberType(right.type)) {
    const result = buildPointerArithmetic(context, operator, left, right, position);
    if (result) return result;
    if (operator === '+' && (getLiteralBytes(leftOperand) || getLiteralBytes(rightOperand))) {
      throwCompileError(position, 'textAddition');
    }
    return throwOperandError(operator, left, right, position);
  }

  if (INTEGER_OPERATORS.includes(operator) && (left.type.kind === 'float' || right.type.kind === 'float')) {
    throwCompileError(
      position,
      operator === '%' ? 'floatRemainder' : operator === '^' ? 'floatXor' : 'floatBitOperator',
      { operator },
    );
  }
  const isShift = operator === '<<' || operator === '>>';
  const type = isShift
    ? promoteType(context.profile, left.type)
    : getCommonType(context.profile, left.type, right.type);
  const convertedLeft = createConversion(left, type);
  const convertedRight = createConversion(right, type);
  warnAboutOverflow(context, operator, convertedLeft, convertedRight, position);
  const divisorName = rightNode && (operator === '/' || operator === '%') ? describeExpression(rightNode) : '';
  return createArithmetic(operator, convertedLeft, convertedRight, divisorName);
}

function buildPointerArithmetic(
  context: CheckContext,
  operator: ast.ArithmeticOperator,
  left: Expression,
  right: Expression,
  position: ast.SourcePosition,
): Expression | null {
  if (operator !== '+' && operator !== '-') return null;
  if (left.type.kind === 'pointer' && right.type.kind === 'integer') {
    return offsetPointer(context, operator, left, right, position);
  }
  if (right.type.kind !== 'pointer') return null;
  if (operator === '+') {
    return left.type.kind === 'integer' ? offsetPointer(context, operator, right, left, position) : null;
  }
  return isSameType(left.type, right.type) ? subtractPointers(context, left, right, position) : null;
}

function throwOperandError(operator: string, left: Expression, right: Expression, position: ast.SourcePosition): never {
  const params = { operator, leftType: formatArgumentType(left), rightType: formatArgumentType(right) };
  return throwCompileError(position, 'invalidOperands', params);
}
