import {
  appendToTitle,
  type Circuit,
  type ControllerLayout,
  type Progress,
  type RecordByKind,
  type RecordKind,
  type Submission,
} from '@blinkbench/contracts/records';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { recordPass } from './activity.service';
import type { Partition } from './records/partition';
import {
  writeCircuit,
  writeDeletion,
  writeLayout,
  writeProgress,
  writeSubmission,
  type CircuitInput,
  type LayoutInput,
  type ProgressInput,
  type SaveCircuitOptions,
  type SubmissionInput,
  type WriteContext,
} from './records/record-writes';
import { getLiveRecord } from './records/stored-formats';
import { showConflictNotice } from './records/show-conflict-notice';
import { writeWithRetry } from './write-retries';

export { getSaveErrorKey } from './records/save-error';

export function createWriteContext(partition: Partition = useSessionStore.getState().partition): WriteContext {
  return {
    partition,
    ...partition.versionContext,
    formatCopyTitle: (title) => appendToTitle(title, i18n.t('account:conflict.titleSuffix')),
    onConflictCopy: showConflictNotice,
  };
}

/** Reads one of the current user's records. The id of a progress record is its `lessonId`. */
export function getRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordByKind[Kind] | undefined {
  return getLiveRecord<RecordByKind[Kind]>(useSessionStore.getState().partition.store.getState().entries[kind].get(id));
}

// Each write resolves once it is in storage, and rejects with a SaveError if it is not. Progress and
// submissions that a full device refused are also stored later, once there is space.

export function saveCircuit(input: CircuitInput, options?: SaveCircuitOptions): Promise<Circuit> {
  return writeCircuit(createWriteContext(), input, options);
}

export function deleteCircuit(id: string): Promise<void> {
  return writeDeletion(createWriteContext(), 'circuits', id);
}

export function saveProgress(input: ProgressInput): Promise<Progress> {
  recordPass();
  const context = createWriteContext();
  return writeWithRetry(`${context.partition.ownerId}/${JSON.stringify(input)}`, () => writeProgress(context, input));
}

export function saveSubmission(input: SubmissionInput): Promise<Submission> {
  if (input.passed) recordPass();
  const context = createWriteContext();
  const submission = { ...input, submittedAt: input.submittedAt ?? new Date().toISOString() };
  const key = `${context.partition.ownerId}/${input.challengeId}/${input.score}`;
  return writeWithRetry(key, () => writeSubmission(context, submission));
}

export function saveLayout(input: LayoutInput): Promise<ControllerLayout> {
  return writeLayout(createWriteContext(), input);
}

export function deleteLayout(id: string): Promise<void> {
  return writeDeletion(createWriteContext(), 'layouts', id);
}
