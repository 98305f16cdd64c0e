import { z } from 'zod';
import { getLocalDay } from '@blinkbench/mobile/src/lib/streak';
import { useAchievementsStore } from '@blinkbench/mobile/src/stores/achievements.store';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { editDocument, getDocument, listDocuments, type DocumentCollection } from './documents.service';
import { listLiveRecords } from './records/record-reads';

const activeDaySchema = z.object({
  date: z.iso.date(),
  utcOffsetMinutes: z.number(),
  /** The dates of the daily fixes that were solved on this day. One that was opened before midnight has the previous. */
  fixDates: z.array(z.iso.date()),
});
export type ActiveDay = z.infer<typeof activeDaySchema>;

/** A document's id is its `date`, so that two devices that are used on one day record it once. */
export const ACTIVE_DAYS: DocumentCollection<ActiveDay> = { name: 'active-days', schema: activeDaySchema };

function captureBaseline(): void {
  const { partition } = useSessionStore.getState();
  if (useAchievementsStore.getState().baseline?.partition === partition) return;
  const { entries } = partition.store.getState();
  useAchievementsStore.setState({
    baseline: {
      partition,
      progress: listLiveRecords(entries.progress),
      submissions: listLiveRecords(entries.submissions),
      activeDays: listDocuments(ACTIVE_DAYS),
    },
    announcedBadgeIds: [],
    celebratedBadgeIds: [],
  });
}

/** Counts today for the streak. Call it before the pass itself is stored. `fixDate` is the date of a solved daily fix. */
export function recordPass(fixDate?: string): void {
  captureBaseline();
  const today = getLocalDay(Date.now());
  if (!fixDate && getDocument(ACTIVE_DAYS, today.date)) return;
  editDocument(ACTIVE_DAYS, today.date, (day = { ...today, fixDates: [] }) => ({
    ...day,
    fixDates: [...new Set(day.fixDates.concat(fixDate ?? []))],
  }));
}
