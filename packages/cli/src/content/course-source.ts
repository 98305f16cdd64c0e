import { join } from 'node:path';
import { courseSchema, type Course, type CourseKind, type Lesson } from '@blinkbench/contracts/content';
import { uuidSchema } from '@blinkbench/contracts/records';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { FieldLocation } from './content-error';
import { getFileOrder } from './content-reader';
import { readSvg } from './figure-source';
import { buildLesson, lessonSourceSchema, type BuiltLesson } from './lesson-source';
import { mapCollectingProblems } from './problem-collection';

const courseSourceSchema = z.strictObject({
  ...courseSchema.pick({ id: true, title: true, summary: true, level: true, published: true, coverCode: true }).shape,
  cover: z.string().optional(),
});

const singleLessonCourseSourceSchema = z.strictObject({
  ...lessonSourceSchema.shape,
  ...courseSourceSchema.shape,
  lessonId: uuidSchema,
});

export interface BuiltCourse {
  course: Course;
  lessons: Lesson[];
}

function assembleCourse(
  source: z.infer<typeof courseSourceSchema> & Pick<Course, 'kind' | 'order'>,
  builtLessons: BuiltLesson[],
  location: FieldLocation,
  context: BuildContext,
): BuiltCourse {
  const { id, kind, title, summary, level, order, published, cover, coverCode } = source;
  if (builtLessons.length === 0) throw location.createError('The course has no lessons');
  const coverSvg = cover && readSvg(`covers/${cover}.svg`, location.getChild('cover'), context);
  const lessons = builtLessons.map((builtLesson) => builtLesson.summary);
  return {
    course: { id, kind, title, summary, level, order, published, coverSvg, coverCode, lessons },
    lessons: builtLessons.map(({ lesson }) => lesson),
  };
}

/** Reads a directory that holds `course.yaml` and one file per lesson. */
export function readCourseDirectory(directory: string, context: BuildContext): BuiltCourse {
  const { reader, locale } = context;
  const coursePath = join(directory, 'course.yaml');
  const source = reader.readYaml(coursePath, courseSourceSchema, locale);
  const isWholeCourse = reader.isSelected(coursePath);
  const lessonPaths = reader
    .listEntries(directory)
    .filter((path) => path !== coursePath && (isWholeCourse || reader.isSelected(path)));
  const builtLessons = mapCollectingProblems(lessonPaths, (path) => {
    const lessonSource = reader.readYaml(path, lessonSourceSchema, locale);
    return buildLesson(
      { ...lessonSource, courseId: source.id, order: getFileOrder(path) },
      new FieldLocation(path),
      context,
    );
  });
  const order = getFileOrder(directory);
  return assembleCourse({ ...source, kind: 'course', order }, builtLessons, new FieldLocation(coursePath), context);
}

/** Reads a project or C lesson: one file that holds a course and its only lesson. */
export function readSingleLessonCourse(path: string, kind: CourseKind, context: BuildContext): BuiltCourse {
  const location = new FieldLocation(path);
  const source = context.reader.readYaml(path, singleLessonCourseSourceSchema, context.locale);
  const builtLesson = buildLesson({ ...source, id: source.lessonId, courseId: source.id, order: 1 }, location, context);
  return assembleCourse({ ...source, kind, order: getFileOrder(path) }, [builtLesson], location, context);
}
