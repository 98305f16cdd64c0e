import { expect, it } from 'vitest';
import { Machine } from '..';
import { startSketch } from '../testing/test-sketch';

it.each([
  [
    'rotates its parameters',
    'int f(int n, int a = 1, int b = 2, int c = 3) { return n ? f(n - 1, c, a, b) : a * 100 + b * 10 + c; }',
    312,
  ],
  ['keeps a partial result', 'int f(int n) { return n < 2 ? 1 : n * 10 + f(n - 1) * f(n - 2); }', 1111],
  ['keeps its frame', 'int f(int n) { int a[] = {n, n + 1}; return n ? f(n - 1) + a[1] : 0; }', 14],
  ['goes through another', 'int g(int n) { return f(n - 1); } int f(int n) { return n ? n * n - g(n) : 0; }', 10],
  [
    'goes through a pointer',
    `int g(int n) { return f(n) * 2; } int (*steps[])(int) = {f, g};
     int f(int n) { return n ? (n + 1) * steps[n & 1](n - 1) : 1; }`,
    480,
  ],
  ['returns 64 bits', 'long long f(int n) { return n ? f(n - 1) - f(0) / 2 + n : (1LL << 62) + 2; }', 8],
])('runs a recursive function that %s', (_, globals, expectedValue) => {
  const { machine, getValues } = startSketch(globals, 'writeOutput(f(4));');
  machine.run(1e6);
  expect(getValues()).toEqual([expectedValue]);
});

it('shows the variables of a recursive function after their last use', () => {
  const { machine } = startSketch(
    'int total; void f(long long n) { if (n & 3) f(n - 1);\ntotal++; }',
    'f((1LL << 60) + 2);',
  );
  const texts = [];
  while (machine.step(1000) === 'step') texts.push(machine.listVariables().find(({ name }) => name === 'n')?.value);
  expect(texts.slice(-3)).toEqual([0n, 1n, 2n].map((offset) => String(2n ** 60n + offset)));
});

it('keeps the partial result of an expression while a handler calls the same function', () => {
  const { machine, host, getValues } = startSketch(
    'int f(int n) { return n * 3 - (n > 5 ? n * 5 : n * 7); } void onEdge() { f(1); }',
    'setHandler(onEdge); writeOutput(f(10));',
  );
  while (machine.run(machine.timeUs + 1 / 16) === 'running') {
    if (host.handlerPointer === 0) continue;
    const { finishedHandlerCount } = host;
    machine.scheduleInterrupt(0);
    do machine.run(machine.timeUs + 1 / 16);
    while (host.finishedHandlerCount === finishedHandlerCount);
  }
  expect(getValues()).toEqual([-20]);
});

it('gives each machine of a program its own registers', () => {
  const { program, machine, host, getValues } = startSketch('int count;', '', 'writeOutput(++count); delay(1);');
  machine.run(1500);
  new Machine(program, host).run(500);
  machine.run(2500);
  expect(getValues()).toEqual([1, 2, 1, 3]);
});

it('loads a number with an uninitialized index whose register held a fraction', () => {
  const { machine, getValues } = startSketch(
    'uint8_t a[4]; int b[4];',
    '{ float x = 1.5; } goto skip; int i; skip: writeOutput((long long)a[i] + (long long)b[i]);',
  );
  machine.run(1000);
  expect(getValues()).toEqual([0]);
});
