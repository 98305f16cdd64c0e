import { describe, expect, it } from 'vitest';
import { compileProgram } from './compile';
import { Machine } from './machine/machine';
import type { Library } from './native-library';

const LIBRARIES: Library<number[]>[] = [
  {
    headers: ['Core.h'],
    isImplicit: true,
    functions: [{ signature: 'void __send(int value)', run: (call, output) => void output.push(call.getNumber(0)) }],
    source:
      'class Writer { public: virtual void write(int value) = 0; void writeTwice(int value) { write(value); write(value); } };',
  },
  {
    headers: ['Bus.h'],
    source: `#define BUS_OFFSET(value) ((value) + 100)
      enum Speed { SLOW = 1, FAST };
      static int helper() { return 1; }
      class Bus { public: enum Mode { IDLE }; char buffer[500]; int offset; Bus(); void send(int value) { __send(value + offset); } };
      Bus::Bus() : offset(BUS_OFFSET(helper())) {}
      Bus bus;`,
  },
  {
    headers: ['Display.h'],
    source: `#include <Bus.h>
      class Display : public Writer {
       public:
        void write(int value) { bus.send(value); }
        static int divide(int value) { int result = 100 / value; return result; }
        static int getShare(int value) { return divide(value); }
        void draw() { undeclared(); }
      };`,
  },
];

function compileWithDisplay(globals: string, setup: string) {
  const source = `#include <Display.h>\n${globals}\nvoid setup() { ${setup} }\nvoid loop() {}`;
  return compileProgram(source, { profile: 'sketch', libraries: LIBRARIES });
}

describe('a library in C++', () => {
  it('shares its types, macros and objects, and builds those objects first', () => {
    const output: number[] = [];
    const globals = 'int helper = FAST; struct Early : Display { Early() { write(0); } } display;';
    const setup = 'Bus::Mode mode = Bus::IDLE; display.writeTwice(helper + mode); __send(BUS_OFFSET(SLOW));';
    new Machine(compileWithDisplay(globals, setup).program!, output).run(1000);
    expect(output).toEqual([101, 103, 103, 101]);
  });

  it('takes RAM only for what the program uses', () => {
    expect(compileWithDisplay('', 'Display::getShare(1);').program?.globalByteCount).toBe(0);
    expect(compileWithDisplay('', 'bus.send(1);').program?.globalByteCount).toBe(502);
  });

  it('checks a method at its first use, and reports its error at the call', () => {
    expect(compileWithDisplay('Display display;', 'display.draw();').diagnostics).toMatchObject([
      { messageKey: 'compiler:undeclaredName', line: 3, params: { libraryPosition: 'Display.h:7' } },
    ]);
  });

  it('is stepped over, and fails at the calling line with the caller’s variables', () => {
    const { program } = compileWithDisplay('', 'int n = Display::getShare(200);\nDisplay::getShare(n);');
    const machine = new Machine(program!, []);
    expect([1, 2, 3].map(() => [machine.step(1000), machine.line])).toEqual([
      ['step', 3],
      ['step', 4],
      ['failed', 4],
    ]);
    expect(machine.error).toMatchObject({ messageKey: 'runtime:divisionByZero', line: 4 });
    expect(machine.listVariables().map(({ name }) => name)).toEqual(['n']);
  });
});
