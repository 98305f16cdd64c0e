import { isErrorDiagnostic } from '@blinkbench/engine/diagnostics';
import type { PropsWithChildren, ReactElement, RefObject } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { ColoredLines } from './ColoredLines';
import type { EditorStore } from './editor.store';
import { Gutter, type LineMarks } from './Gutter';
import { SourceInput } from './SourceInput';
import { getLineTop, useEditorMetrics, type LayerProps } from './useEditorMetrics';
import { useViewport } from './useViewport';

/** Room for what is typed before the next render, so that the input never wraps or scrolls by itself. */
const SPARE_COLUMN_COUNT = 4;
const SPARE_LINE_COUNT = 1;
/** A new width lays out every line of the input again, so it changes in steps. */
const COLUMN_STEP = 8;
/** Hinting rounds a glyph's advance, and Android rounds the font size up to whole pixels. */
const MAX_ADVANCE_ERROR = 0.6;

/** As large as the text, and at least as large as the view. */
function TextBox({ store, metrics, children }: PropsWithChildren<LayerProps>): ReactElement {
  const lineCount = useStore(store, ({ lines }) => lines.length + SPARE_LINE_COUNT);
  const stepCount = useStore(store, ({ columnCount }) => Math.ceil((columnCount + SPARE_COLUMN_COUNT) / COLUMN_STEP));
  const width = stepCount * COLUMN_STEP * (metrics.characterWidth + MAX_ADVANCE_ERROR);
  return <View style={{ flexGrow: 1, width, minHeight: getLineTop(lineCount, metrics) }}>{children}</View>;
}

interface EditorViewportProps extends LineMarks {
  store: EditorStore;
  inputRef: RefObject<TextInput | null>;
}

/** Scrolls the editor's layers. Each subscribes to what it draws, so a keystroke does not render the scroll views. */
export function EditorViewport({ store, inputRef, ...marks }: EditorViewportProps): ReactElement {
  const layer = { store, metrics: useEditorMetrics() };
  const { verticalProps, horizontalProps } = useViewport(layer, marks.diagnostics.find(isErrorDiagnostic)?.line);
  const gutterWidth = useStore(store, ({ lines }) => 26 + 8 * String(lines.length).length);
  return (
    <ScrollView {...verticalProps} indicatorStyle="white" className="flex-1">
      <Gutter {...layer} {...marks} width={gutterWidth} />
      <ScrollView {...horizontalProps} bounces={false} style={{ marginLeft: gutterWidth }}>
        <TextBox {...layer}>
          <ColoredLines {...layer} />
          <SourceInput {...layer} inputRef={inputRef} />
        </TextBox>
      </ScrollView>
    </ScrollView>
  );
}
