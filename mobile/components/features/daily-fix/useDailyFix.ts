import type { DailyFixTemplate } from '@blinkbench/contracts/content';
import { circuitContentSchema } from '@blinkbench/contracts/records';
import { useActivity } from '@blinkbench/mobile/src/hooks/useActivity';
import { useDocument, useExternalRevision } from '@blinkbench/mobile/src/hooks/useDocuments';
import { useBundledLessons } from '@blinkbench/mobile/src/hooks/useLesson';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { queryClient } from '@blinkbench/mobile/src/lib/query-client';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import TEMPLATES from '@blinkbench/mobile/src/services/content/bundle/daily-fixes.json';
import { editDocument, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { skipToken, useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { createFaultInjector, selectDailyFixSeed, type DailyFix } from './daily-fix';

const workSchema = z.object({
  date: z.iso.date(),
  level: z.int().min(1).max(3),
  templateId: z.string(),
  circuit: circuitContentSchema.optional(),
});
type DailyFixWork = z.infer<typeof workSchema>;

/** It holds the seed, so that a lesson finished later in the day does not replace a fix that was begun. */
export const DAILY_FIX_WORK: DocumentCollection<DailyFixWork> = { name: 'daily-fix', schema: workSchema };
const WORK_ID = 'latest';

export interface DailyFixState extends DailyFix {
  template: DailyFixTemplate;
  work: DailyFixWork;
  /** Whether the date's fix was solved on any device. */
  isSolved: boolean;
  /** Increments when another browser tab changes the circuit. */
  externalRevision: number;
  storeCircuit: (circuit: DailyFixWork['circuit']) => void;
}

/** Returns the fix of `date`. It is `locked` until passed lesson steps cover the parts of one. */
export function useDailyFix(date: string): DailyFixState | 'loading' | 'locked' {
  const language = useSettingsStore((settings) => settings.language);
  const templates = TEMPLATES[language];
  const lessons = useBundledLessons();
  const progress = useRecords('progress');
  const isSolved = useActivity().activeDays.some(({ fixDates }) => fixDates.includes(date));
  const storedWork = useDocument(DAILY_FIX_WORK, WORK_ID);
  const externalRevision = useExternalRevision(DAILY_FIX_WORK, WORK_ID);
  const isResumable = storedWork?.date === date && templates.some(({ id }) => id === storedWork.templateId);
  const work = isResumable ? storedWork : lessons && selectDailyFixSeed(date, progress, { templates, lessons });
  const template = templates.find(({ id }) => id === work?.templateId);
  const { data: fix } = useQuery(
    {
      queryKey: ['daily-fix', language, date, work?.templateId, work?.level],
      queryFn:
        work && template
          ? () => new Promise<DailyFix>((resolve) => scheduleTask(createFaultInjector(template)(work), resolve))
          : skipToken,
      staleTime: Infinity,
    },
    queryClient,
  );
  if (!work || !template || !fix) return lessons && !work ? 'locked' : 'loading';
  return {
    ...fix,
    template,
    work,
    isSolved,
    externalRevision,
    storeCircuit: (circuit) => editDocument(DAILY_FIX_WORK, WORK_ID, () => ({ ...work, circuit })),
  };
}
