import type { Expression } from '../../ir';
import type { SourcePosition } from '../../syntax';
import { isSameType, removeReference } from '../../types';
import { type CheckContext, getClassInfo } from '../context';
import type { Argument } from '../conversions/conversion-ranks';
import { findMember, findSymbol } from '../names/names';
import { addArgumentDependentFunctions } from '../names/namespaces';
import { type FunctionSymbol, getNamespaceScope } from '../names/scope';
import { listCandidates } from '../templates/function-templates';
import { buildCall } from './calls';
import { type Candidate, findBestCandidate } from './overloads';

function isObjectOperand(operand: Argument): boolean {
  return operand.kind !== 'initializerList' && operand.type.kind === 'record';
}

function isEnumOperand(operand: Argument): boolean {
  return operand.kind !== 'initializerList' && operand.type.kind === 'integer' && operand.type.enumeration !== null;
}

/** With no object among the operands, the built-in operator wins unless the overload is declared for these enums. */
function matchesEnumOperands(symbol: FunctionSymbol, operands: readonly Argument[]): boolean {
  return symbol.type.parameterTypes.map(removeReference).every((type, index) => {
    const operand: Argument | undefined = operands[index];
    if (!operand || operand.kind === 'initializerList' || type.kind === 'record') return false;
    return type.kind !== 'integer' || !type.enumeration || isSameType(type, operand.type);
  });
}

/** Returns the call of the user's or a library's `operator`, or null if the built-in operator applies. */
export function findOperatorCall(
  context: CheckContext,
  operator: string,
  first: Expression,
  rest: readonly Argument[],
  position: SourcePosition,
): Expression | null {
  if (!context.isCpp) return null;
  const hasObject = isObjectOperand(first) || rest.some(isObjectOperand);
  if (!hasObject && !isEnumOperand(first) && !rest.some(isEnumOperand)) return null;

  const name = `operator${operator}`;
  const operands = [first, ...rest];
  const methods =
    first.type.kind === 'record' ? findMember(context, getClassInfo(context, first.type.record), name) : undefined;
  const candidates: Candidate[] = listCandidates(context, methods, rest, position).map((symbol) => ({
    symbol,
    object: first,
    args: rest,
  }));
  const functions = addArgumentDependentFunctions(
    context,
    findSymbol(context, name, getNamespaceScope(context.scope)),
    name,
    operands,
  );
  for (const symbol of listCandidates(context, functions, operands, position)) {
    if (hasObject || matchesEnumOperands(symbol, operands)) candidates.push({ symbol, object: null, args: operands });
  }
  const best = findBestCandidate(context, candidates, position);
  return best && buildCall(context, best.symbol, best.object, best.args, position);
}
