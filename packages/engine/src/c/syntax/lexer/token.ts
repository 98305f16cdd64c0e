import type { SourcePosition } from '../ast';

/** An `invalid` token is an error only if it reaches the parser, so that `#if 0` can hide any text. */
export type TokenKind = 'identifier' | 'keyword' | 'number' | 'string' | 'character' | 'punctuator' | 'invalid' | 'end';

export interface Token extends SourcePosition {
  kind: TokenKind;
  /** A literal includes its quotes, so no literal's text equals a punctuator's or a keyword's. */
  text: string;
  endColumn: number;
  isLineStart: boolean;
  hasLeadingSpace: boolean;
  /** The macro in whose replacement text the token was written. */
  macro: Macro | null;
  /** Set on a macro's name inside its own expansion (C11 6.10.3.4). */
  isExpansionBlocked: boolean;
}

export interface Macro {
  name: string;
  /** Null for an object-like macro. The last one of a variadic macro takes the remaining arguments. */
  parameters: string[] | null;
  isVariadic: boolean;
  body: Token[];
  isPredefined: boolean;
}

/** The only place that builds tokens, so that all have one hidden class. */
export function createToken(kind: TokenKind, text: string, line: number, column: number, endColumn: number): Token {
  return {
    kind,
    text,
    line,
    column,
    endColumn,
    isLineStart: false,
    hasLeadingSpace: false,
    macro: null,
    isExpansionBlocked: false,
  };
}

/** Returns a new token in the position of `origin`. */
export function deriveToken(origin: Token, kind: TokenKind, text: string): Token {
  const token = createToken(kind, text, origin.line, origin.column, origin.endColumn);
  token.hasLeadingSpace = origin.hasLeadingSpace;
  token.macro = origin.macro;
  return token;
}

export function getEndPosition(token: Token): SourcePosition {
  return { line: token.line, column: token.endColumn };
}

/** Returns the token as the source spells it: `HIGH` for the `0x1` that replaced that macro. */
export function getSourceText({ text, macro }: Token): string {
  return macro && !macro.parameters ? macro.name : text;
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token, index) => (index > 0 && token.hasLeadingSpace ? ` ${token.text}` : token.text)).join('');
}
