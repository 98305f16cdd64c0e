import { randomUUID } from 'node:crypto';
import { challengeSchema, courseSchema, lessonSchema, type ContentSet } from '@blinkbench/contracts/content';
import { LED_CIRCUIT, createTestTimestamp } from '@blinkbench/contracts/testing';

export const PUBLISHED_IDS = { courseId: randomUUID(), lessonId: randomUUID() };
export const UNPUBLISHED_IDS = { courseId: randomUUID(), lessonId: randomUUID() };
export const PAST_CHALLENGE = { id: randomUUID(), startsAt: createTestTimestamp(0), endsAt: createTestTimestamp(100) };
export const FUTURE_CHALLENGE = { id: randomUUID(), startsAt: '2999-01-01T00:00:00.000Z', endsAt: null };

function createContentSet(title: string): ContentSet {
  const courseIds = [PUBLISHED_IDS, UNPUBLISHED_IDS];
  return {
    courses: courseIds.map(({ courseId, lessonId }, order) =>
      courseSchema.parse({
        id: courseId,
        kind: 'course',
        title,
        summary: title,
        level: 1,
        order,
        published: courseId === PUBLISHED_IDS.courseId,
        lessons: [{ id: lessonId, order: 1, title, stepCount: 1, exerciseCount: 0 }],
      }),
    ),
    lessons: courseIds.map(({ courseId, lessonId }) =>
      lessonSchema.parse({
        id: lessonId,
        courseId,
        order: 1,
        title,
        outcome: title,
        steps: [{ id: 'intro', type: 'info', title, body: title }],
      }),
    ),
    challenges: [PAST_CHALLENGE, FUTURE_CHALLENGE].map((fields, order) =>
      challengeSchema.parse({
        ...fields,
        kind: 'challenge',
        order,
        title,
        body: title,
        task: 'build',
        difficulty: 'easy',
        isCompetition: false,
        allowedParts: ['led'],
        tests: [{ type: 'part', title, part: 'led' }],
        starter: LED_CIRCUIT,
      }),
    ),
  };
}

export const TEST_CONTENT = { en: createContentSet('Lights'), es: createContentSet('Luces') };
