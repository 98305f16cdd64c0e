export class BlockNotationError extends Error {
  constructor(
    reason: string,
    readonly line: number,
    readonly column: number,
  ) {
    super(`line ${line}, column ${column}: ${reason}`);
    this.name = 'BlockNotationError';
  }
}

export const WORD_PATTERN = /^[A-Za-z_\u00c0-\u024f][\w\u00c0-\u024f]*/;

const TOKEN_PATTERNS = {
  end: /^(#.*)?$/,
  number: /^\d+(\.\d+)?(e-?\d+)?/,
  text: /^"([^"\\]|\\["\\bfnrt]|\\u[\da-fA-F]{4})*"/,
  quotedName: /^`([^`]|``)+`/,
  word: WORD_PATTERN,
  symbol: /^([=!<>]=|[-+*/%<>=(),:])/,
};

type TokenKind = keyof typeof TOKEN_PATTERNS;

export interface Token {
  kind: TokenKind;
  text: string;
  /** 1-based. */
  column: number;
}

/** Reads the tokens of one line of block notation. */
export class LineScanner {
  token: Token;

  constructor(
    private readonly text: string,
    private readonly line: number,
  ) {
    this.token = this.scanToken(0);
  }

  isAtEnd(): boolean {
    return this.token.kind === 'end';
  }

  /** Returns the current token and moves to the next one. */
  takeToken(): Token {
    const { token } = this;
    this.token = this.scanToken(token.column - 1 + token.text.length);
    return token;
  }

  /** Takes the current token if it is `text`. */
  acceptToken(text: string): boolean {
    const isMatch = this.token.text === text;
    if (isMatch) this.takeToken();
    return isMatch;
  }

  expectToken(text: string): void {
    if (!this.acceptToken(text)) throw this.createExpectationError(`"${text}"`);
  }

  expectName(): string {
    if (this.token.kind === 'word') return this.takeToken().text;
    if (this.token.kind !== 'quotedName') throw this.createExpectationError('a name');
    return this.takeToken().text.slice(1, -1).replace(/``/g, '`');
  }

  expectEnd(): void {
    if (!this.isAtEnd()) throw this.createExpectationError('the end of the line');
  }

  createError(reason: string, column = this.token.column): BlockNotationError {
    return new BlockNotationError(reason, this.line, column);
  }

  createExpectationError(expected: string, token = this.token): BlockNotationError {
    const found = token.kind === 'end' ? 'the end of the line' : token.text;
    return this.createError(`expected ${expected}, found ${found}`, token.column);
  }

  private scanToken(offset: number): Token {
    const remainder = this.text.slice(offset).trimStart();
    const column = this.text.length - remainder.length + 1;
    for (const kind of Object.keys(TOKEN_PATTERNS) as TokenKind[]) {
      const match = TOKEN_PATTERNS[kind].exec(remainder);
      if (match) return { kind, text: match[0], column };
    }
    const isText = /^["'“”‘’]/.test(remainder);
    const reason = isText
      ? 'text needs straight double quotes and JSON escapes'
      : `unexpected character ${remainder[0]}`;
    throw this.createError(reason, column);
  }
}
