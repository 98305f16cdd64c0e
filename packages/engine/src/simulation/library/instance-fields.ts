import type { NativeCall } from '../../c';

/** An unsigned integer inside an instance of a library class. */
export interface Field {
  offset: number;
  size: number;
}

export function readField(call: NativeCall, field: Field): number {
  return call.memory.readInteger(call.thisAddress + field.offset, field.size, false);
}

export function writeField(call: NativeCall, field: Field, value: number): void {
  call.memory.writeInteger(call.thisAddress + field.offset, field.size, value);
}
