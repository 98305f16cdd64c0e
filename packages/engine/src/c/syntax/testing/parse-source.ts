import type { Dialect, SyntaxEnvironment } from '../environment';
import { runTask } from '../../../task';
import { ParseError } from '../parse-error';
import { parseProgram } from '../parse-program';

const PREDEFINED = {
  macros: {
    HIGH: '0x1',
    'max(a, b)': '((a)>(b)?(a):(b))',
    PROGMEM: '__attribute__((__progmem__))',
    TCCR1A: '__builtin_unsupported',
  },
  typeNames: ['byte', 'word', 'String'],
};

const HEADERS = new Map([
  ['Servo.h', [{ macros: { MAX_SERVOS: '12' }, typeNames: ['Servo'] }]],
  ['stdio.h', []],
]);

export function createEnvironment(dialect: Dialect): SyntaxEnvironment {
  return {
    dialect,
    predefined: [PREDEFINED],
    resolveHeader: (headerName) => HEADERS.get(headerName),
    findDeclaringHeader: (name) => (name === 'Servo' ? 'Servo.h' : undefined),
  };
}

export function parseSource(source: string, dialect: Dialect = 'c++') {
  const environment = createEnvironment(dialect);
  return runTask(parseProgram(source, [], { main: environment, c: environment, 'c++': environment }))[0];
}

export function getSyntaxError(source: string, dialect: Dialect = 'c++') {
  try {
    parseSource(source, dialect);
    return undefined;
  } catch (error) {
    if (error instanceof ParseError) return error.toDiagnostic();
    throw error;
  }
}
