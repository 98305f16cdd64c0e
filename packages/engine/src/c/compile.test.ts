import { expect, it } from 'vitest';
import { compileProgram, compileProgramInSteps, HOSTED_LIBRARIES } from '.';

const OPTIONS = { profile: 'hosted', libraries: HOSTED_LIBRARIES } as const;

it.each([
  ['return f() + g();', []],
  ['return h();', ['compiler:undeclaredName']],
])('yields for each function, and allows another compilation in between: %s', (body, expectedKeys) => {
  const source = `int f(void) { return 1; } int g(void) { return 2; } int main(void) { ${body} }`;
  const task = compileProgramInSteps(source, OPTIONS);
  let stepCount = 0;
  let step = task.next();
  for (; !step.done; step = task.next(), stepCount++) compileProgram('int h, f; int main(void) {}', OPTIONS);
  expect(stepCount).toBeGreaterThanOrEqual(5);
  expect(step.value.diagnostics.map(({ messageKey }) => messageKey)).toEqual(expectedKeys);
});
