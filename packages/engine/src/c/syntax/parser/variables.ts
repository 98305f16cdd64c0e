import type { TypeNode, VariableDeclaration } from '../ast';
import { ParseError } from '../parse-error';
import { type Declarator, parseDeclarator } from './declarators';
import { parseConditional } from './expressions';
import { parseInitializer } from './initializers';
import { createUnknownTypeError } from './names';
import type { Parser } from './parser-state';
import { getStorageClass, parseSpecifiers, type Specifiers } from './specifiers';
import { acceptToken, peekToken } from './token-cursor';

function addConst(type: TypeNode): TypeNode {
  return type.kind === 'array' ? { ...type, element: addConst(type.element) } : { ...type, isConst: true };
}

export function createVariable(parser: Parser, declarator: Declarator, specifiers: Specifiers): VariableDeclaration {
  const { modifiers } = specifiers;
  const isConstexpr = modifiers.includes('constexpr');
  if (declarator.type.kind === 'named') parser.variableNames.add(declarator.name);
  // In C, fields have a namespace of their own.
  if (parser.isCpp || parser.recordName === null) parser.typeNames.declareName(declarator.name, false);
  return {
    kind: 'variable',
    scope: declarator.scope,
    name: declarator.name,
    type: isConstexpr ? addConst(declarator.type) : declarator.type,
    storage: getStorageClass(specifiers),
    isConstexpr,
    isMutable: modifiers.includes('mutable'),
    isProgmem: declarator.isProgmem || modifiers.includes('progmem'),
    bitWidth: null,
    initializer: null,
    line: declarator.line,
    column: declarator.column,
  };
}

/** variable = declarator (":" conditional)? initializer */
export function parseVariable(
  parser: Parser,
  declarator: Declarator,
  specifiers: Specifiers,
  isField: boolean,
): VariableDeclaration {
  const { name, type } = declarator;
  const isLikelyFunction = name === 'main' || (type.kind === 'builtin' && type.name === 'void');
  if (isLikelyFunction && parser.token.text === '{') throw new ParseError('missingParameterList', declarator, { name });
  const variable = createVariable(parser, declarator, specifiers);
  if (isField && acceptToken(parser, ':')) variable.bitWidth = parseConditional(parser);
  const initializer = parseInitializer(parser);
  if (!initializer && parser.token.kind === 'identifier' && parser.token.line === declarator.line) {
    throw new ParseError('spaceInName', declarator, { first: name, second: parser.token.text });
  }
  const isScalar = initializer && initializer.kind !== 'initializerList' && initializer.kind !== 'string';
  if (isScalar && type.kind === 'array' && parser.token.text === ',') {
    throw new ParseError('listNeedsBraces', initializer);
  }
  if (isScalar) rejectDecimalComma(parser);
  variable.initializer = initializer;
  return variable;
}

/** `float volts = 3,3;` reads as a second variable named `3`. */
function rejectDecimalComma(parser: Parser): void {
  if (parser.token.text !== ',' || peekToken(parser, -1).kind !== 'number') return;
  if (/^\d+[fFuUlL]*$/.test(peekToken(parser, 1).text)) throw new ParseError('commaInNumber', parser.token);
}

/** single-variable = specifiers declarator */
export function parseSingleVariable(parser: Parser): VariableDeclaration {
  const specifiers = parseSpecifiers(parser, null);
  if (!specifiers.type) throw createUnknownTypeError(parser);
  return createVariable(parser, parseDeclarator(parser, specifiers.type, 'named'), specifiers);
}
