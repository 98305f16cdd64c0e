import { throwCompileError } from '../../compile-error';
import type * as ast from '../../syntax';
import {
  createRecordType,
  type CType,
  type Field,
  hasDynamicSize,
  measureComplexity,
  type RecordInfo,
  type RecordType,
} from '../../types';
import { checkIntegerConstant } from '../constants/constant-evaluation';
import { type CheckContext, getClassInfo, runAtTopLevel, runInScope } from '../context';
import { checkDeclaration } from '../declarations/declarations';
import { declareFunction } from '../declarations/functions';
import { requireCompleteType, requireSimpleType, resolveType } from '../declarations/type-resolution';
import { declareStaticMember } from '../declarations/variables';
import { declareSymbol } from '../names/names';
import { declareUsing } from '../names/namespaces';
import { type ClassInfo, createScope, declareTag, type Membership } from '../names/scope';
import { declareTemplate } from '../templates/type-templates';
import { declareImplicitMethods } from './constructors';
import { MAX_BIT_FIELD_WIDTH, RecordLayout } from './record-layout';
import { createVirtualTable } from './virtual-methods';

/** Creates an incomplete class inside the current scope. */
export function createClass(context: CheckContext, name: string, keyword: ast.RecordKeyword): ClassInfo {
  const record: RecordInfo = {
    name,
    keyword,
    isComplete: false,
    size: 0,
    alignment: 1,
    complexity: 1,
    base: null,
    fields: [],
    nativeClass: null,
    pendingDefinition: null,
  };
  const info: ClassInfo = {
    record,
    scope: createScope(context.scope),
    base: null,
    baseAccess: 'public',
    friendNames: [],
    publishedNames: [],
    instance: null,
    isAggregate: true,
    fieldInitializers: new Map(),
    virtualMethods: [],
    virtualTable: null,
  };
  info.scope.owner = info;
  context.classes.set(record, info);
  return info;
}

/** Declares the name of a class in the current scope. `define` runs there once more than the name is needed. */
export function declareLazyClass(
  context: CheckContext,
  { name, keyword }: Pick<ast.RecordDeclaration, 'name' | 'keyword'>,
  define: () => void,
): RecordType {
  const { scope } = context;
  const type = createRecordType(createClass(context, name, keyword).record);
  type.record.pendingDefinition = () => runAtTopLevel(context, scope, define);
  declareTag(scope, name, type);
  return type;
}

export function declareRecord(context: CheckContext, node: ast.RecordDeclaration): void {
  const { name, keyword, members } = node;
  const declared = context.scope.tags?.get(name);
  if (declared && (declared.kind !== 'record' || (members && declared.record.isComplete))) {
    throwCompileError(node, 'redeclaredName', { name });
  }
  const info = declared
    ? getClassInfo(context, declared.record)
    : createClass(context, node.isAnonymous ? keyword : name, keyword);
  const type = createRecordType(info.record);
  declareTag(context.scope, name, type);
  if (!members) return;

  const outerChecks = context.deferredChecks;
  const deferredChecks = (context.deferredChecks = outerChecks ?? []);
  info.record.keyword = keyword;
  info.baseAccess = node.base?.access ?? 'public';
  info.friendNames = node.friendNames;
  if (node.base) inheritBase(context, info, node.base.type);
  const layout = new RecordLayout(
    context.profile,
    info.record,
    info.base && !isEmptyClass(info.base) ? info.base.record.size : 0,
    node.isPacked,
  );
  for (const { declaration, access } of members) {
    // C has no class scope: a nested struct or enum belongs to the enclosing one.
    const scope = context.isCpp || declaration.kind === 'variable' ? info.scope : context.scope;
    runInScope(context, scope, () => declareMember(context, declaration, { owner: info, access }, layout));
  }
  if (info.record.isComplete) throwCompileError(node, 'redeclaredName', { name });
  createVirtualTable(context, info, layout);
  layout.completeRecord();
  requireCompleteType(context, type, node);
  const { fields, base } = info.record;
  info.record.complexity =
    1 + fields.reduce((max, field) => Math.max(max, measureComplexity(field.type)), base?.complexity ?? 0);
  requireSimpleType(type, node);
  if (info.virtualTable || info.fieldInitializers.size > 0) info.isAggregate = false;
  runInScope(context, info.scope, () => declareImplicitMethods(context, info, node));

  context.deferredChecks = outerChecks;
  if (!outerChecks) for (const check of deferredChecks) check();
}

function isEmptyClass(info: ClassInfo): boolean {
  const { fields, nativeClass } = info.record;
  return fields.length === 0 && !nativeClass && !info.virtualTable && (!info.base || isEmptyClass(info.base));
}

function inheritBase(context: CheckContext, info: ClassInfo, node: ast.NamedTypeNode): void {
  const type = resolveType(context, node);
  if (type.kind !== 'record') throwCompileError(node, 'unknownScope', { name: node.name });
  requireCompleteType(context, type, node);
  info.base = getClassInfo(context, type.record);
  info.record.base = type.record;
  info.virtualMethods = info.base.virtualMethods.slice();
  info.isAggregate = false;
}

function declareMember(
  context: CheckContext,
  node: ast.Declaration,
  membership: Membership,
  layout: RecordLayout,
): void {
  if (node.kind === 'function') {
    if (!context.isCpp) throwCompileError(node, 'cppMember', { name: node.name });
    if (node.role === 'constructor' && !node.specialDefinition) membership.owner.isAggregate = false;
    declareFunction(context, node, membership);
  } else if (node.kind === 'template') {
    declareTemplate(context, node, membership);
  } else if (node.kind === 'using') {
    declareUsing(context, node, membership);
  } else if (node.kind !== 'variable') {
    checkDeclaration(context, node, null);
  } else if (!context.isCpp && (node.initializer || node.storage)) {
    throwCompileError(node, 'cppMember', { name: node.name });
  } else if (node.storage === 'static') {
    declareStaticMember(context, node, membership);
  } else {
    declareField(context, node, membership, layout);
  }
}

function declareField(
  context: CheckContext,
  node: ast.VariableDeclaration,
  membership: Membership,
  layout: RecordLayout,
): void {
  const { owner, access } = membership;
  const { name, isMutable } = node;
  const type = resolveType(context, node.type);
  if (hasDynamicSize(type)) throwCompileError(node, 'arrayLengthNotConstant');
  const isFlexibleArray = type.kind === 'array' && type.length === null && !node.initializer;
  if (!isFlexibleArray) requireCompleteType(context, type, node);
  const { offset, bits } = node.bitWidth
    ? layout.addBitField(type, checkBitWidth(context, node.bitWidth, type))
    : { offset: layout.addField(type), bits: null };
  if (name === '' && bits) return;

  // gcc stores an enum without negative values as unsigned, which shows only in a bit-field.
  const values = bits && type.kind === 'integer' ? type.enumeration?.namesByValue.keys() : undefined;
  const isUnsignedEnum = values && Array.from(values).every((value) => value >= 0);
  const field: Field = {
    name,
    type,
    offset,
    bits: bits && { ...bits, isSigned: bits.isSigned && !isUnsignedEnum },
    isMutable,
  };
  owner.record.fields.push(field);
  if (node.initializer) owner.fieldInitializers.set(field, node.initializer);
  if (access !== 'public') owner.isAggregate = false;
  declareFieldName(context, field, membership, node);
}

/** The fields of an anonymous struct or union are named as if they were the outer record's. */
function declareFieldName(
  context: CheckContext,
  field: Field,
  membership: Membership,
  position: ast.SourcePosition,
): void {
  if (field.name !== '') return declareSymbol(context, field.name, { kind: 'field', field, membership }, position);
  for (const inner of field.type.kind === 'record' ? field.type.record.fields : []) {
    declareFieldName(context, { ...inner, offset: field.offset + inner.offset }, membership, position);
  }
}

function checkBitWidth(context: CheckContext, node: ast.Expression, type: CType): number {
  const width = Number(checkIntegerConstant(context, node).value);
  if (type.kind !== 'integer' || width < 0 || width > type.size * 8) throwCompileError(node, 'invalidBitField');
  if (type.size * 8 > MAX_BIT_FIELD_WIDTH) throwCompileError(node, 'unsupportedWideBitField');
  return width;
}
