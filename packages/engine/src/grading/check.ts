import type { Message, MessageParams } from '../diagnostics';
import { capitalizeText } from '../utilities';

export interface PatternBar {
  durationMs: number;
  /** The level in words, such as "at 600 Hz". */
  level: Message;
  isOff: boolean;
  /** The level's number or text, if it has one. */
  label?: number | string;
}

/** The expected and the observed sequence, from the same moment. */
export interface PatternComparison {
  expected: PatternBar[];
  observed: PatternBar[];
  mismatchIndex: number;
}

export interface AppliedInput {
  atMs: number;
  /** Later than `atMs` where the entry includes a release or bounces. */
  endMs: number;
  cause: Message;
  hasBounce: boolean;
}

/** One comparison made by a test, as the clauses of "When CAUSES, SUBJECT should EXPECTED TIMING, but OBSERVED." */
export interface Check {
  isPassed: boolean;
  causes?: Message[];
  subject: Message;
  expected: Message;
  timing?: Message;
  observed: Message;
  /** Every input up to the failure. Absent where `causes` already names them all. */
  inputHistory?: AppliedInput[];
  pattern?: PatternComparison;
  /** When an output first had the level that it should reach. */
  reachedAtMs?: number;
}

export interface Comparison extends Pick<Check, 'isPassed' | 'expected' | 'observed' | 'pattern' | 'reachedAtMs'> {
  /** When the output went wrong, if that is one moment. */
  failedAtMs?: number;
}

export interface CheckDescription {
  /** Empty when no input precedes the check. */
  cause: string;
  expected: string;
  observed: string;
  /** The complete failure message. */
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
