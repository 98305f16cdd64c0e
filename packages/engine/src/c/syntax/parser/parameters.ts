import type { FunctionTypeNode, Parameter, TypeNode } from '../ast';
import { ParseError } from '../parse-error';
import { parseDeclarator, parsePointerOperators, parseTypeId } from './declarators';
import { parseInitializerClause } from './initializers';
import { isTypeStart } from './names';
import type { Parser } from './parser-state';
import { parseRequiredType } from './specifiers';
import { findTemplateParameter } from './templates';
import {
  acceptToken,
  enterNesting,
  expectClosingBracket,
  expectName,
  expectSemicolon,
  expectToken,
  leaveNesting,
  peekToken,
  readToken,
  skipBrackets,
} from './token-cursor';
import { createBuiltinType } from './type-nodes';

/** function-suffix = "(" (parameters | old-style-parameters) function-qualifiers */
export function parseFunctionType(parser: Parser, returnType: TypeNode): FunctionTypeNode {
  const { line, column } = parser.token;
  expectToken(parser, '(');
  enterNesting(parser);
  const hasUnspecifiedParameters = !parser.isCpp && parser.token.text === ')';
  const parameters = isAtOldStyleParameters(parser) ? parseOldStyleParameters(parser) : parseParameters(parser);
  const isVariadic = peekToken(parser, -2).text === '...';
  leaveNesting(parser);
  const type: FunctionTypeNode = {
    kind: 'function',
    returnType,
    parameters,
    isVariadic,
    hasUnspecifiedParameters,
    isConst: false,
    isVolatile: false,
    line,
    column,
  };
  if (parser.isCpp && parser.token.text !== '{') parseFunctionQualifiers(parser, type);
  return type;
}

/** function-qualifiers = "const"? "volatile"? "noexcept"? ("->" type-id)? */
function parseFunctionQualifiers(parser: Parser, type: FunctionTypeNode): void {
  // A `const` that starts the next declaration follows a prototype that lacks its semicolon.
  if (parser.token.isLineStart && peekToken(parser, 1).kind !== 'punctuator') return;
  type.isConst = acceptToken(parser, 'const');
  type.isVolatile = acceptToken(parser, 'volatile');
  if (acceptToken(parser, 'noexcept') && parser.token.text === '(') skipBrackets(parser);
  if (acceptToken(parser, '->')) type.returnType = parseTypeId(parser);
}

/** parameters = ("void" | parameter ("," parameter)* (","? "...")?)? ")" */
function parseParameters(parser: Parser): Parameter[] {
  const parameters: Parameter[] = [];
  if (parser.token.text === 'void' && peekToken(parser, 1).text === ')') readToken(parser);
  if (parser.token.text !== ')' && parser.token.text !== '{') {
    do {
      if (parser.token.text !== '...') parameters.push(parseParameter(parser));
    } while (!acceptToken(parser, '...') && acceptToken(parser, ','));
  }
  expectClosingBracket(parser, ')');
  return parameters;
}

/** parameter = type "..."? declarator ("=" initializer-clause)? */
function parseParameter(parser: Parser): Parameter {
  const { token } = parser;
  if (
    token.kind === 'identifier' &&
    !parser.typeNames.isType(token.text) &&
    [',', ')'].includes(peekToken(parser, 1).text)
  ) {
    throw new ParseError('missingParameterType', token, { name: token.text });
  }
  const base = { type: parseRequiredType(parser), isProgmem: false };
  const isPack = findTemplateParameter(parser, base.type)?.isPack;
  if (isPack) {
    parsePointerOperators(parser, base);
    expectToken(parser, '...');
  }
  const { name, type, line, column } = parseDeclarator(parser, base.type, 'optional');
  const defaultValue = parser.isCpp && acceptToken(parser, '=') ? parseInitializerClause(parser) : null;
  return { name: name || null, type, defaultValue, isPack, line, column };
}

function isAtOldStyleParameters(parser: Parser): boolean {
  if (parser.isCpp || parser.token.kind !== 'identifier' || parser.typeNames.isType(parser.token.text)) return false;
  let offset = 1;
  while (peekToken(parser, offset).text === ',') offset += 2;
  return peekToken(parser, offset).text === ')' && isTypeStart(parser, parser.index + offset + 1, true);
}

/** old-style-parameters = name ("," name)* ")" (type declarator ("," declarator)* ";")* */
function parseOldStyleParameters(parser: Parser): Parameter[] {
  const parameters = new Map<string, Parameter>();
  do {
    const token = expectName(parser);
    const { text: name, line, column } = token;
    parameters.set(name, { name, type: createBuiltinType('int', token), defaultValue: null, line, column });
  } while (acceptToken(parser, ','));
  expectClosingBracket(parser, ')');
  while (parser.token.text !== '{') {
    const baseType = parseRequiredType(parser);
    do {
      const { name, type } = parseDeclarator(parser, baseType, 'named');
      const parameter = parameters.get(name);
      if (!parameter) throw new ParseError('unexpectedToken', baseType, { found: name });
      parameter.type = type;
    } while (acceptToken(parser, ','));
    expectSemicolon(parser);
  }
  return Array.from(parameters.values());
}
