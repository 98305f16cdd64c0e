import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LineChunk } from './editor-lines';
import type { EditorState } from './editor.store';
import { EditorRow, WrappedText, type LineMark } from './EditorRow';
import { getPosition } from './text-edits';
import type { LayerProps } from './useEditorMetrics';

/** Lines start at 1. */
export interface LineBreakpoints {
  lines: readonly number[];
  toggle: (line: number) => void;
}

export interface LineMarks {
  diagnostics: readonly Diagnostic[];
  breakpoints?: LineBreakpoints;
}

interface TextLayerProps extends LayerProps, LineMarks {
  onChunkLayout: (chunkId: number, height: number) => void;
}

/** An error replaces a warning on its line. */
function findMark(diagnostics: readonly Diagnostic[], line: number): LineMark | undefined {
  const lineDiagnostics = diagnostics.filter((diagnostic) => diagnostic.line === line);
  if (lineDiagnostics.some(isErrorDiagnostic)) return 'error';
  return lineDiagnostics.some(({ severity }) => severity === 'warning') ? 'warning' : undefined;
}

interface ColoredRowsProps extends Omit<LineChunk, 'id'> {
  layer: TextLayerProps;
}

function ColoredRows({
  layer: { store, metrics, diagnostics, breakpoints },
  firstLineIndex,
  lines,
}: ColoredRowsProps): ReactElement[] {
  const caretLineId = useStore(
    store,
    ({ isFocused, caret }) => isFocused && lines[caret.lineIndex - firstLineIndex]?.id,
  );
  const findQuery = useStore(store, (state) => state.findQuery ?? '');
  const match = useStore(
    store,
    useShallow(({ text, findOffset }) => (findOffset === undefined ? undefined : getPosition(text, findOffset))),
  );
  return lines.map(({ id, text, startsInComment }, index) => {
    const line = firstLineIndex + index + 1;
    return (
      <EditorRow
        key={id}
        metrics={metrics}
        line={line}
        text={text}
        startsInComment={startsInComment}
        hasCaret={id === caretLineId}
        hasBreakpoint={breakpoints?.lines.includes(line) ?? false}
        mark={findMark(diagnostics, line)}
        findQuery={findQuery}
        matchColumnIndex={match?.lineIndex === line - 1 ? match.columnIndex : undefined}
        onToggleBreakpoint={breakpoints?.toggle}
      />
    );
  });
}

/** Returns the index of a chunk's first line if the chunk is near the view. */
function selectDrawnLineIndex({ chunks, drawnRange }: EditorState, chunkIndex: number): number | undefined {
  const { firstLineIndex = 0, lines = [] } = chunks.at(chunkIndex) ?? {};
  const isDrawn = firstLineIndex < drawnRange.endLineIndex && firstLineIndex + lines.length > drawnRange.startLineIndex;
  return isDrawn ? firstLineIndex : undefined;
}

/** Away from the view, a chunk is one plain text, which gives it the height that its wrapped lines have in the input. */
function Chunk({ layer, id, index }: { layer: TextLayerProps; id: number; index: number }): ReactElement | null {
  const { store, metrics, onChunkLayout } = layer;
  const lines = useStore(store, ({ chunks }) => chunks.at(index)?.lines);
  const firstLineIndex = useStore(store, (state) => selectDrawnLineIndex(state, index));
  if (!lines) return null;
  return (
    <View className="web:contain-content" onLayout={({ nativeEvent }) => onChunkLayout(id, nativeEvent.layout.height)}>
      {/* As two children, so that a change of `layer` does not render the chunks that are out of view. */}
      {firstLineIndex === undefined && (
        <WrappedText metrics={metrics} className="text-code-ink web:invisible">
          {lines.map(({ text }) => text || ' ').join('\n')}
        </WrappedText>
      )}
      {firstLineIndex !== undefined && <ColoredRows layer={layer} firstLineIndex={firstLineIndex} lines={lines} />}
    </View>
  );
}

/** Draws the text under the input, and gives the input its height. Each chunk subscribes to its own lines. */
export function TextLayer(layer: TextLayerProps): ReactElement[] {
  const ids = useStore(
    layer.store,
    useShallow(({ chunks }) => chunks.map(({ id }) => id)),
  );
  return ids.map((id, index) => <Chunk key={id} layer={layer} id={id} index={index} />);
}
