import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

/** A change of time zone can skip a date, or most of one. Daylight saving time shortens one by only an hour. */
const MAX_SKIPPED_DAY_MS = millisecondsInDay / 2;

export interface LocalDay {
  /** `YYYY-MM-DD` on the device's calendar. */
  date: string;
  utcOffsetMinutes: number;
}

interface Streaks {
  /** The run that can still be extended today. */
  currentDayCount: number;
  longestDayCount: number;
}

export function getLocalDay(timeMs: number): LocalDay {
  return { date: format(timeMs, 'yyyy-MM-dd'), utcOffsetMinutes: 0 - new Date(timeMs).getTimezoneOffset() };
}

/** Counts from 1970-01-01. */
export function getDayNumber(date: string): number {
  return Date.parse(date) / millisecondsInDay;
}

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const mondayNumber = getDayNumber(date) - ((new Date(date).getUTCDay() + 6) % 7);
  return Array.from({ length: 7 }, (_, index) =>
    new Date((mondayNumber + index) * millisecondsInDay).toISOString().slice(0, 10),
  );
}

function getStartMs({ date, utcOffsetMinutes }: LocalDay): number {
  return Date.parse(date) - utcOffsetMinutes * millisecondsInMinute;
}

function hasMissedDay(earlier: LocalDay, later: LocalDay): boolean {
  const gapMs = getStartMs(later) - getStartMs(earlier) - millisecondsInDay;
  return getDayNumber(later.date) - getDayNumber(earlier.date) > 1 && gapMs > MAX_SKIPPED_DAY_MS;
}

/** `activeDays` have distinct dates. Those that start after `today`, which a wrong clock records, are ignored. */
export function computeStreaks(activeDays: LocalDay[], today: LocalDay): Streaks {
  const days = activeDays
    .filter((day) => getStartMs(day) < getStartMs(today) + millisecondsInDay)
    .sort((first, second) => getDayNumber(first.date) - getDayNumber(second.date));
  let runDayCount = 0;
  let longestDayCount = 0;
  for (const [index, day] of days.entries()) {
    longestDayCount = Math.max(longestDayCount, ++runDayCount);
    if (hasMissedDay(day, days.at(index + 1) ?? today)) runDayCount = 0;
  }
  return { currentDayCount: runDayCount, longestDayCount };
}
