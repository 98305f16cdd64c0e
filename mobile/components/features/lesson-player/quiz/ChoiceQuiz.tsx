import { getFigureListing, type QuizOption, type QuizStep } from '@blinkbench/contracts/content';
import { useState, type ReactElement } from 'react';

import { FigureView } from '../figures/FigureView';
import { ProgramFigure } from '../figures/ProgramFigure';
import type { StepViewProps } from '../steps/step-props';
import type { StepAction } from '../steps/StepBars';
import { FigureRun } from './FigureRun';
import { OptionList } from './OptionList';
import { PointPicker } from './PointPicker';
import { Explanation, QuizFrame } from './QuizFrame';

interface ChoiceQuizProps extends StepViewProps<QuizStep> {
  options: QuizOption[];
}

/** A quiz with one correct option, which is a row of a list, a point of a picture or a line of a program. */
export function ChoiceQuiz({ step, options, work, updateWork, navigation }: ChoiceQuizProps): ReactElement {
  const { figure, isPrediction } = step;
  const [hasRun, setHasRun] = useState(work.isPassed);
  const [tappedLine, setTappedLine] = useState<number>();
  const isMarked = hasRun || !isPrediction;
  // The verdict takes precedence, since the options may have changed after the index was stored.
  const selectedOption = options.find(({ isCorrect }, index) =>
    work.isPassed ? isCorrect : index === work.optionIndex && !(isCorrect && isMarked),
  );

  function selectOption(optionIndex: number): void {
    updateWork({ optionIndex, isPassed: isMarked && options[optionIndex].isCorrect });
  }

  function selectLine(line: number): void {
    const lines = options.map((option) => option.line);
    setTappedLine(line);
    selectOption(lines.indexOf(lines.includes(line) ? line : undefined));
  }

  function runFigure(): void {
    setHasRun(true);
    updateWork({ isPassed: selectedOption?.isCorrect === true });
  }

  function getAction(): StepAction | undefined {
    if (!isPrediction || !selectedOption || work.isPassed) return undefined;
    if (!hasRun) return { kind: 'run', onPress: runFigure };
    // The run can scroll the options out of view. They return when it is removed.
    return { kind: 'retry', onPress: () => updateWork({ optionIndex: undefined }) };
  }

  const pickerProps = { label: step.title, options, selectedOption, onSelect: selectOption };
  const frameProps = {
    step,
    navigation,
    resultKey: [work.optionIndex, tappedLine, isMarked].join(),
    result: selectedOption && isMarked && (
      <>
        <Explanation {...selectedOption} />
        {isPrediction && figure && <FigureRun figure={figure} />}
      </>
    ),
  };

  if (options.some(({ line }) => line)) {
    return (
      <QuizFrame kind="line" {...frameProps}>
        <ProgramFigure
          listing={getFigureListing(figure)}
          selection={{ line: selectedOption?.line ?? tappedLine, onSelect: selectLine }}
        />
      </QuizFrame>
    );
  }
  if (options.some(({ point }) => point) && (figure?.kind === 'circuit' || figure?.kind === 'diagram')) {
    return (
      <QuizFrame kind="point" {...frameProps}>
        <PointPicker figure={figure} {...pickerProps} />
      </QuizFrame>
    );
  }
  return (
    <QuizFrame
      kind={isPrediction ? 'prediction' : 'choice'}
      figure={figure && <FigureView figure={figure} isBeforeRun={isPrediction} />}
      action={getAction()}
      {...frameProps}
    >
      <OptionList isMarked={isMarked} {...pickerProps} />
    </QuizFrame>
  );
}
