import type {
  Declaration,
  EnumDeclaration,
  Enumerator,
  MemberAccess,
  QualifiedName,
  RecordDeclaration,
  RecordMember,
  TypeNode,
} from '../ast';
import { BUILTIN_TYPE_KEYWORDS, MODIFIER_KEYWORDS, TAG_KEYWORDS } from '../lexer/keywords';
import { ParseError } from '../parse-error';
import { getSegmentName } from '../scope-segments';
import { parseDeclaration } from './declarations';
import { parseConditional } from './expressions';
import { parseFunctionBody } from './functions';
import { createUnknownTypeError, findTypeNameEnd, parseQualifiedName } from './names';
import type { Parser } from './parser-state';
import { parseAttributes, parseRequiredType } from './specifiers';
import { declareTemplateName, declareTemplateParameters, parseTemplate } from './templates';
import {
  acceptToken,
  createMissingTokenError,
  enterNesting,
  expectClosingBracket,
  expectName,
  expectToken,
  findClosingIndex,
  isAtKeyword,
  leaveNesting,
  peekToken,
  readToken,
  seekToken,
} from './token-cursor';
import { createNamedType, EMPTY_SCOPE } from './type-nodes';

const MEMBER_ACCESSES: readonly MemberAccess[] = ['public', 'protected', 'private'];

/** tag-specifier = tag-keyword attributes qualified-name? (record-definition | (":" type)? "{" enumerators)? */
export function parseTagSpecifier(parser: Parser, definitions: Declaration[] | null): TypeNode {
  const start = readToken(parser);
  const keyword = start.text === 'struct' || start.text === 'class' || start.text === 'union' ? start.text : 'enum';
  const isScoped =
    keyword === 'enum' && parser.isCpp && (acceptToken(parser, 'class') || acceptToken(parser, 'struct'));
  const isPacked = acceptPackedAttribute(parser);
  parseAttributes(parser);
  const { line, column } = parser.token;
  const isAnonymous = parser.token.text === '{' || parser.token.text === ':';
  if (['{', ':', ';', 'final'].includes(peekToken(parser, 1).text)) {
    declareTemplateName(parser, parser.token.text, 'type');
  }
  const tag: QualifiedName = isAnonymous
    ? { scope: EMPTY_SCOPE, name: `(unnamed ${line}.${++parser.anonymousCount})` }
    : parseQualifiedName(parser);
  const { name } = tag;
  const type = createNamedType(tag, keyword, start);
  if (parser.token.text === 'final' && ['{', ':'].includes(peekToken(parser, 1).text)) readToken(parser);
  const { text } = parser.token;
  const isDefinition = text === '{' || (text === ':' && parser.isCpp);
  if (parser.isCpp && (isDefinition || !parser.tagKeywords.has(name))) parser.typeNames.declareName(name, true);
  parser.tagKeywords.set(name, keyword);
  if (!definitions || (!isDefinition && text !== ';')) {
    if (isAnonymous) throw new ParseError('unsupported.inlineTypes', start);
    return type;
  }
  if (tag.scope.length > 0) {
    throw new ParseError('unsupported.keyword', start, { name: `${keyword} ${tag.scope[0]}::${name}` });
  }

  enterNesting(parser);
  if (keyword === 'enum') {
    const underlyingType = acceptToken(parser, ':') ? parseRequiredType(parser) : null;
    const declaration: EnumDeclaration = {
      kind: 'enum',
      name,
      isAnonymous,
      isScoped,
      underlyingType,
      isPacked,
      enumerators: null,
      line,
      column,
    };
    if (acceptToken(parser, '{')) declaration.enumerators = parseEnumerators(parser, isScoped);
    if (acceptPackedAttribute(parser)) declaration.isPacked = true;
    definitions.push(declaration);
  } else {
    const record: RecordDeclaration = {
      kind: 'record',
      keyword,
      name,
      isAnonymous,
      base: null,
      members: null,
      friendNames: [],
      isPacked,
      templateArguments: tag.templateArguments,
      line,
      column,
    };
    definitions.push(record);
    if (isDefinition) parseRecordDefinition(parser, record, definitions);
    if (acceptPackedAttribute(parser)) record.isPacked = true;
  }
  leaveNesting(parser);
  if (isAtNextDeclaration(parser)) throw createMissingTokenError(parser, 'missingSemicolonAfterType', ';');
  return type;
}

/** packed-attribute = ("__attribute__" "((" "packed" "))")? */
function acceptPackedAttribute(parser: Parser): boolean {
  const isPacked =
    parser.token.text === '__attribute__' &&
    /^(__)?packed(__)?$/.test(peekToken(parser, 3).text) &&
    peekToken(parser, 4).text === ')';
  if (isPacked) seekToken(parser, findClosingIndex(parser, parser.index + 1) + 1);
  return isPacked;
}

/** After the closing brace of a type, distinguishes a new declaration from the type's own declarators. */
function isAtNextDeclaration(parser: Parser): boolean {
  let offset = 0;
  while (MODIFIER_KEYWORDS.has(peekToken(parser, offset).text)) offset++;
  const { kind, text } = peekToken(parser, offset);
  if (kind === 'keyword') return BUILTIN_TYPE_KEYWORDS.has(text) || TAG_KEYWORDS.has(text);
  if (kind !== 'identifier') return kind === 'end';
  const next = peekToken(parser, offset + 1);
  return next.kind === 'identifier' || next.text === '*' || next.text === '::';
}

/** enumerators = (name ("=" conditional)? ","?)* "}" */
function parseEnumerators(parser: Parser, isScoped: boolean): Enumerator[] {
  const enumerators: Enumerator[] = [];
  while (parser.token.text !== '}') {
    const { text: name, line, column } = expectName(parser);
    parser.operatorCount = 0;
    enumerators.push({ name, value: acceptToken(parser, '=') ? parseConditional(parser) : null, line, column });
    if (!isScoped) parser.typeNames.declareName(name, false);
    if (!acceptToken(parser, ',')) break;
  }
  if (parser.token.text === ';' && peekToken(parser, 1).kind !== 'keyword') {
    throw new ParseError('semicolonInEnum', parser.token);
  }
  expectClosingBracket(parser, '}');
  return enumerators;
}

/** access = ("public" | "protected" | "private")? */
function parseAccess(parser: Parser): MemberAccess | undefined {
  return parser.token.kind === 'keyword' ? MEMBER_ACCESSES.find((access) => acceptToken(parser, access)) : undefined;
}

/** base-clause = access qualified-name */
function parseBaseClause(parser: Parser, defaultAccess: MemberAccess): RecordDeclaration['base'] {
  const access = parseAccess(parser) ?? defaultAccess;
  const { token } = parser;
  if (token.text === 'virtual') throw new ParseError('unsupported.multipleInheritance', token);
  if (findTypeNameEnd(parser, parser.index) < 0) throw createUnknownTypeError(parser);
  const type = createNamedType(parseQualifiedName(parser), null, token);
  if (parser.token.text === ',') throw new ParseError('unsupported.multipleInheritance', parser.token);
  return { type, access };
}

/** record-definition = (":" base-clause)? "{" members */
function parseRecordDefinition(parser: Parser, record: RecordDeclaration, definitions: Declaration[]): void {
  const { recordName, deferredBodies, templateParameters } = parser;
  parser.templateParameters = null;
  const defaultAccess = record.keyword === 'class' ? 'private' : 'public';
  if (acceptToken(parser, ':')) record.base = parseBaseClause(parser, defaultAccess);
  expectToken(parser, '{');
  parser.recordName = record.name;
  parser.deferredBodies = [];
  parser.typeNames.enterRecordScope(record.base ? [record.base.type.name] : EMPTY_SCOPE);
  record.members = parseMembers(parser, record, defaultAccess, definitions);
  parser.typeNames.saveRecordScope(record.name);

  const endIndex = parser.index;
  for (const body of parser.deferredBodies) {
    seekToken(parser, body.tokenIndex);
    parser.typeNames.enterScope();
    declareTemplateParameters(parser, body.templateParameters);
    parseFunctionBody(parser, body.declaration);
    parser.typeNames.leaveScope();
  }
  seekToken(parser, endIndex);
  parser.typeNames.leaveScope();
  parser.recordName = recordName;
  parser.deferredBodies = deferredBodies;
  parser.templateParameters = templateParameters;
}

/** members = (access ":" | friend | declaration | ";")* "}" */
function parseMembers(
  parser: Parser,
  record: RecordDeclaration,
  defaultAccess: MemberAccess,
  definitions: Declaration[],
): RecordMember[] {
  const members: RecordMember[] = [];
  let access = defaultAccess;
  while (!acceptToken(parser, '}')) {
    const nextAccess = parseAccess(parser);
    if (nextAccess) {
      access = nextAccess;
      expectToken(parser, ':');
    } else if (isAtKeyword(parser, 'friend')) {
      parseFriend(parser, record, definitions);
    } else if (!acceptToken(parser, ';')) {
      const declarations: Declaration[] = [];
      if (parser.token.text === '[') parseAttributes(parser);
      if (isAtKeyword(parser, 'template')) parseMemberTemplate(parser, record, declarations, definitions);
      else parseDeclaration(parser, declarations, 'member');
      for (const declaration of declarations) members.push({ access, declaration });
    }
  }
  return members;
}

/** member-template = template, whose declaration may be a friend */
function parseMemberTemplate(
  parser: Parser,
  record: RecordDeclaration,
  members: Declaration[],
  friends: Declaration[],
): void {
  const templates: Declaration[] = [];
  let output = members;
  parseTemplate(parser, templates, (declarations) => {
    if (!isAtKeyword(parser, 'friend')) return parseDeclaration(parser, declarations, 'member');
    output = friends;
    parseFriend(parser, record, declarations);
  });
  output.push(...templates);
}

/** friend = "friend" (tag-keyword? name | declaration) */
function parseFriend(parser: Parser, record: RecordDeclaration, definitions: Declaration[]): void {
  readToken(parser);
  if (TAG_KEYWORDS.has(parser.token.text) && peekToken(parser, 2).text === ';') readToken(parser);
  if (peekToken(parser, 1).text === ';') {
    record.friendNames.push(expectName(parser).text);
    return;
  }
  const declarations: Declaration[] = [];
  parseDeclaration(parser, declarations, 'member');
  for (const declaration of declarations) {
    if (declaration.kind !== 'function') continue;
    record.friendNames.push(getSegmentName(declaration.scope[0]) ?? declaration.name);
    if (declaration.scope.length === 0) definitions.push(declaration);
  }
}
