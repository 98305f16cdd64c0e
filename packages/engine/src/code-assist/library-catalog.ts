import { HOSTED_LIBRARIES, type ProfileName } from '../c';
import {
  type AnyLibrary,
  appendToGroup,
  getLibraryIndex,
  isExportedEntry,
  type LibraryEntry,
  type LibraryIndex,
} from '../c/check/names/library-index';
import { getMacroName } from '../c/syntax';
import { PROFILES } from '../c/types';
import { SKETCH_LIBRARIES } from '../simulation/library';
import { type CodeSymbol, createMacroSymbol, listDeclaredSymbols } from './code-symbols';

/** Captures a class or a global object in a library's source. */
const MAIN_NAME_PATTERN = /^class (\w+)|^[A-Z]\w* (\w+);/gm;

const catalogs = new Map<ProfileName, LibraryCatalog>();

/** The names of a profile's libraries. Of a source that no program has included yet, it has only the classes and objects. */
export class LibraryCatalog {
  readonly headers: string[];
  readonly entryCount: number;
  private readonly librariesByName = new Map<string, AnyLibrary[]>();
  private readonly namesByInitial = new Map<string, string[]>();
  private readonly symbolsByName = new Map<string, CodeSymbol[]>();

  constructor(
    private readonly index: LibraryIndex,
    libraries: readonly AnyLibrary[],
  ) {
    this.entryCount = index.entries.size;
    for (const [name, entries] of index.entries) {
      for (const { library } of entries.filter(isExportedEntry)) appendToGroup(this.librariesByName, name, library);
    }
    for (const library of libraries) {
      for (const name of index.listMacroNames(library)) appendToGroup(this.librariesByName, name, library);
      if (typeof library.source !== 'string') continue;
      for (const [, className, objectName] of library.source.matchAll(MAIN_NAME_PATTERN)) {
        const name = className ?? objectName;
        if (this.librariesByName.has(name)) continue;
        this.librariesByName.set(name, [library]);
        this.symbolsByName.set(name, [className ? { name, kind: 'type' } : { name, kind: 'variable', isObject: true }]);
      }
    }
    for (const name of [...this.librariesByName.keys()].sort((left, right) => left.length - right.length)) {
      appendToGroup(this.namesByInitial, name.charAt(0).toLowerCase(), name);
    }
    const core = index.getVisibleLibraries([], true);
    this.headers = libraries.filter((library) => !core.has(library)).flatMap(({ headers }) => headers.slice(0, 1));
  }

  /** Returns the names that start with the letter `initial` in either case, shortest first. */
  listNames(initial: string): readonly string[] {
    return this.namesByInitial.get(initial.toLowerCase()) ?? [];
  }

  /** Returns the header to include for `name`, unless one of `visibleLibraries` declares it. */
  findMissingHeader(name: string, visibleLibraries: ReadonlySet<AnyLibrary>): string | undefined {
    const libraries = this.librariesByName.get(name) ?? [];
    return libraries.some((library) => visibleLibraries.has(library)) ? undefined : libraries.at(0)?.headers[0];
  }

  /** Returns one symbol for each overload. */
  findSymbols(name: string): CodeSymbol[] {
    const libraries = this.librariesByName.get(name);
    if (!libraries) return [];
    let symbols = this.symbolsByName.get(name);
    if (!symbols) {
      const findMacroHead = (): string =>
        Object.keys(libraries[0].macros ?? {}).find((head) => getMacroName(head) === name) ?? name;
      const declared = this.index.entries.get(name)?.flatMap((entry) => this.listEntrySymbols(name, entry));
      symbols = declared?.filter((symbol) => symbol.name === name) ?? [createMacroSymbol(findMacroHead(), '')];
      this.symbolsByName.set(name, symbols);
    }
    return symbols;
  }

  private listEntrySymbols(name: string, entry: LibraryEntry): CodeSymbol[] {
    const parseSymbols = (source: string): CodeSymbol[] =>
      this.index.parseDeclarations(source).flatMap(listDeclaredSymbols);
    switch (entry.kind) {
      case 'source':
        return listDeclaredSymbols(entry.declaration);
      case 'function':
        return parseSymbols(`${entry.native.signature};`);
      case 'class': {
        const { members, fields = {} } = entry.nativeClass;
        const declarations = members.map(({ signature }) => `${signature};`);
        for (const [fieldName, type] of Object.entries(fields)) declarations.push(`${type} ${fieldName};`);
        return parseSymbols(`struct ${name} { ${declarations.join(' ')} };`);
      }
      case 'typedef':
        return [{ name, kind: 'type', typeName: entry.type }];
      case 'constant':
        return [{ name, kind: 'constant' }];
      case 'register':
        return [{ name, kind: 'variable' }];
    }
  }
}

function listLibraries(profileName: ProfileName): readonly AnyLibrary[] {
  return profileName === 'sketch' ? SKETCH_LIBRARIES : HOSTED_LIBRARIES;
}

export function getProfileIndex(profileName: ProfileName): LibraryIndex {
  return getLibraryIndex(listLibraries(profileName), PROFILES[profileName]);
}

/** The result is cached until the compiler parses another library. */
export function getLibraryCatalog(profileName: ProfileName): LibraryCatalog {
  const index = getProfileIndex(profileName);
  const cached = catalogs.get(profileName);
  const catalog =
    cached?.entryCount === index.entries.size ? cached : new LibraryCatalog(index, listLibraries(profileName));
  catalogs.set(profileName, catalog);
  return catalog;
}

export function isBuiltInHeader(name: string): boolean {
  return SKETCH_LIBRARIES.some(({ headers }) => headers.includes(name));
}
