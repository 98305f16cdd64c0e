import type { ComponentProps, PropName, Schematic } from '@blinkbench/engine/circuit';
import {
  getPartDefinition,
  MAX_LABEL_LENGTH,
  PART_TYPES,
  PROP_NAMES,
  ROTATIONS,
  validateBlockProgram,
  validateSchematic,
} from '@blinkbench/engine/validation';
import { z } from 'zod';
import { createEngineIssue } from './engine-issue';
import { sourceFilesSchema } from './source-files';
import { elementIdSchema, timestampSchema, uuidSchema } from './primitives';
import { sceneSetupSchema } from './scene';

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
const MAX_COLOR_LENGTH = 32;

export const circuitTitleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

/** Accepts the values of every part that has the prop. `checkSchematic` applies the limits of each part. */
function createPropSchema(name: PropName): z.ZodType {
  const props = PART_TYPES.flatMap((type) => getPartDefinition(type).props[name] ?? []);
  const choices = props.flatMap((prop) => (prop.kind === 'choice' ? prop.choices : []));
  return (choices.length > 0 ? z.literal([...new Set(choices)]) : z.number()).optional();
}

type PropsShape = { [Name in PropName]: z.ZodOptional<z.ZodType<NonNullable<ComponentProps[Name]>>> };

export const componentPropsSchema = z.object({
  rotation: z.literal(ROTATIONS).optional(),
  ...(Object.fromEntries(PROP_NAMES.map((name) => [name, createPropSchema(name)])) as PropsShape),
});

const INPUT_NAMES = PART_TYPES.flatMap((type) => Object.keys(getPartDefinition(type).defaultInputs));

const componentSchema = z.object({
  id: elementIdSchema,
  type: z.enum(PART_TYPES),
  label: z.string().min(1).max(MAX_LABEL_LENGTH).optional(),
  x: z.number(),
  y: z.number(),
  props: componentPropsSchema.default({}),
  inputs: z.partialRecord(z.enum(INPUT_NAMES), z.number()).optional(),
});

const wireSchema = z.object({
  id: elementIdSchema,
  fromPin: z.string(),
  toPin: z.string(),
  color: z.string().max(MAX_COLOR_LENGTH).optional(),
});

export const blockProgramSchema = z.unknown().transform((json, context) => {
  const result = validateBlockProgram(json);
  if ('program' in result) return result.program;
  context.addIssue(createEngineIssue(result.error));
  return z.NEVER;
});

const programSchema = z.object({
  blocks: blockProgramSchema.nullable().default(null),
  generatedC: z.string().default(''),
  source: z.string().nullish(),
  files: sourceFilesSchema.optional(),
});

/** A refinement for the rules that a shape cannot state: limits, unique ids and wires that end on real pins. */
function checkSchematic(schematic: Schematic, context: z.RefinementCtx): void {
  const [violation] = validateSchematic(schematic);
  if (!violation) return;
  const areComponentsValid = validateSchematic({ ...schematic, wires: [] }).length === 0;
  context.addIssue(createEngineIssue(violation, [areComponentsValid ? 'wires' : 'components']));
}

/** What the learner edits: a circuit without its identity and timestamp. */
export const circuitContentSchema = z
  .object({
    title: circuitTitleSchema,
    /** Plain text from the sender of a link, such as a teacher's instructions. */
    note: z.string().max(MAX_NOTE_LENGTH).optional(),
    components: z.array(componentSchema),
    wires: z.array(wireSchema),
    program: programSchema,
    scene: sceneSetupSchema.optional(),
  })
  .superRefine(checkSchematic);
export type CircuitContent = z.infer<typeof circuitContentSchema>;

export const circuitSchema = circuitContentSchema.safeExtend({
  id: uuidSchema,
  updatedAt: timestampSchema,
  deleted: z.literal(false).default(false),
});
export type Circuit = z.infer<typeof circuitSchema>;

/** Returns the defined fields of `circuit` that `circuitContentSchema` declares. */
export function getCircuitContent(circuit: CircuitContent): CircuitContent {
  const entries = Object.keys(circuitContentSchema.shape).map((key) => [key, Reflect.get(circuit, key)]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

export function hasProgram({ program }: CircuitContent): boolean {
  return Boolean(program.blocks?.roots.length || program.source || program.files?.length);
}

/** Appends `suffix`, shortening `title` by whole code points so that the result fits `MAX_TITLE_LENGTH`. */
export function appendToTitle(title: string, suffix: string): string {
  return [...title].slice(0, MAX_TITLE_LENGTH - suffix.length).join('') + suffix;
}
