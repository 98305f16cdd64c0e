import { useEffect, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import type { EditorStore } from './editor.store';

/** Returns the props that keep the input's text and selection equal to those in `store`. */
export function useInputBinding(store: EditorStore, _inputRef: RefObject<TextInput | null>): TextInputProps {
  const text = useStore(store, (state) => state.text);
  const forcedSelection = useStore(store, (state) => state.forcedSelection);

  // A permanently controlled `selection` conflicts with the native caret, so it is passed only for the frame after an
  // edit.
  useEffect(() => {
    if (!forcedSelection) return undefined;
    const frameId = requestAnimationFrame(() => store.setState({ forcedSelection: undefined }));
    return () => cancelAnimationFrame(frameId);
  }, [store, forcedSelection]);

  return { value: text, selection: forcedSelection };
}
