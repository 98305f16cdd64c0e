import type {
  BlockStatement,
  Declaration,
  DeclarationStatement,
  ExpressionStatement,
  SourcePosition,
  Statement,
} from '../ast';
import { findClosestName } from '../closest-name';
import { STATEMENT_KEYWORDS } from '../lexer/keywords';
import type { Token } from '../lexer/token';
import { ParseError } from '../parse-error';
import { parseAssembly } from './assembly';
import { parseDoWhile, parseFor, parseIf, parseSwitch, parseWhile } from './control-statements';
import { parseDeclaration } from './declarations';
import { parseConditional, parseExpression } from './expressions';
import { parseInitializerList } from './initializers';
import { parseItems } from './item-lists';
import { isTypeStart, isUnknownTypeStart } from './names';
import type { Parser } from './parser-state';
import { parseAttributes } from './specifiers';
import {
  acceptToken,
  createMissingTokenError,
  enterNesting,
  expectName,
  expectSemicolon,
  expectToken,
  leaveNesting,
  peekAfterBrackets,
  peekToken,
  readToken,
} from './token-cursor';

/** block = "{" (label | statement)* "}" */
export function parseBlock(parser: Parser): BlockStatement {
  const start = parser.token;
  const statements: Statement[] = [];
  expectToken(parser, '{');
  enterNesting(parser);
  parser.typeNames.enterScope();
  parseItems(parser, '}', () => {
    if (parser.token.text === 'else') throw createUnmatchedElseError(parser, statements);
    statements.push(parseLabel(parser) ?? parseStatement(parser));
  });
  parser.typeNames.leaveScope();
  leaveNesting(parser);
  return createBlock(parser, statements, start);
}

function isAtDeclaration(parser: Parser): boolean {
  if (isTypeStart(parser, parser.index, true) || isUnknownTypeStart(parser, parser.index)) return true;
  return parser.token.kind === 'keyword' && ['using', 'static_assert', 'namespace'].includes(parser.token.text);
}

/** The block ends at the previous token. */
export function createBlock(parser: Parser, statements: Statement[], { line, column }: SourcePosition): BlockStatement {
  return { kind: 'block', statements, endLine: peekToken(parser, -1).line, line, column };
}

function createUnmatchedElseError(parser: Parser, statements: readonly Statement[]): ParseError {
  const lastIf = [...statements].reverse().find((statement) => statement.kind === 'if');
  let branch: Statement | undefined = lastIf;
  while (branch?.kind === 'if' && branch.alternate) branch = branch.alternate;
  if (branch?.kind !== 'if') return new ParseError('elseWithoutIf', parser.token);
  const semicolon = [branch.consequent, statements[statements.length - 1]].find(({ kind }) => kind === 'empty');
  if (semicolon) return new ParseError('semicolonBeforeElse', semicolon, { elseLine: parser.token.line });
  return new ParseError('statementsBeforeElse', parser.token, { ifLine: branch.line });
}

/** label = (name | "case" conditional ("..." conditional)? | "default") ":" */
function parseLabel(parser: Parser): Statement | null {
  const { kind, text, line, column } = parser.token;
  let label: Statement;
  parser.operatorCount = 0;
  if (kind === 'identifier') {
    if (peekToken(parser, 1).text !== ':') return null;
    readToken(parser);
    label = { kind: 'label', name: text, line, column };
  } else if (acceptToken(parser, 'case')) {
    const value = parseConditional(parser);
    label = {
      kind: 'case',
      value,
      lastValue: acceptToken(parser, '...') ? parseConditional(parser) : null,
      line,
      column,
    };
  } else if (acceptToken(parser, 'default')) {
    label = { kind: 'default', line, column };
  } else {
    return null;
  }
  expectToken(parser, ':');
  if (parser.isCpp && parser.token.text === '}') throw new ParseError('labelWithoutStatement', peekToken(parser, -1));
  return label;
}

/** body = label* statement */
export function parseBody(parser: Parser): Statement {
  const start = parser.token;
  if (start.text === '{') return parseBlock(parser);
  if (start.text === ')') throw new ParseError('extraClosingBracket', start, { bracket: ')' });
  const statements: Statement[] = [];
  enterNesting(parser);
  for (let label = parseLabel(parser); label; label = parseLabel(parser)) statements.push(label);
  statements.push(parseStatement(parser));
  leaveNesting(parser);
  return statements.length > 1 || statements[0].kind === 'declaration'
    ? createBlock(parser, statements, start)
    : statements[0];
}

/** statement = if | for | while | do-while | switch | block | jump ";" | simple-statement | ";" */
function parseStatement(parser: Parser): Statement {
  if (
    parser.token.text === '[' ||
    (parser.token.text === '__attribute__' && peekAfterBrackets(parser, 1).text === ';')
  ) {
    parseAttributes(parser);
  }
  const { kind, text, line, column } = parser.token;
  if (kind === 'identifier') return parseSimpleStatement(parser);
  switch (text) {
    case 'if':
      return parseIf(parser);
    case 'for':
      return parseFor(parser);
    case 'while':
      return parseWhile(parser);
    case 'do':
      return parseDoWhile(parser);
    case 'asm':
      return parseAssembly(parser);
    case 'switch':
      return parseSwitch(parser);
    case '{':
      return parseBlock(parser);
    case ';':
      readToken(parser);
      return { kind: 'empty', line, column };
    case 'return':
    case 'break':
    case 'continue':
    case 'goto': {
      const statement = parseJump(parser, text);
      expectSemicolon(parser);
      return statement;
    }
  }
  return parseSimpleStatement(parser);
}

/** jump = "return" (expression | initializer-list)? | "break" | "continue" | "goto" name */
function parseJump(parser: Parser, kind: 'return' | 'break' | 'continue' | 'goto'): Statement {
  const { line, column } = readToken(parser);
  if (kind === 'goto') return { kind, label: expectName(parser).text, line, column };
  if (kind !== 'return') return { kind, line, column };
  const { text } = parser.token;
  if (
    text === ';' ||
    text === '}' ||
    STATEMENT_KEYWORDS.includes(text) ||
    (parser.token.isLineStart && isAtDeclaration(parser))
  ) {
    return { kind, value: null, line, column };
  }
  return { kind, value: text === '{' ? parseInitializerList(parser) : parseExpression(parser), line, column };
}

/** simple-statement = declaration | expression ";" */
export function parseSimpleStatement(parser: Parser): DeclarationStatement | ExpressionStatement {
  const start = parser.token;
  const { line, column } = start;
  if (isAtDeclaration(parser)) {
    const declarations: Declaration[] = [];
    parseDeclaration(parser, declarations, 'block');
    return { kind: 'declaration', declarations, line, column };
  }
  const expression = parseExpression(parser);
  if (parser.token.text !== ';') rejectMisspelledKeyword(parser, start);
  const isCallee = expression.kind === 'name' || expression.kind === 'member';
  if (isCallee && parser.token.line === line && (parser.token.kind === 'number' || parser.token.kind === 'string')) {
    throw createMissingTokenError(parser, 'missingCallBrackets', '(');
  }
  expectSemicolon(parser);
  return { kind: 'expression', expression, line, column };
}

/** `If (a) {` and `retrun 0;` read as expressions that lack a semicolon. */
function rejectMisspelledKeyword(parser: Parser, start: Token): void {
  if (start.kind !== 'identifier') return;
  const name = start.text;
  const suggestion = /^(elif|elsif|elseif)$/i.test(name) ? 'else if' : findClosestName(name, STATEMENT_KEYWORDS);
  const isLikely = suggestion === name.toLowerCase() || parser.token.text === '{' || peekToken(parser, -1) === start;
  if (suggestion && isLikely) throw new ParseError('misspelledWord', start, { name, suggestion });
}
