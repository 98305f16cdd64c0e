import type { ByteBuffer } from '../../parts';
import type { RunContext } from '../core/run-context';

export const EEPROM_BYTE_COUNT = 1024;
export const ERASED_EEPROM_BYTE = 0xff;
const WRITE_US = 3400;

/** The bytes that outlast a reset. A write continues in the background, and the next access waits for it. */
export class Eeprom {
  private readonly buffer: ByteBuffer;
  private readonly state;

  constructor(
    private readonly context: RunContext,
    initialBytes: ArrayLike<number> = [],
  ) {
    this.buffer = context.states.createBuffer(EEPROM_BYTE_COUNT, ERASED_EEPROM_BYTE);
    this.buffer.getWritableBytes().set(initialBytes);
    this.state = context.states.register({ readyUs: 0 });
  }

  get readyUs(): number {
    return this.state.readyUs;
  }

  /** Omits the erased bytes at the end. */
  copyBytes(): number[] {
    const { bytes } = this.buffer;
    let length = bytes.length;
    while (length > 0 && bytes[length - 1] === ERASED_EEPROM_BYTE) length--;
    return Array.from(bytes.subarray(0, length));
  }

  readByte(address: number): number {
    return this.buffer.bytes[address % EEPROM_BYTE_COUNT];
  }

  writeByte(address: number, value: number): void {
    this.buffer.writeByte(address % EEPROM_BYTE_COUNT, value);
    this.state.readyUs = this.context.clock.timeUs + WRITE_US;
  }
}
