import { throwCompileError } from '../../compile-error';
import type * as ast from '../../syntax';
import { hasSameParameters, type RecordType, removeReference } from '../../types';
import { accessVariable, createVariable } from '../builders';
import { type CheckContext, countWork, getClassInfo, runAtTopLevel, runInScope } from '../context';
import type { Argument } from '../conversions/conversion-ranks';
import { formatArgumentType } from '../conversions/conversions';
import { checkFunctionBody } from '../declarations/function-bodies';
import { createFunctionSymbol, getOverloadSet, markFunctionUsed, tryCheck } from '../declarations/functions';
import { resolveFunctionType } from '../declarations/type-resolution';
import { findOwnMember, getOverloads, resolveQualifier } from '../names/names';
import type { FunctionSymbol, Membership, NameSymbol, Scope } from '../names/scope';
import { createDeduction, deduceFromArgument, measureGenerality } from './deduction';
import { expandParameterPack } from './packs';
import {
  bindParameters,
  checkTemplateArgument,
  completeValues,
  createTemplateScope,
  findInstance,
  type TemplateValue,
} from './template-arguments';

interface TemplateSource {
  parameters: readonly ast.TemplateParameter[];
  node: ast.FunctionDeclaration;
}

interface FunctionInstance {
  values: TemplateValue[];
  /** Null if the signature is not valid for `values`, which only takes it out of the candidates. */
  symbol: FunctionSymbol | null;
  specialization?: TemplateSource;
}

export interface FunctionTemplate extends TemplateSource {
  scope: Scope;
  membership: Membership | null;
  /** The declaration that has the body. It may give the parameters other names. */
  definition: TemplateSource | null;
  instances: FunctionInstance[];
}

type CalleeName = Pick<ast.QualifiedName, 'templateArguments'> & ast.SourcePosition;

/** Is equal for a template's prototype and its definition. */
function getSignatureKey({ parameters, node: { type } }: TemplateSource): string {
  const names = parameters.map(({ name }) => name);
  const signature = [
    parameters.map(({ valueType }) => valueType),
    type.isConst,
    type.parameters.map((parameter) => parameter.type),
    type.returnType,
  ];
  return JSON.stringify(signature, (key, value: unknown) => {
    if (key === 'line' || key === 'column') return undefined;
    if (key === 'name' && names.includes(String(value))) return names.indexOf(String(value));
    return typeof value === 'bigint' ? String(value) : value;
  });
}

/** Calls `check` with the function of `source`, in a scope where its template parameters have `values`. */
function runInInstance<Result>(
  context: CheckContext,
  template: FunctionTemplate,
  source: TemplateSource,
  values: readonly TemplateValue[],
  check: (node: ast.FunctionDeclaration) => Result,
): Result {
  const scope = bindParameters(createTemplateScope(template.scope), source.parameters, values);
  return runAtTopLevel(context, scope, () => check(expandParameterPack(context, source.node)));
}

/** Has the body checked at the instance's first use, or now if that came before the definition. */
function defineInstance(
  context: CheckContext,
  template: FunctionTemplate,
  { symbol, values, specialization }: FunctionInstance,
): void {
  const source = specialization ?? template.definition;
  if (!symbol || !source?.node.body) return;
  symbol.pendingCheck = () =>
    runInInstance(context, template, source, values, (node) => checkFunctionBody(context, symbol, node));
  if (symbol.isUsed) markFunctionUsed(context, symbol);
}

function deduceValues(
  context: CheckContext,
  { parameters, node, scope }: FunctionTemplate,
  explicitValues: readonly TemplateValue[],
  args: readonly Argument[],
): TemplateValue[] | null {
  const pack = parameters.find(({ isPack }) => isPack);
  if (!pack && explicitValues.length > parameters.length) return null;
  const packTypes = explicitValues
    .slice(pack ? parameters.indexOf(pack) : Infinity)
    .flatMap((value) => (value.kind === 'type' ? value.type : []));
  const deduction = createDeduction(parameters.slice(explicitValues.length));
  const patterns = node.type.parameters;
  const packIndex = patterns.findIndex(({ isPack }) => isPack);
  for (const [index, argument] of args.entries()) {
    const isInPack = pack && packIndex >= 0 && index >= packIndex;
    const pattern = patterns.at(isInPack ? packIndex : index)?.type;
    if (isInPack) deduction.set(pack.name, undefined);
    if (pattern && !deduceFromArgument(context, deduction, pattern, argument)) return null;
    const element = isInPack ? deduction.get(pack.name) : undefined;
    if (element?.kind === 'type') packTypes[index - packIndex] ??= element.type;
    else if (isInPack) return null;
  }
  return completeValues(context, scope, parameters, ({ name, isPack }, index) =>
    isPack ? { kind: 'types', types: packTypes } : (explicitValues.at(index) ?? deduction.get(name)),
  );
}

function instantiateFunction(
  context: CheckContext,
  template: FunctionTemplate,
  args: readonly Argument[],
  callee: CalleeName,
): FunctionInstance | undefined {
  const explicitValues = (callee.templateArguments ?? []).map((argument) => checkTemplateArgument(context, argument));
  let instance: FunctionInstance | undefined;
  tryCheck(() => {
    const values = deduceValues(context, template, explicitValues, args);
    instance = values ? findInstance(context, template.instances, values, callee) : undefined;
    if (!values || instance) return;
    template.instances.push((instance = { values, symbol: null }));
    instance.symbol = runInInstance(context, template, template, values, (node) =>
      createFunctionSymbol(context, node, template.membership),
    );
    instance.symbol.generality = measureGenerality(
      template.parameters,
      template.node.type.parameters.map(({ type }) => type),
    );
    defineInstance(context, template, instance);
  });
  countWork(context, callee);
  return instance;
}

/** Returns the functions of `symbol`, with the instance that each of its templates has for `args`. */
export function listCandidates(
  context: CheckContext,
  symbol: NameSymbol | undefined,
  args: readonly Argument[],
  callee: CalleeName,
): FunctionSymbol[] {
  if (symbol?.kind !== 'functions' || !symbol.templates) return getOverloads(symbol);
  const instances = symbol.templates.flatMap(
    (template) => instantiateFunction(context, template, args, callee)?.symbol ?? [],
  );
  return callee.templateArguments ? instances : symbol.overloads.concat(instances);
}

/** As `listCandidates`, for a method that is not inherited, such as the constructors. */
export function listMethodCandidates(
  context: CheckContext,
  { record }: RecordType,
  name: string,
  args: readonly Argument[],
): FunctionSymbol[] {
  return listCandidates(context, findOwnMember(context, getClassInfo(context, record), name), args, {
    line: context.userPosition.line,
    column: context.userPosition.column,
  });
}

export function requireCandidates(
  context: CheckContext,
  symbol: NameSymbol,
  args: readonly Argument[],
  callee: ast.NameExpression | ast.MemberExpression,
): FunctionSymbol[] {
  const candidates = listCandidates(context, symbol, args, callee);
  if (candidates.length > 0) return candidates;
  return throwCompileError(callee, 'templateMismatch', {
    name: callee.name,
    typeNames: args.map(formatArgumentType).join(', '),
  });
}

/** Gives `template <> void show<bool>(bool)` to the instance that a call with its parameters would use. */
function declareSpecialization(
  context: CheckContext,
  templates: readonly FunctionTemplate[],
  node: ast.FunctionDeclaration,
): void {
  const type = resolveFunctionType(context, node.type);
  const args = type.parameterTypes.map((parameterType) =>
    accessVariable(createVariable(removeReference(parameterType))),
  );
  for (const template of templates) {
    const instance = instantiateFunction(context, template, args, node);
    if (!instance?.symbol || !hasSameParameters(instance.symbol.type, type)) continue;
    instance.specialization = { parameters: [], node };
    instance.symbol.pendingCheck = null;
    return defineInstance(context, template, instance);
  }
  throwCompileError(node, 'templateMismatch', { name: node.name, typeNames: args.map(formatArgumentType).join(', ') });
}

/** With `isReached` false, declares only the prototype that the Arduino IDE adds for a later template. */
export function declareFunctionTemplate(
  context: CheckContext,
  { parameters, declaration: node }: ast.TemplateDeclaration,
  membership: Membership | null,
  isReached = true,
): void {
  if (node.kind !== 'function') return throwCompileError(node, 'unsupportedBuiltin', { name: `template ${node.name}` });
  const qualifier = resolveQualifier(context, node);
  const scope = qualifier ?? context.scope;
  const symbol = runInScope(context, scope, () => getOverloadSet(context, node));
  const templates = (symbol.templates ??= []);
  if (parameters.length === 0) return runInScope(context, scope, () => declareSpecialization(context, templates, node));

  const source = { parameters, node };
  const key = getSignatureKey(source);

  const isSameTemplate = (other: FunctionTemplate): boolean => {
    countWork(context, node);
    return other.scope === scope && getSignatureKey(other) === key;
  };
  // Outside its class, a method may spell the same types differently.
  const isOnlyPrototype = (other: FunctionTemplate): boolean =>
    !other.definition && other.node.type.parameters.length === node.type.parameters.length;
  let template = templates.find(isSameTemplate) ?? (qualifier && templates.find(isOnlyPrototype));
  if (!template) {
    if (qualifier?.owner) {
      throwCompileError(node, 'undeclaredMethod', { name: node.name, typeName: qualifier.owner.record.name });
    }
    templates.push((template = { ...source, scope, membership, definition: null, instances: [] }));
  }
  if (membership && node.role === 'constructor') membership.owner.isAggregate = false;
  if (!node.body || !isReached) return;
  if (template.definition) throwCompileError(node, 'redefinedFunction', { name: node.name });
  template.definition = source;
  for (const instance of template.instances.slice()) {
    if (!instance.specialization) defineInstance(context, template, instance);
  }
}
