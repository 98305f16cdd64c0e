import { i18n } from '@blinkbench/mobile/src/i18n';
import { RequestError } from '@blinkbench/mobile/src/services/api/request-error';
import { millisecondsInMinute } from 'date-fns/constants';
import type { z } from 'zod';

/** A zod error map that translates violations of the account schemas. */
export function describeFieldIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '') return i18n.t('account:fieldErrors.required');
  if (issue.code === 'too_small') return i18n.t('account:fieldErrors.tooShort', { count: Number(issue.minimum) });
  if (issue.code === 'too_big') return i18n.t('account:fieldErrors.tooLong', { count: Number(issue.maximum) });
  return i18n.t('account:fieldErrors.email');
}

export function describeRequestError(error: unknown): string {
  const fallbackKey = 'account:requestErrors.other';
  if (!(error instanceof RequestError)) return i18n.t(fallbackKey);
  const count = Math.max(1, Math.ceil(error.retryAfterMs / millisecondsInMinute));
  return i18n.t([`account:requestErrors.${error.reply?.code ?? error.reason}`, fallbackKey], { count });
}

/** Returns the name of the form field that a refusal belongs under. */
export function getRefusedFieldName(error: unknown): string | undefined {
  if (!(error instanceof RequestError)) return undefined;
  return error.reply?.code === 'invalid-credentials' ? 'password' : error.reply?.field;
}
