import type { Message } from '../diagnostics';
import { createGradingMessage, type Comparison } from './check';
import type { Level, Quantity, SignalCondition } from './goal';
import { getLevelParams, getObservedLevelParams, matchesLevel } from './level';
import {
  areDurationsEqual,
  getQuantityParams,
  getSecondsParams,
  matchesQuantity,
  NO_TOLERANCE,
  roundForDisplay,
} from './quantity';
import { compareSequence } from './sequence-comparison';
import type { Segment, Signal } from './signal';

const MIN_RAMP_STEP_COUNT = 5;
/** With more segments than this, the last one is not the level that the signal settled at. */
const MAX_SETTLING_SEGMENT_COUNT = 3;

function describeSegment({ kind, segments, hasGlitch }: Signal, segment: Segment, expectedLevel: Level): Message {
  const params = getObservedLevelParams(kind, segment, expectedLevel);
  if (segments.length === 1) return createGradingMessage(hasGlitch ? 'observed.glitched' : 'observed.stayed', params);
  return createGradingMessage('observed.wasAt', { ...params, seconds: roundForDisplay(segment.startMs / 1000) });
}

function describeFinalLevel(signal: Signal, expectedLevel: Level): Message {
  const { kind, segments } = signal;
  if (segments.length === 1) return describeSegment(signal, segments[0], expectedLevel);
  const isDrifting = new Set(segments.map(({ value }) => value)).size === segments.length;
  return createGradingMessage(
    isDrifting || segments.length <= MAX_SETTLING_SEGMENT_COUNT ? 'observed.ended' : 'observed.never',
    getObservedLevelParams(kind, segments[segments.length - 1], expectedLevel),
  );
}

function compareBecomes(signal: Signal, level: Level): Comparison {
  const { kind, segments } = signal;
  const match = segments.find((segment) => matchesLevel(kind, segment, level));
  return {
    isPassed: match !== undefined,
    reachedAtMs: match?.startMs,
    expected: createGradingMessage('expected.becomes', getLevelParams(kind, level)),
    observed: match ? describeSegment(signal, match, level) : describeFinalLevel(signal, level),
  };
}

function compareStays(signal: Signal, level: Level): Comparison {
  const { kind, segments } = signal;
  const mismatch = segments.find((segment) => !matchesLevel(kind, segment, level));
  return {
    isPassed: mismatch === undefined,
    expected: createGradingMessage('expected.stays', getLevelParams(kind, level)),
    observed: describeSegment(signal, mismatch ?? segments[0], level),
    failedAtMs: mismatch?.startMs,
  };
}

/** Lists the intervals in which the signal is on. */
function listPulses({ segments }: Signal): Segment[] {
  const pulses: Segment[] = [];
  for (const segment of segments.filter(({ value }) => value !== 0)) {
    const lastPulse = pulses.at(-1);
    if (lastPulse?.endMs === segment.startMs) lastPulse.endMs = segment.endMs;
    else pulses.push({ ...segment });
  }
  return pulses;
}

function describePulseCount(signal: Signal, count: number): Message {
  if (signal.segments.length === 1) return describeSegment(signal, signal.segments[0], 'on');
  return createGradingMessage('observed.pulseCount', { count });
}

function compareBlinking(signal: Signal, periodMs: Quantity, onMs: Quantity | undefined): Comparison {
  const { segments } = signal;
  const allPulses = listPulses(signal);
  // The window may cut into its first and last pulse.
  const pulses = allPulses.filter(({ startMs }) => startMs === 0 || startMs > segments[0].startMs);
  const expected = createGradingMessage('expected.blinks', getSecondsParams(periodMs));
  if (pulses.length < 2) return { isPassed: false, expected, observed: describePulseCount(signal, allPulses.length) };

  const periodsMs = pulses.slice(1).map(({ startMs }, index) => startMs - pulses[index].startMs);
  const wrongPeriodMs = periodsMs.find((value) => !areDurationsEqual(value, periodMs));
  const observed = createGradingMessage('observed.blinks', getSecondsParams(wrongPeriodMs ?? periodsMs[0]));
  if (wrongPeriodMs !== undefined) return { isPassed: false, expected, observed };

  const windowEndMs = segments[segments.length - 1].endMs;
  const lastCycleMs = windowEndMs - pulses[pulses.length - 1].startMs;
  if (lastCycleMs > periodsMs[0] && !areDurationsEqual(lastCycleMs, periodMs)) {
    return { isPassed: false, expected, observed: createGradingMessage('observed.stoppedBlinking') };
  }

  const wrongOnMs = pulses
    .filter(({ endMs }) => endMs < windowEndMs)
    .map(({ startMs, endMs }) => endMs - startMs)
    .find((durationMs) => onMs !== undefined && !areDurationsEqual(durationMs, onMs));
  if (onMs === undefined || wrongOnMs === undefined) return { isPassed: true, expected, observed };
  return {
    isPassed: false,
    expected: createGradingMessage('expected.pulseDuration', getSecondsParams(onMs)),
    observed: createGradingMessage('observed.duration', getSecondsParams(wrongOnMs)),
  };
}

function comparePulseCount(signal: Signal, expectedCount: Quantity): Comparison {
  const pulseCount = listPulses(signal).length;
  const count = typeof expectedCount === 'number' ? expectedCount : expectedCount[1];
  return {
    isPassed: matchesQuantity(pulseCount, expectedCount, NO_TOLERANCE),
    expected: createGradingMessage('expected.pulseCount', { ...getQuantityParams(expectedCount), count }),
    observed: describePulseCount(signal, pulseCount),
  };
}

function compareRamp(signal: Signal, direction: 'up' | 'down'): Comparison {
  const { segments } = signal;
  let stepCount = 0;
  for (let index = 1; index < segments.length && stepCount < MIN_RAMP_STEP_COUNT; index++) {
    const isRising = segments[index].value > segments[index - 1].value;
    stepCount = isRising === (direction === 'up') ? stepCount + 1 : 0;
  }
  const isPassed = stepCount >= MIN_RAMP_STEP_COUNT;
  return {
    isPassed,
    expected: createGradingMessage(`expected.ramps.${direction}`),
    observed:
      segments.length === 1
        ? describeSegment(signal, segments[0], segments[0].value)
        : createGradingMessage(isPassed ? 'observed.ramp' : 'observed.noRamp'),
  };
}

function comparePauseSpread(signal: Signal, minSpreadMs: number): Comparison {
  const pulses = listPulses(signal);
  const pausesMs = pulses.slice(1).map(({ startMs }, index) => startMs - pulses[index].endMs);
  const expected = createGradingMessage('expected.pausesVary');
  if (pausesMs.length < 2) return { isPassed: false, expected, observed: describePulseCount(signal, pulses.length) };
  const [minMs, maxMs] = [Math.min(...pausesMs), Math.max(...pausesMs)];
  const rangeMs: Quantity = areDurationsEqual(maxMs, minMs) ? minMs : [minMs, maxMs];
  return {
    isPassed: maxMs - minMs >= minSpreadMs,
    expected,
    observed: createGradingMessage('observed.pauses', getSecondsParams(rangeMs)),
  };
}

export function compareSignal(signal: Signal, condition: SignalCondition): Comparison {
  if ('becomes' in condition) return compareBecomes(signal, condition.becomes);
  if ('stays' in condition) return compareStays(signal, condition.stays);
  if ('blinksEveryMs' in condition) return compareBlinking(signal, condition.blinksEveryMs, condition.onMs);
  if ('pulseCount' in condition) return comparePulseCount(signal, condition.pulseCount);
  if ('sequence' in condition) return compareSequence(signal, condition.sequence);
  if ('pausesVaryByMs' in condition) return comparePauseSpread(signal, condition.pausesVaryByMs);
  return compareRamp(signal, condition.ramps);
}
