import { describe, expect, it } from 'vitest';
import { startSketch } from '../testing/test-sketch';

describe('runtime errors', () => {
  it.each([
    ['divisionByZero', 'int count;', 'writeOutput(5 / count);', { name: 'count' }],
    ['divisionByZero', 'long long a = 3, b = 3;', 'a %= a - b;', { name: 'a - b' }],
    [
      'indexOutOfBounds',
      'int pins[3];',
      'for (int i = 0; i <= 3; i++) pins[i] = 1;',
      { name: 'pins', index: 3, lastIndex: 2 },
    ],
    ['indexOutOfBounds', 'int grid[2][2];', 'int row = 1; grid[row][-1] = 1;', { name: 'grid[row]', index: -1 }],
    [
      'indexOutOfBounds',
      'long a[3], b[9];',
      'long *p = a + 1; *(p + 4) = 1;',
      { name: 'p', index: 4, firstIndex: -1, lastIndex: 1 },
    ],
    ['indexOutOfBounds', '', 'int n = 2; int a[n]; a[n] = 1;', { name: 'a', index: 2 }],
    ['indexOutOfBounds', 'int a[3], i;', 'a[i - 1] = 1;', { name: 'a', index: -1 }],
    ['indexOutOfBounds', 'int a[3], *p = a, i = 2;', 'writeOutput(p[i + 1]);', { name: 'p', index: 3 }],
    ['indexOutOfBounds', 'int a[3], b[9];', 'int *p = (&a)[2];', { index: 2 }],
    ['indexOutOfBounds', 'uint8_t a[3], i = 3;', 'writeOutput(a[i]);', { name: 'a', index: 3, lastIndex: 2 }],
    ['indexOutOfBounds', 'char a[3], *p = a; int i;', 'p[i - 1] = 1;', { name: 'p', index: -1, firstIndex: 0 }],
    ['indexOutOfBounds', 'struct { int x, y; } a[2], *p = a; int i = 2;', 'p[i].y = 1;', { name: 'p', lastIndex: 1 }],
    ['indexOutOfBounds', 'struct { int x, a[2]; } s, *p = &s; int i;', 'p->a[i + 2] = 1;', { index: 2, lastIndex: 1 }],
    ['pastObjectEnd', 'int a[3], b[3];', 'int *end = (&a)[1]; *end = 1;', { size: 6 }],
    ['pastObjectEnd', 'int a[3], b[3];', 'for (int *p = a; ; ) *p++ = 1;', { name: 'a', size: 6 }],
    ['pastObjectEnd', '', 'char text[4]; strcpy(text, "hello");', { name: 'text', size: 4, neededSize: 6 }],
    ['pastArgumentEnd', '', 'strcpy((char *)malloc(5), "hello");', { name: 'strcpy', size: 5 }],
    ['unterminatedString', "char text[] = {'a', 'b'};", 'strlen(text);', { name: 'text' }],
    ['nullPointer', 'struct Node { int value; } *head;', 'head->value = 1;', { name: 'head' }],
    ['nullArgument', 'char *text;', 'strlen(text);', { name: 'strlen' }],
    ['badPointer', 'int *f() { int local; return &local; }', 'int *p = f(); *p = 1;', { name: 'p' }],
    ['badPointer', '', 'int *p = new int; delete p; p[0] = 1;', { name: 'p' }],
    ['badPointer', '', 'int *p = new int; *p = 1; delete p; *p = 2;', { name: 'p' }],
    ['nullPointer', 'struct N { N *next; } n;', 'N *p = &n; p = p->next; p = p->next;', { name: 'p' }],
    ['nullPointer', 'int n;', 'int *p = 0; if (n) *p = 1; *p = 2;', { name: 'p' }],
    ['nullPointer', 'struct P { int x, y; };', 'P *p = 0; p->x += p->y;', { name: 'p' }],
    ['invalidFree', '', 'void *p = malloc(2); free(p); free(p);', {}],
    ['badFunctionPointer', 'void (*handler)();', 'handler();', {}],
    ['stackOverflow', '', 'setup();', { name: 'setup' }],
    ['stackOverflow', '', 'int samples[1100];', { name: 'setup' }],
    ['arrayTooLarge', '', 'int n = 3000; char text[n];', { name: 'text', size: 3000 }],
  ])('reports %s for %s %s', (messageName, globals, setup, params) => {
    const { machine } = startSketch(globals, setup);
    expect(machine.run(1e6)).toBe('failed');
    expect(machine.error).toMatchObject({
      code: 'runtime-error',
      messageKey: `runtime:${messageName}`,
      line: 2,
      params,
    });
    expect(machine.run(2e6)).toBe('failed');
  });

  it('bounds the heap by the free RAM, and reuses freed blocks', () => {
    const { machine, getValues } = startSketch(
      'char used[1000];',
      'used[0] = 1; for (int i = 1; i < 900; i++) free(malloc(i)); int count = 0; while (malloc(100)) count++; writeOutput(count);',
    );
    machine.run(1e6);
    expect(getValues()).toEqual([10]);
  });
});
