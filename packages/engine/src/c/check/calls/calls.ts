import { throwCompileError } from '../../compile-error';
import { type Callable, type Expression, type NativeImplementation, removeConversions } from '../../ir';
import type * as ast from '../../syntax';
import { createPointerType, type CType, formatType, type FunctionType, VOID_TYPE } from '../../types';
import {
  accessVariable,
  bindObject,
  createAddress,
  createClear,
  createSequence,
  createVariable,
  followReference,
} from '../builders';
import { loadVirtualMethod } from '../classes/virtual-methods';
import { type CheckContext, runInScope } from '../context';
import type { Argument } from '../conversions/conversion-ranks';
import { convertToOperand } from '../conversions/conversions';
import { markFunctionUsed } from '../declarations/functions';
import { checkArgument, checkArguments, checkExpression } from '../expressions/expressions';
import { accessSymbol, findImplicitObject, rejectMethodWithoutObject, resolveMember } from '../expressions/members';
import { describeExpression } from '../expressions/source-text';
import { checkAccess, findSymbol, getOverloads, resolveName } from '../names/names';
import { addArgumentDependentFunctions } from '../names/namespaces';
import type { FunctionSymbol, NameSymbol } from '../names/scope';
import { createTemporary } from '../objects/lifetimes';
import { requireCandidates } from '../templates/function-templates';
import { convertArguments, packVariadicArguments } from './arguments';
import { findOperatorCall } from './operator-overloads';
import { checkArgumentCount, resolveOverload } from './overloads';

export function checkCall(context: CheckContext, node: ast.CallExpression): Expression {
  const { callee } = node;
  if (callee.kind !== 'name' && callee.kind !== 'member') {
    return buildIndirectCall(context, checkExpression(context, callee), checkArguments(context, node.args), node);
  }
  const isPlainName = callee.kind === 'name' && callee.scope.length === 0;
  const found =
    callee.kind === 'member'
      ? resolveMember(context, callee)
      : { symbol: isPlainName ? findSymbol(context, callee.name) : resolveName(context, callee), object: null };
  // Only a function of a namespace can be found by its arguments alone.
  if (!found.symbol && !context.namespaceFunctionNames.has(callee.name)) {
    found.symbol = resolveUndeclaredCallee(context, callee);
  }
  const args = checkArguments(context, node.args);
  const { object } = found;
  const isMethod = getOverloads(found.symbol)[0]?.membership;
  const hasDependentLookup = isPlainName && !isMethod && context.namespaceFunctionNames.has(callee.name);
  const symbol =
    (hasDependentLookup ? addArgumentDependentFunctions(context, found.symbol, callee.name, args) : found.symbol) ??
    resolveUndeclaredCallee(context, callee);
  if (symbol.kind !== 'functions') {
    return buildIndirectCall(context, accessSymbol(context, symbol, object, callee), args, node);
  }
  const overloads = requireCandidates(context, symbol, args, callee);
  const { membership } = overloads[0];
  const receiver = object ?? (membership && findImplicitObject(context, membership.owner));
  const overload = resolveOverload(context, overloads, receiver, args, node);
  if (overload.hasThis && !receiver) throwCompileError(node, 'objectRequired', { name: callee.name });
  return buildCall(context, overload, receiver, args, node, callee.scope.length === 0);
}

function resolveUndeclaredCallee(context: CheckContext, callee: ast.NameExpression | ast.MemberExpression): NameSymbol {
  if (callee.kind === 'name') rejectMethodWithoutObject(context, callee);
  return resolveName(context, callee);
}

/** Calls a chosen function. With `isVirtualCall` false, as for `Base::method()`, no override is looked up. */
export function buildCall(
  context: CheckContext,
  symbol: FunctionSymbol,
  object: Expression | null,
  args: readonly Argument[],
  position: ast.SourcePosition,
  isVirtualCall = true,
): Expression {
  const { name, type, membership } = symbol;
  if (membership) checkAccess(context, membership, name, position);
  markFunctionUsed(context, symbol);
  if (symbol.specialDefinition === 'delete') throwCompileError(position, 'deletedFunction', { name });
  const defaults = symbol.defaultArguments
    .slice(args.length)
    .flatMap((node) => (node ? runInScope(context, symbol.scope, () => checkArgument(context, node)) : []));
  const converted = convertArguments(context, type, args.concat(defaults), position);
  const values = symbol.native ? converted : packVariadicArguments(context, type, converted, position);

  for (const handler of name === 'attachInterrupt' ? values.map(removeConversions) : []) {
    if (handler.kind === 'functionAddress') context.interruptHandlers.add(handler.callable);
  }
  return buildResult(context, type.returnType, `${name}()`, position, (resultAddress) => {
    const createCall = (callee: Callable | Expression, receiver: Expression | null): Expression => {
      const thisAddress = receiver && createAddress(context, receiver);
      return { kind: 'call', type: symbol.resultType, callee, thisAddress, resultAddress, args: values, position };
    };
    if (!symbol.hasThis || !object) return createCall(symbol, null);
    if (symbol.virtualIndex < 0 || !isVirtualCall) return createCall(symbol, object);
    return bindObject(context, object, (receiver) =>
      createCall(loadVirtualMethod(context, receiver, symbol), receiver),
    );
  });
}

function buildIndirectCall(
  context: CheckContext,
  callee: Expression,
  args: readonly Argument[],
  node: ast.CallExpression,
): Expression {
  const overloadedCall = findOperatorCall(context, '()', callee, args, node);
  if (overloadedCall) return overloadedCall;
  const name = describeExpression(node.callee);
  const pointer = convertToOperand(context, callee, node);
  const type = pointer.type.kind === 'pointer' ? pointer.type.target : null;
  if (type?.kind !== 'function') throwCompileError(node, 'notFunction', { name, typeName: formatType(callee.type) });
  const minCount = type.parameterTypes.length;
  checkArgumentCount(name, args.length, { minCount, maxCount: type.isVariadic ? Infinity : minCount }, node);
  const values = packVariadicArguments(context, type, convertArguments(context, type, args, node), node);
  return buildResult(context, type.returnType, `${name}()`, node, (resultAddress) => {
    return {
      kind: 'call',
      type: getResultType(type),
      callee: pointer,
      thisAddress: null,
      resultAddress,
      args: values,
      position: node,
    };
  });
}

/** Returns the type that a function leaves in a register. */
export function getResultType({ returnType }: FunctionType): CType {
  return returnType.kind === 'record' ? VOID_TYPE : returnType;
}

function buildResult(
  context: CheckContext,
  returnType: CType,
  name: string,
  position: ast.SourcePosition,
  createCall: (resultAddress: Expression | null) => Expression,
): Expression {
  if (returnType.kind !== 'record') return followReference(createCall(null), name);
  return createTemporary(context, returnType, position, (object) =>
    createSequence([createClear(object), createCall(createAddress(context, object))]),
  );
}

/** Calls a native function of the compiler's own with scalar arguments. */
export function buildIntrinsicCall(
  native: NativeImplementation,
  type: CType,
  args: Expression[],
  position: ast.SourcePosition,
): Expression {
  const callee: Callable = {
    kind: 'callable',
    name: '',
    resultType: type,
    isConstexpr: false,
    definition: null,
    native,
  };
  return { kind: 'call', type, callee, thisAddress: null, resultAddress: null, args, position };
}

export function createFunctionAddress(
  context: CheckContext,
  overloads: readonly FunctionSymbol[],
  position: ast.SourcePosition,
): Expression {
  const [symbol] = overloads;
  const { name, native } = symbol;
  if (symbol.hasThis) throwCompileError(position, 'methodNotCalled', { name });
  const isSupported = native
    ? !symbol.type.isVariadic && symbol.type.returnType.kind !== 'record'
    : overloads.length === 1;
  if (!isSupported) throwCompileError(position, 'unsupportedFunctionAddress', { name });
  const type = createPointerType(context.profile, symbol.type);
  markFunctionUsed(context, symbol);
  if (!native) return { kind: 'functionAddress', type, callable: symbol, position };

  // A native function has no code address, so the pointer leads to a function that calls it.
  const parameters = symbol.type.parameterTypes.map((parameterType) => createVariable(parameterType));
  const value = buildIntrinsicCall(native, symbol.resultType, parameters.map(accessVariable), position);
  const { line } = position;
  symbol.wrapper ??= {
    ...symbol,
    definition: {
      parameters,
      body: { kind: 'block', statements: [{ kind: 'return', line, value }] },
      line,
      endLine: line,
    },
  };
  return { kind: 'functionAddress', type, callable: symbol.wrapper, position };
}
