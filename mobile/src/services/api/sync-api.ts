import { RECORD_WRITE_METHODS, createPageSchema, type RecordPage } from '@blinkbench/contracts/api';
import {
  timestampSchema,
  uuidSchema,
  versionFieldsSchema,
  workSchema,
  type RecordKind,
  type VersionedRecord,
} from '@blinkbench/contracts/records';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

/** Checks only the header and keeps the rest, so that one record from a newer app does not fail its whole page. */
const remoteRecordSchema: z.ZodType<VersionedRecord> = z.union([
  z.looseObject({ id: uuidSchema.or(workSchema.shape.id), updatedAt: timestampSchema, ...versionFieldsSchema.shape }),
  z.looseObject({ lessonId: uuidSchema, updatedAt: timestampSchema }),
  z.looseObject({ id: uuidSchema, submittedAt: timestampSchema }),
]);
const pageSchema = createPageSchema(remoteRecordSchema);

export async function pullRecords(
  client: AxiosInstance,
  kind: RecordKind,
  cursor: string | undefined,
): Promise<RecordPage<VersionedRecord>> {
  return pageSchema.parse((await client.get(`/${kind}`, { params: { cursor, include: 'versions' } })).data);
}

/** Returns the version that is stored after conflict resolution. */
export async function pushRecord(
  client: AxiosInstance,
  kind: RecordKind,
  record: VersionedRecord,
): Promise<VersionedRecord> {
  const response = await client.request({ method: RECORD_WRITE_METHODS[kind], url: `/${kind}`, data: record });
  return remoteRecordSchema.parse(response.data);
}
