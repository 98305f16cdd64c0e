import { isCircuitStep, type Figure, type InfoStep } from '@blinkbench/contracts/content';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Screen } from '@blinkbench/mobile/components/layout';
import { OverflowScrollView, Banner, Button, FadeIn, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FigureView } from '../figures/FigureView';
import { hasSameSchematic } from '../starter-circuit';
import { getInheritedCircuit } from '../useStepWork';
import type { StepViewProps } from './step-props';
import { StepFooter, StepHeader, type StepNavigation } from './StepBars';

/** A parts list of the previous step's solution lists the learner's own circuit instead. */
function resolveFigure(figure: Figure, { lesson, stepIndex }: StepNavigation): Figure {
  const previousStep = lesson.steps.slice(0, stepIndex).findLast(isCircuitStep);
  if (figure.kind !== 'partsList' || !previousStep) return figure;
  const isOfSolution = hasSameSchematic(figure.circuit, previousStep.solution);
  return isOfSolution ? { ...figure, circuit: getInheritedCircuit(lesson, stepIndex) } : figure;
}

export function InfoStepView({ step, navigation }: StepViewProps<InfoStep>): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const hasColumns = useIsWideLayout() && step.figure !== undefined;
  return (
    <Screen>
      <StepHeader {...navigation} />
      <OverflowScrollView
        className="flex-1"
        contentContainerClassName={`w-full self-center px-5 ${hasColumns ? 'max-w-[1040px] py-8' : 'max-w-[720px] py-4'}`}
      >
        {navigation.stepIndex === 0 && navigation.onRestart && (
          <Banner
            tone="accent"
            className="mb-3 pr-2"
            message={t('restart.finished')}
            trailing={
              <Button
                variant="outline"
                size="sm"
                className="bg-card px-3"
                label={t('restart.action')}
                onPress={navigation.onRestart}
              />
            }
          />
        )}
        <FadeIn>
          <View className={hasColumns ? 'flex-row gap-10' : 'gap-4'}>
            <View className={hasColumns ? 'w-2/5 gap-3' : 'gap-2'}>
              <Text variant="title" role="heading" aria-level={2}>
                {step.title}
              </Text>
              <Markdown source={step.body} />
            </View>
            {step.figure && (
              <FigureView
                figure={resolveFigure(step.figure, navigation)}
                className={hasColumns ? 'flex-1' : undefined}
              />
            )}
          </View>
        </FadeIn>
      </OverflowScrollView>
      <StepFooter {...navigation} />
    </Screen>
  );
}
