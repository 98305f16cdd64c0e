import { quoteCString } from '../../../utilities';
import type { Dialect } from '../environment';
import { ParseError } from '../parse-error';
import { ASCII_CLASSES, ASTERISK, BACKSLASH, classifyCharacter, FIRST_NON_ASCII, PERIOD, SLASH } from './characters';
import {
  findAsciiWordEnd,
  findLineEnd,
  findNumberEnd,
  findQuotedEnd,
  findWordEnd,
  isNumberStart,
  matchPunctuator,
} from './scanning';
import { createToken, type Token, type TokenKind } from './token';
import { matchTypographicPunctuator } from './typography';

const WIDE_LITERAL_PREFIXES = ['L', 'u', 'U'];

class Lexer {
  private readonly tokens: Token[] = [];

  private lineStartIndex = 0;
  private isLineStart = true;
  private previousTokenEnd = 0;

  constructor(
    private readonly source: string,
    private readonly dialect: Dialect,
    private line: number,
  ) {}

  /** Each `scan` and `skip` method takes the index of its first character and returns the index after its last. */
  scanSource(): Token[] {
    const { source, line: firstLine } = this;
    let index = 0;
    while (index < source.length) {
      const code = source.charCodeAt(index);
      const characterClass = ASCII_CLASSES[code] ?? classifyCharacter(code);
      if (characterClass === 'space') {
        index++;
      } else if (characterClass === 'other') {
        index = this.scanSymbol(index, code);
      } else if (characterClass === 'letter') {
        index = this.scanWord(index);
      } else if (characterClass === 'newline') {
        this.line++;
        this.lineStartIndex = ++index;
        this.isLineStart = true;
      } else if (characterClass === 'digit') {
        index = this.addSlice('number', index, findNumberEnd(source, index));
      } else {
        index = this.scanQuoted(index);
      }
    }
    const { line = firstLine, endColumn = 1 } = this.tokens[this.tokens.length - 1] ?? {};
    const endToken = createToken('end', '', line, endColumn, endColumn);
    endToken.isLineStart = true;
    this.tokens.push(endToken);
    return this.tokens;
  }

  private addToken(kind: TokenKind, text: string, start: number, end: number): number {
    const token = createToken(kind, text, this.line, start - this.lineStartIndex + 1, end - this.lineStartIndex + 1);
    token.isLineStart = this.isLineStart;
    token.hasLeadingSpace = start > this.previousTokenEnd;
    this.tokens.push(token);
    this.isLineStart = false;
    this.previousTokenEnd = end;
    return end;
  }

  private addSlice(kind: TokenKind, start: number, end: number): number {
    return this.addToken(kind, this.source.slice(start, end), start, end);
  }

  /** Counts the line breaks inside a comment, a literal or a continuation, none of which ends a directive. */
  private skipLines(start: number, end: number): number {
    const text = this.source.slice(start, end);
    for (let offset = text.indexOf('\n'); offset >= 0; offset = text.indexOf('\n', offset + 1)) {
      this.line++;
      this.lineStartIndex = start + offset + 1;
    }
    return end;
  }

  private scanWord(start: number): number {
    const { source } = this;
    const end = findAsciiWordEnd(source, start);
    const nextClass = classifyCharacter(source.charCodeAt(end));
    if (nextClass === 'letter') {
      // A desktop's gcc takes UTF-8 in identifiers, and avr-gcc does not.
      return this.addSlice(this.dialect === 'c' ? 'identifier' : 'invalid', start, findWordEnd(source, end));
    }
    const text = source.slice(start, end);
    if (nextClass === 'doubleQuote' || nextClass === 'singleQuote') {
      if (text === 'u8') return end;
      if (text === 'R' && source[end] === '"') return this.scanRawString(start);
      if (WIDE_LITERAL_PREFIXES.includes(text)) return this.addToken('invalid', text, start, end);
    }
    return this.addToken('identifier', text, start, end);
  }

  private scanQuoted(start: number): number {
    const { source } = this;
    const end = findQuotedEnd(source, start);
    if (end < 0) return this.skipLines(start, this.addSlice('invalid', start, this.findLogicalLineEnd(start)));
    const contents = source.slice(start + 1, end - 1);
    if (classifyCharacter(source.charCodeAt(start)) === 'doubleQuote') {
      this.addToken('string', `"${contents}"`, start, end);
    } else this.addToken('character', `'${contents}'`, start, end);
    return this.skipLines(start, end);
  }

  private scanRawString(start: number): number {
    const { source } = this;
    const contentsStart = source.indexOf('(', start) + 1;
    const terminator = `)${source.slice(start + 2, contentsStart - 1)}"`;
    const contentsEnd = contentsStart > 0 ? source.indexOf(terminator, contentsStart) : -1;
    if (contentsEnd < 0) return this.addSlice('invalid', start + 1, source.length);
    const text = quoteCString(source.slice(contentsStart, contentsEnd));
    return this.skipLines(start, this.addToken('string', text, start, contentsEnd + terminator.length));
  }

  private findLogicalLineEnd(start: number): number {
    const { source } = this;
    let end = findLineEnd(source, start);
    while (end < source.length && source.charCodeAt(end - 1) === BACKSLASH) end = findLineEnd(source, end + 1);
    return end;
  }

  private skipBlockComment(start: number): number {
    const terminatorIndex = this.source.indexOf('*/', start + 2);
    if (terminatorIndex < 0) {
      throw new ParseError('unterminatedComment', { line: this.line, column: start - this.lineStartIndex + 1 });
    }
    return this.skipLines(start, terminatorIndex + 2);
  }

  private scanBackslash(start: number): number {
    let end = start + 1;
    while (classifyCharacter(this.source.charCodeAt(end)) === 'space') end++;
    return this.source[end] === '\n' ? this.skipLines(start, end + 1) : this.addSlice('invalid', start, start + 1);
  }

  private scanSymbol(start: number, code: number): number {
    const { source } = this;
    if (code === SLASH) {
      const nextCode = source.charCodeAt(start + 1);
      if (nextCode === SLASH) return this.skipLines(start, this.findLogicalLineEnd(start));
      if (nextCode === ASTERISK) return this.skipBlockComment(start);
    } else if (code === PERIOD) {
      if (isNumberStart(source, start)) return this.addSlice('number', start, findNumberEnd(source, start));
    } else if (code === BACKSLASH) {
      return this.scanBackslash(start);
    } else if (code >= FIRST_NON_ASCII) {
      const match = matchTypographicPunctuator(source, start);
      if (match) return this.addToken('punctuator', match.text, start, start + match.length);
    }
    const punctuator = matchPunctuator(source, start);
    const text = punctuator ?? String.fromCodePoint(source.codePointAt(start) ?? code);
    return this.addToken(punctuator ? 'punctuator' : 'invalid', text, start, start + text.length);
  }
}

/** Returns the preprocessing tokens of `source`, followed by an `end` token. Keywords are still identifiers. */
export function tokenizeSource(source: string, dialect: Dialect, firstLine = 1): Token[] {
  return new Lexer(source.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n'), dialect, firstLine).scanSource();
}

export function createInvalidTokenError(token: Token): ParseError {
  const { text } = token;
  switch (classifyCharacter(text.charCodeAt(0))) {
    case 'doubleQuote':
      return new ParseError('unterminatedString', token);
    case 'singleQuote':
      return new ParseError('unterminatedCharacter', token);
    case 'letter':
      return WIDE_LITERAL_PREFIXES.includes(text)
        ? new ParseError('unsupported.wideCharacters', token)
        : new ParseError('nonAsciiName', token, { name: text });
    default:
      return new ParseError('strayCharacter', token, { character: text });
  }
}
