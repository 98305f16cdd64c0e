import type { Declaration, TypeNode } from '../ast';
import { ParseError } from '../parse-error';
import { type Declarator, parseDeclarator } from './declarators';
import { parseAssignment } from './expressions';
import { parseFunctionEnd, parseFunctionHead, parseUntypedFunction } from './functions';
import { parseNamespace, parseUsing } from './namespaces';
import type { Parser } from './parser-state';
import { parseStringLiteral } from './primaries';
import { parseSpecifiers, type Specifiers } from './specifiers';
import { parseTemplate } from './templates';
import {
  acceptToken,
  expectClosingBracket,
  expectSemicolon,
  expectToken,
  isAtKeyword,
  peekToken,
  readToken,
} from './token-cursor';
import { EMPTY_SCOPE } from './type-nodes';
import { createVariable, parseVariable } from './variables';

export type DeclarationContext = 'file' | 'block' | 'member';

/**
 * declaration = template | namespace | using | static-assert | specifiers (untyped-function | declarators | ";")
 *
 * Parses one declaration with its semicolon or body, and appends what it declares to `output`.
 */
export function parseDeclaration(parser: Parser, output: Declaration[], context: DeclarationContext): void {
  parser.operatorCount = 0;
  if (isAtKeyword(parser, 'using')) return parseUsing(parser, output);
  if (parser.token.text === 'static_assert') return parseStaticAssert(parser, output);
  if (isAtKeyword(parser, 'template') && context !== 'block') {
    return parseTemplate(parser, output, (declarations) => parseDeclaration(parser, declarations, context));
  }
  const namespaceToken = peekToken(parser, parser.token.text === 'inline' ? 1 : 0);
  if (
    namespaceToken.text === 'namespace' &&
    parser.isCpp &&
    (context === 'file' || peekToken(parser, 2).text === '=')
  ) {
    return parseNamespace(parser, output);
  }
  const specifiers = parseSpecifiers(parser, output);
  if (!specifiers.type) output.push(parseUntypedFunction(parser, specifiers, context));
  else if (acceptToken(parser, ';')) declareAnonymousMember(parser, output, specifiers, context);
  else parseDeclarators(parser, output, specifiers, specifiers.type, context);
}

/** declarators = function-head function-body | (variable | function-head) ("," declarators | ";") */
function parseDeclarators(
  parser: Parser,
  output: Declaration[],
  specifiers: Specifiers,
  baseType: TypeNode,
  context: DeclarationContext,
): void {
  do {
    parser.operatorCount = 0;
    const isPadding = context === 'member' && parser.token.text === ':';
    const declarator = parseDeclarator(parser, baseType, isPadding ? 'abstract' : 'named');
    const { type } = declarator;
    if (specifiers.modifiers.includes('typedef')) {
      declareTypedef(parser, output, declarator);
    } else if (type.kind === 'function') {
      const declaration = parseFunctionHead(parser, declarator, type, specifiers);
      output.push(declaration);
      if (parseFunctionEnd(parser, declaration, context)) return;
    } else {
      output.push(parseVariable(parser, declarator, specifiers, context === 'member'));
    }
  } while (acceptToken(parser, ','));
  // In C, gcc accepts the last field of a record without its semicolon.
  if (parser.isCpp || context !== 'member' || parser.token.text !== '}') expectSemicolon(parser);
}

/** A record with neither a tag nor a declarator puts its fields into the record around it. */
function declareAnonymousMember(
  parser: Parser,
  output: Declaration[],
  specifiers: Specifiers,
  context: DeclarationContext,
): void {
  const { type } = specifiers;
  const record = output[output.length - 1];
  if (type?.kind !== 'named' || record?.kind !== 'record' || !record.isAnonymous || record.name !== type.name) return;
  if (context !== 'member') throw new ParseError('unsupported.anonymousUnions', type);
  const { line, column } = type;
  output.push(
    createVariable(parser, { scope: EMPTY_SCOPE, name: '', type, isProgmem: false, line, column }, specifiers),
  );
}

export function declareTypedef(
  parser: Parser,
  output: Declaration[],
  { name, type, line, column }: Omit<Declarator, 'scope' | 'isProgmem'>,
): void {
  parser.typeNames.declareName(name, true);
  if (type.kind === 'named') parser.typeNames.declareAlias(name, type.name);
  output.push({ kind: 'typedef', name, type, line, column });
}

/** static-assert = "static_assert" "(" assignment ("," string-literal)? ")" ";" */
function parseStaticAssert(parser: Parser, output: Declaration[]): void {
  const { line, column } = readToken(parser);
  expectToken(parser, '(');
  const condition = parseAssignment(parser);
  const bytes = acceptToken(parser, ',') ? parseStringLiteral(parser).bytes : [];
  expectClosingBracket(parser, ')');
  expectSemicolon(parser);
  output.push({
    kind: 'staticAssert',
    condition,
    message: new TextDecoder().decode(Uint8Array.from(bytes)),
    line,
    column,
  });
}
