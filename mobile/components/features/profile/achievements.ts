import type { Challenge, Course, CourseKind } from '@blinkbench/contracts/content';
import { MAX_STAR_COUNT, type Progress, type Submission } from '@blinkbench/contracts/records';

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
}

interface PlayTotals {
  stars: number;
  levels: number;
  threeStarLevels: number;
  /** As in Play, competition tasks are counted apart. */
  challenges: number;
  faultChallenges: number;
  competitionChallenges: number;
  /** Challenges and levels that were passed after a failed attempt. */
  retriedPasses: number;
}

export type Totals = LessonTotals & PlayTotals;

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
  records: { progress: Progress[]; submissions: Submission[] },
  catalog: { courses: Course[]; challenges: Challenge[] },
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

  const totals = {
    ...countLessons(doneLessonIds, courseResults),
    ...countPlayResults(bestResults, catalog.challenges),
  };
  return { totals, courseResults, challengeResults };
}

function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function countLessons(doneLessonIds: Set<string>, courseResults: CourseResult[]): LessonTotals {
  const listResults = (kind: CourseKind): CourseResult[] => courseResults.filter(({ course }) => course.kind === kind);
  const isFinished = ({ course, doneCount }: CourseResult): boolean => doneCount === course.lessons.length;
  return {
    lessons: doneLessonIds.size,
    cLessons: sumNumbers(listResults('cLesson').map(({ doneCount }) => doneCount)),
    projects: listResults('project').filter(isFinished).length,
    courses: listResults('course').filter(isFinished).length,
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

function countPlayResults(bestResults: Map<string, BestResult>, challenges: Challenge[]): PlayTotals {
  const passedResults = [...bestResults.values()].filter(({ isPassed }) => isPassed);
  const starCounts = passedResults.flatMap(({ starCount }) => starCount ?? []);
  const passedChallenges = challenges
    .filter((challenge) => challenge.kind === 'challenge')
    .filter(({ id }) => bestResults.get(id)?.isPassed);
  return {
    stars: sumNumbers(starCounts),
    levels: starCounts.length,
    threeStarLevels: starCounts.filter((starCount) => starCount === MAX_STAR_COUNT).length,
    challenges: passedChallenges.filter(({ isCompetition }) => !isCompetition).length,
    faultChallenges: passedChallenges.filter(({ task }) => task === 'fault').length,
    competitionChallenges: passedChallenges.filter(({ isCompetition }) => isCompetition).length,
    retriedPasses: passedResults.filter(({ hasFailedFirst }) => hasFailedFirst).length,
  };
}
