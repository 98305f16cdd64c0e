import { tokenizeForHighlighting } from '@blinkbench/engine/c/syntax';
import { CodeTokens, type SourceLine } from '@blinkbench/mobile/components/features/code-view';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';

import { getLineTop, type EditorMetrics, type LayerProps } from './useEditorMetrics';

function ColoredLine({ metrics, text, startsInComment }: SourceLine & { metrics: EditorMetrics }): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      className="text-code-ink web:block web:select-none web:contain-strict"
      style={[metrics.textStyle, { height: metrics.lineHeight }]}
    >
      <CodeTokens spans={tokenizeForHighlighting(text, startsInComment).spans} />
    </Text>
  );
}

/** Draws the lines near the view. */
export function ColoredLines({ store, metrics }: LayerProps): ReactElement {
  const lines = useStore(store, (state) => state.lines);
  const startLineIndex = useStore(store, (state) => state.startLineIndex);
  const endLineIndex = useStore(store, (state) => state.endLineIndex);
  const drawnLines = lines.slice(startLineIndex, endLineIndex);
  return (
    <View
      aria-hidden
      className="absolute left-1 right-0 web:block web:contain-strict"
      style={{ top: getLineTop(startLineIndex, metrics), height: drawnLines.length * metrics.lineHeight }}
    >
      {drawnLines.map(({ id, text, startsInComment }) => (
        <ColoredLine key={id} metrics={metrics} text={text} startsInComment={startsInComment} />
      ))}
    </View>
  );
}
