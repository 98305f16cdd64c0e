import type { QuizStep } from '@blinkbench/contracts/content';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Screen } from '@blinkbench/mobile/components/layout';
import { Card, FadeIn, Mascot, OverflowScrollView, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { StepFooter, StepHeader, type StepAction, type StepNavigation } from '../steps/StepBars';

const RESULT_MARGIN_PX = 8;

export function Explanation({ explanation, isCorrect }: { explanation: string; isCorrect: boolean }): ReactElement {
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

interface QuizFrameProps {
  step: QuizStep;
  navigation: StepNavigation;
  kind: 'choice' | 'point' | 'line' | 'prediction' | 'ordering' | 'tuning';
  /** Markdown that covers the question, whose height is kept so that the controls under it stay in position. */
  inlineExplanation?: string;
  /** Shown with the question. */
  figure?: ReactNode;
  /** What the learner answers with. */
  children: ReactNode;
  result?: ReactNode;
  /** Identifies the answer that `result` is for. A result of a new answer is scrolled into view. */
  resultKey?: string;
  action?: StepAction;
}

export function QuizFrame({
  step,
  navigation,
  kind,
  inlineExplanation,
  figure,
  children,
  result,
  resultKey,
  action,
}: QuizFrameProps): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const hasColumns = useIsWideLayout() && Boolean(figure);
  const columnClass = hasColumns ? 'flex-1' : '';
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const resultRef = useRef<View>(null);
  const [storedResultKey, setStoredResultKey] = useState<string | undefined>(resultKey);
  if (storedResultKey !== undefined && storedResultKey !== resultKey) setStoredResultKey(undefined);

  function revealResult(): void {
    if (storedResultKey !== undefined || !contentRef.current) return;
    // A result with a live figure can be taller than the screen, so its top is what must show.
    resultRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - RESULT_MARGIN_PX }),
    );
  }

  return (
    <Screen>
      <StepHeader {...navigation} />
      <OverflowScrollView ref={scrollViewRef} className="flex-1">
        <FadeIn>
          <View
            ref={contentRef}
            collapsable={false}
            className={`w-full self-center px-5 ${hasColumns ? 'max-w-[1040px] flex-row items-start gap-8 py-8' : 'max-w-[720px] gap-3.5 py-4'}`}
          >
            <View className={`gap-3.5 ${columnClass}`}>
              <Card className="gap-1.5 rounded-panel bg-inset/50">
                <Text variant="overline" role="heading" aria-level={2} className="text-accent-ink">
                  {t(inlineExplanation ? 'quiz.correct' : `quiz.kinds.${kind}`)}
                </Text>
                <View className="flex-row">
                  <View
                    aria-hidden={Boolean(inlineExplanation)}
                    className={`w-full ${inlineExplanation ? 'opacity-0' : 'opacity-100'}`}
                  >
                    <Markdown source={step.body} textClassName="font-bold text-lg leading-[26px]" />
                  </View>
                  {inlineExplanation !== undefined && (
                    <View role="alert" className="ml-[-100%] w-full">
                      <Markdown source={inlineExplanation} textClassName="text-sm leading-5" />
                    </View>
                  )}
                </View>
              </Card>
              {figure}
            </View>
            <View className={`gap-3.5 ${columnClass}`}>
              {children}
              {result && (
                <View key={resultKey} ref={resultRef} className="gap-3.5" onLayout={revealResult}>
                  {result}
                </View>
              )}
            </View>
          </View>
        </FadeIn>
      </OverflowScrollView>
      <StepFooter {...navigation} action={action} />
    </Screen>
  );
}
