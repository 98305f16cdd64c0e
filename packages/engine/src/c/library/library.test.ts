import { describe, expect, it } from 'vitest';
import { runProgram, writeSketch } from '../../simulation/testing/run-sketch';
import { compileHosted, HostedRun } from '../hosted-run';

function runMain(body: string, prologue = '') {
  const includes = ['assert', 'stdio', 'stdlib', 'string', 'time', 'unistd'].map((name) => `#include <${name}.h>\n`);
  const { program, diagnostics } = compileHosted(`${prologue}\n${includes.join('')}int main(void) { ${body} }`);
  if (!program) return { diagnostics, output: '' };
  const run = new HostedRun(program, '12.5 overlong\n');
  run.resume();
  return run;
}

describe('the hosted library', () => {
  it.each([
    ['printf("%d %d", 1);', 'library:formatMissingValue', { directive: '%d' }],
    ['printf("%d", 1.5);', 'library:formatNeedsInteger', { type: 'double' }],
    ['printf("%.2f", 7 / 2);', 'library:formatNeedsFloat', { directive: '%.2f', type: 'int' }],
    [`printf("%s", 'a');`, 'library:formatNeedsString', {}],
    ['printf("%999999999d", 1);', 'library:fieldTooWide', { limit: 4095 }],
    ['int n = 0; scanf("%d", n);', 'library:scanNeedsAddress', {}],
    ['double x; scanf("%f", &x);', 'library:scanTypeMismatch', { type: 'double' }],
    ['float x; scanf("%.2f", &x);', 'library:invalidScanDirective', {}],
    ['div(1, 0);', 'library:zeroDivisor', { name: 'div' }],
    ['int n = 2; assert(n > 2);', 'library:assertionFailed', { condition: 'n > 2' }],
    ['FILE *file = fopen("a", "r");', 'syntax:unsupported.keyword', { name: 'fopen' }],
  ])('stops %s with %s', (body, messageKey, params) => {
    expect(runMain(body).diagnostics).toMatchObject([{ messageKey, params }]);
  });

  it.each([
    'char name[4]; scanf("%*s %s", name);',
    'char name[4]; strcpy(name, "four");',
    'char name[4]; sprintf(name, "%d", 1000);',
    'char name[4]; qsort(name, 5, 1, strcmp);',
  ])('names the array that %s overflows', (body) => {
    expect(runMain(body).diagnostics).toMatchObject([{ code: 'runtime-error', params: { name: 'name' } }]);
  });

  it('skips assertions under NDEBUG', () => {
    expect(runMain('assert(!puts("evaluated")); puts("done");', '#define NDEBUG').output).toBe('done\n');
  });

  it('reads and computes with long double', () => {
    const body = 'long double x, whole; scanf("%Lf", &x); x = modfl(x, &whole); printf("%.1Lf %Lg", x, whole);';
    expect(runMain(body, '#include <math.h>').output).toBe('0.5 12');
  });

  it('sleeps in virtual time', () => {
    expect(runMain('time_t start = time(NULL); sleep(90); printf("%ld", time(NULL) - start);').output).toBe('90');
  });
});

// The expected lines are those of avr-gcc 5.4 and avr-libc 2.0 on an emulated Uno.
describe('the library of a sketch', () => {
  it.each([
    ['sprintf(text, "%5.1f|%d", 21.5, 7);', '    ?|7'],
    ['sprintf(text, "%d %d", 70000L, 5);', '4464 1'],
    ['sprintf(text, "a%lldb", 1LL);', 'a'],
    ['float x = 0; itoa(sscanf("1.5", "%f", &x), text, 10);', '0'],
    ['ldiv_t parts = ldiv(-100000, 7); sprintf(text, "%ld %ld", parts.quot, parts.rem);', '-14285 -5'],
    ['itoa(-2, text, 16);', 'fffe'],
    ['dtostrf(1234.5678, 12, 6, text);', ' 1234.567700'],
    ['volatile int exponent = 3; sprintf(text, "%d %d", int(pow(2, exponent)), int(pow(2, 3)));', '7 8'],
    ['srand(5); rand(); itoa(rand(), text, 10);', '9909'],
  ])('runs %s as an Uno does', (body, expected) => {
    expect(runProgram(writeSketch(`char text[20]; ${body} Serial.begin(9600); Serial.println(text);`)).lines).toEqual([
      expected,
    ]);
  });
});
