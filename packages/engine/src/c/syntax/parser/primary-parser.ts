import { quoteCString } from '../../../utilities';
import type { Expression, Initializer, InitializerList, NewExpression, StringLiteral, TypeNode } from '../ast';
import { BUILTIN_TYPE_KEYWORDS } from '../lexer/keywords';
import { appendLiteralBytes, parseNumberLiteral } from '../lexer/literals';
import { deriveToken } from '../lexer/token';
import { ParseError } from '../parse-error';
import { DeclaratorParser } from './declarator-parser';
import { combineTypeKeywords, createNamedType } from './type-nodes';

/** The operands of expressions: literals, names, parentheses, conversions and `new`. */
export abstract class PrimaryParser extends DeclaratorParser {
  /** The value of `__func__`. */
  protected functionName = '';

  protected abstract parseInitializerList(): InitializerList;

  protected parsePrimary(): Expression {
    const { token } = this;
    switch (token.kind) {
      case 'identifier':
        if (this.findTypeNameEnd(this.index) < 0) return this.parseName();
        return this.parseConstruction(createNamedType(this.parseQualifiedName(), null, token));
      case 'number':
        return parseNumberLiteral(this.readToken());
      case 'string':
        return this.parseStringLiteral();
      case 'character': {
        const bytes: number[] = [];
        appendLiteralBytes(bytes, this.readToken());
        if (bytes.length === 0) throw new ParseError('emptyCharacter', token);
        return { kind: 'character', bytes, line: token.line, column: token.column };
      }
      case 'keyword':
        return this.parseKeywordExpression();
    }
    if (token.text === '(') return this.parseParenthesized();
    if (token.text === '::') return this.parseName();
    if (token.text !== '[') throw this.createMissingValueError();
    throw new ParseError(this.isAtLambda() ? 'unsupported.lambdas' : 'bracketsForList', token);
  }

  /** The cursor must be at a `[`. */
  protected isAtLambda(): boolean {
    return this.isCpp && ['(', '{'].includes(this.peekAfterBrackets(0).text);
  }

  protected parseArguments(): Expression[] {
    const args: Expression[] = [];
    this.expectToken('(');
    if (this.token.text !== ')' && this.token.text !== ';') {
      do args.push(this.parseInitializerClause());
      while (this.acceptToken(','));
    }
    this.expectClosingBracket(')');
    return args;
  }

  /** Parses `(args)` or `{...}`, if one is at the cursor. */
  protected parseDirectInitializer(): Extract<
    Initializer,
    { kind: 'constructorArguments' | 'initializerList' }
  > | null {
    const { text, line, column } = this.token;
    if (text === '(') return { kind: 'constructorArguments', args: this.parseArguments(), line, column };
    return text === '{' ? this.parseInitializerList() : null;
  }

  protected parseStringLiteral(): StringLiteral {
    const { line, column } = this.token;
    const bytes: number[] = [];
    while (this.token.kind === 'string') appendLiteralBytes(bytes, this.readToken());
    return { kind: 'string', bytes, line, column };
  }

  private parseName(): Expression {
    const { line, column } = this.token;
    return { kind: 'name', scope: this.parseScope(), name: this.parseUnqualifiedName(), line, column };
  }

  private parseParenthesized(): Expression {
    this.expectToken('(');
    if (this.token.text === '{') throw new ParseError('unsupported.statementExpressions', this.token);
    const expression = this.parseExpression();
    this.expectClosingBracket(')');
    if (expression.kind === 'assignment') expression.isParenthesized = true;
    return expression;
  }

  private parseConstruction(type: TypeNode): Expression {
    const { line, column } = type;
    const initializer = this.isCpp ? this.parseDirectInitializer() : null;
    if (initializer?.kind === 'initializerList') return { kind: 'compoundLiteral', type, initializer, line, column };
    if (initializer) return { kind: 'construct', type, args: initializer.args, line, column };
    throw new ParseError(this.token.text === '.' ? 'typeAsObject' : 'typeAsValue', type, {
      name: this.peekToken(-1).text,
    });
  }

  private parseKeywordExpression(): Expression {
    const { token } = this;
    const { text, line, column } = token;
    if (BUILTIN_TYPE_KEYWORDS.has(text)) {
      return this.parseConstruction(combineTypeKeywords([this.readToken().text], token));
    }
    switch (text) {
      case 'true':
      case 'false':
        this.readToken();
        return { kind: 'boolean', value: text === 'true', line, column };
      case 'this':
      case 'nullptr':
        this.readToken();
        return { kind: text, line, column };
      case 'new':
        return this.parseNew();
      case 'operator':
        return this.parseName();
      case 'static_cast':
      case 'reinterpret_cast':
      case 'const_cast': {
        this.readToken();
        this.expectToken('<');
        const type = this.parseTypeId();
        this.expectToken('>');
        return { kind: 'cast', type, operand: this.parseParenthesized(), line, column };
      }
      case '__func__': {
        const bytes: number[] = [];
        appendLiteralBytes(bytes, deriveToken(this.readToken(), 'string', quoteCString(this.functionName)));
        return { kind: 'string', bytes, line, column };
      }
      case '__builtin_va_arg': {
        this.readToken();
        this.expectToken('(');
        const list = this.parseAssignment();
        this.expectToken(',');
        const type = this.parseTypeId();
        this.expectClosingBracket(')');
        return { kind: 'variadicArgument', list, type, line, column };
      }
    }
    throw this.createMissingValueError();
  }

  private parseNew(): NewExpression {
    const { line, column } = this.readToken();
    if (this.token.text === '(') throw new ParseError('unsupported.keyword', this.token, { name: 'new (…)' });
    const declarator = { type: this.parseRequiredType(), isProgmem: false };
    this.parsePointerOperators(declarator);
    const type = this.token.text === '[' ? this.parseArrayType(declarator.type) : declarator.type;
    const initializer = this.parseDirectInitializer();
    if (type.kind !== 'array') return { kind: 'new', type, arrayLength: null, initializer, line, column };
    if (!type.length) throw new ParseError('expectedValue', type, { previous: '[' });
    return { kind: 'new', type: type.element, arrayLength: type.length, initializer, line, column };
  }

  private createMissingValueError(): ParseError {
    const { token } = this;
    const previous = this.peekToken(-1);
    const operator = ['==', '!=', '<=', '>=', '&&', '||', '+=', '-='].find(
      (candidate) => candidate === previous.text + token.text || candidate === token.text + previous.text,
    );
    if (operator && token.kind !== 'end') return new ParseError('misspelledOperator', previous, { operator });
    if (['{', '}', ';'].includes(previous.text)) return this.createUnexpectedTokenError('unexpectedToken');
    return this.createMissingTokenError('expectedValue', '');
  }
}
