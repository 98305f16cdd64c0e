import type { ProfileName } from '../c';
import type { AnyLibrary, LibraryIndex } from '../c/check/names/library-index';
import {
  type Declaration,
  type FileLine,
  getFirstLine,
  getSegmentName,
  ParseError,
  parseProgram,
  type Statement,
  type SyntaxEnvironment,
  type TranslationUnit,
} from '../c/syntax';
import type { ProgramText } from '../simulation';
import type { Task } from '../task';
import { type CodeSymbol, createMacroSymbol, createVariableSymbol, listDeclaredSymbols } from './code-symbols';
import { getLibraryCatalog, getProfileIndex, type LibraryCatalog } from './library-catalog';

const DEFINE_PATTERN = /^[ \t]*#[ \t]*define[ \t]+(\w+(?:\([^)\n]*\))?)[ \t]*(\w*)/gm;
const MAX_BASE_TYPE_COUNT = 8;

/** The names that are in scope on one line of a program. It stays valid while that line is typed. */
export interface Outline {
  profile: ProfileName;
  catalog: LibraryCatalog;
  visibleLibraries: ReadonlySet<AnyLibrary>;
  /** The program's own names, innermost first. */
  symbols: CodeSymbol[];
  /** The function that contains the line. */
  functionName?: string;
}

export function findSymbols({ symbols, catalog }: Outline, name: string): CodeSymbol[] {
  const ownSymbols = symbols.filter((symbol) => symbol.name === name);
  return ownSymbols.length > 0 ? ownSymbols : catalog.findSymbols(name);
}

/** Returns `typeName`, then the types that it derives from or represents. */
export function listTypeChain(outline: Outline, typeName: string | undefined): string[] {
  const names: string[] = [];
  for (let name = typeName; name !== undefined && names.length < MAX_BASE_TYPE_COUNT;) {
    names.push(name);
    name = findSymbols(outline, name).find((symbol) => symbol.typeName && !names.includes(symbol.typeName))?.typeName;
  }
  return names;
}

/** Includes the inherited and the private members. */
export function listMembers(outline: Outline, typeName: string | undefined): CodeSymbol[] {
  return listTypeChain(outline, typeName)
    .flatMap((name) => findSymbols(outline, name))
    .flatMap(({ members = [] }) => members);
}

function listChildren(node: Statement): (Statement | null)[] {
  if (node.kind === 'block') return node.statements;
  if (node.kind === 'if') return [node.consequent, node.alternate];
  if (node.kind === 'for') return [node.initializer, node.body];
  return 'body' in node ? [node.body] : [];
}

function getEndLine(node: Statement): number {
  if (node.kind === 'block') return node.endLine;
  return Math.max(node.line, ...listChildren(node).map((child) => (child ? getEndLine(child) : 0)));
}

/** Returns the names that `node` puts in scope on `line`, outermost first. */
function listLocals(node: Statement | null, line: number): CodeSymbol[] {
  if (!node || node.line > line) return [];
  if (node.kind === 'declaration') return node.declarations.flatMap(listDeclaredSymbols);
  if (getEndLine(node) < line) return [];
  const locals = listChildren(node).flatMap((child) => listLocals(child, line));
  return node.kind === 'rangeFor' ? [...listDeclaredSymbols(node.variable), ...locals] : locals;
}

/** If a function in `declaration` contains `line`, adds the names of its scopes to `outline` and returns true. */
function addEnclosingScopes(outline: Outline, declaration: Declaration, line: number): boolean {
  if (declaration.kind === 'template') return addEnclosingScopes(outline, declaration.declaration, line);
  if (declaration.kind === 'namespace' || declaration.kind === 'record') {
    const children =
      declaration.kind === 'namespace'
        ? declaration.declarations
        : (declaration.members ?? []).map((member) => member.declaration);
    const outerCount = outline.symbols.length;
    if (!children.some((child) => addEnclosingScopes(outline, child, line))) return false;
    outline.symbols.splice(outline.symbols.length - outerCount, 0, ...children.flatMap(listDeclaredSymbols));
    return true;
  }
  if (declaration.kind !== 'function') return false;
  const { name, scope, type, body } = declaration;
  if (!body || line < body.line || line > Math.max(body.line, body.endLine - 1)) return false;
  outline.functionName = name;
  outline.symbols.unshift(
    ...listLocals(body, line).reverse(),
    ...type.parameters.map((parameter) => createVariableSymbol(parameter.name ?? '', parameter.type)),
    ...scope.flatMap((segment) => listMembers(outline, getSegmentName(segment))),
  );
  return true;
}

function* parseTolerantly({ source, files = [] }: ProgramText, index: LibraryIndex): Task<TranslationUnit[]> {
  const { main, c, 'c++': cpp } = index.environments;
  const makeTolerant = (environment: SyntaxEnvironment): SyntaxEnvironment => ({
    ...environment,
    isTolerant: true,
    findDeclaringHeader: undefined,
  });
  try {
    return yield* parseProgram(source ?? '', files, {
      main: makeTolerant(main),
      c: makeTolerant(c),
      'c++': makeTolerant(cpp),
    });
  } catch (error) {
    // The names of the libraries remain after an error in a directive, or nesting that overflows the stack.
    if (error instanceof ParseError || error instanceof RangeError) return [];
    throw error;
  }
}

/** Parses `program`, which may have errors, with the compiler's parser. */
export function* createOutline(program: ProgramText, profile: ProfileName, { file, line }: FileLine): Task<Outline> {
  const index = getProfileIndex(profile);
  const units = yield* parseTolerantly(program, index);
  yield;
  const { source, files = [] } = program;
  const declarations = units.flatMap((unit) => unit.declarations);
  const macros = [source ?? '', ...files.map(({ text }) => text)]
    .flatMap((text) => [...text.matchAll(DEFINE_PATTERN)])
    .map(([, head, valueText]) => createMacroSymbol(head, valueText));
  const outline: Outline = {
    profile,
    catalog: getLibraryCatalog(profile),
    visibleLibraries: index.getVisibleLibraries(
      units.flatMap((unit) => unit.includedHeaders),
      true,
    ),
    symbols: declarations.flatMap(listDeclaredSymbols).concat(macros),
  };
  const encodedLine = getFirstLine(files.findIndex(({ name }) => name === file) + 1) + line - 1;
  declarations.some((declaration) => addEnclosingScopes(outline, declaration, encodedLine));
  return outline;
}
