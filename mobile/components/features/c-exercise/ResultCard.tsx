import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { describeCheck, type ExerciseResult } from '@blinkbench/engine/grading';
import { Badge, Card, Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { diffOutputs, truncateOutput } from './output-diff';
import { OutputBoxes } from './OutputBoxes';
import { listDiagnostics } from './useExerciseCheck';

const MAX_DIAGNOSTIC_COUNT = 3;
const STATUS_STYLES = {
  passed: { tone: 'accent', icon: 'check', iconClass: 'bg-primary', textClass: 'text-accent-ink' },
  failed: { tone: 'danger', icon: 'x', iconClass: 'bg-danger-fill', textClass: 'text-danger-ink' },
  stale: { tone: undefined, icon: 'clock', iconClass: 'bg-faint', textClass: 'text-muted' },
} as const;

interface ResultProps {
  result: ExerciseResult;
  isStale: boolean;
  onSelectDiagnostic: (diagnostic: Diagnostic) => void;
}

interface VerdictProps extends ResultProps, PropsWithChildren {
  title: string;
  message?: string;
}

function Verdict({ result, isStale, title, message, onSelectDiagnostic, children }: VerdictProps): ReactElement {
  const { t } = useTranslation('cExercise');
  const { formatMessage } = useFormatters();
  const { isPassed, caseResults } = result;
  const passedCount = caseResults.filter((other) => other.isPassed).length;
  const gradedStatus = isPassed ? 'passed' : 'failed';
  const status = isStale ? 'stale' : gradedStatus;
  const { tone, icon, iconClass, textClass } = STATUS_STYLES[status];
  return (
    <Card role="status" aria-label={t('result.label')} tone={tone} className="gap-2 rounded-panel p-3.5">
      <View className="flex-row items-center gap-2.5">
        <View className={`h-7 w-7 items-center justify-center rounded-full ${iconClass}`}>
          <Icon name={icon} size={16} color="white" />
        </View>
        <Text variant="subheading" className="flex-1">
          {title}
        </Text>
        <Text variant="overline" className={textClass}>
          {t(`result.${status}`)}
        </Text>
      </View>
      {listDiagnostics(result)
        .slice(0, MAX_DIAGNOSTIC_COUNT)
        .map((diagnostic, index) => (
          <SpringPressable
            key={index}
            pressedScale={0.98}
            className="min-h-11 flex-row items-start gap-2 rounded-xl border border-line bg-card p-2.5"
            onPress={() => onSelectDiagnostic(diagnostic)}
          >
            {diagnostic.line !== undefined && (
              <Badge
                tone={isErrorDiagnostic(diagnostic) ? 'danger' : 'warning'}
                label={t('result.line', { line: diagnostic.line })}
              />
            )}
            <Text className="flex-1 text-sm">{formatMessage(diagnostic)}</Text>
          </SpringPressable>
        ))}
      {children}
      {message !== undefined && <Text className="text-sm text-muted">{message}</Text>}
      {caseResults.length > 1 && (
        <Text variant="caption">{t('result.caseCount', { passedCount, total: caseResults.length })}</Text>
      )}
    </Card>
  );
}

export function ResultCard(props: ResultProps): ReactElement {
  const { t } = useTranslation('cExercise');
  const { formatMessage } = useFormatters();
  const { caseResults, codeChecks } = props.result;
  const caseResult =
    caseResults.find(({ diagnostic }) => diagnostic) ??
    caseResults.find(({ isPassed }) => !isPassed) ??
    caseResults.at(0);
  if (!caseResult) return <Verdict {...props} title={t('diagnostics:titles.compile-error')} />;

  const { input, values, main, expectedOutput, actualOutput, diagnostic } = caseResult;
  const assignments = values && Object.entries(values).map(([name, value]) => `${name} = ${value}`);
  const conditions = { input, values: assignments?.join('\n'), main };
  if (diagnostic) {
    return (
      <Verdict
        {...props}
        title={t(`diagnostics:titles.${isErrorDiagnostic(diagnostic) ? 'runtime-error' : diagnostic.code}`)}
      >
        <OutputBoxes {...conditions} actual={truncateOutput(actualOutput, expectedOutput)} />
      </Verdict>
    );
  }

  if (!caseResult.isPassed) {
    const { kind, characterCount, expectedSegments, actualSegments } = diffOutputs(expectedOutput, actualOutput);
    const otherCaseKey = main ? 'otherMain' : values ? 'otherValues' : 'otherInput';
    const messageKey = `differences.${caseResults[0].isPassed ? otherCaseKey : kind}`;
    return (
      <Verdict
        {...props}
        title={t(`${messageKey}.title`, { count: characterCount })}
        message={t(`${messageKey}.message`)}
      >
        <OutputBoxes {...conditions} expected={expectedSegments} actual={actualSegments} />
      </Verdict>
    );
  }

  const failedCheck = codeChecks.find(({ isPassed }) => !isPassed);
  if (failedCheck) {
    return (
      <Verdict {...props} title={t('result.codeTitle')} message={describeCheck(failedCheck, formatMessage).failure} />
    );
  }
  return (
    <Verdict {...props} title={t('result.passedTitle')}>
      <OutputBoxes {...conditions} actual={actualOutput} />
    </Verdict>
  );
}
