import type { Declaration, QualifiedName, SourcePosition, UsingDeclaration } from '../ast';
import { declareTypedef } from './declarations';
import { parseTypeId, parseUnqualifiedName } from './declarators';
import { findTypeNameEnd, parseQualifiedName, parseScope } from './names';
import type { Parser } from './parser-state';
import { declareTemplateName } from './templates';
import {
  acceptToken,
  enterNesting,
  expectName,
  expectSemicolon,
  expectToken,
  leaveNesting,
  peekToken,
  readToken,
} from './token-cursor';
import { parseFileItem } from './translation-unit';
import { EMPTY_SCOPE } from './type-nodes';

/** namespace = "inline"? "namespace" (name "=" qualified-name ";" | name? "{" file-item* "}") */
export function parseNamespace(parser: Parser, output: Declaration[]): void {
  const { typeNames } = parser;
  const isInline = acceptToken(parser, 'inline');
  const { line, column } = readToken(parser);
  if (parser.token.text === '{') {
    for (const declaration of parseNamespaceBody(parser)) {
      if ('storage' in declaration && declaration.scope.length === 0) declaration.storage ??= 'static';
      output.push(declaration);
    }
    return;
  }
  const name = expectName(parser).text;
  if (acceptToken(parser, '=')) {
    const target = parseQualifiedName(parser);
    typeNames.declareAlias(name, target.name);
    output.push({ kind: 'using', name, target, line, column });
    return expectSemicolon(parser);
  }
  typeNames.enterRecordScope([name]);
  output.push({ kind: 'namespace', name, declarations: parseNamespaceBody(parser, name), line, column });
  typeNames.leaveScope();
  if (isInline) output.push(importNamespace(parser, { scope: EMPTY_SCOPE, name }, { line, column }));
}

function parseNamespaceBody(parser: Parser, name?: string): Declaration[] {
  const declarations: Declaration[] = [];
  expectToken(parser, '{');
  enterNesting(parser);
  while (!acceptToken(parser, '}')) {
    const { length } = declarations;
    parseFileItem(parser, declarations);
    // The rest of the namespace may name a new type with its qualifier.
    if (name && declarations.slice(length).some((declaration) => !('storage' in declaration))) {
      parser.typeNames.saveRecordScope(name);
    }
  }
  leaveNesting(parser);
  return declarations;
}

function importNamespace(parser: Parser, target: QualifiedName, { line, column }: SourcePosition): UsingDeclaration {
  parser.typeNames.importNestedTypes(target.name);
  return { kind: 'using', name: '', target, line, column };
}

/** using = "using" ("namespace" qualified-name | name "=" type-id | "typename"? qualified-name) ";" */
export function parseUsing(parser: Parser, output: Declaration[]): void {
  readToken(parser);
  const { line, column } = parser.token;
  if (acceptToken(parser, 'namespace')) {
    // The Uno's `std` is empty, so naming it changes nothing.
    const target = parseQualifiedName(parser);
    if (target.name !== 'std') output.push(importNamespace(parser, target, { line, column }));
  } else if (peekToken(parser, 1).text === '=') {
    const name = expectName(parser).text;
    readToken(parser);
    declareTemplateName(parser, name, 'type');
    declareTypedef(parser, output, { name, type: parseTypeId(parser), line, column });
  } else {
    const isType = acceptToken(parser, 'typename') || findTypeNameEnd(parser, parser.index) >= 0;
    const target = { scope: parseScope(parser), name: parseUnqualifiedName(parser) };
    if (target.scope.length === 0) expectToken(parser, '=');
    if (isType) parser.typeNames.declareName(target.name, true);
    output.push({ kind: 'using', name: target.name, target, line, column });
  }
  expectSemicolon(parser);
}
