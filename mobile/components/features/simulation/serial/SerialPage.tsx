import type { SerialLine } from '@blinkbench/engine/simulation';
import { CodeText, countColumns } from '@blinkbench/mobile/components/features/code-view';
import { Text, type ConsolePageProps } from '@blinkbench/mobile/components/ui';
import { useFormatters } from '@blinkbench/mobile/src/i18n';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The font's advances are 8.4 and 7.2, which hinting can round up. */
const MAX_CHARACTER_WIDTH = 8.7;
const MAX_TIME_CHARACTER_WIDTH = 7.5;
const TIME_GAP = 12;

/** A line that may not fit `columnCount` ends its group, since wrapping would shift later lines away from their times. */
function groupLines(lines: readonly SerialLine[], columnCount: number): SerialLine[][] {
  const groups: SerialLine[][] = [[]];
  for (const line of lines) {
    groups[groups.length - 1].push(line);
    if (countColumns(line.text) > columnCount) groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

/** Printed lines beside their times. Two texts for a group of lines cost several times less than a row for each. */
export function SerialPage({ lines, isNewest, width }: ConsolePageProps<SerialLine>): ReactElement[] {
  const { formatSeconds } = useFormatters();
  const timeWidth = formatSeconds(lines[lines.length - 1].atMs).length * MAX_TIME_CHARACTER_WIDTH;
  const columnCount = ((width - TIME_GAP) / useFontScale() - timeWidth) / MAX_CHARACTER_WIDTH;
  return groupLines(lines, columnCount).map((group, index, groups) => (
    // Keyed by position, so that a burst of output updates the text and mounts nothing.
    <View key={index} className="flex-row gap-3">
      <CodeText className="text-xs leading-5 text-code-muted">
        {group.map(({ atMs }) => formatSeconds(atMs)).join('\n')}
      </CodeText>
      <CodeText isSelectable className="flex-1 text-sm leading-5 text-code-ink">
        {group
          .slice(0, -1)
          .map(({ text }) => `${text}\n`)
          .join('')}
        {isNewest && index === groups.length - 1 ? (
          <Text variant="span" className="text-code-string">
            {group[group.length - 1].text}
          </Text>
        ) : (
          group[group.length - 1].text
        )}
      </CodeText>
    </View>
  ));
}
