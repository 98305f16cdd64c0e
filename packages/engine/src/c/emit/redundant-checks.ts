import type { Instruction } from '../machine/instruction';
import { MemoryAccess, Opcode } from '../machine/opcodes';
import type { ProgramBuilder } from './program-builder';

/**
 * Removes the bounds check of a `Dereference` whose local pointer has just passed an equal one, as in `node->x + node->y`.
 * A check holds until the pointer's register is written, another path joins, or a call may have freed the object.
 */
export function removeRedundantChecks({ assembler, globalRegisters }: ProgramBuilder): void {
  const { instructions, labelAddresses } = assembler;
  const globals = new Set(globalRegisters);
  const checkedSizesByRegister = new Map<number, number>();
  for (let address = 0; address < instructions.length; address++) {
    const instruction = instructions[address];
    const { opcode, a, b: pointer, d: size } = instruction;
    if (checkedSizesByRegister.size === 0 && opcode !== Opcode.Dereference) continue;
    const leavesFunction = opcode === Opcode.Call || opcode === Opcode.CallNative || opcode === Opcode.Return;
    if (leavesFunction || labelAddresses.has(address)) checkedSizesByRegister.clear();
    if (opcode === Opcode.Dereference && !globals.has(pointer)) {
      if (checkedSizesByRegister.get(pointer) === size) removeCheck(instruction, instructions[address - 1]);
      else checkedSizesByRegister.set(pointer, size);
    }
    checkedSizesByRegister.delete(a);
  }
}

/** Where `previous` does nothing but check the same pointer, it takes over the access, and `instruction` is bypassed. */
function removeCheck(instruction: Instruction, previous: Instruction): void {
  const { a, b: pointer, g, access, nextAddress, costCycles } = instruction;
  const isOnlyCheck = previous.opcode === Opcode.Dereference && previous.access === MemoryAccess.None;
  instruction.opcode = Opcode.AccessMemory;
  if (isOnlyCheck && previous.b === pointer && costCycles === 0) Object.assign(previous, { a, g, access, nextAddress });
}
