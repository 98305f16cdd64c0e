import type { Course, CourseKind } from '@blinkbench/contracts/content';
import type { Progress } from '@blinkbench/contracts/records';
import { describe, expect, it } from 'vitest';

import { findNextLesson, getCourseProgress } from './course-progress';

function createCourse(kind: CourseKind, lessonIds: string[]): Course {
  const lessons = lessonIds.map((id, order) => ({ id, order, title: id, stepCount: 5, exerciseCount: 0, teaches: [] }));
  return { id: kind, kind, title: kind, summary: kind, level: 1, order: 1, published: true, lessons };
}

/** Each value is a step index or `done`. The first entry is the latest. */
function createProgress(states: Record<string, number | 'done'>) {
  return new Map<string, Progress>(
    Object.entries(states).map(([lessonId, state]) => [
      lessonId,
      state === 'done'
        ? { lessonId, updatedAt: '', status: 'done', stepIndex: 4 }
        : { lessonId, updatedAt: '', status: 'inProgress', stepIndex: state },
    ]),
  );
}

const course = createCourse('course', ['a', 'b', 'c', 'd']);
const project = createCourse('project', ['p']);

describe('getCourseProgress', () => {
  it('counts finished lessons and the passed steps of the others', () => {
    expect(getCourseProgress(course, createProgress({ a: 'done', c: 2 }))).toMatchObject({
      doneCount: 1,
      percentage: 35,
      nextLesson: { id: 'b' },
    });
  });

  it('keeps a lesson unfinished after it loses steps', () => {
    expect(getCourseProgress(project, createProgress({ p: 9 }))).toMatchObject({ doneCount: 0, percentage: 80 });
  });
});

it.each([
  ['the first course lesson for a new learner', {}, 'a'],
  ['the lesson in progress', { p: 1, a: 2 }, 'p'],
  ['the lesson after the latest finished one', { b: 'done', c: 'done' }, 'd'],
  ['a skipped lesson after the last one', { p: 'done', a: 'done' }, 'b'],
  ['nothing when all are done', { a: 'done', b: 'done', c: 'done', d: 'done', p: 'done' }, undefined],
] as const)('findNextLesson returns %s', (_name, states, expectedId) => {
  expect(findNextLesson([project, course], createProgress(states))?.lesson.id).toBe(expectedId);
});
