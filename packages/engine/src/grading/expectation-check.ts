import type { Message } from '../diagnostics';
import { isSceneType } from '../scenes';
import { getBoundComponent, type Binding } from './bindings';
import { createGradingMessage, type Check, type Comparison } from './check';
import type { Expectation, ScriptedInput } from './goal';
import { listAppliedInputs } from './input-history';
import { roundForDisplay } from './quantity';
import { getSelectorParams, splitPinSelector } from './selectors';
import { readSceneSignal, readSignal, type SignalSource } from './signal';
import { compareSignal } from './signal-comparison';
import { findSignalTarget } from './signal-target';
import { compareText, listPrintedLines } from './text-comparison';

export interface ObservedRun extends SignalSource {
  binding: Binding;
  inputs: ScriptedInput[];
  /** Every expectation of the test. */
  expectations: Expectation[];
}

/** The conditions whose description includes their time window. */
const TIMED_CONDITIONS = ['becomes', 'stays', 'pulseCount', 'prints', 'lineCount'];

/** A window that starts this soon after its cause only gives the program time to react. */
const MAX_SETTLING_MS = 1500;

/** Returns the time of the last input before the window of `expectation`, or 0 if there is none. */
function findCauseMs({ fromMs }: Expectation, inputs: ScriptedInput[]): number {
  return Math.max(0, ...inputs.map(({ atMs }) => atMs).filter((atMs) => atMs <= fromMs));
}

function getOutputKey(expectation: Expectation): string {
  return JSON.stringify(expectation, ['of', 'measure', 'row', 'pixel', 'area']);
}

function isWindowDelayed(expectation: Expectation, { inputs }: ObservedRun): boolean {
  return expectation.fromMs - findCauseMs(expectation, inputs) > MAX_SETTLING_MS;
}

/** Returns whether `expectation` asks for the only level that its output should have after its cause. */
function isOnlyLevel(expectation: Expectation, { expectations, inputs }: ObservedRun): boolean {
  if (!('stays' in expectation)) return false;
  const causeMs = findCauseMs(expectation, inputs);
  return expectations
    .filter((other) => getOutputKey(other) === getOutputKey(expectation) && findCauseMs(other, inputs) === causeMs)
    .map((other) => ('stays' in other ? other.stays : 'becomes' in other && other.becomes))
    .every((level) => JSON.stringify(level) === JSON.stringify(expectation.stays));
}

function describeWindow(expectation: Expectation): Message {
  const { fromMs, toMs } = expectation;
  return createGradingMessage('becomes' in expectation ? 'timing.sometime' : 'timing.between', {
    fromSeconds: roundForDisplay(fromMs / 1000),
    toSeconds: roundForDisplay(toMs / 1000),
  });
}

function describeTiming(expectation: Expectation, run: ObservedRun): Message | undefined {
  if (!TIMED_CONDITIONS.some((condition) => condition in expectation)) return undefined;
  const { fromMs, toMs } = expectation;
  const isSteady = !isWindowDelayed(expectation, run) && isOnlyLevel(expectation, run);
  const precedesInputs = run.inputs.length > 0 && run.inputs.every(({ atMs }) => atMs >= toMs);
  if (isSteady && precedesInputs) return createGradingMessage('timing.initially');
  if (fromMs === findCauseMs(expectation, run.inputs)) {
    const seconds = roundForDisplay((toMs - fromMs) / 1000);
    const isContinuous = 'stays' in expectation || ('lineCount' in expectation && expectation.lineCount === 0);
    return createGradingMessage(isContinuous ? 'timing.during' : 'timing.within', { seconds });
  }
  return isSteady ? undefined : describeWindow(expectation);
}

function compareExpectation(expectation: Expectation, run: ObservedRun): Comparison {
  if ('of' in expectation) {
    if (isSceneType(expectation.of)) return compareSignal(readSceneSignal(expectation, run.trace), expectation);
    const component = getBoundComponent(run.binding, splitPinSelector(expectation.of).part);
    return compareSignal(readSignal(expectation, component, run), expectation);
  }
  const lines = listPrintedLines(run.trace[expectation.port], expectation).map(({ text }) => text);
  return compareText(lines, expectation);
}

function describeSubject(expectation: Expectation, { binding }: ObservedRun): Message {
  if (!('of' in expectation)) return createGradingMessage('subject.program');
  const target = findSignalTarget(expectation);
  if (isSceneType(expectation.of)) return createGradingMessage(`sceneSubject.${target?.outputName}`);
  const { part, pinName } = splitPinSelector(expectation.of);
  const { row, pixel, area } = expectation;
  const params = getSelectorParams(part, getBoundComponent(binding, part).label);
  if (target?.kind === 'pin') return createGradingMessage('endpoint.boardPin', { pinName: target.outputName });
  if (target?.ledIndex !== undefined) {
    return createGradingMessage('subject.led', { ...params, number: target.ledIndex + 1, context: pinName ?? '' });
  }
  if (row !== undefined) return createGradingMessage('subject.row', { ...params, row });
  if (pixel !== undefined) return createGradingMessage('subject.pixel', { ...params, pixel });
  if (!area) return createGradingMessage('subject.part', { ...params, context: expectation.measure ?? '' });
  const [left, top, width, height] = area;
  return createGradingMessage('subject.area', {
    ...params,
    left,
    top,
    right: left + width - 1,
    bottom: top + height - 1,
  });
}

/** Restates a delayed `stays` as a deadline, which is simpler. Undefined if the output met that deadline. */
function findMissedDeadline(expectation: Expectation, run: ObservedRun): Check | undefined {
  if (!('stays' in expectation) || !isWindowDelayed(expectation, run) || !isOnlyLevel(expectation, run)) {
    return undefined;
  }
  const { stays, ...selection } = expectation;
  const window = { fromMs: findCauseMs(expectation, run.inputs), toMs: expectation.fromMs };
  const check = checkExpectation({ ...selection, ...window, becomes: stays }, run);
  return check.isPassed ? undefined : check;
}

/** Counts the time of a mismatch from its cause, as the expected duration is. */
function describeDelay({ params }: Message, delayMs: number): Message {
  const seconds = roundForDisplay(delayMs / 1000);
  return createGradingMessage(seconds > 0 ? 'observed.wasLater' : 'observed.was', { ...params, seconds });
}

export function checkExpectation(expectation: Expectation, run: ObservedRun): Check {
  const { failedAtMs, observed, ...comparison } = compareExpectation(expectation, run);
  const missedDeadline = comparison.isPassed ? undefined : findMissedDeadline(expectation, run);
  if (missedDeadline) return missedDeadline;

  const causeMs = findCauseMs(expectation, run.inputs);
  const history = comparison.isPassed
    ? []
    : listAppliedInputs(run.inputs.filter(({ atMs }) => atMs < expectation.toMs && atMs <= (failedAtMs ?? Infinity)));
  // After a further input, the one that opened the window is no longer what the output reacted to.
  const isCauseOutdated = failedAtMs !== undefined && history.some(({ endMs }) => endMs > causeMs);
  const precedingInputs = isCauseOutdated ? [] : run.inputs.filter(({ atMs }) => atMs <= causeMs);
  const causes = listAppliedInputs(precedingInputs).flatMap(({ endMs, cause }) => (endMs === causeMs ? cause : []));
  const timing = isCauseOutdated ? describeWindow(expectation) : describeTiming(expectation, run);
  const isTimeRelative =
    causeMs > 0 && observed.messageKey === 'grading:observed.wasAt' && timing?.messageKey !== 'grading:timing.between';
  return {
    ...comparison,
    subject: describeSubject(expectation, run),
    causes,
    timing,
    observed: isTimeRelative && failedAtMs !== undefined ? describeDelay(observed, failedAtMs - causeMs) : observed,
    inputHistory: history.some(({ endMs, hasBounce }) => hasBounce || endMs !== causeMs) ? history : undefined,
  };
}
