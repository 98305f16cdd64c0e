import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import type { DiscoveredDevice } from '@blinkbench/mobile/src/adapters/bluetooth';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { ControlSession } from './control-session';
import { useLayouts } from './layouts/useLayouts';
import { updateControlPreferences, useControlPreferences } from './preferences';

/** Returns a session that lasts as long as the calling screen, and so keeps its connection behind other tabs. */
export function useControlSession(): ControlSession {
  const { bluetoothLink } = useAdapters();
  const { lastDevice } = useControlPreferences();
  const { layouts } = useLayouts();
  const isFocused = useIsFocused();

  const rememberDevice = useLatestCallback(({ id, name }: DiscoveredDevice) => {
    const isOtherDevice = name !== null && name !== lastDevice?.name;
    const deviceLayout = isOtherDevice && layouts.find(({ deviceName }) => deviceName === name);
    updateControlPreferences({ lastDevice: { id, name }, ...(deviceLayout && { layoutId: deviceLayout.id }) });
  });
  const [session] = useState(() => new ControlSession(bluetoothLink, rememberDevice));

  useEffect(() => session.attach(), [session]);
  useEffect(() => void session.setVisible(isFocused), [session, isFocused]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void session.recheckAccess();
      else if (appState === 'background') session.handleBackground();
    });
    return () => subscription.remove();
  }, [session]);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // Location has no change event, and Android's quick settings take only the window's focus.
    const subscription = AppState.addEventListener('focus', () => void session.recheckAccess());
    return () => subscription.remove();
  }, [session]);

  return session;
}
