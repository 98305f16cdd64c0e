import { getFigureListing, type Figure, type QuizOrdering, type QuizStep } from '@blinkbench/contracts/content';
import { isErrorDiagnostic } from '@blinkbench/engine/diagnostics';
import {
  gradeExercise,
  gradeGoal,
  listMovableLines,
  reorderProgram,
  reorderSource,
  runSource,
  type ExerciseResult,
  type GoalResult,
  type Task,
} from '@blinkbench/engine/grading';
import { OutputBoxes } from '@blinkbench/mobile/components/features/c-exercise';
import { GoalChecklist } from '@blinkbench/mobile/components/features/goals';
import { Card, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { ProgramFigure } from '../figures/ProgramFigure';
import type { StepViewProps } from '../steps/step-props';
import type { StepAction } from '../steps/StepBars';
import { FigureRun } from './FigureRun';
import { Explanation, QuizFrame } from './QuizFrame';

type OrderedFigure = Extract<Figure, { kind: 'circuit' | 'code' }>;
type OrderResult = GoalResult | ExerciseResult;

function reorderFigure(figure: OrderedFigure, order: number[]): OrderedFigure {
  if (figure.kind === 'code') return { ...figure, source: reorderSource(figure.source, order) };
  return { ...figure, circuit: { ...figure.circuit, program: reorderProgram(figure.circuit.program, order) } };
}

/** Runs the statements in `order`, so that every order that works passes. */
function* gradeOrder(figure: OrderedFigure, { goal = [] }: QuizOrdering, order: number[]): Task<OrderResult> {
  if (figure.kind === 'circuit') {
    return yield* gradeGoal(goal, { ...figure.circuit, program: reorderProgram(figure.circuit.program, order) });
  }
  const { source, input } = figure;
  return yield* gradeExercise({ input, expectedOutput: yield* runSource(source, input) }, reorderSource(source, order));
}

function CodeFailure({ result: { caseResults, compileDiagnostics } }: { result: ExerciseResult }): ReactElement {
  const { t } = useTranslation('cExercise');
  const { formatMessage } = useFormatters();
  const caseResult = caseResults.at(0);
  const diagnostic = caseResult ? caseResult.diagnostic : compileDiagnostics.find(isErrorDiagnostic);
  if (diagnostic) {
    return (
      <>
        {diagnostic.line !== undefined && <Text variant="label">{t('result.line', { line: diagnostic.line })}</Text>}
        <Text className="text-muted">{formatMessage(diagnostic)}</Text>
      </>
    );
  }
  return (
    <OutputBoxes input={caseResult?.input} expected={caseResult?.expectedOutput} actual={caseResult?.actualOutput} />
  );
}

interface OrderingQuizProps extends StepViewProps<QuizStep> {
  ordering: QuizOrdering;
  figure: OrderedFigure;
}

/** A shuffled program. Two taps swap two of its statements. */
export function OrderingQuiz({
  step,
  ordering,
  figure,
  work,
  updateWork,
  navigation,
}: OrderingQuizProps): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const [selectedLine, setSelectedLine] = useState<number>();
  const [isFixedLineTapped, setIsFixedLineTapped] = useState(false);
  const [attempt, setAttempt] = useState<{ order: number[] }>();
  const [result, setResult] = useState<OrderResult>();
  const order = work.order?.length === ordering.start.length ? work.order : ordering.start;
  const orderedFigure = reorderFigure(figure, order);
  const listing = getFigureListing(orderedFigure);
  const swapPhase = selectedLine ? 'second' : 'first';
  const isSolved = work.isPassed && order === work.order;

  const storeResult = useEffectEvent((orderResult: OrderResult) => {
    setResult(orderResult);
    updateWork({ isPassed: orderResult.isPassed });
  });
  useEffect(
    () => attempt && scheduleTask(gradeOrder(figure, ordering, attempt.order), (value) => storeResult(value)),
    [attempt, figure, ordering],
  );

  function clearAttempt(): void {
    setAttempt(undefined);
    setResult(undefined);
  }

  function selectLine(line: number): void {
    const lines = listMovableLines(listing);
    setIsFixedLineTapped(!lines.includes(line));
    if (!lines.includes(line)) return;
    setSelectedLine(selectedLine ? undefined : line);
    if (!selectedLine || selectedLine === line) return;
    const [first, second] = [lines.indexOf(selectedLine), lines.indexOf(line)];
    const swappedOrder = [...order];
    swappedOrder[first] = order[second];
    swappedOrder[second] = order[first];
    clearAttempt();
    updateWork({ order: swappedOrder, isPassed: false });
  }

  function runProgram(): void {
    setSelectedLine(undefined);
    setResult(undefined);
    setAttempt({ order });
  }

  function getAction(): StepAction | undefined {
    if (isSolved) return undefined;
    return result?.isPassed === false ? { kind: 'retry', onPress: clearAttempt } : { kind: 'run', onPress: runProgram };
  }

  function renderResult(): ReactElement | undefined {
    if (isSolved) {
      return (
        <>
          <Explanation isCorrect explanation={ordering.explanation} />
          <FigureRun figure={orderedFigure} />
        </>
      );
    }
    if (!result || result.isPassed) return undefined;
    const canRun =
      'testResults' in result &&
      !result.testResults.some(({ diagnostic }) => diagnostic && isErrorDiagnostic(diagnostic));
    return (
      <>
        <Card role="alert" className="gap-2 rounded-panel p-3">
          <Text variant="subheading" className="text-warning-ink">
            {t('quiz.wrong')}
          </Text>
          {'testResults' in result ? (
            <GoalChecklist
              hasExplanation
              titles={ordering.goal?.map(({ title }) => title) ?? []}
              testResults={result.testResults}
            />
          ) : (
            <CodeFailure result={result} />
          )}
        </Card>
        {canRun && <FigureRun figure={orderedFigure} />}
      </>
    );
  }

  return (
    <QuizFrame
      kind="ordering"
      step={step}
      navigation={navigation}
      result={renderResult()}
      resultKey={String(result?.isPassed)}
      action={getAction()}
    >
      <Text variant="caption" aria-live="polite" className="text-center">
        {t(`quiz.swap.${typeof listing === 'string' ? 'line' : 'block'}.${isFixedLineTapped ? 'fixed' : swapPhase}`)}
      </Text>
      <ProgramFigure listing={listing} selection={{ line: selectedLine, onSelect: selectLine }} />
    </QuizFrame>
  );
}
