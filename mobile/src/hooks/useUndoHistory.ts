import { useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { createHistory, recordEdit, redoEdit, undoEdit } from '../lib/undo-history';

export interface UndoControls<Value> {
  value: Value;
  canUndo: boolean;
  canRedo: boolean;
  /** Records one undo step, or extends the previous one if it has the same `mergeKey`. */
  edit: (update: (value: Value) => Value, mergeKey?: string) => void;
  undo: () => void;
  redo: () => void;
}

/** Holds an immutable value with undo and redo. The functions are stable, and `onChange` follows every change. */
export function useUndoHistory<Value>(initialValue: Value, onChange: (value: Value) => void): UndoControls<Value> {
  const [store] = useState(() => createStore(() => createHistory(initialValue)));
  const { past, present, future } = useStore(store);

  useEffect(() => store.subscribe((history) => onChange(history.present)), [store, onChange]);

  const actions = useMemo<Pick<UndoControls<Value>, 'edit' | 'undo' | 'redo'>>(
    () => ({
      edit: (update, mergeKey) =>
        store.setState((history) => recordEdit(history, update(history.present), mergeKey), true),
      undo: () => store.setState(undoEdit, true),
      redo: () => store.setState(redoEdit, true),
    }),
    [store],
  );
  return { value: present, canUndo: past.length > 0, canRedo: future.length > 0, ...actions };
}
