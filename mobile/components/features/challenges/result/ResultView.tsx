import { NewBadgeList } from '@blinkbench/mobile/components/features/achievements';
import { InputHistory, PatternChart } from '@blinkbench/mobile/components/features/goals';
import { Button, Card, Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChallengeResult, ChallengeTestResult } from '../challenge-grader';
import { ComparisonTable } from './ComparisonTable';
import { FailureText } from './FailureText';
import { ScoreCard } from './ScoreCard';

interface WatchProps {
  /** Undefined hides the Watch buttons. */
  onWatch?: (testResult: ChallengeTestResult) => void;
}

function FailedTestCard({ testResult, onWatch }: WatchProps & { testResult: ChallengeTestResult }): ReactElement {
  const { t } = useTranslation('challenges', 'result');
  const { title, testNumber, replay, checks } = testResult;
  const failedCheck = checks.find(({ isPassed }) => !isPassed);
  return (
    <Card role="group" aria-label={title} tone="danger" className="gap-2 rounded-tile p-3.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="overline" className="text-danger-ink">
            {t('failedTest', { testNumber })}
          </Text>
          <Text variant="subheading">{title}</Text>
        </View>
        {replay && onWatch && (
          <Button
            variant="dangerTint"
            size="sm"
            icon="ion:play"
            className="border border-danger-line bg-card"
            label={t('watch')}
            aria-label={`${t('watch')}: ${title}`}
            onPress={() => onWatch(testResult)}
          />
        )}
      </View>
      <FailureText testResult={testResult} />
      {failedCheck?.pattern ? <PatternChart pattern={failedCheck.pattern} /> : <ComparisonTable checks={checks} />}
      {failedCheck?.inputHistory && <InputHistory inputs={failedCheck.inputHistory} />}
    </Card>
  );
}

function PassedTests({ result }: { result: ChallengeResult }): ReactElement | null {
  const { t } = useTranslation('challenges', 'result');
  const [isExpanded, setIsExpanded] = useState(result.isPassed);
  const passedTests = result.testResults.filter(({ isPassed }) => isPassed);
  if (passedTests.length === 0) return null;
  return (
    <Card tone="accent" className="rounded-tile py-0">
      <SpringPressable
        aria-expanded={isExpanded}
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name="ion:checkmark-circle" size={22} color="accentInk" />
        <Text variant="label" className="flex-1 text-accent-ink">
          {t('passedCount', { count: passedTests.length })}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="accentInk" />
      </SpringPressable>
      {isExpanded &&
        passedTests.map(({ testNumber, title }) => (
          <View key={testNumber} className="flex-row items-center gap-3 pb-3 pl-0.5">
            <Icon name="check" size={16} color="accentInk" />
            <Text className="flex-1 font-semibold text-sm">{title}</Text>
          </View>
        ))}
    </Card>
  );
}

export function ResultView({ result, onWatch }: WatchProps & { result: ChallengeResult }): ReactElement {
  return (
    <View className="gap-3">
      <ScoreCard result={result} />
      {result.isPassed && <NewBadgeList />}
      {result.testResults
        .filter(({ isPassed }) => !isPassed)
        .map((testResult) => (
          <FailedTestCard key={testResult.testNumber} testResult={testResult} onWatch={onWatch} />
        ))}
      <PassedTests result={result} />
    </View>
  );
}
