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
  const registersByAddress = new Map(
    registers
      .filter((register) => register.type === `uint${8 * size}_t`)
      .map((register) => [register.address, register]),
  );
  const getAddress = (call: NativeCall): number => {
    const base = call.getNumber(call.argumentCount - 2);
    const address = base + call.getNumber(call.argumentCount - 1) * size;
    if (base === 0) call.fail('runtime:nullPointer', { name });
    const capacity = call.memory.getCapacity(address);
    const isValid =
      base < FIRST_ADDRESS
        ? registersByAddress.has(address)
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
        return register ? register.read(call, context) : call.memory.readInteger(address, size, false);
      },
    },
    write: {
      ...traits,
      run(call, context) {
        const address = getAddress(call);
        const register = registersByAddress.get(address);
        return register ? register.write(call, context) : call.memory.writeInteger(address, size, call.getNumber(0));
      },
    },
  };
}
