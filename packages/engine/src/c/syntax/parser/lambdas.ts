import type { LambdaCapture, LambdaExpression } from '../ast';
import { ParseError } from '../parse-error';
import { parseTypeId } from './declarators';
import { parseFunctionBody } from './functions';
import { parseFunctionType } from './parameters';
import type { Parser } from './parser-state';
import { acceptToken, expectClosingBracket, expectName, peekToken, readToken } from './token-cursor';
import { createPrototypeNode } from './type-nodes';

/** captures = "[" (("=" | "&" | "this" | "&"? name) ","?)* "]" */
function parseCaptures(parser: Parser): Pick<LambdaExpression, 'defaultCapture' | 'captures'> {
  const captures: LambdaCapture[] = [];
  let defaultCapture: LambdaExpression['defaultCapture'] = null;
  readToken(parser);
  while (parser.token.text !== ']') {
    const isByReference = acceptToken(parser, '&');
    const { kind, text, line, column } = parser.token;
    if (isByReference && kind !== 'identifier') defaultCapture = '&';
    else if (acceptToken(parser, '=')) defaultCapture = '=';
    else {
      captures.push({
        name: acceptToken(parser, 'this') ? text : expectName(parser).text,
        isByReference,
        line,
        column,
      });
    }
    if (peekToken(parser, 0).text === '=') {
      throw new ParseError('unsupported.keyword', parser.token, { name: `[${text} = …]` });
    }
    if (!acceptToken(parser, ',')) break;
  }
  expectClosingBracket(parser, ']');
  return { defaultCapture, captures };
}

/** lambda = captures function-suffix? "mutable"? ("->" type-id)? block */
export function parseLambda(parser: Parser): LambdaExpression {
  const { line, column } = parser.token;
  const { operatorCount } = parser;
  const captures = parseCaptures(parser);
  const declaration = createPrototypeNode('lambda', { line, column });
  declaration.type.returnType = { kind: 'auto', isConst: false, isVolatile: false, line, column };
  if (parser.token.text === '(') declaration.type = parseFunctionType(parser, declaration.type.returnType);
  declaration.type.isConst = !acceptToken(parser, 'mutable');
  if (acceptToken(parser, '->')) declaration.type.returnType = parseTypeId(parser);
  parseFunctionBody(parser, declaration);
  parser.operatorCount = operatorCount;
  return { kind: 'lambda', ...captures, declaration, line, column };
}
