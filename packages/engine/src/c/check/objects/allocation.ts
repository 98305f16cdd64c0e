import { throwCompileError } from '../../compile-error';
import type { Expression, NativeImplementation, Statement, Variable } from '../../ir';
import type * as ast from '../../syntax';
import {
  createArrayType,
  createPointerType,
  createReferenceType,
  type CType,
  formatType,
  getByteSize,
  hasDynamicSize,
  VOID_TYPE,
} from '../../types';
import {
  accessVariable,
  bindValue,
  createAssignment,
  createDereference,
  createGuardedEffect,
  createSequence,
  createVariable,
} from '../builders';
import { buildIntrinsicCall } from '../calls/calls';
import { createConstant } from '../constants/constants';
import type { CheckContext } from '../context';
import { resolveType } from '../declarations/type-resolution';
import { checkValue } from '../expressions/expressions';
import { buildSizeOf } from '../expressions/pointers';
import { describeExpression } from '../expressions/source-text';
import { initializeObject } from './initializers';
import { buildDefaultConstruction, buildDestruction, hasConstructor, requireConcreteType } from './lifetimes';

/** Takes the element count and the element size. */
const ALLOCATE: NativeImplementation = {
  costUs: 5,
  run: (call) => call.memory.allocate(call.getNumber(0) * call.getNumber(1)),
};

const FREE: NativeImplementation = { costUs: 3, run: (call) => call.memory.free(call.getNumber(0)) };

/** Takes the address of a heap block and the element size. */
const COUNT_ELEMENTS: NativeImplementation = {
  run: (call) => call.memory.getCapacity(call.getNumber(0)) / call.getNumber(1),
};

function initializeAllocated(
  context: CheckContext,
  object: Expression,
  initializer: ast.Initializer | null,
  position: ast.SourcePosition,
): Expression {
  const { type } = object;
  if (!initializer) return createSequence([buildDefaultConstruction(context, object, position)]);
  const isListForDynamicArray = initializer.kind === 'initializerList' && type.kind === 'array' && hasDynamicSize(type);
  if (isListForDynamicArray && (hasConstructor(context, type) || hasDynamicSize(type.element))) {
    throwCompileError(initializer, 'unsupportedDynamicArrayList');
  }
  return initializeObject(context, object, initializer);
}

/** As on the board, `new` yields a null pointer when the heap is full. */
export function checkNew(context: CheckContext, node: ast.NewExpression): Expression {
  const type = resolveType(context, node.type);
  requireConcreteType(context, type, node);
  if (hasDynamicSize(type)) throwCompileError(node, 'arrayLengthNotConstant');
  if (type.kind === 'reference') throwCompileError(node, 'invalidType', { typeName: formatType(type) });
  const length = node.arrayLength ? checkValue(context, node.arrayLength) : createConstant(1, context.types.int);
  if (length.type.kind !== 'integer') throwCompileError(node, 'arrayLengthNotInteger');

  return bindValue(length, (count) => {
    const isFixed =
      count.kind === 'constant' &&
      count.value >= 0 &&
      Number(count.value) * getByteSize(type) <= context.profile.maxObjectSize;
    const arrayType = isFixed
      ? createArrayType(type, Number(count.value))
      : { ...createArrayType(type, null), dynamicLength: count };
    const args = [count, buildSizeOf(context, type, node)];
    return bindValue(buildIntrinsicCall(ALLOCATE, createPointerType(context.profile, type), args, node), (pointer) => {
      const object = createDereference(pointer, node.arrayLength ? arrayType : type, null);
      return createSequence(
        [createGuardedEffect(pointer, initializeAllocated(context, object, node.initializer, node))],
        pointer,
      );
    });
  });
}

export function checkDelete(context: CheckContext, node: ast.DeleteExpression): Expression {
  const operand = checkValue(context, node.operand);
  const name = describeExpression(node.operand);
  if (operand.type.kind !== 'pointer') {
    throwCompileError(node, 'notPointer', { name, typeName: formatType(operand.type) });
  }
  const { target } = operand.type;
  return bindValue(operand, (pointer) => {
    const { int } = context.types;
    const dynamicLength = buildIntrinsicCall(
      COUNT_ELEMENTS,
      int,
      [pointer, createConstant(getByteSize(target), int)],
      node,
    );
    const object = createDereference(
      pointer,
      node.isArray ? { ...createArrayType(target, null), dynamicLength } : target,
      name,
    );
    const destruction = buildDestruction(context, object, node, !node.isArray);
    return createGuardedEffect(
      pointer,
      createSequence([destruction, buildIntrinsicCall(FREE, VOID_TYPE, [pointer], node)]),
    );
  });
}

/** Evaluates the run-time lengths in `type` once, into variables that it appends to `statements`. */
export function fixArrayLengths(type: CType, line: number, statements: Statement[]): CType {
  if (type.kind === 'pointer' && hasDynamicSize(type.target)) {
    return { ...type, target: fixArrayLengths(type.target, line, statements) };
  }
  if (type.kind !== 'array' || !hasDynamicSize(type)) return type;
  const element = fixArrayLengths(type.element, line, statements);
  if (!type.dynamicLength) return { ...type, element };
  const variable = createVariable(type.dynamicLength.type);
  const operand = createAssignment(accessVariable(variable), type.dynamicLength);
  const initializer: Expression = { kind: 'fullExpression', type: VOID_TYPE, operand };
  statements.push({ kind: 'declaration', line, isStep: false, variable, initializer, destructor: null });
  return { ...type, element, dynamicLength: accessVariable(variable) };
}

/** Turns a variable-length array into a reference to a heap block, which is freed at the end of its scope. */
export function allocateDynamicArray(
  context: CheckContext,
  variable: Variable,
  node: ast.VariableDeclaration,
): { initializer: Expression; destructor: Expression } {
  const { name, type } = variable;
  const allocate: NativeImplementation = {
    run: (call) =>
      call.memory.allocate(call.getNumber(0)) || call.fail('runtime:arrayTooLarge', { name, size: call.getNumber(0) }),
  };
  variable.type = createReferenceType(context.profile, type);
  const reference = accessVariable(variable);
  return {
    initializer: createSequence([
      createAssignment(
        reference,
        buildIntrinsicCall(allocate, variable.type, [buildSizeOf(context, type, node)], node),
      ),
      initializeAllocated(context, createDereference(reference, type, null), node.initializer, node),
    ]),
    destructor: buildIntrinsicCall({ run: FREE.run }, VOID_TYPE, [reference], node),
  };
}
