import type { Message } from '@blinkbench/engine/diagnostics';
import type { Check } from '@blinkbench/engine/grading';

const LEVEL_EXPECTATION_KEYS = ['grading:expected.becomes', 'grading:expected.stays'];

function isLevelCheck({ expected }: Check): boolean {
  return LEVEL_EXPECTATION_KEYS.includes(expected.messageKey);
}

function areMessagesEqual(first?: Message | Message[], second?: Message | Message[]): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Lists the columns of the comparison table: the first failed check and, before it, the same part's check under the
 * previous input. Empty if the failed check compares something other than one level, such as a rhythm or a text.
 */
export function listComparedChecks(checks: Check[]): Check[] {
  const failedIndex = checks.findIndex(({ isPassed }) => !isPassed);
  const failedCheck = checks[failedIndex];
  if (failedIndex < 0 || !isLevelCheck(failedCheck)) return [];
  const earlierChecks = checks
    .slice(0, failedIndex)
    .filter(isLevelCheck)
    .filter(
      ({ subject, causes }) =>
        areMessagesEqual(subject, failedCheck.subject) && !areMessagesEqual(causes, failedCheck.causes),
    );
  return [...earlierChecks.slice(-1), failedCheck];
}
