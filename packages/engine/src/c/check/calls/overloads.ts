import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type { SourcePosition } from '../../syntax';
import { isArithmeticType, removeReference } from '../../types';
import { type CheckContext, countWork } from '../context';
import { type Argument, Rank, rankConversion } from '../conversions/conversion-ranks';
import { formatArgumentType } from '../conversions/conversions';
import type { FunctionSymbol } from '../names/scope';

const PRINT_METHOD_NAMES = ['print', 'println'];

/** A function with what it would be called on. An operator's first operand is `object` only for a method. */
export interface Candidate {
  symbol: FunctionSymbol;
  object: Expression | null;
  args: readonly Argument[];
}

interface RankedCandidate {
  candidate: Candidate;
  ranks: number[];
  worstRank: number;
}

function countRequiredArguments({ defaultArguments }: FunctionSymbol): number {
  return defaultArguments.lastIndexOf(null) + 1;
}

export function acceptsArgumentCount(symbol: FunctionSymbol, argumentCount: number): boolean {
  const { parameterTypes, isVariadic } = symbol.type;
  return argumentCount >= countRequiredArguments(symbol) && (isVariadic || argumentCount <= parameterTypes.length);
}

function rankObject({ hasThis, native, type }: FunctionSymbol, object: Expression): number {
  if (!hasThis || native || type.isConst === object.type.isConst) return Rank.Exact;
  return type.isConst ? Rank.Exact + 1 : Rank.Permissive;
}

function rankCandidate(context: CheckContext, candidate: Candidate, allowsUserDefined: boolean): RankedCandidate {
  const { symbol, object, args } = candidate;
  const { parameterTypes } = symbol.type;
  const ranks = args.map((argument, index) =>
    index < parameterTypes.length
      ? rankConversion(context, argument, parameterTypes[index], allowsUserDefined)
      : Rank.Ellipsis,
  );
  if (object) ranks.unshift(rankObject(symbol, object));
  return { candidate, ranks, worstRank: ranks.reduce((worst, rank) => Math.max(worst, rank), Rank.Exact) };
}

/** Where neither fits every argument at least as well, gcc prefers the one whose worst conversion is better. */
function isBetterCandidate(left: RankedCandidate, right: RankedCandidate): boolean {
  const hasBetter = left.ranks.some((rank, index) => rank < right.ranks[index]);
  const hasWorse = left.ranks.some((rank, index) => rank > right.ranks[index]);
  if (!hasBetter && !hasWorse) return left.candidate.symbol.generality < right.candidate.symbol.generality;
  return hasBetter && (!hasWorse || left.worstRank < right.worstRank);
}

/** Returns null if no candidate accepts its arguments. */
export function findBestCandidate(
  context: CheckContext,
  candidates: readonly Candidate[],
  position: SourcePosition,
): Candidate | null {
  const arityMatches = candidates.filter(({ symbol, args }) => {
    if (!symbol.native) countWork(context, position);
    return acceptsArgumentCount(symbol, args.length);
  });
  const listViable = (allowsUserDefined: boolean, rankLimit: Rank): RankedCandidate[] =>
    arityMatches
      .map((candidate) => rankCandidate(context, candidate, allowsUserDefined))
      .filter(({ worstRank }) => worstRank < rankLimit);
  // User-defined conversions are slow to find, and lose to any candidate that needs none.
  let viable = listViable(false, Rank.UserDefined);
  if (viable.length === 0) viable = listViable(true, Rank.None);
  if (viable.length === 0) return null;
  const best = viable.reduce((leader, ranked) => (isBetterCandidate(ranked, leader) ? ranked : leader));
  const { symbol, args } = best.candidate;
  // A library's signatures only approximate the real headers, except for which numbers they take.
  const isAmbiguityCertain =
    !symbol.native || best.worstRank >= Rank.Permissive || symbol.type.parameterTypes.every(isArithmeticType);
  if (isAmbiguityCertain && viable.some((ranked) => ranked !== best && !isBetterCandidate(best, ranked))) {
    if (best.worstRank >= Rank.Permissive) return null;
    throwCompileError(position, 'ambiguousCall', {
      name: symbol.name,
      typeNames: args.map(formatArgumentType).join(', '),
    });
  }
  return best.candidate;
}

/** Chooses among the non-empty `overloads`. If only one takes so many arguments, converting them reports any error. */
export function resolveOverload(
  context: CheckContext,
  overloads: readonly FunctionSymbol[],
  object: Expression | null,
  args: readonly Argument[],
  position: SourcePosition,
): FunctionSymbol {
  const [{ name }] = overloads;
  const arityMatches = overloads.filter((symbol) => acceptsArgumentCount(symbol, args.length));
  if (arityMatches.length === 1) return arityMatches[0];
  const best = findBestCandidate(
    context,
    arityMatches.map((symbol) => ({ symbol, object, args })),
    position,
  );
  if (best) return best.symbol;
  const minCount = Math.min(...overloads.map(countRequiredArguments));
  const maxCount = Math.max(...overloads.map(({ type }) => (type.isVariadic ? Infinity : type.parameterTypes.length)));
  checkArgumentCount(name, args.length, { minCount, maxCount }, position);
  if (object && PRINT_METHOD_NAMES.includes(name) && args.length === 2) {
    throwCompileError(position, 'printTakesOneValue', { name });
  }
  return throwCompileError(position, 'noMatchingOverload', {
    name,
    typeNames: args.map(formatArgumentType).join(', '),
  });
}

export function checkArgumentCount(
  name: string,
  actualCount: number,
  { minCount, maxCount }: { minCount: number; maxCount: number },
  position: SourcePosition,
): void {
  if (actualCount < minCount) {
    throwCompileError(position, 'tooFewArguments', { name, expectedCount: minCount, actualCount });
  }
  if (actualCount > maxCount) {
    throwCompileError(position, 'tooManyArguments', { name, expectedCount: maxCount, actualCount });
  }
}

/** True for a copy constructor or a copy assignment operator. */
export function takesOwnClass(symbol: FunctionSymbol): boolean {
  const [parameterType] = symbol.type.parameterTypes;
  const type = parameterType && removeReference(parameterType);
  return type?.kind === 'record' && type.record === symbol.membership?.owner.record && acceptsArgumentCount(symbol, 1);
}
