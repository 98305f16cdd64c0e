import type { TextEdit } from '@blinkbench/engine/code-assist';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_LINE_COUNT_PER_FRAME, type LineRange } from './drawn-range';
import { updateChunks, type LineChunk } from './editor-lines';
import {
  findInitialCaretOffset,
  findTypedCharacter,
  getPosition,
  mapOffset,
  normalizeWhitespace,
  type TextPosition,
  type TextSelection,
} from './text-edits';
import { deleteEmptyPair, insertText } from './typing-rules';

/** Fills a phone, until the view has been measured. */
const INITIAL_VIEW_HEIGHT = 700;

interface TextState {
  text: string;
  chunks: readonly LineChunk[];
  lineCount: number;
}

interface SelectionState {
  selection: TextSelection;
  /** The end of `selection`. */
  caret: TextPosition;
  /** A selection that the input has yet to take. Its binding clears it. */
  forcedSelection: TextSelection | undefined;
}

export interface EditorState extends TextState, SelectionState {
  isFocused: boolean;
  /** True from an edit until the caret leaves its line or the editor. */
  isTyping: boolean;
  /** The lines that are coloured and numbered. */
  drawnRange: LineRange;
  /** The edges of the scroll view within its content. */
  viewBounds: { top: number; bottom: number };
  /** Null while the find bar is closed. */
  findQuery: string | null;
  /** The offset of the current match of `findQuery`. */
  findOffset: number | undefined;
  /** Shows `source` without reporting a change. */
  setSource: (source: string) => void;
  /** Takes what the input holds after an edit, and applies the typing rules to a typed or deleted character. */
  applyInputText: (inputText: string) => void;
  applyInputSelection: (selection: TextSelection) => void;
  applyEdit: (edit: TextEdit) => void;
  insertAtCaret: (insertion: string) => void;
  /** Follows a request to focus the input, which a phone confirms only later. */
  moveCaret: (offset: number) => void;
}

export type EditorStore = StoreApi<EditorState>;

function createTextState(text: string, previousChunks: readonly LineChunk[]): TextState {
  const chunks = updateChunks(previousChunks, text);
  const { firstLineIndex, lines } = chunks[chunks.length - 1];
  return { text, chunks, lineCount: firstLineIndex + lines.length };
}

function createCaretState(text: string, offset: number, isForced: boolean): SelectionState {
  const selection = { start: offset, end: offset };
  return { selection, caret: getPosition(text, offset), forcedSelection: isForced ? selection : undefined };
}

/** `onChange` receives the new text, and the line (from 1) of the caret before the edit. */
export function createEditorStore(initialSource: string, onChange: (text: string, line: number) => void): EditorStore {
  return createStore<EditorState>((setState, getState) => {
    function applyEdit({ text, caretOffset }: TextEdit, isForced = true): void {
      const previous = getState();
      setState({
        ...createTextState(text, previous.chunks),
        ...createCaretState(text, caretOffset, isForced),
        isTyping: true,
      });
      if (text !== previous.text) onChange(text, previous.caret.lineIndex + 1);
    }

    const initialText = normalizeWhitespace(initialSource);
    return {
      ...createTextState(initialText, []),
      ...createCaretState(initialText, findInitialCaretOffset(initialText), false),
      isFocused: false,
      isTyping: false,
      drawnRange: { start: 0, end: MAX_LINE_COUNT_PER_FRAME },
      viewBounds: { top: 0, bottom: INITIAL_VIEW_HEIGHT },
      findQuery: null,
      findOffset: undefined,
      setSource(source) {
        const { text, chunks, selection, isFocused } = getState();
        if (source === text) return;
        const nextText = normalizeWhitespace(source);
        const caretState = createCaretState(nextText, mapOffset(text, nextText, selection.end), isFocused);
        setState({ ...createTextState(nextText, chunks), ...caretState, isTyping: false });
      },
      applyInputText(inputText) {
        const { text, selection } = getState();
        const character = findTypedCharacter(text, selection, inputText);
        if (character !== undefined) {
          const edit = insertText(text, selection, normalizeWhitespace(character));
          return applyEdit(edit, edit.text !== inputText || edit.caretOffset !== selection.start + 1);
        }
        if (inputText === text) return;
        const deletion = deleteEmptyPair(text, selection, inputText);
        if (deletion) return applyEdit(deletion);
        const nextText = normalizeWhitespace(inputText);
        const isChanged = nextText !== inputText;
        // An input that keeps its text still reports its caret, if that has moved.
        const caretOffset = isChanged
          ? Math.max(0, nextText.length - (text.length - selection.end))
          : mapOffset(text, nextText, selection.end);
        applyEdit({ text: nextText, caretOffset }, isChanged);
        // A pasted line is finished.
        if (nextText.length > text.length + 1) setState({ isTyping: false });
      },
      applyInputSelection({ start, end }) {
        const { text, selection, forcedSelection, isTyping, caret: previousCaret } = getState();
        // iOS and Android report the selection after the change, so this one may predate the auto-indent.
        if (forcedSelection || (start === selection.start && end === selection.end)) return;
        const caret = getPosition(text, end);
        setState({
          selection: { start, end },
          caret,
          isTyping: isTyping && caret.lineIndex === previousCaret.lineIndex,
        });
      },
      applyEdit,
      insertAtCaret: (insertion) => applyEdit(insertText(getState().text, getState().selection, insertion)),
      moveCaret: (offset) =>
        setState({ ...createCaretState(getState().text, offset, true), isFocused: true, isTyping: false }),
    };
  });
}
