import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import type { DiscoveredDevice } from '@blinkbench/mobile/src/adapters/bluetooth';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useFocusEffect } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { ControlSession } from './control-session';
import { useLayouts } from './layouts/useLayouts';
import { updateControlPreferences, useControlPreferences } from './preferences';

/** While another screen hides the tab's own banner, a toast reports a lost link and the attempt to restore it. */
function reportLinkChanges(session: ControlSession, t: TFunction): () => void {
  return session.store.subscribe(({ connection }, { connection: previous }) => {
    if (session.isVisible || !connection || connection.status === previous?.status) return;
    const { device, status } = connection;
    const name = device.name ?? t('scan.unnamed');
    if (status === 'connected') showToast({ tone: 'accent', message: t('connection.connectedTo', { name }) });
    if (status !== 'lost') return;
    const action = { label: t('connection.reconnect'), onPress: () => void session.connect(device) };
    showToast({ tone: 'danger', message: t('connection.lostWith', { name }), action });
  });
}

/** Makes `session` follow its link and the app's state until the returned function is called. */
function attachSession(session: ControlSession): () => void {
  const detachFromLink = session.attach();
  const stateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void session.recheckAccess();
    else if (appState === 'background') session.handleBackground();
  });
  // Location has no change event, and Android's quick settings take only the window's focus.
  const focusSubscription =
    Platform.OS === 'android' ? AppState.addEventListener('focus', () => void session.recheckAccess()) : undefined;
  return () => {
    detachFromLink();
    stateSubscription.remove();
    focusSubscription?.remove();
  };
}

/** Returns a session that lasts as long as the calling screen, and so keeps its connection behind other tabs. */
export function useControlSession(): ControlSession {
  const { t } = useTranslation('control');
  const { bluetoothLink } = useAdapters();
  const { lastDevice } = useControlPreferences();
  const { layouts } = useLayouts();

  const saveLastDevice = useLatestCallback(({ id, name }: DiscoveredDevice) => {
    const isOtherDevice = name !== null && name !== lastDevice?.name;
    const deviceLayout = isOtherDevice && layouts.find(({ deviceName }) => deviceName === name);
    updateControlPreferences({ lastDevice: { id, name }, ...(deviceLayout && { layoutId: deviceLayout.id }) });
  });
  const [session] = useState(() => new ControlSession(bluetoothLink, saveLastDevice));

  useEffect(() => attachSession(session), [session]);
  useEffect(() => reportLinkChanges(session, t), [session, t]);
  useFocusEffect(() => {
    void session.setVisible(true);
    return () => void session.setVisible(false);
  });

  return session;
}
