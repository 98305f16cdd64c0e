import type { z } from 'zod';

type SaveErrorReason = 'storageFull' | 'invalid' | 'tooLarge';

/** A local write that changed nothing. */
export class SaveError extends Error {
  override name = 'SaveError';

  constructor(
    readonly reason: SaveErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Returns the i18next key that explains a rejected save or delete to the user. */
export function getSaveErrorKey(error: unknown): `account:saveErrors.${SaveErrorReason}` {
  return `account:saveErrors.${error instanceof SaveError ? error.reason : 'storageFull'}`;
}

/** Parses a value before it is written, so that nothing is stored that could not be read back. */
export function parseBeforeSave<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new SaveError('invalid', `Invalid value at "${issue.path.join('.')}": ${issue.message}`);
}
