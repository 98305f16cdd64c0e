import { isErrorDiagnostic } from '@blinkbench/engine/diagnostics';
import type { ReactElement, RefObject } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';

import type { EditorStore } from './editor.store';
import { SourceInput } from './SourceInput';
import { TextLayer, type LineMarks } from './TextLayer';
import { useEditorMetrics, VERTICAL_PADDING } from './useEditorMetrics';
import { useViewport } from './useViewport';

/** Space for what is typed before the next render, so that the input never scrolls by itself. */
const SPARE_ROW_COUNT = 2;

interface EditorViewportProps extends LineMarks {
  store: EditorStore;
  inputRef: RefObject<TextInput | null>;
}

/** Scrolls the editor's layers. Each subscribes to what it draws, so a keystroke does not render the scroll view. */
export function EditorViewport({ store, inputRef, diagnostics, breakpoints }: EditorViewportProps): ReactElement {
  const metrics = useEditorMetrics(store);
  const { scrollViewProps, chunkViews } = useViewport({ store, metrics }, diagnostics.find(isErrorDiagnostic)?.line);
  return (
    <ScrollView {...scrollViewProps} indicatorStyle="white" className="flex-1" contentContainerClassName="grow">
      <View
        className="web:block web:select-none"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom: SPARE_ROW_COUNT * metrics.lineHeight }}
      >
        <TextLayer
          store={store}
          metrics={metrics}
          diagnostics={diagnostics}
          breakpoints={breakpoints}
          chunkViews={chunkViews}
        />
      </View>
      <SourceInput store={store} metrics={metrics} inputRef={inputRef} />
    </ScrollView>
  );
}
