import { type Profile, roundUp } from '../types';
import type { FunctionInfo, MemoryObject, Program } from './program';
import { RuntimeFault } from './runtime-fault';

/** Addresses below this are never valid, so that a null pointer with a field's offset is still recognised. */
export const FIRST_ADDRESS = 0x100;

/** Follows every object, so that a pointer one past its end belongs to no other. */
export const GUARD_SIZE = 1;

/** Returns where the object that follows `object` starts. Even addresses make 16-bit accesses faster. */
export function getNextObjectOffset({ offset, size }: MemoryObject, { maxAlignment }: Profile): number {
  return roundUp(offset + size + GUARD_SIZE, Math.max(2, maxAlignment));
}

interface FreeBlock {
  readonly address: number;
  readonly next: FreeBlock | null;
}

/** The state that the heap keeps outside its blocks. */
export interface HeapState {
  top: number;
  /** What the live blocks would take on the real target. */
  usedByteCount: number;
  /** The free blocks of each power-of-two size. */
  freeLists: (FreeBlock | null)[];
}

interface SegmentSnapshot {
  bytes: Uint8Array;
  objectEnds: Int32Array;
}

export interface AddressSpaceSnapshot {
  staticAndStack: SegmentSnapshot;
  heap: SegmentSnapshot;
  heapState: HeapState;
}

function copyHeapState(heap: HeapState): HeapState {
  return { ...heap, freeLists: heap.freeLists.slice() };
}

/** Static objects, then the stack, then the heap, with the bounds of every live object. */
export class AddressSpace {
  bytes: Uint8Array;
  // The same memory, for fast access to signed and to aligned values.
  signedBytes: Int8Array;
  halfWords: Int16Array;
  words: Int32Array;
  view: DataView;
  /** For each byte of a live object, and for its guard byte, the address of the object's end; otherwise 0. */
  objectEnds: Int32Array;
  stackTop: number;
  heap: HeapState;
  readonly stackStart: number;
  readonly heapStart: number;

  constructor(program: Program<never>) {
    const { stackByteLimit, stackSegmentSize } = program.profile;
    const frameByteCount = program.functions.reduce((sum, info) => sum + info.frameSize, 0);
    const stackSize = frameByteCount === 0 ? 0 : Math.min(frameByteCount, stackByteLimit) + stackSegmentSize;
    this.stackStart = this.stackTop = program.staticBytes.length;
    // Aligned, with space for the 32-bit access to a bit-field in the last byte.
    this.heapStart = (this.stackStart + stackSize + 15) & ~7;
    this.heap = { top: this.heapStart, usedByteCount: 0, freeLists: new Array<FreeBlock | null>(32).fill(null) };
    this.bytes = new Uint8Array(this.heapStart);
    this.signedBytes = new Int8Array(this.bytes.buffer);
    this.halfWords = new Int16Array(this.bytes.buffer);
    this.words = new Int32Array(this.bytes.buffer);
    this.view = new DataView(this.bytes.buffer);
    this.objectEnds = new Int32Array(this.heapStart);
    this.bytes.set(program.staticBytes);
    this.markObjects(0, program.staticObjects);
  }

  markObject(address: number, size: number): void {
    this.objectEnds.fill(address + size, address, address + size + GUARD_SIZE);
  }

  /** For the commonest sizes, one access is faster than a call of `copyWithin`, or of `fill` in `clearBytes`. */
  copyBytes(address: number, sourceAddress: number, size: number): void {
    const { view } = this;
    if (size === 4) view.setInt32(address, view.getInt32(sourceAddress));
    else if (size === 2) view.setInt16(address, view.getInt16(sourceAddress));
    else this.bytes.copyWithin(address, sourceAddress, sourceAddress + size);
  }

  clearBytes(address: number, size: number): void {
    if (size === 4) this.view.setInt32(address, 0);
    else if (size === 2) this.view.setInt16(address, 0);
    else this.bytes.fill(0, address, address + size);
  }

  /** Returns the address of a new, zeroed frame, which must end before `heapStart`. */
  pushFrame(info: FunctionInfo): number {
    const address = this.stackTop;
    this.stackTop += info.frameSize;
    this.clearBytes(address, info.frameSize);
    this.markObjects(address, info.frameObjects);
    return address;
  }

  popFrame(frameSize: number): void {
    this.objectEnds.fill(0, this.stackTop - frameSize, this.stackTop);
    this.stackTop -= frameSize;
  }

  /** Makes the addresses below `endAddress` exist. This replaces the arrays. */
  ensureCapacity(endAddress: number): void {
    if (endAddress <= this.bytes.length) return;
    const { bytes, objectEnds } = this;
    this.bytes = new Uint8Array(endAddress + (endAddress - this.heapStart) + 512);
    this.signedBytes = new Int8Array(this.bytes.buffer);
    this.halfWords = new Int16Array(this.bytes.buffer);
    this.words = new Int32Array(this.bytes.buffer);
    this.view = new DataView(this.bytes.buffer);
    this.objectEnds = new Int32Array(this.bytes.length);
    this.bytes.set(bytes);
    this.objectEnds.set(objectEnds);
  }

  /** Returns the fault for an access of `size` bytes at `address` that does not lie inside one live object. */
  createAccessFault(address: number, size: number): RuntimeFault {
    if (address < FIRST_ADDRESS) return new RuntimeFault(address === 0 ? 'runtime:nullPointer' : 'runtime:badPointer');
    if (!this.objectEnds[address]) return new RuntimeFault('runtime:badPointer');
    const start = this.findObjectStart(address);
    const params = { size: this.objectEnds[address] - start, neededSize: address + size - start };
    return new RuntimeFault('runtime:pastObjectEnd', params, start);
  }

  /** Returns the fault for `base[index]` where the element lies outside the object that `base` points into. */
  createIndexFault(base: number, index: number, elementSize: number): RuntimeFault {
    if (!this.objectEnds[base]) return this.createAccessFault(base, elementSize);
    const firstIndex = Math.ceil((this.findObjectStart(base) - base) / elementSize) + 0;
    const lastIndex = Math.floor((this.objectEnds[base] - base) / elementSize) - 1;
    if (lastIndex < firstIndex) return this.createAccessFault(base, elementSize);
    return new RuntimeFault('runtime:indexOutOfBounds', { index, firstIndex, lastIndex });
  }

  takeSnapshot(): AddressSpaceSnapshot {
    const { bytes, objectEnds, stackTop, heapStart, heap } = this;
    return {
      staticAndStack: { bytes: bytes.slice(0, stackTop), objectEnds: objectEnds.slice(this.stackStart, stackTop) },
      heap: { bytes: bytes.slice(heapStart, heap.top), objectEnds: objectEnds.slice(heapStart, heap.top) },
      heapState: copyHeapState(heap),
    };
  }

  restoreSnapshot({ staticAndStack, heap, heapState }: AddressSpaceSnapshot): void {
    this.ensureCapacity(heapState.top);
    this.stackTop = staticAndStack.bytes.length;
    this.heap = copyHeapState(heapState);
    this.bytes.set(staticAndStack.bytes);
    this.bytes.set(heap.bytes, this.heapStart);
    this.objectEnds.fill(0, this.stackStart);
    this.objectEnds.set(staticAndStack.objectEnds, this.stackStart);
    this.objectEnds.set(heap.objectEnds, this.heapStart);
  }

  private markObjects(baseAddress: number, objects: readonly MemoryObject[]): void {
    for (let index = 0; index < objects.length; index++) {
      this.markObject(baseAddress + objects[index].offset, objects[index].size);
    }
  }

  private findObjectStart(address: number): number {
    let start = address;
    while (this.objectEnds[start - 1] === this.objectEnds[address]) start--;
    return start;
  }
}
