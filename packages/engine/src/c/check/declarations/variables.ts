import { throwCompileError } from '../../compile-error';
import type { Expression, Statement, Variable } from '../../ir';
import type * as ast from '../../syntax';
import { getSegmentName, isLibraryLine } from '../../syntax';
import { type CType, hasDynamicSize, isCompositeType, isSameType } from '../../types';
import { warnAboutShadowedGlobal } from '../analysis/warnings';
import { accessVariable, createAssignment, createGuardedEffect, createSequence, createVariable } from '../builders';
import { collectConstantParts, evaluateConstant, isLoadTimeConstant } from '../constants/constant-evaluation';
import { createComparison, createConstant } from '../constants/constants';
import { type CheckContext, getFunctionContext, runInScope } from '../context';
import { canBindDirectly } from '../conversions/conversions';
import { checkExpression, checkFullExpression } from '../expressions/expressions';
import { declareSymbol, resolveQualifier, throwUnknownMember } from '../names/names';
import { getNamespaceScope, type Membership, qualifyName } from '../names/scope';
import { allocateDynamicArray, fixArrayLengths } from '../objects/allocation';
import { initializeFrom, initializeObject } from '../objects/initializers';
import { buildDefaultConstruction, buildDestruction, requireConcreteType } from '../objects/lifetimes';
import { containsAuto, deduceType, resolveType } from './type-resolution';

/** Bounds the time that the search for uninitialized reads takes in one function. */
const MAX_TRACKED_LOCAL_COUNT = 100;

/** A declaration's type, with its initial value if the type depends on it. */
interface TypedDeclaration {
  type: CType;
  value: Expression | null;
}

/** `givenValue` is the element that initializes the variable of a range-for. */
function resolveDeclaration(
  context: CheckContext,
  node: ast.VariableDeclaration,
  givenValue: Expression | null,
): TypedDeclaration {
  const declaredType = containsAuto(node.type) ? null : resolveType(context, node.type);
  if (declaredType && declaredType.kind !== 'reference') return { type: declaredType, value: givenValue };

  const { initializer } = node;
  const valueNode = initializer?.kind === 'constructorArguments' ? initializer.args[0] : initializer;
  const value =
    givenValue ?? (valueNode && valueNode.kind !== 'initializerList' ? checkExpression(context, valueNode) : null);
  const type = declaredType ?? deduceType(context, node.type, value?.type ?? throwCompileError(node, 'autoNeedsValue'));
  if (type.kind !== 'reference') return { type, value };
  if (!value && !valueNode && node.storage !== 'extern') throwCompileError(node, 'uninitializedReference');
  // A const reference keeps a temporary alive, and so behaves as the object itself.
  const acceptsTemporary = type.target.isConst || (node.type.kind === 'reference' && node.type.isForwarding);
  const isBoundToTemporary = acceptsTemporary && (value ? !canBindDirectly(value, type.target) : Boolean(valueNode));
  return { type: isBoundToTemporary ? type.target : type, value };
}

/** Returns an empty sequence if the variable needs no initialization. */
function buildInitializer(
  context: CheckContext,
  variable: Variable,
  node: ast.VariableDeclaration,
  value: Expression | null,
): Expression {
  const object = accessVariable(variable);
  if (variable.type.kind !== 'array') requireConcreteType(context, variable.type, node);
  let initializer: Expression;
  if (value) initializer = initializeFrom(context, object, value, node);
  else if (node.initializer) initializer = initializeObject(context, object, node.initializer);
  else initializer = createSequence([buildDefaultConstruction(context, object, node)]);
  requireConcreteType(context, variable.type, node);

  if (node.isConstexpr && isCompositeType(variable.type)) {
    context.constantObjects.set(variable, collectConstantParts(initializer));
  }
  if (variable.type.isConst && !node.type.isVolatile && initializer.kind === 'assignment') {
    const constant = evaluateConstant(context, initializer.value);
    variable.constantValue = constant?.value ?? null;
    if (constant) return createAssignment(object, constant);
  }
  return initializer;
}

export function declareLocalVariable(
  context: CheckContext,
  node: ast.VariableDeclaration,
  statements: Statement[],
  givenValue: Expression | null = null,
): void {
  const { name, line } = node;
  if (node.storage === 'extern') {
    const variable = runInScope(context, getNamespaceScope(context.scope), () => declareGlobalVariable(context, node));
    return declareSymbol(context, name, { kind: 'variable', variable }, node);
  }
  const current = getFunctionContext(context);
  const variable = createVariable(context.types.int, node.storage ?? 'local', name, node);
  variable.isInFlash = node.isProgmem;
  variable.isVolatile = node.type.isVolatile;
  let destructor: Expression | null = null;
  let initializer: Expression | null = checkFullExpression(context, () => {
    const { type, value } = resolveDeclaration(context, node, givenValue);
    variable.type = fixArrayLengths(type, line, statements);
    const functionSymbol = variable.storage === 'local' ? current.symbol : undefined;
    declareSymbol(context, name, { kind: 'variable', variable, functionSymbol }, node);
    if (!hasDynamicSize(variable.type)) return buildInitializer(context, variable, node, value);
    if (variable.storage === 'static') throwCompileError(node, 'arrayLengthNotConstant');
    const allocation = allocateDynamicArray(context, variable, node);
    destructor = allocation.destructor;
    return allocation.initializer;
  });
  if (!isLibraryLine(line)) context.localLines.set(name, line);

  const isEmpty = initializer.kind === 'sequence' && initializer.effects.length === 0;
  if (!isEmpty && !isCompositeType(variable.type)) warnAboutShadowedGlobal(context, variable);
  if (variable.storage === 'static') {
    initializer = initializeOnce(context, variable, initializer);
  } else {
    destructor ??= buildDestruction(context, accessVariable(variable), node);
    if (!isEmpty) current.lastInitializedLocal = variable;
    else if (current.uninitializedLocals.size < MAX_TRACKED_LOCAL_COUNT) {
      current.uninitializedLocals.set(variable, statements);
    }
    // An uninitialized scalar starts at 0, so that a run never depends on an earlier call.
    if (isEmpty && !isCompositeType(variable.type)) {
      initializer = createAssignment(accessVariable(variable), createConstant(0, variable.type));
    }
  }
  const previous = statements[statements.length - 1];
  const sharesStep =
    previous?.kind === 'declaration' && previous.line === line && current.lastStepDeclarationLine === line;
  const isStep = !isEmpty && !sharesStep && !givenValue && initializer !== null;
  if (isStep) current.lastStepDeclarationLine = line;
  if (destructor) current.destructibles = current.destructibles.concat(variable);
  statements.push({ kind: 'declaration', line, isStep, variable, initializer, destructor });
}

/** Returns what runs each time the declaration of a static local is reached. */
function initializeOnce(context: CheckContext, variable: Variable, expression: Expression): Expression | null {
  if (isLoadTimeConstant(expression)) {
    context.constantInitializers.push({ variable, expression });
    return null;
  }
  const { bool } = context.types;
  const isInitialized = accessVariable(createVariable(bool, 'static'));
  const isFirstTime = createComparison('==', isInitialized, createConstant(0, bool), bool);
  return createGuardedEffect(
    isFirstTime,
    createSequence([createAssignment(isInitialized, createConstant(1, bool)), expression]),
  );
}

/** Declares or defines a variable at the top level, where `int Counter::total = 0` defines a static member. */
export function declareGlobalVariable(context: CheckContext, node: ast.VariableDeclaration): Variable {
  const qualifier = resolveQualifier(context, node);
  if (qualifier && qualifier.symbols.get(node.name)?.kind !== 'variable') {
    throwUnknownMember(context, node, node.scope.map(getSegmentName).join('::'), qualifier);
  }
  const isDefinition = node.storage !== 'extern' || node.initializer !== null;
  return runInScope(context, qualifier ?? context.scope, () => declareStaticVariable(context, node, isDefinition));
}

export function declareStaticMember(
  context: CheckContext,
  node: ast.VariableDeclaration,
  membership: Membership,
): void {
  if (node.initializer && !node.isConstexpr && !resolveType(context, node.type, context.types.int).isConst) {
    throwCompileError(node, 'staticMemberInitializer', { name: node.name, typeName: membership.owner.record.name });
  }
  declareStaticVariable(context, node, node.initializer !== null, membership);
}

function declareStaticVariable(
  context: CheckContext,
  node: ast.VariableDeclaration,
  isDefinition: boolean,
  membership?: Membership,
): Variable {
  const { name, line } = node;
  const declared = context.scope.symbols.get(name);
  const qualifiedName = qualifyName(context.scope, name);
  const variable =
    declared?.kind === 'variable'
      ? declared.variable
      : createVariable(context.types.int, 'extern', qualifiedName, node);

  const expression = checkFullExpression(context, () => {
    const { type, value } = resolveDeclaration(context, node, null);
    if (hasDynamicSize(type.kind === 'pointer' ? type.target : type)) throwCompileError(node, 'arrayLengthNotConstant');
    if (declared?.kind !== 'variable') {
      declareSymbol(context, name, { kind: 'variable', variable, membership }, node);
      const isInternal = membership
        ? isDefinition
        : node.storage === 'static' || (context.isCpp && type.isConst && !node.storage);
      if (!isInternal && !context.scope.isLazy) context.externalSymbols.push({ variable, isInC: !context.isCpp });
    } else if (variable.storage === 'static' && isDefinition && isRedefinition(context, variable, node)) {
      throwCompileError(node, 'redeclaredName', { name });
    } else if (!isSameType(variable.type, type)) {
      throwCompileError(node, 'conflictingDeclaration', { name, declarationLine: variable.position.line });
    }
    const isNew = variable.storage === 'extern';
    if (isNew) variable.type = type;
    if (!isDefinition || (!isNew && !node.initializer)) return createSequence([]);
    variable.storage = 'static';
    variable.isInFlash = node.isProgmem;
    variable.isVolatile = node.type.isVolatile;
    if (isNew && !isLibraryLine(line)) context.globals.push(variable);
    if (node.initializer) context.initializedGlobals.add(variable);
    return buildInitializer(context, variable, node, value);
  });
  if (isLoadTimeConstant(expression)) context.constantInitializers.push({ variable, expression });
  else context.dynamicInitializers.push({ kind: 'evaluation', line, isStep: false, expression });
  return variable;
}

/** C's tentative definitions, and the definition of a member that its class initializes, may repeat a definition. */
function isRedefinition(context: CheckContext, variable: Variable, node: ast.VariableDeclaration): boolean {
  if (context.isCpp && node.scope.length === 0) return true;
  return node.initializer !== null && context.initializedGlobals.has(variable);
}
