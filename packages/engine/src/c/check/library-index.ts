import type { Library, NativeClass, NativeFunction, NativeObject, NativeRegister } from '../native-library';
import {
  type Declaration,
  getMacroName,
  type HeaderSymbols,
  parseTranslationUnit,
  type SyntaxEnvironment,
} from '../syntax';
import type { Profile } from '../types';
import { CONVERSION_NAME } from './scope';

export type AnyLibrary = Library<never>;

export type LibraryEntry = { library: AnyLibrary } & (
  | { kind: 'function'; native: NativeFunction<never> }
  | { kind: 'typedef'; type: string }
  | { kind: 'constant'; type: string; value: number }
  | { kind: 'class'; nativeClass: NativeClass<never> }
  | ({ kind: 'object' } & NativeObject)
  | ({ kind: 'register' } & NativeRegister<never>)
);

const SIGNATURE_NAME_PATTERN = /\boperator\s*(\(\)|[^\w\s(]+)?|(~?\w+)\s*\(/;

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
  readonly environment: SyntaxEnvironment;
  private readonly libraries: readonly AnyLibrary[];
  private readonly headerSymbols = new Map<AnyLibrary, HeaderSymbols>();
  private readonly signatureEnvironment: SyntaxEnvironment;
  private readonly declarationsBySource = new Map<string, readonly Declaration[]>();
  private readonly membersByClass = new Map<NativeClass<never>, Map<string, NativeFunction<never>[]>>();

  constructor(libraries: readonly AnyLibrary[], profile: Profile) {
    this.libraries = [{ headers: [], isImplicit: true, typedefs: { size_t: profile.sizeTypeName } }, ...libraries];
    for (const library of this.libraries) this.addLibrary(library);
    const typeNames = this.listHeaderSymbols(this.libraries).flatMap((symbols) => symbols.typeNames);
    this.signatureEnvironment = {
      dialect: 'c++',
      predefined: [{ macros: {}, typeNames }],
      resolveHeader: () => undefined,
    };
    this.environment = {
      dialect: profile.dialect,
      predefined: this.listHeaderSymbols(this.getVisibleLibraries([])),
      resolveHeader: (headerName) => {
        const included = this.includeHeaders(new Set(), [headerName]);
        return included.size > 0 ? this.listHeaderSymbols(included) : undefined;
      },
      findDeclaringHeader: (name) => this.findDeclaringLibrary(name)?.headers[0],
    };
  }

  getVisibleLibraries(headers: readonly string[]): Set<AnyLibrary> {
    const implicitLibraries = this.libraries.filter((library) => library.isImplicit);
    const implicitHeaders = implicitLibraries.flatMap((library) => library.includes ?? []);
    return this.includeHeaders(new Set(implicitLibraries), implicitHeaders.concat(headers));
  }

  findDeclaringLibrary(name: string): AnyLibrary | undefined {
    return (
      this.entries.get(name)?.[0].library ?? this.libraries.find((library) => listMacroNames(library).includes(name))
    );
  }

  isBaseClass({ name }: NativeClass<never>): boolean {
    return this.libraries.some((library) => library.classes?.some((nativeClass) => nativeClass.baseClass === name));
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
      const result = parseTranslationUnit(source, this.signatureEnvironment);
      if (!result.ok) {
        throw new SyntaxError(`Library declaration "${source}" failed with ${result.diagnostic.messageKey}`);
      }
      ({ declarations } = result.unit);
      this.declarationsBySource.set(source, declarations);
    }
    return declarations;
  }

  private addLibrary(library: AnyLibrary): void {
    const {
      macros = {},
      typedefs = {},
      constants = {},
      functions = [],
      classes = [],
      objects = [],
      registers = [],
    } = library;
    const addEntry = (name: string, entry: LibraryEntry): void => appendToGroup(this.entries, name, entry);
    for (const [name, type] of Object.entries(typedefs)) addEntry(name, { kind: 'typedef', library, type });
    for (const [name, constant] of Object.entries(constants)) {
      addEntry(name, { kind: 'constant', library, ...constant });
    }
    for (const native of functions) addEntry(getSignatureName(native.signature), { kind: 'function', library, native });
    for (const nativeClass of classes) addEntry(nativeClass.name, { kind: 'class', library, nativeClass });
    for (const object of objects) addEntry(object.name, { kind: 'object', library, ...object });
    for (const register of registers) addEntry(register.name, { kind: 'register', library, ...register });
    this.headerSymbols.set(library, {
      macros,
      typeNames: Object.keys(typedefs).concat(classes.map(({ name }) => name)),
    });
  }

  private includeHeaders(included: Set<AnyLibrary>, headers: readonly string[]): Set<AnyLibrary> {
    for (const library of this.libraries) {
      if (included.has(library) || !library.headers.some((header) => headers.includes(header))) continue;
      this.includeHeaders(included.add(library), library.includes ?? []);
    }
    return included;
  }

  private listHeaderSymbols(libraries: Iterable<AnyLibrary>): HeaderSymbols[] {
    return Array.from(libraries).flatMap((library) => this.headerSymbols.get(library) ?? []);
  }
}

export function listMacroNames(library: AnyLibrary): string[] {
  return Object.keys(library.macros ?? {}).map(getMacroName);
}

export function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}
