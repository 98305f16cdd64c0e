import { throwCompileError } from '../../compile-error';
import type { FunctionDefinition, Variable } from '../../ir';
import { formatType, getInnermostElement, setConst } from '../../types';
import { accessVariable } from '../builders';
import type { CheckContext } from '../context';
import { appendToGroup } from './library-index';
import { type FunctionSymbol, qualifyName } from './scope';

interface ExternalFunction {
  symbol: FunctionSymbol;
  hasCLinkage: boolean;
}

interface ExternalVariable {
  variable: Variable;
  isInC: boolean;
}

/** A function or a variable that other translation units can declare too. */
export type ExternalSymbol = ExternalFunction | ExternalVariable;

/** Each unit has its own copy of a header's classes, so types are compared by name. */
function getLinkName({ symbol, hasCLinkage }: ExternalFunction): string {
  const { name, scope, type } = symbol;
  if (hasCLinkage) return name;
  const parameters = type.parameterTypes.map((parameter) => formatType(setConst(parameter, false)));
  return `${qualifyName(scope, name)}(${parameters.join()})${type.isConst} ${formatType(type.returnType)}`;
}

function linkFunction(symbols: readonly FunctionSymbol[]): void {
  let first: FunctionDefinition | null = null;
  for (const symbol of symbols) {
    const { definition, name } = symbol;
    if (!definition) continue;
    if (first && !definition.isInline && !first.isInline) {
      throwCompileError({ line: definition.line, column: 1 }, 'definedInSeveralFiles', { name });
    }
    first ??= definition;
    // The copies of an inline function share its static locals.
    if (definition.line === first.line) symbol.definition = first;
  }
  for (const symbol of symbols) symbol.definition ??= first;
}

function linkVariable({ initializedGlobals }: CheckContext, entries: readonly ExternalVariable[]): void {
  const definitions = entries.filter(({ variable }) => variable.storage === 'static');
  // In C, definitions without a value merge with any other.
  const [strong, duplicate] = definitions.filter(({ variable, isInC }) => !isInC || initializedGlobals.has(variable));
  const definition = (strong ?? definitions[0])?.variable;
  if (!definition) return;
  const { name } = definition;
  if (duplicate) throwCompileError(duplicate.variable.position, 'definedInSeveralFiles', { name });
  const describeType = ({ type }: Variable): string =>
    type.kind + formatType(setConst(getInnermostElement(type), false));
  for (const { variable } of entries) {
    if (variable === definition) continue;
    if (describeType(variable) !== describeType(definition)) {
      throwCompileError(variable.position, 'conflictingDeclaration', {
        name,
        declarationLine: definition.position.line,
      });
    }
    definition.isAddressTaken ||= variable.isAddressTaken;
    variable.alias = accessVariable(definition);
  }
}

/** Joins each declaration to its definition in another translation unit. */
export function linkUnits(context: CheckContext): void {
  const functionsByName = new Map<string, FunctionSymbol[]>();
  const variablesByName = new Map<string, ExternalVariable[]>();
  for (const entry of context.externalSymbols) {
    if ('symbol' in entry) appendToGroup(functionsByName, getLinkName(entry), entry.symbol);
    else appendToGroup(variablesByName, entry.variable.name, entry);
  }
  functionsByName.forEach(linkFunction);
  variablesByName.forEach((entries) => linkVariable(context, entries));
  for (const entry of context.externalSymbols) {
    if (!('symbol' in entry) || !entry.symbol.isUsed || entry.symbol.definition) continue;
    const { name, position } = entry.symbol;
    const otherName = getLinkName({ ...entry, hasCLinkage: !entry.hasCLinkage });
    if (!entry.symbol.membership && functionsByName.get(otherName)?.[0].definition) {
      throwCompileError(position, 'missingExternC', { name });
    }
  }
}
