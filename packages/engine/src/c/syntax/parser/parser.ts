import type { Declaration, Expression } from '../ast';
import { STATEMENT_KEYWORDS } from '../lexer/keywords';
import { ParseError } from '../parse-error';
import { findRootCause } from './error-causes';
import { StatementParser } from './statement-parser';

/**
 * A recursive-descent parser. The grammar is mutually recursive, so its parts are layers of one class, each in its own
 * file: tokens, names, specifiers, declarators, operands, operators, declarations, records, statements, and the file.
 */
export class Parser extends StatementParser {
  parseFile(): Declaration[] {
    const declarations: Declaration[] = [];
    try {
      while (this.token.kind !== 'end') this.parseFileItem(declarations);
    } catch (error) {
      throw error instanceof ParseError ? findRootCause(error, this.tokens, this.index) : error;
    }
    return declarations;
  }

  /** Returns null unless the tokens are exactly one expression. */
  parseDirectiveCondition(): Expression | null {
    try {
      const expression = this.parseExpression();
      return this.token.kind === 'end' ? expression : null;
    } catch (error) {
      if (error instanceof ParseError) return null;
      throw error;
    }
  }

  private parseFileItem(declarations: Declaration[]): void {
    if (this.acceptToken(';')) return;
    if (this.token.text === '[') this.parseAttributes();
    const { token } = this;
    if (token.text === 'extern' && this.peekToken(1).kind === 'string') {
      return this.parseLinkageSpecification(declarations);
    }
    if (token.text === '}') throw new ParseError('extraClosingBrace', token);
    if (this.isAtStatement(declarations)) throw new ParseError('statementOutsideFunction', token);
    if (token.kind !== 'identifier' && token.kind !== 'keyword') {
      throw this.createUnexpectedTokenError('unexpectedToken');
    }
    this.parseDeclaration(declarations, 'file');
  }

  private isAtStatement(declarations: readonly Declaration[]): boolean {
    const { token } = this;
    if (token.kind !== 'identifier') return token.text === '{' || STATEMENT_KEYWORDS.includes(token.text);
    const next = this.peekToken(1);
    if (this.typeNames.isType(token.text)) return next.text === '.';
    if (next.text === '=') return declarations.some((item) => item.kind === 'variable' && item.name === token.text);
    if (next.text !== '(') return next.kind === 'punctuator' && !['*', '&', '::', '<', ';'].includes(next.text);
    if (token.text === 'ISR') throw new ParseError('unsupported.interruptVectors', token);
    return this.peekAfterBrackets(1).text !== '{';
  }

  /** `extern "C"` changes only how a linker spells names. */
  private parseLinkageSpecification(declarations: Declaration[]): void {
    const { hasCLinkage } = this;
    this.hasCLinkage = this.peekToken(1).text === '"C"';
    this.seekToken(this.index + 2);
    this.enterNesting();
    if (this.acceptToken('{')) while (!this.acceptToken('}')) this.parseFileItem(declarations);
    else this.parseFileItem(declarations);
    this.leaveNesting();
    this.hasCLinkage = hasCLinkage;
  }
}
