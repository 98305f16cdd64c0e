import { useState, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { Text } from './Text';

/** Within this distance of the newest line, the log follows the output. */
const FOLLOW_DISTANCE = 12;

interface ConsoleLogProps<Line> {
  /** The accessible name. */
  label: string;
  emptyText: string;
  /** Oldest first. `renderLine` receives index 0 for the newest. */
  lines: readonly Line[];
  renderLine: ListRenderItem<Line>;
  /** False inside a scrolling page, where only the latest lines show. */
  isScrollable?: boolean;
}

/** The lines of a code-coloured log, newest at the bottom. Scrolling back holds them still. */
export function ConsoleLog<Line>({
  label,
  emptyText,
  lines,
  renderLine,
  isScrollable = true,
}: ConsoleLogProps<Line>): ReactElement {
  const [heldLines, setHeldLines] = useState<readonly Line[] | null>(null);
  if (heldLines && lines.length === 0) setHeldLines(null);

  return (
    <View role="log" aria-label={label} aria-live="off" className="flex-1 py-2">
      {lines.length === 0 ? (
        <Text variant="caption" className="px-3.5 text-code-muted">
          {emptyText}
        </Text>
      ) : (
        // Rows are keyed by position, so a burst of output updates their text and mounts nothing.
        <FlatList
          inverted
          scrollEnabled={isScrollable}
          tabIndex={0}
          data={[...(heldLines ?? lines)].reverse()}
          renderItem={renderLine}
          windowSize={heldLines ? 7 : 2}
          contentContainerClassName="grow justify-end px-3.5"
          onScroll={({ nativeEvent }) =>
            setHeldLines(nativeEvent.contentOffset.y > FOLLOW_DISTANCE ? (heldLines ?? lines) : null)
          }
        />
      )}
    </View>
  );
}
