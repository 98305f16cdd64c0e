import type {
  Declaration,
  EnumDeclaration,
  Enumerator,
  MemberAccess,
  RecordDeclaration,
  RecordMember,
  TypeNode,
} from '../ast';
import { BUILTIN_TYPE_KEYWORDS, MODIFIER_KEYWORDS, TAG_KEYWORDS } from '../lexer/keywords';
import { ParseError } from '../parse-error';
import { DeclarationParser } from './declaration-parser';
import { createNamedType, EMPTY_SCOPE } from './type-nodes';

const MEMBER_ACCESSES: readonly MemberAccess[] = ['public', 'protected', 'private'];

/** Definitions of structs, classes, unions and enums. */
export abstract class RecordParser extends DeclarationParser {
  private anonymousCount = 0;

  protected parseTagSpecifier(definitions: Declaration[] | null): TypeNode {
    const start = this.readToken();
    const keyword = start.text === 'struct' || start.text === 'class' || start.text === 'union' ? start.text : 'enum';
    const isScoped = keyword === 'enum' && this.isCpp && (this.acceptToken('class') || this.acceptToken('struct'));
    this.parseAttributes();
    const { line, column } = this.token;
    const isAnonymous = this.token.text === '{' || this.token.text === ':';
    const tag = isAnonymous
      ? { scope: EMPTY_SCOPE, name: `(unnamed ${++this.anonymousCount})` }
      : this.parseQualifiedName();
    const { name } = tag;
    const type = createNamedType(tag, keyword, start);
    if (this.token.text === 'final' && ['{', ':'].includes(this.peekToken(1).text)) this.readToken();
    const { text } = this.token;
    const isDefinition = text === '{' || (text === ':' && this.isCpp);
    if (this.isCpp && (isDefinition || !this.tagKeywords.has(name))) this.typeNames.declareName(name, true);
    this.tagKeywords.set(name, keyword);
    if (!definitions || (!isDefinition && text !== ';')) {
      if (isAnonymous) throw new ParseError('unsupported.inlineTypes', start);
      return type;
    }
    if (tag.scope.length > 0) {
      throw new ParseError('unsupported.keyword', start, { name: `${keyword} ${tag.scope[0]}::${name}` });
    }

    this.enterNesting();
    if (keyword === 'enum') {
      const underlyingType = this.acceptToken(':') ? this.parseRequiredType() : null;
      const declaration: EnumDeclaration = {
        kind: 'enum',
        name,
        isAnonymous,
        isScoped,
        underlyingType,
        enumerators: null,
        line,
        column,
      };
      if (this.acceptToken('{')) declaration.enumerators = this.parseEnumerators(isScoped);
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
        line,
        column,
      };
      definitions.push(record);
      if (isDefinition) this.parseRecordDefinition(record, definitions);
    }
    this.leaveNesting();
    if (this.isAtNextDeclaration()) throw this.createMissingTokenError('missingSemicolonAfterType', ';');
    return type;
  }

  /** After the closing brace of a type, tells a new declaration from the type's own declarators. */
  private isAtNextDeclaration(): boolean {
    let offset = 0;
    while (MODIFIER_KEYWORDS.has(this.peekToken(offset).text)) offset++;
    const { kind, text } = this.peekToken(offset);
    if (kind === 'keyword') return BUILTIN_TYPE_KEYWORDS.has(text) || TAG_KEYWORDS.has(text);
    if (kind !== 'identifier') return kind === 'end';
    const next = this.peekToken(offset + 1);
    return next.kind === 'identifier' || next.text === '*' || next.text === '::';
  }

  private parseEnumerators(isScoped: boolean): Enumerator[] {
    const enumerators: Enumerator[] = [];
    while (this.token.text !== '}') {
      const { text: name, line, column } = this.expectName();
      this.operatorCount = 0;
      enumerators.push({ name, value: this.acceptToken('=') ? this.parseConditional() : null, line, column });
      if (!isScoped) this.typeNames.declareName(name, false);
      if (!this.acceptToken(',')) break;
    }
    if (this.token.text === ';' && this.peekToken(1).kind !== 'keyword') {
      throw new ParseError('semicolonInEnum', this.token);
    }
    this.expectClosingBracket('}');
    return enumerators;
  }

  private parseAccess(): MemberAccess | undefined {
    return this.token.kind === 'keyword' ? MEMBER_ACCESSES.find((access) => this.acceptToken(access)) : undefined;
  }

  private parseBaseClause(defaultAccess: MemberAccess): RecordDeclaration['base'] {
    const access = this.parseAccess() ?? defaultAccess;
    const { token } = this;
    if (token.text === 'virtual') throw new ParseError('unsupported.multipleInheritance', token);
    if (this.findTypeNameEnd(this.index) < 0) throw this.createUnknownTypeError();
    const type = createNamedType(this.parseQualifiedName(), null, token);
    if (this.token.text === ',') throw new ParseError('unsupported.multipleInheritance', this.token);
    return { type, access };
  }

  private parseRecordDefinition(record: RecordDeclaration, definitions: Declaration[]): void {
    const { recordName, deferredBodies } = this;
    const defaultAccess = record.keyword === 'class' ? 'private' : 'public';
    if (this.acceptToken(':')) record.base = this.parseBaseClause(defaultAccess);
    this.expectToken('{');
    this.recordName = record.name;
    this.deferredBodies = [];
    this.typeNames.enterRecordScope(record.base ? [record.base.type.name] : EMPTY_SCOPE);
    record.members = this.parseMembers(record, defaultAccess, definitions);
    this.typeNames.saveRecordScope(record.name);

    const endIndex = this.index;
    for (const { declaration, tokenIndex } of this.deferredBodies) {
      this.seekToken(tokenIndex);
      this.parseFunctionBody(declaration);
    }
    this.seekToken(endIndex);
    this.typeNames.leaveScope();
    this.recordName = recordName;
    this.deferredBodies = deferredBodies;
  }

  private parseMembers(
    record: RecordDeclaration,
    defaultAccess: MemberAccess,
    definitions: Declaration[],
  ): RecordMember[] {
    const members: RecordMember[] = [];
    let access = defaultAccess;
    while (!this.acceptToken('}')) {
      const nextAccess = this.parseAccess();
      if (nextAccess) {
        access = nextAccess;
        this.expectToken(':');
      } else if (this.isAtKeyword('friend')) {
        this.parseFriend(record, definitions);
      } else if (!this.acceptToken(';')) {
        const declarations: Declaration[] = [];
        if (this.token.text === '[') this.parseAttributes();
        this.parseDeclaration(declarations, 'member');
        for (const declaration of declarations) members.push({ access, declaration });
      }
    }
    return members;
  }

  private parseFriend(record: RecordDeclaration, definitions: Declaration[]): void {
    this.readToken();
    if (TAG_KEYWORDS.has(this.token.text) && this.peekToken(2).text === ';') this.readToken();
    if (this.peekToken(1).text === ';') {
      record.friendNames.push(this.expectName().text);
      return;
    }
    const declarations: Declaration[] = [];
    this.parseDeclaration(declarations, 'member');
    for (const declaration of declarations) {
      if (declaration.kind !== 'function') continue;
      record.friendNames.push(declaration.scope[0] ?? declaration.name);
      if (declaration.scope.length === 0) definitions.push(declaration);
    }
  }
}
