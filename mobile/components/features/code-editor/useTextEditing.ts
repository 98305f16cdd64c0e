import { useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { findTypedCharacter, insertText, normalizeWhitespace, type TextSelection } from './text-edits';

const INITIAL_SELECTION: TextSelection = { start: 0, end: 0 };

interface TextEditing {
  selection: TextSelection;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  insertAtCaret: (insertion: string) => void;
  moveCaret: (offset: number) => void;
}

/** Controls a TextInput that holds `text`, and applies auto-indent to what is typed in it. */
export function useTextEditing(text: string, onChange: (text: string) => void): TextEditing {
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  // A permanently controlled `selection` fights the native caret, so it is passed only for the frame after an edit.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const isSelectionForcedRef = useRef(false);

  useEffect(() => {
    if (!forcedSelection) return undefined;
    const frameId = requestAnimationFrame(() => {
      isSelectionForcedRef.current = false;
      setForcedSelection(undefined);
    });
    return () => cancelAnimationFrame(frameId);
  }, [forcedSelection]);

  function setCaret(offset: number, isForced: boolean): void {
    const caret = { start: offset, end: offset };
    isSelectionForcedRef.current = isForced;
    setSelection(caret);
    setForcedSelection(isForced ? caret : undefined);
  }

  /** `nativeText` is what the input holds now. If the edit gives the same, its caret is already right. */
  function applyInsertion(insertion: string, nativeText?: string): void {
    const edit = insertText(text, selection, insertion);
    setCaret(edit.caretOffset, edit.text !== nativeText);
    onChange(edit.text);
  }

  function handleChangeText(nativeText: string): void {
    const character = findTypedCharacter(text, selection, nativeText);
    if (character !== undefined) return applyInsertion(normalizeWhitespace(character), nativeText);
    const nextText = normalizeWhitespace(nativeText);
    if (nextText !== nativeText) setCaret(Math.max(0, nextText.length - (text.length - selection.end)), true);
    onChange(nextText);
  }

  return {
    selection,
    insertAtCaret: (insertion) => applyInsertion(insertion),
    moveCaret: (offset) => setCaret(offset, true),
    inputProps: {
      value: text,
      selection: forcedSelection,
      onChangeText: handleChangeText,
      onSelectionChange: ({ nativeEvent }) => {
        // iOS and Android report the selection after the change, so this one may predate the auto-indent.
        if (!isSelectionForcedRef.current) setSelection(nativeEvent.selection);
      },
    },
  };
}
