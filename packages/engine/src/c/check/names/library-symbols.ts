import type { NativeClass, NativeFunction } from '../../native-library';
import type * as ast from '../../syntax';
import { createRecordType, type CType } from '../../types';
import { RecordLayout } from '../classes/record-layout';
import { createClass, declareLazyClass } from '../classes/records';
import { createConstant } from '../constants/constants';
import { type CheckContext, runAtTopLevel, runInScope } from '../context';
import { checkDeclaration } from '../declarations/declarations';
import { createFunctionSymbol } from '../declarations/functions';
import { resolveType } from '../declarations/type-resolution';
import type { LibraryEntry } from './library-index';
import { type ClassInfo, CONSTRUCTOR_NAME, DESTRUCTOR_NAME, type FunctionSymbol, type NameSymbol } from './scope';

const REGISTER_ACCESS_COST_US = 1 / 16;

/** Returns the library symbol `name`, and creates it on first use. A native one is found even without its header. */
export function findLibrarySymbol(context: CheckContext, name: string): NameSymbol | undefined {
  const { libraryScope, libraryIndex, declaredLibraryNames } = context;
  const entries = libraryIndex.entries.get(name);
  if (entries && !declaredLibraryNames.has(name)) {
    declaredLibraryNames.add(name);
    runAtTopLevel(context, libraryScope, () => {
      const nativeEntries = entries.filter((entry) => entry.kind !== 'source');
      if (nativeEntries.length > 0) libraryScope.symbols.set(name, createLibrarySymbol(context, nativeEntries));
      if (nativeEntries.length < entries.length) declareSourceEntries(context, name, entries);
    });
  }
  return libraryScope.symbols.get(name);
}

function declareSourceEntries(context: CheckContext, name: string, entries: readonly LibraryEntry[]): void {
  const { libraryScope, visibleLibraries } = context;
  const nodes = entries.flatMap((entry) =>
    entry.kind === 'source' && visibleLibraries.has(entry.library) ? entry.declaration : [],
  );
  const declareNodes = (): void => {
    for (const node of nodes) {
      // Each of its enumerators leads to an enum too.
      if (node.kind !== 'enum' || !libraryScope.tags?.has(node.name)) checkDeclaration(context, node, null);
    }
  };
  if (nodes[0]?.kind === 'record') declareLazyClass(context, nodes[0], declareNodes);
  else declareNodes();
  const type = libraryScope.tags?.get(name);
  if (type?.kind === 'record') type.record.isOpaque = type.record.keyword === 'class';
  if (type && !libraryScope.symbols.has(name)) libraryScope.symbols.set(name, { kind: 'type', type });
}

/** Declares the members `name` of a native class. */
export function declareNativeMembers(
  context: CheckContext,
  info: ClassInfo,
  nativeClass: NativeClass<never>,
  name: string,
): void {
  const signatureName =
    name === CONSTRUCTOR_NAME ? nativeClass.name : name === DESTRUCTOR_NAME ? `~${nativeClass.name}` : name;
  const natives = context.libraryIndex.getMembers(nativeClass).get(signatureName);
  if (!natives) return;
  const [record] = context.libraryIndex.parseDeclarations(`class ${nativeClass.name} { ${joinSignatures(natives)} };`);
  const members = record.kind === 'record' ? record.members : null;
  const overloads = runInScope(context, context.libraryScope, () =>
    natives.map((native, index) => createNativeSymbol(context, members?.[index].declaration, native, info)),
  );
  info.scope.symbols.set(name, { kind: 'functions', overloads });
}

function joinSignatures(natives: readonly NativeFunction<never>[]): string {
  return natives.map(({ signature }) => `${signature};`).join('');
}

function createLibrarySymbol(
  context: CheckContext,
  entries: readonly Exclude<LibraryEntry, { kind: 'source' }>[],
): NameSymbol {
  const [entry] = entries;
  switch (entry.kind) {
    case 'function': {
      const natives = entries.filter((overload) => overload.kind === 'function').map(({ native }) => native);
      const declarations = context.libraryIndex.parseDeclarations(joinSignatures(natives));
      const overloads = natives.map((native, index) => createNativeSymbol(context, declarations[index], native, null));
      return { kind: 'functions', overloads };
    }
    case 'typedef':
      return { kind: 'type', type: parseType(context, entry.type) };
    case 'constant':
      return { kind: 'value', value: createConstant(entry.value, parseType(context, entry.type)) };
    case 'class':
      return { kind: 'type', type: createNativeClass(context, entry.nativeClass) };
    case 'register': {
      const read = { run: entry.read, isIdempotent: true, costUs: REGISTER_ACCESS_COST_US };
      const { address = null, hasStrobeBits = false } = entry;
      const type = parseType(context, entry.type);
      return {
        kind: 'value',
        value: { kind: 'nativeRegister', type, address, hasStrobeBits, read, write: { ...read, run: entry.write } },
      };
    }
  }
}

function createNativeSymbol(
  context: CheckContext,
  declaration: ast.Declaration | undefined,
  native: NativeFunction<never>,
  owner: ClassInfo | null,
): FunctionSymbol {
  if (declaration?.kind !== 'function') {
    throw new SyntaxError(`signature must declare a function, received "${native.signature}"`);
  }
  const symbol = createFunctionSymbol(context, declaration, owner && { owner, access: 'public' });
  symbol.native = native;
  return symbol;
}

function createNativeClass(context: CheckContext, nativeClass: NativeClass<never>): CType {
  const info = createClass(context, nativeClass.name, 'class');
  const layout = new RecordLayout(context.profile, info.record, 0);
  for (const [name, typeText] of Object.entries(nativeClass.fields ?? {})) {
    const type = parseType(context, typeText);
    const field = { name, type, offset: layout.addField(type), bits: null, isMutable: false };
    info.record.fields.push(field);
    info.scope.symbols.set(name, { kind: 'field', field, membership: { owner: info, access: 'public' } });
  }
  info.isAggregate = info.record.fields.length > 0 && nativeClass.members.length === 0;
  info.record.isComplete = true;
  info.record.size = nativeClass.size;
  info.record.nativeClass = nativeClass;
  return createRecordType(info.record);
}

function parseType(context: CheckContext, typeText: string): CType {
  const [declaration] = context.libraryIndex.parseDeclarations(`using Type = ${typeText};`);
  if (declaration.kind !== 'typedef') throw new SyntaxError(`typeText must be a type, received "${typeText}"`);
  return resolveType(context, declaration.type);
}
