import { createCircuitLink } from '@blinkbench/contracts/links';
import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { createFakeBluetooth } from '@blinkbench/dev/bluetooth/fake-bluetooth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl, renderApp } from '../testing/render';

it('leads a guest from Welcome to each of the five tabs', async () => {
  await renderApp({ bluetoothLink: createFakeBluetooth(AsyncStorage).link });
  await pressControl('Continue as guest');
  for (const name of ['Build', 'Play', 'Control', 'Profile', 'Learn']) {
    await pressControl(name, 'tab');
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(screen.queryByText('Something went wrong')).toBeNull();
  }
});

it('makes no use of Bluetooth before Control is opened', async () => {
  const { link } = createFakeBluetooth(AsyncStorage);
  const spies = (['checkAccess', 'requestAccess', 'onAccessChange'] as const).map((name) => jest.spyOn(link, name));
  await renderApp({ bluetoothLink: link });
  await pressControl('Continue as guest');
  await pressControl('Profile', 'tab');
  for (const spy of spies) expect(spy).not.toHaveBeenCalled();

  await pressControl('Control', 'tab');
  expect(link.requestAccess).toHaveBeenCalledTimes(1);
  expect(link.onAccessChange).toHaveBeenCalledTimes(1);
});

it('keeps the language and theme after a restart', async () => {
  const { unmount } = await renderApp();
  await pressControl('Use the dark theme');
  await pressControl('English');
  await pressControl('Español', 'radio');
  unmount();

  await renderApp();
  expect(screen.getByRole('button', { name: 'Usar el tema claro' })).toBeOnTheScreen();
});

it('opens a circuit link before Welcome, and shares the saved copy', async () => {
  const link = createCircuitLink('https://blinkbench.example.com', { ...LED_CIRCUIT, note: 'Make it faster' });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(link);
  await renderApp();
  expect(await screen.findByText('Make it faster')).toBeOnTheScreen();
  await pressControl('Save a copy');
  await pressControl('Share');
  expect(await screen.findByRole('button', { name: 'Enlarge the QR code' })).toBeOnTheScreen();
});
