import { ParseError } from '../parse-error';
import type { Parser } from './parser-state';
import { acceptToken, readToken, seekToken, skipBrackets } from './token-cursor';

/** Skips a block, or else the tokens up to the end of the statement, the end of the line or the next brace. */
function skipItem(parser: Parser): void {
  if (parser.token.text === '{') return skipBrackets(parser);
  while (readToken(parser).text !== ';') {
    const { kind, text, isLineStart } = parser.token;
    if (kind === 'end' || isLineStart || text === '{' || text === '}') return;
  }
}

/**
 * items = item* terminator
 *
 * A null `terminator` is the end of the tokens. A tolerant parser omits each item that has an error.
 */
export function parseItems(parser: Parser, terminator: '}' | null, parseItem: () => void): void {
  const { isTolerant } = parser.environment;
  while (!(terminator && acceptToken(parser, terminator))) {
    if (parser.token.kind === 'end' && (isTolerant || !terminator)) return;
    const { index, nestingDepth, recordName, templateParameters, closingAngleIndex } = parser;
    try {
      parseItem();
    } catch (error) {
      if (!isTolerant || !(error instanceof ParseError) || --parser.remainingRecoveryCount < 0) throw error;
      Object.assign(parser, { nestingDepth, recordName, templateParameters, closingAngleIndex });
      seekToken(parser, index);
      skipItem(parser);
    }
  }
}
