import type * as ast from '../../syntax';
import { type CType, hasDynamicSize, setConst } from '../../types';
import { isLvalue } from '../builders';
import { createConstant } from '../constants/constants';
import { type CheckContext, getClassInfo } from '../context';
import type { Argument } from '../conversions/conversion-ranks';
import { getDecayedType } from '../declarations/type-resolution';
import { getPlainName } from '../names/names';
import type { ClassInfo } from '../names/scope';
import { isSameValue, type TemplateValue } from './template-arguments';

/** The template parameters to deduce, by name. One that has no value yet is undefined. */
export type Deduction = Map<string, TemplateValue | undefined>;

export function createDeduction(parameters: readonly ast.TemplateParameter[]): Deduction {
  return new Map(parameters.map(({ name }) => [name, undefined]));
}

/** Gives the parameters in `pattern` the values that make it `value`. Returns false if one would get two different values. */
export function deduceFromValue(
  context: CheckContext,
  deduction: Deduction,
  pattern: ast.TemplateArgument,
  value: TemplateValue | undefined,
): boolean {
  if (!value) return true;
  if (
    (pattern.kind !== 'name' && pattern.kind !== 'named') ||
    pattern.scope.length > 0 ||
    !deduction.has(pattern.name)
  ) {
    return 'isConst' in pattern && value.kind === 'type'
      ? deduceFromParts(context, deduction, pattern, value.type)
      : true;
  }
  const deduced: TemplateValue =
    value.kind === 'type' && pattern.kind === 'named' && pattern.isConst
      ? { kind: 'type', type: setConst(value.type, false) }
      : value;
  const earlier = deduction.get(pattern.name);
  deduction.set(pattern.name, deduced);
  return !earlier || isSameValue(earlier, deduced);
}

function deduceFromParts(context: CheckContext, deduction: Deduction, pattern: ast.TypeNode, type: CType): boolean {
  const deducePart = (part: ast.TypeNode, partType: CType | undefined): boolean =>
    deduceFromValue(context, deduction, part, partType && { kind: 'type', type: partType });
  if ('target' in pattern && 'target' in type && pattern.kind === type.kind) {
    return deducePart(pattern.target, type.target);
  }
  if (pattern.kind === 'array' && type.kind === 'array') {
    if (hasDynamicSize(type)) return false;
    const value = createConstant(type.length ?? 0, context.types.long);
    return (
      deducePart(pattern.element, type.element) &&
      (!pattern.length || deduceFromValue(context, deduction, pattern.length, { kind: 'value', value }))
    );
  }
  if (pattern.kind === 'function' && type.kind === 'function') {
    return (
      deducePart(pattern.returnType, type.returnType) &&
      pattern.parameters.every((parameter, index) => deducePart(parameter.type, type.parameterTypes[index]))
    );
  }
  if (pattern.kind !== 'named' || !pattern.templateArguments || type.kind !== 'record') return true;
  let info: ClassInfo | null = getClassInfo(context, type.record);
  while (info && getPlainName(info) !== pattern.name) info = info.base;
  const values = info?.instance?.values ?? [];
  return pattern.templateArguments.every((argument, index) =>
    deduceFromValue(context, deduction, argument, values[index]),
  );
}

/** As `deduceFromValue`, for a function's parameter and the argument of a call. */
export function deduceFromArgument(
  context: CheckContext,
  deduction: Deduction,
  pattern: ast.TypeNode,
  argument: Argument,
): boolean {
  if (argument.kind === 'initializerList') return true;
  const deduce = (part: ast.TypeNode, type: CType): boolean =>
    deduceFromValue(context, deduction, part, { kind: 'type', type });
  if (pattern.kind === 'reference') {
    return deduce(
      pattern.target,
      pattern.isForwarding && !isLvalue(argument) ? setConst(argument.type, true) : argument.type,
    );
  }
  const type = getDecayedType(context, argument.type);
  if (type.kind === 'pointer' && pattern.kind === 'array') return deduce(pattern.element, type.target);
  return deduce(pattern, type.kind === 'pointer' && pattern.kind === 'function' ? type.target : type);
}

function countFixedParts(pattern: ast.TemplateArgument, deduction: Deduction): number {
  if (pattern.kind === 'reference') {
    return countFixedParts(pattern.target, deduction) + Number(pattern.target.isConst) / 2;
  }
  if (pattern.kind === 'pointer') {
    return 1 + countFixedParts(pattern.target, deduction) + Number(pattern.target.isConst) / 2;
  }
  if (pattern.kind === 'array') return 1 + countFixedParts(pattern.element, deduction);
  // A parameter that occurs again is fixed by its first occurrence.
  return (pattern.kind === 'name' || pattern.kind === 'named') && deduction.delete(pattern.name) ? 0 : 1;
}

/** Approximates C++'s partial ordering of templates: from 0 to 1, and higher for `patterns` that match more types. */
export function measureGenerality(
  parameters: readonly ast.TemplateParameter[],
  patterns: readonly ast.TemplateArgument[],
): number {
  const deduction = createDeduction(parameters);
  const fixedCount = patterns.reduce((count, pattern) => count + countFixedParts(pattern, deduction), 0);
  return 1 / (fixedCount + (parameters.some(({ isPack }) => isPack) ? 1 : 1.25));
}
