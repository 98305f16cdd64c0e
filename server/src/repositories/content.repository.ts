import type { Challenge, ContentSet, Course, Lesson } from '@blinkbench/contracts/content';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { prepareQuery } from '../db/prepared-query';
import { challenges, courses, lessons } from '../db/schema';

export async function listPublishedCourses(database: Queryable, locale: string): Promise<Course[]> {
  const rows = await database
    .select({ document: courses.document })
    .from(courses)
    .where(and(eq(courses.locale, locale), eq(courses.published, true)))
    .orderBy(courses.sortIndex);
  return rows.map((row) => row.document);
}

export async function findPublishedLesson(
  database: Queryable,
  locale: string,
  id: string,
): Promise<Lesson | undefined> {
  const [row] = await database
    .select({ document: lessons.document })
    .from(lessons)
    .innerJoin(courses, and(eq(courses.locale, lessons.locale), eq(courses.id, lessons.courseId)))
    .where(and(eq(lessons.locale, locale), eq(lessons.id, id), eq(courses.published, true)));
  return row?.document;
}

export async function listChallenges(database: Queryable, locale: string): Promise<Challenge[]> {
  const rows = await database
    .select({ document: challenges.document })
    .from(challenges)
    .where(eq(challenges.locale, locale))
    .orderBy(challenges.sortIndex);
  return rows.map((row) => row.document);
}

const selectChallenge = prepareQuery('select_challenge', (database) =>
  database
    .select({ document: challenges.document })
    .from(challenges)
    .where(and(eq(challenges.locale, sql.placeholder('locale')), eq(challenges.id, sql.placeholder('id')))),
);

export async function findChallenge(database: Queryable, locale: string, id: string): Promise<Challenge | undefined> {
  const [row] = await selectChallenge(database, { locale, id });
  return row?.document;
}

/** Makes a concurrent publication wait for `transaction`. Readers are not blocked, and see the old content until it commits. */
export async function deleteAllContent(transaction: Queryable): Promise<void> {
  await transaction.execute(sql`lock table ${courses} in exclusive mode`);
  for (const table of [courses, lessons, challenges]) await transaction.delete(table);
}

export async function insertContent(database: Queryable, locale: string, content: ContentSet): Promise<void> {
  for (const [sortIndex, document] of content.courses.entries()) {
    await database
      .insert(courses)
      .values({ locale, id: document.id, sortIndex, published: document.published, document });
  }
  for (const document of content.lessons) {
    await database.insert(lessons).values({ locale, id: document.id, courseId: document.courseId, document });
  }
  for (const [sortIndex, document] of content.challenges.entries()) {
    await database.insert(challenges).values({ locale, id: document.id, sortIndex, document });
  }
}
