import type { MessageParams } from '../diagnostics';
import { createGradingMessage, type Comparison, type PatternBar, type PatternComparison } from './check';
import type { SequenceItem } from './goal';
import { describeLevel, getLevelParams, getObservedLevelParams, matchesLevel } from './level';
import { areDurationsEqual, getSecondsParams, roundForDisplay } from './quantity';
import type { Segment, Signal } from './signal';
import type { SignalKind } from './signal-target';

interface SequenceMatch {
  /** One per item that matched. */
  matched: Segment[];
  /** What followed, starting with what was found in place of the first item that did not match. */
  remaining: Segment[];
  isDurationMismatch: boolean;
}

/** The drawn length of an item that has no `forMs`, in a sequence where none has. */
const DEFAULT_BAR_MS = 200;

function matchSequenceAt({ kind, segments }: Signal, startIndex: number, items: SequenceItem[]): SequenceMatch {
  // Rests between notes are optional unless the sequence lists one.
  const skipsRests = kind === 'tone' && items.every((item) => item.is !== 'off');
  const matched: Segment[] = [];
  let index = startIndex;
  const listRemaining = (): Segment[] => segments.slice(index, index + items.length);
  for (const { is: level, forMs } of items) {
    if (skipsRests && segments[index]?.value === 0 && index + 1 < segments.length) index++;
    const firstSegment = segments.at(index);
    if (!firstSegment || !matchesLevel(kind, firstSegment, level)) break;
    while (index < segments.length && matchesLevel(kind, segments[index], level)) index++;
    const segment = { ...firstSegment, endMs: segments[index - 1].endMs };
    if (forMs !== undefined && !areDurationsEqual(segment.endMs - segment.startMs, forMs)) {
      return { matched, remaining: [segment, ...listRemaining()], isDurationMismatch: true };
    }
    matched.push(segment);
  }
  return { matched, remaining: listRemaining(), isDurationMismatch: false };
}

/** Ranks matches so that a right level with a wrong duration explains a failure before a wrong level does. */
function scoreMatch({ matched, isDurationMismatch }: SequenceMatch): number {
  return matched.length + (isDurationMismatch ? 0.5 : 0);
}

function createBar(params: MessageParams, durationMs: number): PatternBar {
  const isOff = String(params.levelForm).endsWith('.off');
  return { durationMs, level: describeLevel(params), isOff, label: params.value ?? params.text };
}

function createPattern(kind: SignalKind, match: SequenceMatch, items: SequenceItem[]): PatternComparison {
  const { matched, remaining } = match;
  const statedDurationsMs = items.flatMap(({ forMs }) => forMs ?? []);
  const defaultMs = statedDurationsMs.length > 0 ? Math.min(...statedDurationsMs) : DEFAULT_BAR_MS;
  const detailedLevel = items.find((item) => typeof item.is !== 'string')?.is ?? 'on';
  const exactLevels = items.map((item) => item.is).filter((level) => typeof level === 'number');
  const observed = [...matched, ...remaining].map((segment) => {
    // A deviation within the tolerance, as of the timer's 263 Hz for tone(262), would read as a mistake.
    const value = exactLevels.find((level) => matchesLevel(kind, segment, level)) ?? segment.value;
    const params = getObservedLevelParams(kind, { ...segment, value }, detailedLevel);
    return createBar(params, segment.endMs - segment.startMs);
  });
  // The last observed bar lasts until the window ends, so its full duration is unknown.
  const alignedCount = Math.min(matched.length, observed.length - 1);
  const expected = items.map(({ is: level, forMs = defaultMs }, index) =>
    createBar(getLevelParams(kind, level), index < alignedCount ? observed[index].durationMs : [forMs].flat()[0]),
  );
  return { expected, observed, mismatchIndex: matched.length };
}

function describeMismatch(
  { kind, segments }: Signal,
  { matched, remaining, isDurationMismatch }: SequenceMatch,
  { is: level, forMs }: SequenceItem,
): Pick<Comparison, 'expected' | 'observed'> {
  const segment = remaining.at(0) ?? matched[matched.length - 1];
  const { startMs, endMs } = segment;
  const seconds = roundForDisplay(startMs / 1000);
  const expectedParams = { ...getLevelParams(kind, level), seconds };
  const observedParams = { ...getObservedLevelParams(kind, segment, level), seconds };
  const isFinal = endMs === segments[segments.length - 1].endMs;
  if (isDurationMismatch && forMs !== undefined) {
    const [minSeconds, maxSeconds = minSeconds] = [forMs].flat().map((boundMs) => roundForDisplay(boundMs / 1000));
    const form = minSeconds === maxSeconds ? 'exact' : 'range';
    return {
      expected: createGradingMessage(`expected.sequenceDuration.${form}`, {
        ...expectedParams,
        minSeconds,
        maxSeconds,
      }),
      observed: isFinal
        ? createGradingMessage('observed.neverEnded')
        : createGradingMessage('observed.duration', getSecondsParams(endMs - startMs)),
    };
  }
  if (isFinal || matched.length === 0) {
    const hasStarted = matched.length > 0;
    return {
      expected: createGradingMessage(hasStarted ? 'expected.sequenceNext' : 'expected.becomes', expectedParams),
      observed: createGradingMessage(isFinal ? 'observed.stayed' : 'observed.never', observedParams),
    };
  }
  return {
    expected: createGradingMessage('expected.sequenceLevel', expectedParams),
    observed: createGradingMessage('observed.was', observedParams),
  };
}

/** Holds when the signal passes through `items`, one straight after another, starting at any time. */
export function compareSequence(signal: Signal, items: SequenceItem[]): Comparison {
  const { kind, segments } = signal;
  let bestMatch = matchSequenceAt(signal, 0, items);
  for (let index = 1; index < segments.length && bestMatch.matched.length < items.length; index++) {
    if (matchesLevel(kind, segments[index - 1], items[0].is)) continue;
    const match = matchSequenceAt(signal, index, items);
    if (scoreMatch(match) > scoreMatch(bestMatch)) bestMatch = match;
  }
  const failedItem = items.at(bestMatch.matched.length);
  if (!failedItem) {
    return {
      isPassed: true,
      expected: createGradingMessage('expected.sequence'),
      observed: createGradingMessage('observed.sequence'),
    };
  }
  const pattern = createPattern(kind, bestMatch, items);
  return { isPassed: false, ...describeMismatch(signal, bestMatch, failedItem), pattern };
}
