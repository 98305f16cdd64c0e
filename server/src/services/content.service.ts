import { ApiError, DEFAULT_CONTENT_LOCALE, assertSubmittedInWindow } from '@blinkbench/contracts/api';
import type { ContentByLocale, Lesson } from '@blinkbench/contracts/content';
import type { Submission } from '@blinkbench/contracts/records';
import { runTransaction, type Database, type Queryable } from '../db/database';
import {
  deleteAllContent,
  findChallenge,
  findPublishedLesson,
  insertContent,
} from '../repositories/content.repository';

export { listChallenges, listPublishedCourses } from '../repositories/content.repository';

export async function getLesson(database: Queryable, locale: string, id: string): Promise<Lesson> {
  const lesson = await findPublishedLesson(database, locale, id);
  if (!lesson) throw new ApiError('not-found', `id: No published lesson has the id ${id}`, { field: 'id' });
  return lesson;
}

/** A challenge that was never published here has no known window, so its submissions are accepted. */
export async function assertChallengeOpen(database: Queryable, submission: Submission): Promise<void> {
  const challenge = await findChallenge(database, DEFAULT_CONTENT_LOCALE, submission.challengeId);
  if (challenge) assertSubmittedInWindow(submission, challenge);
}

/** Replaces all content in one transaction. Progress and submissions refer to content by id, and are untouched. */
export function publishContent(database: Database, contentByLocale: ContentByLocale): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await deleteAllContent(transaction);
    for (const [locale, content] of Object.entries(contentByLocale)) await insertContent(transaction, locale, content);
  });
}
