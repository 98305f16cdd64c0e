import { throwCompileError } from '../../compile-error';
import type * as ast from '../../syntax';
import type { CType, RecordType } from '../../types';
import { declareLazyClass } from '../classes/records';
import { type CheckContext, getClassInfo, runAtTopLevel, runInScope } from '../context';
import { checkDeclaration } from '../declarations/declarations';
import { checkFunctionBody } from '../declarations/function-bodies';
import { createFunctionSymbol, getOverloadSet, tryCheck } from '../declarations/functions';
import { resolveType } from '../declarations/type-resolution';
import { declareSymbol, resolveName } from '../names/names';
import { getNamespaceScope, type Membership, type Scope } from '../names/scope';
import { createDeduction, deduceFromValue, measureGenerality } from './deduction';
import { declareFunctionTemplate } from './function-templates';
import {
  bindParameters,
  checkTemplateArgument,
  completeValues,
  createTemplateScope,
  findInstance,
  formatTemplateValue,
  isSameValue,
  type TemplateValue,
} from './template-arguments';

const MAX_NAME_LENGTH = 1000;

interface TypeInstance {
  values: TemplateValue[];
  type: RecordType;
  /** Holds the template's parameters. */
  scope: Scope;
  /** It has been defined from the primary template, and so takes the `memberDefinitions`. */
  hasOuterMembers: boolean;
}

/** A class template or an alias template. */
export interface TypeTemplate {
  node: ast.TemplateDeclaration;
  scope: Scope;
  specializations: ast.TemplateDeclaration[];
  /** The members that are defined outside the class. */
  memberDefinitions: ast.TemplateDeclaration[];
  instances: TypeInstance[];
}

/** Returns the values of `parameters` for which `patterns` are `values`, or null if there are none. */
function matchPatterns(
  context: CheckContext,
  scope: Scope,
  parameters: readonly ast.TemplateParameter[],
  patterns: readonly ast.TemplateArgument[],
  values: readonly TemplateValue[],
): TemplateValue[] | null {
  const deduction = createDeduction(parameters);
  if (!patterns.every((pattern, index) => deduceFromValue(context, deduction, pattern, values[index]))) return null;
  let match: TemplateValue[] | null = null;
  tryCheck(() => {
    const deduced = completeValues(context, scope, parameters, ({ name }) => deduction.get(name));
    const isMatch =
      deduced &&
      runInScope(context, bindParameters(createTemplateScope(scope), parameters, deduced), () =>
        patterns.every((pattern, index) => isSameValue(checkTemplateArgument(context, pattern), values[index])),
      );
    if (isMatch) match = deduced;
  });
  return match;
}

function findTemplateSegment({ scope }: ast.TemplateDeclaration): Exclude<ast.ScopeSegment, string> | undefined {
  return scope.find((segment) => typeof segment !== 'string');
}

function defineMember(
  context: CheckContext,
  template: TypeTemplate,
  { values, scope }: TypeInstance,
  node: ast.TemplateDeclaration,
): void {
  const { parameters, declaration } = node;
  const memberValues = matchPatterns(
    context,
    template.scope,
    parameters,
    findTemplateSegment(node)?.templateArguments ?? [],
    values,
  );
  if (!memberValues) return;
  runAtTopLevel(context, bindParameters(scope, parameters, memberValues), () =>
    declaration.kind === 'template'
      ? declareFunctionTemplate(context, declaration, null)
      : checkDeclaration(context, declaration, null),
  );
}

/** A friend function that a class template defines belongs to the enclosing namespace, once for each instance. */
function defineFriend(context: CheckContext, node: ast.FunctionDeclaration): void {
  const symbol = createFunctionSymbol(context, node, null);
  symbol.pendingCheck = () => checkFunctionBody(context, symbol, node);
  runInScope(context, getNamespaceScope(context.scope), () => getOverloadSet(context, node).overloads.push(symbol));
}

function defineClass(context: CheckContext, template: TypeTemplate, instance: TypeInstance): void {
  let best = { node: template.node, values: instance.values, generality: Infinity };
  for (const node of template.specializations) {
    const { parameters, templateArguments = [] } = node;
    const values = matchPatterns(context, template.scope, parameters, templateArguments, instance.values);
    const generality = measureGenerality(parameters, templateArguments);
    if (values && generality < best.generality) best = { node, values, generality };
  }
  const { node, values } = best;
  bindParameters(instance.scope, node.parameters, values);
  checkDeclaration(context, node.declaration, null);
  runInScope(context, getClassInfo(context, instance.type.record).scope, () => {
    for (const friend of node.friends) if (friend.kind === 'function' && friend.body) defineFriend(context, friend);
  });
  if (node !== template.node || !instance.type.record.isComplete) return;
  instance.hasOuterMembers = true;
  for (const member of template.memberDefinitions) defineMember(context, template, instance, member);
}

/** Returns the type that `node`, such as `Stack<int, 8>`, names. */
export function instantiateType(
  context: CheckContext,
  template: TypeTemplate,
  node: ast.QualifiedName & ast.SourcePosition,
): CType {
  const { name, parameters, declaration } = template.node;
  const given: TemplateValue[] = [];
  for (const argument of node.templateArguments ?? []) given.push(checkTemplateArgument(context, argument));
  const values =
    node.templateArguments &&
    given.length <= parameters.length &&
    completeValues(context, template.scope, parameters, (_, index) => given[index]);
  if (!values) {
    throwCompileError(node, 'templateArgumentsWrong', {
      name,
      parameterNames: parameters.map((parameter) => parameter.name).join(', '),
    });
  }
  const scope = createTemplateScope(template.scope);
  if (declaration.kind === 'typedef') {
    return runInScope(context, bindParameters(scope, parameters, values), () => resolveType(context, declaration.type));
  }
  const existing = findInstance(context, template.instances, values, node);
  if (existing) return existing.type;

  const keyword = declaration.kind === 'record' ? declaration.keyword : 'class';
  const type = runInScope(context, scope, () =>
    declareLazyClass(context, { name, keyword }, () => defineClass(context, template, instance)),
  );
  const instance: TypeInstance = { values, type, scope, hasOuterMembers: false };
  type.record.name = `${name}<${values.map(formatTemplateValue).join(', ')}>`;
  if (type.record.name.length > MAX_NAME_LENGTH) throwCompileError(node, 'programTooComplex');
  const info = context.classes.get(type.record);
  if (info) info.instance = { template, values };
  template.instances.push(instance);
  return type;
}

function findTypeTemplate(context: CheckContext, node: ast.QualifiedName & ast.SourcePosition): TypeTemplate {
  const symbol = resolveName(context, node);
  return symbol.kind === 'template' ? symbol.template : throwCompileError(node, 'unknownScope', { name: node.name });
}

function declareTypeTemplate(context: CheckContext, node: ast.TemplateDeclaration): void {
  const { scope } = context;
  const declared = scope.symbols.get(node.name);
  const isForward = ({ declaration }: ast.TemplateDeclaration): boolean =>
    declaration.kind === 'record' && !declaration.members;
  if (declared?.kind !== 'template' || !(isForward(node) || isForward(declared.template.node))) {
    const template = { node, scope, specializations: [], memberDefinitions: [], instances: [] };
    return declareSymbol(context, node.name, { kind: 'template', template }, node);
  }
  const { template } = declared;
  const earlier = template.node.parameters;
  if (earlier.length !== node.parameters.length) {
    throwCompileError(node, 'conflictingDeclaration', { name: node.name, declarationLine: template.node.line });
  }
  if (isForward(node)) return;
  const parameters = node.parameters.map((parameter, index) => ({
    ...parameter,
    defaultArgument: parameter.defaultArgument ?? earlier[index].defaultArgument,
  }));
  template.node = { ...node, parameters };
  // An instance that was needed before this definition has stayed incomplete.
  for (const instance of template.instances) {
    const { record } = instance.type;
    if (!record.isComplete) {
      record.pendingDefinition = () =>
        runAtTopLevel(context, instance.scope, () => defineClass(context, template, instance));
    }
  }
}

export function declareTemplate(
  context: CheckContext,
  node: ast.TemplateDeclaration,
  membership: Membership | null,
): void {
  const segment = findTemplateSegment(node);
  const { kind } = node.declaration;
  if (segment) {
    const template = findTypeTemplate(context, {
      ...node,
      scope: node.scope.slice(0, node.scope.indexOf(segment)),
      name: segment.name,
    });
    const instances = template.instances.filter(({ hasOuterMembers }) => hasOuterMembers);
    template.memberDefinitions.push(node);
    for (const instance of instances) defineMember(context, template, instance, node);
  } else if (kind !== 'record' && kind !== 'typedef') {
    declareFunctionTemplate(context, node, membership);
  } else if (node.templateArguments) {
    findTypeTemplate(context, node).specializations.push(node);
  } else {
    declareTypeTemplate(context, node);
  }
}
