import { COURSE_KINDS, type Course, type LessonSummary } from '@blinkbench/contracts/catalog';
import type { Progress } from '@blinkbench/contracts/records';

/** In insertion order from the most recently updated record. */
export type ProgressByLessonId = ReadonlyMap<string, Progress>;

export interface CourseProgress {
  doneCount: number;
  /** From 0 to 100, with the passed steps of unfinished lessons. It is 100 only when every lesson is done. */
  percentage: number;
  /** The first unfinished lesson. Undefined when the course is finished. */
  nextLesson: LessonSummary | undefined;
}

export interface CourseLesson {
  course: Course;
  lesson: LessonSummary;
}

function getLessonFraction({ stepCount }: LessonSummary, progress: Progress | undefined): number {
  return progress?.status === 'done' ? 1 : Math.min(progress?.stepIndex ?? 0, stepCount - 1) / stepCount;
}

export function getCourseProgress(
  { lessons }: Pick<Course, 'lessons'>,
  progressByLessonId: ProgressByLessonId,
): CourseProgress {
  const fractions = lessons.map((lesson) => getLessonFraction(lesson, progressByLessonId.get(lesson.id)));
  const nextLesson = lessons.find((_lesson, index) => fractions[index] < 1);
  const percentage = Math.round((100 * fractions.reduce((sum, fraction) => sum + fraction, 0)) / lessons.length);
  return {
    doneCount: fractions.filter((fraction) => fraction === 1).length,
    percentage: nextLesson ? Math.min(percentage, 99) : 100,
    nextLesson,
  };
}

/** Returns a course's lessons. A project or a C lesson has only one, so it gives those of its whole kind. */
export function listSiblingLessons(courses: Course[], { kind, lessons }: Course): LessonSummary[] {
  return kind === 'course'
    ? lessons
    : courses.filter((course) => course.kind === kind).flatMap((course) => course.lessons);
}

function listCourseLessons(courses: Course[]): CourseLesson[] {
  return COURSE_KINDS.flatMap((kind) => courses.filter((course) => course.kind === kind)).flatMap((course) =>
    course.lessons.map((lesson) => ({ course, lesson })),
  );
}

export function findCourseLesson(courses: Course[], lessonId: string): CourseLesson | undefined {
  return listCourseLessons(courses).find(({ lesson }) => lesson.id === lessonId);
}

/**
 * Returns the first unfinished lesson from `fromLessonId` on, wrapping around the curriculum.
 * `fromLessonId` defaults to the lesson with the latest progress.
 */
export function findNextLesson(
  courses: Course[],
  progressByLessonId: ProgressByLessonId,
  fromLessonId: string | undefined = [...progressByLessonId.keys()][0],
): CourseLesson | undefined {
  const entries = listCourseLessons(courses);
  const startIndex = Math.max(
    0,
    entries.findIndex(({ lesson }) => lesson.id === fromLessonId),
  );
  return [...entries.slice(startIndex), ...entries.slice(0, startIndex)].find(
    ({ lesson }) => progressByLessonId.get(lesson.id)?.status !== 'done',
  );
}
