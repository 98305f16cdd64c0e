import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { createHistory, recordEdit, redoEdit, undoEdit, type UndoHistory } from '../lib/undo-history';

export interface UndoControls<Value> {
  value: Value;
  canUndo: boolean;
  canRedo: boolean;
  /** Records one undo step, or extends the previous one if it has the same `mergeKey`. */
  edit: (update: (value: Value) => Value, mergeKey?: string) => void;
  undo: () => void;
  redo: () => void;
}

export type UndoStore<Value> = StoreApi<UndoControls<Value>>;

function createUndoStore<Value>(initialValue: Value): UndoStore<Value> {
  let history = createHistory(initialValue);
  return createStore<UndoControls<Value>>((setState) => {
    function publishHistory(nextHistory: UndoHistory<Value>): void {
      if (nextHistory === history) return;
      history = nextHistory;
      setState({ value: history.present, canUndo: history.past.length > 0, canRedo: history.future.length > 0 });
    }
    return {
      value: initialValue,
      canUndo: false,
      canRedo: false,
      edit: (update, mergeKey) => publishHistory(recordEdit(history, update(history.present), mergeKey)),
      undo: () => publishHistory(undoEdit(history)),
      redo: () => publishHistory(redoEdit(history)),
    };
  });
}

/** Holds an immutable value with undo and redo. A change calls `onChange`, and does not render the caller. */
export function useUndoStore<Value>(initialValue: Value, onChange: (value: Value) => void): UndoStore<Value> {
  const [store] = useState(() => createUndoStore(initialValue));
  useEffect(() => store.subscribe(({ value }) => onChange(value)), [store, onChange]);
  return store;
}

/** Like `useUndoStore`, for a caller that renders the whole value. The functions are stable. */
export function useUndoHistory<Value>(initialValue: Value, onChange: (value: Value) => void): UndoControls<Value> {
  return useStore(useUndoStore(initialValue, onChange));
}
