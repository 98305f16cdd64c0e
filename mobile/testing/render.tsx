import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '../app/AppProviders';
import { createApp } from '../app/create-app';
import type { Adapters } from '../src/adapters/adapters';
import { createDeviceAdapters } from '../src/adapters/device-adapters';
import { i18n } from '../src/i18n';
import { flushDeferredWrites } from '../src/services/deferred-writes';
import { hideToast } from '../src/stores/toast.store';

/** Longer than a double tap, and than the app's transitions and debounce delays. */
export const TAP_INTERVAL_MS = 400;

configure({ asyncUtilTimeout: 10_000 });

i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (_languages, namespace, key) => {
  throw new Error(`Missing translation ${namespace}:${key}`);
};

beforeEach(async () => {
  hideToast();
  // The previous test's last edit and modal dismissal must end before this test starts.
  await flushDeferredWrites();
  await jest.advanceTimersByTimeAsync(TAP_INTERVAL_MS);
  await AsyncStorage.clear();
});

/** Renders one component inside the app's providers. */
export function renderWithProviders(element: ReactElement, adapterOverrides: Partial<Adapters> = {}) {
  const adapters = { ...createDeviceAdapters(), ...adapterOverrides };
  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders adapters={adapters}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppProviders>
    );
  }
  return render(element, { wrapper: Providers });
}

/** Starts the whole app on what is in storage, and waits for its first screen. */
export async function renderApp(adapterOverrides: Partial<Adapters> = {}) {
  const App = createApp({ ...createDeviceAdapters(), ...adapterOverrides });
  const result = render(<App />);
  await screen.findAllByRole('heading');
  return result;
}

/** Waits for the control with the accessible `name` and `role`, presses it, and pauses as a user does. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(TAP_INTERVAL_MS));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}
