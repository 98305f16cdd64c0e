import type { QuizStep } from '@blinkbench/contracts/content';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Screen } from '@blinkbench/mobile/components/layout';
import {
  Card,
  OverflowScrollView,
  FadeIn,
  Icon,
  Mascot,
  SpringPressable,
  Text,
} from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { FigureView } from '../figures/FigureView';
import type { StepViewProps } from './step-props';
import { StepFooter, StepHeader } from './StepBars';

const OPTION_STYLES = {
  unselected: { rowClass: 'border-line bg-card', letterClass: 'border-2 border-track', textClass: 'text-ink' },
  correct: { rowClass: 'border-accent bg-accent-tint', letterClass: 'bg-primary', textClass: 'text-accent-ink' },
  wrong: { rowClass: 'border-danger bg-danger-tint', letterClass: 'bg-danger-fill', textClass: 'text-danger-ink' },
};

type QuizOption = QuizStep['options'][number];

interface OptionRowProps {
  option: QuizOption;
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option: { text, isCorrect }, index, isSelected, onPress }: OptionRowProps): ReactElement {
  const selectedStyle = isCorrect ? OPTION_STYLES.correct : OPTION_STYLES.wrong;
  const { rowClass, letterClass, textClass } = isSelected ? selectedStyle : OPTION_STYLES.unselected;
  return (
    <SpringPressable
      role="radio"
      aria-label={text}
      aria-checked={isSelected}
      pressedScale={0.98}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-panel border-2 px-3.5 py-2 ${rowClass}`}
      onPress={onPress}
    >
      <View className={`h-8 w-8 items-center justify-center rounded-full ${letterClass}`}>
        <Text variant="label" className={isSelected ? 'text-white' : 'text-muted'}>
          {String.fromCharCode('A'.charCodeAt(0) + index)}
        </Text>
      </View>
      <Text className={`flex-1 font-semibold ${textClass}`}>{text}</Text>
      {isSelected && (
        <Icon name={isCorrect ? 'check-circle' : 'x-circle'} color={isCorrect ? 'accentInk' : 'dangerInk'} />
      )}
    </SpringPressable>
  );
}

function Explanation({ option: { explanation, isCorrect } }: { option: QuizOption }): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  return (
    <Card
      role="alert"
      tone={isCorrect ? 'accent' : 'warning'}
      className="flex-row items-center gap-3 rounded-panel p-3"
    >
      <Mascot mood={isCorrect ? 'cheering' : 'puzzled'} className="h-[88px] w-[68px]" />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" className={isCorrect ? 'text-accent-ink' : 'text-warning-ink'}>
          {t(isCorrect ? 'quiz.correct' : 'quiz.wrong')}
        </Text>
        <Markdown source={explanation} textClassName="text-muted" />
      </View>
    </Card>
  );
}

export function QuizStepView({ step, work, updateWork, navigation }: StepViewProps<QuizStep>): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const hasColumns = useIsWideLayout() && step.figure !== undefined;
  const columnClass = hasColumns ? 'flex-1' : '';
  const scrollViewRef = useRef<ScrollView>(null);
  const hasNewAnswerRef = useRef(false);
  const selectedOption = step.options.find((_option, index) => index === work.optionIndex);

  function revealExplanation(): void {
    if (hasNewAnswerRef.current) scrollViewRef.current?.scrollToEnd();
    hasNewAnswerRef.current = false;
  }

  return (
    <Screen>
      <StepHeader {...navigation} />
      <OverflowScrollView ref={scrollViewRef} className="flex-1">
        <FadeIn>
          <View
            className={`w-full self-center px-5 ${hasColumns ? 'max-w-[1040px] flex-row items-start gap-8 py-8' : 'max-w-[720px] gap-3.5 py-4'}`}
          >
            <Card className={`gap-1.5 rounded-panel bg-inset/50 ${columnClass}`}>
              <Text variant="overline" role="heading" aria-level={2} className="text-accent-ink">
                {t('quiz.title')}
              </Text>
              <Markdown source={step.body} textClassName="font-bold text-lg leading-[26px]" />
              {step.figure && <FigureView figure={step.figure} className="mt-2" />}
            </Card>
            <View className={`gap-3.5 ${columnClass}`}>
              <View role="radiogroup" aria-label={step.title} className="gap-2">
                {step.options.map((option, index) => (
                  <OptionRow
                    key={index}
                    option={option}
                    index={index}
                    isSelected={option === selectedOption}
                    onPress={() => {
                      hasNewAnswerRef.current = true;
                      updateWork({ optionIndex: index, isPassed: option.isCorrect });
                    }}
                  />
                ))}
              </View>
              {selectedOption && (
                <View key={work.optionIndex} onLayout={revealExplanation}>
                  <Explanation option={selectedOption} />
                </View>
              )}
            </View>
          </View>
        </FadeIn>
      </OverflowScrollView>
      <StepFooter {...navigation} />
    </Screen>
  );
}
