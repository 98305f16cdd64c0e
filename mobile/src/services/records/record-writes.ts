import {
  circuitSchema,
  controllerLayoutSchema,
  getCircuitContent,
  isFurtherProgress,
  progressSchema,
  submissionSchema,
  type Circuit,
  type CircuitContent,
  type ControllerLayout,
  type Progress,
  type RecordKind,
  type Submission,
} from '@blinkbench/contracts/records';
import isDeepEqual from 'fast-deep-equal';
import type { z } from 'zod';
import { createEditedEntry, createTimestamp, type VersionContext } from './entry-versions';
import type { Partition, Transaction } from './partition';
import { parseBeforeSave } from './save-error';
import { GUEST_OWNER_ID } from './storage-keys';
import { PENDING, getLiveRecord } from './stored-formats';

/** A partition, with what writing to it needs from the platform. */
export interface WriteContext extends VersionContext {
  partition: Partition;
  /** Returns the title, in the user's language, for the copy of a circuit that lost a conflict. */
  formatCopyTitle(title: string): string;
  onConflictCopy(copy: ConflictCopy): void;
}

export interface ConflictCopy {
  kind: RecordKind;
  title: string;
}

export type CircuitInput = CircuitContent & { id?: string };
export type ProgressInput = Omit<Progress, 'updatedAt'>;
export type SubmissionInput = Omit<z.input<typeof submissionSchema>, 'id' | 'submittedAt'> & { submittedAt?: string };
export type LayoutInput = Omit<z.input<typeof controllerLayoutSchema>, 'id' | 'updatedAt'> & { id?: string };

export interface SaveCircuitOptions {
  /** `updatedAt` of the version that the edit started from. A different stored version is kept as a copy. */
  baseUpdatedAt?: string;
}

export function hasSameContent(circuit: CircuitContent, other: CircuitContent): boolean {
  return isDeepEqual(getCircuitContent(circuit), getCircuitContent(other));
}

async function writeConflictCopy(context: WriteContext, transaction: Transaction, circuit: Circuit): Promise<void> {
  const copy: Circuit = {
    ...getCircuitContent(circuit),
    deleted: false,
    id: context.createId(),
    title: context.formatCopyTitle(circuit.title),
    updatedAt: createTimestamp(context),
  };
  await transaction.writeEntry('circuits', copy.id, createEditedEntry(context, copy));
  context.onConflictCopy({ kind: 'circuits', title: copy.title });
}

export function writeCircuit(
  context: WriteContext,
  input: CircuitInput,
  { baseUpdatedAt }: SaveCircuitOptions = {},
): Promise<Circuit> {
  return context.partition.runTransaction(async (transaction) => {
    const id = input.id ?? context.createId();
    const entry = await transaction.readEntry('circuits', id);
    const updatedAt = createTimestamp(context, entry?.record);
    const record = parseBeforeSave(circuitSchema, { ...getCircuitContent(input), id, updatedAt });
    const stored = getLiveRecord(entry);
    if (stored && baseUpdatedAt && stored.updatedAt !== baseUpdatedAt && !hasSameContent(stored, record)) {
      await writeConflictCopy(context, transaction, stored);
    }
    const editedEntry = createEditedEntry(context, record, entry);
    await transaction.writeEntry('circuits', id, editedEntry);
    return editedEntry.record;
  });
}

/** Progress never goes back: a replay returns the stored record and writes nothing. */
export function writeProgress(context: WriteContext, input: ProgressInput): Promise<Progress> {
  return context.partition.runTransaction(async (transaction) => {
    const stored = getLiveRecord(await transaction.readEntry('progress', input.lessonId));
    const record = parseBeforeSave(progressSchema, { ...input, updatedAt: createTimestamp(context, stored) });
    if (stored && !isFurtherProgress(record, stored)) return stored;
    await transaction.writeEntry('progress', record.lessonId, { record, sync: PENDING });
    return record;
  });
}

export function writeSubmission(context: WriteContext, input: SubmissionInput): Promise<Submission> {
  return context.partition.runTransaction(async (transaction) => {
    const id = context.createId();
    const submittedAt = input.submittedAt ?? createTimestamp(context);
    const record = parseBeforeSave(submissionSchema, { ...input, id, submittedAt });
    await transaction.writeEntry('submissions', id, { record, sync: PENDING });
    return record;
  });
}

export function writeLayout(context: WriteContext, input: LayoutInput): Promise<ControllerLayout> {
  return context.partition.runTransaction(async (transaction) => {
    const id = input.id ?? context.createId();
    const entry = await transaction.readEntry('layouts', id);
    const updatedAt = createTimestamp(context, entry?.record);
    const record = parseBeforeSave(controllerLayoutSchema, { ...input, id, updatedAt });
    await transaction.writeEntry('layouts', id, createEditedEntry(context, record, entry));
    return record;
  });
}

/** Replaces the record with a tombstone, which sync removes. A guest has no sync, so the key is removed at once. */
export function writeDeletion(context: WriteContext, kind: 'circuits' | 'layouts', id: string): Promise<void> {
  return context.partition.runTransaction(async (transaction) => {
    const entry = await transaction.readEntry(kind, id);
    if (!entry) return;
    const record = { id, updatedAt: createTimestamp(context, entry.record), deleted: true };
    const isGuest = context.partition.ownerId === GUEST_OWNER_ID;
    await transaction.writeEntry(kind, id, isGuest ? null : createEditedEntry(context, record, entry));
  });
}
