import {
  behaviorTestSchema,
  getFigureListing,
  quizOptionSchema,
  quizOrderingSchema,
  quizShape,
  quizTuningSchema,
  type Figure,
  type QuizOption,
  type QuizOrdering,
  type QuizStep,
} from '@blinkbench/contracts/content';
import { formatBlockNotation } from '@blinkbench/engine/blocks';
import {
  findComponent,
  getComponentBounds,
  getComponentDefinition,
  getPinPosition,
  type Point,
} from '@blinkbench/engine/circuit';
import { listMovableLines } from '@blinkbench/engine/grading';
import { getRectCenter } from '@blinkbench/engine/layout';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { parseField, type FieldLocation } from './content-error';
import {
  listOptionProblems,
  listOrderingProblems,
  listPredictionProblems,
  listTuningProblems,
} from './quiz-verification';

/** A line number, or a text that only that line contains. */
const lineSourceSchema = z.union([z.int().min(1), z.string()]);

const optionSourceSchema = z.strictObject({
  ...quizOptionSchema.shape,
  /** A pin, a hole or a part of a circuit figure. */
  at: z.string().optional(),
  line: lineSourceSchema.optional(),
  /** What a prediction claims of a circuit figure, or of a code figure. */
  expect: behaviorTestSchema.shape.expect.optional(),
  output: z.string().optional(),
});
type OptionSource = z.infer<typeof optionSourceSchema>;

export const quizSourceSchema = z.object({
  ...quizShape,
  options: z.array(optionSourceSchema).optional(),
  inputs: behaviorTestSchema.shape.inputs,
  ordering: z.strictObject(quizOrderingSchema.partial({ start: true }).shape).optional(),
  tuning: z
    .strictObject({
      ...quizTuningSchema.shape,
      line: lineSourceSchema,
      right: z.array(z.int()).min(1),
      wrong: z.array(z.int()).min(1),
    })
    .optional(),
});
export type QuizSource = z.infer<typeof quizSourceSchema>;

function findPoint(at: string, figure: Figure | undefined): Point | undefined {
  const [componentId, pinName] = at.split(':');
  const component = figure?.kind === 'circuit' ? findComponent(figure.circuit, componentId) : undefined;
  if (!component) return undefined;
  if (!pinName) return getRectCenter(getComponentBounds(component));
  return Object.hasOwn(getComponentDefinition(component).pins, pinName)
    ? getPinPosition(component, pinName)
    : undefined;
}

function resolveLine(line: number | string, figure: Figure | undefined, location: FieldLocation): number {
  const listing = getFigureListing(figure);
  const text = typeof listing === 'string' ? listing : formatBlockNotation(listing).replace(/^(variables .*)?\n/gm, '');
  const lines = text.split('\n').flatMap((lineText, index) => {
    const isMatch = typeof line === 'number' ? index + 1 === line : lineText.includes(line);
    return isMatch && /\w/.test(lineText) ? index + 1 : [];
  });
  if (lines.length !== 1) throw location.createError(`Expected one line of the figure, but ${lines.length} match`);
  return lines[0];
}

function buildOption(source: OptionSource, figure: Figure | undefined, location: FieldLocation): QuizOption {
  const { text, explanation, isCorrect, at } = source;
  const point = at === undefined ? undefined : findPoint(at, figure);
  if (at !== undefined && !point) throw location.getChild('at').createError(`The figure has no part or pin "${at}"`);
  const line = source.line === undefined ? undefined : resolveLine(source.line, figure, location.getChild('line'));
  return { text, explanation, isCorrect, line, point: point ? [point.x, point.y] : source.point };
}

function buildOrdering(source: NonNullable<QuizSource['ordering']>, figure: Figure | undefined): QuizOrdering {
  const reversedOrder = listMovableLines(getFigureListing(figure)).map((_line, index, { length }) => length - index);
  return { ...source, start: source.start ?? reversedOrder };
}

export function buildQuiz(
  source: Omit<QuizStep, keyof QuizSource> & QuizSource,
  location: FieldLocation,
  context: BuildContext,
): QuizStep {
  const { inputs: _inputs, options: _options, ordering: _ordering, tuning: _tuning, ...step } = source;
  const { figure } = step;
  if ([source.options, source.ordering, source.tuning].filter(Boolean).length !== 1) {
    throw location.createError('Expected one of options, ordering and tuning');
  }
  if (source.tuning) {
    const { right, wrong, ...fields } = source.tuning;
    const tuning = { ...fields, line: resolveLine(fields.line, figure, location.getChild('tuning', 'line')) };
    context.addVerification(source, () =>
      listTuningProblems(tuning, { right, wrong }, figure).map((message) => location.formatProblem(message)),
    );
    return { ...step, tuning };
  }
  const builtOptions = source.options?.map((option, index) =>
    buildOption(option, figure, location.getChild('options', index)),
  );
  const options = parseField(quizShape.options, builtOptions, location.getChild('options'));
  const ordering = source.ordering && buildOrdering(source.ordering, figure);
  context.addVerification(source, () =>
    [
      ...(options ? listOptionProblems(options, figure) : []),
      ...(source.isPrediction ? listPredictionProblems(source, figure) : []),
      ...(ordering ? listOrderingProblems(ordering, figure) : []),
    ].map((message) => location.formatProblem(message)),
  );
  return { ...step, options, ordering };
}
