import type { Expectation, GoalTest } from '@blinkbench/engine/grading';
import { isPartSelector, isPinSelector } from '@blinkbench/engine/validation';
import { z } from 'zod';

// The objects are strict: a test with a field that this version does not know must not be graded without it.

const MAX_TEST_DURATION_MS = 120_000;
const MAX_ROUND_COUNT = 30;

const timeSchema = z.number().min(0).max(MAX_TEST_DURATION_MS);
const quantitySchema = z.union([z.number(), z.tuple([z.number(), z.number()])]);
const levelSchema = z.union([z.enum(['on', 'off']), quantitySchema]);
const partSelectorSchema = z.string().refine(isPartSelector, 'Expected TYPE[.COLOR][@PIN][#N], such as led.red');
const pinSelectorSchema = z.string().refine(isPinSelector, 'Expected PART[:PIN], such as led:anode or uno:GND');

const inputSchema = z.union([
  z.strictObject({
    atMs: timeSchema,
    part: partSelectorSchema.regex(/^(pushButton|potentiometer|\w+Sensor|bluetoothModule)/, 'Expected an input part'),
    value: z.union([z.number(), z.string()]),
  }),
  z.strictObject({ atMs: timeSchema, serial: z.string() }),
]);

const windowShape = { fromMs: timeSchema.default(0), toMs: timeSchema };
const signalShape = {
  ...windowShape,
  of: pinSelectorSchema.regex(/^((led|servo|buzzer)[^:]*|uno:A?\d+)$/, 'Expected an LED, servo, buzzer or uno:PIN'),
  measure: z.literal('currentMa').optional(),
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
  .refine(({ fromMs, toMs }) => toMs > fromMs, 'Expected toMs to exceed fromMs') satisfies z.ZodType<Expectation>;

export const codeRequirementsShape = { uses: z.array(z.string()).optional(), avoids: z.array(z.string()).optional() };

const title = z.string().min(1);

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
  z.strictObject({
    type: z.literal('behavior'),
    title,
    inputs: z.array(inputSchema).optional(),
    expect: z.array(expectationSchema).min(1),
    translations: z.array(z.array(expectationSchema).min(1)).optional(),
    roundMs: timeSchema.positive().optional(),
    roundCount: z.int().min(2).max(MAX_ROUND_COUNT).optional(),
  }),
  z.strictObject({ type: z.literal('safety'), title, inputs: z.array(inputSchema).optional() }),
]) satisfies z.ZodType<GoalTest>;

/** A test with the title of its row in the learner's checklist. */
export type TitledGoalTest = z.infer<typeof goalTestSchema>;

export const goalSchema = z.array(goalTestSchema).min(1);
