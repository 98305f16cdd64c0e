import { Banner, Button, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Connection, ControlSession } from './control-session';

export function ConnectionTitle({ device, status }: Connection): ReactElement {
  const { t } = useTranslation('control');
  const isConnected = status === 'connected';
  return (
    <View className="min-w-24 flex-1">
      <Text variant="title" role="heading" numberOfLines={1}>
        {device.name ?? t('scan.unnamed')}
      </Text>
      <View role="status" className="flex-row items-center gap-1.5">
        <View className={mergeClasses('h-2 w-2 rounded-full', isConnected ? 'bg-accent' : 'bg-danger')} />
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className={mergeClasses('shrink font-bold text-xs', isConnected ? 'text-accent-ink' : 'text-danger-ink')}
        >
          {t(`connection.${status}`)}
        </Text>
      </View>
    </View>
  );
}

interface ReconnectBannerProps {
  session: ControlSession;
  connection: Connection;
  /** Puts the button under the text, for a narrow column. */
  isStacked: boolean;
}

export function ReconnectBanner({ session, connection, isStacked }: ReconnectBannerProps): ReactElement {
  const { t } = useTranslation('control');
  const hasFailed = useStore(session.store, ({ failure }) => failure !== null);
  const button = (
    <Button
      size="sm"
      label={t('connection.reconnect')}
      disabled={connection.status === 'reconnecting'}
      onPress={() => void session.connect(connection.device)}
    />
  );
  return (
    <>
      <Banner
        tone="danger"
        title={t('connection.lostTitle')}
        message={t(hasFailed ? 'connection.reconnectFailed' : 'connection.lostMessage')}
        trailing={!isStacked && button}
      />
      {isStacked && button}
    </>
  );
}
