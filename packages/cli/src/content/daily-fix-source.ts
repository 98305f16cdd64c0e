import { goalSchema, type ContentLocale, type DailyFixTemplate } from '@blinkbench/contracts/content';
import { z } from 'zod';
import { buildCircuit, circuitSourceSchema, createEmptyCircuit } from './circuit-source';
import { FieldLocation } from './content-error';
import { ContentReader } from './content-reader';

const templatesSchema = z.array(
  z.strictObject({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    circuit: circuitSourceSchema,
    goal: goalSchema,
  }),
);

/** Throws a `ContentError`. */
export function loadDailyFixTemplates(directories: string[], locale: ContentLocale): DailyFixTemplate[] {
  const reader = new ContentReader(directories);
  const location = new FieldLocation(reader.findAsset('daily-fixes.yaml', new FieldLocation(directories[0])));
  return reader.readYaml(location.filePath, templatesSchema, locale).map((source, index) => ({
    ...source,
    circuit: buildCircuit(source.circuit, createEmptyCircuit(source.title), location.getChild(index), {
      reader,
      locale,
    }),
  }));
}
