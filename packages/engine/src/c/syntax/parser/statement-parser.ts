import type {
  BlockStatement,
  Declaration,
  DeclarationStatement,
  Expression,
  ExpressionStatement,
  SourcePosition,
  Statement,
} from '../ast';
import { findClosestName } from '../closest-name';
import { STATEMENT_KEYWORDS } from '../lexer/keywords';
import type { Token } from '../lexer/token';
import { MAX_CHAIN_LENGTH } from '../limits';
import { ParseError } from '../parse-error';
import { RecordParser } from './record-parser';
import { EMPTY_SCOPE } from './type-nodes';

/** `declaration` is set for C++'s `if (int x = f())`, whose `value` is then the variable. */
interface Condition {
  value: Expression;
  declaration: DeclarationStatement | null;
}

export abstract class StatementParser extends RecordParser {
  private elseIfDepth = 0;

  protected parseBlock(): BlockStatement {
    const start = this.token;
    const statements: Statement[] = [];
    this.expectToken('{');
    this.enterNesting();
    this.typeNames.enterScope();
    while (!this.acceptToken('}')) {
      if (this.token.text === 'else') throw this.createStrayElseError(statements);
      statements.push(this.parseLabel() ?? this.parseStatement());
    }
    this.typeNames.leaveScope();
    this.leaveNesting();
    return this.createBlock(statements, start);
  }

  protected isAtDeclaration(): boolean {
    if (this.isTypeStart(this.index, true) || this.isUnknownTypeStart(this.index)) return true;
    return this.token.kind === 'keyword' && (this.token.text === 'using' || this.token.text === 'static_assert');
  }

  /** The block ends at the previous token. */
  private createBlock(statements: Statement[], { line, column }: SourcePosition): BlockStatement {
    return { kind: 'block', statements, endLine: this.peekToken(-1).line, line, column };
  }

  private createStrayElseError(statements: readonly Statement[]): ParseError {
    const lastIf = [...statements].reverse().find((statement) => statement.kind === 'if');
    let branch: Statement | undefined = lastIf;
    while (branch?.kind === 'if' && branch.alternate) branch = branch.alternate;
    if (branch?.kind !== 'if') return new ParseError('elseWithoutIf', this.token);
    const semicolon = [branch.consequent, statements[statements.length - 1]].find(({ kind }) => kind === 'empty');
    if (semicolon) return new ParseError('semicolonBeforeElse', semicolon, { elseLine: this.token.line });
    return new ParseError('statementsBeforeElse', this.token, { ifLine: branch.line });
  }

  private parseLabel(): Statement | null {
    const { kind, text, line, column } = this.token;
    let label: Statement;
    this.operatorCount = 0;
    if (kind === 'identifier') {
      if (this.peekToken(1).text !== ':') return null;
      this.readToken();
      label = { kind: 'label', name: text, line, column };
    } else if (this.acceptToken('case')) {
      const value = this.parseConditional();
      label = {
        kind: 'case',
        value,
        lastValue: this.acceptToken('...') ? this.parseConditional() : null,
        line,
        column,
      };
    } else if (this.acceptToken('default')) {
      label = { kind: 'default', line, column };
    } else {
      return null;
    }
    this.expectToken(':');
    if (this.isCpp && this.token.text === '}') throw new ParseError('labelWithoutStatement', this.peekToken(-1));
    return label;
  }

  /** Parses the statement that an `if`, a loop or a `switch` controls. */
  private parseBody(): Statement {
    const start = this.token;
    if (start.text === '{') return this.parseBlock();
    if (start.text === ')') throw new ParseError('extraClosingBracket', start, { bracket: ')' });
    const statements: Statement[] = [];
    this.enterNesting();
    for (let label = this.parseLabel(); label; label = this.parseLabel()) statements.push(label);
    statements.push(this.parseStatement());
    this.leaveNesting();
    return statements.length > 1 || statements[0].kind === 'declaration'
      ? this.createBlock(statements, start)
      : statements[0];
  }

  private parseStatement(): Statement {
    if (this.token.text === '[' || (this.token.text === '__attribute__' && this.peekAfterBrackets(1).text === ';')) {
      this.parseAttributes();
    }
    const { kind, text, line, column } = this.token;
    if (kind === 'identifier') return this.parseSimpleStatement();
    switch (text) {
      case 'if':
        return this.parseIf();
      case 'for':
        return this.parseFor();
      case 'while':
        return this.parseWhile();
      case 'do':
        return this.parseDoWhile();
      case 'switch':
        return this.parseSwitch();
      case '{':
        return this.parseBlock();
      case ';':
        this.readToken();
        return { kind: 'empty', line, column };
      case 'return':
      case 'break':
      case 'continue':
      case 'goto': {
        const statement = this.parseJump(text);
        this.expectSemicolon();
        return statement;
      }
    }
    return this.parseSimpleStatement();
  }

  private parseJump(kind: 'return' | 'break' | 'continue' | 'goto'): Statement {
    const { line, column } = this.readToken();
    if (kind === 'goto') return { kind, label: this.expectName().text, line, column };
    if (kind !== 'return') return { kind, line, column };
    const { text } = this.token;
    if (
      text === ';' ||
      text === '}' ||
      STATEMENT_KEYWORDS.includes(text) ||
      (this.token.isLineStart && this.isAtDeclaration())
    ) {
      return { kind, value: null, line, column };
    }
    return { kind, value: text === '{' ? this.parseInitializerList() : this.parseExpression(), line, column };
  }

  private parseSimpleStatement(): DeclarationStatement | ExpressionStatement {
    const start = this.token;
    const { line, column } = start;
    if (this.isAtDeclaration()) {
      const declarations: Declaration[] = [];
      this.parseDeclaration(declarations, 'block');
      return { kind: 'declaration', declarations, line, column };
    }
    const expression = this.parseExpression();
    if (this.token.text !== ';') this.rejectMisspelledKeyword(start);
    const isCallee = expression.kind === 'name' || expression.kind === 'member';
    if (isCallee && this.token.line === line && (this.token.kind === 'number' || this.token.kind === 'string')) {
      throw this.createMissingTokenError('missingCallBrackets', '(');
    }
    this.expectSemicolon();
    return { kind: 'expression', expression, line, column };
  }

  /** `If (a) {` and `retrun 0;` read as expressions that lack a semicolon. */
  private rejectMisspelledKeyword(start: Token): void {
    if (start.kind !== 'identifier') return;
    const name = start.text;
    const suggestion = /^(elif|elsif|elseif)$/i.test(name) ? 'else if' : findClosestName(name, STATEMENT_KEYWORDS);
    const isLikely = suggestion === name.toLowerCase() || this.token.text === '{' || this.peekToken(-1) === start;
    if (suggestion && isLikely) throw new ParseError('misspelledWord', start, { name, suggestion });
  }

  /** Parses a keyword and the parenthesised condition after it. */
  private parseCondition(): Condition {
    const keyword = this.readToken();
    this.operatorCount = 0;
    if (!this.acceptToken('(')) throw new ParseError('conditionNeedsParentheses', keyword, { keyword: keyword.text });
    let condition: Condition;
    if (this.isCpp && this.isTypeStart(this.index, false)) {
      const typeToken = this.token;
      const variable = this.parseSingleVariable();
      const { name, line, column } = variable;
      variable.initializer = this.parseInitializer();
      if (!variable.initializer) throw new ParseError('typeAsValue', typeToken, { name: typeToken.text });
      const declaration: DeclarationStatement = { kind: 'declaration', declarations: [variable], line, column };
      condition = { value: { kind: 'name', scope: EMPTY_SCOPE, name, line, column }, declaration };
    } else {
      condition = { value: this.parseExpression(), declaration: null };
    }
    this.expectClosingBracket(')');
    if (this.token.text !== '{' && ['&&', '||', '==', '!=', '<', '<=', '>', '>='].includes(this.token.text)) {
      throw new ParseError('conditionNeedsParentheses', this.token, { keyword: keyword.text });
    }
    return condition;
  }

  private prependDeclaration({ declaration }: Condition, statement: Statement): Statement {
    return declaration ? this.createBlock([declaration, statement], statement) : statement;
  }

  private parseIf(): Statement {
    const { line, column } = this.token;
    const condition = this.parseCondition();
    const consequent = this.parseBody();
    const alternate = this.acceptToken('else') ? this.parseElse() : null;
    return this.prependDeclaration(condition, {
      kind: 'if',
      condition: condition.value,
      consequent,
      alternate,
      line,
      column,
    });
  }

  /** An `else if` chain looks flat to its author, so it does not count as nesting. */
  private parseElse(): Statement {
    if (this.token.text === '(' && this.peekAfterBrackets(0).text === '{') {
      throw new ParseError('elseWithCondition', this.token);
    }
    if (this.token.text !== 'if') return this.parseBody();
    if (++this.elseIfDepth > MAX_CHAIN_LENGTH) {
      throw new ParseError('tooManyBranches', this.token, { limit: MAX_CHAIN_LENGTH });
    }
    const statement = this.parseIf();
    this.elseIfDepth--;
    return statement;
  }

  private parseSwitch(): Statement {
    const { line, column } = this.token;
    const condition = this.parseCondition();
    const statement = this.parseBody();
    const body = statement.kind === 'block' ? statement : this.createBlock([statement], statement);
    return this.prependDeclaration(condition, { kind: 'switch', discriminant: condition.value, body, line, column });
  }

  private parseWhile(): Statement {
    const { line, column } = this.token;
    const condition = this.parseCondition();
    const body = this.parseBody();
    if (!condition.declaration) return { kind: 'while', condition: condition.value, body, line, column };
    const alternate: Statement = { kind: 'break', line, column };
    const iteration = this.prependDeclaration(condition, {
      kind: 'if',
      condition: condition.value,
      consequent: body,
      alternate,
      line,
      column,
    });
    return { kind: 'for', initializer: null, condition: null, update: null, body: iteration, line, column };
  }

  private parseDoWhile(): Statement {
    const { line, column } = this.readToken();
    const body = this.parseBody();
    if (this.token.text !== 'while') this.expectToken('while');
    const typeToken = this.peekToken(2);
    const { value: condition, declaration } = this.parseCondition();
    if (declaration) throw new ParseError('typeAsValue', typeToken, { name: typeToken.text });
    this.expectSemicolon();
    return { kind: 'doWhile', body, condition, line, column };
  }

  private parseFor(): Statement {
    const keyword = this.readToken();
    if (this.token.text !== '(') throw new ParseError('invalidForHeader', keyword);
    const semicolonCount = this.countInBrackets(';');
    const isRangeFor = this.isCpp && semicolonCount === 0 && this.countInBrackets(':') > 0;
    if (!isRangeFor && semicolonCount < 2) throw new ParseError('invalidForHeader', keyword);
    this.readToken();
    this.typeNames.enterScope();
    const statement = isRangeFor ? this.parseRangeFor(keyword) : this.parseCountingFor(keyword);
    this.typeNames.leaveScope();
    return statement;
  }

  private parseRangeFor({ line, column }: SourcePosition): Statement {
    const variable = this.parseSingleVariable();
    this.expectToken(':');
    const range = this.parseInitializerClause();
    this.expectClosingBracket(')');
    return { kind: 'rangeFor', variable, range, body: this.parseBody(), line, column };
  }

  private parseCountingFor({ line, column }: SourcePosition): Statement {
    const initializer = this.acceptToken(';') ? null : this.parseSimpleStatement();
    const condition = this.token.text === ';' ? null : this.parseExpression();
    this.expectSemicolon();
    const update = this.token.text === ')' ? null : this.parseExpression();
    if (this.token.text === ';' && this.peekToken(1).text === ')') throw new ParseError('invalidForHeader', this.token);
    this.expectClosingBracket(')');
    return { kind: 'for', initializer, condition, update, body: this.parseBody(), line, column };
  }
}
