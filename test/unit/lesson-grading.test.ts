import { loadContent } from '@blinkbench/cli/content';
import { translateMessage } from '@blinkbench/cli/messages';
import { formatBlockNotation, parseBlockNotation } from '@blinkbench/engine/blocks';
import { describeCheck, gradeExercise, gradeGoal, runTask } from '@blinkbench/engine/grading';
import { createProgram } from '@blinkbench/engine/simulation';
import { describe, expect, it } from 'vitest';

const content = loadContent(['content']);

function findStep(stepId, locale = 'en') {
  const steps = content[locale].lessons
    .flatMap((lesson) => lesson.steps)
    .filter((step) => step.id === stepId && step.solution);
  expect(steps).toHaveLength(1);
  return steps[0];
}

function replaceText(text, original, replacement) {
  expect(text).toMatch(original);
  return text.replace(original, replacement);
}

function editSolution({ solution }, original, replacement) {
  const notation = replaceText(formatBlockNotation(solution.program.blocks), original, replacement);
  return { ...solution, program: createProgram(parseBlockNotation(notation)) };
}

function explainFailure(step, circuit = step.starter) {
  const result = runTask(gradeGoal(step.goal, circuit)).testResults.find(({ isPassed }) => !isPassed);
  const check = result?.checks.find(({ isPassed }) => !isPassed);
  return check && { ...check, text: describeCheck(check, translateMessage).failure, diagnostic: result?.diagnostic };
}

describe('wrong work fails', () => {
  it.each([
    ['yellow-phase', /\n.*13, LOW\)$/, '', 'The red LED should stay off from 7.2 s to 9.8 s into the run'],
    ['flashing-yellow', /(\n.*5, LOW\))([^]*)(\n.*13, HIGH)/, '$2$1$3', 'The green LED should be off within 3.2 s'],
    ['no-cheating', /(\n.*random.*)(\n.*)/, '$2$1', 'should print nothing for 6.9 s'],
    ['surprise', '5000', '2000', 'every wait lasted 2 s'],
    [
      'only-when-asked',
      'random(0, 2)',
      'random(0, 0)',
      'be at 90° at some time between 0.05 s and 60 s, but it never was',
    ],
    ['count-the-blinks', /(\n.*change.*)(\n.*)/, '$2$1', 'but it printed “0 / 1 / 2'],
    ['send-sos', '\n  wait(20)', '', 'a problem stopped it'],
  ])('%s with %s changed', (stepId, original, replacement, expectedReason) => {
    const step = findStep(stepId);
    expect(explainFailure(step, editSolution(step, original, replacement))?.text).toContain(expectedReason);
  });

  it('does not grade an LED behind 10 kΩ as bright', () => {
    const step = findStep('add-a-resistor');
    const components = step.solution.components.map((part) =>
      part.type === 'resistor' ? { ...part, props: { resistanceOhms: 10_000 } } : part,
    );
    expect(explainFailure(step, { ...step.solution, components })?.text).toBe(
      'The LED should stay at 5 to 20 mA, but it stayed at 0.3 mA.',
    );
  });

  it.each([
    ['milliseconds', 'seconds * 1000', '7000', { values: { seconds: 12 }, actualOutput: '7000 ms' }],
    ['print-variable', '"%d V", volts', '"5 V"', { values: { volts: 9 } }],
    ['speed-limit', 'angle > 180', 'angle > 90', { input: '179' }],
    ['swap', /int saved[^}]*([^]*)x, y\);/, '$1y, x);', { expectedOutput: '9 7', actualOutput: '7 9' }],
    ['total', 'total = 0', 'total', { diagnostic: { code: 'uninitialized-variable' } }],
  ])('the exercise %s with %s changed', (stepId, original, replacement, expectedCase) => {
    const step = findStep(stepId);
    const { caseResults } = runTask(gradeExercise(step, replaceText(step.solution, original, replacement)));
    expect(caseResults.find(({ isPassed }) => !isPassed)).toMatchObject(expectedCase);
  });

  it('asks for the variable that a printed answer leaves out', () => {
    const source = '#include <stdio.h>\n// seconds = 7\nint main(void) { printf("7000 ms"); }';
    const { isPassed, codeChecks } = runTask(gradeExercise(findStep('milliseconds'), source));
    expect(isPassed).toBe(false);
    expect(describeCheck(codeChecks[0], translateMessage).failure).toContain('a variable named “seconds”');
  });
});

describe('the reason for an untouched step', () => {
  it.each([
    ['type-the-setup', [{ code: 'pin-not-output' }, { code: 'serial-not-started' }]],
    ['share-the-power', [{ componentIds: ['sensor'] }, undefined]],
  ])('gives each goal of %s its own cause', (stepId, expectedDiagnostics) => {
    const { goal, starter } = findStep(stepId);
    const { testResults } = runTask(gradeGoal(goal, starter));
    expect(testResults.map(({ diagnostic }) => diagnostic)).toMatchObject(expectedDiagnostics);
  });

  it('reports the length of a correct note that never ends, and not its pitch', () => {
    const { steps } = content.en.lessons.find(({ title }) => title === 'Make some noise');
    expect(explainFailure(steps.find(({ id }) => id === 'victory-tune')).text).toMatch(
      /262 Hz for 0.3 s.*, but that went on until the check ended/,
    );
  });

  it('quotes the allowed times, and draws the pattern beside what happened', () => {
    const { text, pattern } = explainFailure(findStep('flash-and-rest'));
    expect(text).toBe('The LED should be off for 2 to 2.5 s, starting 1 s into the run, but that lasted 0.2 s.');
    expect(pattern.mismatchIndex).toBe(5);
    expect(pattern.expected[5]).toMatchObject({ isOff: true, durationMs: 2000 });
    expect(pattern.observed[5].durationMs).toBeCloseTo(200, -1);
  });

  it('names the missing flash when nothing calls the function', () => {
    expect(explainFailure(findStep('call-it')).text).toBe('The LED should be on, but it stayed off.');
  });

  it('counts the time of a mismatch from the input that it names', () => {
    expect(explainFailure(findStep('emergency-stop')).text).toBe(
      'When the push button is pressed, the motor should stay still, but 0.05 s later it was in motion.',
    );
  });

  it('labels a right note with the pitch that the sketch asks for', () => {
    const { steps } = content.en.lessons.find(({ title }) => title === 'Tunes in arrays');
    const { pattern } = explainFailure(steps.find(({ id }) => id === 'victory-tune'));
    expect(pattern.observed.map(({ label }) => label)).toEqual([262, 330, 392, undefined]);
  });

  it('lists a bouncing tap as one input', () => {
    expect(explainFailure(findStep('debounce-it')).inputHistory).toMatchObject(
      [205, 455, 705].map((atMs) => ({ atMs, hasBounce: true, cause: { messageKey: 'grading:cause.tapped' } })),
    );
  });

  it('lists every input up to the failure', () => {
    const { text, inputHistory } = explainFailure(findStep('penalty'), findStep('secret-number').solution);
    expect(text).toMatch(/^The servo should stay at 0° from 0.3 s to 6.9 s into the run, but it was at 90° at 5/);
    expect(inputHistory.map(({ atMs, cause }) => `${atMs} ${translateMessage(cause)}`)).toEqual([
      '0 the potentiometer is turned to 30%',
      '1000 the push button is pressed and released',
      '2000 the potentiometer is turned to 83%',
      '5000 the push button is pressed',
    ]);
  });
});

describe('the reason for a beginner’s mistake', () => {
  it.each([
    ['clear-and-lock', '"A"', '"a"', 'When the 6 key is tapped, the servo should stay at 90°, but it stayed at 0°.'],
    [
      'show-the-humidity',
      /, 1\)/,
      ', 0)',
      'When the humidity is set to 65%, row 1 of the I2C LCD should be showing 65 within 3.3 s, but it ended up blank.',
    ],
    [
      'smoke-comes-first',
      'else if switchOn',
      'if switchOn',
      'When the gas sensor is set to 45%, the buzzer should stay on, but it stayed silent: each change was undone too soon to notice.',
    ],
    [
      'wire-the-car-radio',
      '"F"',
      '"f"',
      'When the controller sends “F”, the motor “Left” should stay at 3,600 rpm, but it stayed still.',
    ],
  ])('in %s with %s changed', (stepId, original, replacement, expectedReason) => {
    const step = findStep(stepId);
    expect(explainFailure(step, editSolution(step, original, replacement))?.text).toBe(expectedReason);
  });
});

it.each(['tick-tock', 'weather-report', 'your-own'])('keeps %s passed after a change of language', (stepId) => {
  const [english, spanish] = [findStep(stepId), findStep(stepId, 'es')];
  expect(explainFailure(spanish, english.solution)).toBeUndefined();
  expect(explainFailure(english, spanish.solution)).toBeUndefined();
});

it('reports a disabled shift register as the cause of the dark bar graph that it drives', () => {
  const step = findStep('outputs-off');
  const wires = [...step.starter.wires, { id: 'w99', fromPin: 'uno:5V', toPin: 'chip:outputEnable' }];
  expect(explainFailure(step)?.diagnostic?.messageKey).toMatch(/outputsDisabled$/);
  expect(explainFailure(step, { ...step.starter, wires })?.diagnostic?.code).toBe('part-disabled');
});

it('names the closed angle when the pet feeder stays open', () => {
  const step = findStep('pet-feeder');
  expect(explainFailure(step, editSolution(step, '-1024', '0'))?.text).toContain('should be at 0°');
});
