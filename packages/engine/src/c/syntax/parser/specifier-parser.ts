import type { Declaration, Expression, StorageClass, TypeNode } from '../ast';
import { BUILTIN_TYPE_KEYWORDS, MODIFIER_KEYWORDS, TAG_KEYWORDS } from '../lexer/keywords';
import { ParseError } from '../parse-error';
import { NameParser } from './name-parser';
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

/** The part of a declaration before its declarators. */
export abstract class SpecifierParser extends NameParser {
  /** The name of the class whose members are being parsed. */
  protected recordName: string | null = null;

  protected abstract parseExpression(): Expression;
  protected abstract parseTypeId(): TypeNode;
  protected abstract parseTagSpecifier(definitions: Declaration[] | null): TypeNode;

  /** Appends the records and enums that the specifiers define to `definitions`, which is null where none may be. */
  protected parseSpecifiers(definitions: Declaration[] | null): Specifiers {
    const start = this.token;
    const modifiers: string[] = [];
    const typeKeywords: string[] = [];
    let type: TypeNode | null = null;
    for (;;) {
      const { token } = this;
      const hasType: boolean = type !== null || typeKeywords.length > 0;
      if (token.kind !== 'keyword') {
        if (hasType || this.findTypeNameEnd(this.index) < 0 || this.isAtConstructor()) break;
        type = createNamedType(this.parseQualifiedName(), null, token);
      } else if (BUILTIN_TYPE_KEYWORDS.has(token.text)) {
        if (type) throw new ParseError('conflictingTypes', token, { text: `${this.peekToken(-1).text} ${token.text}` });
        typeKeywords.push(this.readToken().text);
      } else if (MODIFIER_KEYWORDS.has(token.text) || (token.text === 'auto' && !this.isCpp)) {
        modifiers.push(this.readToken().text);
      } else if (token.text === '__attribute__') {
        if (this.parseAttributes()) modifiers.push('progmem');
      } else {
        const keywordType: TypeNode | null = hasType ? null : this.parseKeywordType(definitions);
        if (!keywordType) break;
        type = keywordType;
      }
    }
    if (typeKeywords.length > 0) type = combineTypeKeywords(typeKeywords, start);
    else if (!type && modifiers.length > 0 && this.isAtImplicitInt()) type = createBuiltinType('int', start);
    if (type && modifiers.length > 0) {
      type.isConst ||= modifiers.includes('const');
      type.isVolatile ||= modifiers.includes('volatile');
    }
    return { type, modifiers };
  }

  protected parseRequiredType(): TypeNode {
    const { type } = this.parseSpecifiers(null);
    if (!type) throw this.createUnknownTypeError();
    return type;
  }

  /** Skips GNU and C++11 attributes, and returns whether `progmem` was among them. */
  protected parseAttributes(): boolean {
    let isProgmem = false;
    while (this.token.text === '__attribute__' || (this.token.text === '[' && this.peekToken(1).text === '[')) {
      if (this.acceptToken('__attribute__') && this.peekToken(0).text !== '(') this.expectToken('(');
      const start = this.index;
      this.skipBrackets();
      for (const token of this.tokens.slice(start, this.index)) {
        const name = token.text.replace(/^__|__$/g, '');
        if (UNSUPPORTED_ATTRIBUTES.includes(name) || (!this.isCpp && LAYOUT_ATTRIBUTES.includes(name))) {
          throw new ParseError('unsupported.keyword', token, { name: `__attribute__((${name}))` });
        }
        isProgmem ||= name === 'progmem';
      }
    }
    return isProgmem;
  }

  protected isAtConstructor(): boolean {
    return this.token.text === this.recordName && this.peekToken(1).text === '(' && this.peekToken(2).text !== '*';
  }

  /** Old C reads `static count = 0;` as an int. */
  private isAtImplicitInt(): boolean {
    return !this.isCpp && this.token.kind === 'identifier' && ['=', ';', ',', '['].includes(this.peekToken(1).text);
  }

  private parseKeywordType(definitions: Declaration[] | null): TypeNode | null {
    const { text, line, column } = this.token;
    if (TAG_KEYWORDS.has(text)) return this.parseTagSpecifier(definitions);
    if (this.acceptToken('auto')) return { kind: 'auto', isConst: false, isVolatile: false, line, column };
    if (!this.acceptToken('typeof')) return null;
    this.expectToken('(');
    const type: TypeNode = this.isTypeStart(this.index, false)
      ? this.parseTypeId()
      : { kind: 'typeof', operand: this.parseExpression(), isConst: false, isVolatile: false, line, column };
    this.expectClosingBracket(')');
    return type;
  }
}
