import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { createEditorStore } from './editor.store';
import { EditorViewport } from './EditorViewport';
import type { LineMarks } from './Gutter';
import { SymbolToolbar } from './SymbolToolbar';
import { getOffset } from './text-edits';

export interface CodeEditorHandle {
  /** Focuses the editor with its caret at `line` and `column`, which start at 1. */
  focusPosition(line: number, column?: number): void;
}

/** Keep the identities of `diagnostics` and `breakpoints` stable while typing. */
interface CodeEditorProps extends LineMarks {
  source: string;
  onChange: (source: string) => void;
  /** Goes below the text, where it can appear without moving the lines. */
  footer?: ReactNode;
  ref?: Ref<CodeEditorHandle>;
}

/**
 * Edits C in a plain TextInput with invisible text, over coloured copies of the lines in view. Styled spans inside
 * the input would be rebuilt for the whole text on each keystroke, and a browser's textarea cannot hold them.
 */
export function CodeEditor({ source, onChange, footer, ref, ...marks }: CodeEditorProps): ReactElement {
  const reportChange = useLatestCallback(onChange);
  const [store] = useState(() => createEditorStore(source, reportChange));
  const inputRef = useRef<TextInput>(null);

  useLayoutEffect(() => store.getState().setSource(source), [store, source]);
  useImperativeHandle(ref, () => ({
    focusPosition(line, column = 1) {
      const { text, moveCaret } = store.getState();
      inputRef.current?.focus();
      moveCaret(getOffset(text, { lineIndex: line - 1, columnIndex: column - 1 }));
    },
  }));

  return (
    <View className="flex-1 overflow-hidden bg-code">
      <EditorViewport store={store} inputRef={inputRef} {...marks} />
      {footer}
      <SymbolToolbar store={store} inputRef={inputRef} breakpoints={marks.breakpoints} />
    </View>
  );
}
