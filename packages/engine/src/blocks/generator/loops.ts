import type { Block } from '../block-program';
import { getTextSlot } from '../tree';
import { createAbs } from './arithmetic';
import {
  createPrimary,
  formatOperand,
  getConstantValue,
  getMaxMagnitude,
  hasDecimalOperand,
  INT_RANGE,
  isWithinRange,
  mergeRanges,
  Precedence,
  type CType,
  type Expression,
} from './expression';
import type { SketchWriter } from './sketch-writer';

const COUNTER_NAMES = ['i', 'j', 'k'];

export function writeRepeatLoop(block: Block, writer: SketchWriter): void {
  const times = writer.getInteger(block, 'times');
  const { identifiers } = writer;
  const counter = identifiers.allocateIdentifier(COUNTER_NAMES.find((name) => !identifiers.isUsed(name)) ?? 'i');
  const declaration = `${isWithinRange(times.range, INT_RANGE) ? 'int' : 'long'} ${counter}`;
  // Counting down reads the number of times once, even if the body changes it.
  const header =
    getConstantValue(times) === null
      ? `for (${declaration} = ${times.code}; ${counter} > 0; ${counter}--)`
      : `for (${declaration} = 0; ${counter} < ${formatOperand(times, Precedence.Additive)}; ${counter}++)`;
  writer.writeCompound(block, header);
  identifiers.releaseIdentifier(counter);
}

interface CountPlan {
  start: string;
  condition: string;
  update: string;
  /** The direction of the count: 1, -1, or 0 if it is known only at run time. */
  direction: number;
}

/** A float has 6 reliable decimal digits. */
const DECIMAL_SCALES = [1, 10, 100, 1000, 10_000, 100_000];

/** Returns the statement that adds the constant `step`, or null if no rounding keeps the count exact. */
function formatFixedUpdate(counter: string, from: Expression, step: number): string | null {
  const start = from.cType === 'float' ? getConstantValue(from) : 0;
  if (start === null) return null;
  const [sign, stepSize] = [step > 0 ? '+' : '-', Math.abs(step)];
  if ([start, step].every((value) => Number.isInteger(value) || Math.fround(value) === value)) {
    return stepSize === 1 ? counter + sign + sign : `${counter} ${sign}= ${stepSize}`;
  }
  const scale = DECIMAL_SCALES.find((factor) =>
    [start, step].every((value) => Math.round(value * factor) / factor === value),
  );
  return scale ? `${counter} = round((${counter} ${sign} ${stepSize}) * ${scale}) / ${scale}.0` : null;
}

function planFixedCount(counter: string, [from, to, by]: Expression[]): CountPlan | null {
  const stepValue = getConstantValue(by);
  const isUpward = from.range.max <= to.range.min;
  const isDownward = from.range.min >= to.range.max;
  // A computed decimal such as 0.7 + 0.2 can lie just short of the value that the count reaches.
  const isEndExact = getConstantValue(to) !== null && (to.cType !== 'float' || Number.isFinite(Number(to.code)));
  if (stepValue === null || !isEndExact || !(isUpward || isDownward)) return null;
  const direction = isUpward ? 1 : -1;
  const update = formatFixedUpdate(counter, from, direction * (Math.abs(stepValue) || 1));
  const condition = `${counter} ${isUpward ? '<=' : '>='} ${formatOperand(to, Precedence.Additive)}`;
  return update ? { start: from.code, condition, update, direction } : null;
}

function declareLocal(block: Block, writer: SketchWriter, cType: CType, name: string, initializer: string): string {
  const identifier = writer.identifiers.allocateIdentifier(name);
  writer.writeSupportLine(block, `${cType} ${identifier} = ${initializer};`);
  return identifier;
}

function planComputedCount(block: Block, writer: SketchWriter, counter: string, operands: Expression[]): CountPlan {
  const [from, to, by] = operands;
  const cType = getCounterType(operands);
  const first = declareLocal(block, writer, cType, 'first', from.code);
  const last = declareLocal(block, writer, cType, 'last', to.code);
  const step = declareLocal(block, writer, cType, 'step', (by.range.min < 0 ? createAbs(by) : by).code);
  if (by.range.min <= 0 && by.range.max >= 0) writer.writeSupportLine(block, `if (${step} == 0) ${step} = 1;`);
  writer.writeSupportLine(block, `if (${first} > ${last}) ${step} = -${step};`);
  const condition = `${step} > 0 ? ${counter} <= ${last} : ${counter} >= ${last}`;
  const update =
    cType === 'float'
      ? `${counter} = ${writer.requireHelper('getNextCount')}(${counter}, ${first}, ${last}, ${step})`
      : `${counter} += ${step}`;
  return { start: first, condition, update, direction: 0 };
}

function getCounterType(operands: Expression[]): CType {
  return hasDecimalOperand(operands) ? 'float' : 'long';
}

/** Writes a loop that counts from `from` towards `to`, up or down, and includes both. */
export function writeCountLoop(block: Block, writer: SketchWriter): void {
  const name = getTextSlot(block, 'variable');
  const variable = writer.getVariable(name);
  const operands = ['from', 'to', 'by'].map((slotName) => writer.getNumber(block, slotName));
  const cType = getCounterType(operands);

  // A variable that holds text elsewhere in the program cannot count, so it follows a numeric counter.
  const isStringVariable = variable.cType === 'String';
  const counter = isStringVariable ? declareLocal(block, writer, cType, 'counter', '0') : variable.code;
  const copy = isStringVariable ? `, ${variable.code} = String(${counter})` : '';
  const plan = planFixedCount(counter, operands) ?? planComputedCount(block, writer, counter, operands);

  // The counter ends one step past its last value.
  const [from, to, by] = operands;
  const { min, max } = mergeRanges(from.range, to.range);
  const overshoot = Math.max(1, getMaxMagnitude(by.range));
  const range = { min: plan.direction > 0 ? min : min - overshoot, max: plan.direction < 0 ? max : max + overshoot };
  writer.assignValue('variable', name, createPrimary(counter, cType, range));

  writer.withCounterRange(block, { min, max }, () =>
    writer.writeCompound(block, `for (${counter} = ${plan.start}${copy}; ${plan.condition}; ${plan.update}${copy})`),
  );
}
