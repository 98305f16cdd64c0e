import { Banner, Button, ListRow, Text } from '@blinkbench/mobile/components/ui';
import type { DiscoveredDevice } from '@blinkbench/mobile/src/adapters/bluetooth';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import type { ControlSession } from '../control-session';
import { countSignalBars } from './device-list';

const BAR_HEIGHTS = [4, 7, 10, 13];
const SIGNAL_NAMES = ['unknown', 'weak', 'fair', 'good', 'strong'];

function SignalStrength({ barCount }: { barCount: number }): ReactElement {
  const { t } = useTranslation('control');
  const fillClass = barCount === 1 ? 'bg-warning' : 'bg-accent-deep';
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-row items-end gap-0.5">
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            className={mergeClasses('w-[3px] rounded-full', index < barCount ? fillClass : 'bg-track')}
            style={{ height }}
          />
        ))}
      </View>
      <Text variant="caption" className="shrink">
        {t(`signal.${SIGNAL_NAMES[barCount]}`)}
      </Text>
    </View>
  );
}

interface DeviceRowProps {
  session: ControlSession;
  device: DiscoveredDevice;
  isLastUsed?: boolean;
}

export function DeviceRow({ session, device, isLastUsed = false }: DeviceRowProps): ReactElement {
  const { t } = useTranslation('control');
  const { colors } = useTheme();
  const isConnecting = useStore(session.store, ({ connection }) => connection?.device.id === device.id);
  const failure = useStore(session.store, (state) => (state.failure?.device.id === device.id ? state.failure : null));
  const name = device.name ?? t('scan.unnamed');

  return (
    <>
      <ListRow
        className="py-3"
        icon="bluetooth"
        tone={isLastUsed ? 'accent' : 'neutral'}
        leading={
          isConnecting ? <ActivityIndicator aria-hidden className="h-11 w-11" color={colors.accentInk} /> : undefined
        }
        title={name}
        subtitle={isConnecting ? t('connection.connecting') : <SignalStrength barCount={countSignalBars(device)} />}
        trailing={
          isConnecting ? (
            <Button
              size="sm"
              variant="outline"
              label={t('common:actions.cancel')}
              onPress={() => void session.disconnect()}
            />
          ) : (
            <Button
              size="sm"
              variant={isLastUsed ? 'primary' : 'tint'}
              label={t('scan.connect')}
              aria-label={t('scan.connectTo', { name })}
              onPress={() => void session.connect(device)}
            />
          )
        }
      />
      {failure && <Banner tone="danger" className="mb-3" message={t(`failures.${failure.cause}`)} />}
    </>
  );
}
