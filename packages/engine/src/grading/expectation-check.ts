import type { Message } from '../diagnostics';
import { getBoundComponent, type Binding } from './bindings';
import { createGradingMessage, type Check } from './check';
import type { Expectation, ScriptedInput } from './goal';
import { roundForDisplay } from './quantity';
import { getSelectorParams, parsePartSelector, splitPinSelector } from './selectors';
import { readSignal, type SignalSource } from './signal';
import { compareSignal } from './signal-comparison';
import { compareText, listPrintedLines } from './text-comparison';

export interface ObservedRun extends SignalSource {
  binding: Binding;
  inputs: ScriptedInput[];
}

function describeInput(input: ScriptedInput): Message {
  if ('serial' in input) return createGradingMessage('cause.serial', { value: input.serial });
  const { type } = parsePartSelector(input.part);
  const params = { ...getSelectorParams(input.part), value: input.value };
  if (type === 'pushButton') return createGradingMessage(input.value ? 'cause.pressed' : 'cause.released', params);
  return createGradingMessage(`cause.${type}`, { ...params, percent: Math.round(Number(input.value) * 100) });
}

function describeTiming(expectation: Expectation, causeMs: number | undefined): Message | undefined {
  const { fromMs, toMs } = expectation;
  if ('becomes' in expectation || 'prints' in expectation) {
    const isFromCause = fromMs === (causeMs ?? 0);
    if (isFromCause) return createGradingMessage('timing.within', { seconds: roundForDisplay((toMs - fromMs) / 1000) });
  } else if (!('stays' in expectation || 'pulseCount' in expectation || 'lineCount' in expectation)) {
    return undefined;
  }
  return createGradingMessage('timing.between', {
    fromSeconds: roundForDisplay(fromMs / 1000),
    toSeconds: roundForDisplay(toMs / 1000),
  });
}

export function checkExpectation(expectation: Expectation, run: ObservedRun): Check {
  const { binding, inputs, trace } = run;
  const causeMs = Math.max(...inputs.map(({ atMs }) => atMs).filter((atMs) => atMs <= expectation.fromMs));
  const causes = inputs.filter(({ atMs }) => atMs === causeMs).map(describeInput);
  const timing = describeTiming(expectation, causes.length > 0 ? causeMs : undefined);
  if (!('of' in expectation)) {
    const comparison = compareText(listPrintedLines(trace[expectation.port], expectation), expectation);
    return { ...comparison, causes, timing, subject: createGradingMessage('subject.program') };
  }
  const { part, pinName } = splitPinSelector(expectation.of);
  const signal = readSignal(expectation, getBoundComponent(binding, part), run);
  const subject = pinName
    ? createGradingMessage('endpoint.boardPin', { pinName })
    : createGradingMessage('subject.part', getSelectorParams(part));
  return { ...compareSignal(signal, expectation), causes, timing, subject };
}
