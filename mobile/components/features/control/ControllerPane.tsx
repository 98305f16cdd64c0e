import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { LayoutButton } from './layouts/LayoutButton';
import { useLayoutSheets } from './layouts/useLayoutSheets';
import type { LineChannel, LineLog } from './log/line-log';
import { DIRECTIONS, LogLine } from './log/LogLine';
import { useLineLog } from './log/useLineLog';
import { GamePad } from './pad/GamePad';
import { usePadInput } from './pad/usePadInput';

const ROW_MIN_WIDTH = 520;

/** In a lower window the buttons form two rows, which leaves room for the circuit. */
const MIN_HEIGHT_FOR_CLUSTERS = 720;

function LatestLines({ log }: { log: LineLog }): ReactElement {
  const { t } = useTranslation('control');
  const entries = useStore(log.store, (state) => state.entries);
  const latestEntries = DIRECTIONS.flatMap(
    (direction) => entries.findLast((entry) => entry.direction === direction) ?? [],
  );
  return (
    <View
      role="log"
      aria-label={t('log.title')}
      aria-live="off"
      className="min-h-11 min-w-[40%] flex-1 justify-center rounded-panel bg-code px-3"
    >
      {entries.length === 0 && <Text className="text-xs text-code-muted">{t('log.prompt')}</Text>}
      <View>
        {latestEntries.map((entry) => (
          <LogLine key={entry.direction} entry={entry} numberOfLines={1} />
        ))}
      </View>
    </View>
  );
}

/** The user's pad at its smallest, with the latest line in each direction. `channel` must keep its identity. */
export function ControllerPane({ channel }: { channel: LineChannel }): ReactElement {
  const log = useLineLog(channel);
  const input = usePadInput(log.sendLine);
  const { sheet, openPicker } = useLayoutSheets();
  const [isRow, setIsRow] = useState(false);
  const clusterArrangement = isRow ? 'row' : 'compact';
  const arrangement = useWindowDimensions().height >= MIN_HEIGHT_FOR_CLUSTERS ? clusterArrangement : 'strip';
  return (
    <View className="gap-1" onLayout={({ nativeEvent }) => setIsRow(nativeEvent.layout.width >= ROW_MIN_WIDTH)}>
      <View className="flex-row gap-2">
        <LayoutButton onPress={openPicker} />
        <LatestLines log={log} />
      </View>
      <GamePad input={input} arrangement={arrangement} />
      {sheet}
    </View>
  );
}
