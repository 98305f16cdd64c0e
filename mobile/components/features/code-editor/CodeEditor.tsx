import type { Schematic } from '@blinkbench/engine/circuit';
import {
  useEffect,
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
import { useStore } from 'zustand';

import { AssistPanel } from './assist/AssistPanel';
import type { SourceContext } from './assist/useAssistance';
import { createEditorStore } from './editor.store';
import { KEEP_FOCUS_PROPS } from './EditorButton';
import { EditorViewport } from './EditorViewport';
import { FindBar } from './FindBar';
import { SymbolToolbar } from './SymbolToolbar';
import { getOffset } from './text-edits';
import type { LineMarks } from './TextLayer';

const HOSTED_CONTEXT: SourceContext = { profile: 'hosted' };

export interface CodeEditorHandle {
  /** Focuses the editor with its caret at `line` and `column`, which start at 1. */
  focusPosition(line: number, column?: number): void;
  toggleFind(): void;
}

/** Keep the identities of the props other than `source` stable while typing. */
interface CodeEditorProps extends LineMarks {
  source: string;
  /** By default, `source` is a whole C program with `main`. */
  context?: SourceContext;
  /** Its wired pins are suggested. */
  schematic?: Schematic;
  /** Goes below the text, where it can appear without moving the lines. */
  footer?: ReactNode;
  /** `line` is where the caret was before the edit. */
  onChange: (source: string, line: number) => void;
  /** Receives the line that is being typed, and undefined once the caret has left it. */
  onTypedLineChange?: (line: number | undefined) => void;
  ref?: Ref<CodeEditorHandle>;
}

/**
 * Edits C in a plain TextInput with invisible text, over coloured copies of the lines in view. Styled spans inside
 * the input would be rebuilt for the whole text on each keystroke, and a browser's textarea cannot hold them.
 */
export function CodeEditor({
  source,
  context = HOSTED_CONTEXT,
  schematic,
  diagnostics,
  breakpoints,
  footer,
  onChange,
  onTypedLineChange,
  ref,
}: CodeEditorProps): ReactElement {
  const reportChange = useLatestCallback(onChange);
  const [store] = useState(() => createEditorStore(source, reportChange));
  const inputRef = useRef<TextInput>(null);
  const isFocused = useStore(store, (state) => state.isFocused);
  const findQuery = useStore(store, (state) => state.findQuery);
  const typedLine = useStore(store, ({ isTyping, caret }) => (isTyping ? caret.lineIndex + 1 : undefined));

  function focusOffset(offset: number): void {
    inputRef.current?.focus();
    store.getState().moveCaret(offset);
  }

  useLayoutEffect(() => store.getState().setSource(source), [store, source]);
  useEffect(() => onTypedLineChange?.(typedLine), [typedLine, onTypedLineChange]);
  useImperativeHandle(ref, () => ({
    focusPosition: (line, column = 1) =>
      focusOffset(getOffset(store.getState().text, { lineIndex: line - 1, columnIndex: column - 1 })),
    toggleFind: () => store.setState({ findQuery: findQuery === null ? '' : null, findOffset: undefined }),
  }));

  return (
    <View className="flex-1 overflow-hidden bg-code">
      {findQuery !== null && <FindBar store={store} query={findQuery} onClose={focusOffset} />}
      <EditorViewport store={store} inputRef={inputRef} diagnostics={diagnostics} breakpoints={breakpoints} />
      <View className="bg-code-raised" {...KEEP_FOCUS_PROPS}>
        {footer}
        {isFocused && <AssistPanel store={store} context={context} schematic={schematic} />}
        <SymbolToolbar store={store} inputRef={inputRef} breakpoints={breakpoints} />
      </View>
    </View>
  );
}
