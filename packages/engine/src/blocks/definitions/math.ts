import type { Block } from '../block-program';
import { createAbs, createArithmetic, createConstrain, createMap, roundRangeOutward } from '../generator/arithmetic';
import { convertToNumber, convertToString } from '../generator/conversions';
import {
  BOOLEAN_RANGE,
  createBinary,
  createCall,
  createComparison,
  createLiteral,
  createNegation,
  createVolatile,
  formatCall,
  getConstantValue,
  getValueType,
  LONG_RANGE,
  mergeRanges,
  Precedence,
  type Expression,
} from '../generator/expression';
import type { SketchWriter } from '../generator/sketch-writer';
import { getSlot, getTextSlot } from '../tree';
import {
  CONDITION_SLOT,
  defineAnySlot,
  defineNumberSlot,
  defineOptionSlot,
  type CategoryDefinitions,
} from './block-definition';

function getNumbers(block: Block, writer: SketchWriter, slotNames: string[]): Expression[] {
  return slotNames.map((slotName) => writer.getNumber(block, slotName));
}

/** A text that the learner wrote, such as the code `0042`, is equal only to itself. */
function mayCompareAsNumbers(block: Block, operator: string): boolean {
  const isEquality = operator === '==' || operator === '!=';
  return [getSlot(block, 'left'), getSlot(block, 'right')].every(
    (operand) => typeof operand !== 'string' || (!isEquality && Number.isFinite(parseFloat(operand))),
  );
}

function generateComparison(block: Block, writer: SketchWriter): Expression {
  const left = writer.getValue(block, 'left');
  const right = writer.getValue(block, 'right');
  const operator = getTextSlot(block, 'operator');
  if (getValueType(left) === 'text' && getValueType(right) === 'text') {
    if (!mayCompareAsNumbers(block, operator)) return createComparison(convertToString(left), operator, right);
    writer.requireHelper('isNumber');
    const difference = createCall(writer.requireHelper('compareText'), [left, right], 'float');
    return createComparison(difference, operator, createLiteral(0));
  }
  // An unsigned time needs no cast when the other side is never negative.
  const needsConversion = [left, right].some((operand) => operand.range.min < 0 || getValueType(operand) === 'text');
  return needsConversion
    ? createComparison(convertToNumber(left), operator, convertToNumber(right))
    : createComparison(left, operator, right);
}

function generateRandom(block: Block, writer: SketchWriter): Expression {
  const bounds = [writer.getInteger(block, 'from'), writer.getInteger(block, 'to')];
  const [low, high] = bounds[0].range.min >= bounds[1].range.max ? bounds.reverse() : bounds;
  const range = mergeRanges(low.range, high.range);
  if (low.range.max > high.range.min) {
    return createVolatile(formatCall(writer.requireHelper('randomBetween'), bounds), 'long', range);
  }
  // The block includes its upper bound, and random() does not.
  const highValue = getConstantValue(high);
  const limit =
    highValue === null
      ? createArithmetic(high, '+', createLiteral(1))
      : createLiteral(Math.min(highValue + 1, LONG_RANGE.max));
  return createVolatile(formatCall('random', [low, limit]), 'long', range);
}

function generateRound(block: Block, writer: SketchWriter): Expression {
  const value = writer.getNumber(block, 'value');
  if (value.cType !== 'float') return value;
  const mode = getTextSlot(block, 'mode');
  if (mode === 'down' && value.truncated && value.range.min >= 0) return value.truncated;
  const operand = mode === 'nearest' ? value : createCall(mode === 'down' ? 'floor' : 'ceil', [value], 'float');
  return createCall('lround', [operand], 'long', roundRangeOutward(value.range));
}

export type MathBlockType =
  'arithmetic' | 'compare' | 'logic' | 'not' | 'map' | 'constrain' | 'random' | 'round' | 'abs';

export const MATH_BLOCKS: CategoryDefinitions<MathBlockType> = {
  compare: {
    shape: 'value',
    output: 'condition',
    slots: {
      left: defineAnySlot(0),
      operator: defineOptionSlot('<', '>', '==', '<=', '>=', '!='),
      right: defineAnySlot(100),
    },
    generate: generateComparison,
  },
  arithmetic: {
    shape: 'value',
    output: 'number',
    slots: {
      left: defineNumberSlot(1),
      operator: defineOptionSlot('+', '-', '*', '/', '%'),
      right: defineNumberSlot(1),
    },
    generate(block, writer) {
      const [left, right] = getNumbers(block, writer, ['left', 'right']);
      return createArithmetic(left, getTextSlot(block, 'operator'), right);
    },
  },
  logic: {
    shape: 'value',
    output: 'condition',
    slots: { left: CONDITION_SLOT, operator: defineOptionSlot('and', 'or'), right: CONDITION_SLOT },
    generate(block, writer) {
      const isAnd = getTextSlot(block, 'operator') === 'and';
      return createBinary(writer.getBoolean(block, 'left'), isAnd ? '&&' : '||', writer.getBoolean(block, 'right'), {
        precedence: isAnd ? Precedence.LogicalAnd : Precedence.LogicalOr,
        cType: 'bool',
        range: BOOLEAN_RANGE,
      });
    },
  },
  not: {
    shape: 'value',
    output: 'condition',
    slots: { condition: CONDITION_SLOT },
    generate: (block, writer) => createNegation(writer.getBoolean(block, 'condition')),
  },
  map: {
    shape: 'value',
    output: 'number',
    slots: {
      value: defineNumberSlot(0),
      fromLow: defineNumberSlot(0),
      fromHigh: defineNumberSlot(1023),
      toLow: defineNumberSlot(0),
      toHigh: defineNumberSlot(255, [100, 180, 255, 1000]),
    },
    generate: (block, writer) =>
      createMap(writer, getNumbers(block, writer, ['value', 'fromLow', 'fromHigh', 'toLow', 'toHigh'])),
  },
  constrain: {
    shape: 'value',
    output: 'number',
    slots: { value: defineNumberSlot(0), low: defineNumberSlot(0), high: defineNumberSlot(255) },
    generate: (block, writer) => createConstrain(writer, getNumbers(block, writer, ['value', 'low', 'high'])),
  },
  random: {
    shape: 'value',
    output: 'number',
    slots: { from: defineNumberSlot(1), to: defineNumberSlot(6) },
    generate: generateRandom,
  },
  round: {
    shape: 'value',
    output: 'number',
    slots: { value: defineNumberSlot(2.5), mode: defineOptionSlot('nearest', 'down', 'up') },
    generate: generateRound,
  },
  abs: {
    shape: 'value',
    output: 'number',
    slots: { value: defineNumberSlot(-5) },
    generate: (block, writer) => createAbs(writer.getNumber(block, 'value')),
  },
};
