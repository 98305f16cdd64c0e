import type { Challenge, Course, CourseKind } from '@blinkbench/contracts/content';
import { MAX_STAR_COUNT, type Submission } from '@blinkbench/contracts/records';
import { computeStreaks, type LocalDay } from '@blinkbench/mobile/src/lib/streak';
import type { AchievementRecords } from '@blinkbench/mobile/src/stores/achievements.store';

/** The `order` of each course that has a badge of its own. */
const COURSE_ORDERS = { displays: 4, motors: 5, sketches: 6 };

interface CourseResult {
  course: Course;
  doneCount: number;
}

interface ChallengeResult {
  challenge: Challenge;
  bestScore: number;
}

interface LessonTotals {
  lessons: number;
  cLessons: number;
  projects: number;
  courses: number;
  displayLessons: number;
  motorLessons: number;
  sketchLessons: number;
}

interface PlayTotals {
  stars: number;
  levels: number;
  threeStarLevels: number;
  missions: number;
  /** As in Play, competition tasks are counted apart. */
  challenges: number;
  /** Find-the-fault challenges and daily fixes. */
  fixedFaults: number;
  competitionChallenges: number;
  /** Challenges and levels that were passed after a failed attempt. */
  retriedPasses: number;
}

export type Totals = LessonTotals & PlayTotals & { dailyFixes: number; longestStreakDays: number };

export interface Achievements {
  totals: Totals;
  /** The courses with a finished lesson, and the challenges with a submission. */
  courseResults: CourseResult[];
  challengeResults: ChallengeResult[];
}

interface BestResult {
  isPassed: boolean;
  hasFailedFirst: boolean;
  score: number;
  starCount: number | null;
}

export function computeAchievements(
  records: AchievementRecords,
  catalog: { courses: Course[]; challenges: Challenge[] },
  today: LocalDay,
): Achievements {
  const doneLessonIds = new Set(
    records.progress.filter(({ status }) => status === 'done').map(({ lessonId }) => lessonId),
  );
  const courseResults = catalog.courses
    .map((course) => ({ course, doneCount: course.lessons.filter(({ id }) => doneLessonIds.has(id)).length }))
    .filter(({ doneCount }) => doneCount > 0);

  const bestResults = indexBestResults(records.submissions);
  const challengeResults = catalog.challenges.flatMap((challenge) => {
    const result = bestResults.get(challenge.id);
    return result && challenge.kind === 'challenge' ? [{ challenge, bestScore: result.score }] : [];
  });

  const dailyFixes = new Set(records.activeDays.flatMap(({ fixDates }) => fixDates)).size;
  const totals = {
    dailyFixes,
    longestStreakDays: computeStreaks(records.activeDays, today).longestDayCount,
    ...countLessons(doneLessonIds, courseResults),
    ...countPlayResults(bestResults, catalog.challenges, dailyFixes),
  };
  return { totals, courseResults, challengeResults };
}

function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function countLessons(doneLessonIds: Set<string>, courseResults: CourseResult[]): LessonTotals {
  const listResults = (kind: CourseKind): CourseResult[] => courseResults.filter(({ course }) => course.kind === kind);
  const isFinished = ({ course, doneCount }: CourseResult): boolean => doneCount === course.lessons.length;
  const countDone = (order: number): number =>
    listResults('course').find(({ course }) => course.order === order)?.doneCount ?? 0;
  return {
    lessons: doneLessonIds.size,
    cLessons: sumNumbers(listResults('cLesson').map(({ doneCount }) => doneCount)),
    projects: listResults('project').filter(isFinished).length,
    courses: listResults('course').filter(isFinished).length,
    displayLessons: countDone(COURSE_ORDERS.displays),
    motorLessons: countDone(COURSE_ORDERS.motors),
    sketchLessons: countDone(COURSE_ORDERS.sketches),
  };
}

/** Returns the best result for each challenge id. */
function indexBestResults(submissions: Submission[]): Map<string, BestResult> {
  const results = new Map<string, BestResult>();
  const oldestFirst = [...submissions].sort(
    (first, second) => Date.parse(first.submittedAt) - Date.parse(second.submittedAt),
  );
  for (const { challengeId, passed, score, starCount } of oldestFirst) {
    const best = results.get(challengeId) ?? { isPassed: false, hasFailedFirst: !passed, score: 0, starCount: null };
    best.isPassed ||= passed;
    best.score = Math.max(best.score, score);
    if (starCount !== null) best.starCount = Math.max(best.starCount ?? 0, starCount);
    results.set(challengeId, best);
  }
  return results;
}

function countPlayResults(
  bestResults: Map<string, BestResult>,
  challenges: Challenge[],
  dailyFixCount: number,
): PlayTotals {
  const passedResults = [...bestResults.values()].filter(({ isPassed }) => isPassed);
  const starCounts = passedResults.flatMap(({ starCount }) => starCount ?? []);
  const passedChallenges = challenges
    .filter((challenge) => challenge.kind === 'challenge')
    .filter(({ id }) => bestResults.get(id)?.isPassed);
  return {
    stars: sumNumbers(starCounts),
    levels: starCounts.length,
    threeStarLevels: starCounts.filter((starCount) => starCount === MAX_STAR_COUNT).length,
    missions: challenges.filter(({ id, kind }) => kind === 'mission' && bestResults.get(id)?.isPassed).length,
    challenges: passedChallenges.filter(({ isCompetition }) => !isCompetition).length,
    fixedFaults: dailyFixCount + passedChallenges.filter(({ task }) => task === 'fault').length,
    competitionChallenges: passedChallenges.filter(({ isCompetition }) => isCompetition).length,
    retriedPasses: passedResults.filter(({ hasFailedFirst }) => hasFailedFirst).length,
  };
}
