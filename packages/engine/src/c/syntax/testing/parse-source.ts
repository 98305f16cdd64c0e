import type { Dialect, SyntaxEnvironment } from '../environment';
import { parseTranslationUnit } from '../parse-translation-unit';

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
  const result = parseTranslationUnit(source, createEnvironment(dialect));
  if (!result.ok) throw new Error(`source does not parse: ${JSON.stringify(result.diagnostic)}`);
  return result.unit;
}

export function getSyntaxError(source: string, dialect: Dialect = 'c++') {
  const result = parseTranslationUnit(source, createEnvironment(dialect));
  return result.ok ? undefined : result.diagnostic;
}
