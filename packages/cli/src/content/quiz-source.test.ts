import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { checkContent } from './content-loader';

const TEXT = { en: 'Text', es: 'Texto' };
const BREADBOARD = { circuit: { from: 'powered-breadboard' }, isLive: false };
const CODE = { code: 'int a = 2;\na = a * 3;\nprintf("%d", a);' };
const BLINK = {
  circuit: {
    from: 'led-on-pin-9',
    blocks: 'loop:\n  digitalWrite(9, HIGH)\n  wait(200)\n  digitalWrite(9, LOW)\n  wait(300)',
  },
};
const BLINKS = [{ of: 'led', blinksEveryMs: 500, toMs: 2000 }];
const BLINK_GOAL = [{ type: 'behavior', title: TEXT, expect: BLINKS }];

/** The first option is the correct one. */
const createOptions = (...fields) =>
  fields.map((field, index) => ({ text: TEXT, explanation: TEXT, isCorrect: index === 0, ...field }));

function checkSteps(...stepFields) {
  const directory = mkdtempSync(join(tmpdir(), 'blinkbench-quiz-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync('content/circuits', join(directory, 'circuits'), { recursive: true });
  mkdirSync(join(directory, 'projects'));
  const steps = stepFields.map((fields, index) => ({
    id: `s${index}`,
    type: 'quiz',
    title: TEXT,
    body: TEXT,
    ...fields,
  }));
  const ids = { id: crypto.randomUUID(), lessonId: crypto.randomUUID() };
  const project = { ...ids, title: TEXT, summary: TEXT, outcome: TEXT, level: 1, steps };
  writeFileSync(join(directory, 'projects/01-quiz.yaml'), JSON.stringify(project));
  return checkContent([directory]).en.lessons[0].steps;
}

it('resolves holes to points, and texts to line numbers', () => {
  const [holes, lines] = checkSteps(
    { figure: BREADBOARD, options: createOptions({ at: 'board:a3' }, { at: 'board:c4' }) },
    { figure: BLINK, options: createOptions({ line: 'LOW' }, { line: 2 }, {}) },
  );
  const [[x, y], secondPoint] = holes.options.map(({ point }) => point);
  expect(secondPoint).toEqual([x + 10, y + 20]);
  expect(lines.options.map(({ line }) => line)).toEqual([4, 2, undefined]);
});

it.each([
  ['no part or pin "board:z9"', BREADBOARD, [{ at: 'board:z9' }, { at: 'board:a1' }]],
  ['10 units apart', BREADBOARD, [{ at: 'board:a1' }, { at: 'board:a2' }, { at: 'board:a20' }]],
  ['but 2 match', BLINK, [{ line: 'wait' }, {}]],
  ['one wrong option with no line', BLINK, [{ line: 2 }, { line: 3 }]],
])('rejects options with "%s"', (expectedProblem, figure, fields) => {
  expect(() => checkSteps({ figure, options: createOptions(...fields) })).toThrow(expectedProblem);
});

it.each([
  ['The program prints "6"', CODE, [{ output: '5' }, {}]],
  ['needs "expect"', BLINK, [{}, {}]],
  ['options[1] comes true', BLINK, [{ expect: BLINKS }, { expect: BLINKS }]],
])('rejects a prediction with "%s"', (expectedProblem, figure, fields) => {
  expect(() => checkSteps({ figure, isPrediction: true, options: createOptions(...fields) })).toThrow(expectedProblem);
});

it.each([
  ['The order 4,3,2,1 passes', BLINK, { goal: BLINK_GOAL }],
  ['a permutation of 1,2,3', CODE, { start: [1, 1, 2] }],
  ['a circuit figure with a goal', BLINK, {}],
])('rejects an ordering with "%s"', (expectedProblem, figure, ordering) => {
  expect(() => checkSteps({ figure, ordering: { explanation: TEXT, ...ordering } })).toThrow(expectedProblem);
});

it('rejects a tuning whose opening value passes, or whose right value fails', () => {
  const range = { min: 0, max: 900, step: 100, wrong: [0] };
  const tuning = { ...range, line: '300', label: TEXT, explanation: TEXT, goal: BLINK_GOAL, start: 300, right: [900] };
  expect(() => checkSteps({ figure: BLINK, tuning })).toThrow(/900 must pass[^]*300 passes, but must fail/);
});

it('rejects two reading steps in a row', () => {
  const [info, listQuiz] = [{ type: 'info' }, { options: createOptions({}, {}) }];
  expect(() => checkSteps(info, listQuiz)).toThrow('steps[1]: Two reading steps follow each other');
  expect(checkSteps(info, { figure: CODE, ordering: { explanation: TEXT } }, listQuiz)).toHaveLength(3);
});
