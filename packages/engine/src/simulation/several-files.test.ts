import { describe, expect, it } from 'vitest';
import { compileSketch } from './prepare-simulation';
import { runProgram, startProgram, writeSketch } from './testing/run-sketch';

function writeFiles(globals: string, setup: string, textsByName: Record<string, string>) {
  const files = Object.entries(textsByName).map(([name, text]) => ({ name, text }));
  return { ...writeSketch(`Serial.begin(9600); ${setup}`, '', globals), files };
}

const COUNTER_FILES = {
  'Counter.h': `#ifndef COUNTER_H
#define COUNTER_H
#include <Arduino.h>
const int STEP = 2;
extern int total;
inline int getTicket() { static int ticket; return ++ticket; }
class Counter { public: static int count; Counter(); virtual String describe(); };
#endif`,
  'Counter.cpp': `#include "Counter.h"
int total = 5, Counter::count;
static int getOwn() { return 10; }
Counter::Counter() { count++; getTicket(); }
String Counter::describe() {
  total += STEP;
  return String(getOwn());
}`,
};

describe('a program of several files', () => {
  it('appends the other sketch files in alphabetical order, with prototypes', () => {
    const files = { 'b.ino': 'int getLast() { return first + 1; }', 'A.ino': 'int first = 4;' };
    expect(runProgram(writeFiles('', 'Serial.print(getLast());', files)).lines).toEqual(['5']);
  });

  it('shares extern and inline names between units, and keeps static ones apart', () => {
    const globals =
      '#include "Counter.h"\n#include <Counter.h>\nstatic int getOwn() { return 20; } Counter counter; int *p = &total;';
    const setup =
      'String text = counter.describe(); Serial.print(text + getOwn() + *p + Counter::count + getTicket());';
    expect(runProgram(writeFiles(globals, setup, COUNTER_FILES))).toMatchObject({ lines: ['1020712'], codes: [] });
  });

  it('compiles a .c file as C, and finds headers in directories', () => {
    const files = {
      'src/util/size.h': '#pragma once\nstruct Size { int width; };',
      'src/twice.h': '#include "util/size.h"\n#include "./util/size.h"\nint twice(struct Size size);',
      'src/twice.c':
        '#include <Arduino.h>\n#include "twice.h"\nint twice(struct Size new) { bool class = true; return new.width * (class + 1); }',
    };
    const program = writeFiles('extern "C" {\n#include <twice.h>\n}', 'Serial.print(twice({4}));', files);
    expect(runProgram(program).lines).toEqual(['8']);
  });

  it.each([
    ['syntax:missingFile', '#include "pitches.h"', {}, undefined],
    ['syntax:missingSemicolon', '#include "a.h"', { 'a.h': 'int a = 1' }, 'a.h'],
    ['syntax:missingEndif', '#include "a.h"', { 'a.h': '#ifndef A' }, 'a.h'],
    ['syntax:circularInclude', '#include "a.h"', { 'a.h': '#include "a.h"' }, 'a.h'],
    ['compiler:missingInclude', '', { 'a.cpp': 'void f() { delay(1); }' }, 'a.cpp'],
    ['compiler:undeclaredName', 'int level;', { 'a.cpp': 'int f() { return level; }' }, 'a.cpp'],
    ['compiler:definedInSeveralFiles', '#include "a.h"', { 'a.h': 'int a;', 'a.cpp': '#include "a.h"' }, 'a.h'],
    ['compiler:definedInSeveralFiles', 'void f() {}', { 'a.cpp': 'void f() {}' }, undefined],
    ['compiler:undefinedVariable', 'extern int a; int b = a;', { 'a.cpp': 'static int a;' }, undefined],
    ['compiler:conflictingDeclaration', 'extern int a;', { 'a.cpp': 'long a;' }, undefined],
    ['compiler:missingExternC', 'int f(); int a = f();', { 'a.c': 'int f(void) { return 1; }' }, undefined],
  ])('reports %s for %s', (messageKey, globals, textsByName, file) => {
    const { source, files } = writeFiles(globals, '', textsByName);
    const [diagnostic] = compileSketch(source!, files).diagnostics;
    expect([diagnostic.messageKey, diagnostic.file, diagnostic.line]).toEqual([messageKey, file, 1]);
  });

  it('stops and steps in another file', () => {
    const program = writeFiles('#include "Counter.h"', 'Counter().describe();', COUNTER_FILES);
    const simulation = startProgram(program, { isReversible: true });
    const breakpoint = { file: 'Counter.cpp', line: 5 };
    expect(simulation.resolveBreakpoint(breakpoint)).toEqual({ file: 'Counter.cpp', line: 6 });
    simulation.setBreakpoints([breakpoint]);
    expect(simulation.advanceTo(10)).toBe('breakpoint');
    simulation.step();
    expect(simulation.getFrame()).toMatchObject({
      file: 'Counter.cpp',
      line: 7,
      debug: { lastStep: { file: 'Counter.cpp', line: 6 } },
    });
  });
});
