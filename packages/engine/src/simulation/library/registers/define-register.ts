import type { NativeCall, NativeRegister } from '../../../c';
import type { Board } from '../../board/board';

export interface ChipRegister extends NativeRegister<Board> {
  /** From the highest named bit down to bit 0. `-` represents a bit with no name. */
  bitNames: string;
}

export interface RegisterAccess {
  read(board: Board, call: NativeCall): number;
  /** Returns false if the write had no effect, so that a loop that repeats it can be skipped. */
  write(board: Board, value: number, call: NativeCall): unknown;
  hasStrobeBits?: boolean;
}

export function defineRegister(
  name: string,
  address: number,
  bitNames: string,
  { read, write, hasStrobeBits }: RegisterAccess,
  size: 1 | 2 = 1,
): ChipRegister {
  return {
    name,
    address,
    type: `uint${8 * size}_t`,
    bitNames,
    hasStrobeBits,
    read: (call, board) => read(board, call),
    write(call, board, value = call.getNumber(0)) {
      if (write(board, value & (size === 1 ? 0xff : 0xffff), call) !== false) call.markChanged();
    },
  };
}

/** For a register to which a write of its own value does nothing. */
export function createSettingAccess(read: (board: Board) => number, write: RegisterAccess['write']): RegisterAccess {
  return { read, write: (board, value, call) => value !== read(board) && write(board, value, call) };
}

export function defineStoredRegister(
  name: keyof Board['storedRegisters'],
  address: number,
  bitNames = '',
): ChipRegister {
  const access = createSettingAccess(
    (board) => board.storedRegisters[name],
    (board, value) => (board.storedRegisters[name] = value),
  );
  return defineRegister(name, address, bitNames, access);
}

/** Returns a 16-bit register, and its bytes `nameL` and `nameH`. `low` and `high` replace their direct access. */
export function defineWordRegisters(
  name: string,
  address: number,
  { read, write }: RegisterAccess,
  low: Partial<RegisterAccess> = {},
  high: Partial<RegisterAccess> = {},
): ChipRegister[] {
  const createByteAccess = (shift: number): RegisterAccess => ({
    read: (board, call) => (read(board, call) >> shift) & 0xff,
    write: (board, value, call) => write(board, (read(board, call) & ~(0xff << shift)) | (value << shift), call),
  });
  return [
    defineRegister(name, address, '', { read, write }, 2),
    defineRegister(`${name}L`, address, '', { ...createByteAccess(0), ...low }),
    defineRegister(`${name}H`, address + 1, '', { ...createByteAccess(8), ...high }),
  ];
}
