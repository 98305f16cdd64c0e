import { z } from 'zod';
import {
  checkSchematic,
  circuitSchema,
  controllerLayoutSchema,
  programSchema,
  progressSchema,
  submissionSchema,
  timestampSchema,
  tombstoneSchema,
  uuidSchema,
  type RecordKind,
} from '../records';

export const RECORD_WRITE_METHODS = {
  progress: 'PUT',
  circuits: 'PUT',
  submissions: 'POST',
  layouts: 'PUT',
} as const satisfies Record<RecordKind, string>;

/** The server never runs a block tree, so it stores it as opaque JSON and a new block type needs no deployment. */
const transferredCircuitSchema = z.object({
  ...circuitSchema.shape,
  program: programSchema.extend({ blocks: z.unknown().default(null) }),
});

const optionalTimestampSchema = timestampSchema.default(() => new Date().toISOString());
const notDeletedSchema = z.literal(false).optional();
const deletionSchema = tombstoneSchema.extend({ updatedAt: optionalTimestampSchema });

/** The body of each write. `ownerId` and `userId` come from the token, so they are dropped like any unknown key. */
export const RECORD_WRITE_SCHEMAS = {
  progress: progressSchema,
  circuits: z.discriminatedUnion('deleted', [
    transferredCircuitSchema.extend({ deleted: notDeletedSchema }).superRefine(checkSchematic),
    deletionSchema,
  ]),
  submissions: submissionSchema,
  layouts: z.discriminatedUnion('deleted', [
    controllerLayoutSchema.extend({ updatedAt: optionalTimestampSchema, deleted: notDeletedSchema }),
    deletionSchema,
  ]),
} satisfies Record<RecordKind, z.ZodType>;
export type RecordWrite = z.infer<(typeof RECORD_WRITE_SCHEMAS)[RecordKind]>;

const replySchemas = {
  progress: progressSchema.extend({ userId: uuidSchema }),
  circuits: z.union([transferredCircuitSchema.extend({ ownerId: uuidSchema }), tombstoneSchema]),
  submissions: submissionSchema.extend({ userId: uuidSchema }),
  layouts: z.union([controllerLayoutSchema.extend({ ownerId: uuidSchema }), tombstoneSchema]),
};
export type RecordReply = z.infer<(typeof replySchemas)[RecordKind]>;
export const RECORD_REPLY_SCHEMAS: Record<RecordKind, z.ZodType<RecordReply>> = replySchemas;

export const deleteQuerySchema = deletionSchema.omit({ deleted: true });

export const pullQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'Expected the cursor of an earlier reply')
    .default(''),
});

export interface RecordPage<Value> {
  records: Value[];
  /** Opaque. Pass it to the next pull. */
  cursor: string;
  hasMore: boolean;
}

export function createPageSchema<Value>(recordSchema: z.ZodType<Value>): z.ZodType<RecordPage<Value>> {
  return z.object({ records: z.array(recordSchema), cursor: z.string(), hasMore: z.boolean() });
}
