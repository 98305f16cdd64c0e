import type { InterruptVector, Library, NativeClass, NativeFunction, NativeRegister } from '../../native-library';
import {
  type Declaration,
  type Dialect,
  FIRST_LIBRARY_FILE_INDEX,
  getFileIndex,
  getLineInFile,
  getMacroName,
  getSegmentName,
  type HeaderSymbols,
  type ParsedHeader,
  ParseError,
  parseHeader,
  type SyntaxEnvironment,
  type UnitEnvironments,
} from '../../syntax';
import type { Profile } from '../../types';
import { CONVERSION_NAME } from './scope';

export type AnyLibrary = Library<never>;

export type LibraryEntry = { library: AnyLibrary } & (
  | { kind: 'function'; native: NativeFunction<never> }
  | { kind: 'typedef'; type: string }
  | { kind: 'source'; declaration: Declaration }
  | { kind: 'constant'; type: string; value: number }
  | { kind: 'class'; nativeClass: NativeClass<never> }
  | ({ kind: 'register' } & NativeRegister<never>)
);

const SIGNATURE_NAME_PATTERN = /\boperator\s*(\(\)|[^\w\s(]+)?|(~?\w+)\s*\(/;

const C_BOOLEAN_SYMBOLS: HeaderSymbols = { macros: { bool: '_Bool', true: '1', false: '0' }, typeNames: [] };

const indexCache = new WeakMap<readonly AnyLibrary[], Map<Profile, LibraryIndex>>();

/** Returns the name that the parser gives the function, without parsing its signature. */
function getSignatureName(signature: string): string {
  const match = SIGNATURE_NAME_PATTERN.exec(signature);
  if (!match) throw new SyntaxError(`signature must declare a function, received "${signature}"`);
  return match[2] ?? CONVERSION_NAME + (match[1] ?? '');
}

export function getLibraryIndex(libraries: readonly AnyLibrary[], profile: Profile): LibraryIndex {
  const indexes = indexCache.get(libraries) ?? new Map<Profile, LibraryIndex>();
  const index = indexes.get(profile) ?? new LibraryIndex(libraries, profile);
  indexCache.set(libraries, indexes.set(profile, index));
  return index;
}

/** The names of a set of libraries, and their parsed declarations, shared by all compilations. */
export class LibraryIndex {
  readonly entries = new Map<string, LibraryEntry[]>();
  readonly interruptVectors: readonly InterruptVector[];
  readonly registers: readonly NativeRegister<never>[];
  readonly environments: UnitEnvironments;
  private readonly libraries: readonly AnyLibrary[];
  private readonly librariesByHeader = new Map<string, AnyLibrary[]>();
  private readonly headerSymbols = new Map<AnyLibrary, HeaderSymbols>();
  /** Null while the source is being parsed. */
  private readonly parsedSources = new Map<AnyLibrary, ParsedHeader | null>();
  /** The native symbols of the implicit libraries and of the headers that they include. */
  private readonly coreSymbols: readonly HeaderSymbols[];
  private readonly allTypeNames: string[];
  private readonly signatureEnvironment: SyntaxEnvironment;
  private readonly declarationsBySource = new Map<string, readonly Declaration[]>();
  private readonly membersByClass = new Map<NativeClass<never>, Map<string, NativeFunction<never>[]>>();

  constructor(libraries: readonly AnyLibrary[], profile: Profile) {
    this.libraries = [{ headers: [], isImplicit: true, typedefs: { size_t: profile.sizeTypeName } }, ...libraries];
    for (const library of this.libraries) this.addLibrary(library);
    this.interruptVectors = libraries.flatMap((library) => library.interruptVectors ?? []);
    this.registers = libraries.flatMap((library) => library.registers ?? []);
    this.allTypeNames = Array.from(this.headerSymbols.values()).flatMap((symbols) => symbols.typeNames);
    this.signatureEnvironment = {
      dialect: 'c++',
      predefined: [{ macros: {}, typeNames: this.allTypeNames }],
      resolveHeader: () => undefined,
    };
    const coreHeaders = this.libraries.flatMap(({ isImplicit, includes = [] }) => (isImplicit ? includes : []));
    this.coreSymbols = this.listHeaderSymbols(
      this.libraries.filter(
        ({ isImplicit, headers }) => isImplicit || headers.some((name) => coreHeaders.includes(name)),
      ),
    );
    const main = this.createEnvironment(profile.dialect, this.getVisibleLibraries([], true));
    main.shared = this.coreSymbols;
    const [c, cpp] = (['c', 'c++'] as const).map((dialect) =>
      this.createEnvironment(dialect, this.getVisibleLibraries([], false)),
    );
    // The sketch profile's `stdbool.h` is written for C++.
    if (profile.dialect === 'c++') c.predefined = [...c.predefined, C_BOOLEAN_SYMBOLS];
    this.environments = { main, c, 'c++': cpp };
  }

  /** Outside the main unit, the implicit libraries come only with one of their headers, or with a library in C++. */
  getVisibleLibraries(headers: readonly string[], isMainUnit: boolean): Set<AnyLibrary> {
    const visible = this.includeHeaders(new Set(), headers);
    const hasCore = isMainUnit || Array.from(visible).some(({ isImplicit, source }) => isImplicit || source);
    for (const library of this.libraries) {
      if (library.isImplicit && (hasCore || library.headers.length === 0)) this.includeLibrary(visible, library);
    }
    return visible;
  }

  findDeclaringLibrary(name: string): AnyLibrary | undefined {
    // Parsing every source would be slow, and a top-level name is on a line without indentation.
    const declarationPattern = new RegExp(`^\\S.*\\b${name.replace(/\W/g, '.')}\\b`, 'm');
    for (const library of this.libraries) {
      const { source = '', headers } = library;
      if (declarationPattern.test(typeof source === 'string' ? source : headers[0])) this.parseSource(library);
    }
    return (
      this.entries.get(name)?.find(isExportedEntry)?.library ??
      this.libraries.find((library) => this.listMacroNames(library).includes(name))
    );
  }

  listMacroNames(library: AnyLibrary): string[] {
    return this.listHeaderSymbols([library]).flatMap(({ macros }) => Object.keys(macros).map(getMacroName));
  }

  /** Returns a line of a library's source as `Wire.h:12`. */
  describeLine(line: number): string {
    return `${this.libraries[getFileIndex(line) - FIRST_LIBRARY_FILE_INDEX].headers[0]}:${getLineInFile(line)}`;
  }

  getMembers(nativeClass: NativeClass<never>): ReadonlyMap<string, NativeFunction<never>[]> {
    let members = this.membersByClass.get(nativeClass);
    if (!members) {
      members = new Map();
      for (const native of nativeClass.members) appendToGroup(members, getSignatureName(native.signature), native);
      this.membersByClass.set(nativeClass, members);
    }
    return members;
  }

  /** Starting a parse costs more than a declaration does, so pass all overloads of a name at once. */
  parseDeclarations(source: string): readonly Declaration[] {
    let declarations = this.declarationsBySource.get(source);
    if (!declarations) {
      ({ declarations } = parseLibraryText(source, source, this.signatureEnvironment, 0).unit);
      this.declarationsBySource.set(source, declarations);
    }
    return declarations;
  }

  private addLibrary(library: AnyLibrary): void {
    const { macros = {}, typedefs = {}, constants = {}, functions = [], classes = [], registers = [] } = library;
    for (const header of library.headers) appendToGroup(this.librariesByHeader, header, library);
    const addEntry = (name: string, entry: LibraryEntry): void => appendToGroup(this.entries, name, entry);
    for (const [name, type] of Object.entries(typedefs)) addEntry(name, { kind: 'typedef', library, type });
    for (const [name, constant] of Object.entries(constants)) {
      addEntry(name, { kind: 'constant', library, ...constant });
    }
    for (const native of functions) addEntry(getSignatureName(native.signature), { kind: 'function', library, native });
    for (const nativeClass of classes) addEntry(nativeClass.name, { kind: 'class', library, nativeClass });
    for (const register of registers) addEntry(register.name, { kind: 'register', library, ...register });
    this.headerSymbols.set(library, {
      macros,
      typeNames: Object.keys(typedefs).concat(classes.map(({ name }) => name)),
    });
  }

  private createEnvironment(
    dialect: Dialect,
    predefined: Iterable<AnyLibrary>,
    isLibrarySource = false,
  ): SyntaxEnvironment {
    return {
      dialect,
      predefined: this.listHeaderSymbols(predefined),
      shared: isLibrarySource ? this.coreSymbols : undefined,
      resolveHeader: (headerName) => {
        const included = this.includeHeaders(new Set(), [headerName]);
        if (included.size === 0) return undefined;
        return this.listHeaderSymbols(isLibrarySource ? included : this.getVisibleLibraries([headerName], false));
      },
      findDeclaringHeader: (name) => this.findDeclaringLibrary(name)?.headers[0],
    };
  }

  /** The source's scope has its own library, what that includes, and the implicit libraries with their sources so far. */
  private parseSource(library: AnyLibrary): void {
    const { source, headers, includes = [] } = library;
    if (source === undefined || this.parsedSources.has(library)) return;
    this.parsedSources.set(library, null);
    const implicitLibraries = this.libraries.filter(({ isImplicit }) => isImplicit);
    const includedHeaders = implicitLibraries.flatMap((other) => other.includes ?? []).concat(includes);
    const environment = this.createEnvironment(
      'c++',
      this.includeHeaders(new Set([...implicitLibraries, library]), includedHeaders),
      true,
    );
    const text = typeof source === 'string' ? source : source();
    const parsed = parseLibraryText(headers[0], text, environment, this.libraries.indexOf(library));
    this.parsedSources.set(library, parsed);
    this.allTypeNames.push(...parsed.symbols.typeNames);
    for (const declaration of parsed.unit.declarations) {
      for (const name of listDeclaredNames(declaration)) {
        appendToGroup(this.entries, name, { kind: 'source', library, declaration });
      }
    }
  }

  private includeLibrary(included: Set<AnyLibrary>, library: AnyLibrary): void {
    if (included.has(library)) return;
    included.add(library);
    this.parseSource(library);
    this.includeHeaders(included, library.includes ?? []);
    this.includeHeaders(included, this.parsedSources.get(library)?.unit.includedHeaders ?? []);
  }

  private includeHeaders(included: Set<AnyLibrary>, headers: readonly string[]): Set<AnyLibrary> {
    for (const header of headers) {
      for (const library of this.librariesByHeader.get(header) ?? []) this.includeLibrary(included, library);
    }
    return included;
  }

  private listHeaderSymbols(libraries: Iterable<AnyLibrary>): HeaderSymbols[] {
    return Array.from(libraries)
      .flatMap((library) => [this.headerSymbols.get(library), this.parsedSources.get(library)?.symbols])
      .filter((symbols) => symbols !== undefined);
  }
}

function parseLibraryText(
  name: string,
  text: string,
  environment: SyntaxEnvironment,
  libraryIndex: number,
): ParsedHeader {
  try {
    return parseHeader(text, environment, FIRST_LIBRARY_FILE_INDEX + libraryIndex);
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const { messageKey, params, line = 0 } = error.toDiagnostic();
    throw new SyntaxError(
      `Library source "${name}" failed on line ${getLineInFile(line)} with ${messageKey} ${JSON.stringify(params)}`,
      { cause: error },
    );
  }
}

/** Returns the names whose use needs `declaration`. A member that is defined outside its class belongs to the class. */
function listDeclaredNames(declaration: Declaration): string[] {
  if (declaration.kind === 'staticAssert') return [];
  if (declaration.kind === 'enum' && !declaration.isScoped) {
    return [declaration, ...(declaration.enumerators ?? [])].map(({ name }) => name);
  }
  return [('scope' in declaration && getSegmentName(declaration.scope[0])) || declaration.name];
}

export function isExportedEntry(entry: LibraryEntry): boolean {
  return entry.kind !== 'source' || !('storage' in entry.declaration) || entry.declaration.storage !== 'static';
}

export function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}
