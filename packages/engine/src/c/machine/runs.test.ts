import { describe, expect, it } from 'vitest';
import { startSketch } from '../testing/test-sketch';

type Sketch = ReturnType<typeof startSketch>;

function readState({ machine, getValues }: Sketch) {
  const { timeUs, stepCount, address, error } = machine;
  return { timeUs, stepCount, address, error, values: getValues(), variables: machine.listVariables() };
}

/** The debugger charges one instruction at a time. */
function stepUntil({ machine }: Sketch, timeUs: number) {
  while (machine.timeUs < timeUs && machine.step(timeUs) !== 'failed');
}

describe.each([
  ['straight-line statements', 'int a, b;', 'a += 3;\nb = a * 7;\na ^= b;\nif (a & 4) b--;\nwriteOutput(b);'],
  ['many statements', 'int a;', 'a += 3;\n'.repeat(40)],
  ['direct calls', 'int a; int f(int n) {\na++;\nreturn n + a; }', 'a += f(1);\na = f(a) - f(2);'],
  ['a recursion', 'int f(int n) { return n < 2 ? n : f(n - 1) + f(n - 2); }', 'writeOutput(f(6));'],
  ['calls through a pointer', 'int a; void f() { a++; } void g() { a += 3; }', '(a & 2 ? f : g)();'],
  ['a loop with no decision', 'int a, b;', 'again: a++;\nb += a;\ngoto again;'],
  ['counted loops', 'int a, n = 300;', 'for (int i = 0; i < 3; i++)\na += i;\nfor (char i = 0; i < n; i++)\na--;'],
  ['large objects', 'struct S { char c[600]; } a, b; void f() { S s;\ns.c[0] = 1; }', 'a.c[0]++;\nb = a;\nf();'],
])('%s', (_, globals, loop) => {
  it.each([1, 7, 23, 200])('stops where stepping does, in slices of %i cycles', (sliceCycles) => {
    const [fast, stepped] = [startSketch(globals, '', loop), startSketch(globals, '', loop)];
    for (let cycle = sliceCycles; cycle <= 1000; cycle += sliceCycles) {
      fast.machine.run(cycle / 16);
      stepUntil(stepped, cycle / 16);
      expect([readState(fast), fast.machine.stepLine]).toEqual([readState(stepped), stepped.machine.stepLine]);
    }
  });

  it('stops at a breakpoint each time that stepping reaches its line', () => {
    for (const line of startSketch(globals, '', loop).program.stepLines) {
      const [fastStops, steppedStops] = (['run', 'step'] as const).map((method) => {
        const { machine } = startSketch(globals, '', loop);
        const stops = [];
        machine.setBreakpoints([line]);
        while (machine[method](30) !== 'running' && machine.timeUs < 30) {
          if (machine.line === line) stops.push([machine.timeUs, machine.stepCount]);
        }
        return stops;
      });
      expect(fastStops).toEqual(steppedStops);
    }
  });
});

it.each([
  ['divisionByZero', 'int a, b;', 'a++;\na /= b;\nb++;\na *= b;'],
  ['indexOutOfBounds', 'int a[2], i;', 'i += 2;\na[i] = 1;\ni++;'],
  ['stackOverflow', 'int a; void f() {\na++;\nf();\na--; }', 'f();'],
])('charges nothing for what follows %s', (messageName, globals, setup) => {
  const [fast, stepped] = [startSketch(globals, setup), startSketch(globals, setup)];
  fast.machine.run(1e6);
  stepUntil(stepped, 1e6);
  expect(fast.machine.error?.messageKey).toBe(`runtime:${messageName}`);
  expect(readState(fast)).toEqual(readState(stepped));
});

it('restores a snapshot that was taken deep in a recursion', () => {
  const { machine, getValues } = startSketch('int f(int n) { return n ? n + f(n - 1) : 0; }', 'writeOutput(f(100));');
  machine.run(40);
  const snapshot = machine.takeSnapshot();
  expect(snapshot.savedValues.length).toBeGreaterThan(20);
  machine.run(1000);
  machine.restoreSnapshot(snapshot);
  machine.run(1000);
  expect(getValues()).toEqual([5050, 5050]);
});
