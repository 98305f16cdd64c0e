import { z } from 'zod';
import { timestampSchema, uuidSchema } from './primitives';

export const MAX_COMMAND_LENGTH = 20;
export const MAX_LAYOUT_NAME_LENGTH = 60;
const MAX_CONTROL_ID_LENGTH = 40;
const MAX_BINDING_COUNT = 64;
/** The limit of the Bluetooth Device Name characteristic. */
const MAX_DEVICE_NAME_LENGTH = 248;

/** One line without its terminator. An empty command sends nothing. */
const commandSchema = z
  .string()
  .max(MAX_COMMAND_LENGTH)
  .regex(/^[ -~]*$/, 'Expected printable ASCII characters');

const bindingsSchema = z
  .record(z.string().min(1).max(MAX_CONTROL_ID_LENGTH), commandSchema)
  .refine((bindings) => Object.keys(bindings).length <= MAX_BINDING_COUNT, {
    error: `Expected at most ${MAX_BINDING_COUNT} controls`,
  });

export const controllerLayoutSchema = z.object({
  id: uuidSchema,
  name: z.string().trim().min(1).max(MAX_LAYOUT_NAME_LENGTH),
  /** The command that each control sends when it is pressed, by control id. */
  bindings: bindingsSchema,
  /** The command that a control sends when it is released, for the controls that have one. */
  releaseBindings: bindingsSchema.default({}),
  deviceName: z.string().max(MAX_DEVICE_NAME_LENGTH).nullable().default(null),
  updatedAt: timestampSchema,
  deleted: z.literal(false).default(false),
});
export type ControllerLayout = z.infer<typeof controllerLayoutSchema>;
