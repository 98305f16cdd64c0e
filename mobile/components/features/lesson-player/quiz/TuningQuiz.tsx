import type { QuizStep, QuizTuning } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { listLineBlocks, setLineValue } from '@blinkbench/engine/grading';
import { BlockPreview } from '@blinkbench/mobile/components/features/block-editor';
import { GoalMark, useGoalResult } from '@blinkbench/mobile/components/features/goals';
import { Slider, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LiveCircuitFigure } from '../figures/CircuitFigures';
import { ProgramFigure } from '../figures/ProgramFigure';
import type { StepViewProps } from '../steps/step-props';
import { Explanation, QuizFrame } from './QuizFrame';

/** In a lower window, a card and the program under the figure would be out of view. */
const MIN_HEIGHT_FOR_CARD_PX = 800;
/** The step's bars, a question of three lines, the figure's controls and the tuned block. */
const RESERVED_HEIGHT_PX = 440;

interface TuningQuizProps extends StepViewProps<QuizStep> {
  tuning: QuizTuning;
  circuit: CircuitContent;
}

function TunedCircuit({ step, tuning, circuit, work, updateWork, navigation }: TuningQuizProps): ReactElement {
  const value = work.value ?? tuning.start;
  const { height } = useWindowDimensions();
  const canFitCard = useIsWideLayout() || height >= MIN_HEIGHT_FOR_CARD_PX;
  useGoalResult(tuning.goal, circuit, ({ isPassed }) => {
    if (isPassed !== work.isPassed) updateWork({ isPassed });
  });
  const { blocks } = circuit.program;
  const figure = (
    <LiveCircuitFigure circuit={circuit} reservedHeight={canFitCard ? 0 : RESERVED_HEIGHT_PX}>
      <View className="flex-row items-center gap-3 px-1 pb-1">
        <Text variant="label">{tuning.label}</Text>
        <Slider
          label={tuning.label}
          min={tuning.min / tuning.step}
          max={tuning.max / tuning.step}
          value={Math.round(value / tuning.step)}
          valueText={String(value)}
          onChange={(stepCount) => updateWork({ value: stepCount * tuning.step })}
        />
        <Text variant="mono" className="min-w-10 text-right font-mono-bold">
          {value}
        </Text>
        <GoalMark isMet={work.isPassed} />
      </View>
      {!canFitCard && blocks && (
        <View aria-hidden className="max-w-full self-start mb-1">
          <BlockPreview block={listLineBlocks(blocks)[tuning.line - 1]} size="compact" background="card" />
        </View>
      )}
    </LiveCircuitFigure>
  );
  // The explanation is not a `result`, whose scrolling would move the slider from under the finger.
  return (
    <QuizFrame
      kind="tuning"
      step={step}
      navigation={navigation}
      figure={figure}
      inlineExplanation={work.isPassed && !canFitCard ? tuning.explanation : undefined}
    >
      {work.isPassed && canFitCard && <Explanation isCorrect explanation={tuning.explanation} />}
      <ProgramFigure listing={blocks ?? ''} />
    </QuizFrame>
  );
}

/** A running circuit, with a slider for one number of its program. */
export function TuningQuiz({ circuit, ...props }: TuningQuizProps): ReactElement {
  const { line, start } = props.tuning;
  const value = useDeferredValue(props.work.value ?? start);
  return <TunedCircuit {...props} circuit={{ ...circuit, program: setLineValue(circuit.program, line, value) }} />;
}
