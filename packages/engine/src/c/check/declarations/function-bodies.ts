import { throwCompileError } from '../../compile-error';
import type { Expression, Return, Statement, Variable } from '../../ir';
import type * as ast from '../../syntax';
import {
  createPointerType,
  createRecordType,
  createReferenceType,
  type CType,
  formatType,
  isSameType,
} from '../../types';
import { warnAboutStoredQuotient } from '../analysis/integer-division';
import { canReachEnd } from '../analysis/return-paths';
import { checkUninitializedReads } from '../analysis/uninitialized-variables';
import { accessVariable, createDereference, createSequence, createVariable } from '../builders';
import { VARIADIC_PARAMETER_NAME } from '../calls/arguments';
import { getResultType } from '../calls/calls';
import { buildConstructorPrologue, buildDestructorPrologue } from '../classes/constructors';
import { type CheckContext, type FunctionContext, getFunctionContext, reportWarning, runInScope } from '../context';
import { convertImplicitly } from '../conversions/conversions';
import { checkArgument, checkFullExpression } from '../expressions/expressions';
import { type Closure, enterClosure } from '../expressions/lambdas';
import { createScope, type FunctionSymbol } from '../names/scope';
import { fixArrayLengths } from '../objects/allocation';
import { initializeFrom } from '../objects/initializers';
import { checkGotoTargets } from '../statements/jumps';
import { checkStatementList } from '../statements/statements';
import { declareParameter, getDecayedType, requireCompleteType } from './type-resolution';

/** Sets `symbol.definition`. A defaulted constructor or destructor has no `node.body`. */
export function checkFunctionBody(
  context: CheckContext,
  symbol: FunctionSymbol,
  node: ast.FunctionDeclaration,
  closure: Closure | null = null,
): void {
  const { isConst } = symbol.type;
  const owner = symbol.hasThis ? symbol.membership?.owner : undefined;
  const parameters: Variable[] = [];

  function addHiddenParameter(type: CType, name: string): Expression {
    const variable = createVariable(createReferenceType(context.profile, type), 'local', name);
    parameters.splice(name === 'this' ? 0 : Number(symbol.hasThis), 0, variable);
    return createDereference(accessVariable(variable), type, null);
  }

  function setReturnType(returnType: CType): void {
    current.setReturnType = null;
    symbol.type.returnType = returnType;
    symbol.resultType = getResultType(symbol.type);
    if (returnType.kind !== 'record') return;
    requireCompleteType(context, returnType, node);
    current.resultObject = addHiddenParameter(returnType, '');
  }

  const outerFunction = context.function;
  const current: FunctionContext = {
    symbol,
    thisObject: owner ? addHiddenParameter(createRecordType(owner.record, isConst), 'this') : null,
    resultObject: null,
    closure,
    setReturnType,
    loopDepth: 0,
    enclosingSwitch: null,
    labels: new Map(),
    destructibles: [],
    lastInitializedLocal: null,
    lastStepDeclarationLine: 0,
    uninitializedLocals: new Map(),
    returns: [],
  };
  if (node.type.returnType.kind !== 'auto') setReturnType(symbol.type.returnType);
  if (closure) enterClosure(context, current, closure);
  context.function = current;
  try {
    const statements = runInScope(context, createScope(context.scope), () =>
      checkParametersAndBody(context, node, parameters),
    );
    symbol.definition = {
      parameters,
      body: { kind: 'block', statements },
      line: node.line,
      endLine: node.body?.endLine ?? node.line,
      isInline: node.isInline || !node.body,
    };
  } finally {
    context.function = outerFunction;
  }
  context.definedFunctions.push(symbol);
  checkGotoTargets(current);
  elideReturnedCopy(current);
  const { body } = symbol.definition;
  const { returnType } = symbol.type;
  if (returnType.kind !== 'void' && symbol.name !== 'main' && canReachEnd(body)) {
    const messageName = current.returns.length === 0 ? 'missingReturnValue' : 'missingReturnPath';
    reportWarning(context, node, messageName, { name: symbol.name, typeName: formatType(returnType) });
  }
  checkUninitializedReads(context, current, body);
}

function checkParametersAndBody(
  context: CheckContext,
  node: ast.FunctionDeclaration,
  parameters: Variable[],
): Statement[] {
  const current = getFunctionContext(context);
  const { thisObject, symbol } = current;
  const statements: Statement[] = [];
  for (const parameter of node.type.parameters) {
    const variable = declareParameter(context, parameter);
    requireCompleteType(context, variable.type, parameter);
    // The caller owns the copy of an object argument.
    variable.type =
      variable.type.kind === 'record'
        ? createReferenceType(context.profile, variable.type)
        : fixArrayLengths(variable.type, node.line, statements);
    parameters.push(variable);
  }
  if (node.type.isVariadic) {
    const variable = createVariable(createPointerType(context.profile, context.types.char));
    context.scope.symbols.set(VARIADIC_PARAMETER_NAME, { kind: 'variable', variable });
    parameters.push(variable);
  }
  if (thisObject && symbol.membership && (node.role === 'constructor' || node.role === 'destructor')) {
    const buildPrologue = node.role === 'constructor' ? buildConstructorPrologue : buildDestructorPrologue;
    for (const statement of buildPrologue(context, symbol.membership.owner, thisObject, node)) {
      statements.push(statement);
      if (statement.kind === 'declaration') current.destructibles = [statement.variable];
    }
  }
  checkStatementList(context, node.body?.statements ?? [], statements);
  return statements;
}

export function checkReturn(context: CheckContext, node: ast.ReturnStatement): Return {
  const current = getFunctionContext(context);
  const { symbol, returns } = current;
  const entry: FunctionContext['returns'][number] = {
    statement: { kind: 'return', line: node.line, value: null },
    variable: null,
  };
  const valueNode = node.value;
  returns.push(entry);
  if (!valueNode) {
    const { returnType } = symbol.type;
    if (returnType.kind !== 'void') {
      reportWarning(context, node, 'missingReturnValue', { name: symbol.name, typeName: formatType(returnType) });
    }
    return entry.statement;
  }

  entry.statement.value = checkFullExpression(context, () => {
    const value = checkArgument(context, valueNode);
    if (value.kind !== 'initializerList') current.setReturnType?.(getDecayedType(context, value.type));
    const { resultObject } = current;
    const { returnType } = symbol.type;
    if (returnType.kind === 'void') {
      if (value.kind === 'initializerList') throwCompileError(value, 'misplacedList');
      if (value.type.kind !== 'void') reportWarning(context, node, 'unexpectedReturnValue', { name: symbol.name });
      return value;
    }
    warnAboutStoredQuotient(context, value, returnType);
    if (!resultObject) return convertImplicitly(context, value, returnType, valueNode);
    if (value.kind === 'variable') entry.variable = value.variable;
    return initializeFrom(context, resultObject, value, valueNode);
  });
  return entry.statement;
}

/** As gcc does, builds a local of the outermost block directly in the result if every `return` returns it. */
function elideReturnedCopy({ symbol, returns, resultObject }: FunctionContext): void {
  const variable = returns[0]?.variable;
  if (!resultObject || !variable || !isSameType(variable.type, resultObject.type)) return;
  const declaration = symbol.definition?.body.statements.find(
    (statement) => statement.kind === 'declaration' && statement.variable === variable,
  );
  if (declaration?.kind !== 'declaration' || returns.some((entry) => entry.variable !== variable)) return;
  variable.alias = resultObject;
  declaration.destructor &&= createSequence([]);
  for (const { statement } of returns) statement.value = null;
}
