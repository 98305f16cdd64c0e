import { RECORD_WRITE_METHODS, createPageSchema, type RecordPage } from '@blinkbench/contracts/api';
import { timestampSchema, uuidSchema, type RecordHeader, type RecordKind } from '@blinkbench/contracts/records';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

/** Checks only the header and keeps the rest, so that one record from a newer app does not fail its whole page. */
const remoteRecordSchema: z.ZodType<RecordHeader> = z.union([
  z.looseObject({ id: uuidSchema, updatedAt: timestampSchema }),
  z.looseObject({ lessonId: uuidSchema, updatedAt: timestampSchema }),
  z.looseObject({ id: uuidSchema, submittedAt: timestampSchema }),
]);
const pageSchema = createPageSchema(remoteRecordSchema);

export async function pullRecords(
  client: AxiosInstance,
  kind: RecordKind,
  cursor: string | undefined,
): Promise<RecordPage<RecordHeader>> {
  return pageSchema.parse((await client.get(`/${kind}`, { params: { cursor } })).data);
}

/** Returns the version that won. */
export async function pushRecord(client: AxiosInstance, kind: RecordKind, record: RecordHeader): Promise<RecordHeader> {
  const response = await client.request({ method: RECORD_WRITE_METHODS[kind], url: `/${kind}`, data: record });
  return remoteRecordSchema.parse(response.data);
}
