import { describeDiagnostic, isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { describeCheck, type TestResult } from '@blinkbench/engine/grading';
import { Icon, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { joinUnits } from '@blinkbench/mobile/src/lib/typography';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findFailureDiagnostic } from './failure-diagnostic';
import { InputHistory } from './InputHistory';
import { PatternChart } from './PatternChart';

interface FailureExplanationProps {
  testResult: TestResult;
  diagnostic: Diagnostic | undefined;
}

/** What a failed test expected, what happened, and the diagnostic that explains it. */
function FailureExplanation({ testResult, diagnostic }: FailureExplanationProps): ReactElement {
  const { formatMessage } = useFormatters();
  // The only check of a run that an error aborted reports only that there was an error.
  const isRunAborted = testResult.diagnostic !== undefined && isErrorDiagnostic(testResult.diagnostic);
  const failedCheck = isRunAborted ? undefined : testResult.checks.find((check) => !check.isPassed);
  return (
    <View role="status" className="gap-1.5 rounded-panel border border-warning-line bg-warning-tint px-3 py-2">
      {failedCheck && (
        <Text className="font-semibold text-sm text-warning-ink">
          {describeCheck(failedCheck, formatMessage).failure}
        </Text>
      )}
      {diagnostic && (
        <View>
          <Text variant="label" className={failedCheck ? 'text-caption' : 'text-warning-ink'}>
            {formatMessage(describeDiagnostic(diagnostic))}
          </Text>
          <Text className="text-caption text-muted">{formatMessage(diagnostic)}</Text>
        </View>
      )}
      {failedCheck?.pattern && <PatternChart pattern={failedCheck.pattern} />}
      {failedCheck?.inputHistory && <InputHistory inputs={failedCheck.inputHistory} />}
    </View>
  );
}

export function GoalMark({ isMet }: { isMet: boolean }): ReactElement {
  const { t } = useTranslation('goals');
  return (
    <View
      accessible
      role="img"
      aria-label={t(isMet ? 'met' : 'notMet')}
      className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isMet ? 'bg-accent-deep' : 'border-2 border-faint'}`}
    >
      {isMet && <Icon name="check" size={14} color="white" />}
    </View>
  );
}

interface GoalChecklistProps {
  titles: string[];
  /** One per title. Undefined before the first grading. */
  testResults: TestResult[] | undefined;
  /** Explains the first failed test under its row. */
  hasExplanation: boolean;
}

export function GoalChecklist({ titles, testResults = [], hasExplanation }: GoalChecklistProps): ReactElement {
  const { t } = useTranslation('goals');
  const explainedIndex = hasExplanation ? testResults.findIndex((testResult) => !testResult.isPassed) : -1;
  return (
    <View role="list" aria-label={t('title')} className="gap-2">
      {titles.map((title, index) => {
        const isPassed = testResults.at(index)?.isPassed ?? false;
        return (
          <View key={index} role="listitem" className="gap-1.5">
            <View className="flex-row items-center gap-2.5">
              <GoalMark isMet={isPassed} />
              <Text variant="label" className={isPassed ? 'flex-1 font-semibold text-muted' : 'flex-1'}>
                {joinUnits(title)}
              </Text>
            </View>
            {index === explainedIndex && (
              <FailureExplanation testResult={testResults[index]} diagnostic={findFailureDiagnostic(testResults)} />
            )}
          </View>
        );
      })}
    </View>
  );
}
