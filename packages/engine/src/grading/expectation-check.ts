import type { Message } from '../diagnostics';
import { isSceneType } from '../scenes';
import { getBoundComponent, type Binding } from './bindings';
import { createGradingMessage, type Check, type Comparison } from './check';
import type { Expectation, ScriptedInput } from './goal';
import { roundForDisplay } from './quantity';
import { describeInput } from './scripted-input';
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

/** Returns whether `expectation` asks for the only level that its part should have after its cause. */
function isSteadyState(expectation: Expectation, { expectations, inputs }: ObservedRun): boolean {
  const causeMs = findCauseMs(expectation, inputs);
  if (!('stays' in expectation) || expectation.fromMs - causeMs > MAX_SETTLING_MS) return false;
  return expectations
    .filter((other) => 'of' in other && other.of === expectation.of && findCauseMs(other, inputs) === causeMs)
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
  const isSteady = isSteadyState(expectation, run);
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

function describeSubject(expectation: Expectation): Message {
  if (!('of' in expectation)) return createGradingMessage('subject.program');
  const target = findSignalTarget(expectation);
  if (isSceneType(expectation.of)) return createGradingMessage(`sceneSubject.${target?.outputName}`);
  const { part, pinName } = splitPinSelector(expectation.of);
  const { row, pixel, area } = expectation;
  const params = getSelectorParams(part);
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

export function checkExpectation(expectation: Expectation, run: ObservedRun): Check {
  const { failedAtMs, ...comparison } = compareExpectation(expectation, run);
  const causeMs = findCauseMs(expectation, run.inputs);
  const history = run.inputs
    .filter(({ atMs }) => atMs < expectation.toMs && atMs <= (failedAtMs ?? Infinity))
    .map((input) => ({ atMs: input.atMs, cause: describeInput(input) }));
  // After a further input, the one that opened the window is no longer what the output reacted to.
  const isCauseOutdated = failedAtMs !== undefined && history.some(({ atMs }) => atMs > causeMs);
  const causes = isCauseOutdated ? [] : history.filter(({ atMs }) => atMs === causeMs).map(({ cause }) => cause);
  return {
    ...comparison,
    subject: describeSubject(expectation),
    causes,
    timing: isCauseOutdated ? describeWindow(expectation) : describeTiming(expectation, run),
    inputHistory: history.length > causes.length ? history : undefined,
  };
}
