import type { InfoStep } from '@blinkbench/contracts/content';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Screen } from '@blinkbench/mobile/components/layout';
import { OverflowScrollView, FadeIn, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FigureView } from '../figures/FigureView';
import type { StepViewProps } from './step-props';
import { StepFooter, StepHeader } from './StepBars';

export function InfoStepView({ step, navigation }: StepViewProps<InfoStep>): ReactElement {
  const hasColumns = useIsWideLayout() && step.figure !== undefined;
  return (
    <Screen>
      <StepHeader {...navigation} />
      <OverflowScrollView
        className="flex-1"
        contentContainerClassName={`w-full self-center px-5 ${hasColumns ? 'max-w-[1040px] py-8' : 'max-w-[720px] py-4'}`}
      >
        <FadeIn>
          <View className={hasColumns ? 'flex-row gap-10' : 'gap-4'}>
            <View className={hasColumns ? 'w-2/5 gap-3' : 'gap-2'}>
              <Text variant="title" role="heading" aria-level={2}>
                {step.title}
              </Text>
              <Markdown source={step.body} />
            </View>
            {step.figure && <FigureView figure={step.figure} className={hasColumns ? 'flex-1' : undefined} />}
          </View>
        </FadeIn>
      </OverflowScrollView>
      <StepFooter {...navigation} />
    </Screen>
  );
}
