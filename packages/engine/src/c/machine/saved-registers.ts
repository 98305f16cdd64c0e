import { isWideType } from '../types';
import type { Instruction } from './instruction';
import { Opcode } from './opcodes';
import type { FunctionInfo } from './program';

/** Bounds the search for the next use of a register. */
const MAX_SEARCHED_INSTRUCTION_COUNT = 32;

/** Returns false only if the straight-line code after `call` overwrites `register`, or returns, before it reads it. */
function isReadAfter(instructions: readonly Instruction[], call: Instruction, register: number): boolean {
  let instruction = call;
  for (let count = 0; count < MAX_SEARCHED_INSTRUCTION_COUNT; count++) {
    if (instruction.a === register) return false;
    instruction = instructions[instruction.nextAddress];
    const { opcode, a, b, c, argumentRegisters } = instruction;
    if (opcode === Opcode.Return) return a === register;
    const isArithmetic = opcode <= Opcode.XorUint32 && opcode !== Opcode.NarrowWide;
    if (!isArithmetic && opcode !== Opcode.Call) return true;
    if (b === register || c === register || argumentRegisters.includes(register)) return true;
  }
  return true;
}

/** Lists the registers of `callee` that `call` must save if that function is active. */
export function listSavedRegisters(
  instructions: readonly Instruction[],
  call: Instruction,
  callee: FunctionInfo,
): number[] {
  const { windowStart, liveRegisterCount, frameRegister, frameSize, variables } = callee;
  // Where a function calls itself, the live registers are those of this call.
  const ownLiveRegisterCount = call.d;
  const registers = Array.from(
    { length: ownLiveRegisterCount || liveRegisterCount },
    (_, index) => windowStart + index,
  );
  // The debugger shows a variable even after its last use.
  const variableRegisters = variables
    .filter(
      ({ storage, scopeStart, scopeEnd }) =>
        storage === 'register' && call.address >= scopeStart && call.address < scopeEnd,
    )
    .flatMap(({ index, type }) => (isWideType(type) ? [index, index + 1] : index));
  return registers.filter((register) => {
    if (register === frameRegister) return frameSize > 0;
    if (register === windowStart || ownLiveRegisterCount === 0) return true;
    return (variableRegisters.includes(register) && register !== call.a) || isReadAfter(instructions, call, register);
  });
}
