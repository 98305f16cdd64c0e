import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { usePanelHeight } from '@blinkbench/mobile/components/features/goals';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import {
  Button,
  Card,
  OverflowScrollView,
  Icon,
  IconBadge,
  Panel,
  SpringPressable,
  Text,
} from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ChallengeTestResult } from '../challenge-grader';
import { FailureText } from '../result/FailureText';

interface SubmitPanelProps {
  challenge: CircuitChallenge;
  /** From the last submission. */
  failedTest: ChallengeTestResult | undefined;
  timer: ReactNode;
  isRunning: boolean;
  onSubmit: () => void;
}

function FailedTestCaption({ title }: { title: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5 bg-card px-4 py-1">
      <Icon name="x-circle" size={14} color="dangerInk" />
      <Text variant="caption" className="shrink font-semibold text-danger-ink">
        {title}
      </Text>
    </View>
  );
}

/** The editor's row with Submit, which unfolds to show the goal and the last failure. */
export function SubmitPanel({
  challenge,
  failedTest,
  timer,
  isRunning,
  onSubmit,
}: SubmitPanelProps): ReactElement | null {
  const { t } = useTranslation('challenges');
  const isWide = useIsWideLayout();
  const { isShortWindow, maxContentHeight } = usePanelHeight();
  const [isExpanded, setIsExpanded] = useState(isWide && !isRunning);
  if (isRunning && !isWide && isShortWindow) {
    return failedTest ? <FailedTestCaption title={failedTest.title} /> : null;
  }

  const toggleLabel = t(isExpanded ? 'actions.hideGoal' : 'actions.showGoal');

  return (
    <Panel
      role="region"
      aria-label={t('goal')}
      className={isExpanded ? undefined : 'shrink-0'}
      contentClassName="gap-0 p-0"
    >
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <SpringPressable
          aria-expanded={isExpanded}
          className="min-h-11 flex-1 flex-row items-center gap-2.5"
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <IconBadge
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            tone={failedTest ? 'danger' : 'neutral'}
            size={32}
          />
          <View className="flex-1">
            {failedTest && (
              <Text variant="caption" numberOfLines={1} className="font-semibold text-xs text-danger-ink">
                {t('result.failedTest', { testNumber: failedTest.testNumber })}
              </Text>
            )}
            <Text variant="label" className="leading-[18px]">
              {failedTest?.title ?? toggleLabel}
            </Text>
          </View>
        </SpringPressable>
        {timer}
        <Button size="sm" icon={timer ? undefined : 'send'} label={t('actions.submit')} onPress={() => onSubmit()} />
      </View>
      {isExpanded && (
        <OverflowScrollView
          className="shrink"
          style={{ maxHeight: maxContentHeight }}
          contentContainerClassName="gap-2 px-4 pb-3"
        >
          {failedTest && (
            <Card tone="danger" className="rounded-panel px-3 py-2">
              <FailureText testResult={failedTest} />
            </Card>
          )}
          <Markdown source={challenge.body} className="gap-2" textClassName="text-sm text-muted" />
        </OverflowScrollView>
      )}
    </Panel>
  );
}
