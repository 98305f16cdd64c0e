import { createByteString } from '../../byte-string';
import type { Expression, SourcePosition, Statement, TypeNode } from '../ast';
import { ParseError } from '../parse-error';
import type { Parser } from './parser-state';
import { parseStringLiteral } from './primaries';
import { acceptToken, expectSemicolon, expectToken, readToken } from './token-cursor';
import { createPrototypeNode, EMPTY_SCOPE } from './type-nodes';

/** Returns the call that does what `instruction` does, for the few that sketches use. */
function translateInstruction(instruction: string, position: SourcePosition): Expression {
  const call = (callee: Expression, args: Expression[] = []): Expression => ({
    kind: 'call',
    callee,
    args,
    ...position,
  });
  const callNamed = (name: string): Expression => call({ kind: 'name', scope: EMPTY_SCOPE, name, ...position });
  if (instruction === 'nop' || instruction === 'wdr') return callNamed(`__builtin_avr_${instruction}`);
  if (instruction === 'sei' || instruction === 'cli') return callNamed(instruction);
  if (!/^jmp\s+(0x)?0+$/.test(instruction)) throw new ParseError('unsupported.assembly', position);
  const type: TypeNode = {
    kind: 'pointer',
    target: createPrototypeNode('', position).type,
    isConst: false,
    isVolatile: false,
    ...position,
  };
  return call({ kind: 'cast', type, operand: { kind: 'nullptr', ...position }, ...position });
}

/** assembly = "asm" "volatile"? "(" string-literal (":" | "::" | '"memory"')* ")" ";" */
export function parseAssembly(parser: Parser): Statement {
  const { line, column } = readToken(parser);
  const position = { line, column };
  acceptToken(parser, 'volatile');
  expectToken(parser, '(');
  const text = createByteString(parseStringLiteral(parser).bytes).toLowerCase();
  while ([':', '::', '"memory"'].includes(parser.token.text)) readToken(parser);
  if (!acceptToken(parser, ')')) throw new ParseError('unsupported.assembly', position);
  expectSemicolon(parser);
  const instructions = text
    .split('\n')
    .map((instruction) => instruction.trim())
    .filter(Boolean);
  // An empty statement keeps gcc from removing the loop around it, as a `nop` does here.
  const statements = (instructions.length > 0 ? instructions : ['nop']).map((instruction): Statement => ({
    kind: 'expression',
    expression: translateInstruction(instruction, position),
    ...position,
  }));
  return { kind: 'block', statements, endLine: line, ...position };
}
