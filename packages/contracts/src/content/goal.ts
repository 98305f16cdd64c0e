import type { Expectation, GoalTest } from '@blinkbench/engine/grading';
import { findSceneInputError, isSceneType, SCENE_TYPES } from '@blinkbench/engine/scenes';
import {
  COLOR_NAMES,
  findInputError,
  findSignalError,
  isPartSelector,
  isPinSelector,
  listTestScenes,
} from '@blinkbench/engine/validation';
import { z } from 'zod';
import { arenaSchema } from '../records';

// The objects are strict: a test with a field that this version does not know must not be graded without it.

const MAX_TEST_DURATION_MS = 120_000;
const MAX_ROUND_COUNT = 30;

const timeSchema = z.number().min(0).max(MAX_TEST_DURATION_MS);
const quantitySchema = z.union([z.number(), z.tuple([z.number(), z.number()])]);
const indexSchema = z.int().min(0);
const levelSchema = z.union([
  z.enum(['on', 'off']),
  quantitySchema,
  z.strictObject({ text: z.string().min(1) }),
  z.strictObject({ number: quantitySchema }),
  z.strictObject({ color: z.enum(COLOR_NAMES) }),
  z.strictObject({ pixels: z.array(z.string().regex(/^[#.]+$/)).min(1) }),
]);
// A selector that fails aborts, since the checks of the enclosing object parse it.
const partSelectorSchema = z
  .string()
  .refine(isPartSelector, { error: 'Expected TYPE[.VARIANT][@PIN][#N], such as led.red', abort: true });
const pinSelectorSchema = z
  .string()
  .refine(isPinSelector, { error: 'Expected PART[:PIN], such as led:anode or uno:GND', abort: true });

const inputSchema = z
  .union([
    z.strictObject({
      atMs: timeSchema,
      part: partSelectorSchema,
      input: z.string().optional(),
      value: z.union([z.number(), z.string()]),
    }),
    z.strictObject({ atMs: timeSchema, scene: z.enum(SCENE_TYPES), input: z.string(), value: z.number() }),
    z.strictObject({ atMs: timeSchema, serial: z.string() }),
  ])
  .superRefine((input, context) => {
    const message =
      'scene' in input
        ? findSceneInputError(input.scene, input.input, input.value)
        : 'part' in input && findInputError(input);
    if (message) context.addIssue({ code: 'custom', message });
  });

const windowShape = { fromMs: timeSchema.default(0), toMs: timeSchema };
const signalShape = {
  ...windowShape,
  of: z.string().refine((text) => isSceneType(text) || isPinSelector(text), {
    error: 'Expected PART[:PIN], such as led:anode or uno:GND, or a scene',
    abort: true,
  }),
  measure: z.string().optional(),
  row: indexSchema.optional(),
  pixel: indexSchema.optional(),
  area: z.tuple([indexSchema, indexSchema, indexSchema.min(1), indexSchema.min(1)]).optional(),
};
const textShape = { ...windowShape, port: z.enum(['serial', 'bluetooth']).default('serial') };
const sequenceItemSchema = z.strictObject({ is: levelSchema, forMs: quantitySchema.optional() });

// Lazy, since the app loads this module at start, and parses a goal only in downloaded content.
const expectationSchema = z
  .lazy(() =>
    z.union([
      z.strictObject({ ...signalShape, becomes: levelSchema }),
      z.strictObject({ ...signalShape, stays: levelSchema }),
      z.strictObject({ ...signalShape, blinksEveryMs: quantitySchema, onMs: quantitySchema.optional() }),
      z.strictObject({ ...signalShape, pulseCount: quantitySchema }),
      z.strictObject({ ...signalShape, sequence: z.array(sequenceItemSchema).min(1) }),
      z.strictObject({ ...signalShape, ramps: z.enum(['up', 'down']) }),
      z.strictObject({ ...signalShape, pausesVaryByMs: timeSchema }),
      z.strictObject({ ...textShape, prints: z.array(z.string()).min(1) }),
      z.strictObject({ ...textShape, neverPrints: z.string() }),
      z.strictObject({ ...textShape, printsNumbers: z.array(quantitySchema).min(1) }),
      z.strictObject({ ...textShape, lastNumber: quantitySchema }),
      z.strictObject({ ...textShape, lineCount: quantitySchema }),
    ]),
  )
  .refine(({ fromMs, toMs }) => toMs > fromMs, 'Expected toMs to exceed fromMs')
  .superRefine((expectation, context) => {
    const message = 'of' in expectation && findSignalError(expectation);
    if (message) context.addIssue({ code: 'custom', message });
  }) satisfies z.ZodType<Expectation>;

export const codeRequirementsShape = { uses: z.array(z.string()).optional(), avoids: z.array(z.string()).optional() };

const title = z.string().min(1);

export const behaviorTestSchema = z.strictObject({
  type: z.literal('behavior'),
  title,
  inputs: z.array(inputSchema).optional(),
  expect: z.array(expectationSchema).min(1),
  arena: arenaSchema.optional(),
  translations: z.array(z.array(expectationSchema).min(1)).optional(),
  roundMs: timeSchema.positive().optional(),
  roundCount: z.int().min(2).max(MAX_ROUND_COUNT).optional(),
});

export const goalTestSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('part'),
    title,
    part: partSelectorSchema,
    count: z.int().min(1).optional(),
    onBreadboard: z.boolean().optional(),
    resistanceOhms: quantitySchema.optional(),
  }),
  z.strictObject({
    type: z.literal('connection'),
    title,
    from: pinSelectorSchema,
    to: pinSelectorSchema,
    through: z.enum(['wire', 'resistor']).optional(),
  }),
  z.strictObject({ type: z.literal('code'), title, ...codeRequirementsShape }),
  behaviorTestSchema.refine((test) => listTestScenes(test).length <= 1, 'Expected a test to name at most one scene'),
  z.strictObject({ type: z.literal('safety'), title, inputs: z.array(inputSchema).optional() }),
]) satisfies z.ZodType<GoalTest>;

/** A test with the title of its row in the learner's checklist. */
export type TitledGoalTest = z.infer<typeof goalTestSchema>;

export const goalSchema = z.array(goalTestSchema).min(1);
