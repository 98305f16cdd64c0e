import { describe, expect, it } from 'vitest';
import { listMutationTasks } from '../content-loader';
import { checkMutants } from './mutation-check';

const findTask = (path, stepIndex) =>
  listMutationTasks(['content'], [path]).find(({ location }) => location.endsWith(`steps[${stepIndex}]`));

describe('a goal', () => {
  const task = findTask('01-traffic-light', 3);
  const oneRoundTask = { ...task, tests: task.tests.map((test) => ({ ...test, roundMs: undefined })) };

  it('lets a mistake of the second round survive until it watches that round', async () => {
    const { counts, problems } = await checkMutants([oneRoundTask, task]);
    expect(counts).toMatchObject({ acceptedMutantCount: 0, survivingMutantCount: 3 });
    expect(problems).toHaveLength(1);
    expect(problems[0]).toMatch(/\[delete digitalWrite \(6\)\] passes\. Test \{ of: led\.red.* gives 0 at 700\d ms/);
  });

  it('counts an accepted mutant, and rejects an acceptance that nothing needs', async () => {
    const accept = { 'A reason': ['wait 3000 to 6000 (2)', 'delete wait'] };
    const { counts, problems } = await checkMutants([{ ...oneRoundTask, accept }]);
    expect(counts).toMatchObject({ acceptedMutantCount: 1, survivingMutantCount: 2 });
    expect(problems[0]).toContain('[delete wait] is in accept, but fails');
  });

  it('misses a threshold between the values that it tests', async () => {
    const sensorTask = findTask('08-measure-distance', 4);
    const { problems } = await checkMutants([{ ...sensorTask, tests: sensorTask.tests.slice(0, 1) }]);
    expect(problems[0]).toContain('[if 30 to 60] passes');
  });
});

it.each([
  ['04-arithmetic', 1, '[literal output] passes. Add to moreCases a case with other values'],
  ['07-if-and-else', 1, '[if 180 to 90] passes. Add to moreCases { input: "179", expectedOutput: "179" }'],
  ['15-pointers', 5, '[bypass swap] passes. Add to moreCases a case whose main calls swap'],
])('reports which case the exercise of %s needs', async (path, stepIndex, expectedProblem) => {
  const task = findTask(path, stepIndex);
  const exercise = { ...task.exercise, moreCases: task.exercise.moreCases.slice(0, -1) };
  expect((await checkMutants([{ ...task, exercise }])).problems[0]).toContain(expectedProblem);
});

it('rejects a path filter that selects nothing', () => {
  expect(() => listMutationTasks(['content'], ['no-such-lesson'])).toThrow('No content path contains this text');
});
