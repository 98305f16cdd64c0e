import type syntaxMessages from '../../../locales/en/syntax.json';
import type { Diagnostic, MessageParams } from '../../diagnostics';
import type { SourcePosition } from './ast';

export type UnsupportedFeature = keyof typeof syntaxMessages.unsupported;
export type SyntaxMessageKey =
  Exclude<keyof typeof syntaxMessages, 'unsupported'> | `unsupported.${UnsupportedFeature}`;

const MAX_QUOTED_LENGTH = 80;

function truncateParam(value: string | number): string | number {
  return typeof value === 'string' && value.length > MAX_QUOTED_LENGTH
    ? `${value.slice(0, MAX_QUOTED_LENGTH)}…`
    : value;
}

/** Unwinds the lexer, preprocessor and parser at the first error. */
export class ParseError extends Error {
  constructor(
    readonly key: SyntaxMessageKey,
    readonly position: SourcePosition,
    private readonly params: MessageParams = {},
  ) {
    super(`${key} at line ${position.line}, column ${position.column}`);
  }

  toDiagnostic(): Diagnostic {
    const { line, column } = this.position;
    const params = Object.fromEntries(Object.entries(this.params).map(([name, value]) => [name, truncateParam(value)]));
    return { code: 'compile-error', severity: 'error', messageKey: `syntax:${this.key}`, params, line, column };
  }
}
