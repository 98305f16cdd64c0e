import { z } from 'zod';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

/** A UUID of any version, in lower case as PostgreSQL returns it. */
export const uuidSchema = z.guid().toLowerCase();

/** An ISO 8601 instant, normalised to UTC with milliseconds, so that timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => Date.parse(text) >= 0 && Date.parse(text) < MAX_TIMESTAMP_MS, {
    error: 'Expected a year from 1970 to 9998',
    abort: true,
  })
  .overwrite((text) => new Date(text).toISOString());

/** What remains of a deleted record, so that an older write cannot restore it. */
export const tombstoneSchema = z.object({ id: uuidSchema, updatedAt: timestampSchema, deleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;

const MAX_ELEMENT_ID_LENGTH = 64;

/** The id of a component or a wire. */
export const elementIdSchema = z.string().min(1).max(MAX_ELEMENT_ID_LENGTH);
