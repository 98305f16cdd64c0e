import { useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { EditorState } from './editor.store';
import { findReplacement } from './text-edits';
import { getLineTop, type EditorMetrics, type LayerProps } from './useEditorMetrics';

/** Chromium lays the text out again for each line that the `insertText` command adds. */
const MAX_COMMAND_TEXT_LENGTH = 200;
const CLIP_STEP_LINE_COUNT = 16;

/** Unlike an assignment to `value`, this keeps the browser's undo history and the layout of the other lines. */
function typeDifference(textArea: HTMLTextAreaElement, text: string): void {
  const { start, end, insertion } = findReplacement(textArea.value, text);
  if (document.activeElement !== textArea || insertion.length > MAX_COMMAND_TEXT_LENGTH) return;
  textArea.setSelectionRange(start, end);
  document.execCommand('insertText', false, insertion);
}

/** Browsers would otherwise paint the invisible text for thousands of pixels around the view. */
function formatClip({ startLineIndex, endLineIndex }: EditorState, metrics: EditorMetrics): string {
  const top = (startLineIndex - (startLineIndex % CLIP_STEP_LINE_COUNT)) * metrics.lineHeight;
  const height = getLineTop(endLineIndex - startLineIndex + CLIP_STEP_LINE_COUNT, metrics);
  return `rect(${top}px, auto, ${top + height}px, auto)`;
}

function getTextArea({ current }: RefObject<unknown>): HTMLTextAreaElement | undefined {
  return current instanceof HTMLTextAreaElement ? current : undefined;
}

/** Leaves the text area uncontrolled: React would write the whole text into it on each keystroke. */
export function useInputBinding({ store, metrics }: LayerProps, inputRef: RefObject<TextInput | null>): { dir: 'ltr' } {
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
    return store.subscribe((state, previous) => {
      if (state.text !== previous.text || state.forcedSelection) updateTextArea(state);
    });
  }, [store, inputRef]);

  useLayoutEffect(() => {
    const updateClip = (state: EditorState): void =>
      getTextArea(inputRef)?.style.setProperty('clip', formatClip(state, metrics));
    updateClip(store.getState());
    return store.subscribe(updateClip);
  }, [store, metrics, inputRef]);

  return { dir: 'ltr' };
}
