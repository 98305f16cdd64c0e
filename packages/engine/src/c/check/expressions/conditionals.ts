import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import { type CType, getCommonType, isArithmeticType, isSameType, isScopedEnum, VOID_TYPE } from '../../types';
import { createAddress, createDereference, isLvalue } from '../builders';
import { createConversion } from '../constants/constants';
import type { CheckContext } from '../context';
import { Rank, rankConversion } from '../conversions/conversion-ranks';
import { decayValue, formatArgumentType } from '../conversions/conversions';
import { initializeFrom } from '../objects/initializers';
import { createTemporary } from '../objects/lifetimes';
import { checkCondition, checkExpression } from './expressions';

export function checkConditional(context: CheckContext, node: ast.ConditionalExpression): Expression {
  const condition = checkCondition(context, node.condition);
  const checkBranch = (branch: ast.Expression): Expression => decayValue(context, checkExpression(context, branch));
  const branches = [checkBranch(node.consequent), checkBranch(node.alternate)];
  const type = findCommonType(context, branches[0], branches[1]);
  if (!type) {
    const [leftType, rightType] = branches.map(formatArgumentType);
    throwCompileError(node, 'invalidOperands', { operator: '?:', leftType, rightType });
  }
  const hasEqualTypes = isSameType(branches[0].type, branches[1].type);

  function selectBranch(resultType: CType, buildBranch: (branch: Expression) => Expression): Expression {
    const [consequent, alternate] = branches.map(buildBranch);
    if (condition.kind === 'constant' && resultType.kind !== 'void') {
      return condition.value === 0 ? alternate : consequent;
    }
    return { kind: 'conditional', type: resultType, condition, consequent, alternate };
  }

  if (type.kind !== 'record') {
    const keepsBranches = type.kind === 'void' || (hasEqualTypes && isSameType(type, branches[0].type));
    return selectBranch(type, (branch) => (keepsBranches ? branch : createConversion(branch, type)));
  }
  if (hasEqualTypes && branches.every(isLvalue)) {
    return createDereference(
      createAddress(
        context,
        selectBranch(type, (branch) => branch),
      ),
      type,
      null,
    );
  }
  return createTemporary(context, type, node, (object) =>
    selectBranch(VOID_TYPE, (branch) => initializeFrom(context, object, branch, node)),
  );
}

function findCommonType(context: CheckContext, left: Expression, right: Expression): CType | null {
  if (left.type.kind === 'void' || right.type.kind === 'void') return VOID_TYPE;
  if (isArithmeticType(left.type) && isArithmeticType(right.type)) {
    if (context.isCpp && isSameType(left.type, right.type)) return left.type.isConst ? left.type : right.type;
    return isScopedEnum(left.type) || isScopedEnum(right.type)
      ? null
      : getCommonType(context.profile, left.type, right.type);
  }
  // An integer becomes a pointer, never the other way around.
  const rankBranch = (branch: Expression, target: CType): number =>
    branch.type.kind === 'pointer' && target.kind === 'integer'
      ? Rank.None
      : rankConversion(context, branch, target, true);
  const toLeftRank = rankBranch(right, left.type);
  const toRightRank = rankBranch(left, right.type);
  if (Math.min(toLeftRank, toRightRank) === Rank.None) return null;
  return toLeftRank <= toRightRank ? left.type : right.type;
}
