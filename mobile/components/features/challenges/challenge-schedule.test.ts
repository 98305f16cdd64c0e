import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { describe, expect, it } from 'vitest';

import { countWeeklyDaysLeft, findWeeklyChallenge, getWindowStatus } from './challenge-schedule';

/** With no offset, a time is local, as the ISO week is. */
const parseLocalTime = (text: string) => new Date(text).getTime();
const convertToTimestamp = (text?: string) => (text ? new Date(text).toISOString() : null);
const createChallenge = (id: string, startsAt?: string, endsAt?: string) =>
  ({ id, startsAt: convertToTimestamp(startsAt), endsAt: convertToTimestamp(endsAt) }) as CircuitChallenge;

const UNDATED_CHALLENGES = Array.from({ length: 20 }, (_, index) => createChallenge(String(index)));
const MARCH_CHALLENGE = createChallenge('march', '2027-03-01T00:00', '2027-03-08T00:00');

const findWeeklyId = (time: string, challenges = UNDATED_CHALLENGES) =>
  findWeeklyChallenge(challenges, parseLocalTime(time))?.id;

it.each([
  ['2027-02-28T23:59:59.999', 'upcoming'],
  ['2027-03-01T00:00', 'open'],
  ['2027-03-08T00:00', 'open'],
  ['2027-03-08T00:00:00.001', 'closed'],
])('at %s the window is %s', (time, expectedStatus) => {
  expect(getWindowStatus(MARCH_CHALLENGE, parseLocalTime(time))).toBe(expectedStatus);
});

describe('findWeeklyChallenge', () => {
  it('keeps one challenge from Monday to Sunday across a new year', () => {
    expect(findWeeklyId('2027-01-03T23:59:59')).toBe(findWeeklyId('2026-12-28T00:00'));
    expect(findWeeklyId('2027-01-04T00:00')).not.toBe(findWeeklyId('2026-12-28T00:00'));
  });

  it('advances by one each Monday for 40 years, those of 53 weeks included', () => {
    const indexes = Array.from({ length: 40 * 53 }, (_, weekIndex) =>
      Number(findWeeklyChallenge(UNDATED_CHALLENGES, new Date(2024, 0, 1 + 7 * weekIndex).getTime())?.id),
    );
    expect(indexes).toEqual(indexes.map((_, weekIndex) => (indexes[0] + weekIndex) % 20));
    expect(new Set(indexes).size).toBe(20);
  });

  it('takes a dated challenge only while its window is open', () => {
    const challenges = [...UNDATED_CHALLENGES, MARCH_CHALLENGE];
    expect(findWeeklyId('2027-03-04T12:00', challenges)).toBe('march');
    for (const time of ['2027-02-28T12:00', '2027-03-09T12:00']) {
      expect(findWeeklyId(time, challenges)).toBe(findWeeklyId(time));
    }
  });

  it('takes the later of two open windows', () => {
    const challenges = [createChallenge('term', '2027-01-01T00:00', '2027-06-01T00:00'), MARCH_CHALLENGE];
    expect(findWeeklyId('2027-03-04T12:00', challenges)).toBe('march');
  });

  it('finds none when every window has closed', () => {
    expect(findWeeklyId('2028-01-01T00:00', [MARCH_CHALLENGE])).toBeUndefined();
  });
});

it.each([
  [7, '2027-01-04T08:00', UNDATED_CHALLENGES[0]],
  [1, '2027-01-10T23:00', UNDATED_CHALLENGES[0]],
  [3, '2027-03-05T09:00', MARCH_CHALLENGE],
  [0, '2027-03-05T09:00', createChallenge('endless', '2027-03-01T00:00')],
])('counts %i days left at %s', (expectedCount, time, challenge) => {
  expect(countWeeklyDaysLeft(challenge, parseLocalTime(time))).toBe(expectedCount);
});
