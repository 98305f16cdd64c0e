import { throwCompileError } from '../compile-error';
import { type Expression, hasSideEffects, type Variable, type VariableAccess } from '../ir';
import type { SourcePosition } from '../syntax';
import {
  type BitRange,
  createPointerType,
  type CType,
  type Field,
  removeReference,
  setConst,
  VOID_TYPE,
} from '../types';
import type { CheckContext } from './context';

export const START_POSITION: SourcePosition = { line: 1, column: 1 };

export function createVariable(
  type: CType,
  storage: Variable['storage'] = 'local',
  name = '',
  position = START_POSITION,
): Variable {
  return {
    name,
    type,
    storage,
    position,
    isAddressTaken: false,
    isInFlash: false,
    isVolatile: false,
    constantValue: null,
    initialBytes: null,
    alias: null,
  };
}

/** Designates the variable itself, even if it is a reference. */
export function accessVariable(variable: Variable): VariableAccess {
  return { kind: 'variable', type: variable.type, variable };
}

export function accessMember(
  object: Expression,
  type: CType,
  offset: number,
  bits: BitRange | null = null,
): Expression {
  return { kind: 'member', type, object, offset, bits };
}

/** Designates the field itself, even if it is a reference. */
export function accessField(object: Expression, field: Field): Expression {
  const type = object.type.isConst && !field.isMutable ? setConst(field.type, true) : field.type;
  return accessMember(object, type, field.offset, field.bits);
}

/** `name` is what a runtime error calls the pointer, or null for a pointer that needs no check. */
export function createDereference(pointer: Expression, type: CType, name: string | null): Expression {
  return { kind: 'dereference', type, pointer, name };
}

/** Returns the object that a reference refers to, or any other expression unchanged. */
export function followReference(expression: Expression, name: string): Expression {
  const { type } = expression;
  return type.kind === 'reference' ? createDereference(expression, removeReference(type), name) : expression;
}

export function createAssignment(target: Expression, value: Expression): Expression {
  return { kind: 'assignment', type: target.type, target, value };
}

export function createClear(operand: Expression): Expression {
  return { kind: 'clear', type: VOID_TYPE, operand };
}

export function createSequence(effects: readonly (Expression | null)[], result: Expression | null = null): Expression {
  return {
    kind: 'sequence',
    type: result?.type ?? VOID_TYPE,
    effects: effects.filter((effect) => effect !== null),
    result,
  };
}

export function createGuardedEffect(condition: Expression, effect: Expression): Expression {
  return { kind: 'conditional', type: VOID_TYPE, condition, consequent: effect, alternate: createSequence([]) };
}

/** Evaluates the scalar `value` once, and passes `buildBody` an expression that it may use many times. */
export function bindValue(value: Expression, buildBody: (boundValue: Expression) => Expression): Expression {
  if (value.kind === 'constant') return buildBody(value);
  const variable = createVariable(value.type);
  const body = buildBody(accessVariable(variable));
  return { kind: 'binding', type: body.type, variable, value, body };
}

/** As `bindValue`, for an object in memory. */
export function bindObject(
  context: CheckContext,
  object: Expression,
  buildBody: (boundObject: Expression) => Expression,
): Expression {
  if (object.kind === 'variable') return buildBody(object);
  return bindValue(createAddress(context, object), (address) =>
    buildBody(createDereference(address, object.type, null)),
  );
}

/** True if `expression` designates an object that outlives it. */
export function isLvalue(expression: Expression): boolean {
  switch (expression.kind) {
    case 'variable':
    case 'dereference':
    case 'element':
    case 'nativeRegister':
      return true;
    case 'member':
      return isLvalue(expression.object);
    case 'conditional':
      return isLvalue(expression.consequent) && isLvalue(expression.alternate);
    case 'assignment':
      return !hasSideEffects(expression.target);
    case 'modification':
      return !expression.isPostfix && !hasSideEffects(expression.target);
    default:
      return false;
  }
}

/** Returns the address of an lvalue or a temporary, which the machine checks as if it accessed the object. */
export function createAddress(context: CheckContext, operand: Expression, position = START_POSITION): Expression {
  const type = createPointerType(context.profile, operand.type);
  if (operand.kind === 'conditional') {
    const consequent = createAddress(context, operand.consequent, position);
    return { ...operand, type, consequent, alternate: createAddress(context, operand.alternate, position) };
  }
  if (operand.kind === 'assignment' || operand.kind === 'modification') {
    return createSequence([operand], createAddress(context, operand.target, position));
  }
  if (operand.kind === 'nativeRegister') {
    if (operand.address === null) throwCompileError(position, 'unsupportedErrnoAddress');
    context.hasRegisterPointers = true;
    return { kind: 'constant', type, value: operand.address };
  }
  if (operand.kind === 'member' && operand.bits) throwCompileError(position, 'bitFieldAddress');
  if (operand.kind === 'variable' || operand.kind === 'temporary') operand.variable.isAddressTaken = true;
  return { kind: 'address', type, operand };
}
