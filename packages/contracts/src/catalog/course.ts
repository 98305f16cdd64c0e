import { z } from 'zod';
import { uuidSchema } from '../records';

export const COURSE_KINDS = ['course', 'project', 'cLesson'] as const;
export type CourseKind = (typeof COURSE_KINDS)[number];

export const lessonSummarySchema = z.object({
  id: uuidSchema,
  order: z.int(),
  title: z.string().min(1),
  stepCount: z.int().min(1),
  exerciseCount: z.int().min(0),
  /** The diagnostic codes that the lesson explains. */
  teaches: z.array(z.string()).default([]),
});
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

export const courseSchema = z.object({
  id: uuidSchema,
  kind: z.enum(COURSE_KINDS),
  title: z.string().min(1),
  summary: z.string().min(1),
  level: z.int().min(1).max(5),
  order: z.int(),
  published: z.boolean().default(true),
  coverSvg: z.string().optional(),
  /** A few short lines of C, shown in place of a cover. */
  coverCode: z.string().optional(),
  lessons: z.array(lessonSummarySchema).min(1),
});
export type Course = z.infer<typeof courseSchema>;
