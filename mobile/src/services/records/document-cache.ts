import type { z } from 'zod';
import { parseDocument } from './stored-formats';

const parsedDocumentsByPath = new Map<string, { schema: z.ZodType; text: string; value: unknown }>();

/**
 * Calls `parseDocument` unless `text` is what was last parsed for `path`, so callers must not mutate the result. Each
 * edit of a circuit reads its draft several times, and the list of drafts reads all the others.
 */
export function parseCachedDocument<Value>(schema: z.ZodType<Value>, path: string, text: string): Value | undefined {
  const cached = parsedDocumentsByPath.get(path);
  if (cached?.schema === schema && cached.text === text) return cached.value as Value | undefined;
  const value = parseDocument(schema, text);
  parsedDocumentsByPath.set(path, { schema, text, value });
  return value;
}
