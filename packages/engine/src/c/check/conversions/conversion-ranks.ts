import type { Expression } from '../../ir';
import type { InitializerList } from '../../syntax';
import {
  type ArithmeticType,
  type CType,
  getByteSize,
  getInheritanceDepth,
  isArithmeticType,
  isBoolType,
  isCompositeType,
  isSameType,
  isScopedEnum,
  promoteType,
  type RecordType,
} from '../../types';
import { isLvalue } from '../builders';
import { acceptsArgumentCount } from '../calls/overloads';
import { type CheckContext, getClassInfo } from '../context';
import { findMember, getOverloads } from '../names/names';
import { CONSTRUCTOR_NAME, CONVERSION_NAME, type FunctionSymbol } from '../names/scope';
import { listMethodCandidates } from '../templates/function-templates';

/** A checked expression, or a braced list, which has no type until it initializes something. */
export type Argument = Expression | InitializerList;

/** How well a value fits a type; lower is better. The gaps leave space for tie-breakers. */
export enum Rank {
  Exact = 0,
  Promotion = 100,
  Conversion = 200,
  PointerToBool = 300,
  UserDefined = 1000,
  Ellipsis = 2000,
  /** Ill-formed, but accepted by gcc in C and by the `-fpermissive` with which Arduino compiles. */
  Permissive = 3000,
  None = 10_000,
}

export interface UserConversion {
  /** A converting constructor or a conversion operator. */
  symbol: FunctionSymbol;
  rank: number;
}

export function isNullPointerConstant(value: Expression): boolean {
  if (value.kind !== 'constant' || value.value !== 0) return false;
  const { type } = value;
  return type.kind === 'pointer' ? type.target.kind === 'void' : type.kind === 'integer' && !type.enumeration;
}

/** Ranks viewing an object of type `source` as one of type `target`: the same type, or a base class. */
export function rankObjectView(source: CType, target: CType): number {
  if (source.kind !== 'record' || target.kind !== 'record') return isSameType(source, target) ? Rank.Exact : Rank.None;
  const depth = getInheritanceDepth(source.record, target.record);
  if (depth < 0) return Rank.None;
  return depth === 0 ? Rank.Exact : Rank.Conversion + depth;
}

export function rankConversion(
  context: CheckContext,
  argument: Argument,
  target: CType,
  allowsUserDefined: boolean,
): number {
  if (target.kind === 'reference') return rankReferenceBinding(context, argument, target.target, allowsUserDefined);
  if (argument.kind === 'initializerList') {
    if (isCompositeType(target)) return allowsUserDefined ? Rank.UserDefined : Rank.None;
    return argument.elements.length <= 1 ? Rank.Conversion : Rank.None;
  }
  if (target.kind !== 'record' && argument.type.kind !== 'record') {
    return rankStandardConversion(context, argument.type, target, isNullPointerConstant(argument));
  }
  const rank = rankObjectView(argument.type, target);
  if (rank !== Rank.None || !allowsUserDefined) return rank;
  const conversion = findUserConversion(context, argument, target);
  if (!conversion) return Rank.None;
  return target.kind === 'record' ? Rank.UserDefined : Rank.UserDefined + conversion.rank;
}

function rankReferenceBinding(
  context: CheckContext,
  argument: Argument,
  target: CType,
  allowsUserDefined: boolean,
): number {
  if (argument.kind !== 'initializerList' && isLvalue(argument)) {
    const rank = rankObjectView(argument.type, target);
    if (rank !== Rank.None && (target.isConst || !argument.type.isConst)) {
      return target.isConst === argument.type.isConst ? rank : rank + 1;
    }
  }
  return target.isConst ? rankConversion(context, argument, target, allowsUserDefined) : Rank.None;
}

function rankStandardConversion(context: CheckContext, source: CType, target: CType, isNull: boolean): number {
  if (isArithmeticType(source)) {
    if (isArithmeticType(target)) return rankArithmeticConversion(context, source, target);
    if (target.kind !== 'pointer' || source.kind === 'float' || source.enumeration) return Rank.None;
    return isNull ? Rank.Conversion : Rank.Permissive;
  }
  if (source.kind !== 'pointer' && source.kind !== 'array') return Rank.None;
  if (target.kind === 'pointer') {
    const rank = rankPointerConversion(
      context,
      source.kind === 'array' ? source.element : source.target,
      target.target,
    );
    return isNull ? Math.min(rank, Rank.Conversion) : rank;
  }
  if (target.kind !== 'integer') return Rank.None;
  return isBoolType(target) ? Rank.PointerToBool : Rank.Permissive;
}

function rankArithmeticConversion(context: CheckContext, source: ArithmeticType, target: ArithmeticType): number {
  if (isSameType(source, target)) return Rank.Exact;
  if (isScopedEnum(source) || isScopedEnum(target)) return Rank.None;
  if (context.isCpp && target.kind === 'integer' && target.enumeration) {
    return source.kind === 'integer' && !source.enumeration ? Rank.Permissive : Rank.None;
  }
  const promoted = source.name === 'float' ? context.types.double : promoteType(context.profile, source);
  return isSameType(promoted, target) ? Rank.Promotion : Rank.Conversion;
}

/** Ranks converting a pointer to `source` into a pointer to `target`. */
function rankPointerConversion(context: CheckContext, source: CType, target: CType): number {
  const toVoidRank = target.kind === 'void' ? Rank.PointerToBool - 2 : Rank.None;
  const rank = Math.min(rankObjectView(source, target), toVoidRank);
  if (rank !== Rank.None) {
    if (source.isConst === target.isConst) return rank;
    return target.isConst ? rank + 1 : Rank.Permissive - 1;
  }
  return !context.isCpp || areSimilarTypes(source, target) ? Rank.Permissive : Rank.None;
}

/** The pointer targets between which `-fpermissive` converts. */
function areSimilarTypes(source: CType, target: CType): boolean {
  if (source.kind === 'void' || target.kind === 'void') return true;
  if (source.kind === 'pointer' && target.kind === 'pointer') return areSimilarTypes(source.target, target.target);
  if (source.kind === 'integer' && target.kind === 'integer') return getByteSize(source) === getByteSize(target);
  return (source.kind === 'function' && target.kind === 'function') || rankObjectView(target, source) !== Rank.None;
}

export function listConversionOperators(context: CheckContext, type: RecordType): FunctionSymbol[] {
  return getOverloads(findMember(context, getClassInfo(context, type.record), CONVERSION_NAME));
}

/** Finds the best constructor of `target` or conversion operator of `value`. A cast may use an `explicit` one. */
export function findUserConversion(
  context: CheckContext,
  value: Expression,
  target: CType,
  isCast = false,
): UserConversion | null {
  const candidates: UserConversion[] = [];
  if (target.kind === 'record') {
    for (const symbol of listMethodCandidates(context, target, CONSTRUCTOR_NAME, [value])) {
      const [parameterType] = symbol.type.parameterTypes;
      if (!parameterType || !acceptsArgumentCount(symbol, 1) || (symbol.isExplicit && !isCast)) continue;
      candidates.push({ symbol, rank: rankConversion(context, value, parameterType, false) });
    }
  }
  for (const symbol of value.type.kind === 'record' ? listConversionOperators(context, value.type) : []) {
    if (symbol.isExplicit && !isCast) continue;
    const { returnType } = symbol.type;
    const resultType = returnType.kind === 'reference' ? returnType.target : returnType;
    const rank = Math.min(
      rankObjectView(resultType, target),
      rankStandardConversion(context, resultType, target, false),
    );
    candidates.push({ symbol, rank });
  }
  let best: UserConversion | null = null;
  for (const candidate of candidates) {
    if (candidate.rank < (best?.rank ?? Rank.Permissive)) best = candidate;
  }
  return best;
}
