import { afterEach, expect, it, vi } from 'vitest';

import { selectWork } from '../services/records/work-rules';
import { computeStreaks, getLocalDay, listWeekDates } from './streak';

afterEach(() => vi.unstubAllEnvs());

/** `clockText` is `MM-DDTHH:MM` in 2027, and optionally the device's time zone. */
function readDeviceDay(clockText: string) {
  const [time, timeZone = 'Europe/Madrid'] = clockText.split(' ');
  vi.stubEnv('TZ', timeZone);
  return getLocalDay(new Date(`2027-${time}`).getTime());
}

it("reads the date and the offset of the device's time zone", () => {
  expect(readDeviceDay('03-01T23:59 America/Lima')).toEqual({ date: '2027-03-01', utcOffsetMinutes: -300 });
});

it.each([
  ['no pass', [], '03-01T10:00', 0],
  ['passes on both sides of midnight', ['03-01T23:59', '03-02T00:01'], '03-02T00:02', 2],
  ['a day that is still open', ['02-28T08:00', '03-01T00:01'], '03-02T23:59', 2],
  ['a missed day', ['02-28T08:00', '03-01T23:59'], '03-03T00:00', 0],
  ['a fresh start', ['02-27T08:00', '02-28T08:00', '03-02T08:00'], '03-02T09:00', 1],
  ['a pass on the 23-hour day', ['03-27T08:00', '03-28T08:00', '03-29T08:00'], '03-29T09:00', 3],
  ['a missed 23-hour day', ['03-27T23:00', '03-29T00:30'], '03-29T09:00', 1],
  [
    'a flight that skips a date',
    ['03-01T20:00 America/Los_Angeles', '03-03T09:00 Australia/Sydney'],
    '03-03T10:00 Australia/Sydney',
    2,
  ],
  ['the morning after that flight', ['03-01T20:00 America/Los_Angeles'], '03-03T08:00 Australia/Sydney', 1],
  ['a flight west', ['03-01T01:00 Asia/Tokyo', '03-02T23:00 America/Lima'], '03-02T23:30 America/Lima', 2],
  [
    'a second device that is a date ahead',
    ['03-02T08:00 Asia/Tokyo', '03-01T09:00 America/Lima'],
    '03-01T19:00 America/Lima',
    2,
  ],
  ['a pass under a wrong clock', ['03-01T08:00', '03-02T08:00', '12-24T08:00'], '03-02T09:00', 2],
])('counts the streak with %s', (_name, passTimes, currentTime, expectedCount) => {
  expect(computeStreaks(passTimes.map(readDeviceDay), readDeviceDay(currentTime)).currentDayCount).toBe(expectedCount);
});

it('keeps the longest streak after it ends', () => {
  const days = ['01-30T08:00', '01-31T08:00', '02-01T08:00', '02-05T08:00'].map(readDeviceDay);
  expect(computeStreaks(days, readDeviceDay('03-01T08:00'))).toEqual({ currentDayCount: 0, longestDayCount: 3 });
});

it("keeps a day's solved fix when a second device records the same day later", () => {
  const id = 'active-days/2027-03-01';
  const withFix = { id, value: { fixDates: ['2027-03-01'] }, updatedAt: '2027-03-01T08:00:00.000Z' };
  expect(selectWork({ id, value: { fixDates: [] }, updatedAt: '2027-03-01T09:00:00.000Z' }, withFix)).toBe(withFix);
});

it.each(['2026-12-28', '2027-01-03'])('lists the week of %s from Monday to Sunday', (date) => {
  expect(
    listWeekDates(date)
      .map((weekDate) => weekDate.slice(5))
      .join(' '),
  ).toBe('12-28 12-29 12-30 12-31 01-01 01-02 01-03');
});
