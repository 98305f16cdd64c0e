const MAX_UNDO_DEPTH = 200;

export interface UndoHistory<Value> {
  past: readonly Value[];
  present: Value;
  future: readonly Value[];
  /** The merge key of the edit that produced `present`. */
  mergeKey?: string;
}

export function createHistory<Value>(present: Value): UndoHistory<Value> {
  return { past: [], present, future: [] };
}

/** Consecutive edits with the same `mergeKey`, such as the keystrokes of one value, are one undo step. */
export function recordEdit<Value>(history: UndoHistory<Value>, value: Value, mergeKey?: string): UndoHistory<Value> {
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isMerged ? history.past : [...history.past, history.present].slice(-MAX_UNDO_DEPTH);
  return { past, present: value, future: [], mergeKey };
}

export function undoEdit<Value>(history: UndoHistory<Value>): UndoHistory<Value> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoEdit<Value>(history: UndoHistory<Value>): UndoHistory<Value> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
