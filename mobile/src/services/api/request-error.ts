import { errorReplySchema, type ErrorReply } from '@blinkbench/contracts/api';
import { isAxiosError } from 'axios';

/** `unreachable` and `unavailable` are worth a retry; `unauthorized` and `refused` are not. */
type FailureReason = 'unreachable' | 'unavailable' | 'unauthorized' | 'refused';

const RETRYABLE_STATUSES = [408, 429];

/** A failed API call. It carries no request data, so logging it reveals no token or password. */
export class RequestError extends Error {
  override name = 'RequestError';

  constructor(
    readonly reason: FailureReason,
    readonly status?: number,
    readonly reply?: ErrorReply,
    readonly retryAfterMs = 0,
  ) {
    super(`API request failed: reason ${reason}, status ${status}, code ${reply?.code}`);
  }
}

export function convertToRequestError(error: unknown): RequestError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new RequestError('unreachable');
  const reply = errorReplySchema.safeParse(response.data).data;
  const retryAfterMs = (Number(response.headers['retry-after']) || 0) * 1000;
  return new RequestError(classifyStatus(response.status), response.status, reply, retryAfterMs);
}

function classifyStatus(status: number): FailureReason {
  if (status === 401) return 'unauthorized';
  return status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status) ? 'refused' : 'unavailable';
}
