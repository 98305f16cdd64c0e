import type { QuizStep } from '@blinkbench/contracts/content';
import type { ReactElement } from 'react';

import type { StepViewProps } from '../steps/step-props';
import { ChoiceQuiz } from './ChoiceQuiz';
import { OrderingQuiz } from './OrderingQuiz';
import { TuningQuiz } from './TuningQuiz';

export function QuizStepView(props: StepViewProps<QuizStep>): ReactElement {
  const { ordering, tuning, figure, options = [] } = props.step;
  if (tuning && figure?.kind === 'circuit') return <TuningQuiz {...props} tuning={tuning} circuit={figure.circuit} />;
  if (ordering && (figure?.kind === 'circuit' || figure?.kind === 'code')) {
    return <OrderingQuiz {...props} ordering={ordering} figure={figure} />;
  }
  return <ChoiceQuiz {...props} options={options} />;
}
