import { getEndPosition, type Token } from '../lexer/token';
import { ParseError, type SyntaxMessageKey } from '../parse-error';

/** The errors that an unclosed block causes, often many lines after it. */
const UNCLOSED_BLOCK_ERROR_KEYS: readonly SyntaxMessageKey[] = [
  'unexpectedEnd',
  'nestedFunction',
  'unsupported.nestedFunctions',
  'elseWithoutIf',
  'statementsBeforeElse',
];

interface Block {
  opening: Token;
  /** The column at which the statement with the opening brace starts. */
  indentation: number;
  parent: Block | undefined;
  closing?: Token;
}

/** Negative when there are more closing brackets than opening ones. */
export function countUnclosed(tokens: readonly Token[], opening: string, closing: string): number {
  return tokens.reduce((count, { text }) => count + Number(text === opening) - Number(text === closing), 0);
}

/** Returns the blocks in the order in which they close, and the innermost one that does not. */
function pairBraces(tokens: readonly Token[]): { closedBlocks: Block[]; openBlock: Block | undefined } {
  const closedBlocks: Block[] = [];
  let openBlock: Block | undefined;
  let indentation = 1;
  let parenthesisDepth = 0;
  for (const token of tokens) {
    if (token.isLineStart && parenthesisDepth === 0) indentation = token.column;
    if (token.text === '(') parenthesisDepth++;
    else if (token.text === ')') parenthesisDepth--;
    else if (token.text === '{') openBlock = { opening: token, indentation, parent: openBlock };
    else if (token.text === '}' && openBlock) {
      closedBlocks.push({ ...openBlock, closing: token });
      openBlock = openBlock.parent;
    }
  }
  return { closedBlocks, openBlock };
}

/** The likely cause is the first block that is closed by a brace indented like an outer block. */
function findMissingClosingBrace(error: ParseError, tokensBefore: readonly Token[]): ParseError | undefined {
  const { closedBlocks, openBlock } = pairBraces(tokensBefore);
  const block =
    closedBlocks.find(
      ({ closing, indentation, parent }) =>
        parent && closing?.isLineStart && closing.column < indentation && closing.column <= parent.indentation,
    ) ?? (UNCLOSED_BLOCK_ERROR_KEYS.includes(error.key) ? openBlock : undefined);
  return block && new ParseError('missingClosingBrace', block.opening);
}

/** Returns the end of the line that `closing` is indented like, if that line could open a block but does not. */
function findBracelessHeader(tokens: readonly Token[], closing: Token): Token | undefined {
  let index = tokens.indexOf(closing) - 1;
  while (index > 0 && !(tokens[index].isLineStart && tokens[index].column <= closing.column)) index--;
  if (tokens[index]?.column !== closing.column) return undefined;
  while (tokens[index + 1].line === tokens[index].line) index++;
  return [';', '{', '}', ',', ':'].includes(tokens[index].text) ? undefined : tokens[index];
}

/** The unmatched brace is the first that is indented deeper than the block it closes, or that closes none. */
function findMissingOpeningBrace(tokens: readonly Token[]): ParseError | undefined {
  const indentations = new Map(
    pairBraces(tokens).closedBlocks.map(({ closing, indentation }) => [closing, indentation]),
  );
  const closing = tokens.find(
    (token) => token.text === '}' && token.isLineStart && token.column > (indentations.get(token) ?? 0),
  );
  const header = closing && findBracelessHeader(tokens, closing);
  return header && new ParseError('missingOpeningBrace', getEndPosition(header), { closingLine: closing.line });
}

/** If the braces do not balance, uses the indentation to find the one that is missing before `errorIndex`. */
export function findBraceCause(
  error: ParseError,
  tokens: readonly Token[],
  errorIndex: number,
): ParseError | undefined {
  const unclosedCount = countUnclosed(tokens, '{', '}');
  if (unclosedCount > 0) return findMissingClosingBrace(error, tokens.slice(0, errorIndex));
  const cause = unclosedCount < 0 ? findMissingOpeningBrace(tokens) : undefined;
  return cause && cause.position.line <= error.position.line ? cause : undefined;
}
