import { ApiError, MAX_BODY_BYTES, STATUS_BY_ERROR_CODE } from '@blinkbench/contracts/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../core/errors';

/** Replies in the one error format. Only an ApiError's message, or Fastify's own for a 4xx, reaches the client. */
export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[apiError.code];
  if (status >= 500) request.log.error({ err: error }, apiError.message);
  if (apiError.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  if (apiError.details.retryAfterSeconds) reply.header('retry-after', apiError.details.retryAfterSeconds);
  reply.status(status).send(apiError.toReply());
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError('body-too-large', `body: Expected at most ${MAX_BODY_BYTES} bytes`, { field: 'body' });
  }
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid-request', error.message);
  if (isDatabaseUnavailable(error)) return new ApiError('database-unavailable', 'The database is unavailable');
  return new ApiError('internal-error', 'Internal server error');
}
