import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startSketch } from '../testing/test-sketch';

const POLLING_LOOP = 'if (millis() - lastMs >= 7) { lastMs = millis(); writeOutput(lastMs); }';

function collectStepLines({ machine }: ReturnType<typeof startSketch>, stepCount: number) {
  return Array.from({ length: stepCount }, () => (machine.step(1e6) === 'step' ? machine.line : null));
}

describe('virtual time', () => {
  it('stops exactly at the limit inside a wait, and resumes it', () => {
    const { machine, host } = startSketch('', 'delay(10); writeOutput(1);');
    expect([machine.run(4000), machine.timeUs, host.output]).toEqual(['waiting', 4000, []]);
    expect([machine.run(20_000), machine.timeUs]).toEqual(['idle', 20_000]);
    expect(host.output[0][0]).toBeCloseTo(10_000, -1);
  });

  it.each([
    ['idle', 'for (;;) {}', ''],
    ['running', 'for (int i = 0; ; i++) {}', ''],
    ['running', 'again: goto again;', ''],
    ['running', '', 'int unused;'],
  ])('returns %s from an endless loop: %s %s', (expectedStatus, setup, loop) => {
    expect(startSketch('', setup, loop).machine.run(1000)).toBe(expectedStatus);
  });

  it.each([
    ['int', '+', 0.05, 0.3],
    ['float', '*', 7, 10],
    ['float', '/', 25, 31],
  ])('charges %s %s as an Uno does, or a little less', (typeName, operator, minUs, maxUs) => {
    const { machine, host } = startSketch(
      `${typeName} a = 3, b;`,
      `writeOutput(0); b = a ${operator} a; writeOutput(0);`,
    );
    machine.run(1000);
    expect(host.output[1][0] - host.output[0][0]).toSatisfy((costUs: number) => costUs >= minUs && costUs <= maxUs);
  });
});

describe('fast-forward', () => {
  it.each([
    ['unsigned long lastMs;', POLLING_LOOP],
    ['unsigned long lastMs; float lastReading = NAN;', POLLING_LOOP],
    [
      `struct Timer { unsigned long lastMs; int level; void poll() { level = readInput(); ${POLLING_LOOP} } } timer;`,
      'timer.poll();',
    ],
    ['', 'unsigned long startMs = millis(); while (millis() - startMs < 7) {} writeOutput(startMs);'],
  ])('skips polling iterations without changing any time: %s %s', (globals, loop) => {
    const fast = startSketch(globals, '', loop);
    const stepped = startSketch(globals, '', loop);
    fast.machine.run(100_000);
    while (stepped.machine.step(100_000) === 'step');
    expect(fast.host.output).toHaveLength(14);
    expect([fast.host.output, fast.machine.timeUs]).toEqual([stepped.host.output, stepped.machine.timeUs]);
    expect(fast.host.pollCount).toBeLessThan(stepped.host.pollCount / 20);
  });

  it.each(['long count[1];', 'long *count = new long();'])(
    'runs every iteration that changes memory: %s',
    (globals) => {
      const { machine, host, getValues } = startSketch(
        globals,
        'while (millis() < 5) count[0]++; writeOutput(*count);',
      );
      machine.run(10_000);
      expect(getValues()).toEqual([host.pollCount - 1]);
      expect(host.pollCount).toBeGreaterThan(1000);
    },
  );
});

describe('interrupts', () => {
  it('runs a handler inside a wait, once, at the time that was scheduled last', () => {
    const { machine, host } = startSketch(
      'void onEdge() { writeOutput(1); }',
      'setHandler(onEdge); delay(10); writeOutput(2);',
    );
    machine.run(1000);
    machine.scheduleInterrupt(0);
    machine.scheduleInterrupt(3000);
    machine.run(20_000);
    expect(host.output.map(([timeUs, value]) => [Math.round(timeUs / 1000), value])).toEqual([
      [3, 1],
      [10, 2],
    ]);
  });

  it('lets a handler call the function that it interrupts', () => {
    const { machine, getValues } = startSketch(
      'long sumTo(int n) { long sum = 0; while (n) sum += n--; return sum; } void onEdge() { writeOutput(sumTo(4)); }',
      'setHandler(onEdge); writeOutput(sumTo(1000));',
    );
    machine.run(100);
    machine.scheduleInterrupt(0);
    machine.run(1e6);
    expect(getValues()).toEqual([10, 500_500]);
  });
});

describe('debugging', () => {
  const LOOP_SETUP = 'int a = 1, b = 2;\nfor (int i = 0; i < 2; i++)\nf();\ndo a--;\nwhile (a);';

  it('steps through each statement, and into calls', () => {
    expect(collectStepLines(startSketch('void f() { delay(1); }', LOOP_SETUP), 11)).toEqual([
      2,
      3,
      4,
      1,
      3,
      4,
      1,
      3,
      5,
      6,
      null,
    ]);
  });

  it('steps only through the lines with a fixed cost, and charges that cost', () => {
    const sketch = startSketch('void f() { readInput(); }', LOOP_SETUP, '', { lines: new Set([3, 6]), costUs: 100 });
    expect(collectStepLines(sketch, 4)).toEqual([3, 3, 3, 6]);
    expect(Math.round(sketch.machine.timeUs / 100)).toBe(3);
  });

  it('stops before a breakpoint on every iteration', () => {
    const { machine, getValues } = startSketch('int n;', '', 'writeOutput(++n);');
    machine.setBreakpoints([3]);
    expect([1, 2, 3].map(() => machine.run(1000))).toEqual(['breakpoint', 'breakpoint', 'breakpoint']);
    expect(getValues()).toEqual([1, 2]);
    machine.setBreakpoints([]);
    expect(machine.run(1000)).toBe('running');
  });

  it('lists the variables in scope with their values', () => {
    const { machine } = startSketch(
      'enum Mode { OFF, ON } mode = ON; const int PIN = 3; struct Point { int x; bool isSet : 1; } point = {-4, true}; int n = 1;',
      `float n = 0.1; char text[8] = "hi", letter = 'a'; long long big = 1LL << 60; { int hidden; } static int pins[] = {2, 3};
       int &alias = pins[1], *pointer = 0;
       delay(1); int later = 1;`,
    );
    machine.setBreakpoints([4]);
    machine.run(1000);
    expect(
      machine.listVariables().map(({ scope, typeName, name, value }) => `${scope} ${typeName} ${name} = ${value}`),
    ).toEqual([
      'global Mode mode = ON',
      'global Point point = {x: -4, isSet: true}',
      'local float n = 0.1',
      'local char[8] text = "hi"',
      "local char letter = 'a'",
      'local long long big = 1152921504606846976',
      'local int[2] pins = {2, 3}',
      'local int alias = 3',
      'local int * pointer = NULL',
    ]);
  });

  it('repeats a run from a snapshot taken at any time', () => {
    const globals = `
      int compare(const void *a, const void *b) { return *(int *)a - *(int *)b; }
      long visit(int depth) {
        int values[] = {rand(), depth, 7}, *copy = new int(depth);
        qsort(values, 3, sizeof(int), compare);
        delay(1);
        long sum = values[1] + *copy + (depth ? visit(depth - 1) : 0);
        delete copy;
        return sum + values[2];
      }`;
    const property = fc.property(fc.integer({ min: 0, max: 12_000 }), (snapshotUs) => {
      const { machine, host } = startSketch(globals, '', 'writeOutput(visit(3));');
      machine.run(snapshotUs);
      const snapshot = machine.takeSnapshot();
      const [first, second] = [1, 2].map(() => {
        host.output = [];
        machine.run(30_000);
        const result = [host.output, machine.listVariables(), machine.stepCount];
        machine.restoreSnapshot(snapshot);
        return result;
      });
      expect(host.output.length).toBeGreaterThan(2);
      expect(second).toEqual(first);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
