import type { Designator, Expression, Initializer, InitializerElement, InitializerList } from '../ast';
import { parseAssignment, parseConditional, readOperator } from './expressions';
import type { Parser } from './parser-state';
import { isAtLambda, parseArguments } from './primaries';
import { parseListItem } from './templates';
import {
  acceptToken,
  enterNesting,
  expectClosingBracket,
  expectName,
  expectToken,
  leaveNesting,
  peekToken,
  readToken,
  seekToken,
} from './token-cursor';

const NO_DESIGNATORS: readonly Designator[] = [];

/** direct-initializer = (arguments | initializer-list)? */
export function parseDirectInitializer(
  parser: Parser,
): Extract<Initializer, { kind: 'constructorArguments' | 'initializerList' }> | null {
  const { text, line, column } = parser.token;
  if (text === '(') return { kind: 'constructorArguments', args: parseArguments(parser), line, column };
  return text === '{' ? parseInitializerList(parser) : null;
}

/** initializer-clause = initializer-list | assignment */
export function parseInitializerClause(parser: Parser): Expression {
  return parser.token.text === '{' ? parseInitializerList(parser) : parseAssignment(parser);
}

/** initializer-list = "{" (designators list-item ","?)* "}" */
export function parseInitializerList(parser: Parser): InitializerList {
  const { line, column } = readToken(parser);
  const elements: InitializerElement[] = [];
  // Elements are siblings, so only the longest adds to the tree's depth.
  const initialOperatorCount = parser.operatorCount;
  let maxOperatorCount = initialOperatorCount;
  enterNesting(parser);
  while (parser.token.text !== '}') {
    parser.operatorCount = initialOperatorCount;
    elements.push({ designators: parseDesignators(parser), value: parseListItem(parser) });
    maxOperatorCount = Math.max(maxOperatorCount, parser.operatorCount);
    if (!acceptToken(parser, ',')) break;
  }
  expectClosingBracket(parser, '}');
  leaveNesting(parser);
  parser.operatorCount = maxOperatorCount;
  return { kind: 'initializerList', elements, line, column };
}

/** designators = (designator+ "=" | name ":")? */
function parseDesignators(parser: Parser): readonly Designator[] {
  const { kind, text: name, line, column } = parser.token;
  if (kind === 'identifier' && peekToken(parser, 1).text === ':') {
    // GNU's older `name: value`.
    seekToken(parser, parser.index + 2);
    return [{ kind: 'field', name, line, column }];
  }
  if (name !== '.' && (name !== '[' || isAtLambda(parser))) return NO_DESIGNATORS;
  const designators: Designator[] = [];
  while (parser.token.text === '.' || parser.token.text === '[') designators.push(parseDesignator(parser));
  expectToken(parser, '=');
  return designators;
}

/** designator = "." name | "[" conditional ("..." conditional)? "]" */
function parseDesignator(parser: Parser): Designator {
  const { text, line, column } = readOperator(parser);
  if (text === '.') return { kind: 'field', name: expectName(parser).text, line, column };
  const index = parseConditional(parser);
  const lastIndex = acceptToken(parser, '...') ? parseConditional(parser) : null;
  expectClosingBracket(parser, ']');
  return { kind: 'index', index, lastIndex, line, column };
}

/** initializer = "=" initializer-clause | direct-initializer */
export function parseInitializer(parser: Parser): Initializer | null {
  if (acceptToken(parser, '=')) return parseInitializerClause(parser);
  return parser.isCpp ? parseDirectInitializer(parser) : null;
}
