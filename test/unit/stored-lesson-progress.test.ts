import { loadContent } from '@blinkbench/cli/content';
import { gradeGoal, runTask } from '@blinkbench/engine/grading';
import { describe, expect, it } from 'vitest';
import { findResumeIndex } from '../../mobile/components/features/lesson-player/lesson-work';
import { isProvidedPartMissing } from '../../mobile/components/features/lesson-player/starter-circuit';
import storedLampCircuit from '../fixtures/stored-data/0.2.0/color-lamp-circuit.json';
import { values } from '../fixtures/stored-data/0.2.0/device-storage.json';
import releasedStepIds from '../fixtures/stored-data/0.2.0/lesson-step-ids.json';

const stepsByLessonId = new Map(loadContent(['content']).en.lessons.map(({ id, steps }) => [id, steps]));

function listDocuments(collectionName) {
  const documents = Object.entries(values).filter(([key]) => key.includes(`/documents/${collectionName}/`));
  expect(documents).not.toEqual([]);
  return documents.map(([key, { value }]) => [key.split('/').at(-1), value]);
}

// Index 0 means that no step is passed, so the first step may be replaced.
it('keeps the step that each stepIndex of 0.2.0 names', () => {
  for (const [lessonId, idList] of Object.entries(releasedStepIds)) {
    const expectedIds = idList.split(' ');
    const stepIds = stepsByLessonId.get(lessonId).map(({ id }) => id);
    expect(stepIds.slice(1, expectedIds.length)).toEqual(expectedIds.slice(1));
  }
});

it('resumes at the step that a 0.2.0 device had open', () => {
  for (const [lessonId, position] of listDocuments('lesson-positions')) {
    const steps = stepsByLessonId.get(lessonId);
    const progress = { status: 'inProgress', stepIndex: position.reachedIndex };
    expect(steps[findResumeIndex(steps, progress, position)].id).toBe(position.stepId);
  }
});

it('has a step for all the work on a 0.2.0 device', () => {
  for (const [workId] of listDocuments('lesson-work')) {
    const [lessonId, stepId] = workId.split('.');
    expect(stepsByLessonId.get(lessonId).map(({ id }) => id)).toContain(stepId);
  }
});

describe('the two-LED circuit that 0.2.0 stored for Colour lamp', () => {
  const step = stepsByLessonId.get('4c31591b-7dc2-4775-a981-f44cf5c9ece6').find(({ id }) => id === 'wire-blue');

  it('is offered the wiring of the lesson, unlike work on the current starter', () => {
    expect(isProvidedPartMissing(step, step.starter, storedLampCircuit)).toBe(true);
    expect(isProvidedPartMissing(step, step.starter, { ...step.starter, wires: [] })).toBe(false);
  });

  it('has a program that passes on the wiring of the lesson', () => {
    const circuit = { ...step.solution, program: storedLampCircuit.program };
    expect(runTask(gradeGoal(step.goal, circuit)).isPassed).toBe(true);
  });
});
