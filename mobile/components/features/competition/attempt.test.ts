import type { Submission } from '@blinkbench/contracts/records';
import { describe, expect, it } from 'vitest';

import { computeAttemptResult, findPersonalBest, formatDuration, getRemainingMs } from './attempt';

const FIRST_START = '2027-01-07T10:00:00.000Z';
const SECOND_START = '2027-01-07T10:30:00.000Z';

function createSubmission(attemptStartedAt: string, elapsedMinutes: number, challengeId: string, score: number) {
  const submittedAt = new Date(Date.parse(attemptStartedAt) + elapsedMinutes * 60_000).toISOString();
  return { attemptStartedAt, challengeId, score, submittedAt } as Submission;
}

describe('the timer', () => {
  it.each([
    ['10:00:00.000', '2:00:00'],
    ['10:47:30.200', '1:12:30'],
    ['11:59:59.999', '0:00:01'],
    ['12:00:00.000', '0:00:00'],
    ['23:00:00.000', '0:00:00'],
    ['08:00:00.000', '2:00:00'],
  ])('at %s shows %s', (time, expectedText) => {
    const attempt = { startedAt: FIRST_START, isFinished: false };
    expect(formatDuration(getRemainingMs(attempt, Date.parse(`2027-01-07T${time}Z`)))).toBe(expectedText);
  });

  it('has no time left once the attempt is finished', () => {
    expect(getRemainingMs({ startedAt: FIRST_START, isFinished: true }, Date.parse(FIRST_START))).toBe(0);
  });
});

describe('scores', () => {
  const submissions = [
    createSubmission(FIRST_START, 25, 'a', 100),
    createSubmission(FIRST_START, 22, 'b', 25),
    createSubmission(FIRST_START, 20, 'b', 50),
    createSubmission(FIRST_START, 10, 'a', 100),
    createSubmission(FIRST_START, 5, 'a', 75),
    createSubmission(SECOND_START, 5, 'c', 100),
  ];

  it('adds the best score of each task, and times the last gain', () => {
    expect(computeAttemptResult(FIRST_START, submissions)).toMatchObject({ totalScore: 150, elapsedMs: 20 * 60_000 });
  });

  it('counts a submission at the time limit, and none after it', () => {
    const lateSubmissions = [createSubmission(FIRST_START, 120, 'a', 25), createSubmission(FIRST_START, 121, 'b', 100)];
    expect(computeAttemptResult(FIRST_START, lateSubmissions).totalScore).toBe(25);
  });

  it('never combines two attempts into a personal best', () => {
    expect(findPersonalBest(submissions)).toMatchObject({ startedAt: FIRST_START, totalScore: 150 });
  });

  it('prefers the faster of two equal totals', () => {
    const personalBest = findPersonalBest([...submissions, createSubmission(SECOND_START, 19, 'a', 50)]);
    expect(personalBest?.startedAt).toBe(SECOND_START);
  });

  it('has no personal best until an attempt scores', () => {
    expect(findPersonalBest([createSubmission(FIRST_START, 1, 'a', 0)])).toBeUndefined();
  });
});
