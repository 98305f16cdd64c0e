import type { ConstantValue, Expression } from '../../ir';
import type * as ast from '../../syntax';
import type { CType } from '../../types';
import { type CheckContext, reportWarning } from '../context';
import type { Argument } from '../conversions/conversion-ranks';
import { decayValue } from '../conversions/conversions';
import { describeExpression } from '../expressions/source-text';

/** An integer division that may drop a remainder. */
export interface IntegerDivision {
  node: ast.BinaryExpression;
  /** Null unless both operands are constants. */
  quotient: ConstantValue | null;
}

function reportDivision(context: CheckContext, { node }: IntegerDivision): void {
  const text = describeExpression(node);
  const suggestion = node.right.kind === 'integer' ? `${text}.0` : `(float)${text}`;
  reportWarning(context, node, 'integerDivision', { text, suggestion });
}

/** `reading / 1023 * 5.0` multiplies a fraction of a full scale, which is 0. `size / 1024 * 1024` rounds on purpose. */
function isScaledFraction({ node: { left, right } }: IntegerDivision, product: Expression): boolean {
  const fullScales = product.type.kind === 'float' ? ['255', '1023', '1024'] : ['1023'];
  return left.kind !== 'binary' && fullScales.includes(describeExpression(right));
}

/** Follows integer divisions through sums and products, and warns about a constant one that scales a value wrongly. */
export function trackIntegerDivision(
  context: CheckContext,
  node: ast.BinaryExpression,
  leftOperand: Expression,
  rightOperand: Expression,
  result: Expression,
): void {
  const { integerDivisions } = context;
  const { operator } = node;
  if (!'+-*/'.includes(operator)) return;
  let division = integerDivisions.get(rightOperand) ?? integerDivisions.get(leftOperand);
  if (division && division.quotient !== null) {
    const isZeroFactor = operator === '*' && division.quotient === 0 && division.node.left.kind === 'integer';
    if (result.type.kind === 'float' || (isZeroFactor && result.kind !== 'constant')) reportDivision(context, division);
  }
  if (division && operator === '*' && isScaledFraction(division, result)) reportDivision(context, division);
  if (result.type.kind !== 'integer') return;
  if (operator === '/') {
    const [left, right] = [decayValue(context, leftOperand), decayValue(context, rightOperand)];
    const isExact =
      left.kind === 'constant' && right.kind === 'constant' && Number(left.value) % Number(right.value) === 0;
    if (!isExact) division ??= { node, quotient: result.kind === 'constant' ? result.value : null };
  }
  if (division) integerDivisions.set(result, division);
}

/** `float mean = sum / count` has lost its decimals before it is stored. */
export function warnAboutStoredQuotient(context: CheckContext, value: Argument, targetType: CType): void {
  const division = targetType.kind === 'float' ? context.integerDivisions.get(value) : undefined;
  if (division) reportDivision(context, division);
}
