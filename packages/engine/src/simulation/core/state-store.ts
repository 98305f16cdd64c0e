import type { ByteBuffer } from '../../parts';

export type StateSnapshot = readonly unknown[];

/** An object that saves and restores its own state. A snapshot can be restored many times. */
export interface SnapshotSource<Snapshot = unknown> {
  takeSnapshot(): Snapshot;
  restoreSnapshot(snapshot: Snapshot): void;
}

function copyState(state: object): object {
  const copy: Record<string, unknown> = { ...state };
  for (const key in copy) {
    const value = copy[key];
    if (Array.isArray(value)) copy[key] = value.slice();
  }
  return copy;
}

class CopyOnWriteBuffer implements ByteBuffer, SnapshotSource<Uint8Array> {
  private isShared = false;

  constructor(public bytes: Uint8Array) {}

  writeByte(index: number, value: number): void {
    if (this.bytes[index] !== value) this.getWritableBytes()[index] = value;
  }

  getWritableBytes(): Uint8Array {
    if (this.isShared) this.bytes = this.bytes.slice();
    this.isShared = false;
    return this.bytes;
  }

  takeSnapshot(): Uint8Array {
    this.isShared = true;
    return this.bytes;
  }

  restoreSnapshot(bytes: Uint8Array): void {
    this.bytes = bytes;
    this.isShared = true;
  }
}

/** The mutable state of a run outside the virtual machine. */
export class StateStore implements SnapshotSource<StateSnapshot> {
  private readonly sources: SnapshotSource[] = [];

  /** States registered here are also part of the snapshots of `parent`. */
  constructor(private readonly parent?: StateStore) {}

  /** `state` must be flat: its fields are immutable values or plain arrays of them. Bytes belong in `createBuffer`. */
  register<State extends object>(state: State): State {
    if (Object.values(state).some(ArrayBuffer.isView)) {
      throw new TypeError(`state {${Object.keys(state).join(', ')}} must not hold a typed array: use createBuffer`);
    }
    this.registerSource({
      takeSnapshot: () => copyState(state),
      restoreSnapshot: (snapshot: object) => Object.assign(state, copyState(snapshot)),
    });
    return state;
  }

  createBuffer(byteCount: number, initialValue = 0): ByteBuffer {
    const buffer = new CopyOnWriteBuffer(new Uint8Array(byteCount).fill(initialValue));
    this.registerSource(buffer);
    return buffer;
  }

  registerSource(source: SnapshotSource): void {
    this.sources.push(source);
    this.parent?.registerSource(source);
  }

  takeSnapshot(): StateSnapshot {
    return this.sources.map((source) => source.takeSnapshot());
  }

  restoreSnapshot(snapshot: StateSnapshot): void {
    this.sources.forEach((source, index) => source.restoreSnapshot(snapshot[index]));
  }
}
