import { z } from 'zod';
import { CONTENT_LOCALES } from '../catalog';
import type { Challenge } from '../content';
import { isChallengeOpen } from '../content/challenge-window';
import { uuidSchema, type Submission } from '../records';
import { languageTagSchema } from './account';
import { ApiError } from './errors';

export const DEFAULT_CONTENT_LOCALE = 'en';

export const contentQuerySchema = z.object({
  /** A region is ignored, and a language with no content falls back to the default. */
  locale: languageTagSchema
    .default(DEFAULT_CONTENT_LOCALE)
    .transform((tag) => CONTENT_LOCALES.find((locale) => locale === tag.toLowerCase().split(/[-_]/)[0]))
    .transform((locale) => locale ?? DEFAULT_CONTENT_LOCALE),
});

export const lessonParamsSchema = z.object({ id: uuidSchema });

/** Compares `submittedAt`, so that work done offline inside the window is accepted after it has closed. */
export function assertSubmittedInWindow({ submittedAt }: Submission, challenge: Challenge): void {
  const submittedAtMs = Date.parse(submittedAt);
  // The second test refuses a timestamp from the future in a window that has yet to open.
  if (isChallengeOpen(challenge, submittedAtMs) && isChallengeOpen(challenge, Math.min(submittedAtMs, Date.now()))) {
    return;
  }
  throw new ApiError('challenge-closed', `submittedAt: The challenge is not open at ${submittedAt}`, {
    field: 'submittedAt',
  });
}
