import { describe, expect, it } from 'vitest';
import { compileHosted, HostedRun } from '../../hosted-run';
import { compileSketch } from '../../testing/test-sketch';

function runMain(body: string, input = '') {
  const { program, diagnostics } = compileHosted(
    `#include <stdio.h>\n#include <string.h>\nint main(void) { int n = 0; scanf("%d", &n);\n${body} }`,
  );
  const run = new HostedRun(program!, input);
  expect(run.resume()).toBe('completed');
  return { compileWarnings: diagnostics, runWarnings: run.warnings, output: run.output };
}

describe('uninitialized variables', () => {
  const EXPECTED_WARNING = { code: 'uninitialized-variable', severity: 'warning', line: 4, params: { name: 'x' } };

  it.each([
    'int x; for (int i = 0; i < 4; i++) x += i;',
    'int x; if (n > 5) printf("%d", x);',
    'for (int x; x < 3; x++) puts("a");',
    'int x[3]; x[n]++;',
    'struct { int a; } x; n = x.a;',
  ])('reports %s before the run', (body) => {
    expect(runMain(body)).toMatchObject({ compileWarnings: [EXPECTED_WARNING], runWarnings: [] });
  });

  it.each([
    'int x; for (int i = 0; i < 4; i++) x = x + i;',
    'int x; if (n > 5) x = 1; printf("%d", x);',
    'int x; for (int i = 0; i < 3; i++) if (i > x) x = i;',
    'int x; switch (n) { case 1: x = 1; break; case 2: x = 2; } n = x;',
    'int x; while (x != 3) x = 3;',
    'int x; n && (x = 1); n = x;',
    'int x; if (!n) goto end; x = 1; end: n = x;',
    'char x[9]; strcat(x, "a");',
  ])('reports %s once, when it runs', (body) => {
    expect(runMain(body)).toMatchObject({ compileWarnings: [], runWarnings: [EXPECTED_WARNING] });
  });

  it.each([
    'int x; if (n > 5) x = 7; if (n > 5) printf("%d", x);',
    'int x; for (int i = 0; i < 2; i++) { if (i > 0) printf("%d", x); x = n; }',
    'int x; int *p = &x; *p = n; printf("%d", x);',
    'int x[2]; for (int i = 0; i < 2; i++) x[i] = n; printf("%d", x[1]);',
    'int x; do x = n; while (x < 0); printf("%d", x);',
    'int x, y; (void)y; if (n && (x = n)) printf("%d", x + 0 * (int)sizeof y);',
    'static int x; printf("%d", x + n);',
    'char x[9]; x[0] = 0; strcat(x, "7"); printf("%s", x);',
  ])('accepts %s', (body) => {
    expect(runMain(body, '7')).toEqual({ compileWarnings: [], runWarnings: [], output: '7' });
  });
});

describe('paths without a return', () => {
  const compileFunction = (body: string) =>
    compileSketch(`enum Mode { OFF, ON };\nint f(int a, int b, Mode mode, bool isOn) { ${body} }`).diagnostics;

  it.each([
    'if (a > 600) return 1;',
    'if (a < 300) return 0; else if (a > 300) return 1;',
    'for (int i = 0; i < a; i++) if (i == b) return i;',
    'switch (a) { case 1: return 1; case 2: return 2; }',
    'switch (a) { case 1: break; default: return 2; }',
    'while (true) { if (a) break; return 1; }',
    'if (a > 0) return 1; a = b; if (a <= 0) return 0;',
  ])('reports %s', (body) => {
    expect(compileFunction(body)).toMatchObject([{ messageKey: 'compiler:missingReturnPath', line: 2 }]);
  });

  it.each([
    'if (a) return 1; else return 2;',
    'if (a < b) return -1; if (a == b) return 0; if (a > b) return 1;',
    'if (a < 10) return 0; else if (a >= 10 && a < 20) return 1; else if (a > 19) return 2;',
    'if (isOn == true) return 1; if (isOn == false) return 0;',
    'switch (mode) { case OFF: return 0; case ON: return 1; }',
    'switch (a) { case 1: a++; default: return 2; }',
    'for (;;) if (readInput()) return 1;',
    'do { return 1; } while (a);',
    'if (a) return 1; abort();',
  ])('accepts %s', (body) => {
    expect(compileFunction(body)).toEqual([]);
  });
});

const listMessageKeys = (setup: string) =>
  compileSketch('int n = 7, m = 2; float x; volatile int v; char text[] = "a";', setup).diagnostics.map(
    ({ messageKey }) => messageKey,
  );

describe('loops that only count', () => {
  it.each([
    'for (long i = 0; i < 300000; i++) {}',
    'for (int i = n; i > 0; i = i - 1);',
    'int i = 0; while (i < 30000) i++;',
    'while (n--);',
    'for (int i = 0; i < 99; i++) for (int j = 0; j < 99; j++) {}',
  ])('reports %s', (setup) => {
    expect(listMessageKeys(setup)).toEqual(['compiler:emptyCountingLoop']);
  });

  it.each([
    'for (volatile int i = 0; i < 99; i++) {}',
    'for (n = 0; text[n]; n++) {}',
    'while (n < 0) n += 360;',
    'while (v == 0) n++;',
    'for (n = 0; n < 99 && !readInput(); n++) {}',
  ])('accepts %s', (setup) => {
    expect(listMessageKeys(setup)).toEqual([]);
  });
});

describe('integer division', () => {
  it.each([
    ['x = n * (5 / 1023);', '5 / 1023.0'],
    ['x = (x - 32) * (5 / 9);', '5 / 9.0'],
    ['float mean = n / m;', '(float)n / m'],
    ['x = n * 9 / 5 + 32;', '(n * 9) / 5.0'],
    ['x = n / 1023 * 5.0;', 'n / 1023.0'],
    ['x = 5.0 * (n / 1024);', 'n / 1024.0'],
    ['n = m / 1023 * 255;', 'm / 1023.0'],
    ['n = m * (255 / 1023);', '255 / 1023.0'],
  ])('explains %s', (setup, suggestion) => {
    expect(compileSketch('int n, m; float x;', setup).diagnostics).toMatchObject([{ params: { suggestion } }]);
  });

  it.each([
    'x = n * (5.0 / 1023);',
    'x = x * (10 / 2);',
    'n = n / m;',
    'x = (n / 10) * 0.5;',
    'n = m / 1024 * 1024;',
    'x = n * 5000L / 1023 * 0.1;',
    'x = (int)(n / m);',
    'x = n / 60 % 60;',
  ])('accepts %s', (setup) => {
    expect(listMessageKeys(setup)).toEqual([]);
  });
});
