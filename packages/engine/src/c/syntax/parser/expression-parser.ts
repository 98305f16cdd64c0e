import type {
  ArithmeticOperator,
  BinaryOperator,
  Designator,
  Expression,
  InitializerElement,
  InitializerList,
  TypeNode,
  UnaryOperator,
} from '../ast';
import type { Token } from '../lexer/token';
import { MAX_CHAIN_LENGTH } from '../limits';
import { ParseError } from '../parse-error';
import { PrimaryParser } from './primary-parser';

/** From the loosest binding to the tightest. */
const PRECEDENCE_LEVELS: readonly BinaryOperator[][] = [
  ['||'],
  ['&&'],
  ['|'],
  ['^'],
  ['&'],
  ['==', '!='],
  ['<', '<=', '>', '>='],
  ['<<', '>>'],
  ['+', '-'],
  ['*', '/', '%'],
];

const BINARY_OPERATORS = new Map<string, { operator: BinaryOperator; precedence: number }>(
  PRECEDENCE_LEVELS.flatMap((level, precedence) =>
    level.map((operator) => [operator, { operator, precedence }] as const),
  ),
);

const ASSIGNMENT_OPERATORS = new Map<string, ArithmeticOperator | null>([
  ['=', null],
  ...(['+', '-', '*', '/', '%', '<<', '>>', '&', '|', '^'] as const).map(
    (operator) => [`${operator}=`, operator] as const,
  ),
]);

const PREFIX_OPERATORS = new Map<string, UnaryOperator | '++' | '--'>(
  (['+', '-', '!', '~', '*', '&', '++', '--'] as const).map((operator) => [operator, operator]),
);

const NO_DESIGNATORS: readonly Designator[] = [];

/** Operators, by precedence climbing, and initializer lists. */
export abstract class ExpressionParser extends PrimaryParser {
  /** The operators of the current statement or declarator, which bound the depth of its tree. */
  protected operatorCount = 0;

  protected parseExpression(): Expression {
    let left = this.parseAssignment();
    while (this.token.text === ',') {
      const { line, column } = this.readOperator();
      left = { kind: 'binary', operator: ',', left, right: this.parseAssignment(), line, column };
    }
    return left;
  }

  protected parseAssignment(): Expression {
    this.enterNesting();
    let expression = this.parseConditional();
    const operator = ASSIGNMENT_OPERATORS.get(this.token.text);
    if (operator !== undefined) {
      const { line, column } = this.readOperator();
      const value = this.isCpp ? this.parseInitializerClause() : this.parseAssignment();
      expression = { kind: 'assignment', operator, target: expression, value, isParenthesized: false, line, column };
    }
    this.leaveNesting();
    return expression;
  }

  protected parseConditional(): Expression {
    const condition = this.parseBinary(0);
    if (this.token.text !== '?') return condition;
    if (this.peekToken(1).text === ':') throw new ParseError('unsupported.keyword', this.token, { name: 'a ?: b' });
    const { line, column } = this.readOperator();
    const consequent = this.parseExpression();
    this.expectToken(':');
    return { kind: 'conditional', condition, consequent, alternate: this.parseAssignment(), line, column };
  }

  protected parseInitializerClause(): Expression {
    return this.token.text === '{' ? this.parseInitializerList() : this.parseAssignment();
  }

  protected parseInitializerList(): InitializerList {
    const { line, column } = this.readToken();
    const elements: InitializerElement[] = [];
    // Elements are siblings, so only the longest adds to the tree's depth.
    const initialOperatorCount = this.operatorCount;
    let maxOperatorCount = initialOperatorCount;
    this.enterNesting();
    while (this.token.text !== '}') {
      this.operatorCount = initialOperatorCount;
      elements.push({ designators: this.parseDesignators(), value: this.parseInitializerClause() });
      maxOperatorCount = Math.max(maxOperatorCount, this.operatorCount);
      if (!this.acceptToken(',')) break;
    }
    this.expectClosingBracket('}');
    this.leaveNesting();
    this.operatorCount = maxOperatorCount;
    return { kind: 'initializerList', elements, line, column };
  }

  private parseDesignators(): readonly Designator[] {
    const { kind, text: name, line, column } = this.token;
    if (kind === 'identifier' && this.peekToken(1).text === ':') {
      // GNU's older `name: value`.
      this.seekToken(this.index + 2);
      return [{ kind: 'field', name, line, column }];
    }
    if (name !== '.' && (name !== '[' || this.isAtLambda())) return NO_DESIGNATORS;
    const designators: Designator[] = [];
    while (this.token.text === '.' || this.token.text === '[') designators.push(this.parseDesignator());
    this.expectToken('=');
    return designators;
  }

  private parseDesignator(): Designator {
    const { text, line, column } = this.readOperator();
    if (text === '.') return { kind: 'field', name: this.expectName().text, line, column };
    const index = this.parseConditional();
    const lastIndex = this.acceptToken('...') ? this.parseConditional() : null;
    this.expectClosingBracket(']');
    return { kind: 'index', index, lastIndex, line, column };
  }

  private countOperator(): void {
    if (++this.operatorCount > MAX_CHAIN_LENGTH) {
      throw new ParseError('expressionTooLong', this.token, { limit: MAX_CHAIN_LENGTH });
    }
  }

  private readOperator(): Token {
    this.countOperator();
    return this.readToken();
  }

  private parseBinary(minPrecedence: number): Expression {
    let left = this.parseUnary();
    for (;;) {
      const entry = BINARY_OPERATORS.get(this.token.text);
      if (entry === undefined || entry.precedence < minPrecedence) return left;
      const { line, column } = this.readOperator();
      left = {
        kind: 'binary',
        operator: entry.operator,
        left,
        right: this.parseBinary(entry.precedence + 1),
        line,
        column,
      };
    }
  }

  private parseUnary(): Expression {
    const { kind, text, line, column } = this.token;
    if (kind === 'punctuator') {
      if (text === '(' && this.isTypeStart(this.index + 1, false)) return this.parseCast();
      const operator = PREFIX_OPERATORS.get(text);
      if (operator !== undefined) {
        this.readToken();
        const operand = this.parseOperand();
        return operator === '++' || operator === '--'
          ? { kind: 'update', operator, isPrefix: true, operand, line, column }
          : { kind: 'unary', operator, operand, line, column };
      }
    } else if (kind === 'keyword') {
      if (this.acceptToken('sizeof')) return { kind: 'sizeof', type: this.parseSizeofOperand(), line, column };
      if (this.acceptToken('delete')) {
        const isArray = this.acceptToken('[');
        if (isArray) this.expectClosingBracket(']');
        return { kind: 'delete', isArray, operand: this.parseOperand(), line, column };
      }
    }
    return this.parsePostfix(this.parsePrimary());
  }

  private parseOperand(): Expression {
    this.enterNesting();
    const operand = this.parseUnary();
    this.leaveNesting();
    return operand;
  }

  private parseParenthesizedType(): TypeNode {
    this.readToken();
    const type = this.parseTypeId();
    this.expectClosingBracket(')');
    return type;
  }

  private parseCast(): Expression {
    const { line, column } = this.token;
    const type = this.parseParenthesizedType();
    if (this.token.text !== '{') return { kind: 'cast', type, operand: this.parseOperand(), line, column };
    return this.parsePostfix({ kind: 'compoundLiteral', type, initializer: this.parseInitializerList(), line, column });
  }

  private parseSizeofOperand(): TypeNode {
    const { text, line, column } = this.token;
    if (text === '(' && this.isTypeStart(this.index + 1, false) && this.peekAfterBrackets(0).text !== '{') {
      return this.parseParenthesizedType();
    }
    return { kind: 'typeof', operand: this.parseOperand(), isConst: false, isVolatile: false, line, column };
  }

  private parsePostfix(primary: Expression): Expression {
    let expression = primary;
    for (;;) {
      const { text } = this.token;
      const { line, column } = expression;
      if (text === '(') {
        this.countOperator();
        expression = { kind: 'call', callee: expression, args: this.parseArguments(), line, column };
      } else if (text === '[') {
        this.readOperator();
        expression = { kind: 'index', object: expression, index: this.parseExpression(), line, column };
        this.expectClosingBracket(']');
      } else if (text === '.' || text === '->') {
        expression = this.parseMemberAccess(expression);
      } else if ((text === '++' || text === '--') && !this.isAtNextStatement()) {
        this.readOperator();
        expression = { kind: 'update', operator: text, isPrefix: false, operand: expression, line, column };
      } else {
        return expression;
      }
    }
  }

  /** `++count` on a new line starts a statement, even if the line before lacks its semicolon. */
  private isAtNextStatement(): boolean {
    return this.token.isLineStart && this.peekToken(1).kind === 'identifier';
  }

  private parseMemberAccess(object: Expression): Expression {
    const isArrow = this.readOperator().text === '->';
    const scope = this.parseScope();
    const { text, line, column } = this.token;
    if (text === '*') throw new ParseError('unsupported.memberPointers', this.token);
    if (text === '~') throw new ParseError('unsupported.destructorCalls', this.token);
    return { kind: 'member', object, isArrow, scope, name: this.parseUnqualifiedName(), line, column };
  }
}
