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
  /** The direction of the count: 1, -1, or 0 if only the run decides. */
  direction: number;
}

type LocalDeclarer = (name: string, initializer: string) => string;

function planFixedCount(counter: string, [from, to, by]: Expression[]): CountPlan | null {
  const stepValue = getConstantValue(by);
  const isUpward = from.range.max <= to.range.min;
  const isDownward = from.range.min >= to.range.max;
  if (stepValue === null || getConstantValue(to) === null || !(isUpward || isDownward)) return null;
  const sign = isUpward ? '+' : '-';
  const stepSize = Math.abs(stepValue) || 1;
  return {
    start: from.code,
    condition: `${counter} ${isUpward ? '<=' : '>='} ${formatOperand(to, Precedence.Additive)}`,
    update: stepSize === 1 ? counter + sign + sign : `${counter} ${sign}= ${formatStepSize(by)}`,
    direction: isUpward ? 1 : -1,
  };
}

function formatStepSize(by: Expression): string {
  if (getConstantValue(by) === 0) return '1';
  if (by.range.min >= 0) return formatOperand(by, Precedence.Primary);
  return /^-[\d.]+$/.test(by.code) ? by.code.slice(1) : createAbs(by).code;
}

function planComputedCount(counter: string, [from, to, by]: Expression[], declareLocal: LocalDeclarer): CountPlan {
  const first = declareLocal('first', from.code);
  const last = declareLocal('last', to.code);
  const stepSize = formatStepSize(by);
  const step = declareLocal('step', `${first} <= ${last} ? ${stepSize} : -${stepSize}`);
  const condition = `${step} > 0 ? ${counter} <= ${last} : ${counter} >= ${last}`;
  return { start: first, condition, update: `${counter} += ${step}`, direction: 0 };
}

/** Writes a loop that counts from `from` towards `to`, up or down, and includes both. */
export function writeCountLoop(block: Block, writer: SketchWriter): void {
  const name = getTextSlot(block, 'variable');
  const variable = writer.getVariable(name);
  const operands = ['from', 'to', 'by'].map((slotName) => writer.getNumber(block, slotName));
  const cType = hasDecimalOperand(operands) ? 'float' : 'long';
  const declareLocal: LocalDeclarer = (localName, initializer) => {
    const identifier = writer.identifiers.allocateIdentifier(localName);
    writer.writeSupportLine(block, `${cType} ${identifier} = ${initializer};`);
    return identifier;
  };

  // A variable that holds text elsewhere in the program cannot count, so it follows a numeric counter.
  const holdsText = variable.cType === 'String';
  const counter = holdsText ? declareLocal('counter', '0') : variable.code;
  const copy = holdsText ? `, ${variable.code} = String(${counter})` : '';
  const plan = planFixedCount(counter, operands) ?? planComputedCount(counter, operands, declareLocal);

  // The counter ends one step past its last value.
  const [from, to, by] = operands;
  const { min, max } = mergeRanges(from.range, to.range);
  const overshoot = getMaxMagnitude(by.range) || 1;
  const range = { min: plan.direction > 0 ? min : min - overshoot, max: plan.direction < 0 ? max : max + overshoot };
  writer.recordAssignment(name, createPrimary(counter, cType, range));

  writer.withCounterRange(block, { min, max }, () =>
    writer.writeCompound(block, `for (${counter} = ${plan.start}${copy}; ${plan.condition}; ${plan.update}${copy})`),
  );
}
