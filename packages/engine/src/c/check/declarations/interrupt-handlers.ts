import { throwCompileError } from '../../compile-error';
import type { FunctionAddress } from '../../ir';
import type { InterruptVector } from '../../native-library';
import { createPointerType } from '../../types';
import type { CheckContext } from '../context';
import { findLibrarySymbol } from '../names/library-symbols';
import { getOverloads } from '../names/names';
import type { FunctionSymbol } from '../names/scope';
import { markFunctionUsed } from './functions';

/** Returns the handler of each interrupt vector, or null where neither the program nor a library's source has one. */
export function linkInterruptHandlers(context: CheckContext, hasOwnMain: boolean): (FunctionAddress | null)[] {
  return context.libraryIndex.interruptVectors.map((vector) => {
    const callable = findHandler(context, vector, hasOwnMain);
    if (!callable) return null;
    markFunctionUsed(context, callable);
    context.interruptHandlers.add(callable);
    const type = createPointerType(context.profile, callable.type);
    return { kind: 'functionAddress', type, callable, position: callable.position };
  });
}

function findHandler(context: CheckContext, vector: InterruptVector, hasOwnMain: boolean): FunctionSymbol | undefined {
  const { libraryIndex, declaredLibraryNames, globalScope, definedFunctions } = context;
  const { name, ownerNames, isOwnedByCoreMain } = vector;
  const isUsed = (usedName: string): boolean =>
    declaredLibraryNames.has(usedName) && !globalScope.symbols.has(usedName);
  const library = libraryIndex.entries.get(name)?.[0].library;
  const sourceOwnerName =
    library &&
    Array.from(context.libraryScope.symbols.keys()).find(
      (usedName) => isUsed(usedName) && libraryIndex.entries.get(usedName)?.[0].library === library,
    );
  const ownHandler = definedFunctions.find((symbol) => symbol.name === name && !symbol.scope.isLazy);
  if (ownHandler) {
    const ownerName = isOwnedByCoreMain && !hasOwnMain ? ownerNames[0] : (ownerNames.find(isUsed) ?? sourceOwnerName);
    if (ownerName) throwCompileError(ownHandler.position, 'interruptVectorTaken', { name, ownerName });
    return ownHandler;
  }
  if (!sourceOwnerName) return undefined;
  context.visibleLibraries = new Set(context.visibleLibraries).add(library);
  return getOverloads(findLibrarySymbol(context, name))[0];
}
