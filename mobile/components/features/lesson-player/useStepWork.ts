import type { Lesson } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { EMPTY_BLOCK_PROGRAM } from '@blinkbench/engine/blocks';
import { createProgram } from '@blinkbench/engine/simulation';
import { useDocument, useExternalRevision } from '@blinkbench/mobile/src/hooks/useDocuments';
import { editDocument, getDocument, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';

import { findCarriedCircuit, stepWorkSchema, type StepWork } from './lesson-work';

const STEP_WORK: DocumentCollection<StepWork> = { name: 'lesson-work', schema: stepWorkSchema };
const EMPTY_WORK = stepWorkSchema.parse({});

export interface StepWorkState {
  work: StepWork;
  updateWork: (changes: Partial<StepWork>) => void;
}

function getStepWorkId(lessonId: string, stepId: string): string {
  return `${lessonId}.${stepId}`;
}

/** Returns the circuit that the steps before `stepIndex` end with. */
export function getCarriedCircuit(lesson: Lesson, stepIndex: number): CircuitContent {
  const circuit = findCarriedCircuit(lesson.steps.slice(0, stepIndex), (stepId) =>
    getDocument(STEP_WORK, getStepWorkId(lesson.id, stepId)),
  );
  return circuit ?? { title: lesson.id, components: [], wires: [], program: createProgram(EMPTY_BLOCK_PROGRAM) };
}

/** Follows and edits the learner's stored work on one step. `updateWork` is stable. */
export function useStepWork(lessonId: string, stepId: string): StepWorkState {
  const id = getStepWorkId(lessonId, stepId);
  const updateWork = (changes: Partial<StepWork>): void =>
    editDocument(STEP_WORK, id, (work = EMPTY_WORK) => ({ ...work, ...changes }));
  return { work: useDocument(STEP_WORK, id) ?? EMPTY_WORK, updateWork };
}

/** Returns a number that rises when another browser tab changes the step's circuit. */
export function useExternalCircuitRevision(lessonId: string, stepId: string): number {
  return useExternalRevision(STEP_WORK, getStepWorkId(lessonId, stepId), 'circuit');
}
