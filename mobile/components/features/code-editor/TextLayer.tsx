import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LineChunk } from './editor-lines';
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

/** An error takes the place of a warning on its line. */
function findMark(diagnostics: readonly Diagnostic[], line: number): LineMark | undefined {
  const lineDiagnostics = diagnostics.filter((diagnostic) => diagnostic.line === line);
  if (lineDiagnostics.some(isErrorDiagnostic)) return 'error';
  return lineDiagnostics.some(({ severity }) => severity === 'warning') ? 'warning' : undefined;
}

interface ChunkProps extends LineChunk {
  layer: TextLayerProps;
}

function ColoredRows({
  layer: { store, metrics, diagnostics, breakpoints },
  firstLineIndex,
  lines,
}: Omit<ChunkProps, 'id'>): ReactElement[] {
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

/** Away from the view, a chunk is one plain text, which gives it the height that its wrapped lines have in the input. */
function Chunk({ layer, id, firstLineIndex, lines }: ChunkProps): ReactElement {
  const { store, metrics, onChunkLayout } = layer;
  const isNearView = useStore(
    store,
    ({ drawnRange }) =>
      firstLineIndex < drawnRange.endLineIndex && firstLineIndex + lines.length > drawnRange.startLineIndex,
  );
  const plainText = (
    <WrappedText metrics={metrics} className="text-code-ink web:invisible">
      {lines.map(({ text }) => text || ' ').join('\n')}
    </WrappedText>
  );
  return (
    <View className="web:contain-content" onLayout={({ nativeEvent }) => onChunkLayout(id, nativeEvent.layout.height)}>
      {isNearView ? <ColoredRows layer={layer} firstLineIndex={firstLineIndex} lines={lines} /> : plainText}
    </View>
  );
}

/** Draws the text under the input, and gives the input its height. */
export function TextLayer(layer: TextLayerProps): ReactElement[] {
  const chunks = useStore(layer.store, (state) => state.chunks);
  return chunks.map((chunk) => <Chunk key={chunk.id} layer={layer} {...chunk} />);
}
