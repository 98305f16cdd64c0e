import type { DeclarationStatement, Expression, SourcePosition, Statement } from '../ast';
import { MAX_CHAIN_LENGTH } from '../limits';
import { ParseError } from '../parse-error';
import { parseExpression } from './expressions';
import { parseInitializer, parseInitializerClause } from './initializers';
import { isTypeStart } from './names';
import type { Parser } from './parser-state';
import { createBlock, parseBody, parseSimpleStatement } from './statements';
import {
  acceptToken,
  countInBrackets,
  expectClosingBracket,
  expectSemicolon,
  expectToken,
  peekAfterBrackets,
  peekToken,
  readToken,
} from './token-cursor';
import { EMPTY_SCOPE } from './type-nodes';
import { parseSingleVariable } from './variables';

/** `declaration` is set for C++'s `if (int x = f())`, whose `value` is then the variable. */
interface Condition {
  value: Expression;
  declaration: DeclarationStatement | null;
}

/** condition = keyword "(" (expression | single-variable initializer) ")" */
function parseCondition(parser: Parser): Condition {
  const keyword = readToken(parser);
  parser.operatorCount = 0;
  if (!acceptToken(parser, '(')) throw new ParseError('conditionNeedsParentheses', keyword, { keyword: keyword.text });
  let condition: Condition;
  if (parser.isCpp && isTypeStart(parser, parser.index, false)) {
    const typeToken = parser.token;
    const variable = parseSingleVariable(parser);
    const { name, line, column } = variable;
    variable.initializer = parseInitializer(parser);
    if (!variable.initializer) throw new ParseError('typeAsValue', typeToken, { name: typeToken.text });
    const declaration: DeclarationStatement = { kind: 'declaration', declarations: [variable], line, column };
    condition = { value: { kind: 'name', scope: EMPTY_SCOPE, name, line, column }, declaration };
  } else {
    condition = { value: parseExpression(parser), declaration: null };
  }
  expectClosingBracket(parser, ')');
  if (parser.token.text !== '{' && ['&&', '||', '==', '!=', '<', '<=', '>', '>='].includes(parser.token.text)) {
    throw new ParseError('conditionNeedsParentheses', parser.token, { keyword: keyword.text });
  }
  return condition;
}

function prependDeclaration(parser: Parser, { declaration }: Condition, statement: Statement): Statement {
  return declaration ? createBlock(parser, [declaration, statement], statement) : statement;
}

/** if = condition body ("else" else-body)? */
export function parseIf(parser: Parser): Statement {
  const { line, column } = parser.token;
  const condition = parseCondition(parser);
  const consequent = parseBody(parser);
  const alternate = acceptToken(parser, 'else') ? parseElse(parser) : null;
  return prependDeclaration(parser, condition, {
    kind: 'if',
    condition: condition.value,
    consequent,
    alternate,
    line,
    column,
  });
}

/**
 * else-body = if | body
 *
 * An `else if` chain looks flat to its author, so it does not count as nesting.
 */
function parseElse(parser: Parser): Statement {
  if (parser.token.text === '(' && peekAfterBrackets(parser, 0).text === '{') {
    throw new ParseError('elseWithCondition', parser.token);
  }
  if (parser.token.text !== 'if') return parseBody(parser);
  if (++parser.elseIfDepth > MAX_CHAIN_LENGTH) {
    throw new ParseError('tooManyBranches', parser.token, { limit: MAX_CHAIN_LENGTH });
  }
  const statement = parseIf(parser);
  parser.elseIfDepth--;
  return statement;
}

/** switch = condition body */
export function parseSwitch(parser: Parser): Statement {
  const { line, column } = parser.token;
  const condition = parseCondition(parser);
  const statement = parseBody(parser);
  const body = statement.kind === 'block' ? statement : createBlock(parser, [statement], statement);
  return prependDeclaration(parser, condition, { kind: 'switch', discriminant: condition.value, body, line, column });
}

/** while = condition body */
export function parseWhile(parser: Parser): Statement {
  const { line, column } = parser.token;
  const condition = parseCondition(parser);
  const body = parseBody(parser);
  if (!condition.declaration) return { kind: 'while', condition: condition.value, body, line, column };
  const alternate: Statement = { kind: 'break', line, column };
  const iteration = prependDeclaration(parser, condition, {
    kind: 'if',
    condition: condition.value,
    consequent: body,
    alternate,
    line,
    column,
  });
  return { kind: 'for', initializer: null, condition: null, update: null, body: iteration, line, column };
}

/** do-while = "do" body condition ";" */
export function parseDoWhile(parser: Parser): Statement {
  const { line, column } = readToken(parser);
  const body = parseBody(parser);
  if (parser.token.text !== 'while') expectToken(parser, 'while');
  const typeToken = peekToken(parser, 2);
  const { value: condition, declaration } = parseCondition(parser);
  if (declaration) throw new ParseError('typeAsValue', typeToken, { name: typeToken.text });
  expectSemicolon(parser);
  return { kind: 'doWhile', body, condition, line, column };
}

/** for = "for" "(" (range-for | counting-for) */
export function parseFor(parser: Parser): Statement {
  const keyword = readToken(parser);
  if (parser.token.text !== '(') throw new ParseError('invalidForHeader', keyword);
  const semicolonCount = countInBrackets(parser, ';');
  const isRangeFor = parser.isCpp && semicolonCount === 0 && countInBrackets(parser, ':') > 0;
  if (!isRangeFor && semicolonCount < 2) throw new ParseError('invalidForHeader', keyword);
  readToken(parser);
  parser.typeNames.enterScope();
  const statement = isRangeFor ? parseRangeFor(parser, keyword) : parseCountingFor(parser, keyword);
  parser.typeNames.leaveScope();
  return statement;
}

/** range-for = single-variable ":" initializer-clause ")" body */
function parseRangeFor(parser: Parser, { line, column }: SourcePosition): Statement {
  const variable = parseSingleVariable(parser);
  expectToken(parser, ':');
  const range = parseInitializerClause(parser);
  expectClosingBracket(parser, ')');
  return { kind: 'rangeFor', variable, range, body: parseBody(parser), line, column };
}

/** counting-for = (simple-statement | ";") expression? ";" expression? ")" body */
function parseCountingFor(parser: Parser, { line, column }: SourcePosition): Statement {
  const initializer = acceptToken(parser, ';') ? null : parseSimpleStatement(parser);
  const condition = parser.token.text === ';' ? null : parseExpression(parser);
  expectSemicolon(parser);
  const update = parser.token.text === ')' ? null : parseExpression(parser);
  if (parser.token.text === ';' && peekToken(parser, 1).text === ')') {
    throw new ParseError('invalidForHeader', parser.token);
  }
  expectClosingBracket(parser, ')');
  return { kind: 'for', initializer, condition, update, body: parseBody(parser), line, column };
}
