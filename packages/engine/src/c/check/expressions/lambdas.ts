import { throwCompileError } from '../../compile-error';
import type { Expression, Variable } from '../../ir';
import type * as ast from '../../syntax';
import { createRecordType, createReferenceType, type Field, hasDynamicSize, VOID_TYPE } from '../../types';
import { accessField, accessVariable, createSequence, followReference } from '../builders';
import { createFunctionAddress } from '../calls/calls';
import { declareImplicitMethods } from '../classes/constructors';
import { RecordLayout } from '../classes/record-layout';
import { createClass } from '../classes/records';
import { type CheckContext, type FunctionContext, runAtTopLevel } from '../context';
import { checkFunctionBody } from '../declarations/function-bodies';
import { createFunctionSymbol } from '../declarations/functions';
import { createResolvedTypeNode, resolveFunctionType } from '../declarations/type-resolution';
import { resolveName } from '../names/names';
import { type ClassInfo, CONSTRUCTOR_NAME, type FunctionSymbol } from '../names/scope';
import { buildCopy } from '../objects/copying';
import { initializeFrom } from '../objects/initializers';
import { createTemporary } from '../objects/lifetimes';

export const CLOSURE_TYPE_NAME = '(lambda)';

/** The object in which a lambda keeps what it captures. It gains its fields while the body is checked. */
export interface Closure {
  node: ast.LambdaExpression;
  info: ClassInfo;
  layout: RecordLayout;
  outerFunction: FunctionContext | null;
  /** The closure's expression in the lambda's body. */
  object: Expression | null;
  /** What each field captures, as an expression of the enclosing function. */
  sources: Map<Field, Expression>;
}

function addCapture(
  context: CheckContext,
  closure: Closure,
  name: string,
  source: Expression,
  isByReference: boolean,
): Field {
  const type = isByReference ? createReferenceType(context.profile, source.type) : source.type;
  if (hasDynamicSize(source.type)) throwCompileError(closure.node, 'arrayLengthNotConstant');
  const field = { name, type, offset: closure.layout.addField(type), bits: null, isMutable: false };
  closure.info.record.fields.push(field);
  closure.sources.set(field, source);
  return field;
}

/** In a lambda's body, `this` is that of the enclosing method. */
export function enterClosure(context: CheckContext, current: FunctionContext, closure: Closure): void {
  const { node, outerFunction } = closure;
  const object = (closure.object = current.thisObject);
  const outerObject =
    node.defaultCapture || node.captures.some(({ name }) => name === 'this') ? outerFunction?.thisObject : null;
  current.thisObject =
    object && outerObject
      ? followReference(accessField(object, addCapture(context, closure, 'this', outerObject, true)), 'this')
      : null;
}

/** Returns the local `variable` of `owner` as an expression of the function `current`, through each lambda in between. */
export function accessLocal(
  context: CheckContext,
  current: FunctionContext | null,
  variable: Variable,
  owner: FunctionSymbol,
  position: ast.SourcePosition,
): Expression {
  const { name } = variable;
  if (current?.symbol === owner) return followReference(accessVariable(variable), name);
  const closure =
    current?.closure ?? throwCompileError(position, 'outOfScope', { name, declarationLine: variable.position.line });
  const { node, object, info, outerFunction } = closure;
  const capture = node.captures.find((candidate) => candidate.name === name);
  if (!object || !(capture ?? node.defaultCapture)) throwCompileError(position, 'notCaptured', { name });
  const field =
    info.record.fields.find((candidate) => candidate.name === name) ??
    addCapture(
      context,
      closure,
      name,
      accessLocal(context, outerFunction, variable, owner, position),
      capture?.isByReference ?? node.defaultCapture === '&',
    );
  return followReference(accessField(object, field), name);
}

/** A lambda that captures nothing is a pointer to its function. Any other is an object with an `operator()`. */
export function checkLambda(context: CheckContext, node: ast.LambdaExpression): Expression {
  const { declaration, captures, defaultCapture } = node;
  for (const capture of captures) if (capture.name !== 'this') resolveName(context, { ...capture, scope: [] });
  const info = createClass(context, CLOSURE_TYPE_NAME, 'class');
  const layout = new RecordLayout(context.profile, info.record, 0);
  const closure: Closure = { node, info, layout, outerFunction: context.function, object: null, sources: new Map() };
  const hasCaptures = defaultCapture !== null || captures.length > 0;
  const { returnType, isConst } = declaration.type;
  const type = resolveFunctionType(context, {
    ...declaration.type,
    isConst: isConst && hasCaptures,
    returnType: returnType.kind === 'auto' ? createResolvedTypeNode(VOID_TYPE, node) : returnType,
  });
  const symbol = createFunctionSymbol(
    context,
    declaration,
    hasCaptures ? { owner: info, access: 'public' } : null,
    type,
  );
  checkFunctionBody(context, symbol, declaration, closure);
  if (!hasCaptures) return createFunctionAddress(context, [symbol], node);

  layout.completeRecord();
  info.isAggregate = false;
  info.scope.symbols.set('operator()', { kind: 'functions', overloads: [symbol] });
  runAtTopLevel(context, info.scope, () => declareImplicitMethods(context, info, node));
  return createTemporary(context, createRecordType(info.record), node, (object) =>
    createSequence(
      Array.from(closure.sources, ([field, source]) =>
        field.type.kind === 'array'
          ? buildCopy(context, CONSTRUCTOR_NAME, accessField(object, field), source, node)
          : initializeFrom(context, accessField(object, field), source, node),
      ),
    ),
  );
}
