import { createGradingMessage, type Comparison } from './check';
import type { SequenceItem } from './goal';
import { getLevelParams, getObservedLevelParams, matchesLevel } from './level';
import { DURATION_TOLERANCE, getSecondsParams, matchesQuantity, roundForDisplay } from './quantity';
import type { Segment, Signal, SignalKind } from './signal';

interface SequenceMatch {
  matchedCount: number;
  /** What was found in place of the first item that did not match. */
  mismatch?: { value: number } | { durationMs: number };
}

function matchSequenceAt(
  kind: SignalKind,
  segments: Segment[],
  startIndex: number,
  items: SequenceItem[],
): SequenceMatch {
  // Rests between notes are optional unless the sequence lists one.
  const skipsRests = kind === 'tone' && items.every((item) => item.is !== 'off');
  let index = startIndex;
  for (const [matchedCount, { is: level, forMs }] of items.entries()) {
    if (skipsRests && segments[index]?.value === 0) index++;
    if (index >= segments.length) return { matchedCount };
    const { startMs, value } = segments[index];
    if (!matchesLevel(kind, value, level)) return { matchedCount, mismatch: { value } };
    while (index < segments.length && matchesLevel(kind, segments[index].value, level)) index++;
    const durationMs = segments[index - 1].endMs - startMs;
    if (forMs !== undefined && !matchesQuantity(durationMs, forMs, DURATION_TOLERANCE)) {
      return { matchedCount, mismatch: { durationMs } };
    }
  }
  return { matchedCount: items.length };
}

/** Ranks matches so that a right level with a wrong duration explains a failure before a wrong level does. */
function scoreMatch({ matchedCount, mismatch }: SequenceMatch): number {
  return matchedCount + (mismatch && 'durationMs' in mismatch ? 0.5 : 0);
}

/** Holds when the signal passes through `items`, one straight after another, starting at any time. */
export function compareSequence({ kind, segments }: Signal, items: SequenceItem[]): Comparison {
  let bestMatch = matchSequenceAt(kind, segments, 0, items);
  for (let index = 1; index < segments.length && bestMatch.matchedCount < items.length; index++) {
    if (matchesLevel(kind, segments[index - 1].value, items[0].is)) continue;
    const match = matchSequenceAt(kind, segments, index, items);
    if (scoreMatch(match) > scoreMatch(bestMatch)) bestMatch = match;
  }
  const { matchedCount, mismatch } = bestMatch;
  if (matchedCount === items.length) {
    const params = { itemCount: items.length };
    return {
      isPassed: true,
      expected: createGradingMessage('expected.sequence', params),
      observed: createGradingMessage('observed.sequence'),
    };
  }

  const { is: level, forMs } = items[matchedCount];
  const params = { ...getLevelParams(kind, level), itemNumber: matchedCount + 1, itemCount: items.length };
  if (mismatch && 'durationMs' in mismatch && forMs !== undefined) {
    const seconds = roundForDisplay((typeof forMs === 'number' ? forMs : (forMs[0] + forMs[1]) / 2) / 1000);
    return {
      isPassed: false,
      expected: createGradingMessage('expected.sequenceDuration', { ...params, seconds }),
      observed: createGradingMessage('observed.duration', getSecondsParams(mismatch.durationMs)),
    };
  }
  return {
    isPassed: false,
    expected: createGradingMessage('expected.sequenceLevel', params),
    observed:
      mismatch && 'value' in mismatch
        ? createGradingMessage('observed.was', getObservedLevelParams(kind, mismatch.value, level))
        : createGradingMessage('observed.sequenceEnded'),
  };
}
