export type StateSnapshot = readonly object[];

function copyState(state: object): object {
  const copy: Record<string, unknown> = { ...state };
  for (const key in copy) {
    const value = copy[key];
    if (Array.isArray(value)) copy[key] = value.slice();
  }
  return copy;
}

/**
 * The mutable state of a run outside the virtual machine. A registered state is flat: its fields are immutable values
 * or arrays of them, so a copy one level deep is a complete snapshot.
 */
export class StateStore {
  private readonly states: object[] = [];

  /** States registered here are also part of the snapshots of `parent`. */
  constructor(private readonly parent?: StateStore) {}

  register<State extends object>(state: State): State {
    this.states.push(state);
    this.parent?.register(state);
    return state;
  }

  takeSnapshot(): StateSnapshot {
    return this.states.map(copyState);
  }

  restoreSnapshot(snapshot: StateSnapshot): void {
    this.states.forEach((state, index) => Object.assign(state, copyState(snapshot[index])));
  }
}
