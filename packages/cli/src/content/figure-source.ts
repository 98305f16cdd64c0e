import { readFileSync } from 'node:fs';
import { DIAGRAM_WIDTH, type Figure } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { buildCircuit, circuitSourceSchema, parseBlocksField } from './circuit-source';
import { verifyLiveCircuit } from './circuit-verification';
import type { FieldLocation } from './content-error';
import { expandProgram } from './exercise-source';

const caption = z.string().optional();

const diagramSourceSchema = z.strictObject({
  diagram: z.string(),
  labels: z.record(z.string(), z.string()).default({}),
  caption,
});

export const figureSourceSchema = z.union([
  z.strictObject({
    circuit: circuitSourceSchema,
    isLive: z.boolean().default(true),
    showsProgram: z.boolean().optional(),
    caption,
  }),
  z.strictObject({ code: z.string(), input: z.string().optional(), caption }),
  diagramSourceSchema,
  z.strictObject({ blocks: z.string(), caption }),
  z.strictObject({ partsList: circuitSourceSchema, caption }),
]);

/** Returns the markup of a shared SVG file, without its indentation. */
export function readSvg(relativePath: string, location: FieldLocation, { reader }: BuildContext): string {
  return readFileSync(reader.findAsset(relativePath, location), 'utf8')
    .replace(/>\s*\n\s*</g, '><')
    .trim();
}

function buildDiagram(
  source: z.infer<typeof diagramSourceSchema>,
  location: FieldLocation,
  context: BuildContext,
): Figure {
  const template = readSvg(`diagrams/${source.diagram}.svg`, location.getChild('diagram'), context);
  const [, width, height] = /viewBox="0 0 ([\d.]+) ([\d.]+)"/.exec(template) ?? [];
  if (Number(width) !== DIAGRAM_WIDTH) {
    throw location.getChild('diagram').createError(`The SVG needs viewBox="0 0 ${DIAGRAM_WIDTH} HEIGHT"`);
  }
  const svg = template.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => {
    if (!Object.hasOwn(source.labels, name)) {
      throw location.getChild('labels', name).createError('The diagram needs this label');
    }
    return escapeHtml(source.labels[name]);
  });
  return { kind: 'diagram', caption: source.caption, svg, aspectRatio: Number(width) / Number(height) };
}

/** A circuit figure starts from `currentCircuit`, the solution of the lesson's previous hands-on step. */
export function buildFigure(
  source: z.infer<typeof figureSourceSchema>,
  currentCircuit: CircuitContent,
  location: FieldLocation,
  context: BuildContext,
): Figure {
  if ('diagram' in source) return buildDiagram(source, location, context);
  if ('code' in source) {
    return { kind: 'code', caption: source.caption, source: expandProgram(source.code), input: source.input };
  }
  if ('blocks' in source) {
    const program = parseBlocksField(source.blocks, location.getChild('blocks'));
    return { kind: 'blocks', caption: source.caption, program };
  }
  const isPartsList = 'partsList' in source;
  const circuitLocation = location.getChild(isPartsList ? 'partsList' : 'circuit');
  const circuit = buildCircuit(
    isPartsList ? source.partsList : source.circuit,
    currentCircuit,
    circuitLocation,
    context,
  );
  if (circuit.components.length === 0) throw circuitLocation.createError('The circuit has no parts');
  if (isPartsList) return { kind: 'partsList', caption: source.caption, circuit };
  if (source.isLive) verifyLiveCircuit(circuit, circuitLocation, context);
  return {
    kind: 'circuit',
    caption: source.caption,
    circuit,
    isLive: source.isLive,
    showsProgram: source.showsProgram,
  };
}
