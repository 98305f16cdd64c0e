import { DrizzleQueryError } from 'drizzle-orm';

/** A failure that the operator of a command can correct. Its message is printed without a stack trace. */
export class CommandError extends Error {
  override name = 'CommandError';
}

/** The pool could not provide a connection. */
export class DatabaseConnectionError extends CommandError {
  override name = 'DatabaseConnectionError';

  constructor(cause: unknown) {
    const reason = (cause instanceof Error && cause.message) || getErrorCode(cause);
    super(`Cannot connect to PostgreSQL (${reason}). Check that it is running and that DATABASE_URL is correct.`, {
      cause,
    });
  }
}

const SQLSTATE = /^\d[\dA-Z]{4}$/;
/** The classes for a lost or refused connection, exhausted resources and a shutdown. */
const UNAVAILABLE_SQLSTATE_CLASS = /^(08|28|3D|53|55|57)/;

/** Returns the SQLSTATE or system error code of `error` or of its cause. */
export function getErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : getErrorCode(error.cause);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseConnectionError;
  const code = getErrorCode(error) ?? '';
  return !SQLSTATE.test(code) || UNAVAILABLE_SQLSTATE_CLASS.test(code);
}

/** Describes `error` for a log without its message, which for a failed query holds the SQL and its parameters. */
export function redactError(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: getErrorCode(error) ?? '',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}
