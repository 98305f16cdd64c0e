import type { Declaration, StorageClass, TypeNode } from '../ast';
import { BUILTIN_TYPE_KEYWORDS, MODIFIER_KEYWORDS, TAG_KEYWORDS } from '../lexer/keywords';
import { ParseError } from '../parse-error';
import { parseTypeId } from './declarators';
import { parseExpression } from './expressions';
import { createUnknownTypeError, findTypeNameEnd, isTypeStart, parseQualifiedName } from './names';
import type { Parser } from './parser-state';
import { parseTagSpecifier } from './records';
import { acceptToken, expectClosingBracket, expectToken, peekToken, readToken, skipBrackets } from './token-cursor';
import { combineTypeKeywords, createBuiltinType, createNamedType } from './type-nodes';

const UNSUPPORTED_ATTRIBUTES = ['constructor', 'destructor', 'cleanup', 'alias', 'vector_size', 'mode'];
/** The Uno aligns nothing, so these change only a hosted program. */
const LAYOUT_ATTRIBUTES = ['packed', 'aligned'];

export interface Specifiers {
  /** Null when only modifiers were written, as before a constructor. */
  type: TypeNode | null;
  /** The keywords beside the type, such as `static` and `const`, and `progmem` for that attribute. */
  modifiers: string[];
}

export function getStorageClass({ modifiers }: Specifiers): StorageClass {
  if (modifiers.includes('static')) return 'static';
  return modifiers.includes('extern') ? 'extern' : null;
}

/**
 * specifiers = (type-keyword | modifier | attributes | keyword-type | qualified-name)*
 *
 * Appends the records and enums that the specifiers define to `definitions`, which is null where none may be.
 */
export function parseSpecifiers(parser: Parser, definitions: Declaration[] | null): Specifiers {
  const start = parser.token;
  const modifiers: string[] = [];
  const typeKeywords: string[] = [];
  let type: TypeNode | null = null;
  for (;;) {
    const { token } = parser;
    const hasType: boolean = type !== null || typeKeywords.length > 0;
    if (token.kind !== 'keyword') {
      if (hasType || findTypeNameEnd(parser, parser.index) < 0 || isAtConstructor(parser)) break;
      type = createNamedType(parseQualifiedName(parser), null, token);
    } else if (BUILTIN_TYPE_KEYWORDS.has(token.text)) {
      if (type) {
        throw new ParseError('conflictingTypes', token, { text: `${peekToken(parser, -1).text} ${token.text}` });
      }
      typeKeywords.push(readToken(parser).text);
    } else if (MODIFIER_KEYWORDS.has(token.text) || (token.text === 'auto' && !parser.isCpp)) {
      modifiers.push(readToken(parser).text);
    } else if (token.text === '__attribute__') {
      if (parseAttributes(parser)) modifiers.push('progmem');
    } else {
      const keywordType: TypeNode | null = hasType ? null : parseKeywordType(parser, definitions);
      if (!keywordType) break;
      type = keywordType;
    }
  }
  if (typeKeywords.length > 0) type = combineTypeKeywords(typeKeywords, start);
  else if (!type && modifiers.length > 0 && isAtImplicitInt(parser)) type = createBuiltinType('int', start);
  if (type && modifiers.length > 0) {
    type.isConst ||= modifiers.includes('const');
    type.isVolatile ||= modifiers.includes('volatile');
  }
  return { type, modifiers };
}

/** type = specifiers */
export function parseRequiredType(parser: Parser): TypeNode {
  const { type } = parseSpecifiers(parser, null);
  if (!type) throw createUnknownTypeError(parser);
  return type;
}

/**
 * attributes = ("__attribute__" "((" … "))" | "[[" … "]]")*
 *
 * Skips GNU and C++11 attributes, and returns whether `progmem` was among them.
 */
export function parseAttributes(parser: Parser): boolean {
  let isProgmem = false;
  while (parser.token.text === '__attribute__' || (parser.token.text === '[' && peekToken(parser, 1).text === '[')) {
    if (acceptToken(parser, '__attribute__') && peekToken(parser, 0).text !== '(') expectToken(parser, '(');
    const start = parser.index;
    skipBrackets(parser);
    for (const token of parser.tokens.slice(start, parser.index)) {
      const name = token.text.replace(/^__|__$/g, '');
      if (UNSUPPORTED_ATTRIBUTES.includes(name) || (!parser.isCpp && LAYOUT_ATTRIBUTES.includes(name))) {
        throw new ParseError('unsupported.keyword', token, { name: `__attribute__((${name}))` });
      }
      isProgmem ||= name === 'progmem';
    }
  }
  return isProgmem;
}

function isAtConstructor(parser: Parser): boolean {
  return (
    parser.token.text === parser.recordName && peekToken(parser, 1).text === '(' && peekToken(parser, 2).text !== '*'
  );
}

/** Old C reads `static count = 0;` as an int. */
function isAtImplicitInt(parser: Parser): boolean {
  return (
    !parser.isCpp && parser.token.kind === 'identifier' && ['=', ';', ',', '['].includes(peekToken(parser, 1).text)
  );
}

/** keyword-type = tag-specifier | "typename" qualified-name | "auto" | "typeof" "(" (type-id | expression) ")" */
function parseKeywordType(parser: Parser, definitions: Declaration[] | null): TypeNode | null {
  const { text, line, column } = parser.token;
  if (TAG_KEYWORDS.has(text)) return parseTagSpecifier(parser, definitions);
  if (acceptToken(parser, 'typename')) return createNamedType(parseQualifiedName(parser), null, { line, column });
  if (acceptToken(parser, 'auto')) return { kind: 'auto', isConst: false, isVolatile: false, line, column };
  if (!acceptToken(parser, 'typeof')) return null;
  expectToken(parser, '(');
  const type: TypeNode = isTypeStart(parser, parser.index, false)
    ? parseTypeId(parser)
    : { kind: 'typeof', operand: parseExpression(parser), isConst: false, isVolatile: false, line, column };
  expectClosingBracket(parser, ')');
  return type;
}
