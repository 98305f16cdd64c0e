import { type Call, type Expression, hasSideEffects, type NativeImplementation, removeConversions } from '../ir';
import type { Instruction } from '../machine/instruction';
import { CYCLES_PER_US, Opcode } from '../machine/opcodes';
import { isWideKind, NUMBER_CONVERTERS } from '../machine/scalar-kind';
import { type CType, getScalarKind, isWideType, VOID_TYPE } from '../types';
import { type FunctionBuilder, PROVISIONAL_WINDOW_START } from './function-builder';
import { emitStableValue, emitValue } from './values';

export interface TypedRegister {
  register: number;
  type: CType;
  isConstant?: boolean;
  isTemporary?: boolean;
}

/** Evaluates from right to left, as gcc does on both targets. */
function emitArguments(builder: FunctionBuilder, args: readonly Expression[]): TypedRegister[] {
  const firstEffectIndex = args.findIndex(hasSideEffects);
  const values: TypedRegister[] = [];
  for (let index = args.length - 1; index >= 0; index--) {
    const precedesEffect = firstEffectIndex >= 0 && index > firstEffectIndex;
    const register = precedesEffect ? emitStableValue(builder, args[index]) : emitValue(builder, args[index]);
    const argument = removeConversions(args[index]);
    const isTemporary = argument.kind === 'address' && argument.operand.kind === 'temporary';
    values.push({ register, type: args[index].type, isConstant: args[index].kind === 'constant', isTemporary });
  }
  return values.reverse();
}

export function emitCall(builder: FunctionBuilder, call: Call, preferredTarget?: number): number {
  const { callee, thisAddress, resultAddress, type } = call;
  const hiddenArguments = [thisAddress, resultAddress].filter((argument) => argument !== null);
  const { assembler, program } = builder;
  const liveRegisterCount = builder.nextRegister - PROVISIONAL_WINDOW_START;
  let pointer = callee.kind === 'callable' ? 0 : emitStableValue(builder, callee);
  const values = emitArguments(builder, hiddenArguments.concat(call.args));
  const target = preferredTarget ?? builder.allocateRegister(type);

  if (callee.kind === 'callable' && callee.native && !callee.definition) {
    const hiddenValues = values.splice(0, hiddenArguments.length);
    const result = resultAddress
      ? { register: hiddenValues[hiddenValues.length - 1].register, type: VOID_TYPE }
      : { register: target, type };
    const instruction = emitNativeCall(
      builder,
      callee.native,
      values,
      result,
      thisAddress ? hiddenValues[0].register : 0,
    );
    instruction.operandName = callee.name;
    return target;
  }

  const registers: number[] = [];
  for (const value of values) {
    registers.push(value.register);
    if (isWideType(value.type)) registers.push(value.register + 1);
  }
  if (callee.kind === 'callable') {
    pointer = program.getConstantRegister(program.getFunctionPointer(callee, call.position));
  } else assembler.emit(Opcode.CheckFunction, [pointer, 0, 0, registers.length]);
  const isSelfRecursive = program.constantsByRegister.get(pointer) === builder.functionIndex + 1;
  builder.callCount++;
  builder.liveRegisterCount = Math.max(builder.liveRegisterCount, liveRegisterCount);
  assembler.emit(Opcode.Call, [target, pointer, 0, isSelfRecursive ? liveRegisterCount : 0]).argumentRegisters =
    registers;
  if (isWideType(type)) assembler.emitFreeMove(target + 1, program.wideResultRegister);
  return target;
}

export function emitNativeCall(
  builder: FunctionBuilder,
  native: NativeImplementation,
  values: readonly TypedRegister[],
  result: TypedRegister | null,
  thisRegister = 0,
): Instruction {
  const resultKind = result && result.type.kind !== 'void' ? getScalarKind(result.type) : null;
  const siteCount = builder.program.nativeCallSites.push({
    run: native.run,
    isIdempotent: native.isIdempotent ?? false,
    argumentRegisters: values.map((value) => value.register),
    argumentInfos: values,
    thisRegister,
    resultRegister: result?.register ?? 0,
    resultKind,
    convertResult: resultKind && !isWideKind(resultKind) ? NUMBER_CONVERTERS[resultKind] : null,
  });
  builder.callCount++;
  const instruction = builder.assembler.emit(Opcode.CallNative, [0, 0, 0, siteCount - 1]);
  builder.assembler.addCost(Math.round((native.costUs ?? 0) * CYCLES_PER_US));
  return instruction;
}
