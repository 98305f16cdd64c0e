import type { SerialLine } from '@blinkbench/engine/simulation';
import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';

import type { SimulationController } from './simulation-controller';

/** Within this distance of the newest line, the monitor follows the output. */
const FOLLOW_DISTANCE = 12;

function SerialRow({ line, isNewest }: { line: SerialLine; isNewest: boolean }): ReactElement {
  const { formatSeconds } = useFormatters();
  return (
    <View className="flex-row gap-3">
      <Text variant="mono" className="text-xs leading-5 text-code-muted">
        {formatSeconds(line.atMs)}
      </Text>
      <Text variant="mono" selectable className={isNewest ? 'flex-1 text-code-string' : 'flex-1 text-code-ink'}>
        {line.text}
      </Text>
    </View>
  );
}

function renderLine({ item, index }: ListRenderItemInfo<SerialLine>): ReactElement {
  return <SerialRow line={item} isNewest={index === 0} />;
}

interface SerialMonitorProps extends PropsWithChildren {
  controller: SimulationController;
  hasTitle?: boolean;
  /** False inside a scrolling page, where only the latest lines show. */
  isScrollable?: boolean;
  className?: string;
}

/** The printed lines, newest at the bottom. Scrolling back holds them still. Children go below them. */
export function SerialMonitor({
  controller,
  hasTitle = false,
  isScrollable = true,
  className,
  children,
}: SerialMonitorProps): ReactElement {
  const { t } = useTranslation('run');
  const latestLines = useStore(controller.store, (state) => state.serialLines);
  const [heldLines, setHeldLines] = useState<readonly SerialLine[] | null>(null);
  if (heldLines && latestLines.length === 0) setHeldLines(null);

  return (
    <View className={mergeClasses('flex-1 overflow-hidden rounded-input border border-code-raised bg-code', className)}>
      {hasTitle && (
        <Text variant="overline" className="px-3.5 pt-2.5 text-code-muted">
          {t('serial.title')}
        </Text>
      )}
      <View role="log" aria-label={t('serial.title')} aria-live="off" className="flex-1 py-2">
        {latestLines.length === 0 ? (
          <Text variant="caption" className="px-3.5 text-code-muted">
            {t('serial.empty')}
          </Text>
        ) : (
          // Rows are keyed by position, so a burst of output updates their text and mounts nothing.
          <FlatList
            inverted
            scrollEnabled={isScrollable}
            tabIndex={0}
            data={[...(heldLines ?? latestLines)].reverse()}
            renderItem={renderLine}
            windowSize={heldLines ? 7 : 2}
            contentContainerClassName="grow justify-end px-3.5"
            onScroll={({ nativeEvent }) =>
              setHeldLines(nativeEvent.contentOffset.y > FOLLOW_DISTANCE ? (heldLines ?? latestLines) : null)
            }
          />
        )}
      </View>
      {children}
    </View>
  );
}
