import { describe, expect, it } from 'vitest';
import { compileSketch, startSketch } from '../testing/test-sketch';

function repeatIndexed(count: number, writeText: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => writeText(index + 1)).join(' ');
}

describe('source that expands exponentially', () => {
  it.each([
    [
      'default arguments',
      `int f0(); ${repeatIndexed(60, (i) => `int f${i}(int a = f${i - 1}(), int b = f${i - 1}());`)}`,
      'f60();',
    ],
    [
      'copied members',
      `union A0 { A0() {} A0(const A0 &) {} }; ${repeatIndexed(60, (i) => `union A${i} { A${i - 1} a, b; };`)}`,
      'A60 a; A60 b = a;',
    ],
    ['destructors at each exit', 'struct A { ~A() {} }; int x;', repeatIndexed(3000, (i) => `A a${i}; if (x) return;`)],
    [
      'type names',
      `typedef int T0; ${repeatIndexed(60, (i) => `typedef void (*T${i})(T${i - 1}, T${i - 1});`)}`,
      'float f = (T60)0;',
    ],
    ['array types', `typedef int T0; ${repeatIndexed(9000, (i) => `typedef T${i - 1} T${i}[1];`)}`, 'T9000 a;'],
    ['base classes', `struct A0 {}; ${repeatIndexed(9000, (i) => `struct A${i} : A${i - 1} {};`)}`, 'A9000 a;'],
    ['nested members', `struct A0 {}; ${repeatIndexed(9000, (i) => `struct A${i}{A${i - 1} a;};`)}`, 'A9000 a, b = a;'],
  ])('is refused for %s', (_name, globals, setup) => {
    expect(compileSketch(globals, setup).diagnostics).toMatchObject([{ messageKey: 'compiler:programTooComplex' }]);
  });

  it('runs an endless constexpr function instead of folding it', () => {
    const { machine } = startSketch('constexpr int f(int n) { return f(n) + f(n); } const int n = f(1);');
    expect(machine.run(1e6)).toBe('failed');
  });
});

describe('source at the limits', () => {
  it.each([
    ['operators', `int x = 1; writeOutput(x${' + x'.repeat(989)});`, 990],
    ['branches', `int x = 990; if (!x) {} ${repeatIndexed(990, (i) => `else if (x == ${i}) writeOutput(${i});`)}`, 990],
    ['cases', `int x = 7; switch (x) { ${repeatIndexed(5000, (i) => `case ${5001 - i}: x++;`)} } writeOutput(x);`, 14],
  ])('runs with the most %s', (_name, setup, expectedValue) => {
    const { machine, getValues } = startSketch('', setup);
    machine.run(1e6);
    expect(getValues()).toEqual([expectedValue]);
  });

  it('fits 2,048 bytes of globals, and does not count flash data', () => {
    const { program } = compileSketch(
      'int a[1024]; const char table[5000] PROGMEM = {1};',
      'a[0] = pgm_read_byte(table);',
    );
    expect(program?.globalByteCount).toBe(2048);
  });
});
