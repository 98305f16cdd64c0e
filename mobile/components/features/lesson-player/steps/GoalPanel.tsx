import type { CircuitStep } from '@blinkbench/contracts/content';
import type { GoalResult } from '@blinkbench/engine/grading';
import {
  GoalChecklist,
  GoalMark,
  TaskInstructions,
  usePanelHeight,
} from '@blinkbench/mobile/components/features/goals';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Button, OverflowScrollView, Icon, IconButton, Panel, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { joinUnits } from '@blinkbench/mobile/src/lib/typography';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { FigureView } from '../figures/FigureView';
import { SuccessMessage } from './SuccessMessage';

/** `collapsed` is one row with the next goal, `summary` adds the task's text, and `expanded` shows everything. */
export type GoalPanelSize = 'collapsed' | 'summary' | 'expanded';

interface GoalPanelProps {
  step: Pick<CircuitStep, 'title' | 'body' | 'figure' | 'goal' | 'success'>;
  result: GoalResult | undefined;
  /** The stored verdict until `result` arrives. */
  isPassed: boolean;
  size: GoalPanelSize;
  hasExplanation: boolean;
  /** Whether the learner has run the circuit as it is now. */
  hasRun: boolean;
  isAboveTypedCode: boolean;
  /** Shown below the task's text. */
  notices: ReactNode;
  helpButton: ReactNode;
  onSizeChange: (size: GoalPanelSize) => void;
  onCheck: () => void;
}

/** The task and its checklist, which fold to one row. */
export function GoalPanel({
  step,
  result,
  isPassed,
  size,
  hasExplanation,
  hasRun,
  isAboveTypedCode,
  notices,
  helpButton,
  onSizeChange,
  onCheck,
}: GoalPanelProps): ReactElement {
  const { t } = useTranslation('goals');
  const isWide = useIsWideLayout();
  const { maxContentHeight } = usePanelHeight(isAboveTypedCode, hasExplanation);
  const scrollViewRef = useRef<ScrollView>(null);
  const isExpanded = size === 'expanded';
  const unmetTests = isPassed ? [] : step.goal.filter((_test, index) => !result?.testResults.at(index)?.isPassed);
  const counts = { metCount: step.goal.length - unmetTests.length, count: step.goal.length };

  return (
    <Panel
      role="region"
      aria-label={t('title')}
      className={isExpanded ? undefined : 'shrink-0'}
      contentClassName="gap-0 p-0"
    >
      <View className="flex-row items-center gap-2 px-4 pb-2">
        {isPassed && (
          <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
            <Icon name="check" size={24} color="white" />
          </View>
        )}
        {!isPassed && !isExpanded && <GoalMark isMet={false} />}
        <View aria-live="polite" className="flex-1">
          {isPassed ? (
            <SuccessMessage step={step} hasRun={hasRun} />
          ) : (
            <>
              <Text
                variant={isExpanded ? 'heading' : 'label'}
                className={isExpanded ? 'text-base leading-5' : 'leading-5'}
              >
                {joinUnits(isExpanded ? step.title : (unmetTests.at(0)?.title ?? ''))}
              </Text>
              <Text variant="caption">{t('metCount', counts)}</Text>
            </>
          )}
        </View>
        {(!isPassed || isExpanded) && helpButton}
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'collapse' : 'expand')}
          onPress={() => onSizeChange(isExpanded ? 'collapsed' : 'expanded')}
        />
      </View>
      {size === 'summary' && (
        <View className="-mt-1 gap-2 px-4 pb-2">
          <TaskInstructions source={step.body} />
          {notices}
        </View>
      )}
      {isExpanded && (
        <OverflowScrollView
          ref={scrollViewRef}
          className="shrink"
          style={{ maxHeight: maxContentHeight }}
          contentContainerClassName={isWide ? 'flex-row gap-8 px-4 pb-4' : 'gap-3 px-4 pb-3'}
        >
          <View className={isWide ? 'flex-1 gap-3' : 'gap-2'}>
            <Markdown
              source={step.body}
              className="gap-2"
              textClassName={isWide ? 'text-muted' : 'text-sm text-muted'}
            />
            {notices}
            {step.figure && <FigureView figure={step.figure} />}
          </View>
          <View
            className={isWide ? 'flex-1 gap-2' : 'gap-2'}
            onLayout={({ nativeEvent: { layout } }) => {
              if (hasExplanation) scrollViewRef.current?.scrollTo({ y: layout.y });
            }}
          >
            <GoalChecklist
              titles={step.goal.map(({ title }) => title)}
              testResults={result?.testResults}
              hasExplanation={hasExplanation}
            />
            {!isPassed && (
              <Button variant="outline" size="sm" icon="check-circle" label={t('check')} onPress={() => onCheck()} />
            )}
          </View>
        </OverflowScrollView>
      )}
    </Panel>
  );
}
