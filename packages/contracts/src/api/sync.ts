import { MAX_COMPONENT_COUNT } from '@blinkbench/engine/validation';
import { z } from 'zod';
import {
  circuitSchema,
  circuitTitleSchema,
  controllerLayoutSchema,
  progressSchema,
  submissionSchema,
  timestampSchema,
  tombstoneSchema,
  uuidSchema,
  versionFieldsSchema,
  workSchema,
  type RecordKind,
  type VersionedRecord,
} from '../records';

export const RECORD_WRITE_METHODS = {
  progress: 'PUT',
  circuits: 'PUT',
  submissions: 'POST',
  layouts: 'PUT',
  work: 'PUT',
} as const satisfies Record<RecordKind, string>;

/** Keeps unknown parts, props, fields and blocks, so that a newer app needs no deployment of the server. */
const transferredCircuitSchema = z.looseObject({
  id: uuidSchema,
  title: circuitTitleSchema,
  components: z
    .array(z.looseObject({ type: z.string(), props: z.looseObject({}).default({}) }))
    .max(MAX_COMPONENT_COUNT),
  wires: z.array(z.looseObject({})),
  program: z.looseObject({ blocks: z.unknown().default(null), generatedC: z.string().default('') }),
  updatedAt: timestampSchema,
  deleted: z.literal(false).default(false),
  ...versionFieldsSchema.shape,
});
const transferredLayoutSchema = z.looseObject({ ...controllerLayoutSchema.shape, ...versionFieldsSchema.shape });
const transferredWorkSchema = workSchema.extend(versionFieldsSchema.shape);
const transferredTombstoneSchema = tombstoneSchema.extend({ versionVector: versionFieldsSchema.shape.versionVector });

/** Applies this release's rules, except to the block tree and to a part type or prop value that it does not know. */
function checkKnownFields(circuit: { program: object }, context: z.RefinementCtx): void {
  const { error } = circuitSchema.safeParse({ ...circuit, program: { ...circuit.program, blocks: null } });
  for (const { code, path, message } of error?.issues ?? []) {
    const isUnknownValue = code === 'invalid_value' || code === 'invalid_union';
    if (!isUnknownValue) context.addIssue({ code: 'custom', path, message });
  }
}

const optionalTimestampSchema = timestampSchema.default(() => new Date().toISOString());
const notDeletedSchema = z.literal(false).optional();
const deletionSchema = transferredTombstoneSchema.extend({ updatedAt: optionalTimestampSchema });

/** The body of each write. `ownerId` and `userId` come from the token, and are ignored here. */
export const RECORD_WRITE_SCHEMAS = {
  progress: progressSchema,
  circuits: z.discriminatedUnion('deleted', [
    transferredCircuitSchema.extend({ deleted: notDeletedSchema }).superRefine(checkKnownFields),
    deletionSchema,
  ]),
  submissions: submissionSchema,
  layouts: z.discriminatedUnion('deleted', [
    transferredLayoutSchema.extend({ updatedAt: optionalTimestampSchema, deleted: notDeletedSchema }),
    deletionSchema,
  ]),
  work: transferredWorkSchema,
} satisfies Record<RecordKind, z.ZodType<VersionedRecord>>;

export const RECORD_REPLY_SCHEMAS: Record<RecordKind, z.ZodType<VersionedRecord>> = {
  progress: progressSchema.extend({ userId: uuidSchema }),
  circuits: z.union([transferredCircuitSchema.extend({ ownerId: uuidSchema }), transferredTombstoneSchema]),
  submissions: submissionSchema.extend({ userId: uuidSchema }),
  layouts: z.union([transferredLayoutSchema.extend({ ownerId: uuidSchema }), transferredTombstoneSchema]),
  work: transferredWorkSchema.extend({ userId: uuidSchema }),
};

export const deleteQuerySchema = deletionSchema.pick({ id: true, updatedAt: true });

export const pullQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'Expected the cursor of an earlier reply')
    .default(''),
  /** `versions` adds `versionVector` to tombstones, and `checksum` to the last page. */
  include: z.literal('versions').optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export interface RecordPage<Value> {
  records: Value[];
  /** Opaque. Pass it to the next pull. */
  cursor: string;
  hasMore: boolean;
  /** `computeChecksum` of all the user's records of this kind. */
  checksum?: number;
}

export function createPageSchema<Value>(recordSchema: z.ZodType<Value>): z.ZodType<RecordPage<Value>> {
  return z.object({
    records: z.array(recordSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
    checksum: z.int().optional(),
  });
}
