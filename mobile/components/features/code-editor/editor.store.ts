import { createStore, type StoreApi } from 'zustand/vanilla';

import { estimateMaxColumnCount, updateLines, type EditorLine } from './editor-lines';
import {
  findInitialCaretOffset,
  findTypedCharacter,
  getPosition,
  insertText,
  normalizeWhitespace,
  type TextPosition,
  type TextSelection,
} from './text-edits';

/** Fills a phone, until the view has been measured. */
const INITIAL_LINE_COUNT = 44;

interface TextState {
  text: string;
  lines: readonly EditorLine[];
  columnCount: number;
}

interface SelectionState {
  selection: TextSelection;
  /** A selection that the input has yet to take. Its binding clears it. */
  forcedSelection: TextSelection | undefined;
}

export interface EditorState extends TextState, SelectionState {
  isFocused: boolean;
  /** The range of lines that are drawn. The end is exclusive, and may be past the last line. */
  startLineIndex: number;
  endLineIndex: number;
  /** Shows `source` without reporting a change. */
  setSource: (source: string) => void;
  /** Takes what the input holds after an edit, and applies auto-indent to a typed character. */
  applyInputText: (inputText: string) => void;
  applyInputSelection: (selection: TextSelection) => void;
  insertAtCaret: (insertion: string) => void;
  /** Follows a request to focus the input, which a phone confirms only later. */
  moveCaret: (offset: number) => void;
}

export type EditorStore = StoreApi<EditorState>;

function createTextState(text: string, previousLines: readonly EditorLine[]): TextState {
  const lines = updateLines(previousLines, text);
  return { text, lines, columnCount: estimateMaxColumnCount(lines) };
}

function createCaretState(offset: number, isForced: boolean): SelectionState {
  const selection = { start: offset, end: offset };
  return { selection, forcedSelection: isForced ? selection : undefined };
}

/** Returns undefined while the editor is not focused, or a range is selected. */
export function selectCaret({ text, selection, isFocused }: EditorState): TextPosition | undefined {
  return isFocused && selection.start === selection.end ? getPosition(text, selection.end) : undefined;
}

export function createEditorStore(initialSource: string, onChange: (text: string) => void): EditorStore {
  return createStore<EditorState>((setState, getState) => {
    function editText(text: string, caretState?: SelectionState): void {
      setState({ ...createTextState(text, getState().lines), ...caretState });
      onChange(text);
    }

    /** If the edit gives `inputText`, the input's caret is already right. */
    function applyInsertion(insertion: string, inputText?: string): void {
      const { text, caretOffset } = insertText(getState().text, getState().selection, insertion);
      editText(text, createCaretState(caretOffset, text !== inputText));
    }

    const initialText = normalizeWhitespace(initialSource);
    return {
      ...createTextState(initialText, []),
      ...createCaretState(findInitialCaretOffset(initialText), false),
      isFocused: false,
      startLineIndex: 0,
      endLineIndex: INITIAL_LINE_COUNT,
      setSource(source) {
        const { text, lines } = getState();
        if (source !== text) setState(createTextState(normalizeWhitespace(source), lines));
      },
      applyInputText(inputText) {
        const { text, selection } = getState();
        const character = findTypedCharacter(text, selection, inputText);
        if (character !== undefined) return applyInsertion(normalizeWhitespace(character), inputText);
        if (inputText === text) return;
        const nextText = normalizeWhitespace(inputText);
        const caretOffset = Math.max(0, nextText.length - (text.length - selection.end));
        editText(nextText, nextText === inputText ? undefined : createCaretState(caretOffset, true));
      },
      applyInputSelection({ start, end }) {
        const { selection, forcedSelection } = getState();
        // iOS and Android report the selection after the change, so this one may predate the auto-indent.
        if (forcedSelection || (start === selection.start && end === selection.end)) return;
        setState({ selection: { start, end } });
      },
      insertAtCaret: (insertion) => applyInsertion(insertion),
      moveCaret: (offset) => setState({ ...createCaretState(offset, true), isFocused: true }),
    };
  });
}
