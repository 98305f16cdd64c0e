import { createFakeBluetooth, type FakeMode } from '@blinkbench/dev/bluetooth/fake-bluetooth';
import { getRecord, saveLayout } from '@blinkbench/mobile/src/services/records.service';
import { pressControl, renderApp } from '@blinkbench/mobile/testing/render';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { PRESETS } from './layouts/controls';
import { updateControlPreferences } from './preferences';

async function openControlTab(mode: FakeMode) {
  jest.mocked(AppState.addEventListener).mockClear();
  const fake = createFakeBluetooth(AsyncStorage);
  await fake.link.checkAccess();
  fake.setMode(mode);
  // Android reports no change of permission.
  await renderApp({ bluetoothLink: { ...fake.link, onAccessChange: () => jest.fn() } });
  await pressControl('Continue as guest');
  await pressControl('Control', 'tab');
  return fake;
}

function changeAppState(appState: AppStateStatus) {
  return act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(appState);
  });
}

it('explains a scan that failed with Location off, until the app returns with it on', async () => {
  const fake = await openControlTab('locationOff');
  await screen.findByRole('button', { name: 'Turn on Location' });
  await changeAppState('active');
  await screen.findByText('Location is off');

  fake.setMode('ready');
  await changeAppState('active');
  expect(await screen.findByText('HM-10')).toBeOnTheScreen();
});

it('keeps what was typed in the layout editor, and what another tab saved to the same layout', async () => {
  await openControlTab('unsupported');
  const layout = await act(() => saveLayout({ ...PRESETS.standard, name: 'Rover' }));
  await act(async () => updateControlPreferences({ layoutId: layout.id }));
  await pressControl('Edit commands');
  await fireEventAsync.changeText(screen.getByLabelText('Up: On press'), 'GO');

  await act(async () => {
    await saveLayout({ ...layout, bindings: { ...layout.bindings, down: 'BACK' } });
    updateControlPreferences({ layoutId: 'car' });
  });
  await pressControl('Save');
  await screen.findByText('Layout saved');
  expect(getRecord('layouts', layout.id).bindings).toMatchObject({ up: 'GO', down: 'BACK', left: 'L' });
});

it('offers a simulated rover where there is no Bluetooth', async () => {
  await openControlTab('unsupported');
  await pressControl('Drive a simulated rover');
  expect(await screen.findByLabelText('Layout: Car')).toBeOnTheScreen();

  await pressControl('Stop');
  await fireEventAsync(screen.getByLabelText('Rover'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  expect(await screen.findByLabelText(/^The rover is 15 cm from the left/)).toBeOnTheScreen();
  await pressControl('Set up the scene');
  await pressControl('Greenhouse', 'radio');
  expect(await screen.findByText('Optional: add a soil moisture sensor to use it.')).toBeOnTheScreen();
});

it('sends press and release commands for a screen reader, until the link is lost', async () => {
  const fake = await openControlTab('ready');
  const activateUp = () =>
    fireEventAsync(screen.getByRole('button', { name: 'Up' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
  await pressControl('Connect to HM-10');
  await pressControl('Layout: Standard');
  await pressControl('Car', 'radio');
  await screen.findByRole('button', { name: 'Layout: Car' });
  await activateUp();
  expect(await screen.findByText('S')).toBeOnTheScreen();

  await act(async () => fake.dropLink());
  await activateUp();
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  expect(fake.store.getState().receivedText).toBe('F\nS\n');

  await pressControl('Reconnect');
  await screen.findByText('Connected');
  await pressControl('Build', 'tab');
  await act(async () => fake.dropLink());
  expect(await screen.findByText('Connection to HM-10 lost')).toBeOnTheScreen();
});
