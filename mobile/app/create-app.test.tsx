import { createFakeBluetooth } from '@blinkbench/dev/bluetooth/fake-bluetooth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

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

it('keeps the language and theme after a restart', async () => {
  const { unmount } = await renderApp();
  await pressControl('Use the dark theme');
  await pressControl('English');
  await pressControl('Español', 'radio');
  unmount();

  await renderApp();
  expect(screen.getByRole('button', { name: 'Usar el tema claro' })).toBeOnTheScreen();
});
