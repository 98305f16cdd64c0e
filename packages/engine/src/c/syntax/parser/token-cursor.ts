import { UNSUPPORTED_KEYWORDS } from '../lexer/keywords';
import { getEndPosition, getSourceText, type Token } from '../lexer/token';
import { MAX_NESTING_DEPTH } from '../limits';
import { ParseError, type SyntaxMessageKey } from '../parse-error';

const CLOSING_BRACKETS: Readonly<Record<string, string>> = { '(': ')', '[': ']', '{': '}' };

/** The base of the parser's layers: reads tokens, and words the errors for a token that is missing. */
export class TokenCursor {
  protected token: Token;
  protected index = 0;
  private nestingDepth = 0;

  /** `tokens` ends with an `end` token, which the cursor never passes. */
  constructor(protected readonly tokens: readonly Token[]) {
    this.token = tokens[0];
  }

  private getToken(index: number): Token {
    return this.tokens[index] ?? this.tokens[index < 0 ? 0 : this.tokens.length - 1];
  }

  protected peekToken(offset: number): Token {
    return this.getToken(this.index + offset);
  }

  protected seekToken(index: number): void {
    this.index = Math.min(index, this.tokens.length - 1);
    this.token = this.tokens[this.index];
  }

  protected readToken(): Token {
    const { token, tokens } = this;
    if (this.index + 1 < tokens.length) this.token = tokens[++this.index];
    return token;
  }

  protected acceptToken(text: string): boolean {
    if (this.token.text !== text) return false;
    this.token = this.tokens[++this.index];
    return true;
  }

  /** For the C++ keywords, which are identifiers in C. */
  protected isAtKeyword(text: string): boolean {
    return this.token.text === text && this.token.kind === 'keyword';
  }

  protected expectToken(text: string): void {
    if (!this.acceptToken(text)) throw this.createMissingTokenError('expectedToken', text);
  }

  protected expectClosingBracket(bracket: ')' | ']' | '}'): void {
    if (this.acceptToken(bracket)) return;
    const { token } = this;
    const isOperand = token.kind !== 'punctuator' && token.kind !== 'end';
    const isInList = bracket === '}' ? token.kind !== 'keyword' : token.line === this.peekToken(-1).line;
    throw this.createMissingTokenError(isOperand && isInList ? 'missingSeparator' : 'missingClosingBracket', bracket);
  }

  protected expectSemicolon(): void {
    if (this.acceptToken(';')) return;
    const { token } = this;
    const previous = this.peekToken(-1);
    if (token.text === ')' || token.text === ']') {
      throw new ParseError('extraClosingBracket', token, { bracket: token.text });
    }
    if (token.line === previous.line && token.kind !== 'end' && token.text !== '}') {
      if (token.text === ':') throw new ParseError('colonForSemicolon', token);
      if (token.kind === 'punctuator') throw this.createUnexpectedTokenError('unexpectedToken');
      if (previous.kind !== 'punctuator' && token.kind !== 'keyword') {
        throw this.createMissingTokenError('missingOperator', ';');
      }
    }
    throw this.createMissingTokenError('missingSemicolon', ';');
  }

  protected expectName(): Token {
    const { token } = this;
    if (token.kind === 'identifier') return this.readToken();
    if (token.macro && token.text !== ';') throw new ParseError('macroAsName', token, { name: token.macro.name });
    if (token.kind === 'number') throw new ParseError('nameStartsWithDigit', token, { name: token.text });
    if (token.kind === 'keyword' && token.line === this.peekToken(-1).line) {
      throw new ParseError('keywordAsName', token, { name: token.text });
    }
    throw this.createMissingTokenError('expectedName', '');
  }

  /** Returns the index of the bracket that closes the one at `openingIndex`, or that of the `end` token. */
  private findClosingIndex(openingIndex: number): number {
    const { tokens } = this;
    const opening = tokens[openingIndex].text;
    const closing = CLOSING_BRACKETS[opening];
    let depth = 0;
    let index = openingIndex;
    for (; index < tokens.length - 1; index++) {
      const { text } = tokens[index];
      if (text === opening) depth++;
      else if (text === closing && --depth === 0) break;
      if (depth > MAX_NESTING_DEPTH) {
        throw new ParseError('nestingTooDeep', tokens[index], { limit: MAX_NESTING_DEPTH });
      }
    }
    return index;
  }

  /** Returns the token after the brackets that open `offset` tokens ahead. */
  protected peekAfterBrackets(offset: number): Token {
    return this.getToken(this.findClosingIndex(this.index + offset) + 1);
  }

  /** Counts the tokens spelled `text` inside the brackets at the cursor. */
  protected countInBrackets(text: string): number {
    let count = 0;
    for (let index = this.findClosingIndex(this.index); index > this.index; index--) {
      if (this.tokens[index].text === text) count++;
    }
    return count;
  }

  protected skipBrackets(): void {
    this.seekToken(this.findClosingIndex(this.index) + 1);
  }

  protected enterNesting(): void {
    if (++this.nestingDepth > MAX_NESTING_DEPTH) {
      throw new ParseError('nestingTooDeep', this.token, { limit: MAX_NESTING_DEPTH });
    }
  }

  protected leaveNesting(): void {
    this.nestingDepth--;
  }

  /** Positions the error at the end of the previous token, which is where the learner has to type. */
  protected createMissingTokenError(key: SyntaxMessageKey, expected: string): ParseError {
    const previous = this.peekToken(-1);
    const params = { expected, previous: getSourceText(previous), found: getSourceText(this.token) };
    return this.createUnsupportedKeywordError() ?? new ParseError(key, getEndPosition(previous), params);
  }

  protected createUnexpectedTokenError(key: SyntaxMessageKey): ParseError {
    const { token } = this;
    if (token.kind === 'end') return new ParseError('unexpectedEnd', token);
    const params = { previous: getSourceText(this.peekToken(-1)), found: getSourceText(token) };
    return this.createUnsupportedKeywordError() ?? new ParseError(key, token, params);
  }

  private createUnsupportedKeywordError(): ParseError | undefined {
    const { token } = this;
    const feature = token.kind === 'keyword' ? UNSUPPORTED_KEYWORDS.get(token.text) : undefined;
    const name = token.macro?.isPredefined ? token.macro.name : token.text;
    return feature && new ParseError(`unsupported.${feature}`, token, { name });
  }
}
