import {
  ARENA_NAMES,
  findSceneInputError,
  getSceneModel,
  MAX_ARENA_WIDTH_CM,
  OBSTACLE_NAMES,
  SCENE_TYPES,
  type SceneSetup,
} from '@blinkbench/engine/scenes';
import { z } from 'zod';
import { elementIdSchema } from './primitives';

const MIN_ARENA_WIDTH_CM = 80;
const MAX_WALL_COUNT = 40;
const MAX_BATTERY_COUNT = 12;

const lengthSchema = z.number().min(0).max(MAX_ARENA_WIDTH_CM);
const positionSchema = z.tuple([lengthSchema, lengthSchema]);
const wallSchema = z
  .tuple([lengthSchema, lengthSchema, lengthSchema, lengthSchema])
  .refine(([x1, y1, x2, y2]) => x1 === x2 || y1 === y2, 'Expected a horizontal or vertical wall');

export const arenaSchema = z.union([
  z.enum(ARENA_NAMES),
  z.strictObject({
    widthCm: lengthSchema.min(MIN_ARENA_WIDTH_CM),
    start: z.tuple([lengthSchema, lengthSchema, z.number().min(-360).max(360)]),
    pad: positionSchema,
    walls: z.array(wallSchema).max(MAX_WALL_COUNT).optional(),
    obstacles: z.partialRecord(z.enum(OBSTACLE_NAMES), positionSchema).optional(),
    batteries: z.array(positionSchema).max(MAX_BATTERY_COUNT).optional(),
  }),
]);

export const sceneSetupSchema = z
  .object({
    type: z.enum(SCENE_TYPES),
    roles: z.record(z.string(), elementIdSchema.nullable()).optional(),
    arena: arenaSchema.optional(),
    inputs: z.record(z.string(), z.number()).optional(),
  })
  .superRefine(({ type, roles = {}, inputs = {} }, context) => {
    const roleNames = Object.keys(getSceneModel(type).roles);
    for (const name of Object.keys(roles).filter((role) => !roleNames.includes(role))) {
      const message = `Expected a role of ${type}, which has [${roleNames.join(', ')}]`;
      context.addIssue({ code: 'custom', message, path: ['roles', name] });
    }
    for (const [name, value] of Object.entries(inputs)) {
      const message = findSceneInputError(type, name, value);
      if (message) context.addIssue({ code: 'custom', message, path: ['inputs', name] });
    }
  }) satisfies z.ZodType<SceneSetup>;
