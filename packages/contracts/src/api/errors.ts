import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  'invalid-request': 400,
  'invalid-credentials': 401,
  unauthorized: 401,
  'wrong-password': 403,
  'not-found': 404,
  'email-taken': 409,
  'record-limit': 409,
  'challenge-closed': 409,
  'body-too-large': 413,
  'rate-limited': 429,
  'internal-error': 500,
  'database-unavailable': 503,
} as const;
type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The path of the offending request field, such as `components[2].type`. */
  field: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** A refusal whose message is safe to send to the client. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, field: this.details.field };
  }
}
