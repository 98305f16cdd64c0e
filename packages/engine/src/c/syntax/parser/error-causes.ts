import type { Token } from '../lexer/token';
import { ParseError, type SyntaxMessageKey } from '../parse-error';

/** The errors that an unclosed block causes, often many lines after it. */
const UNCLOSED_BLOCK_SYMPTOMS: readonly SyntaxMessageKey[] = [
  'unexpectedEnd',
  'nestedFunction',
  'unsupported.nestedFunctions',
  'elseWithoutIf',
  'statementsBeforeElse',
];

/** Blames a `#define` that ends in `;` or starts with `=`, if the line of the error uses one. */
function findMacroCause(error: ParseError, tokens: readonly Token[], errorIndex: number): ParseError | undefined {
  for (let index = errorIndex; index >= 0 && tokens[index].line >= error.position.line; index--) {
    const { macro, text, line: useLine } = tokens[index];
    if (!macro || macro.isPredefined || useLine !== error.position.line) continue;
    const { name, body } = macro;
    const lastToken = body[body.length - 1];
    if (text === '=' && body[0].text === '=') return new ParseError('macroWithEquals', body[0], { name, useLine });
    // A macro that stands as a whole statement may well end in a semicolon.
    const isStatement = [';', '{', '}'].includes(tokens[index - body.length]?.text);
    if (text === ';' && lastToken.text === ';' && !isStatement) {
      return new ParseError('macroWithSemicolon', lastToken, { name, useLine });
    }
  }
  return undefined;
}

/**
 * Returns the `{` that most likely lacks its `}`: the first that is closed by a brace indented like an outer block, or
 * else the innermost that is still open at `errorIndex`.
 */
function findUnclosedBrace(tokens: readonly Token[], errorIndex: number): Token | undefined {
  const openBlocks: { brace: Token; indentation: number }[] = [];
  let indentation = 1;
  let parenthesisDepth = 0;
  for (const token of tokens.slice(0, errorIndex)) {
    if (token.isLineStart && parenthesisDepth === 0) indentation = token.column;
    if (token.text === '(') parenthesisDepth++;
    else if (token.text === ')') parenthesisDepth--;
    else if (token.text === '{') openBlocks.push({ brace: token, indentation });
    if (token.text !== '}') continue;
    const block = openBlocks.pop();
    const outerBlock = openBlocks[openBlocks.length - 1];
    if (block && token.isLineStart && token.column < block.indentation && token.column <= outerBlock?.indentation) {
      return block.brace;
    }
  }
  return openBlocks.pop()?.brace;
}

function findBraceCause(error: ParseError, tokens: readonly Token[], errorIndex: number): ParseError | undefined {
  if (!UNCLOSED_BLOCK_SYMPTOMS.includes(error.key)) return undefined;
  const balance = tokens.reduce((sum, { text }) => sum + Number(text === '{') - Number(text === '}'), 0);
  const brace = balance > 0 ? findUnclosedBrace(tokens, errorIndex) : undefined;
  return brace && new ParseError('missingClosingBrace', brace);
}

/** `For (int i = 0; ...)` reads as a call, and fails somewhere in its arguments. */
function findKeywordCause(error: ParseError, tokens: readonly Token[]): ParseError | undefined {
  const token = tokens.find(({ line }) => line === error.position.line);
  if (token?.text !== 'For' && token?.text !== 'FOR') return undefined;
  return new ParseError('misspelledWord', token, { name: token.text, suggestion: 'for' });
}

/** Returns the mistake that led to `error` at `tokens[errorIndex]`, which may be `error` itself. */
export function findRootCause(error: ParseError, tokens: readonly Token[], errorIndex: number): ParseError {
  return (
    findBraceCause(error, tokens, errorIndex) ??
    findMacroCause(error, tokens, errorIndex) ??
    findKeywordCause(error, tokens) ??
    error
  );
}
