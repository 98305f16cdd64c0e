import type { SourceFile } from '@blinkbench/engine/validation';
import type { WokwiDiagram } from '@blinkbench/engine/wokwi';
import { z } from 'zod';
import { checkDecodedText } from '../records/decoded-text';
import { parseJson } from '../records/json';
import { elementIdSchema } from '../records/primitives';
import { ImportError, rejectFault } from './import-error';

/** Of parts and of connections. Symbols and legs in breadboard holes count too. */
const MAX_ENTRY_COUNT = 2000;
const MAX_COORDINATE = 100_000;

/** A repeated download is named "diagram (1).json". */
export const DIAGRAM_NAME_PATTERN = /diagram( ?\(\d+\))?\.json$/i;

const coordinateSchema = z.coerce.number().min(-MAX_COORDINATE).max(MAX_COORDINATE).default(0);

/** Wokwi writes text, and people also type numbers. An empty attribute has its default value. */
const attributesSchema = z.record(z.string(), z.unknown()).transform((attributes) =>
  Object.fromEntries(
    Object.entries(attributes).flatMap(([name, value]) => {
      const text = typeof value === 'object' ? '' : String(value).replaceAll('\0', '').trim();
      return text === '' ? [] : [[name, text]];
    }),
  ),
);

const partSchema = z.object({
  id: elementIdSchema,
  type: elementIdSchema,
  left: coordinateSchema,
  top: coordinateSchema,
  rotate: coordinateSchema,
  attrs: attributesSchema.default({}),
});

// Zod detects a rest argument of `tuple` through `Symbol.hasInstance`, which Hermes ignores on a function.
const connectionSchema = z
  .tuple([z.string(), z.string()])
  .rest(z.unknown())
  .transform(([from, to, color]): WokwiDiagram['connections'][number] => ({
    endpoints: [from, to],
    color: typeof color === 'string' ? color : '',
  }));

const diagramSchema = z.object({
  parts: z.array(partSchema).max(MAX_ENTRY_COUNT),
  connections: z.array(connectionSchema).max(MAX_ENTRY_COUNT).default([]),
});

/** Distinguishes a Wokwi diagram, also a renamed or damaged one, from a circuit file. */
export function isWokwiDiagram({ name, text }: SourceFile): boolean {
  const json = parseJson(text.trim());
  if (typeof json !== 'object' || json === null) return DIAGRAM_NAME_PATTERN.test(name);
  return !('formatVersion' in json) && ('parts' in json || DIAGRAM_NAME_PATTERN.test(name));
}

/** Throws `ImportError` with `originName` if `text` is not a Wokwi diagram. */
export function parseWokwiDiagram(text: string, originName: string): WokwiDiagram {
  const json = parseJson(text.trim());
  const { data, error } = diagramSchema.safeParse(json);
  // A character that was lost from an unused field, such as the author's name, has no effect.
  if (!data || checkDecodedText(JSON.stringify(data))) rejectFault({ name: originName }, checkDecodedText(text));
  if (data) return data;
  const [{ path, code }] = error.issues;
  const isTooLong = code === 'too_big' && path.length === 1;
  const cause = json === undefined ? 'invalidJson' : isTooLong ? 'tooLarge' : 'invalidField';
  const params = { field: z.core.toDotPath(path) || 'parts', limit: MAX_ENTRY_COUNT };
  throw new ImportError(originName, { messageKey: `circuitFile:wokwi.${cause}`, params });
}
