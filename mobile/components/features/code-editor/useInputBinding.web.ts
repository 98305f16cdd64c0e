import { useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { EditorState, EditorStore } from './editor.store';
import { findReplacement } from './text-edits';

/** Chromium lays the text out again for each line that the `insertText` command adds. */
const MAX_COMMAND_TEXT_LENGTH = 200;

/** Unlike an assignment to `value`, this keeps the browser's undo history and the layout of the other lines. */
function typeDifference(textArea: HTMLTextAreaElement, text: string): void {
  const { start, end, insertion } = findReplacement(textArea.value, text);
  if (document.activeElement !== textArea || insertion.length > MAX_COMMAND_TEXT_LENGTH) return;
  textArea.setSelectionRange(start, end);
  document.execCommand('insertText', false, insertion);
}

/** Leaves the text area uncontrolled: React would write the whole text into it on each keystroke. */
export function useInputBinding(store: EditorStore, inputRef: RefObject<TextInput | null>): { dir: 'ltr' } {
  useLayoutEffect(() => {
    const textArea: unknown = inputRef.current;
    if (!(textArea instanceof HTMLTextAreaElement)) return undefined;
    const updateTextArea = ({ text, forcedSelection }: EditorState): void => {
      if (forcedSelection && textArea.value !== text) typeDifference(textArea, text);
      if (textArea.value !== text) textArea.value = text;
      if (!forcedSelection) return;
      textArea.setSelectionRange(forcedSelection.start, forcedSelection.end);
      store.setState({ forcedSelection: undefined });
    };
    updateTextArea(store.getState());
    textArea.setSelectionRange(0, 0);
    return store.subscribe((state, previous) => {
      if (state.text !== previous.text || state.forcedSelection) updateTextArea(state);
    });
  }, [store, inputRef]);

  return { dir: 'ltr' };
}
