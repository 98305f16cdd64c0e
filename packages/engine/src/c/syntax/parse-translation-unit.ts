import type { Diagnostic } from '../../diagnostics';
import { runTask, type Task } from '../../task';
import type { TranslationUnit } from './ast';
import type { SyntaxEnvironment } from './environment';
import { tokenizeSource } from './lexer/lexer';
import { MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from './limits';
import { ParseError } from './parse-error';
import { Parser } from './parser/parser';
import { preprocessTokens } from './preprocessor/preprocessor';

export type ParseResult = { ok: true; unit: TranslationUnit } | { ok: false; diagnostic: Diagnostic };

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isSourceTooLarge(source: string): boolean {
  if (source.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_SOURCE_BYTES) return false;
  return source.length > MAX_SOURCE_BYTES || new TextEncoder().encode(source).length > MAX_SOURCE_BYTES;
}

/** Preprocesses and parses `source`, stopping at its first error. */
export function parseTranslationUnit(source: string, environment: SyntaxEnvironment): ParseResult {
  return runTask(parseInSteps(source, environment));
}

export function* parseInSteps(source: string, environment: SyntaxEnvironment): Task<ParseResult> {
  try {
    if (isSourceTooLarge(source)) {
      throw new ParseError('sourceTooLarge', { line: 1, column: 1 }, { limit: MAX_SOURCE_KILOBYTES });
    }
    const sourceTokens = tokenizeSource(source, environment.dialect);
    yield;
    const { tokens, typeNames, includedHeaders } = preprocessTokens(sourceTokens, environment);
    yield;
    return {
      ok: true,
      unit: { declarations: new Parser(tokens, environment, typeNames).parseFile(), includedHeaders },
    };
  } catch (error) {
    if (error instanceof ParseError) return { ok: false, diagnostic: error.toDiagnostic() };
    throw error;
  }
}
