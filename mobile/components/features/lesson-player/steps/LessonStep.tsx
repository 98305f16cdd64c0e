import type { ReactElement } from 'react';

import { QuizStepView } from '../quiz/QuizStepView';
import { useStepWork } from '../useStepWork';
import { CircuitStepView } from './CircuitStepView';
import { ExerciseStepView } from './ExerciseStepView';
import { InfoStepView } from './InfoStepView';
import type { StepNavigation } from './StepBars';

interface LessonStepProps extends Omit<StepNavigation, 'isPassed'> {
  /** The learner has already gone past this step, possibly on another device, so it does not block Next again. */
  wasPassed: boolean;
}

export function LessonStep({ wasPassed, ...navigation }: LessonStepProps): ReactElement {
  const step = navigation.lesson.steps[navigation.stepIndex];
  const workState = useStepWork(navigation.lesson.id, step.id);
  const isPassed = wasPassed || step.type === 'info' || workState.work.isPassed;
  const props = { ...workState, navigation: { ...navigation, isPassed } };

  switch (step.type) {
    case 'info':
      return <InfoStepView step={step} {...props} />;
    case 'quiz':
      return <QuizStepView step={step} {...props} />;
    case 'cExercise':
      return <ExerciseStepView step={step} {...props} />;
    case 'build':
    case 'blocks':
      return <CircuitStepView step={step} {...props} />;
  }
}
