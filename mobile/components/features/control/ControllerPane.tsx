import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { LayoutButton } from './layouts/LayoutButton';
import { IsRoverPadContext } from './layouts/useLayouts';
import { useLayoutSheets } from './layouts/useLayoutSheets';
import type { LineChannel, LineLog } from './log/line-log';
import { DIRECTIONS, LogLine } from './log/LogLine';
import { useLineLog } from './log/useLineLog';
import { GamePad } from './pad/GamePad';
import { usePadInput } from './pad/usePadInput';

const ROW_MIN_WIDTH = 520;
const DENSE_MIN_WIDTH = 316;

/** In a lower window the sliders go beside the D-pad, which leaves space for the circuit. */
const MIN_HEIGHT_FOR_CLUSTERS = 720;

function selectArrangement(width: number, windowHeight: number): 'row' | 'compact' | 'dense' | 'strip' {
  if (width >= ROW_MIN_WIDTH) return 'row';
  if (windowHeight >= MIN_HEIGHT_FOR_CLUSTERS) return 'compact';
  return width >= DENSE_MIN_WIDTH ? 'dense' : 'strip';
}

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

interface ControllerPaneProps {
  /** It must keep its identity. */
  channel: LineChannel;
  isRover: boolean;
}

function PaneContent({ channel, isRover }: ControllerPaneProps): ReactElement {
  const { t } = useTranslation('control');
  const log = useLineLog(channel);
  const input = usePadInput(log.sendLine);
  const { sheet, openPicker } = useLayoutSheets();
  const [width, setWidth] = useState(DENSE_MIN_WIDTH);
  const arrangement = selectArrangement(width, useWindowDimensions().height);
  const keyPrefix = isRover ? 'rover' : 'controls';
  const sliderNames = { slider1: t(`${keyPrefix}.slider1`), slider2: t(`${keyPrefix}.slider2`) };
  return (
    <View className="gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View className="flex-row gap-2">
        <LayoutButton onPress={openPicker} />
        <LatestLines log={log} />
      </View>
      <GamePad input={input} arrangement={arrangement} sliderNames={sliderNames} />
      {sheet}
    </View>
  );
}

/** The user's pad at its smallest, with the latest line in each direction. */
export function ControllerPane(props: ControllerPaneProps): ReactElement {
  return (
    <IsRoverPadContext value={props.isRover}>
      <PaneContent {...props} />
    </IsRoverPadContext>
  );
}
