import { MAX_SCORE } from '@blinkbench/contracts/records';
import { Card, Icon, Mascot, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChallengeResult } from '../challenge-grader';

export function ScoreCard({ result: { isPassed, score, testResults } }: { result: ChallengeResult }): ReactElement {
  const { t } = useTranslation('challenges', 'result');
  const verdict = t(isPassed ? 'passed' : 'failed');
  const outOf = t('outOf', { maxScore: MAX_SCORE });
  const failedCount = testResults.filter((testResult) => !testResult.isPassed).length;

  return (
    <Card accessible role="status" aria-label={`${verdict}, ${score} ${outOf}`} className="gap-3 rounded-tile">
      <View className="flex-row items-center gap-3">
        {isPassed ? (
          <Mascot mood="cheering" className="h-20 w-[72px]" />
        ) : (
          <View className="h-11 w-11 items-center justify-center rounded-full bg-danger-fill">
            <Icon name="x" size={24} color="white" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="heading" className="text-xl">
            {verdict}
          </Text>
          <Text variant="caption">
            {isPassed ? t('allPassed') : t('failedCount', { count: failedCount, totalCount: testResults.length })}
          </Text>
        </View>
        <View className="items-end">
          <Text variant="display" className={`leading-9 ${isPassed ? 'text-accent-ink' : 'text-danger-ink'}`}>
            {score}
          </Text>
          <Text variant="caption" className="text-xs">
            {outOf}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-1">
        {testResults.map((testResult) => (
          <View
            key={testResult.testNumber}
            className={`h-2 flex-1 rounded-full ${testResult.isPassed ? 'bg-accent' : 'border-2 border-danger'}`}
          />
        ))}
      </View>
    </Card>
  );
}
