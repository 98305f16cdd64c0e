import { computeStreaks, getLocalDay, type LocalDay } from '../lib/streak';
import { ACTIVE_DAYS, type ActiveDay } from '../services/activity.service';
import { useClockValue } from './useClockValue';
import { useDocuments } from './useDocuments';

interface Activity {
  today: LocalDay;
  activeDays: ActiveDay[];
  streakDayCount: number;
}

/** Follows the days with a pass, and the device's date and time zone. */
export function useActivity(): Activity {
  const today = {
    date: useClockValue((nowMs) => getLocalDay(nowMs).date),
    utcOffsetMinutes: useClockValue((nowMs) => getLocalDay(nowMs).utcOffsetMinutes),
  };
  const activeDays = useDocuments(ACTIVE_DAYS).map(({ value }) => value);
  return { today, activeDays, streakDayCount: computeStreaks(activeDays, today).currentDayCount };
}
