import type { ContentSet, CourseKind, LessonSummary } from '@blinkbench/contracts/content';
import { SCENE_TYPES } from '@blinkbench/engine/scenes';

export function countContent({ courses, challenges }: ContentSet): Record<string, number> {
  const listLessons = (kind: CourseKind): LessonSummary[] =>
    courses.filter((course) => course.kind === kind).flatMap((course) => course.lessons);
  const circuitChallenges = challenges.filter((challenge) => challenge.kind === 'challenge');
  return {
    courseLessonCount: listLessons('course').length,
    projectCount: listLessons('project').length,
    cLessonCount: listLessons('cLesson').length,
    cExerciseCount: listLessons('cLesson').reduce((count, lesson) => count + lesson.exerciseCount, 0),
    gameLevelCount: challenges.length - circuitChallenges.length,
    challengeCount: circuitChallenges.filter((challenge) => !challenge.isCompetition).length,
    competitionChallengeCount: circuitChallenges.filter((challenge) => challenge.isCompetition).length,
    sceneCount: SCENE_TYPES.length,
  };
}
