import { throwCompileError } from '../../compile-error';
import type { Expression, Statement } from '../../ir';
import type * as ast from '../../syntax';
import { createPrototypeNode } from '../../syntax';
import { createRecordType } from '../../types';
import { accessField, accessMember, createSequence, createVariable } from '../builders';
import { takesOwnClass } from '../calls/overloads';
import { type CheckContext, runInScope } from '../context';
import { declareFunction, hasSameSignature } from '../declarations/functions';
import { createResolvedTypeNode } from '../declarations/type-resolution';
import { checkFullExpression } from '../expressions/expressions';
import { findOwnMethods, findType, getPlainName, throwUnknownMember } from '../names/names';
import { type ClassInfo, CONSTRUCTOR_NAME, DESTRUCTOR_NAME } from '../names/scope';
import { initializeObject } from '../objects/initializers';
import { buildDefaultConstruction, buildDestruction, findSpecialMethods } from '../objects/lifetimes';
import { storeVirtualTablePointer } from './virtual-methods';

/** Declares the default constructor and the destructor of a class that needs them and has none of its own. */
export function declareImplicitMethods(context: CheckContext, info: ClassInfo, position: ast.SourcePosition): void {
  const { record } = info;
  const partTypes = record.fields.map((field) => field.type).concat(record.base ? createRecordType(record.base) : []);
  const needsMethod = (name: string, hasOwnWork: boolean): boolean =>
    findOwnMethods(context, info, name).length === 0 &&
    (hasOwnWork || partTypes.some((type) => findSpecialMethods(context, type, name).length > 0));

  function declareDefault(role: 'constructor' | 'destructor', name: string): void {
    const node: ast.FunctionDeclaration = {
      ...createPrototypeNode(name, position),
      role,
      specialDefinition: 'default',
    };
    declareFunction(context, node, { owner: info, access: 'public' });
  }

  if (needsMethod(CONSTRUCTOR_NAME, info.virtualTable !== null || info.fieldInitializers.size > 0)) {
    declareDefault('constructor', record.name);
  }
  if (needsMethod(DESTRUCTOR_NAME, false)) declareDefault('destructor', `~${record.name}`);
}

/** Returns what runs before a constructor's body: it builds the base, then the fields in order of declaration. */
export function buildConstructorPrologue(
  context: CheckContext,
  info: ClassInfo,
  object: Expression,
  node: ast.FunctionDeclaration,
): Statement[] {
  const { record } = info;
  const statements: Statement[] = [];
  const unused = new Set(node.memberInitializers);

  function addEffect({ line }: ast.SourcePosition, build: () => Expression | null): void {
    const expression = checkFullExpression(context, () => createSequence([build()]));
    statements.push({ kind: 'evaluation', line, isStep: false, expression });
  }

  /** Returns false if the constructor lists no initializer that `isForPart`. */
  function initializeListed(part: Expression, isForPart: (entry: ast.MemberInitializer) => boolean): boolean {
    const entry = node.memberInitializers.find(isForPart);
    if (!entry) return false;
    unused.delete(entry);
    addEffect(entry, () => initializeObject(context, part, entry.initializer));
    return true;
  }

  function namesClass(entry: ast.MemberInitializer, { record: expected }: ClassInfo): boolean {
    const type = findType(context, { ...entry, scope: [] }, false);
    return type?.kind === 'record' && type.record === expected && !info.scope.symbols.has(entry.name);
  }

  const isDelegating = initializeListed(object, (entry) => namesClass(entry, info));
  const { base } = info;
  if (base && !isDelegating) {
    const part = accessMember(object, createRecordType(base.record), 0);
    if (!initializeListed(part, (entry) => namesClass(entry, base))) {
      addEffect(node, () => buildDefaultConstruction(context, part, node));
    }
  }
  addEffect(node, () => storeVirtualTablePointer(context, info, object));
  for (const field of isDelegating ? [] : record.fields) {
    const part = accessField(object, field);
    if (initializeListed(part, (entry) => entry.name === field.name)) continue;
    const initializer = info.fieldInitializers.get(field);
    if (initializer) {
      addEffect(initializer, () => runInScope(context, info.scope, () => initializeObject(context, part, initializer)));
    } else if (field.type.kind === 'reference' && !node.specialDefinition) {
      throwCompileError(node, 'uninitializedReference');
    } else addEffect(node, () => buildDefaultConstruction(context, part, node));
  }
  for (const entry of Array.from(unused)) {
    // What remains may be a field of an anonymous union.
    const symbol = info.scope.symbols.get(entry.name);
    if (symbol?.kind !== 'field') throwUnknownMember(context, { ...entry, scope: [] }, record.name, info.scope);
    initializeListed(accessField(object, symbol.field), (candidate) => candidate === entry);
  }
  return statements;
}

/** Returns statements that make every exit from a destructor's body destroy the fields and then the base. */
export function buildDestructorPrologue(
  context: CheckContext,
  info: ClassInfo,
  object: Expression,
  position: ast.SourcePosition,
): Statement[] {
  const { base, fields } = info.record;
  const parts = fields.map((field) => accessField(object, field)).reverse();
  if (base) parts.push(accessMember(object, createRecordType(base), 0));
  const destructor = createSequence(parts.map((part) => buildDestruction(context, part, position)));
  const initializer = storeVirtualTablePointer(context, info, object);
  const variable = createVariable(context.types.bool);
  return [{ kind: 'declaration', line: position.line, isStep: false, variable, initializer, destructor }];
}

/** For `using Base::Base`, gives the class a constructor that forwards to each of those of `base`. */
export function inheritConstructors(
  context: CheckContext,
  owner: ClassInfo,
  base: ClassInfo,
  { line, column }: ast.SourcePosition,
): void {
  const position = { line, column };
  // The constructors that the class declares itself come first, wherever they are written.
  context.deferredChecks?.unshift(() => {
    for (const inherited of findOwnMethods(context, base, CONSTRUCTOR_NAME)) {
      if (
        takesOwnClass(inherited) ||
        findOwnMethods(context, owner, CONSTRUCTOR_NAME).some((own) => hasSameSignature(own, inherited))
      ) {
        continue;
      }
      const node = createPrototypeNode(owner.record.name, position);
      const args: ast.Expression[] = [];
      inherited.type.parameterTypes.forEach((type, index) => {
        const name = `argument${index + 1}`;
        node.type.parameters.push({
          name,
          type: createResolvedTypeNode(type, position),
          defaultValue: inherited.defaultArguments[index],
          ...position,
        });
        args.push({ kind: 'name', scope: [], name, ...position });
      });
      node.role = 'constructor';
      node.specialDefinition = 'default';
      node.memberInitializers = [
        { name: getPlainName(base), initializer: { kind: 'constructorArguments', args, ...position }, ...position },
      ];
      declareFunction(context, node, { owner, access: inherited.membership?.access ?? 'public' });
    }
  });
}
