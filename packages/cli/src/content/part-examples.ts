import type { ContentLocale } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { PART_TYPES, type PartType } from '@blinkbench/engine/circuit';
import { z } from 'zod';
import { buildCircuit, circuitSourceSchema, createEmptyCircuit } from './circuit-source';
import { FieldLocation } from './content-error';
import { ContentReader } from './content-reader';

const INDEX_FILE_NAME = 'part-examples.yaml';

const indexSchema = z.array(
  z.strictObject({ circuit: z.string(), title: z.string(), partTypes: z.array(z.enum(PART_TYPES)) }),
);

interface PartExample {
  /** Of its file in circuits/. */
  name: string;
  /** The parts whose About page opens it. */
  partTypes: PartType[];
  circuit: CircuitContent;
}

/** Throws a `ContentError`. */
export function loadPartExamples(directories: string[], locale: ContentLocale): PartExample[] {
  const reader = new ContentReader(directories);
  const location = new FieldLocation(reader.findAsset(INDEX_FILE_NAME, new FieldLocation(directories[0])));
  return reader.readYaml(location.filePath, indexSchema, locale).map(({ circuit, title, partTypes }, index) => {
    const source = circuitSourceSchema.parse({ from: circuit });
    return {
      name: circuit,
      partTypes,
      circuit: buildCircuit(source, createEmptyCircuit(title), location.getChild(index), { reader, locale }),
    };
  });
}
