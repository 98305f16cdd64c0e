import type { FunctionDeclaration, FunctionTypeNode, MemberInitializer } from '../ast';
import { ParseError } from '../parse-error';
import { getSegmentName } from '../scope-segments';
import type { DeclarationContext } from './declarations';
import { type Declarator, parsePointerOperators } from './declarators';
import { parseDirectInitializer } from './initializers';
import { createUnknownTypeError, parseQualifiedName, parseScope } from './names';
import { parseFunctionType } from './parameters';
import type { Parser } from './parser-state';
import { getStorageClass, parseRequiredType, type Specifiers } from './specifiers';
import { parseBlock } from './statements';
import { declareTemplateName } from './templates';
import {
  acceptToken,
  createMissingTokenError,
  expectSemicolon,
  expectToken,
  peekToken,
  readToken,
  seekToken,
  skipBrackets,
} from './token-cursor';
import { createBuiltinType } from './type-nodes';

const SPECIAL_DEFINITIONS = new Map<string, FunctionDeclaration['specialDefinition']>([
  ['0', 'pure'],
  ['default', 'default'],
  ['delete', 'delete'],
]);

/** function-body = (":" member-initializer ("," member-initializer)*)? block */
export function parseFunctionBody(parser: Parser, declaration: FunctionDeclaration): void {
  const { functionName, recordName, templateParameters } = parser;
  parser.templateParameters = null;
  parser.functionName = declaration.name;
  parser.recordName = null;
  parser.typeNames.enterRecordScope(declaration.scope);
  for (const { name } of declaration.type.parameters) if (name) parser.typeNames.declareName(name, false);
  if (acceptToken(parser, ':')) {
    do declaration.memberInitializers.push(parseMemberInitializer(parser));
    while (acceptToken(parser, ','));
  }
  declaration.body = parseBlock(parser);
  parser.typeNames.leaveScope();
  parser.functionName = functionName;
  parser.recordName = recordName;
  parser.templateParameters = templateParameters;
}

/**
 * untyped-function = scope ("~"? name | "operator" type) function-suffix (function-body | ";")
 *
 * Parses a constructor, a destructor, a conversion operator, or an old-style `main() {}` that returns int.
 */
export function parseUntypedFunction(
  parser: Parser,
  specifiers: Specifiers,
  context: DeclarationContext,
): FunctionDeclaration {
  const startIndex = parser.index;
  const scope = parseScope(parser);
  const className = parser.isCpp ? (getSegmentName(scope[scope.length - 1]) ?? parser.recordName) : null;
  const { kind, text, line, column } = parser.token;
  const declarator: Declarator = {
    scope,
    name: text,
    type: createBuiltinType('void', parser.token),
    isProgmem: false,
    line,
    column,
  };
  const isCall = kind === 'identifier' && peekToken(parser, 1).text === '(';
  let role: FunctionDeclaration['role'] = 'function';
  readToken(parser);
  if (className && text === '~') {
    role = 'destructor';
    declarator.name += className;
    expectToken(parser, className);
  } else if (className && text === 'operator') {
    role = 'conversion';
    declarator.type = parseRequiredType(parser);
    parsePointerOperators(parser, declarator);
  } else if (isCall && text === className) {
    role = 'constructor';
  } else if (isCall && context !== 'block') {
    declarator.type = createBuiltinType('int', declarator);
  } else {
    seekToken(parser, startIndex);
    const isVariable = kind === 'identifier' && ['=', ';', '['].includes(peekToken(parser, 1).text);
    throw isVariable
      ? new ParseError('missingVariableType', declarator, { name: text })
      : createUnknownTypeError(parser);
  }
  parser.typeNames.enterRecordScope(scope);
  const declaration = parseFunctionHead(parser, declarator, parseFunctionType(parser, declarator.type), specifiers);
  parser.typeNames.leaveScope();
  declaration.role = role;
  if (!parseFunctionEnd(parser, declaration, context)) expectSemicolon(parser);
  return declaration;
}

/** function-head = declarator ("override" | "final")* ("=" ("0" | "default" | "delete"))? */
export function parseFunctionHead(
  parser: Parser,
  declarator: Declarator,
  type: FunctionTypeNode,
  specifiers: Specifiers,
): FunctionDeclaration {
  const { modifiers } = specifiers;
  let isOverride = false;
  if (declarator.scope.length === 0 && declarator.name !== parser.recordName) {
    declareTemplateName(parser, declarator.name, 'function');
  }
  while (parser.token.text === 'override' || parser.token.text === 'final') {
    if (readToken(parser).text === 'override') isOverride = true;
  }
  const specialDefinition = (parser.token.text === '=' && SPECIAL_DEFINITIONS.get(peekToken(parser, 1).text)) || null;
  if (specialDefinition) seekToken(parser, parser.index + 2);
  return {
    kind: 'function',
    role: 'function',
    scope: declarator.scope,
    name: declarator.name,
    templateArguments: declarator.templateArguments,
    type,
    storage: getStorageClass(specifiers),
    isConstexpr: modifiers.includes('constexpr'),
    isInline: modifiers.includes('inline') || modifiers.includes('constexpr'),
    hasCLinkage: parser.hasCLinkage,
    isExplicit: modifiers.includes('explicit'),
    isVirtual: modifiers.includes('virtual'),
    isOverride,
    specialDefinition,
    memberInitializers: [],
    body: null,
    line: declarator.line,
    column: declarator.column,
  };
}

/**
 * function-end = function-body?
 *
 * Parses or defers the function's body, and returns false if it has none.
 */
export function parseFunctionEnd(
  parser: Parser,
  declaration: FunctionDeclaration,
  context: DeclarationContext,
): boolean {
  const { text } = parser.token;
  const { name } = declaration;
  if (text !== '{' && (text !== ':' || declaration.role !== 'constructor')) {
    if (context === 'block' || text === ',') return false;
    if (text !== ';') {
      throw createMissingTokenError(parser, context === 'file' ? 'missingFunctionBody' : 'missingSemicolon', '{');
    }
    if (peekToken(parser, 1).text === '{') throw new ParseError('semicolonBeforeBody', parser.token, { name });
    return false;
  }
  if (context === 'block') {
    throw new ParseError(parser.isCpp ? 'nestedFunction' : 'unsupported.nestedFunctions', declaration, { name });
  }
  if (context === 'file') parseFunctionBody(parser, declaration);
  else deferFunctionBody(parser, declaration);
  return true;
}

function deferFunctionBody(parser: Parser, declaration: FunctionDeclaration): void {
  declaration.isInline = true;
  parser.deferredBodies.push({
    declaration,
    tokenIndex: parser.index,
    templateParameters: parser.templateParameters ?? [],
  });
  while (acceptToken(parser, ':') || acceptToken(parser, ',')) {
    parseQualifiedName(parser);
    if (parser.token.text === '(' || parser.token.text === '{') skipBrackets(parser);
  }
  if (parser.token.text !== '{') expectToken(parser, '{');
  skipBrackets(parser);
}

/** member-initializer = qualified-name direct-initializer */
function parseMemberInitializer(parser: Parser): MemberInitializer {
  const { line, column } = parser.token;
  const { name } = parseQualifiedName(parser);
  parser.operatorCount = 0;
  const initializer = parseDirectInitializer(parser);
  if (!initializer) throw createMissingTokenError(parser, 'expectedToken', '(');
  return { name, initializer, line, column };
}
