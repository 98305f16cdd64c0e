/** The bits of TIFRn and TIMSKn. */
export const TimerFlag = { Overflow: 0x01, CompareA: 0x02, CompareB: 0x04, Capture: 0x20 } as const;

/** A compare channel is named by its flag. */
export type Channel = typeof TimerFlag.CompareA | typeof TimerFlag.CompareB;
export const CHANNELS: readonly Channel[] = [TimerFlag.CompareA, TimerFlag.CompareB];

/** `channel << EDGE_FLAG_SHIFT` is raised when the channel's output changes. */
export const EDGE_FLAG_SHIFT = 8;

/** The values of the COMnx bits. In a PWM mode, `Clear` is the normal output and `Set` the inverted one. */
export const OutputMode = { Off: 0, Toggle: 1, Clear: 2, Set: 3 } as const;

export interface CounterMode {
  /** `plain` covers the normal and the CTC modes. */
  kind: 'plain' | 'fastPwm' | 'phaseCorrect' | 'frequencyCorrect';
  top: number | 'compareA' | 'capture';
}

/** The counting and compare logic of a timer, in ticks of its clock. */
export interface Counter {
  mode: CounterMode;
  maxCount: number;
  count: number;
  isCountingDown: boolean;
  compareA: number;
  compareB: number;
  /** OCRnx as written. A PWM mode copies it to the comparator once per period. */
  bufferA: number;
  bufferB: number;
  capture: number;
  outputModeA: number;
  outputModeB: number;
  /** The channels whose output is high. */
  outputLevels: number;
  /** The flags that the last `advanceCounter` raised. */
  raisedFlags: number;
}

/** Longer than the periods that `advanceCounter` steps through before it skips. */
const SEARCH_TICK_COUNT = 1 << 24;
/** By the third pass through zero, the buffers are latched and one whole period has raised its flags. */
const STEADY_BOTTOM_COUNT = 3;

export function createCounter(mode: CounterMode, maxCount: number): Counter {
  return {
    mode,
    maxCount,
    count: 0,
    isCountingDown: false,
    compareA: 0,
    compareB: 0,
    bufferA: 0,
    bufferB: 0,
    capture: 0,
    outputModeA: OutputMode.Off,
    outputModeB: OutputMode.Off,
    outputLevels: 0,
    raisedFlags: 0,
  };
}

export function isDualSlope({ kind }: CounterMode): boolean {
  return kind === 'phaseCorrect' || kind === 'frequencyCorrect';
}

/** By default, returns TOP as it is once the buffers are latched. */
export function getTop({ mode: { top }, capture, bufferA }: Counter, compareA = bufferA): number {
  return typeof top === 'number' ? top : top === 'capture' ? capture : compareA;
}

export function getPeriodTickCount(counter: Counter): number {
  return isDualSlope(counter.mode) ? 2 * getTop(counter) || 1 : getTop(counter) + 1;
}

export function getOutputMode(counter: Counter, channel: Channel): number {
  return channel === TimerFlag.CompareA ? counter.outputModeA : counter.outputModeB;
}

export function getCompareValue(counter: Counter, channel: Channel): number {
  return channel === TimerFlag.CompareA ? counter.bufferA : counter.bufferB;
}

/** A PWM mode with a fixed TOP drops the higher bits of a value that is written to OCRnx. */
export function getCompareMask({ mode, maxCount }: Counter): number {
  return mode.kind !== 'plain' && typeof mode.top === 'number' ? mode.top : maxCount;
}

export function setCompareValue(counter: Counter, channel: Channel, value: number): void {
  if (channel === TimerFlag.CompareA) counter.bufferA = value & getCompareMask(counter);
  else counter.bufferB = value & getCompareMask(counter);
  if (counter.mode.kind === 'plain') latchBuffers(counter);
}

/** `outputModeBits` are the upper four bits of TCCRnA. */
export function setCounterMode(counter: Counter, mode: CounterMode, outputModeBits: number): void {
  const isPlain = mode.kind === 'plain';
  const getMode = (bits: number, canToggle: boolean): number =>
    bits === OutputMode.Toggle && !canToggle ? OutputMode.Off : bits;
  counter.mode = mode;
  counter.outputModeA = getMode(outputModeBits >> 2, isPlain || typeof mode.top !== 'number');
  counter.outputModeB = getMode(outputModeBits & 3, isPlain);
  counter.isCountingDown &&= isDualSlope(mode);
  if (isPlain) latchBuffers(counter);
}

function latchBuffers(counter: Counter): void {
  counter.compareA = counter.bufferA;
  counter.compareB = counter.bufferB;
}

/** Does to an output what a compare match does, or with `isReversed` the opposite. */
export function applyOutputAction(counter: Counter, channel: Channel, isReversed: boolean): void {
  const outputMode = getOutputMode(counter, channel);
  if (outputMode === OutputMode.Off) return;
  const wasHigh = (counter.outputLevels & channel) !== 0;
  const isHigh = outputMode === OutputMode.Toggle ? !wasHigh : (outputMode === OutputMode.Set) !== isReversed;
  if (isHigh === wasHigh) return;
  counter.outputLevels ^= channel;
  counter.raisedFlags |= channel << EDGE_FLAG_SHIFT;
}

function applyMatch(counter: Counter, channel: Channel): void {
  counter.raisedFlags |= channel;
  applyOutputAction(counter, channel, counter.isCountingDown);
}

/** As in the datasheet's timing diagrams, a value raises its flag at the tick that leaves it. */
function applyTick(counter: Counter): void {
  const { count, mode, maxCount } = counter;
  const isAtTop = count === getTop(counter, counter.compareA);
  const hasTwoSlopes = isDualSlope(mode);
  if (hasTwoSlopes && (isAtTop || count === 0)) counter.isCountingDown = count !== 0;
  if (count === counter.compareA) applyMatch(counter, TimerFlag.CompareA);
  if (count === counter.compareB) applyMatch(counter, TimerFlag.CompareB);
  if (isAtTop && mode.top === 'capture') counter.raisedFlags |= TimerFlag.Capture;
  if (hasTwoSlopes) {
    if (count === 0) counter.raisedFlags |= TimerFlag.Overflow;
    if (mode.kind === 'phaseCorrect' ? isAtTop : count === 0) latchBuffers(counter);
    if (counter.isCountingDown) counter.count--;
    else if (!isAtTop) counter.count = (count + 1) & maxCount;
    return;
  }
  counter.count = isAtTop ? 0 : (count + 1) & maxCount;
  if (count === maxCount) counter.raisedFlags |= TimerFlag.Overflow;
  if (counter.count !== 0 || mode.kind !== 'fastPwm') return;
  counter.raisedFlags |= TimerFlag.Overflow;
  latchBuffers(counter);
  if (counter.outputModeA > OutputMode.Toggle) applyOutputAction(counter, TimerFlag.CompareA, true);
  if (counter.outputModeB > OutputMode.Toggle) applyOutputAction(counter, TimerFlag.CompareB, true);
}

/** Returns the number of following ticks that only count. */
function countPlainTicks(counter: Counter): number {
  const { count, compareA, compareB, maxCount } = counter;
  if (count === 0) return 0;
  if (counter.isCountingDown) return count - Math.max(compareA > count ? 0 : compareA, compareB > count ? 0 : compareB);
  const top = getTop(counter, counter.compareA);
  const nextMatch = Math.min(compareA < count ? maxCount : compareA, compareB < count ? maxCount : compareB);
  return (top < count ? nextMatch : Math.min(top, nextMatch)) - count;
}

/** Whether the counter only cycles from 0 to its maximum and raises its flags, as Timer0 does for `millis`. */
function isFreeRunning(counter: Counter): boolean {
  const { mode } = counter;
  return (
    mode.top === counter.maxCount &&
    !isDualSlope(mode) &&
    (counter.outputModeA | counter.outputModeB) === OutputMode.Off &&
    counter.compareA === counter.bufferA &&
    counter.compareB === counter.bufferB
  );
}

/** As `countTicksUntil`, for a free-running counter. */
function countFreeTicksUntil({ count, compareA, compareB, maxCount }: Counter, flags: number): number {
  const distanceA = (compareA - count) & maxCount;
  const distanceB = (compareB - count) & maxCount;
  let distance = flags & TimerFlag.Overflow ? maxCount - count : Infinity;
  if (flags & TimerFlag.CompareA && distanceA < distance) distance = distanceA;
  if (flags & TimerFlag.CompareB && distanceB < distance) distance = distanceB;
  return distance + 1;
}

/** As `advanceCounter`, for a free-running counter. */
function advanceFreeCounter(counter: Counter, tickCount: number, stopFlags: number): number {
  const { count, maxCount } = counter;
  const passedCount = Math.min(tickCount, countFreeTicksUntil(counter, stopFlags));
  counter.raisedFlags =
    (maxCount - count < passedCount ? TimerFlag.Overflow : 0) |
    (((counter.compareA - count) & maxCount) < passedCount ? TimerFlag.CompareA : 0) |
    (((counter.compareB - count) & maxCount) < passedCount ? TimerFlag.CompareB : 0);
  counter.count = (count + passedCount) & maxCount;
  return tickCount - passedCount;
}

/** Counts `tickCount` ticks in bounded time, or until one raises any of `stopFlags`. Returns the ticks that are left. */
export function advanceCounter(counter: Counter, tickCount: number, stopFlags: number): number {
  if (isFreeRunning(counter)) return advanceFreeCounter(counter, tickCount, stopFlags);
  let remainingCount = tickCount;
  let bottomCount = 0;
  counter.raisedFlags = 0;
  while (remainingCount > 0 && (counter.raisedFlags & stopFlags) === 0) {
    const plainCount = Math.min(countPlainTicks(counter), remainingCount) | 0;
    counter.count += counter.isCountingDown ? -plainCount | 0 : plainCount;
    remainingCount -= plainCount;
    if (counter.count === 0 && ++bottomCount === STEADY_BOTTOM_COUNT) remainingCount %= 2 * getPeriodTickCount(counter);
    if (remainingCount === 0) break;
    applyTick(counter);
    remainingCount--;
  }
  return remainingCount;
}

/** Returns the number of ticks after which one of `flags` is next raised, or Infinity. */
export function countTicksUntil(counter: Counter, flags: number): number {
  if (isFreeRunning(counter)) return countFreeTicksUntil(counter, flags);
  const copy = { ...counter };
  const remainingCount = advanceCounter(copy, SEARCH_TICK_COUNT, flags);
  return copy.raisedFlags & flags ? SEARCH_TICK_COUNT - remainingCount : Infinity;
}
