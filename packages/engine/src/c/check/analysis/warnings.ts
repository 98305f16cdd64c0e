import type { Expression, Variable } from '../../ir';
import type * as ast from '../../syntax';
import { formatType, getByteSize, getIntegerRange, isBoolType, isSameType, setConst } from '../../types';
import { computeUnwrapped, createConstant } from '../constants/constants';
import { type CheckContext, reportWarning } from '../context';
import { isNullPointerConstant } from '../conversions/conversion-ranks';
import { getLiteralBytes } from '../expressions/literals';
import { describeExpression } from '../expressions/source-text';

const CLOCK_FUNCTION_NAMES = ['millis', 'micros'];
const LITERAL_KINDS = ['integer', 'character', 'boolean'];
const EQUALITY_OPERATORS = ['==', '!='];
const ORDERING_OPERATORS = ['<', '<=', '>', '>='];

export function warnAboutCondition(context: CheckContext, node: ast.Expression, condition: Expression): void {
  if (node.kind === 'assignment' && node.operator === null && !node.isParenthesized) {
    reportWarning(context, node, 'assignmentInCondition', { name: describeExpression(node.target) });
  }
  const operand = findConstantAssignment(node);
  if (operand && operand !== node) {
    reportWarning(context, operand, 'assignmentInCondition', { name: describeExpression(operand.target) });
  }
  warnAboutUncalledFunction(context, condition, node);
}

/** An operand of `&&` or `||` needs its parentheses anyway, so it is suspect if it assigns a literal. */
function findConstantAssignment(node: ast.Expression): ast.AssignmentExpression | null {
  if (node.kind === 'assignment') {
    return node.operator === null && LITERAL_KINDS.includes(node.value.kind) ? node : null;
  }
  if (node.kind !== 'binary' || (node.operator !== '&&' && node.operator !== '||')) return null;
  return findConstantAssignment(node.left) ?? findConstantAssignment(node.right);
}

function warnAboutUncalledFunction(context: CheckContext, value: Expression, position: ast.SourcePosition): void {
  if (value.kind === 'functionAddress') {
    reportWarning(context, position, 'functionNotCalled', { name: value.callable.name });
  }
}

/** Inside a function, `void blink();` declares and does not call. With `extern`, the declaration is intentional. */
export function warnAboutLocalPrototype(context: CheckContext, node: ast.FunctionDeclaration): void {
  const { returnType } = node.type;
  if (context.isCpp && node.storage !== 'extern' && returnType.kind === 'builtin' && returnType.name === 'void') {
    reportWarning(context, node, 'declarationForCall', { name: node.name });
  }
}

/** In `setup`, `int best = EEPROM.read(0);` is meant as an assignment to the global, which `loop` reads. */
export function warnAboutShadowedGlobal(context: CheckContext, { name, type, position }: Variable): void {
  const { globalScope } = context;
  if (context.function?.symbol.name !== 'setup' || context.scope.parent !== globalScope || type.isConst) return;
  const symbol = globalScope.symbols.get(name);
  if (symbol?.kind === 'variable' && isSameType(symbol.variable.type, type)) {
    reportWarning(context, position, 'shadowedGlobal', { name, declarationLine: symbol.variable.position.line });
  }
}

/** An empty loop is a common way to wait, so it is suspect only when a block follows it. */
export function warnAboutEmptyBody(
  context: CheckContext,
  node: ast.Statement,
  nextNode: ast.Statement | undefined,
): void {
  const isLoopBeforeBlock = (node.kind === 'for' || node.kind === 'while') && nextNode?.kind === 'block';
  const body = node.kind === 'if' && !node.alternate ? node.consequent : isLoopBeforeBlock ? node.body : null;
  if (body?.kind === 'empty') reportWarning(context, body, 'emptyBody', { keyword: node.kind });
}

export function warnAboutUnusedValue(context: CheckContext, node: ast.Expression, expression: Expression): void {
  if (node.kind === 'binary' && node.operator === '==') {
    reportWarning(context, node, 'unusedComparison', { name: describeExpression(node.left) });
  } else if (node.kind === 'binary' && expression.kind === 'arithmetic') {
    reportWarning(context, node, 'unusedResult', { text: describeExpression(node) });
  }
  warnAboutUncalledFunction(context, expression, node);
}

/** `volts = reading * 0,5` is valid: the comma operator discards its left side's value. */
export function warnAboutComma(context: CheckContext, node: ast.BinaryExpression): void {
  if (
    findEdgeOperand(node.left, 'right').kind === 'integer' &&
    findEdgeOperand(node.right, 'left').kind === 'integer'
  ) {
    reportWarning(context, node, 'commaInNumber');
  }
}

function findEdgeOperand(node: ast.Expression, side: 'left' | 'right'): ast.Expression {
  if (node.kind === 'assignment') return findEdgeOperand(side === 'left' ? node.target : node.value, side);
  return node.kind === 'binary' ? findEdgeOperand(node[side], side) : node;
}

/** Both `"Score: " + score` and `text == '1'` on a String compile, as operations on addresses. */
export function warnAboutTextOperands(
  context: CheckContext,
  node: ast.BinaryExpression,
  left: Expression,
  right: Expression,
): void {
  if (!context.isCpp || right.type.kind !== 'integer') return;
  if (node.operator === '+' && getLiteralBytes(left)) reportWarning(context, node, 'textAddition');
  const isString = left.type.kind === 'record' && left.type.record.nativeClass?.name === 'String';
  if (isString && EQUALITY_OPERATORS.includes(node.operator) && !isNullPointerConstant(right)) {
    reportWarning(context, node, 'stringComparedWithNumber', {
      name: describeExpression(node.left),
      operator: node.operator,
    });
  }
}

/** `key == 1 || 2` is always true. */
export function warnAboutBareAlternative(context: CheckContext, { operator, left, right }: ast.BinaryExpression): void {
  const isComparison = left.kind === 'binary' && EQUALITY_OPERATORS.includes(left.operator);
  if (isComparison && (right.kind === 'character' || (right.kind === 'integer' && right.value > 1))) {
    reportWarning(context, right, 'bareAlternative', {
      name: describeExpression(left.left),
      comparison: left.operator,
      operator,
    });
  }
}

export function warnAboutComparison(
  context: CheckContext,
  node: ast.BinaryExpression,
  left: Expression,
  right: Expression,
): void {
  if (getLiteralBytes(left) || getLiteralBytes(right)) {
    const hasNumber = left.type.kind === 'integer' || right.type.kind === 'integer';
    reportWarning(context, node, hasNumber ? 'textAsNumber' : 'textComparison');
  } else if (
    node.left.kind === 'binary' &&
    [node.operator, node.left.operator].every((operator) => ORDERING_OPERATORS.includes(operator))
  ) {
    reportWarning(context, node, 'chainedComparison');
  } else if (right.type.kind === 'integer' && !isNullPointerConstant(right)) {
    warnAboutUncalledFunction(context, left, node);
  }
}

/** Warns about a signed constant operation, such as `1000 * 60`, whose result does not fit its type. */
export function warnAboutOverflow(
  context: CheckContext,
  operator: ast.ArithmeticOperator,
  left: Expression,
  right: Expression,
  position: ast.SourcePosition,
): void {
  const { type } = left;
  if (left.kind !== 'constant' || right.kind !== 'constant' || type.kind !== 'integer' || !type.isSigned) return;
  if (operator !== '+' && operator !== '-' && operator !== '*' && operator !== '<<') return;
  const exactValue = computeUnwrapped(operator, left.value, right.value);
  const { min, max } = getIntegerRange(type);
  // Shifting into the sign bit is the usual way to write that bit's mask.
  if (exactValue >= min && exactValue <= (operator === '<<' ? max - min : max)) return;
  const suffix = type.rank > context.types.int.rank ? 'LL' : 'L';
  reportWarning(context, position, 'constantOverflow', {
    text: `${left.value} ${operator} ${right.value}`,
    typeName: type.name,
    value: String(createConstant(exactValue, type).value),
    suggestion: `${left.value}${suffix} ${operator} ${right.value}`,
  });
}

/** Warns about an implicit conversion of `value` to `converted` that loses its meaning. */
export function warnAboutConversion(
  context: CheckContext,
  value: Expression,
  converted: Expression,
  position: ast.SourcePosition,
): void {
  const source = value.type;
  const target = converted.type;
  if (value === converted || isBoolType(target) || isNullPointerConstant(value)) return;
  const getTypeName = (): string => formatType(setConst(target, false));
  if ((source.kind === 'pointer') !== (target.kind === 'pointer')) {
    warnAboutUncalledFunction(context, value, position);
    const isText = value.kind === 'address' && getLiteralBytes(value.operand) !== null;
    const isArray = value.kind === 'address' && value.operand.type.kind === 'array';
    reportWarning(context, position, isText ? 'textAsNumber' : isArray ? 'arrayAsNumber' : 'pointerNumberMix', {
      sourceType: formatType(source),
      targetType: getTypeName(),
    });
  }
  if (source.kind !== 'integer' || target.kind !== 'integer' || getByteSize(target) >= getByteSize(source)) return;
  const { min, max } = getIntegerRange(target);
  if (value.kind === 'call' && value.callee.kind === 'callable' && CLOCK_FUNCTION_NAMES.includes(value.callee.name)) {
    reportWarning(context, position, 'clockTruncated', { name: value.callee.name, typeName: getTypeName(), max });
  }
  // `char c = 0xFF` and `byte mask = ~0x80` are meant as bit patterns.
  const maxBitPatternValue = target.size === 1 ? max - min : max;
  if (
    value.kind === 'constant' &&
    converted.kind === 'constant' &&
    (value.value > maxBitPatternValue || value.value < min - max - 1)
  ) {
    const params = { text: String(value.value), typeName: getTypeName(), min, max, value: String(converted.value) };
    reportWarning(context, position, 'constantTruncated', params);
  }
}
