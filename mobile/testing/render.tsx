import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '../app/AppProviders';
import { createApp } from '../app/create-app';
import { DISMISSAL_DURATION_MS } from '../components/ui/overlays/useModalPresentation';
import type { Adapters } from '../src/adapters/adapters';
import { createDeviceAdapters } from '../src/adapters/device-adapters';
import { i18n } from '../src/i18n';
import { hideToast } from '../src/stores/toast.store';

configure({ asyncUtilTimeout: 60_000 });

i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (_languages, namespace, key) => {
  throw new Error(`Missing translation ${namespace}:${key}`);
};

beforeEach(async () => {
  hideToast();
  await AsyncStorage.clear();
  // A modal that the previous test unmounted would delay this test's first modal.
  await sleep(DISMISSAL_DURATION_MS);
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

/** Waits for the control with the accessible `name` and `role`, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}
