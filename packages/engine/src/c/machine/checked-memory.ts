import type { NativeMemory } from '../native-library';
import { type AddressSpace, GUARD_SIZE } from './address-space';
import type { Program } from './program';
import { RuntimeFault } from './runtime-fault';
import { loadWide } from './wide-integer';

/** avr-libc's `malloc` keeps the size in front of each block. */
const BLOCK_HEADER_SIZE = 2;
const MIN_SIZE_CLASS = 3;

/** The bytes that take about as long as one statement when handled one by one, and as a block. */
const SCANNED_BYTES_PER_STATEMENT = 8;
const BLOCK_BYTES_PER_STATEMENT = 256;

/** Returns the base-2 logarithm of the block that holds `size` bytes and their guard. */
function getSizeClass(size: number): number {
  return Math.max(MIN_SIZE_CLASS, 32 - Math.clz32(size + GUARD_SIZE - 1));
}

/** The bounds-checked accessors and the heap allocator that native functions use. */
export class CheckedMemory implements NativeMemory {
  readonly pointerSize: number;
  /** The work of the accesses so far, in statements. */
  workCount = 0;
  private readonly space: AddressSpace;
  private readonly heapByteLimit: number;
  private readonly addressLimit: number;
  private readonly firstWritableAddress: number;

  constructor(space: AddressSpace, { profile, globalByteCount, literalEndAddress }: Program<never>) {
    this.space = space;
    this.pointerSize = profile.pointerSize;
    this.heapByteLimit = Math.min(profile.heapByteLimit, profile.ramByteCount - globalByteCount);
    this.addressLimit = profile.addressLimit;
    this.firstWritableAddress = profile.hasReadOnlyLiterals ? literalEndAddress : 0;
  }

  readInteger(address: number, size: number, isSigned: boolean): number {
    this.checkRange(address, size);
    const { bytes, view } = this.space;
    if (size === 8) {
      const value = Number(loadWide(view, address));
      return isSigned || value >= 0 ? value : value + 2 ** 64;
    }
    let value = 0;
    for (let index = 0; index < size; index++) value = (value >>> 8) | (bytes[address + index] << 24);
    return isSigned ? value >> (32 - 8 * size) : value >>> (32 - 8 * size);
  }

  writeInteger(address: number, size: number, value: number | bigint): void {
    this.checkWritable(address, size);
    const { bytes, view } = this.space;
    if (typeof value === 'bigint' && size === 8) return view.setBigUint64(address, BigInt.asUintN(64, value), true);
    let remaining = typeof value === 'bigint' ? Number(BigInt.asUintN(32, value)) : Math.trunc(value);
    for (let index = 0; index < size; index++) {
      bytes[address + index] = remaining;
      remaining = Math.floor(remaining / 256);
    }
  }

  readFloat(address: number, size: number): number {
    this.checkRange(address, size);
    return size === 4 ? this.space.view.getFloat32(address, true) : this.space.view.getFloat64(address, true);
  }

  writeFloat(address: number, size: number, value: number): void {
    this.checkWritable(address, size);
    if (size === 4) this.space.view.setFloat32(address, value, true);
    else this.space.view.setFloat64(address, value, true);
  }

  readString(address: number, maxLength = Infinity): string {
    const { bytes } = this.space;
    const endAddress = address + this.measureString(address, maxLength);
    let text = '';
    for (let index = address; index < endAddress; index++) text += String.fromCharCode(bytes[index]);
    return text;
  }

  compareStrings(leftAddress: number, rightAddress: number, maxLength = Infinity): number {
    const { bytes } = this.space;
    const length = this.measureString(leftAddress, maxLength);
    this.measureString(rightAddress, maxLength);
    for (let index = 0; index <= length && index < maxLength; index++) {
      const difference = bytes[leftAddress + index] - bytes[rightAddress + index];
      if (difference !== 0) return difference;
    }
    return 0;
  }

  writeString(address: number, text: string): void {
    this.checkWritable(address, text.length + 1);
    const { bytes } = this.space;
    for (let index = 0; index < text.length; index++) bytes[address + index] = text.charCodeAt(index);
    bytes[address + text.length] = 0;
  }

  readBytes(address: number, length: number): Uint8Array {
    this.checkRange(address, length);
    this.workCount += length / SCANNED_BYTES_PER_STATEMENT;
    return this.space.bytes.subarray(address, address + length);
  }

  getWritableBytes(address: number, length: number): Uint8Array {
    this.checkWritable(address, length);
    return this.space.bytes.subarray(address, address + length);
  }

  writeBytes(address: number, bytes: ArrayLike<number>): void {
    this.checkWritable(address, bytes.length);
    if (bytes.length > 0) this.space.bytes.set(bytes, address);
  }

  copyBytes(targetAddress: number, sourceAddress: number, length: number): void {
    this.checkRange(sourceAddress, length);
    this.checkWritable(targetAddress, length);
    this.space.bytes.copyWithin(targetAddress, sourceAddress, sourceAddress + length);
  }

  fillBytes(address: number, length: number, value: number): void {
    this.checkWritable(address, length);
    this.space.bytes.fill(value, address, address + length);
  }

  getCapacity(address: number): number {
    const endAddress = this.space.objectEnds[address];
    return endAddress ? endAddress - address : 0;
  }

  allocate(size: number): number {
    const { space } = this;
    const { heap } = space;
    if (size < 0 || heap.usedByteCount + size + BLOCK_HEADER_SIZE > this.heapByteLimit) return 0;
    const sizeClass = getSizeClass(size);
    const freeBlock = heap.freeLists[sizeClass];
    const address = freeBlock ? freeBlock.address : heap.top;
    if (freeBlock === null) {
      if (heap.top + (1 << sizeClass) > this.addressLimit) return 0;
      heap.top += 1 << sizeClass;
      space.ensureCapacity(heap.top);
    } else {
      heap.freeLists[sizeClass] = freeBlock.next;
    }
    heap.usedByteCount += size + BLOCK_HEADER_SIZE;
    space.markObject(address, size);
    this.fillBytes(address, size, 0);
    return address;
  }

  reallocate(address: number, size: number): number {
    if (address === 0) return this.allocate(size);
    const { space } = this;
    const oldSize = this.getBlockSize(address);
    if (space.heap.usedByteCount + size - oldSize > this.heapByteLimit) return 0;
    if (getSizeClass(size) === getSizeClass(oldSize)) {
      space.heap.usedByteCount += size - oldSize;
      space.bytes.fill(0, address + oldSize, address + size);
      space.objectEnds.fill(0, address + size, address + oldSize + GUARD_SIZE);
      space.markObject(address, size);
      this.workCount += size / BLOCK_BYTES_PER_STATEMENT;
      return address;
    }
    // A real allocator can grow a block in place, so the old and the new block never count together.
    space.heap.usedByteCount -= oldSize + BLOCK_HEADER_SIZE;
    const newAddress = this.allocate(size);
    space.heap.usedByteCount += oldSize + BLOCK_HEADER_SIZE;
    if (newAddress === 0) return 0;
    space.bytes.copyWithin(newAddress, address, address + Math.min(size, oldSize));
    this.free(address);
    return newAddress;
  }

  free(address: number): void {
    if (address === 0) return;
    const { heap, objectEnds } = this.space;
    const size = this.getBlockSize(address);
    const sizeClass = getSizeClass(size);
    objectEnds.fill(0, address, address + size + GUARD_SIZE);
    heap.freeLists[sizeClass] = { address, next: heap.freeLists[sizeClass] };
    heap.usedByteCount -= size + BLOCK_HEADER_SIZE;
  }

  private getBlockSize(address: number): number {
    const { objectEnds, heapStart } = this.space;
    if (address < heapStart || !objectEnds[address] || objectEnds[address - 1] === objectEnds[address]) {
      throw new RuntimeFault('runtime:invalidFree');
    }
    return objectEnds[address] - address;
  }

  /** Throws unless the string ends, or reaches `maxLength`, within its object. */
  private measureString(address: number, maxLength: number): number {
    const { bytes } = this.space;
    const capacity = this.getCapacity(address);
    const limit = capacity < maxLength ? capacity : maxLength;
    let length = 0;
    while (length < limit && bytes[address + length] !== 0) length++;
    if (length === capacity && length < maxLength) {
      throw length === 0
        ? this.space.createAccessFault(address, 1)
        : new RuntimeFault('runtime:unterminatedString', {}, address);
    }
    this.workCount += length / SCANNED_BYTES_PER_STATEMENT;
    return length;
  }

  private checkRange(address: number, size: number): void {
    if (size > this.getCapacity(address)) throw this.space.createAccessFault(address, size);
    this.workCount += size / BLOCK_BYTES_PER_STATEMENT;
  }

  private checkWritable(address: number, size: number): void {
    this.checkRange(address, size);
    if (size > 0 && address < this.firstWritableAddress) throw new RuntimeFault('runtime:writeToLiteral');
  }
}
