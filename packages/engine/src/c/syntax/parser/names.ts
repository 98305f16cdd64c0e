import type { QualifiedName, ScopeSegment } from '../ast';
import { findClosestName } from '../closest-name';
import { BUILTIN_TYPE_KEYWORDS, RESERVED_WORDS, SPECIFIER_KEYWORDS, STATEMENT_KEYWORDS } from '../lexer/keywords';
import { getEndPosition } from '../lexer/token';
import { ParseError } from '../parse-error';
import { getSegmentName } from '../scope-segments';
import type { Parser } from './parser-state';
import { findNameEnd, parseTemplateArguments } from './templates';
import { acceptToken, createUnexpectedTokenError, expectName, peekToken, readToken } from './token-cursor';
import { EMPTY_SCOPE } from './type-nodes';

/** scope = "::"? (name "::")* */
export function parseScope(parser: Parser): readonly ScopeSegment[] {
  if (parser.token.text !== '::' && !isAtScopeSegment(parser)) return EMPTY_SCOPE;
  if (parser.token.text === 'std' && !parser.typeNames.hasNestedTypes('std')) {
    throw new ParseError('unsupported.standardLibrary', parser.token);
  }
  const scope: ScopeSegment[] = acceptToken(parser, '::') ? [''] : [];
  while (isAtScopeSegment(parser)) {
    const name = readToken(parser).text;
    const templateArguments = parseTemplateArguments(parser);
    scope.push(templateArguments ? { name, templateArguments } : name);
    readToken(parser);
    acceptToken(parser, 'template');
  }
  if (parser.token.text === '*') throw new ParseError('unsupported.memberPointers', parser.token);
  return scope;
}

function isAtScopeSegment(parser: Parser): boolean {
  return parser.token.kind === 'identifier' && parser.tokens[findNameEnd(parser, parser.index)].text === '::';
}

/** qualified-name = scope name */
export function parseQualifiedName(parser: Parser): QualifiedName {
  return {
    scope: parseScope(parser),
    name: expectName(parser).text,
    templateArguments: parseTemplateArguments(parser),
  };
}

/** Returns the index after the possibly qualified type name at `start`, or -1 if there is none. */
export function findTypeNameEnd(parser: Parser, start: number): number {
  const { tokens, typeNames } = parser;
  let index = tokens[start].text === '::' ? start + 1 : start;
  let outerName: string | null = null;
  while (tokens[index].kind === 'identifier') {
    const name = tokens[index].text;
    const isType: boolean = outerName === null ? typeNames.isType(name) : typeNames.isNestedType(outerName, name);
    if (!isType && tokens[index + 1].text !== '::') break;
    const end = findNameEnd(parser, index);
    if (tokens[end].text !== '::') return end;
    outerName = name;
    index = end + 1;
  }
  return -1;
}

/**
 * Distinguishes a type at `start` from an expression, which in C++ can also start with one, as `int(x) + 1` does.
 * `isNamed` is true if a declared name may follow, as it may not in a cast.
 */
export function isTypeStart(parser: Parser, start: number, isNamed: boolean): boolean {
  const token = parser.tokens[start];
  let end = start + 1;
  if (token.kind !== 'keyword') end = findTypeNameEnd(parser, start);
  else if (!BUILTIN_TYPE_KEYWORDS.has(token.text)) return SPECIFIER_KEYWORDS.has(token.text);
  if (end < 0) return false;
  const nextText = parser.tokens[end].text;
  if (nextText === '(') return !parser.isCpp || isParenthesizedDeclarator(parser, end, isNamed);
  return nextText !== '{' && nextText !== '.';
}

function isParenthesizedDeclarator(parser: Parser, openingIndex: number, isNamed: boolean): boolean {
  let index = openingIndex + 1;
  while (['*', '&', 'const'].includes(parser.tokens[index].text)) index++;
  const hasName = parser.tokens[index].kind === 'identifier';
  if (index > openingIndex + 1) return isNamed || [')', '['].includes(parser.tokens[index].text);
  return (
    isNamed && hasName && parser.tokens[index + 1].text === ')' && ['=', ';'].includes(parser.tokens[index + 2].text)
  );
}

/** Two names in a row on one line can only be a declaration, whether or not the first is a known type. */
export function isUnknownTypeStart(parser: Parser, start: number): boolean {
  const token = parser.tokens[start];
  if (token.kind !== 'identifier') return false;
  const next = parser.tokens[start + 1];
  return (
    next.kind !== 'punctuator' && next.line === token.line && (next.kind === 'identifier' || next.kind === 'keyword')
  );
}

export function createUnknownTypeError(parser: Parser): ParseError {
  const { token } = parser;
  if (token.kind !== 'identifier') return createUnexpectedTokenError(parser, 'expectedType');
  const { scope, name } = parseQualifiedName(parser);
  if (scope.length > 0) {
    return new ParseError('unknownType', token, { name: [...scope.map(getSegmentName), name].join('::') });
  }
  const keyword = parser.tagKeywords.get(name);
  if (keyword) return new ParseError('missingTagKeyword', token, { name, keyword });
  const header = parser.environment.findDeclaringHeader?.(name);
  if (header && declaresType(parser, header, name)) return new ParseError('missingInclude', token, { name, header });
  if (
    (header || parser.variableNames.has(name)) &&
    parser.token.kind === 'identifier' &&
    peekToken(parser, 1).text === '('
  ) {
    return new ParseError('missingDot', getEndPosition(token), { name, memberName: parser.token.text });
  }
  if (RESERVED_WORDS['c++'].has(name)) return new ParseError('unsupported.cppInC', token, { name });
  const candidates = [
    ...SPECIFIER_KEYWORDS,
    ...parser.typeNames.listNames(),
    ...STATEMENT_KEYWORDS,
    '#define',
    '#include',
  ];
  const suggestion = findClosestName(name, candidates);
  return suggestion
    ? new ParseError('misspelledWord', token, { name, suggestion })
    : new ParseError('unknownType', token, { name });
}

/** A macro counts, since `bool` is one in C. */
function declaresType(parser: Parser, headerName: string, name: string): boolean {
  const headers = parser.environment.resolveHeader(headerName) ?? [];
  return headers.some(({ macros, typeNames }) => typeNames.includes(name) || name in macros);
}
