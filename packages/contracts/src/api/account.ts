import { z } from 'zod';
import { userSchema } from '../records';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 40;
/** RFC 5321's limit for a mailbox. */
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH, { abort: true }).check(z.email());
const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);
export const languageTagSchema = z
  .string()
  .regex(/^[a-z]{2,3}([-_][a-z\d]{2,8}){0,3}$/i, 'Expected a language tag such as "en" or "es-MX"');

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const signupRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  locale: languageTagSchema.default('en'),
});
export type SignupRequest = z.infer<typeof signupRequestSchema>;

export const loginRequestSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const sessionReplySchema = z.object({ token: z.string(), user: userSchema });
export type SessionReply = z.infer<typeof sessionReplySchema>;

export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});

export const accountUpdateSchema = passwordChangeSchema
  .extend({ displayName: displayNameSchema, locale: languageTagSchema })
  .partial()
  // A misspelt key must not look like a successful password change.
  .strict()
  .refine((update) => update.newPassword === undefined || update.currentPassword !== undefined, {
    path: ['currentPassword'],
    error: 'Required with newPassword',
  });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
