import type { Challenge, Course } from '@blinkbench/contracts/content';
import type { Progress, Submission } from '@blinkbench/contracts/records';
import { createTestTimestamp } from '@blinkbench/contracts/testing';
import { createInstance } from 'i18next';
import { expect, it } from 'vitest';
import profile from '@blinkbench/mobile/src/i18n/locales/en/profile.json';

import { computeAchievements } from '../achievements/achievements';
import { buildReportGroups, formatReportText } from './progress-report';

const createCourse = (kind: string, title: string, lessonIds: string[]) =>
  ({ kind, title, lessons: lessonIds.map((id) => ({ id })) }) as Course;

const courses = [
  { ...createCourse('course', 'First circuits', ['a', 'b']), order: 5 },
  createCourse('project', 'Night light', ['c']),
  createCourse('project', 'Piano', ['d']),
  createCourse('cLesson', 'Say hello', ['e']),
];
const challenges = [
  { id: 'fault', kind: 'challenge', title: 'Dark LED', task: 'fault', isCompetition: false },
  { id: 'final', kind: 'challenge', title: 'Lighthouse', task: 'code', isCompetition: true },
  { id: 'level-2', kind: 'mission' },
] as Challenge[];
const progress = Object.entries({ a: 'done', b: 'inProgress', c: 'done', e: 'done' }).map(
  ([lessonId, status]) => ({ lessonId, status }) as Progress,
);
const submissions = [
  { challengeId: 'fault', passed: false, score: 40, starCount: null },
  { challengeId: 'fault', passed: true, score: 100, starCount: null },
  { challengeId: 'final', passed: false, score: 60, starCount: null },
  { challengeId: 'level-1', passed: true, score: 100, starCount: 3 },
  { challengeId: 'level-1', passed: true, score: 50, starCount: 1 },
  { challengeId: 'level-2', passed: true, score: 70, starCount: 2 },
  { challengeId: 'level-2', passed: false, score: 0, starCount: 0 },
]
  .map((fields, index) => ({ ...fields, submittedAt: createTestTimestamp(index) }) as Submission)
  .reverse();

const activeDays = [
  { date: '2027-03-01', utcOffsetMinutes: 0, fixDates: ['2027-03-01'] },
  { date: '2027-03-02', utcOffsetMinutes: 0, fixDates: ['2027-03-01', '2027-03-02'] },
  { date: '2027-03-03', utcOffsetMinutes: 0, fixDates: [] },
];
const today = { date: '2027-04-01', utcOffsetMinutes: 0 };

const achievements = computeAchievements({ progress, submissions, activeDays }, { courses, challenges }, today);

it('counts each lesson, level and challenge once, at its best result', () => {
  expect(achievements.totals).toEqual({
    lessons: 3,
    cLessons: 1,
    projects: 1,
    courses: 0,
    stars: 5,
    levels: 2,
    threeStarLevels: 1,
    challenges: 1,
    fixedFaults: 3,
    dailyFixes: 2,
    longestStreakDays: 3,
    missions: 1,
    displayLessons: 0,
    motorLessons: 1,
    sketchLessons: 0,
    competitionChallenges: 0,
    retriedPasses: 1,
  });
});

it('counts a passed competition task apart from the challenges, as Play does', () => {
  const records = {
    progress,
    activeDays,
    submissions: submissions.map((submission) => ({ ...submission, passed: true })),
  };
  expect(computeAchievements(records, { courses, challenges }, today).totals).toMatchObject({
    challenges: 1,
    competitionChallenges: 1,
  });
});

it('writes the progress report as plain text', async () => {
  const t = await createInstance().init({ lng: 'en', resources: { en: { translation: profile } } });
  expect(formatReportText('Maker', buildReportGroups(t, achievements, ['firstLight']))).toBe(
    [
      'Maker',
      'Summary\n- Lessons finished: 3\n- Game levels won: 2\n- Stars collected: 5\n- Challenges passed: 1',
      'Courses\n- First circuits: 1 of 2',
      'Projects\n- Night light: 1 of 1',
      'C Lessons\n- Say hello: 1 of 1',
      'Challenges\n- Dark LED: 100 / 100\n- Lighthouse: 60 / 100',
      'Badges\n- First light: Earned',
    ].join('\n\n'),
  );
});
