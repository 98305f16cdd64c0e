import type { Declaration, Expression } from '../ast';
import { STATEMENT_KEYWORDS } from '../lexer/keywords';
import { ParseError } from '../parse-error';
import { parseDeclaration } from './declarations';
import { findRootCause } from './error-causes';
import { parseExpression } from './expressions';
import { parseItems } from './item-lists';
import type { Parser } from './parser-state';
import { parseAttributes } from './specifiers';
import {
  acceptToken,
  createUnexpectedTokenError,
  enterNesting,
  leaveNesting,
  peekAfterBrackets,
  peekToken,
  seekToken,
} from './token-cursor';

/** file = file-item* */
export function parseFile(parser: Parser): Declaration[] {
  const declarations: Declaration[] = [];
  try {
    parseItems(parser, null, () => parseFileItem(parser, declarations));
  } catch (error) {
    throw error instanceof ParseError ? findRootCause(error, parser.tokens, parser.index) : error;
  }
  return declarations;
}

/**
 * directive-condition = expression
 *
 * Returns null unless the tokens are exactly one expression.
 */
export function parseDirectiveCondition(parser: Parser): Expression | null {
  try {
    const expression = parseExpression(parser);
    return parser.token.kind === 'end' ? expression : null;
  } catch (error) {
    if (error instanceof ParseError) return null;
    throw error;
  }
}

/** file-item = linkage-specification | declaration | ";" */
export function parseFileItem(parser: Parser, declarations: Declaration[]): void {
  if (acceptToken(parser, ';')) return;
  if (parser.token.text === '[') parseAttributes(parser);
  const { token } = parser;
  if (token.text === 'extern' && peekToken(parser, 1).kind === 'string') {
    return parseLinkageSpecification(parser, declarations);
  }
  if (token.text === '}') throw new ParseError('extraClosingBrace', token);
  if (isAtStatement(parser, declarations)) throw new ParseError('statementOutsideFunction', token);
  if (token.kind !== 'identifier' && token.kind !== 'keyword') {
    throw createUnexpectedTokenError(parser, 'unexpectedToken');
  }
  parseDeclaration(parser, declarations, 'file');
}

function isAtStatement(parser: Parser, declarations: readonly Declaration[]): boolean {
  const { token } = parser;
  if (token.kind !== 'identifier') return token.text === '{' || STATEMENT_KEYWORDS.includes(token.text);
  const next = peekToken(parser, 1);
  if (parser.typeNames.isType(token.text)) return next.text === '.';
  if (next.text === '=') return declarations.some((item) => item.kind === 'variable' && item.name === token.text);
  if (next.text !== '(') return next.kind === 'punctuator' && !['*', '&', '::', '<', ';'].includes(next.text);
  return peekAfterBrackets(parser, 1).text !== '{';
}

/**
 * linkage-specification = "extern" string ("{" file-item* "}" | file-item)
 *
 * `extern "C"` changes only how a linker spells names.
 */
function parseLinkageSpecification(parser: Parser, declarations: Declaration[]): void {
  const { hasCLinkage } = parser;
  parser.hasCLinkage = peekToken(parser, 1).text === '"C"';
  seekToken(parser, parser.index + 2);
  enterNesting(parser);
  if (acceptToken(parser, '{')) while (!acceptToken(parser, '}')) parseFileItem(parser, declarations);
  else parseFileItem(parser, declarations);
  leaveNesting(parser);
  parser.hasCLinkage = hasCLinkage;
}
