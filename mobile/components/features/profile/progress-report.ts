import { COURSE_KINDS } from '@blinkbench/contracts/content';
import type { Achievements } from '@blinkbench/mobile/components/features/achievements';
import type { TFunction } from 'i18next';

const REPORTED_TOTALS = ['lessons', 'levels', 'stars', 'challenges'] as const;

interface ReportGroup {
  title: string;
  rows: { label: string; value: string }[];
}

/** Returns the groups that have a row. `t` translates in the `profile` namespace. */
export function buildReportGroups(t: TFunction, achievements: Achievements, earnedBadgeIds: string[]): ReportGroup[] {
  const { totals, courseResults, challengeResults } = achievements;
  const groups = [
    {
      title: t('report.summary'),
      rows: REPORTED_TOTALS.map((name) => ({ label: t(`report.totals.${name}`), value: String(totals[name]) })),
    },
    ...COURSE_KINDS.map((kind) => ({
      title: t(`report.kinds.${kind}`),
      rows: courseResults
        .filter(({ course }) => course.kind === kind)
        .map(({ course, doneCount }) => ({
          label: course.title,
          value: t('report.lessonsDone', { doneCount, totalCount: course.lessons.length }),
        })),
    })),
    {
      title: t('totals.challenges'),
      rows: challengeResults.map(({ challenge, bestScore }) => ({
        label: challenge.title,
        value: t('report.score', { bestScore }),
      })),
    },
    {
      title: t('badges.title'),
      rows: earnedBadgeIds.map((id) => ({ label: t(`badges.${id}.name`), value: t('badges.earned') })),
    },
  ];
  return groups.filter(({ rows }) => rows.length > 0);
}

/** Plain text, which survives any e-mail, chat or classroom tool. */
export function formatReportText(heading: string, groups: ReportGroup[]): string {
  const paragraphs = groups.map(({ title, rows }) =>
    [title, ...rows.map(({ label, value }) => `- ${label}: ${value}`)].join('\n'),
  );
  return [heading, ...paragraphs].join('\n\n');
}
