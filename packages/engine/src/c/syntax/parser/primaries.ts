import { quoteCString } from '../../../utilities';
import type { Expression, NewExpression, StringLiteral, TypeNode } from '../ast';
import { BUILTIN_TYPE_KEYWORDS } from '../lexer/keywords';
import { appendLiteralBytes, parseNumberLiteral } from '../lexer/literals';
import { deriveToken } from '../lexer/token';
import { ParseError } from '../parse-error';
import { parseArrayType, parsePointerOperators, parseTypeId, parseUnqualifiedName } from './declarators';
import { parseAssignment, parseExpression } from './expressions';
import { parseDirectInitializer } from './initializers';
import { parseLambda } from './lambdas';
import { findTypeNameEnd, parseQualifiedName, parseScope } from './names';
import type { Parser } from './parser-state';
import { parseRequiredType } from './specifiers';
import { parseBlock } from './statements';
import { expectClosingAngle, parseListItem, parseTemplateArguments } from './templates';
import {
  acceptToken,
  createMissingTokenError,
  createUnexpectedTokenError,
  expectClosingBracket,
  expectToken,
  peekAfterBrackets,
  peekToken,
  readToken,
} from './token-cursor';
import { combineTypeKeywords, createNamedType } from './type-nodes';

/** primary = literal | name-expression | construction | keyword-expression | parenthesized | lambda */
export function parsePrimary(parser: Parser): Expression {
  const { token } = parser;
  switch (token.text === '::' ? 'identifier' : token.kind) {
    case 'identifier':
      if (findTypeNameEnd(parser, parser.index) < 0) return parseName(parser);
      return parseConstruction(parser, createNamedType(parseQualifiedName(parser), null, token));
    case 'number':
      return parseNumberLiteral(readToken(parser));
    case 'string':
      return parseStringLiteral(parser);
    case 'character': {
      const bytes: number[] = [];
      appendLiteralBytes(bytes, readToken(parser));
      if (bytes.length === 0) throw new ParseError('emptyCharacter', token);
      return { kind: 'character', bytes, line: token.line, column: token.column };
    }
    case 'keyword':
      return parseKeywordExpression(parser);
  }
  if (token.text === '(') return parseParenthesized(parser);

  if (token.text !== '[') throw createMissingValueError(parser);
  if (!isAtLambda(parser)) throw new ParseError('bracketsForList', token);
  return parseLambda(parser);
}

/** The cursor must be at a `[`. */
export function isAtLambda(parser: Parser): boolean {
  return parser.isCpp && ['(', '{'].includes(peekAfterBrackets(parser, 0).text);
}

/** arguments = "(" (list-item ("," list-item)*)? ")" */
export function parseArguments(parser: Parser): Expression[] {
  const args: Expression[] = [];
  expectToken(parser, '(');
  if (parser.token.text !== ')' && parser.token.text !== ';') {
    do args.push(parseListItem(parser));
    while (acceptToken(parser, ','));
  }
  expectClosingBracket(parser, ')');
  return args;
}

/** string-literal = string+ */
export function parseStringLiteral(parser: Parser): StringLiteral {
  const { line, column } = parser.token;
  const bytes: number[] = [];
  while (parser.token.kind === 'string') appendLiteralBytes(bytes, readToken(parser));
  return { kind: 'string', bytes, line, column };
}

/** name-expression = scope unqualified-name template-arguments */
function parseName(parser: Parser): Expression {
  const { line, column } = parser.token;
  return {
    kind: 'name',
    scope: parseScope(parser),
    name: parseUnqualifiedName(parser),
    templateArguments: parseTemplateArguments(parser),
    line,
    column,
  };
}

/** parenthesized = "(" (expression | block) ")" */
function parseParenthesized(parser: Parser): Expression {
  expectToken(parser, '(');
  const { text, line, column } = parser.token;
  const expression: Expression =
    text === '{' ? { kind: 'statementExpression', body: parseBlock(parser), line, column } : parseExpression(parser);
  expectClosingBracket(parser, ')');
  if (expression.kind === 'assignment') expression.isParenthesized = true;
  return expression;
}

/** construction = type direct-initializer */
function parseConstruction(parser: Parser, type: TypeNode): Expression {
  const { line, column } = type;
  const initializer = parser.isCpp ? parseDirectInitializer(parser) : null;
  if (initializer?.kind === 'initializerList') return { kind: 'compoundLiteral', type, initializer, line, column };
  if (initializer) return { kind: 'construct', type, args: initializer.args, line, column };
  throw new ParseError(parser.token.text === '.' ? 'typeAsObject' : 'typeAsValue', type, {
    name: peekToken(parser, -1).text,
  });
}

/** keyword-expression = construction | "true" | "false" | "this" | "nullptr" | new | named-cast | built-in */
function parseKeywordExpression(parser: Parser): Expression {
  const { token } = parser;
  const { text, line, column } = token;
  if (BUILTIN_TYPE_KEYWORDS.has(text)) {
    return parseConstruction(parser, combineTypeKeywords([readToken(parser).text], token));
  }
  switch (text) {
    case 'true':
    case 'false':
      readToken(parser);
      return { kind: 'boolean', value: text === 'true', line, column };
    case 'this':
    case 'nullptr':
      readToken(parser);
      return { kind: text, line, column };
    case 'new':
      return parseNew(parser);
    case 'operator':
      return parseName(parser);
    case 'static_cast':
    case 'reinterpret_cast':
    case 'const_cast': {
      readToken(parser);
      expectToken(parser, '<');
      const type = parseTypeId(parser);
      expectClosingAngle(parser);
      return { kind: 'cast', type, operand: parseParenthesized(parser), line, column };
    }
    case '__func__': {
      const bytes: number[] = [];
      appendLiteralBytes(bytes, deriveToken(readToken(parser), 'string', quoteCString(parser.functionName)));
      return { kind: 'string', bytes, line, column };
    }
    case '__builtin_va_arg': {
      readToken(parser);
      expectToken(parser, '(');
      const list = parseAssignment(parser);
      expectToken(parser, ',');
      const type = parseTypeId(parser);
      expectClosingBracket(parser, ')');
      return { kind: 'variadicArgument', list, type, line, column };
    }
  }
  throw createMissingValueError(parser);
}

/** new = "new" type pointer-operators array-suffixes direct-initializer */
function parseNew(parser: Parser): NewExpression {
  const { line, column } = readToken(parser);
  if (parser.token.text === '(') throw new ParseError('unsupported.keyword', parser.token, { name: 'new (…)' });
  const declarator = { type: parseRequiredType(parser), isProgmem: false };
  parsePointerOperators(parser, declarator);
  const type = parser.token.text === '[' ? parseArrayType(parser, declarator.type) : declarator.type;
  const initializer = parseDirectInitializer(parser);
  if (type.kind !== 'array') return { kind: 'new', type, arrayLength: null, initializer, line, column };
  if (!type.length) throw new ParseError('expectedValue', type, { previous: '[' });
  return { kind: 'new', type: type.element, arrayLength: type.length, initializer, line, column };
}

function createMissingValueError(parser: Parser): ParseError {
  const { token } = parser;
  const previous = peekToken(parser, -1);
  const operator = ['==', '!=', '<=', '>=', '&&', '||', '+=', '-='].find(
    (candidate) => candidate === previous.text + token.text || candidate === token.text + previous.text,
  );
  if (operator && token.kind !== 'end') return new ParseError('misspelledOperator', previous, { operator });
  if (['{', '}', ';'].includes(previous.text)) return createUnexpectedTokenError(parser, 'unexpectedToken');
  return createMissingTokenError(parser, 'expectedValue', '');
}
