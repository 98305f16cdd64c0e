import type { NativeClass, NativeFunction } from '../native-library';
import type * as ast from '../syntax';
import { createRecordType, type CType } from '../types';
import { createVariable } from './builders';
import { createConstant } from './constants';
import { type CheckContext, getClassInfo, runInScope } from './context';
import { createFunctionSymbol, hasSameSignature } from './functions';
import type { LibraryEntry } from './library-index';
import { findMember } from './names';
import { RecordLayout } from './record-layout';
import { createClass } from './records';
import { type ClassInfo, CONSTRUCTOR_NAME, DESTRUCTOR_NAME, type FunctionSymbol, type NameSymbol } from './scope';
import { resolveType } from './type-resolution';

const REGISTER_ACCESS_COST_US = 1 / 16;

/** Returns the library symbol `name`, whether or not its header is included, and creates it on first use. */
export function findLibrarySymbol(context: CheckContext, name: string): NameSymbol | undefined {
  const { libraryScope, libraryIndex } = context;
  const entries = libraryIndex.entries.get(name);
  if (entries && !libraryScope.symbols.has(name)) {
    const symbol = runInScope(context, libraryScope, () => createLibrarySymbol(context, entries));
    libraryScope.symbols.set(name, symbol);
  }
  return libraryScope.symbols.get(name);
}

/** Declares the members `name` of a native class, together with the overloads that it inherits. */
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
  const inherited = info.base && signatureName === name ? findMember(context, info.base, name) : undefined;
  for (const overload of inherited?.kind === 'functions' ? inherited.overloads : []) {
    if (!overloads.some((own) => hasSameSignature(own, overload))) overloads.push(overload);
  }
  info.scope.symbols.set(name, { kind: 'functions', overloads });
}

function joinSignatures(natives: readonly NativeFunction<never>[]): string {
  return natives.map(({ signature }) => `${signature};`).join('');
}

function createLibrarySymbol(context: CheckContext, entries: readonly LibraryEntry[]): NameSymbol {
  const [entry] = entries;
  switch (entry.kind) {
    case 'function': {
      const natives = entries.flatMap((overload) => (overload.kind === 'function' ? overload.native : []));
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
    case 'object': {
      const variable = createVariable(parseType(context, entry.type), 'library', entry.name);
      variable.initialBytes = entry.initialBytes ?? null;
      return { kind: 'variable', variable };
    }
    case 'register': {
      const read = { run: entry.read, isIdempotent: true, costUs: REGISTER_ACCESS_COST_US };
      const type = parseType(context, entry.type);
      return { kind: 'value', value: { kind: 'nativeRegister', type, read, write: { ...read, run: entry.write } } };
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
  const baseType = nativeClass.baseClass ? parseType(context, nativeClass.baseClass) : null;
  if (baseType?.kind === 'record') {
    info.base = getClassInfo(context, baseType.record);
    info.record.base = baseType.record;
  }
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
