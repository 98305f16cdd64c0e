import type { QuizStep } from '@blinkbench/contracts/content';
import { BlockSchematicContext } from '@blinkbench/mobile/components/features/block-editor';
import type { ReactElement } from 'react';

import type { StepViewProps } from '../steps/step-props';
import { ChoiceQuiz } from './ChoiceQuiz';
import { OrderingQuiz } from './OrderingQuiz';
import { TuningQuiz } from './TuningQuiz';

function QuizContent(props: StepViewProps<QuizStep>): ReactElement {
  const { ordering, tuning, figure, options = [] } = props.step;
  if (tuning && figure?.kind === 'circuit') return <TuningQuiz {...props} tuning={tuning} circuit={figure.circuit} />;
  if (ordering && (figure?.kind === 'circuit' || figure?.kind === 'code')) {
    return <OrderingQuiz {...props} ordering={ordering} figure={figure} />;
  }
  return <ChoiceQuiz {...props} options={options} />;
}

export function QuizStepView(props: StepViewProps<QuizStep>): ReactElement {
  const { figure } = props.step;
  return (
    <BlockSchematicContext value={figure?.kind === 'circuit' ? figure.circuit : undefined}>
      <QuizContent {...props} />
    </BlockSchematicContext>
  );
}
