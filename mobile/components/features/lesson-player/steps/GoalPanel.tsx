import type { CircuitStep } from '@blinkbench/contracts/content';
import type { GoalResult } from '@blinkbench/engine/grading';
import { GoalChecklist, GoalMark } from '@blinkbench/mobile/components/features/goals';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Button, CuedScrollView, Icon, IconButton, Panel, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { FigureView } from '../figures/FigureView';

const MAX_CONTENT_HEIGHT_FRACTION = 0.3;

interface GoalPanelProps {
  step: CircuitStep;
  result: GoalResult | undefined;
  isExpanded: boolean;
  hasExplanation: boolean;
  /** Whether the learner has run the circuit as it is now. */
  hasRun: boolean;
  helpButton: ReactNode;
  onExpandedChange: (isExpanded: boolean) => void;
  onCheck: () => void;
}

/** The task and its checklist, which fold to one row. */
export function GoalPanel({
  step,
  result,
  isExpanded,
  hasExplanation,
  hasRun,
  helpButton,
  onExpandedChange,
  onCheck,
}: GoalPanelProps): ReactElement {
  const { t } = useTranslation('goals');
  const isWide = useIsWideLayout();
  const maxHeight = useWindowDimensions().height * MAX_CONTENT_HEIGHT_FRACTION;
  const scrollViewRef = useRef<ScrollView>(null);
  const isPassed = result?.isPassed ?? false;
  const counts = {
    metCount: result?.testResults.filter((testResult) => testResult.isPassed).length ?? 0,
    count: step.goal.length,
  };
  // A behaviour test ticks without a run, while the LED on the canvas is still dark.
  const shouldPromptRun = !hasRun && result?.testResults.some(({ replay }) => replay);
  const nextTest = step.goal.find((_test, index) => !result?.testResults.at(index)?.isPassed);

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
            <>
              <Text variant="heading" className="text-base leading-5">
                {step.success}
              </Text>
              <Text variant="caption">{shouldPromptRun ? t('runPrompt') : t('allMet', counts)}</Text>
            </>
          ) : (
            <>
              <Text
                variant={isExpanded ? 'heading' : 'label'}
                numberOfLines={2}
                className={isExpanded ? 'text-base leading-5' : 'leading-5'}
              >
                {isExpanded ? step.title : nextTest?.title}
              </Text>
              <Text variant="caption">{t('metCount', counts)}</Text>
            </>
          )}
        </View>
        {(!isPassed || isExpanded) && helpButton}
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'collapse' : 'expand')}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <CuedScrollView
          ref={scrollViewRef}
          className="shrink"
          style={{ maxHeight }}
          contentContainerClassName={isWide ? 'flex-row gap-8 px-4 pb-4' : 'gap-3 px-4 pb-3'}
        >
          <View className={isWide ? 'flex-1 gap-3' : 'gap-2'}>
            <Markdown
              source={step.body}
              className="gap-2"
              textClassName={isWide ? 'text-muted' : 'text-sm text-muted'}
            />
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
        </CuedScrollView>
      )}
    </Panel>
  );
}
