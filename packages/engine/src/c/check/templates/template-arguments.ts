import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import { type CType, formatType, isArithmeticType, isSameType } from '../../types';
import { evaluateConstant, isLoadTimeConstant } from '../constants/constant-evaluation';
import { createConversion } from '../constants/constants';
import { type CheckContext, countWork, runInScope } from '../context';
import { decayValue } from '../conversions/conversions';
import { resolveType } from '../declarations/type-resolution';
import { checkExpression } from '../expressions/expressions';
import { createScope, type NameSymbol, type Scope } from '../names/scope';
import { declarePack } from './packs';

/** What a template parameter represents. */
export type TemplateValue = Extract<NameSymbol, { kind: 'type' | 'value' }> | { kind: 'types'; types: CType[] };

/** Unlike `isSameType`, distinguishes `const char *` from `char *`. */
function isIdenticalType(left: CType, right: CType): boolean {
  return isSameType(left, right) && formatType(left) === formatType(right);
}

function identifyValue(value: Expression): unknown {
  if (value.kind === 'constant') return value.value;
  if (value.kind === 'functionAddress') return value.callable;
  return value.kind === 'variable' ? value.variable : 'operand' in value && identifyValue(value.operand);
}

export function isSameValue(left: TemplateValue, right: TemplateValue | undefined): boolean {
  if (left.kind === 'type') return right?.kind === 'type' && isIdenticalType(left.type, right.type);
  if (left.kind === 'value') return right?.kind === 'value' && identifyValue(left.value) === identifyValue(right.value);
  return (
    right?.kind === 'types' &&
    left.types.length === right.types.length &&
    left.types.every((type, index) => isIdenticalType(type, right.types[index]))
  );
}

export function findInstance<Instance extends { values: TemplateValue[] }>(
  context: CheckContext,
  instances: readonly Instance[],
  values: readonly TemplateValue[],
  position: ast.SourcePosition,
): Instance | undefined {
  return instances.find((instance) => {
    countWork(context, position);
    return values.every((value, index) => isSameValue(value, instance.values[index]));
  });
}

export function formatTemplateValue(value: TemplateValue): string {
  if (value.kind === 'type') return formatType(value.type);
  return value.kind === 'value' && value.value.kind === 'constant' ? String(value.value.value) : '…';
}

/** A value is an integer constant, a function, or a global variable or its address. */
export function checkTemplateArgument(context: CheckContext, node: ast.TemplateArgument): TemplateValue {
  if ('isConst' in node) return { kind: 'type', type: resolveType(context, node) };
  const expression = checkExpression(context, node);
  const value =
    (expression.type.kind === 'integer' && evaluateConstant(context, decayValue(context, expression))) || expression;
  const isFixed = isLoadTimeConstant(value) || (value.kind === 'variable' && value.variable.storage !== 'local');
  return isFixed ? { kind: 'value', value } : throwCompileError(node, 'constantRequired');
}

/** Returns the scope of a template's parameters. */
export function createTemplateScope(parent: Scope): Scope {
  return { ...createScope(parent), isLazy: true };
}

export function bindParameters(
  scope: Scope,
  parameters: readonly ast.TemplateParameter[],
  values: readonly TemplateValue[],
): Scope {
  parameters.forEach(({ name }, index) => {
    const value = values[index];
    if (value.kind !== 'types') return void scope.symbols.set(name, value);
    declarePack(scope, name, value.types.length).forEach((elementName, elementIndex) =>
      scope.symbols.set(elementName, { kind: 'type', type: value.types[elementIndex] }),
    );
  });
  return scope;
}

/** Returns null if `value` is not of the kind that `parameter` takes. */
function convertValue(
  context: CheckContext,
  { valueType }: ast.TemplateParameter,
  value: TemplateValue,
): TemplateValue | null {
  if (!valueType || value.kind !== 'value') return valueType || value.kind === 'value' ? null : value;
  const type = resolveType(context, valueType);
  if (!isArithmeticType(type)) return value;
  const isInteger = value.value.kind === 'constant' && value.value.type.kind === 'integer' && type.kind === 'integer';
  return isInteger ? { kind: 'value', value: createConversion(value.value, type) } : null;
}

/** Returns a value for each parameter, from `findValue` or else its default, or null if one is missing or does not fit. */
export function completeValues(
  context: CheckContext,
  outerScope: Scope,
  parameters: readonly ast.TemplateParameter[],
  findValue: (parameter: ast.TemplateParameter, index: number) => TemplateValue | undefined,
): TemplateValue[] | null {
  const scope = createTemplateScope(outerScope);
  return runInScope(context, scope, () => {
    const values: TemplateValue[] = [];
    for (const parameter of parameters) {
      const given =
        findValue(parameter, values.length) ??
        (parameter.defaultArgument && checkTemplateArgument(context, parameter.defaultArgument));
      const value = given && convertValue(context, parameter, given);
      if (!value) return null;
      values.push(value);
      bindParameters(scope, [parameter], [value]);
    }
    return values;
  });
}
