import type { z } from 'zod';
import { circuitSchema, type Circuit } from './circuit';
import { controllerLayoutSchema, type ControllerLayout } from './controller-layout';
import type { Tombstone } from './primitives';
import { progressSchema, type Progress } from './progress';
import { submissionSchema, type Submission } from './submission';
import { workSchema, type Work } from './work';

/** The kinds of record that sync. Each is also the path of its API routes. */
export const RECORD_KINDS = ['progress', 'circuits', 'submissions', 'layouts', 'work'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface RecordByKind {
  progress: Progress;
  circuits: Circuit;
  submissions: Submission;
  layouts: ControllerLayout;
  work: Work;
}

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordByKind[Kind]> } = {
  progress: progressSchema,
  circuits: circuitSchema,
  submissions: submissionSchema,
  layouts: controllerLayoutSchema,
  work: workSchema,
};

/** The fields that identify a record of any kind and order its versions. */
export type RecordHeader =
  | Pick<Progress, 'lessonId' | 'updatedAt'>
  | Pick<Submission, 'id' | 'submittedAt'>
  | Pick<Tombstone, 'id' | 'updatedAt'>;

export function getRecordId(record: RecordHeader): string {
  return 'lessonId' in record ? record.lessonId : record.id;
}

export function getRecordTimestamp(record: RecordHeader): string {
  return 'submittedAt' in record ? record.submittedAt : record.updatedAt;
}

export function isTombstone(record: object): record is Tombstone {
  return 'deleted' in record && record.deleted === true;
}
