import type { Token } from '../lexer/token';
import { findOtherBoard } from '../other-boards';
import { ParseError, type SyntaxMessageKey } from '../parse-error';
import { countUnclosed, findBraceCause } from './brace-errors';

const SPECIFIC_PARENTHESIS_ERRORS: readonly SyntaxMessageKey[] = ['conditionNeedsParentheses', 'invalidForHeader'];

/** Attributes the error to a `#define` that ends in `;` or starts with `=`, if the line of the error uses one. */
function findMacroCause(error: ParseError, tokens: readonly Token[], errorIndex: number): ParseError | undefined {
  for (let index = errorIndex; index >= 0 && tokens[index].line >= error.position.line; index--) {
    const { macro, text, line: useLine } = tokens[index];
    if (!macro || macro.isPredefined || useLine !== error.position.line) continue;
    const { name, body } = macro;
    const lastToken = body[body.length - 1];
    if (text === '=' && body[0].text === '=') return new ParseError('macroWithEquals', body[0], { name, useLine });
    // A macro that forms a whole statement may end in a semicolon.
    const isStatement = [';', '{', '}'].includes(tokens[index - body.length]?.text);
    if (text === ';' && lastToken.text === ';' && !isStatement) {
      return new ParseError('macroWithSemicolon', lastToken, { name, useLine });
    }
  }
  return undefined;
}

/** Attributes the error to the unmatched `)` on its line, which shows that a `(` before it is missing. */
function findParenthesisCause(error: ParseError, tokens: readonly Token[]): ParseError | undefined {
  if (SPECIFIC_PARENTHESIS_ERRORS.includes(error.key) || countUnclosed(tokens, '(', ')') >= 0) return undefined;
  let depth = 0;
  for (const token of tokens.filter(({ line }) => line === error.position.line)) {
    if (token.text === '(') depth++;
    else if (token.text === ')' && --depth < 0) return new ParseError('extraClosingBracket', token, { bracket: ')' });
  }
  return undefined;
}

/** `For (int i = 0; ...)` reads as a call, and fails somewhere in its arguments. */
function findKeywordCause(error: ParseError, tokens: readonly Token[]): ParseError | undefined {
  const token = tokens.find(({ line }) => line === error.position.line);
  if (token?.text !== 'For' && token?.text !== 'FOR') return undefined;
  return new ParseError('misspelledWord', token, { name: token.text, suggestion: 'for' });
}

/** Attributes the error to a type or an attribute of another board, at or just before it. */
function findBoardCause(tokens: readonly Token[], errorIndex: number): ParseError | undefined {
  for (const token of tokens.slice(Math.max(0, errorIndex - 1), errorIndex + 1)) {
    const board = token.text.includes('_') && findOtherBoard(token.text);
    if (board) return new ParseError('otherBoard', token, { name: token.text, board });
  }
  return undefined;
}

/** Returns the mistake that led to `error` at `tokens[errorIndex]`, which may be `error` itself. */
export function findRootCause(error: ParseError, tokens: readonly Token[], errorIndex: number): ParseError {
  return (
    findBoardCause(tokens, errorIndex) ??
    findBraceCause(error, tokens, errorIndex) ??
    findMacroCause(error, tokens, errorIndex) ??
    findParenthesisCause(error, tokens) ??
    findKeywordCause(error, tokens) ??
    error
  );
}
