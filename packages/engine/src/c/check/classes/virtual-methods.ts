import { throwCompileError } from '../../compile-error';
import type { Expression, Variable } from '../../ir';
import type * as ast from '../../syntax';
import { createArrayType, createPointerType, isSameType, type PointerType, VOID_TYPE } from '../../types';
import {
  accessMember,
  accessVariable,
  createAddress,
  createAssignment,
  createSequence,
  createVariable,
} from '../builders';
import { createConstant } from '../constants/constants';
import type { CheckContext } from '../context';
import { hasSameSignature, markFunctionUsed } from '../declarations/functions';
import type { ClassInfo, FunctionSymbol } from '../names/scope';
import type { RecordLayout } from './record-layout';

function getEntryType(context: CheckContext): PointerType {
  return createPointerType(context.profile, VOID_TYPE);
}

function isDestructor(symbol: FunctionSymbol): boolean {
  return symbol.name.startsWith('~');
}

/** Enters `method` in its class's virtual table if it is virtual or overrides a virtual method. */
export function registerVirtualMethod(info: ClassInfo, method: FunctionSymbol, node: ast.FunctionDeclaration): void {
  const { name, type } = method;
  const overridden = info.virtualMethods.find(
    (symbol) =>
      (symbol.name === name || (isDestructor(symbol) && isDestructor(method))) && hasSameSignature(symbol, method),
  );
  if (!method.hasThis || node.role === 'constructor' || (!overridden && !node.isVirtual)) {
    if (node.isOverride || node.specialDefinition === 'pure') throwCompileError(node, 'invalidOverride', { name });
    return;
  }
  const baseReturnType = overridden?.type.returnType ?? type.returnType;
  const isCovariant = 'target' in baseReturnType && baseReturnType.kind === type.returnType.kind;
  if (!isCovariant && !isSameType(baseReturnType, type.returnType)) {
    throwCompileError(node, 'invalidOverride', { name });
  }
  method.virtualIndex = overridden?.virtualIndex ?? info.virtualMethods.length;
  info.virtualMethods[method.virtualIndex] = method;
}

/** Creates the class's table. The pointer to it follows the fields of the first class that has one. */
export function createVirtualTable(context: CheckContext, info: ClassInfo, layout: RecordLayout): void {
  if (info.virtualMethods.length === 0) return;
  const type = getEntryType(context);
  const variable = createVariable(createArrayType(type, info.virtualMethods.length), 'static');
  info.virtualTable = { variable, pointerOffset: info.base?.virtualTable?.pointerOffset ?? layout.addField(type) };
}

/** The table, and with it every virtual method, is needed only once the class has an object. */
function fillVirtualTable(context: CheckContext, info: ClassInfo, variable: Variable): void {
  if (context.initializedGlobals.has(variable)) return;
  context.initializedGlobals.add(variable);
  for (const method of info.virtualMethods) markFunctionUsed(context, method);
  const type = getEntryType(context);
  const stores = info.virtualMethods.map((callable, index) => {
    if (callable.specialDefinition === 'pure') return null;
    const entry = accessMember(accessVariable(variable), type, index * type.size);
    return createAssignment(entry, { kind: 'functionAddress', type, callable, position: callable.position });
  });
  context.constantInitializers.push({ variable, expression: createSequence(stores) });
}

function accessTablePointer(context: CheckContext, object: Expression, pointerOffset: number): Expression {
  return accessMember(object, createPointerType(context.profile, getEntryType(context)), pointerOffset);
}

/** Makes `object` an instance of the class `info` for virtual calls. Returns null if the class has no virtual method. */
export function storeVirtualTablePointer(
  context: CheckContext,
  info: ClassInfo,
  object: Expression,
): Expression | null {
  const { virtualTable } = info;
  if (!virtualTable) return null;
  fillVirtualTable(context, info, virtualTable.variable);
  const tableAddress = createAddress(context, accessVariable(virtualTable.variable));
  return createAssignment(accessTablePointer(context, object, virtualTable.pointerOffset), tableAddress);
}

/** Returns the pointer to the override of `method` for `object`. */
export function loadVirtualMethod(context: CheckContext, object: Expression, method: FunctionSymbol): Expression {
  const base = accessTablePointer(context, object, method.membership?.owner.virtualTable?.pointerOffset ?? 0);
  const index = createConstant(method.virtualIndex, context.types.int);
  return { kind: 'element', type: getEntryType(context), base, index, name: `${method.name}()` };
}
