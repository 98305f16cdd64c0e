import type { QualifiedName, SourcePosition, TypeNode } from '../ast';
import { MODIFIER_KEYWORDS } from '../lexer/keywords';
import { ParseError } from '../parse-error';
import { parseAssignment } from './expressions';
import { isTypeStart, isUnknownTypeStart, parseScope } from './names';
import { parseFunctionType } from './parameters';
import type { Parser } from './parser-state';
import { parseAttributes, parseRequiredType } from './specifiers';
import { findTemplateParameter, parseTemplateArguments } from './templates';
import {
  enterNesting,
  expectClosingBracket,
  expectName,
  expectToken,
  isAtKeyword,
  leaveNesting,
  peekAfterBrackets,
  peekToken,
  readToken,
  seekToken,
  skipBrackets,
} from './token-cursor';
import { EMPTY_SCOPE } from './type-nodes';

/** A parameter's name is `optional`, and a type in a cast is `abstract`. */
type DeclaratorMode = 'named' | 'optional' | 'abstract';

/** `name` is empty when the declarator has none. */
export interface Declarator extends SourcePosition, QualifiedName {
  type: TypeNode;
  isProgmem: boolean;
}

const NON_OVERLOADABLE_PUNCTUATORS = [';', '.', '?', ':', '::', '...', '#', '##', '{', '}', ')', ']'];

/** type-id = type declarator */
export function parseTypeId(parser: Parser): TypeNode {
  enterNesting(parser);
  const { type } = parseDeclarator(parser, parseRequiredType(parser), 'abstract');
  leaveNesting(parser);
  return type;
}

/** declarator = declarator-parts attributes */
export function parseDeclarator(parser: Parser, baseType: TypeNode, mode: DeclaratorMode): Declarator {
  const { line, column } = parser.token;
  const declarator: Declarator = { scope: EMPTY_SCOPE, name: '', type: baseType, isProgmem: false, line, column };
  extendDeclarator(parser, declarator, mode);
  if (parseAttributes(parser)) declarator.isProgmem = true;
  return declarator;
}

/**
 * pointer-operators = (("*" | "&") (qualifier | attributes)*)*
 *
 * Applies each `*` and `&` at the cursor to `declarator.type`.
 */
export function parsePointerOperators(parser: Parser, declarator: Pick<Declarator, 'type' | 'isProgmem'>): void {
  const { text, line, column } = parser.token;
  if (text !== '*' && !(parser.isCpp && (text === '&' || text === '&&'))) return;
  if (text === '&&' && declarator.type.kind !== 'auto' && !findTemplateParameter(parser, declarator.type)) {
    throw new ParseError('unsupported.rvalueReferences', parser.token);
  }
  readToken(parser);
  const kind = text === '*' ? 'pointer' : 'reference';
  const type: TypeNode = { kind, target: declarator.type, isConst: false, isVolatile: false, line, column };
  if (type.kind === 'reference') type.isForwarding = text === '&&';
  declarator.type = type;
  while (parser.token.kind === 'keyword') {
    if (parseAttributes(parser)) declarator.isProgmem = true;
    if (parser.token.text === 'const') type.isConst = true;
    else if (parser.token.text === 'volatile') type.isVolatile = true;
    else if (!isAtKeyword(parser, 'restrict')) break;
    readToken(parser);
  }
  enterNesting(parser);
  parsePointerOperators(parser, declarator);
  leaveNesting(parser);
}

/** unqualified-name = name | "operator" operator */
export function parseUnqualifiedName(parser: Parser): string {
  if (!isAtKeyword(parser, 'operator')) return expectName(parser).text;
  readToken(parser);
  const { token } = parser;
  if (token.kind !== 'punctuator') {
    throw new ParseError('unsupported.keyword', token, { name: `operator ${token.text}` });
  }
  if (NON_OVERLOADABLE_PUNCTUATORS.includes(token.text)) {
    throw new ParseError('keywordAsName', token, { name: 'operator' });
  }
  readToken(parser);
  const closingBracket = token.text === '(' ? ')' : token.text === '[' ? ']' : '';
  if (closingBracket) expectToken(parser, closingBracket);
  if (parser.token.text !== '(') throw new ParseError('keywordAsName', token, { name: 'operator' });
  return `operator${token.text}${closingBracket}`;
}

/**
 * array-suffixes = ("[" assignment? "]")*
 *
 * Applies each `[length]` at the cursor to `type`.
 */
export function parseArrayType(parser: Parser, type: TypeNode): TypeNode {
  if (parser.token.text !== '[' || peekToken(parser, 1).text === '[') return type;
  const { line, column } = readToken(parser);
  enterNesting(parser);
  // C lets a parameter qualify the pointer that it decays to, as in `int values[static 3]`.
  while (!parser.isCpp && MODIFIER_KEYWORDS.has(parser.token.text) && parser.token.kind === 'keyword') {
    readToken(parser);
  }
  if (peekToken(parser, 0).text === '*' && peekToken(parser, 1).text === ']') {
    throw new ParseError('unsupported.keyword', parser.token, { name: '[*]' });
  }
  const length = peekToken(parser, 0).text === ']' ? null : parseAssignment(parser);
  expectClosingBracket(parser, ']');
  const element = parseArrayType(parser, type);
  leaveNesting(parser);
  return { kind: 'array', element, length, isConst: false, isVolatile: false, line, column };
}

/** declarator-parts = pointer-operators (nested-declarator | (scope unqualified-name)? suffixes) */
function extendDeclarator(parser: Parser, declarator: Declarator, mode: DeclaratorMode): void {
  parsePointerOperators(parser, declarator);
  if (parser.token.text === '(' && isAtNestedDeclarator(parser, mode)) {
    return parseNestedDeclarator(parser, declarator, mode);
  }
  const { token } = parser;
  if (mode === 'named' || (mode === 'optional' && (token.kind === 'identifier' || token.kind === 'number'))) {
    declarator.scope = parseScope(parser);
    declarator.line = parser.token.line;
    declarator.column = parser.token.column;
    declarator.name = parseUnqualifiedName(parser);
    if (parser.templateParameters) declarator.templateArguments = parseTemplateArguments(parser);
    if (parseAttributes(parser)) declarator.isProgmem = true;
  }
  if (parser.token.text !== '(' && parser.token.text !== '[') return;
  parser.typeNames.enterRecordScope(declarator.scope);
  declarator.type = parseSuffixes(parser, declarator.type, mode === 'named');
  parser.typeNames.leaveScope();
}

function isAtNestedDeclarator(parser: Parser, mode: DeclaratorMode): boolean {
  const next = peekToken(parser, 1);
  if (
    mode === 'named' ||
    next.text === '*' ||
    next.text === '&' ||
    (peekToken(parser, 3).text === '*' && peekToken(parser, 2).text === '::')
  ) {
    return true;
  }
  return mode === 'optional' && next.kind === 'identifier' && !parser.typeNames.isType(next.text);
}

/**
 * nested-declarator = "(" declarator-parts ")" suffixes
 *
 * In `(*name)[3]` the suffixes bind first, so they are parsed before what the parentheses hold.
 */
function parseNestedDeclarator(parser: Parser, declarator: Declarator, mode: DeclaratorMode): void {
  const { index, token } = parser;
  if (token.macro?.isPredefined && token.macro !== peekToken(parser, -1).macro) {
    throw new ParseError('macroAsName', token, { name: token.macro.name });
  }
  enterNesting(parser);
  skipBrackets(parser);
  declarator.type = parseSuffixes(parser, declarator.type, false);
  const endIndex = parser.index;
  seekToken(parser, index + 1);
  extendDeclarator(parser, declarator, mode);
  expectClosingBracket(parser, ')');
  seekToken(parser, endIndex);
  leaveNesting(parser);
}

/** suffixes = function-suffix | array-suffixes */
function parseSuffixes(parser: Parser, type: TypeNode, allowsArguments: boolean): TypeNode {
  if (parser.token.text !== '(') return parseArrayType(parser, type);
  return allowsArguments && isAtConstructorArguments(parser, type) ? type : parseFunctionType(parser, type);
}

/** Distinguishes `Led led(13)` from `int add(int a)`. */
function isAtConstructorArguments(parser: Parser, type: TypeNode): boolean {
  if (!parser.isCpp || parser.recordName !== null || (type.kind === 'builtin' && type.name === 'void')) return false;
  const start = parser.index + 1;
  const { text } = parser.tokens[start];
  if (text === ')' || text === '...' || isTypeStart(parser, start, true) || isUnknownTypeStart(parser, start)) {
    return false;
  }
  return peekAfterBrackets(parser, 0).text !== '{';
}
