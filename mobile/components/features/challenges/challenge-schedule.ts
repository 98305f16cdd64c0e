import { isChallengeOpen, type CircuitChallenge } from '@blinkbench/contracts/content';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';

export type WindowStatus = 'upcoming' | 'open' | 'closed';

export function getWindowStatus(challenge: CircuitChallenge, nowMs: number): WindowStatus {
  if (isChallengeOpen(challenge, nowMs)) return 'open';
  return nowMs < getStartMs(challenge) ? 'upcoming' : 'closed';
}

export function isDatedChallenge({ startsAt, endsAt }: CircuitChallenge): boolean {
  return startsAt !== null || endsAt !== null;
}

function getStartMs({ startsAt }: CircuitChallenge): number {
  return startsAt === null ? 0 : Date.parse(startsAt);
}

/**
 * Returns the open dated challenge that started last. With none, the undated ones rotate by ISO week. Weeks are counted
 * from the Unix epoch, so that a new year neither repeats nor skips a challenge.
 */
export function findWeeklyChallenge(challenges: CircuitChallenge[], nowMs: number): CircuitChallenge | undefined {
  const datedChallenge = challenges
    .filter((challenge) => isDatedChallenge(challenge) && isChallengeOpen(challenge, nowMs))
    .sort((first, second) => getStartMs(second) - getStartMs(first))
    .at(0);
  const undatedChallenges = challenges.filter((challenge) => !isDatedChallenge(challenge));
  return datedChallenge ?? undatedChallenges.at(differenceInCalendarISOWeeks(nowMs, 0) % undatedChallenges.length);
}

/** Counts the days, today included, for which `challenge` stays the weekly one. Returns 0 if its window has no end. */
export function countWeeklyDaysLeft(challenge: CircuitChallenge, nowMs: number): number {
  if (challenge.startsAt !== null && challenge.endsAt === null) return 0;
  // A window that ends at midnight does not reach into the next day.
  const lastTime = challenge.endsAt === null ? endOfISOWeek(nowMs) : Date.parse(challenge.endsAt) - 1;
  return differenceInCalendarDays(lastTime, nowMs) + 1;
}
