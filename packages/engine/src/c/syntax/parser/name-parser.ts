import type { QualifiedName } from '../ast';
import { findClosestName } from '../closest-name';
import type { HeaderSymbols, SyntaxEnvironment } from '../environment';
import { BUILTIN_TYPE_KEYWORDS, RESERVED_WORDS, SPECIFIER_KEYWORDS, STATEMENT_KEYWORDS } from '../lexer/keywords';
import { getEndPosition, type Token } from '../lexer/token';
import { ParseError } from '../parse-error';
import { TokenCursor } from './token-cursor';
import { TypeNames } from './type-names';
import { EMPTY_SCOPE } from './type-nodes';

/** Qualified names, and the lookahead that tells a type from an expression. */
export class NameParser extends TokenCursor {
  protected readonly isCpp: boolean;
  readonly typeNames: TypeNames;
  /** `struct`, `union` or `enum` by tag. */
  protected readonly tagKeywords = new Map<string, string>();
  /** The variables so far whose type has a name, and may so be a class. */
  protected readonly variableNames = new Set<string>();

  constructor(
    tokens: readonly Token[],
    private readonly environment: SyntaxEnvironment,
    headers: readonly HeaderSymbols[],
  ) {
    super(tokens);
    this.isCpp = environment.dialect === 'c++';
    this.typeNames = new TypeNames(headers);
  }

  /** Parses the `A::B::` before a name. */
  protected parseScope(): readonly string[] {
    if (this.token.text !== '::' && this.peekToken(1).text !== '::') return EMPTY_SCOPE;
    if (this.token.text === 'std') throw new ParseError('unsupported.standardLibrary', this.token);
    const scope = this.acceptToken('::') ? [''] : [];
    while (this.token.kind === 'identifier' && this.peekToken(1).text === '::') {
      scope.push(this.readToken().text);
      this.readToken();
    }
    if (this.token.text === '*') throw new ParseError('unsupported.memberPointers', this.token);
    return scope;
  }

  protected parseQualifiedName(): QualifiedName {
    return { scope: this.parseScope(), name: this.expectName().text };
  }

  /** Returns the index after the possibly qualified type name at `start`, or -1 if there is none. */
  protected findTypeNameEnd(start: number): number {
    const { tokens } = this;
    if (tokens[start].kind !== 'identifier' || !this.typeNames.isType(tokens[start].text)) return -1;
    let index = start;
    for (; tokens[index + 1].text === '::'; index += 2) {
      if (!this.typeNames.isNestedType(tokens[index].text, tokens[index + 2].text)) return -1;
    }
    return index + 1;
  }

  /**
   * Tells a type at `start` from an expression, which in C++ can also start with one, as `int(x) + 1` does. `isNamed`
   * says whether a declared name may follow, as it may not in a cast.
   */
  protected isTypeStart(start: number, isNamed: boolean): boolean {
    const token = this.tokens[start];
    let end = start + 1;
    if (token.kind !== 'keyword') end = this.findTypeNameEnd(start);
    else if (!BUILTIN_TYPE_KEYWORDS.has(token.text)) return SPECIFIER_KEYWORDS.has(token.text);
    if (end < 0) return false;
    const nextText = this.tokens[end].text;
    if (nextText === '(') return !this.isCpp || this.isParenthesizedDeclarator(end, isNamed);
    return nextText !== '{' && nextText !== '.';
  }

  private isParenthesizedDeclarator(openingIndex: number, isNamed: boolean): boolean {
    let index = openingIndex + 1;
    while (['*', '&', 'const'].includes(this.tokens[index].text)) index++;
    const hasName = this.tokens[index].kind === 'identifier';
    if (index > openingIndex + 1) return isNamed || [')', '['].includes(this.tokens[index].text);
    return (
      isNamed && hasName && this.tokens[index + 1].text === ')' && ['=', ';'].includes(this.tokens[index + 2].text)
    );
  }

  /** Two names in a row on one line can only be a declaration, whether or not the first is a known type. */
  protected isUnknownTypeStart(start: number): boolean {
    const token = this.tokens[start];
    if (token.kind !== 'identifier') return false;
    const next = this.tokens[start + 1];
    return (
      next.kind !== 'punctuator' && next.line === token.line && (next.kind === 'identifier' || next.kind === 'keyword')
    );
  }

  protected createUnknownTypeError(): ParseError {
    const { token } = this;
    if (token.kind !== 'identifier') return this.createUnexpectedTokenError('expectedType');
    const { scope, name } = this.parseQualifiedName();
    if (scope.length > 0) return new ParseError('unknownType', token, { name: [...scope, name].join('::') });
    const keyword = this.tagKeywords.get(name);
    if (keyword) return new ParseError('missingTagKeyword', token, { name, keyword });
    const header = this.environment.findDeclaringHeader?.(name);
    if (header && this.declaresType(header, name)) return new ParseError('missingInclude', token, { name, header });
    if (
      (header || this.variableNames.has(name)) &&
      this.token.kind === 'identifier' &&
      this.peekToken(1).text === '('
    ) {
      return new ParseError('missingDot', getEndPosition(token), { name, memberName: this.token.text });
    }
    if (RESERVED_WORDS['c++'].has(name)) return new ParseError('unsupported.cppInC', token, { name });
    const candidates = [
      ...SPECIFIER_KEYWORDS,
      ...this.typeNames.listNames(),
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
  private declaresType(headerName: string, name: string): boolean {
    const headers = this.environment.resolveHeader(headerName) ?? [];
    return headers.some(({ macros, typeNames }) => typeNames.includes(name) || name in macros);
  }
}
