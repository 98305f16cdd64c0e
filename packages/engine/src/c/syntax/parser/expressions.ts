import type { ArithmeticOperator, BinaryOperator, Expression, TypeNode, UnaryOperator } from '../ast';
import type { Token } from '../lexer/token';
import { MAX_CHAIN_LENGTH } from '../limits';
import { ParseError } from '../parse-error';
import { parseTypeId, parseUnqualifiedName } from './declarators';
import { parseInitializerClause, parseInitializerList } from './initializers';
import { isTypeStart, parseScope } from './names';
import type { Parser } from './parser-state';
import { parseArguments, parsePrimary } from './primaries';
import { parseTemplateArguments } from './templates';
import {
  acceptToken,
  enterNesting,
  expectClosingBracket,
  expectName,
  expectToken,
  isAtKeyword,
  leaveNesting,
  peekAfterBrackets,
  peekToken,
  readToken,
} from './token-cursor';

/** From the loosest binding to the tightest. */
const PRECEDENCE_LEVELS: readonly BinaryOperator[][] = [
  ['||'],
  ['&&'],
  ['|'],
  ['^'],
  ['&'],
  ['==', '!='],
  ['<', '<=', '>', '>='],
  ['<<', '>>'],
  ['+', '-'],
  ['*', '/', '%'],
];

const BINARY_OPERATORS = new Map<string, { operator: BinaryOperator; precedence: number }>(
  PRECEDENCE_LEVELS.flatMap((level, precedence) =>
    level.map((operator) => [operator, { operator, precedence }] as const),
  ),
);

const ASSIGNMENT_OPERATORS = new Map<string, ArithmeticOperator | null>([
  ['=', null],
  ...(['+', '-', '*', '/', '%', '<<', '>>', '&', '|', '^'] as const).map(
    (operator) => [`${operator}=`, operator] as const,
  ),
]);

const PREFIX_OPERATORS = new Map<string, UnaryOperator | '++' | '--'>(
  (['+', '-', '!', '~', '*', '&', '++', '--'] as const).map((operator) => [operator, operator]),
);

/** expression = assignment ("," assignment)* */
export function parseExpression(parser: Parser): Expression {
  let left = parseAssignment(parser);
  while (parser.token.text === ',') {
    const { line, column } = readOperator(parser);
    left = { kind: 'binary', operator: ',', left, right: parseAssignment(parser), line, column };
  }
  return left;
}

/** assignment = conditional (assignment-operator initializer-clause)? */
export function parseAssignment(parser: Parser): Expression {
  enterNesting(parser);
  let expression = parseConditional(parser);
  const operator = ASSIGNMENT_OPERATORS.get(parser.token.text);
  if (operator !== undefined) {
    const { line, column } = readOperator(parser);
    const value = parser.isCpp ? parseInitializerClause(parser) : parseAssignment(parser);
    expression = { kind: 'assignment', operator, target: expression, value, isParenthesized: false, line, column };
  }
  leaveNesting(parser);
  return expression;
}

/** conditional = binary ("?" expression ":" assignment)? */
export function parseConditional(parser: Parser): Expression {
  const condition = parseBinary(parser, 0);
  if (parser.token.text !== '?') return condition;
  if (peekToken(parser, 1).text === ':') throw new ParseError('unsupported.keyword', parser.token, { name: 'a ?: b' });
  const { line, column } = readOperator(parser);
  const consequent = parseExpression(parser);
  expectToken(parser, ':');
  return { kind: 'conditional', condition, consequent, alternate: parseAssignment(parser), line, column };
}

function countOperator(parser: Parser): void {
  if (++parser.operatorCount > MAX_CHAIN_LENGTH) {
    throw new ParseError('expressionTooLong', parser.token, { limit: MAX_CHAIN_LENGTH });
  }
}

export function readOperator(parser: Parser): Token {
  countOperator(parser);
  return readToken(parser);
}

/** binary = unary (binary-operator unary)* */
function parseBinary(parser: Parser, minPrecedence: number): Expression {
  let left = parseUnary(parser);
  for (;;) {
    const entry = BINARY_OPERATORS.get(parser.token.text);
    if (entry === undefined || entry.precedence < minPrecedence || parser.index === parser.closingAngleIndex) {
      return left;
    }
    const { line, column } = readOperator(parser);
    left = {
      kind: 'binary',
      operator: entry.operator,
      left,
      right: parseBinary(parser, entry.precedence + 1),
      line,
      column,
    };
  }
}

/** unary = cast | prefix-operator unary | "sizeof" sizeof-operand | "delete" "[]"? unary | postfix */
function parseUnary(parser: Parser): Expression {
  const { kind, text, line, column } = parser.token;
  if (kind === 'punctuator') {
    if (text === '(' && isTypeStart(parser, parser.index + 1, false)) return parseCast(parser);
    const operator = PREFIX_OPERATORS.get(text);
    if (operator !== undefined) {
      readToken(parser);
      const operand = parseOperand(parser);
      return operator === '++' || operator === '--'
        ? { kind: 'update', operator, isPrefix: true, operand, line, column }
        : { kind: 'unary', operator, operand, line, column };
    }
  } else if (kind === 'keyword') {
    if (text === 'sizeof' && peekToken(parser, 1).text === '...') return parsePackSize(parser);
    if (acceptToken(parser, 'sizeof')) return { kind: 'sizeof', type: parseSizeofOperand(parser), line, column };
    if (acceptToken(parser, 'delete')) {
      const isArray = acceptToken(parser, '[');
      if (isArray) expectClosingBracket(parser, ']');
      return { kind: 'delete', isArray, operand: parseOperand(parser), line, column };
    }
  }
  return parsePostfix(parser, parsePrimary(parser));
}

/** pack-size = "sizeof" "..." "(" name ")" */
function parsePackSize(parser: Parser): Expression {
  const { line, column } = readToken(parser);
  readToken(parser);
  expectToken(parser, '(');
  const name = expectName(parser).text;
  expectClosingBracket(parser, ')');
  return { kind: 'packSize', name, line, column };
}

/** operand = unary */
function parseOperand(parser: Parser): Expression {
  enterNesting(parser);
  const operand = parseUnary(parser);
  leaveNesting(parser);
  return operand;
}

/** parenthesized-type = "(" type-id ")" */
function parseParenthesizedType(parser: Parser): TypeNode {
  readToken(parser);
  const type = parseTypeId(parser);
  expectClosingBracket(parser, ')');
  return type;
}

/** cast = parenthesized-type (operand | initializer-list) */
function parseCast(parser: Parser): Expression {
  const { line, column } = parser.token;
  const type = parseParenthesizedType(parser);
  if (parser.token.text !== '{') return { kind: 'cast', type, operand: parseOperand(parser), line, column };
  return parsePostfix(parser, {
    kind: 'compoundLiteral',
    type,
    initializer: parseInitializerList(parser),
    line,
    column,
  });
}

/** sizeof-operand = parenthesized-type | operand */
function parseSizeofOperand(parser: Parser): TypeNode {
  const { text, line, column } = parser.token;
  if (text === '(' && isTypeStart(parser, parser.index + 1, false) && peekAfterBrackets(parser, 0).text !== '{') {
    return parseParenthesizedType(parser);
  }
  return { kind: 'typeof', operand: parseOperand(parser), isConst: false, isVolatile: false, line, column };
}

/** postfix = primary (arguments | "[" expression "]" | member-access | "++" | "--")* */
function parsePostfix(parser: Parser, primary: Expression): Expression {
  let expression = primary;
  for (;;) {
    const { text } = parser.token;
    const { line, column } = expression;
    if (text === '(') {
      countOperator(parser);
      expression = { kind: 'call', callee: expression, args: parseArguments(parser), line, column };
    } else if (text === '[') {
      readOperator(parser);
      expression = { kind: 'index', object: expression, index: parseExpression(parser), line, column };
      expectClosingBracket(parser, ']');
    } else if (text === '.' || text === '->') {
      expression = parseMemberAccess(parser, expression);
    } else if ((text === '++' || text === '--') && !isAtNextStatement(parser)) {
      readOperator(parser);
      expression = { kind: 'update', operator: text, isPrefix: false, operand: expression, line, column };
    } else {
      return expression;
    }
  }
}

/** `++count` on a new line starts a statement, even if the line before lacks its semicolon. */
function isAtNextStatement(parser: Parser): boolean {
  return parser.token.isLineStart && peekToken(parser, 1).kind === 'identifier';
}

/** member-access = ("." | "->") scope unqualified-name */
function parseMemberAccess(parser: Parser, object: Expression): Expression {
  const isArrow = readOperator(parser).text === '->';
  if (isAtKeyword(parser, 'template')) readToken(parser);
  const scope = parseScope(parser);
  const { text, line, column } = parser.token;
  if (text === '*') throw new ParseError('unsupported.memberPointers', parser.token);
  if (text === '~') throw new ParseError('unsupported.destructorCalls', parser.token);
  return {
    kind: 'member',
    object,
    isArrow,
    scope,
    name: parseUnqualifiedName(parser),
    templateArguments: parseTemplateArguments(parser),
    line,
    column,
  };
}
