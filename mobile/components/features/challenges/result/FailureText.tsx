import { describeDiagnostic } from '@blinkbench/engine/diagnostics';
import { describeCheck, type TestResult } from '@blinkbench/engine/grading';
import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

/** The first failed check as a sentence. A diagnostic adds its title; the replay shows its body and its parts. */
export function FailureText({ testResult: { checks, diagnostic } }: { testResult: TestResult }): ReactElement {
  const { t } = useTranslation('challenges');
  const { formatMessage } = useFormatters();
  const failedCheck = checks.find(({ isPassed }) => !isPassed);
  return (
    <>
      {failedCheck && <Text className="text-sm">{describeCheck(failedCheck, formatMessage).failure}</Text>}
      {diagnostic && (
        <Text className="font-semibold text-sm text-danger-ink">
          {t('result.clue', { problem: formatMessage(describeDiagnostic(diagnostic)) })}
        </Text>
      )}
    </>
  );
}
