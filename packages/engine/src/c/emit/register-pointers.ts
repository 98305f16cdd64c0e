import type { NativeRegisterAccess } from '../ir';
import { FIRST_ADDRESS } from '../machine/address-space';
import { CYCLES_PER_US } from '../machine/opcodes';
import type { NativeCall, NativeRegister } from '../native-library';

const POINTER_ACCESS_COST_US = 2 / CYCLES_PER_US;

export type PointerAccess = Pick<NativeRegisterAccess, 'read' | 'write'>;

/**
 * Returns the access to `base[index]`, an integer of `size` bytes in one of `registers` or in memory. The arguments of a
 * call end with `base` and `index`. `name` is the pointer as a runtime error names it.
 */
export function createPointerAccess(
  registers: readonly NativeRegister<never>[],
  size: number,
  name: string,
): PointerAccess {
  const mapRegisters = (byteCount: number): Map<number | undefined, NativeRegister<never>> =>
    new Map(
      registers.filter(({ type }) => type === `uint${8 * byteCount}_t`).map((register) => [register.address, register]),
    );
  const registersByAddress = mapRegisters(size);
  // A wider access reaches the 8-bit registers at each of its addresses. avr-gcc writes a word's high byte first.
  const byteRegistersByAddress = mapRegisters(1);
  const readOffsets = Array.from({ length: size }, (_, offset) => offset);
  const writeOffsets = size === 2 ? [1, 0] : readOffsets;
  const getAddress = (call: NativeCall): number => {
    const base = call.getNumber(call.argumentCount - 2);
    const address = base + call.getNumber(call.argumentCount - 1) * size;
    if (base === 0) call.fail('runtime:nullPointer', { name });
    const capacity = call.memory.getCapacity(address);
    const isValid =
      base < FIRST_ADDRESS
        ? byteRegistersByAddress.has(address)
        : capacity >= size && address + capacity === base + call.memory.getCapacity(base);
    return isValid ? address : call.fail('runtime:badPointer', { name });
  };
  const traits = { isIdempotent: true, costUs: POINTER_ACCESS_COST_US };
  return {
    read: {
      ...traits,
      run(call, context) {
        const address = getAddress(call);
        const register = registersByAddress.get(address);
        if (register) return register.read(call, context);
        if (address >= FIRST_ADDRESS) return call.memory.readInteger(address, size, false);
        const readByte = (offset: number): number =>
          Number(byteRegistersByAddress.get(address + offset)?.read(call, context) ?? 0);
        return readOffsets.reduce((value, offset) => value + readByte(offset) * 256 ** offset, 0);
      },
    },
    write: {
      ...traits,
      run(call, context) {
        const address = getAddress(call);
        const register = registersByAddress.get(address);
        if (register) return register.write(call, context);
        const value = call.getNumber(0);
        if (address >= FIRST_ADDRESS) return call.memory.writeInteger(address, size, value);
        for (const offset of writeOffsets) {
          byteRegistersByAddress.get(address + offset)?.write(call, context, value >> (8 * offset));
        }
      },
    },
  };
}
