import { useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { EditorState, EditorStore } from './editor.store';
import { findReplacement } from './text-edits';

/** Chromium lays the text out again for each line that the `insertText` command adds. */
const MAX_COMMAND_TEXT_LENGTH = 200;
/** Covers a scroll that runs ahead of its event. */
const CLIP_MARGIN = 50;
/** Each move of the clip styles and paints the text area again. */
const CLIP_STEP = 300;

/** Unlike an assignment to `value`, this keeps the browser's undo history and the layout of the other lines. */
function typeDifference(textArea: HTMLTextAreaElement, text: string): void {
  const { start, end, insertion } = findReplacement(textArea.value, text);
  if (document.activeElement !== textArea || insertion.length > MAX_COMMAND_TEXT_LENGTH) return;
  textArea.setSelectionRange(start, end);
  document.execCommand('insertText', false, insertion);
}

/** Browsers would otherwise paint the invisible text for thousands of pixels around the view. */
function formatClip({ viewBounds: { top, bottom } }: EditorState): string {
  const remainder = top % CLIP_STEP;
  return `rect(${top - remainder - CLIP_MARGIN}px, auto, ${bottom - remainder + CLIP_STEP + CLIP_MARGIN}px, auto)`;
}

function getTextArea({ current }: RefObject<unknown>): HTMLTextAreaElement | undefined {
  return current instanceof HTMLTextAreaElement ? current : undefined;
}

/** Leaves the text area uncontrolled: React would write the whole text into it on each keystroke. */
export function useInputBinding(store: EditorStore, inputRef: RefObject<TextInput | null>): { dir: 'ltr' } {
  useLayoutEffect(() => {
    const textArea = getTextArea(inputRef);
    if (!textArea) return undefined;
    const updateTextArea = ({ text, forcedSelection }: EditorState): void => {
      if (forcedSelection && textArea.value !== text) typeDifference(textArea, text);
      if (textArea.value !== text) textArea.value = text;
      if (!forcedSelection) return;
      textArea.setSelectionRange(forcedSelection.start, forcedSelection.end);
      store.setState({ forcedSelection: undefined });
    };
    const initialState = store.getState();
    updateTextArea(initialState);
    textArea.setSelectionRange(initialState.selection.start, initialState.selection.end);
    // React reports no selection after an edit without a key, such as a paste by touch. This runs after its handler.
    const reportSelection = ({ target }: Event): void => {
      if (target !== textArea) return;
      store.getState().applyInputSelection({ start: textArea.selectionStart, end: textArea.selectionEnd });
    };
    document.addEventListener('input', reportSelection);
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.text !== previous.text || state.forcedSelection) updateTextArea(state);
    });
    return () => {
      document.removeEventListener('input', reportSelection);
      unsubscribe();
    };
  }, [store, inputRef]);

  useLayoutEffect(() => {
    const updateClip = (state: EditorState): void =>
      getTextArea(inputRef)?.style.setProperty('clip', formatClip(state));
    updateClip(store.getState());
    return store.subscribe(updateClip);
  }, [store, inputRef]);

  return { dir: 'ltr' };
}
