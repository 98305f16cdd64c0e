import { z } from 'zod';
import { timestampSchema, uuidSchema } from './primitives';

export const userSchema = z.object({
  id: uuidSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
  locale: z.string(),
});
export type User = z.infer<typeof userSchema>;
