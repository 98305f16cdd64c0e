import type { Message, MessageParams } from '../diagnostics';
import { capitalizeText } from '../utilities';

/** One comparison made by a test, as the clauses of "When CAUSES, SUBJECT should EXPECTED TIMING, but OBSERVED." */
export interface Check {
  isPassed: boolean;
  causes?: Message[];
  subject: Message;
  expected: Message;
  timing?: Message;
  observed: Message;
}

export type Comparison = Pick<Check, 'isPassed' | 'expected' | 'observed'>;

export interface CheckDescription {
  /** Empty when no input precedes the check. */
  cause: string;
  expected: string;
  observed: string;
  /** The whole sentence, worded as a failure. */
  failure: string;
}

export function createGradingMessage(key: string, params?: MessageParams): Message {
  return { messageKey: `grading:${key}`, params };
}

export function describeCheck(check: Check, translate: (message: Message) => string): CheckDescription {
  const cause = (check.causes ?? []).map((message) => translate(message)).join(translate(createGradingMessage('and')));
  const predicate = [check.expected, check.timing].flatMap((message) => (message ? translate(message) : [])).join(' ');
  const expected = translate(createGradingMessage('expectation', { subject: translate(check.subject), predicate }));
  const observed = translate(check.observed);
  const failure = translate(
    createGradingMessage(cause ? 'failureWithCause' : 'failure', { cause, expected, observed }),
  );
  return {
    cause: capitalizeText(cause),
    expected: capitalizeText(expected),
    observed: capitalizeText(observed),
    failure: capitalizeText(failure),
  };
}
