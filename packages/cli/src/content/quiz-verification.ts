import {
  getFigureListing,
  type Figure,
  type QuizOption,
  type QuizOrdering,
  type QuizTuning,
} from '@blinkbench/contracts/content';
import {
  gradeExercise,
  listMovableLines,
  reorderProgram,
  reorderSource,
  runSource,
  runTask,
  setLineValue,
} from '@blinkbench/engine/grading';
import { listFailures } from './circuit-verification';
import type { QuizSource } from './quiz-source';

/** On a 360 px screen, these keep tap targets 44 px apart: a circuit is zoomed to its points, and a diagram is not. */
const MAX_SPAN_IN_POINT_GAPS = 5;
const MIN_DIAGRAM_POINT_GAP = 48;
const STATEMENT_COUNT_RANGE = [3, 8] as const;

function listPointProblems(points: [number, number][], figure: Figure | undefined): string[] {
  const gaps = points.flatMap(([x, y], index) =>
    points.slice(0, index).map(([otherX, otherY]) => Math.max(Math.abs(x - otherX), Math.abs(y - otherY))),
  );
  if (figure?.kind !== 'circuit' && figure?.kind !== 'diagram') return ['A point needs a circuit or a diagram figure'];
  const minGap = figure.kind === 'diagram' ? MIN_DIAGRAM_POINT_GAP : Math.max(1, ...gaps) / MAX_SPAN_IN_POINT_GAPS;
  const gap = Math.min(...gaps);
  return gap < minGap ? [`Two options are ${gap} units apart, but a finger needs ${minGap} here`] : [];
}

export function listOptionProblems(options: QuizOption[], figure: Figure | undefined): string[] {
  const lines = options.flatMap(({ line }) => line ?? []);
  if (lines.length > 0) {
    const isComplete = new Set(lines).size === options.length - 1 && lines.length < options.length;
    const hasCorrectLine = options.some(({ line, isCorrect }) => line && isCorrect);
    return isComplete && hasCorrectLine
      ? []
      : ['Expected distinct lines, and one wrong option with no line for the rest'];
  }
  if (options.some(({ text }) => !text)) return ['Each option needs a text'];
  const points = options.flatMap(({ point }) => (point ? [point] : []));
  if (points.length === 0) return [];
  return points.length < options.length ? ['Each option needs "at" or "point"'] : listPointProblems(points, figure);
}

/** Proves that a run of the figure agrees with the correct option, and with no other that states its claim. */
export function listPredictionProblems({ options = [], inputs }: QuizSource, figure: Figure | undefined): string[] {
  const isRunnable = figure?.kind === 'code' || (figure?.kind === 'circuit' && figure.isLive);
  if (!isRunnable || options.some(({ at, line, point }) => at ?? line ?? point)) {
    return ['A prediction needs text options, and a live circuit or a code figure'];
  }
  return options.flatMap(({ expect, output, isCorrect }, index) => {
    let failures: string[] | undefined;
    if (figure.kind === 'circuit') {
      failures = expect && listFailures([{ type: 'behavior', inputs, expect }], figure.circuit);
    } else if (output !== undefined) {
      const actualOutput = runTask(runSource(figure.source, figure.input));
      failures = actualOutput === output.trimEnd() ? [] : [`The program prints ${JSON.stringify(actualOutput)}`];
    }
    if (!isCorrect) return failures?.length === 0 ? `options[${index}] comes true, but is not the correct option` : [];
    if (!failures) return `options[${index}] needs "${figure.kind === 'code' ? 'output' : 'expect'}" to prove it`;
    return failures.map((failure) => `options[${index}] does not come true. ${failure}`);
  });
}

/** Proves that the written order passes, and that the opening order fails. */
export function listOrderingProblems({ start, goal }: QuizOrdering, figure: Figure | undefined): string[] {
  const writtenOrder = listMovableLines(getFigureListing(figure)).map((_line, index) => index + 1);
  const [minCount, maxCount] = STATEMENT_COUNT_RANGE;
  if (writtenOrder.length < minCount || writtenOrder.length > maxCount) {
    return [`Expected ${minCount} to ${maxCount} movable statements, received ${writtenOrder.length}`];
  }
  if ([...start].sort().join() !== writtenOrder.join()) {
    return [`start must be a permutation of ${writtenOrder.join()}`];
  }

  let listOrderFailures: (order: number[]) => string[];
  if (figure?.kind === 'circuit' && goal) {
    const { circuit } = figure;
    listOrderFailures = (order) => listFailures(goal, { ...circuit, program: reorderProgram(circuit.program, order) });
  } else if (figure?.kind === 'code' && !goal) {
    const exercise = { input: figure.input, expectedOutput: runTask(runSource(figure.source, figure.input)) };
    listOrderFailures = (order) =>
      runTask(gradeExercise(exercise, reorderSource(figure.source, order))).isPassed ? [] : ['It has an error.'];
  } else return ['An ordering needs a circuit figure with a goal, or a code figure without one'];
  return [
    ...listOrderFailures(writtenOrder).map((failure) => `The written order must pass. ${failure}`),
    ...(listOrderFailures(start).length === 0 ? [`The order ${start.join()} passes, so give another start`] : []),
  ];
}

/** Proves that each `right` value passes, and that the opening value and each `wrong` one fail. */
export function listTuningProblems(
  { line, start, min, max, step, goal }: QuizTuning,
  { right, wrong }: Record<'right' | 'wrong', number[]>,
  figure: Figure | undefined,
): string[] {
  if (figure?.kind !== 'circuit' || !figure.circuit.program.blocks) {
    return ['A tuning needs a circuit figure with blocks'];
  }
  if ([start, min, max, ...right].some((value) => value % step !== 0 || value < min || value > max)) {
    return [`start, min, max and right must be multiples of ${step} from ${min} to ${max}`];
  }
  const { circuit } = figure;
  const listValueFailures = (value: number): string[] =>
    listFailures(goal, { ...circuit, program: setLineValue(circuit.program, line, value) });
  return [
    ...right.flatMap((value) => listValueFailures(value).map((failure) => `${value} must pass. ${failure}`)),
    ...[start, ...wrong].flatMap((value) =>
      listValueFailures(value).length > 0 ? [] : `${value} passes, but must fail`,
    ),
  ];
}
