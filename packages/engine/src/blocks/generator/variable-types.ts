import type { ValueType } from '../source-map';
import {
  getValueType,
  INT_RANGE,
  isWithinRange,
  mergeRanges,
  UNBOUNDED_RANGE,
  type CType,
  type Expression,
  type ValueRange,
} from './expression';

export interface VariableType {
  valueType: ValueType;
  range: ValueRange;
}

export type VariableTypes = Map<string, VariableType>;

/** Each type holds the values of those before it. */
const VALUE_TYPES_BY_WIDTH: ValueType[] = ['boolean', 'integer', 'decimal', 'text'];
const INITIAL_RANGE: ValueRange = { min: 0, max: 0 };
const MAX_NARROWING_ITERATION_COUNT = 4;

export const UNKNOWN_VARIABLE_TYPE: VariableType = { valueType: 'boolean', range: UNBOUNDED_RANGE };

export function getVariableCType({ valueType, range }: VariableType): CType {
  if (valueType === 'integer') return isWithinRange(range, INT_RANGE) ? 'int' : 'long';
  return ({ boolean: 'bool', decimal: 'float', text: 'String' } as const)[valueType];
}

function mergeAssignments(previous: VariableType, assignedValues: Expression[]): VariableType {
  if (assignedValues.length === 0) return { valueType: 'integer', range: INITIAL_RANGE };
  const widths = [previous.valueType, ...assignedValues.map(getValueType)].map((valueType) =>
    VALUE_TYPES_BY_WIDTH.indexOf(valueType),
  );
  return {
    valueType: VALUE_TYPES_BY_WIDTH[Math.max(...widths)],
    range: mergeRanges(INITIAL_RANGE, ...assignedValues.map((value) => value.range)),
  };
}

/**
 * Finds each variable's type and range as a fixed point. Types start narrowest and only widen, until they settle.
 * Ranges start unbounded and only narrow, so they are sound after any iteration, and a variable that depends on itself
 * stays unbounded.
 */
export function inferVariableTypes(
  names: string[],
  collectAssignments: (types: VariableTypes) => Map<string, Expression[]>,
): VariableTypes {
  const types: VariableTypes = new Map(names.map((name) => [name, UNKNOWN_VARIABLE_TYPE]));
  let remainingIterationCount = names.length > 0 ? MAX_NARROWING_ITERATION_COUNT : 0;
  while (remainingIterationCount > 0) {
    const assignments = collectAssignments(types);
    let hasWidenedType = false;
    let hasNarrowedRange = false;
    types.forEach((previous, name) => {
      const next = mergeAssignments(previous, assignments.get(name) ?? []);
      hasWidenedType ||= next.valueType !== previous.valueType;
      hasNarrowedRange ||= !isWithinRange(previous.range, next.range);
      types.set(name, next);
    });
    if (hasWidenedType) remainingIterationCount = MAX_NARROWING_ITERATION_COUNT;
    else remainingIterationCount = hasNarrowedRange ? remainingIterationCount - 1 : 0;
  }
  return types;
}
