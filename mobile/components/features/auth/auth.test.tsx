import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { CONTROL_PREFERENCES } from '@blinkbench/mobile/components/features/control';
import { saveDocument } from '@blinkbench/mobile/src/services/documents.service';
import { saveDraft } from '@blinkbench/mobile/src/services/drafts.service';
import { saveCircuit } from '@blinkbench/mobile/src/services/records.service';
import { CREDENTIALS, installBackend } from '@blinkbench/mobile/testing/backend';
import { pressControl, renderApp } from '@blinkbench/mobile/testing/render';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

async function openSignInAsGuestWithCircuit() {
  await renderApp();
  await pressControl('Continue as guest');
  await act(() => saveCircuit(LED_CIRCUIT));
  await pressControl('Profile', 'tab');
  await pressControl('Sign in');
  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), 'Maker@example.com ');
}

async function submitPassword(password: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
  await pressControl('Sign in');
}

it('leaves the circuit with the guest when the switch is off, and deletes the token at sign-out', async () => {
  const { tokenKey, listCircuits } = await installBackend();
  await openSignInAsGuestWithCircuit();
  await act(async () => {
    await saveDraft('new', LED_CIRCUIT, undefined);
    await saveDocument(CONTROL_PREFERENCES, 'preferences', { lastDevice: { id: 'module', name: 'HM-10' } });
  });
  await pressControl('Move guest work into my account', 'switch');
  expect(screen.getByText('Stays with the guest: 1 circuit, 1 draft.')).toBeOnTheScreen();
  await submitPassword('mistyped');
  await screen.findByText(/e-mail and password don't match/);
  await submitPassword(CREDENTIALS.password);
  await pressControl('Profile', 'tab');
  await screen.findByRole('button', { name: 'Sync status: Synced' });
  expect(await listCircuits()).toEqual([]);

  await pressControl('Edit display name');
  await fireEventAsync.changeText(screen.getByLabelText('Display name'), ' Inventor ');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Inventor' });

  await pressControl('Sign out');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' })[1]);
  await pressControl('Continue as guest');
  expect(await getItemAsync(tokenKey)).toBeNull();
  await pressControl('Profile', 'tab');
  expect(screen.getByLabelText('Circuits: 1')).toBeOnTheScreen();

  await pressControl('Clear guest data');
  await pressControl('Clear');
  await screen.findByLabelText('Circuits: 0');
});

it("keeps the e-mail between the two forms, and the account's language until sign-out", async () => {
  await installBackend('es');
  await renderApp();
  await pressControl('Create account');
  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), CREDENTIALS.email);
  await pressControl('Sign in');
  await submitPassword(CREDENTIALS.password);

  await pressControl('Perfil', 'tab');
  await pressControl('Cerrar sesión');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Cerrar sesión' })[1]);
  expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});
