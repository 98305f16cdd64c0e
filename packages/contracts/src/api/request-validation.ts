import { z } from 'zod';
import { ApiError } from './errors';

export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_JSON_DEPTH = 200;
const MAX_FIELD_PATH_LENGTH = 200;

/** PostgreSQL's `text` and `jsonb` reject U+0000, and `jsonb` also an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

interface RequestIssue {
  path: PropertyKey[];
  message: string;
}

/** Parses a request's body, query or path parameters. Throws an `invalid-request` error that names the field. */
export function parseRequest<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const issue = findUnstorableValue(input, 0);
  if (issue) throw createRequestError(issue);
  const result = schema.safeParse(input);
  if (!result.success) throw createRequestError(result.error.issues[0]);
  return result.data;
}

function createRequestError({ path, message }: RequestIssue): ApiError {
  const field = z.core.toDotPath(path).slice(0, MAX_FIELD_PATH_LENGTH) || 'body';
  return new ApiError('invalid-request', `${field}: ${message}`, { field });
}

function findUnstorableValue(value: unknown, depth: number): RequestIssue | undefined {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    return { path: [], message: 'Expected text without U+0000 or an unpaired surrogate' };
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth === MAX_JSON_DEPTH) return { path: [], message: `Expected at most ${MAX_JSON_DEPTH} levels of nesting` };
  for (const [key, child] of Object.entries(value)) {
    const issue = findUnstorableValue(key, depth) ?? findUnstorableValue(child, depth + 1);
    if (issue) return { ...issue, path: [Array.isArray(value) ? Number(key) : key, ...issue.path] };
  }
  return undefined;
}
