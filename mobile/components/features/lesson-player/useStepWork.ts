import type { CircuitStep, Lesson } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { EMPTY_BLOCK_PROGRAM } from '@blinkbench/engine/blocks';
import { createProgram } from '@blinkbench/engine/simulation';
import { recordLessonEdit } from '@blinkbench/mobile/components/features/learn';
import { useDocument, useExternalRevision } from '@blinkbench/mobile/src/hooks/useDocuments';
import { recordPass } from '@blinkbench/mobile/src/services/activity.service';
import {
  deleteDocument,
  editDocument,
  getDocument,
  type DocumentCollection,
} from '@blinkbench/mobile/src/services/documents.service';

import {
  findInheritedCircuit,
  findOpeningCircuit,
  lessonPositionSchema,
  stepWorkSchema,
  type LessonPosition,
  type StepWork,
} from './lesson-work';

export const LESSON_POSITIONS: DocumentCollection<LessonPosition> = {
  name: 'lesson-positions',
  schema: lessonPositionSchema,
};
const STEP_WORK: DocumentCollection<StepWork> = { name: 'lesson-work', schema: stepWorkSchema };
const ANSWER_FIELD_NAMES: (keyof StepWork)[] = ['optionIndex', 'order', 'value', 'source', 'circuit'];
const EMPTY_WORK = stepWorkSchema.parse({});

export interface StepWorkState {
  work: StepWork;
  updateWork: (changes: Partial<StepWork>) => void;
}

function getStepWorkId(lessonId: string, stepId: string): string {
  return `${lessonId}.${stepId}`;
}

function getStepWork(lessonId: string, stepId: string): StepWork | undefined {
  return getDocument(STEP_WORK, getStepWorkId(lessonId, stepId));
}

function createEmptyCircuit({ id }: Lesson): CircuitContent {
  return { title: id, components: [], wires: [], program: createProgram(EMPTY_BLOCK_PROGRAM) };
}

/** Returns the circuit that the steps before `stepIndex` end with. */
export function getInheritedCircuit(lesson: Lesson, stepIndex: number): CircuitContent {
  const circuit = findInheritedCircuit(lesson.steps.slice(0, stepIndex), (stepId) => getStepWork(lesson.id, stepId));
  return circuit ?? createEmptyCircuit(lesson);
}

export function getOpeningCircuit(lesson: Lesson, step: CircuitStep): CircuitContent {
  const previousSteps = lesson.steps.slice(0, lesson.steps.indexOf(step));
  return (
    findOpeningCircuit(previousSteps, step, (stepId) => getStepWork(lesson.id, stepId)) ?? createEmptyCircuit(lesson)
  );
}

export async function deleteLessonWork({ id, steps }: Lesson): Promise<void> {
  await Promise.all(steps.map((step) => deleteDocument(STEP_WORK, getStepWorkId(id, step.id))));
}

/** Follows and edits the learner's stored work on one step. */
export function useStepWork(lessonId: string, stepId: string): StepWorkState {
  const id = getStepWorkId(lessonId, stepId);
  function updateWork(changes: Partial<StepWork>): void {
    editDocument(STEP_WORK, id, (work = EMPTY_WORK) => ({ ...work, ...changes }));
    if (changes.isPassed) recordPass();
    if (ANSWER_FIELD_NAMES.some((name) => name in changes)) {
      recordLessonEdit(lessonId, getDocument(LESSON_POSITIONS, lessonId)?.isReplay);
    }
  }
  return { work: useDocument(STEP_WORK, id) ?? EMPTY_WORK, updateWork };
}

/** Returns a number that increments when another browser tab changes the step's circuit. */
export function useExternalCircuitRevision(lessonId: string, stepId: string): number {
  return useExternalRevision(STEP_WORK, getStepWorkId(lessonId, stepId), 'circuit');
}
