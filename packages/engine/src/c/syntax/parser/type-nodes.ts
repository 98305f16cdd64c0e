import type {
  BuiltinTypeName,
  BuiltinTypeNode,
  FunctionDeclaration,
  NamedTypeNode,
  QualifiedName,
  SourcePosition,
  TypeNode,
} from '../ast';
import { ParseError } from '../parse-error';

export const EMPTY_SCOPE: readonly string[] = [];

/** Every valid combination of type keywords, each in alphabetical order. */
const SPELLINGS: readonly [BuiltinTypeName, ...string[]][] = [
  ['void', 'void'],
  ['bool', 'bool'],
  ['char', 'char'],
  ['signed char', 'char signed'],
  ['unsigned char', 'char unsigned'],
  ['short', 'short', 'int short', 'short signed', 'int short signed'],
  ['unsigned short', 'short unsigned', 'int short unsigned'],
  ['int', 'int', 'signed', 'int signed'],
  ['unsigned int', 'unsigned', 'int unsigned'],
  ['long', 'long', 'int long', 'long signed', 'int long signed'],
  ['unsigned long', 'long unsigned', 'int long unsigned'],
  ['long long', 'long long', 'int long long', 'long long signed', 'int long long signed'],
  ['unsigned long long', 'long long unsigned', 'int long long unsigned'],
  ['float', 'float'],
  ['double', 'double'],
  ['long double', 'double long'],
];

const NAMES_BY_SPELLING = new Map(
  SPELLINGS.flatMap(([name, ...spellings]) => spellings.map((spelling) => [spelling, name] as const)),
);

export function createBuiltinType(name: BuiltinTypeName, { line, column }: SourcePosition): BuiltinTypeNode {
  return { kind: 'builtin', name, isConst: false, isVolatile: false, line, column };
}

export function combineTypeKeywords(keywords: readonly string[], position: SourcePosition): BuiltinTypeNode {
  const name = NAMES_BY_SPELLING.get(keywords.length === 1 ? keywords[0] : [...keywords].sort().join(' '));
  if (!name) throw new ParseError('conflictingTypes', position, { text: keywords.join(' ') });
  return createBuiltinType(name, position);
}

export function createNamedType(
  { scope, name, templateArguments }: QualifiedName,
  keyword: NamedTypeNode['keyword'],
  { line, column }: SourcePosition,
): NamedTypeNode {
  return { kind: 'named', scope, name, templateArguments, keyword, isConst: false, isVolatile: false, line, column };
}

/** Returns the syntax of `void name();`. */
export function createPrototypeNode(name: string, { line, column }: SourcePosition): FunctionDeclaration {
  const typeBase = { line, column, isConst: false, isVolatile: false };
  const returnType: TypeNode = { ...typeBase, kind: 'builtin', name: 'void' };
  return {
    kind: 'function',
    line,
    column,
    scope: [],
    name,
    role: 'function',
    type: { ...typeBase, kind: 'function', returnType, parameters: [], isVariadic: false },
    storage: null,
    isConstexpr: false,
    isInline: true,
    hasCLinkage: false,
    isExplicit: false,
    isVirtual: false,
    isOverride: false,
    specialDefinition: null,
    memberInitializers: [],
    body: null,
  };
}
