import { Banner, Card, IconBadge, ListGroup, ListRow, SectionLabel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { ControlSession } from '../control-session';
import { useControlPreferences } from '../preferences';
import { DeviceRow } from './DeviceRow';
import { ScanCard } from './ScanCard';

export function ScanView({ session, onEdit }: { session: ControlSession; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('control');
  const { scanStatus, devices } = useStore(session.store);
  const { lastDevice } = useControlPreferences();
  const nearbyDevices = devices.filter(({ id }) => id !== lastDevice?.id);

  return (
    <>
      <ScanCard session={session} />
      {scanStatus === 'failed' && <Banner tone="danger" message={t('scan.failed')} />}
      {scanStatus === 'finished' && devices.length === 0 && (
        <Card role="alert" tone="warning" className="items-center gap-2 p-5">
          <IconBadge icon="zap-off" tone="warning" size={48} className="bg-warning-line" />
          <Text variant="heading" className="text-center">
            {t('scan.empty')}
          </Text>
          <Text variant="caption" className="text-center">
            {t('scan.classic')}
          </Text>
        </Card>
      )}
      {lastDevice && (
        <>
          <SectionLabel hasMarker title={t('scan.lastUsed')} className="-mb-1.5" />
          <ListGroup>
            <DeviceRow
              isLastUsed
              session={session}
              device={devices.find(({ id }) => id === lastDevice.id) ?? { ...lastDevice, rssiDbm: null }}
            />
          </ListGroup>
        </>
      )}
      {nearbyDevices.length > 0 && (
        <>
          <SectionLabel hasMarker title={t('scan.nearby')} className="-mb-1.5" />
          <ListGroup>
            {nearbyDevices.map((device) => (
              <DeviceRow key={device.id} session={session} device={device} />
            ))}
          </ListGroup>
        </>
      )}
      <ListGroup>
        <ListRow
          className="py-3"
          icon="ion:game-controller"
          title={t('editor.title')}
          subtitle={t('editor.offlineHint')}
          onPress={onEdit}
        />
      </ListGroup>
    </>
  );
}
