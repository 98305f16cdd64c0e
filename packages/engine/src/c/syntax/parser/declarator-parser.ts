import type { Expression, FunctionTypeNode, Parameter, QualifiedName, SourcePosition, TypeNode } from '../ast';
import { MODIFIER_KEYWORDS } from '../lexer/keywords';
import { ParseError } from '../parse-error';
import { SpecifierParser } from './specifier-parser';
import { createBuiltinType, EMPTY_SCOPE } from './type-nodes';

/** A parameter's name is `optional`, and a type in a cast is `abstract`. */
type DeclaratorMode = 'named' | 'optional' | 'abstract';

/** `name` is empty when the declarator has none. */
export interface Declarator extends SourcePosition, QualifiedName {
  type: TypeNode;
  isProgmem: boolean;
}

const NON_OVERLOADABLE_PUNCTUATORS = [';', '.', '?', ':', '::', '...', '#', '##', '{', '}', ')', ']'];

/** Declarators: the pointers, name, array lengths and parameters that make a whole type from the specifiers' type. */
export abstract class DeclaratorParser extends SpecifierParser {
  protected abstract parseAssignment(): Expression;
  protected abstract parseInitializerClause(): Expression;

  protected parseTypeId(): TypeNode {
    this.enterNesting();
    const { type } = this.parseDeclarator(this.parseRequiredType(), 'abstract');
    this.leaveNesting();
    return type;
  }

  protected parseDeclarator(baseType: TypeNode, mode: DeclaratorMode): Declarator {
    const { line, column } = this.token;
    const declarator: Declarator = { scope: EMPTY_SCOPE, name: '', type: baseType, isProgmem: false, line, column };
    this.extendDeclarator(declarator, mode);
    if (this.parseAttributes()) declarator.isProgmem = true;
    return declarator;
  }

  /** Applies each `*` and `&` at the cursor to `declarator.type`. */
  protected parsePointerOperators(declarator: Pick<Declarator, 'type' | 'isProgmem'>): void {
    const { text, line, column } = this.token;
    if (text !== '*' && !(this.isCpp && (text === '&' || text === '&&'))) return;
    if (text === '&&' && declarator.type.kind !== 'auto') {
      throw new ParseError('unsupported.rvalueReferences', this.token);
    }
    this.readToken();
    const kind = text === '*' ? 'pointer' : 'reference';
    const type: TypeNode = { kind, target: declarator.type, isConst: false, isVolatile: false, line, column };
    declarator.type = type;
    while (this.token.kind === 'keyword') {
      if (this.parseAttributes()) declarator.isProgmem = true;
      if (this.token.text === 'const') type.isConst = true;
      else if (this.token.text === 'volatile') type.isVolatile = true;
      else if (!this.isAtKeyword('restrict')) break;
      this.readToken();
    }
    this.enterNesting();
    this.parsePointerOperators(declarator);
    this.leaveNesting();
  }

  /** Parses an identifier, or `operator+`, `operator[]` and the like into one name. */
  protected parseUnqualifiedName(): string {
    if (!this.isAtKeyword('operator')) return this.expectName().text;
    this.readToken();
    const { token } = this;
    if (token.kind !== 'punctuator') {
      throw new ParseError('unsupported.keyword', token, { name: `operator ${token.text}` });
    }
    if (NON_OVERLOADABLE_PUNCTUATORS.includes(token.text)) {
      throw new ParseError('keywordAsName', token, { name: 'operator' });
    }
    this.readToken();
    const closingBracket = token.text === '(' ? ')' : token.text === '[' ? ']' : '';
    if (closingBracket) this.expectToken(closingBracket);
    if (this.token.text !== '(') throw new ParseError('keywordAsName', token, { name: 'operator' });
    return `operator${token.text}${closingBracket}`;
  }

  /** Applies each `[length]` at the cursor to `type`. */
  protected parseArrayType(type: TypeNode): TypeNode {
    if (this.token.text !== '[' || this.peekToken(1).text === '[') return type;
    const { line, column } = this.readToken();
    this.enterNesting();
    // C lets a parameter qualify the pointer that it decays to, as in `int values[static 3]`.
    while (!this.isCpp && MODIFIER_KEYWORDS.has(this.token.text) && this.token.kind === 'keyword') this.readToken();
    if (this.peekToken(0).text === '*' && this.peekToken(1).text === ']') {
      throw new ParseError('unsupported.keyword', this.token, { name: '[*]' });
    }
    const length = this.peekToken(0).text === ']' ? null : this.parseAssignment();
    this.expectClosingBracket(']');
    const element = this.parseArrayType(type);
    this.leaveNesting();
    return { kind: 'array', element, length, isConst: false, isVolatile: false, line, column };
  }

  protected parseFunctionType(returnType: TypeNode): FunctionTypeNode {
    const { line, column } = this.token;
    this.expectToken('(');
    this.enterNesting();
    const hasUnspecifiedParameters = !this.isCpp && this.token.text === ')';
    const parameters = this.isAtOldStyleParameters() ? this.parseOldStyleParameters() : this.parseParameters();
    const isVariadic = this.peekToken(-2).text === '...';
    this.leaveNesting();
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
    if (this.isCpp && this.token.text !== '{') this.parseFunctionQualifiers(type);
    return type;
  }

  private parseFunctionQualifiers(type: FunctionTypeNode): void {
    // A `const` that starts the next declaration follows a prototype that lacks its semicolon.
    if (this.token.isLineStart && this.peekToken(1).kind !== 'punctuator') return;
    type.isConst = this.acceptToken('const');
    type.isVolatile = this.acceptToken('volatile');
    if (this.acceptToken('noexcept') && this.token.text === '(') this.skipBrackets();
    if (this.acceptToken('->')) type.returnType = this.parseTypeId();
  }

  private parseParameters(): Parameter[] {
    const parameters: Parameter[] = [];
    if (this.token.text === 'void' && this.peekToken(1).text === ')') this.readToken();
    if (this.token.text !== ')' && this.token.text !== '{') {
      do {
        if (this.token.text !== '...') parameters.push(this.parseParameter());
      } while (!this.acceptToken('...') && this.acceptToken(','));
    }
    this.expectClosingBracket(')');
    return parameters;
  }

  private parseParameter(): Parameter {
    const { token } = this;
    if (
      token.kind === 'identifier' &&
      !this.typeNames.isType(token.text) &&
      [',', ')'].includes(this.peekToken(1).text)
    ) {
      throw new ParseError('missingParameterType', token, { name: token.text });
    }
    const { name, type, line, column } = this.parseDeclarator(this.parseRequiredType(), 'optional');
    const defaultValue = this.isCpp && this.acceptToken('=') ? this.parseInitializerClause() : null;
    return { name: name || null, type, defaultValue, line, column };
  }

  private isAtOldStyleParameters(): boolean {
    if (this.isCpp || this.token.kind !== 'identifier' || this.typeNames.isType(this.token.text)) return false;
    let offset = 1;
    while (this.peekToken(offset).text === ',') offset += 2;
    return this.peekToken(offset).text === ')' && this.isTypeStart(this.index + offset + 1, true);
  }

  /** Parses the `a, b) int a; char *b;` of a definition in the style of K&R C. */
  private parseOldStyleParameters(): Parameter[] {
    const parameters = new Map<string, Parameter>();
    do {
      const token = this.expectName();
      const { text: name, line, column } = token;
      parameters.set(name, { name, type: createBuiltinType('int', token), defaultValue: null, line, column });
    } while (this.acceptToken(','));
    this.expectClosingBracket(')');
    while (this.token.text !== '{') {
      const baseType = this.parseRequiredType();
      do {
        const { name, type } = this.parseDeclarator(baseType, 'named');
        const parameter = parameters.get(name);
        if (!parameter) throw new ParseError('unexpectedToken', baseType, { found: name });
        parameter.type = type;
      } while (this.acceptToken(','));
      this.expectSemicolon();
    }
    return Array.from(parameters.values());
  }

  private extendDeclarator(declarator: Declarator, mode: DeclaratorMode): void {
    this.parsePointerOperators(declarator);
    if (this.token.text === '(' && this.isAtNestedDeclarator(mode)) return this.parseNestedDeclarator(declarator, mode);
    const { token } = this;
    if (mode === 'named' || (mode === 'optional' && (token.kind === 'identifier' || token.kind === 'number'))) {
      declarator.scope = this.parseScope();
      declarator.line = this.token.line;
      declarator.column = this.token.column;
      declarator.name = this.parseUnqualifiedName();
      if (this.parseAttributes()) declarator.isProgmem = true;
    }
    if (this.token.text !== '(' && this.token.text !== '[') return;
    this.typeNames.enterRecordScope(declarator.scope);
    declarator.type = this.parseSuffixes(declarator.type, mode === 'named');
    this.typeNames.leaveScope();
  }

  private isAtNestedDeclarator(mode: DeclaratorMode): boolean {
    const next = this.peekToken(1);
    if (
      mode === 'named' ||
      next.text === '*' ||
      next.text === '&' ||
      (this.peekToken(3).text === '*' && this.peekToken(2).text === '::')
    ) {
      return true;
    }
    return mode === 'optional' && next.kind === 'identifier' && !this.typeNames.isType(next.text);
  }

  /** In `(*name)[3]` the suffixes bind first, so they are parsed before what the parentheses hold. */
  private parseNestedDeclarator(declarator: Declarator, mode: DeclaratorMode): void {
    const { index, token } = this;
    if (token.macro?.isPredefined && token.macro !== this.peekToken(-1).macro) {
      throw new ParseError('macroAsName', token, { name: token.macro.name });
    }
    this.enterNesting();
    this.skipBrackets();
    declarator.type = this.parseSuffixes(declarator.type, false);
    const endIndex = this.index;
    this.seekToken(index + 1);
    this.extendDeclarator(declarator, mode);
    this.expectClosingBracket(')');
    this.seekToken(endIndex);
    this.leaveNesting();
  }

  private parseSuffixes(type: TypeNode, allowsArguments: boolean): TypeNode {
    if (this.token.text !== '(') return this.parseArrayType(type);
    return allowsArguments && this.isAtConstructorArguments(type) ? type : this.parseFunctionType(type);
  }

  /** Tells `Led led(13)` from `int add(int a)`. */
  private isAtConstructorArguments(type: TypeNode): boolean {
    if (!this.isCpp || this.recordName !== null || (type.kind === 'builtin' && type.name === 'void')) return false;
    const start = this.index + 1;
    const { text } = this.tokens[start];
    if (text === ')' || text === '...' || this.isTypeStart(start, true) || this.isUnknownTypeStart(start)) return false;
    return this.peekAfterBrackets(0).text !== '{';
  }
}
