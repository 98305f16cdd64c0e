import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { ViewRegistry } from '@blinkbench/mobile/src/lib/view-registry';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LineRange } from './drawn-range';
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
  chunkViews: ViewRegistry<number>;
}

/** An error replaces a warning on its line. */
function findMark(diagnostics: readonly Diagnostic[], line: number): LineMark | undefined {
  const lineDiagnostics = diagnostics.filter((diagnostic) => diagnostic.line === line);
  if (lineDiagnostics.some(isErrorDiagnostic)) return 'error';
  return lineDiagnostics.some(({ severity }) => severity === 'warning') ? 'warning' : undefined;
}

interface ColoredRowsProps extends Omit<LineChunk, 'id'>, LineRange {
  layer: TextLayerProps;
}

/** Draws a chunk's `lines` from `start` to `end`. */
function ColoredRows({
  layer: { store, metrics, diagnostics, breakpoints },
  firstLineIndex,
  lines,
  start,
  end,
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
  const toggleBreakpoint = useLatestCallback((lineId: number) =>
    breakpoints?.toggle(firstLineIndex + lines.findIndex(({ id }) => id === lineId) + 1),
  );
  return lines.slice(start, end).map(({ id, text, startsInComment }, index) => {
    const line = firstLineIndex + start + index + 1;
    return (
      <EditorRow
        key={id}
        metrics={metrics}
        id={id}
        line={line}
        text={text}
        startsInComment={startsInComment}
        hasCaret={id === caretLineId}
        hasBreakpoint={breakpoints?.lines.includes(line) ?? false}
        mark={findMark(diagnostics, line)}
        findQuery={findQuery}
        matchColumnIndex={match?.lineIndex === line - 1 ? match.columnIndex : undefined}
        onToggleBreakpoint={breakpoints && toggleBreakpoint}
      />
    );
  });
}

/** Returns the drawn lines of a chunk as indexes within it, if it has any. */
function selectDrawnLines(
  { chunks, drawnRange }: EditorState,
  chunkIndex: number,
): Omit<ColoredRowsProps, 'layer' | 'lines'> | undefined {
  const { firstLineIndex = 0, lines = [] } = chunks.at(chunkIndex) ?? {};
  const start = Math.max(0, drawnRange.start - firstLineIndex);
  const end = Math.min(lines.length, drawnRange.end - firstLineIndex);
  return start < end ? { firstLineIndex, start, end } : undefined;
}

function joinLines(lines: LineChunk['lines']): string {
  return lines.map(({ text }) => text || ' ').join('\n');
}

/** The lines above and below the drawn ones are one plain text each, which is as tall as they are in the input. */
function Chunk({ layer, id, index }: { layer: TextLayerProps; id: number; index: number }): ReactElement | null {
  const { store, metrics, chunkViews } = layer;
  const lines = useStore(store, ({ chunks }) => chunks.at(index)?.lines);
  const drawnLines = useStore(
    store,
    useShallow((state) => selectDrawnLines(state, index)),
  );
  if (!lines) return null;
  const start = drawnLines?.start ?? 0;
  const end = drawnLines?.end ?? 0;
  return (
    <View className="web:contain-content" ref={(view) => chunkViews.attachView(id, view)}>
      {start > 0 && <WrappedText metrics={metrics}>{joinLines(lines.slice(0, start))}</WrappedText>}
      {drawnLines && <ColoredRows layer={layer} lines={lines} {...drawnLines} />}
      {end < lines.length && <WrappedText metrics={metrics}>{joinLines(lines.slice(end))}</WrappedText>}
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
