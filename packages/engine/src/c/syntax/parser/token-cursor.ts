import { UNSUPPORTED_KEYWORDS } from '../lexer/keywords';
import { getEndPosition, getSourceText, type Token } from '../lexer/token';
import { MAX_NESTING_DEPTH } from '../limits';
import { ParseError, type SyntaxMessageKey } from '../parse-error';
import type { Parser } from './parser-state';

const CLOSING_BRACKETS: Readonly<Record<string, string>> = { '(': ')', '[': ']', '{': '}' };

function getToken(parser: Parser, index: number): Token {
  return parser.tokens[index] ?? parser.tokens[index < 0 ? 0 : parser.tokens.length - 1];
}

export function peekToken(parser: Parser, offset: number): Token {
  return getToken(parser, parser.index + offset);
}

export function seekToken(parser: Parser, index: number): void {
  parser.index = Math.min(index, parser.tokens.length - 1);
  parser.token = parser.tokens[parser.index];
}

export function readToken(parser: Parser): Token {
  const { token, tokens } = parser;
  if (parser.index + 1 < tokens.length) parser.token = tokens[++parser.index];
  return token;
}

export function acceptToken(parser: Parser, text: string): boolean {
  if (parser.token.text !== text) return false;
  parser.token = parser.tokens[++parser.index];
  return true;
}

/** For the C++ keywords, which are identifiers in C. */
export function isAtKeyword(parser: Parser, text: string): boolean {
  return parser.token.text === text && parser.token.kind === 'keyword';
}

export function expectToken(parser: Parser, text: string): void {
  if (!acceptToken(parser, text)) throw createMissingTokenError(parser, 'expectedToken', text);
}

export function expectClosingBracket(parser: Parser, bracket: ')' | ']' | '}'): void {
  if (acceptToken(parser, bracket)) return;
  const { token } = parser;
  const isOperand = token.kind !== 'punctuator' && token.kind !== 'end';
  const isInList = bracket === '}' ? token.kind !== 'keyword' : token.line === peekToken(parser, -1).line;
  throw createMissingTokenError(parser, isOperand && isInList ? 'missingSeparator' : 'missingClosingBracket', bracket);
}

export function expectSemicolon(parser: Parser): void {
  if (acceptToken(parser, ';')) return;
  const { token } = parser;
  const previous = peekToken(parser, -1);
  if (token.text === ')' || token.text === ']') {
    throw new ParseError('extraClosingBracket', token, { bracket: token.text });
  }
  if (token.line === previous.line && token.kind !== 'end' && token.text !== '}') {
    if (token.text === ':') throw new ParseError('colonForSemicolon', token);
    if (token.kind === 'punctuator') throw createUnexpectedTokenError(parser, 'unexpectedToken');
    if (previous.kind !== 'punctuator' && token.kind !== 'keyword') {
      throw createMissingTokenError(parser, 'missingOperator', ';');
    }
  }
  throw createMissingTokenError(parser, 'missingSemicolon', ';');
}

export function expectName(parser: Parser): Token {
  const { token } = parser;
  if (token.kind === 'identifier') return readToken(parser);
  if (token.macro && token.text !== ';') throw new ParseError('macroAsName', token, { name: token.macro.name });
  if (token.kind === 'number') throw new ParseError('nameStartsWithDigit', token, { name: token.text });
  if (token.kind === 'keyword' && token.line === peekToken(parser, -1).line) {
    throw new ParseError('keywordAsName', token, { name: token.text });
  }
  throw createMissingTokenError(parser, 'expectedName', '');
}

/** Returns the index of the bracket that closes the one at `openingIndex`, or that of the `end` token. */
export function findClosingIndex(parser: Parser, openingIndex: number): number {
  const { tokens } = parser;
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
export function peekAfterBrackets(parser: Parser, offset: number): Token {
  return getToken(parser, findClosingIndex(parser, parser.index + offset) + 1);
}

/** Counts the tokens spelled `text` inside the brackets at the cursor. */
export function countInBrackets(parser: Parser, text: string): number {
  let count = 0;
  for (let index = findClosingIndex(parser, parser.index); index > parser.index; index--) {
    if (parser.tokens[index].text === text) count++;
  }
  return count;
}

export function skipBrackets(parser: Parser): void {
  seekToken(parser, findClosingIndex(parser, parser.index) + 1);
}

export function enterNesting(parser: Parser): void {
  if (++parser.nestingDepth > MAX_NESTING_DEPTH) {
    throw new ParseError('nestingTooDeep', parser.token, { limit: MAX_NESTING_DEPTH });
  }
}

export function leaveNesting(parser: Parser): void {
  parser.nestingDepth--;
}

/** Positions the error at the end of the previous token, which is where the learner has to type. */
export function createMissingTokenError(parser: Parser, key: SyntaxMessageKey, expected: string): ParseError {
  const previous = peekToken(parser, -1);
  const params = { expected, previous: getSourceText(previous), found: getSourceText(parser.token) };
  return createUnsupportedKeywordError(parser) ?? new ParseError(key, getEndPosition(previous), params);
}

export function createUnexpectedTokenError(parser: Parser, key: SyntaxMessageKey): ParseError {
  const { token } = parser;
  if (token.kind === 'end') return new ParseError('unexpectedEnd', token);
  const params = { previous: getSourceText(peekToken(parser, -1)), found: getSourceText(token) };
  return createUnsupportedKeywordError(parser) ?? new ParseError(key, token, params);
}

function createUnsupportedKeywordError(parser: Parser): ParseError | undefined {
  const { token } = parser;
  const feature = token.kind === 'keyword' ? UNSUPPORTED_KEYWORDS.get(token.text) : undefined;
  const name = token.macro?.isPredefined ? token.macro.name : token.text;
  return feature && new ParseError(`unsupported.${feature}`, token, { name });
}
