import { createByteString, type NativeCall, type NativeMemory } from '../../c';

// The layout of a String instance: a heap pointer, which is null until the first write, and two 16-bit counts.
const CAPACITY_OFFSET = 2;
const LENGTH_OFFSET = 4;
const FIELD_SIZE = 2;
export const STRING_OBJECT_SIZE = 6;

const REALLOCATION_US = 20;
const COPY_US_PER_BYTE = 1;

export function getStringBuffer(memory: NativeMemory, address: number): number {
  return memory.readInteger(address, memory.pointerSize, false);
}

export function getStringLength(memory: NativeMemory, address: number): number {
  return memory.readInteger(address + LENGTH_OFFSET, FIELD_SIZE, false);
}

/** Returns the byte string held by the String at `address`. */
export function readStringObject(memory: NativeMemory, address: number): string {
  const length = getStringLength(memory, address);
  return length === 0 ? '' : createByteString(memory.readBytes(getStringBuffer(memory, address), length));
}

/** Returns false if the heap has no space for `capacity` characters. */
export function reserveStringCapacity(call: NativeCall, address: number, capacity: number): boolean {
  const { memory } = call;
  const buffer = getStringBuffer(memory, address);
  if (buffer !== 0 && memory.readInteger(address + CAPACITY_OFFSET, FIELD_SIZE, false) >= capacity) return true;
  const newBuffer = memory.reallocate(buffer, capacity + 1);
  if (newBuffer === 0) return false;
  call.chargeTime(REALLOCATION_US);
  memory.writeInteger(address, memory.pointerSize, newBuffer);
  memory.writeInteger(address + CAPACITY_OFFSET, FIELD_SIZE, capacity);
  return true;
}

/** Replaces everything from `offset` on with `text`. */
export function writeStringObject(call: NativeCall, address: number, text: string, offset = 0): void {
  const { memory } = call;
  const length = offset + text.length;
  if (!reserveStringCapacity(call, address, length)) call.fail('simulation:stringOutOfMemory', { length });
  call.chargeTime(text.length * COPY_US_PER_BYTE);
  memory.writeString(getStringBuffer(memory, address) + offset, text);
  memory.writeInteger(address + LENGTH_OFFSET, FIELD_SIZE, length);
}

/** Returns the text of the String whose method is running. */
export function readOwnText(call: NativeCall): string {
  return readStringObject(call.memory, call.thisAddress);
}

export function writeOwnText(call: NativeCall, text: string): void {
  writeStringObject(call, call.thisAddress, text);
}
