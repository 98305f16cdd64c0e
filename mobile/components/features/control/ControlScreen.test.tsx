import { createFakeBluetooth, type FakeMode } from '@blinkbench/dev/bluetooth/fake-bluetooth';
import { pressControl, renderApp } from '@blinkbench/mobile/testing/render';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

async function openControlTab(mode: FakeMode) {
  const fake = createFakeBluetooth(AsyncStorage);
  await fake.link.checkAccess();
  fake.setMode(mode);
  // Android reports no change of permission.
  await renderApp({ bluetoothLink: { ...fake.link, onAccessChange: () => jest.fn() } });
  await pressControl('Continue as guest');
  await pressControl('Control', 'tab');
  return fake;
}

it('opens Settings after a refusal, and scans when the app returns with the permission', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const fake = await openControlTab('permissionDenied');
  await pressControl('Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  fake.setMode('ready');
  expect(fake.store.getState().scanCount).toBe(0);
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  });
  expect(await screen.findByText('HM-10')).toBeOnTheScreen();
});

it('offers a simulated circuit where there is no Bluetooth', async () => {
  await openControlTab('unsupported');
  await pressControl('Try the pad in the simulator');
  expect(await screen.findByText('Bluetooth pad')).toBeOnTheScreen();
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
});
