import type { NativeCall } from '../../c';
import type { ArduinoFunction } from '../../simulation/library/arduino-library';
import type { DeviceUse } from '../../simulation/monitors/device-monitor';

/** Defines a primitive with which library code declares to the device monitor which part it expects on which pins. */
export function defineDeviceDeclaration(signature: string, getUse: (call: NativeCall) => DeviceUse): ArduinoFunction {
  return { signature, isIdempotent: true, run: (call, board) => board.devices.recordUse(getUse(call)) };
}

/** Pairs the names of a part's pins with board pin numbers, as far as both lists reach. */
export function assignPins(pinNames: readonly string[], pinNumbers: ArrayLike<number>): DeviceUse['pins'] {
  return Object.fromEntries(pinNames.slice(0, pinNumbers.length).map((name, index) => [name, pinNumbers[index]]));
}

/** Reads the array in argument `index`, whose length is the next argument. */
export function readArrayArgument(call: NativeCall, index: number): number[] {
  return Array.from(call.memory.readBytes(call.getNumber(index), call.getNumber(index + 1)));
}
