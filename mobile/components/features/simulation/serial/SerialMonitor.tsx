import { ConsoleLog, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SerialPage } from './SerialPage';
import type { SimulationController } from '../run/simulation-controller';

interface SerialLogProps {
  controller: SimulationController;
  label: string;
  emptyText: string;
  isScrollable: boolean;
}

/** The only part of the monitor that renders when the program prints. */
function SerialLog({ controller, ...logProps }: SerialLogProps): ReactElement {
  const lines = useStore(controller.store, (state) => state.serialLines);
  return <ConsoleLog {...logProps} lines={lines} PageComponent={SerialPage} />;
}

interface SerialMonitorProps extends PropsWithChildren {
  controller: SimulationController;
  hasTitle?: boolean;
  /** False inside a scrolling page, where only the latest lines show. */
  isScrollable?: boolean;
  className?: string;
}

/** The printed lines, newest at the bottom. Scrolling back suspends auto-scroll. Children go below them. */
export function SerialMonitor({
  controller,
  hasTitle = false,
  isScrollable = true,
  className,
  children,
}: SerialMonitorProps): ReactElement {
  const { t } = useTranslation('run');

  return (
    <View className={mergeClasses('flex-1 overflow-hidden rounded-input border border-code-raised bg-code', className)}>
      {hasTitle && (
        <Text variant="overline" className="px-3.5 pt-2.5 text-code-muted">
          {t('serial.title')}
        </Text>
      )}
      <SerialLog
        controller={controller}
        label={t('serial.title')}
        emptyText={t('serial.empty')}
        isScrollable={isScrollable}
      />
      {children}
    </View>
  );
}
