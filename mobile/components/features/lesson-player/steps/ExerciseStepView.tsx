import type { ExerciseStep } from '@blinkbench/contracts/content';
import { Exercise } from '@blinkbench/mobile/components/features/c-exercise';
import { CodeBlock } from '@blinkbench/mobile/components/features/markdown';
import { Screen } from '@blinkbench/mobile/components/layout';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { hideToast, showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, type ReactElement } from 'react';

import { FigureView } from '../figures/FigureView';
import type { StepViewProps } from './step-props';
import { StepFooter, StepHeader } from './StepBars';
import { StepHelp } from './StepHelp';

export function ExerciseStepView({ step, work, updateWork, navigation }: StepViewProps<ExerciseStep>): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const isWide = useIsWideLayout();
  const exercises = navigation.lesson.steps.filter(({ type }) => type === 'cExercise');

  function changeSource(source: string | undefined): void {
    // The Undo of a toast would now discard this change too.
    hideToast();
    updateWork({ source, isPassed: false });
  }

  function applySolution(): void {
    changeSource(step.solution);
    const action = { label: t('common:actions.undo'), onPress: () => changeSource(work.source) };
    showToast({ message: t('help.solutionUsed'), action });
  }

  useEffect(() => hideToast, []);

  return (
    <Screen>
      <StepHeader {...navigation} />
      <Exercise
        step={step}
        source={work.source ?? step.starter}
        positionText={t('exercisePosition', { number: exercises.indexOf(step) + 1, total: exercises.length })}
        figure={step.figure && <FigureView figure={step.figure} />}
        actions={
          <StepHelp
            isCompact={!isWide}
            hints={step.hints}
            solution={<CodeBlock source={step.solution} />}
            work={work}
            updateWork={updateWork}
            onUseSolution={applySolution}
            onReset={() => changeSource(undefined)}
          />
        }
        onChange={changeSource}
        onGraded={(isPassed) => updateWork({ isPassed, failureCount: work.failureCount + (isPassed ? 0 : 1) })}
      />
      <StepFooter {...navigation} />
    </Screen>
  );
}
