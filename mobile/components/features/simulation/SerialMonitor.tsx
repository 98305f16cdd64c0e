import type { SerialLine } from '@blinkbench/engine/simulation';
import { ConsoleLog, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';

import type { SimulationController } from './simulation-controller';

function SerialRow({ time, text, isNewest }: { time: string; text: string; isNewest: boolean }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Text variant="mono" className="text-xs leading-5 text-code-muted">
        {time}
      </Text>
      <Text variant="mono" selectable className={isNewest ? 'flex-1 text-code-string' : 'flex-1 text-code-ink'}>
        {text}
      </Text>
    </View>
  );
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
  const lines = useStore(controller.store, (state) => state.serialLines);
  const { formatSeconds } = useFormatters();

  function renderLine({ item, index }: ListRenderItemInfo<SerialLine>): ReactElement {
    return <SerialRow time={formatSeconds(item.atMs)} text={item.text} isNewest={index === 0} />;
  }

  return (
    <View className={mergeClasses('flex-1 overflow-hidden rounded-input border border-code-raised bg-code', className)}>
      {hasTitle && (
        <Text variant="overline" className="px-3.5 pt-2.5 text-code-muted">
          {t('serial.title')}
        </Text>
      )}
      <ConsoleLog
        label={t('serial.title')}
        emptyText={t('serial.empty')}
        lines={lines}
        renderLine={renderLine}
        isScrollable={isScrollable}
      />
      {children}
    </View>
  );
}
