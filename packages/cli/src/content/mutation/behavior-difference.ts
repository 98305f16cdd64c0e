import { areDurationsEqual, type Change, type Channel, type Replay } from '@blinkbench/engine/grading';
import type { SimulationEvent } from '@blinkbench/engine/simulation';
import { formatInline } from './yaml-snippet';

/** Responses to the start or to an input that differ by less than this count as equal. */
const REACTION_TOLERANCE_MS = 250;
const MAX_STARTUP_LEVEL_COUNT = 3;
const MAX_QUOTED_LENGTH = 60;
const MAX_QUOTED_EVENT_COUNT = 4;

function isSimultaneous(expected: Change[], actual: Change[], index: number, { events }: Replay): boolean {
  const [previousMs, actualPreviousMs] = [expected, actual].map((changes) => changes[index - 1]?.atMs ?? 0);
  const [atMs, actualAtMs] = [expected[index].atMs, actual[index].atMs];
  const isReaction = index === 0 || events.some((event) => event.atMs >= previousMs && event.atMs <= atMs);
  if (isReaction && Math.abs(actualAtMs - atMs) <= REACTION_TOLERANCE_MS) return true;
  return areDurationsEqual(actualAtMs - actualPreviousMs, atMs - previousMs);
}

/** The change of each side at which they differ. One of them may have no more changes. */
type Divergence = [expected: Change | undefined, actual: Change | undefined];

function compareChanges(
  expected: Change[],
  actual: Change[],
  { areEqual }: Channel,
  probe: Replay,
): Divergence | undefined {
  const sharedCount = Math.min(expected.length, actual.length);
  for (let index = 0; index < sharedCount; index++) {
    const isEqual = areEqual(actual[index].value, expected[index].value);
    if (!isEqual || !isSimultaneous(expected, actual, index, probe)) return [expected[index], actual[index]];
  }
  // A change near the end may fall just outside the other run.
  const extraChange = expected.at(sharedCount) ?? actual.at(sharedCount);
  if (!extraChange || areDurationsEqual(extraChange.atMs, probe.durationMs)) return undefined;
  return [expected.at(sharedCount), actual.at(sharedCount)];
}

/** Lists the changes from each level that a part passes through while the program starts. Every printed line counts. */
function listAlignments({ selection, changes }: Channel): Change[][] {
  if ('port' in selection) return [changes];
  return changes
    .slice(0, MAX_STARTUP_LEVEL_COUNT)
    .filter(({ atMs }) => atMs <= REACTION_TOLERANCE_MS)
    .map((_change, index) => changes.slice(index));
}

function findDivergence(expected: Channel, actual: Channel, probe: Replay): Divergence | undefined {
  const divergences = listAlignments(expected).flatMap((expectedChanges) =>
    listAlignments(actual).map((actualChanges) => compareChanges(expectedChanges, actualChanges, expected, probe)),
  );
  return divergences.includes(undefined) ? undefined : divergences[0];
}

function formatChange(change: Change | undefined): string {
  if (!change) return 'nothing more';
  const { value, atMs } = change;
  return `${typeof value === 'number' ? Number(value.toFixed(1)) : JSON.stringify(value.replace(/ {2,}/g, ' ').slice(0, MAX_QUOTED_LENGTH))} at ${Math.round(atMs)} ms`;
}

function formatEvent({ atMs, ...fields }: SimulationEvent): string {
  return `${Object.values(fields).join(' ').trim()} at ${atMs} ms`;
}

/** Describes where `actual` first differs from `expected` in the run `probe`. Undefined if they behave the same. */
export function describeDifference(expected: Channel[], actual: Channel[], probe: Replay): string | undefined {
  for (const [channelIndex, channel] of expected.entries()) {
    const changes = findDivergence(channel, actual[channelIndex], probe);
    if (!changes) continue;
    const atMs = Math.min(...changes.map((change) => change?.atMs ?? Infinity));
    const events = probe.events.filter((event) => event.atMs <= atMs).slice(-MAX_QUOTED_EVENT_COUNT);
    const cause = events.length > 0 ? ` after ${events.map(formatEvent).join(', ')}` : '';
    const [expectedText, actualText] = changes.map(formatChange);
    return `Test ${formatInline(channel.selection)}${cause}: the solution gives ${expectedText}, the mutant ${actualText}`;
  }
  return undefined;
}
